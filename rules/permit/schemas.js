import { mixed } from 'yup';
import { check } from '../common/check.js';
import { NATIONALITIES } from '../common/countries.js';
import { addMonths, isDate } from '../common/dates.js';
import { choice, date, id, integer, line, list, record, rule, text, version } from '../common/fields.js';
import { PERMIT_STATES } from './states.js';
import { DOCUMENT_KINDS, MOST_COMPANIONS, pathOf, PERSON_DOCUMENTS, travellersOf } from './travellers.js';

export const PASSPORT_VALID_MONTHS = 6;
export const earliestExpiry = (arrival) => addMonths(arrival, PASSPORT_VALID_MONTHS);

const NAME = /^[\p{L}][\p{L}\p{M}\u200c -]*$/u;

const person = {
  given_names: line(100),
  surname: line(100),
  date_of_birth: date(),
  nationality: choice(NATIONALITIES, 'upper'),
  passport_number: line(40, { compact: true, letters: 'upper' }),
  passport_expiry: date(),
};
const fields = { ...person, arrival_date: date(), departure_date: date(), stay_address: text(500) };

const companions = rule(
  list(record({ id: id().required(), ...person }).required(), MOST_COMPANIONS),
  'repeated_id',
  (all) => new Set(all.map((one) => one?.id)).size === all.length,
);

/** A draft holds whatever has been answered so far. */
export const draftSchema = record({ ...fields, companions });

/** What a queued edit adds: the values that it `was` made on, and how long ago. See `mergeEdit`. */
export const draftEditSchema = record({ was: draftSchema, age_ms: integer(0, 2 ** 45) });

export const documentSchema = record({
  application_id: id().required(),
  kind: choice(DOCUMENT_KINDS).required(),
  traveller_id: id().when('kind', ([kind], field) => (PERSON_DOCUMENTS.includes(kind) ? field.required() : field)),
});

const name = (field) => rule(field, 'bad_name', (value) => NAME.test(value));

const againstToday = (field, code, passes) =>
  rule(field.required(), code, (value, { options }) => passes(value, options.context.today));

const againstArrival = (field, code, passes) =>
  rule(field, code, (value, { parent }) => !isDate(parent.arrival_date) || passes(value, parent.arrival_date));

/** What each traveller must have to be submitted. Check it with the context `{today}`. */
export const applicationSchema = record({
  given_names: name(fields.given_names),
  surname: name(fields.surname.required()),
  date_of_birth: againstToday(fields.date_of_birth, 'birth_in_future', (born, today) => born <= today),
  nationality: fields.nationality.required(),
  passport_number: rule(fields.passport_number.required(), 'bad_passport_number', (value) =>
    /^[A-Z0-9]{6,9}$/.test(value),
  ),
  passport_expiry: againstArrival(
    againstToday(fields.passport_expiry, 'passport_expired', (expiry, today) => expiry >= today),
    'expiry_too_soon',
    (expiry, arrival) => expiry >= earliestExpiry(arrival),
  ),
  arrival_date: againstToday(fields.arrival_date, 'arrival_in_past', (arrival, today) => arrival >= today),
  departure_date: againstArrival(
    fields.departure_date.required(),
    'departure_not_after_arrival',
    (departure, arrival) => departure > arrival,
  ),
  stay_address: fields.stay_address.required(),
});

/** The error code of each answer that could not be submitted today, by path. Every traveller is checked by `schema`. */
export function travellerFaults(travellers, today, schema = applicationSchema) {
  const faults = {};
  const numbers = travellers.map((one) => person.passport_number.cast(one.passport_number, { assert: false }));
  travellers.forEach((traveller, index) => {
    for (const [field, code] of Object.entries(check(schema, traveller, { today }).fields ?? {}))
      faults[pathOf(index, field)] = code;
    if (numbers.indexOf(numbers[index]) < index) faults[pathOf(index, 'passport_number')] ??= 'passport_repeated';
    if (index > 0 && traveller.id === travellers[0].id) faults[pathOf(index, 'id')] = 'repeated_id';
  });
  return faults;
}

export const applicationFaults = (application, today) => travellerFaults(travellersOf(application), today);

/** The body of a submit or a withdrawal. With `version`, it is refused if the application has changed since. */
export const applicationRefSchema = record({ id: id().required(), version: version() });

const permitNumber = () => line(60);
/** The reference of the application that has the same PDF, by which an editor confirms that it covers both. */
const sharedWith = () => line(40, { letters: 'upper' });

/** With any other state the field is dropped, so that what was typed for one decision cannot block another. */
const neededFor = (state, field) =>
  field.when('state', { is: state, then: (schema) => schema.required(), otherwise: () => mixed().nullable().strip() });

/** An editor's "Set status". An approval also carries the file `pdf`. */
export const statusSchema = record({
  traveller_id: id(),
  state: choice(PERMIT_STATES).required(),
  reason_rejected: neededFor('rejected', text(2000)),
  permit_number: neededFor('approved', permitNumber()),
  pdf_shared_with: sharedWith(),
  version: version(),
});

/** Goes with the file `pdf`. With no `permit_number` the earlier one stays. */
export const replacementSchema = record({
  traveller_id: id(),
  permit_number: permitNumber(),
  pdf_shared_with: sharedWith(),
  version: version(),
});

const MOST_PATHS = 100;

/** An editor's question about the answers and documents at `fields`, which are paths. */
export const questionSchema = record({
  fields: list(line(60).required(), MOST_PATHS).min(1).required(),
  text: text(2000).required(),
  version: version(),
});

/** Each change has a path as its `field`. The `value` for a document is that document's id. */
export const correctionSchema = applicationRefSchema.shape({
  question_id: id(),
  changes: list(record({ field: line(60).required(), value: text(500) }).required(), MOST_PATHS),
  note: text(2000),
});
