// The wizard shows a draft with `typing` on top: what has been typed on this device and is not in the draft yet.
import { check } from '../common/check.js';
import { isDate } from '../common/dates.js';
import { flag, line, record, rule } from '../common/fields.js';
import { tidy } from '../common/text.js';
import { ANSWER_FIELDS, answersOf, differingFields, STEP_FIELDS } from './answers.js';
import { applicationSchema, draftSchema, travellerFaults } from './schemas.js';

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

/** `1974-8-2` or, with the month as a passport prints it, `1974-AUG-2`, as `1974-08-02`. */
function wholeDate(typed) {
  if (typeof typed !== 'string') return typed;
  const [year, month = '', day = ''] = tidy(typed, { compact: true, letters: 'lower' }).split('-');
  const named = MONTHS.indexOf(month.slice(0, 3)) + 1;
  return [year, String(named || month).padStart(2, '0'), day.padStart(2, '0')].join('-');
}

const DATE_ORDERS = [
  /^(?<day>\d\d?)[-/. ]+(?<month>\d\d?|[a-z]{3})(?:\p{L}*|\/\p{L}+)[-/., ]+(?<year>\d{4})$/iu,
  /^(?<month>[a-z]{3})[a-z]*[. ]+(?<day>\d\d?)[, ]+(?<year>\d{4})$/i,
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<day>\d\d)(?<month>\d\d)(?<year>(19|20)\d\d)$/,
  /^(?<year>(19|20)\d\d)(?<month>\d\d)(?<day>\d\d)$/,
];

/** `{year, month, day}`, if `text` is a whole date such as `12/08/1974`, `12 AUG 1974` or `1974-08-12`. */
export function pastedDate(text) {
  const { year, month, day } = DATE_ORDERS.map((order) => order.exec(tidy(text))).find(Boolean)?.groups ?? {};
  return year && { year, month, day };
}

/** `schema`, with the birth and expiry dates taken as their three boxes give them. */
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

/** What Continue checks of one traveller, with the context `{today, passports}`: the numbers of those listed before. */
export const STEP_SCHEMAS = {
  personal: pick('one_name', ...STEP_FIELDS.personal),
  // The expiry is checked against the arrival, whose own faults are for its own step.
  passport: pick(...STEP_FIELDS.passport).shape({
    arrival_date: line(40),
    passport_number: rule(
      applicationSchema.fields.passport_number,
      'passport_repeated',
      (number, { options }) => !options.context.passports?.includes(number),
    ),
  }),
  travel: pick(...STEP_FIELDS.travel),
};

export const shownAnswers = (draft, typing) => ({
  ...answersOf(draft),
  one_name: Boolean(draft?.surname && !draft.given_names),
  ...typing,
});

/**
 * What ticking or unticking "I have one name" changes. A name typed only as given names moves to the surname and back.
 * Given names beside a surname stay in the typing, out of sight, for when the tick is taken off.
 */
export function withOneName({ given_names: given, surname, name_moved: moved }, on) {
  if (on && !surname) return { one_name: true, name_moved: true, surname: given, given_names: null };
  if (!on && moved) return { one_name: false, name_moved: false, surname: null, given_names: surname };
  return { one_name: on, given_names: given };
}

/**
 * `typing` without the answers that another device has changed since they were typed here. `seen` is the draft's
 * answers as this device last knew them, and `typedAt` holds the time of each field's last keystroke.
 */
export function newerTyping({ typing = {}, typedAt = {}, seen = {} }, draft = {}) {
  const { values: own } = splitTyping(typing);
  const isOvertaken = (field) => draft[field] !== own[field] && (typedAt[field] ?? 0) < Date.parse(draft.updated_at);
  const overtaken = differingFields(draft, seen).filter(isOvertaken);
  if (overtaken.includes('given_names')) overtaken.push('one_name');
  return Object.fromEntries(Object.entries(typing).filter(([field]) => !overtaken.includes(field)));
}

/** The error code of each answer that could not be submitted today, by path. `travellers` are as they are shown. */
export const faultsOf = (travellers, today) => travellerFaults(travellers, today, typedApplication);

/** Parts `typing` into the tidied `values` that a draft can hold, and the `rest`, such as half a date. */
export function splitTyping({ one_name: oneName, ...typing }) {
  const answers = oneName ? { ...typing, given_names: null } : typing;
  const values = {};
  const rest = oneName && typing.given_names ? { one_name: true, given_names: typing.given_names } : {};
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
