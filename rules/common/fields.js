// The field types that every schema is built from. Each message is a code, which the app translates.
// A field is optional and nullable until `.required()`; a blank string is null. Nothing is coerced
// from another type, and defaults belong to the tables, so `schema.partial()` serves an update.
import * as yup from 'yup';
import { isDate, isTime } from './dates.js';
import { tidy } from './text.js';

yup.setLocale({
  mixed: {
    required: 'required',
    defined: 'required',
    notNull: 'required',
    notType: 'wrong_type',
    oneOf: 'not_a_choice',
  },
  string: { max: 'too_long', min: 'too_short' },
  number: { min: 'too_small', moreThan: 'too_small', max: 'too_large', integer: 'not_whole' },
  array: { max: 'too_many', min: 'required' },
});

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DECIMAL = /^-?\d{1,12}(\.\d{1,20})?$/;
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const isStorable = (value) => !/[\0\ud800-\udfff]/.test(value.replace(SURROGATE_PAIR, ''));

/** Adds a check that runs only when the field has a value of the right type. */
export const rule = (schema, code, passes) =>
  schema.test({ name: code, message: code, skipAbsent: true, test: passes });

/** Drops yup's own coercion, which calls `toString` on whatever it is given. */
const exact = (schema) => Object.assign(schema, { transforms: [] });

function string(clean) {
  const schema = exact(yup.string())
    .nullable()
    .transform((_, raw) => (typeof raw === 'string' ? clean(raw) || null : raw));
  return rule(schema, 'bad_character', isStorable);
}

/** Exactly what was typed, for passwords and tokens. */
export const verbatim = (max) => string((raw) => raw).max(max);
/** One tidied line. `options` are those of `tidy`. */
export const line = (max = 200, options) => string((raw) => tidy(raw, options)).max(max);
/** Free text, which keeps its line breaks and digits. */
export const text = (max = 2000) => string((raw) => raw.trim()).max(max);

export const choice = (values, letters = 'lower') => line(40, { letters }).oneOf(values);
export const id = () =>
  rule(line(64, { letters: 'lower' }), 'bad_id', (value) => UUID.test(value)).meta({ format: 'uuid' });
export const date = () => rule(line(40), 'bad_date', isDate).meta({ format: 'date' });
export const time = () => rule(line(40), 'bad_time', isTime).meta({ pattern: '^\\d\\d:\\d\\d$' });

export const instant = () =>
  rule(line(40), 'bad_date', (value) => {
    const parts = /^(.{10})T(.{5})(:[0-5]\d(\.\d{1,6})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/.exec(value);
    return Boolean(parts) && isDate(parts[1]) && isTime(parts[2]);
  }).meta({ format: 'date-time' });

export const email = () =>
  rule(line(254, { letters: 'lower' }), 'bad_email', (value) =>
    /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/.test(value),
  ).meta({ format: 'email' });

/** Only the shape of a number. `phone.js` tells whether it rings. */
export const phone = () =>
  rule(
    string((raw) => tidy(raw, { compact: true }).replace(/[-\u2010-\u2015().]/g, '')),
    'bad_phone',
    (value) => /^\+?\d{3,17}$/.test(value),
  ).meta({ format: 'phone' });

export const isWebAddress = (value) => /^https?:\/\/[^\s/?#]\S*$/i.test(value);
export const webAddress = () => rule(text(2000), 'bad_url', isWebAddress).meta({ format: 'uri' });

/** Exact decimal text. A JSON number is taken as it prints. */
export const decimal = () =>
  rule(
    line(40, { compact: true }).transform((value) =>
      typeof value === 'number' || typeof value === 'string' ? String(value).replace('٫', '.') : value,
    ),
    'bad_number',
    (value) => DECIMAL.test(value),
  ).meta({ format: 'decimal' });

export const positiveDecimal = () => rule(decimal(), 'not_positive', (value) => Number(value) > 0);

/** A JSON number, or plain decimal text from a form. yup alone would read `1e3` and `0x10`. */
export const number = () =>
  exact(yup.number())
    .nullable()
    .typeError('bad_number')
    .transform((_, raw) => {
      if (typeof raw !== 'string') return raw === null || Number.isFinite(raw) ? raw : NaN;
      const typed = tidy(raw).replace('٫', '.');
      if (!typed) return null;
      return DECIMAL.test(typed) ? Number(typed) : NaN;
    });

export const integer = (min, max) => number().integer().min(min).max(max);
export const flag = () => exact(yup.boolean());

/** yup checks every item even of a list that is too long, so such a list gets a schema that has no items. */
export const list = (item, max) =>
  yup
    .array(item)
    .max(max)
    .when(([value], schema) => (Array.isArray(value) && value.length > max ? yup.array().max(max) : schema));

export const record = (shape) => yup.object(shape).default(undefined);

/** The version of a record that a write was based on. */
export const version = () => integer(1, 2 ** 31 - 1);
