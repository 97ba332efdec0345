// The wizard shows a draft with `typing` on top: what has been typed on this device and is not in the draft yet.
import { check } from '../common/check.js';
import { isDate } from '../common/dates.js';
import { flag, line, record, rule } from '../common/fields.js';
import { tidy } from '../common/text.js';
import { ANSWER_FIELDS, answersOf, STEP_FIELDS } from './answers.js';
import { applicationSchema, draftSchema } from './schemas.js';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

/** `1974-8-2` or, with the month as a passport prints it, `1974-AUG-2`, as `1974-08-02`. */
function wholeDate(typed) {
  if (typeof typed !== 'string') return typed;
  const [year, month = '', day = ''] = tidy(typed, { compact: true, letters: 'lower' }).split('-');
  const named = MONTHS.indexOf(month.slice(0, 3)) + 1;
  return [year, String(named || month).padStart(2, '0'), day.padStart(2, '0')].join('-');
}

/** The form of a schema that takes its two typed dates part by part. */
function asTyped(schema) {
  const typedDate = (field) =>
    rule(line(40), 'bad_typed_date', isDate).concat(schema.fields[field]).transform(wholeDate);
  return schema.shape({ date_of_birth: typedDate('date_of_birth'), passport_expiry: typedDate('passport_expiry') });
}

const typedDraft = asTyped(draftSchema);
const typedApplication = asTyped(applicationSchema).shape({
  one_name: flag(),
  given_names: applicationSchema.fields.given_names.when('one_name', ([oneName], field) =>
    oneName ? field.transform(() => null) : field.required(),
  ),
});

const pick = (...fields) => record(Object.fromEntries(fields.map((field) => [field, typedApplication.fields[field]])));

/** What Continue checks, with the context `{today}`. */
export const STEP_SCHEMAS = {
  personal: pick('one_name', ...STEP_FIELDS.personal),
  // The expiry is checked against the arrival, whose own faults are for its own step.
  passport: pick(...STEP_FIELDS.passport).shape({ arrival_date: line(40) }),
  travel: pick(...STEP_FIELDS.travel),
};

export const shownAnswers = (draft, typing) => ({
  ...answersOf(draft),
  one_name: Boolean(draft?.surname && !draft.given_names),
  ...typing,
});

/** The error code of each answer that could not be submitted today. */
export const faultsOf = (answers, today) => check(typedApplication, answers, { today }).fields ?? {};

/** The first step with a fault, or else the review. */
export const firstUnfinished = (faults) =>
  Object.keys(STEP_FIELDS).find((step) => STEP_FIELDS[step].some((field) => faults[field])) ?? 'review';

/** Parts `typing` into the tidied `values` that a draft can hold, and the `rest`, such as half a date. */
export function splitTyping({ one_name: oneName, ...typing }) {
  const answers = oneName ? { ...typing, given_names: null } : typing;
  const values = {};
  const rest = {};
  for (const field of ANSWER_FIELDS.filter((name) => name in answers)) {
    const { value } = check(typedDraft.pick([field]), { [field]: answers[field] });
    if (value) values[field] = value[field] ?? null;
    else rest[field] = answers[field];
  }
  return { values, rest };
}

/** A name as a passport's machine-readable lines spell it, where punctuation is all that is wrong with it. */
export function machineSpelling(name) {
  const typed = tidy(name ?? '');
  const plain = tidy(
    typed
      .replace(/['’‘`´.]/g, '')
      .replace(/[,،]/g, ' ')
      .replace(/[\u2010-\u2015]/g, '-'),
  );
  return plain !== typed && applicationSchema.fields.surname.isValidSync(plain) ? plain : undefined;
}
