import { mixed } from 'yup';
import { NATIONALITIES } from '../common/countries.js';
import { addMonths, isDate } from '../common/dates.js';
import { choice, date, id, line, record, rule, text, version } from '../common/fields.js';
import { PERMIT_STATES } from './states.js';

export const PASSPORT_VALID_MONTHS = 6;
export const earliestExpiry = (arrival) => addMonths(arrival, PASSPORT_VALID_MONTHS);

const NAME = /^[\p{L}][\p{L}\p{M}\u200c -]*$/u;

/** A draft holds whatever has been answered so far. */
export const draftSchema = record({
  given_names: line(100),
  surname: line(100),
  date_of_birth: date(),
  nationality: choice(NATIONALITIES, 'upper'),
  passport_number: line(40, { compact: true, letters: 'upper' }),
  passport_expiry: date(),
  arrival_date: date(),
  departure_date: date(),
  stay_address: text(500),
});

const { fields } = draftSchema;
const name = (field) => rule(field, 'bad_name', (value) => NAME.test(value));

const againstToday = (field, code, passes) =>
  rule(field.required(), code, (value, { options }) => passes(value, options.context.today));

const againstArrival = (field, code, passes) =>
  rule(field, code, (value, { parent }) => !isDate(parent.arrival_date) || passes(value, parent.arrival_date));

/** What can be submitted. Check it with the context `{today}`. */
export const applicationSchema = draftSchema.shape({
  given_names: name(fields.given_names),
  surname: name(fields.surname.required()),
  date_of_birth: againstToday(fields.date_of_birth, 'birth_in_future', (born, today) => born <= today),
  nationality: fields.nationality.required(),
  passport_number: rule(fields.passport_number.required(), 'bad_passport_number', (value) =>
    /^[A-Z0-9]{6,9}$/.test(value),
  ),
  passport_expiry: againstArrival(
    fields.passport_expiry.required(),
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
  state: choice(PERMIT_STATES).required(),
  reason_rejected: neededFor('rejected', text(2000)),
  permit_number: neededFor('approved', permitNumber()),
  pdf_shared_with: sharedWith(),
  version: version(),
});

/** Goes with the file `pdf`. With no `permit_number` the earlier one stays. */
export const replacementSchema = record({
  permit_number: permitNumber(),
  pdf_shared_with: sharedWith(),
  version: version(),
});
