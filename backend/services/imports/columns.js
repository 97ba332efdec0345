// A collection's CSV columns are its schema's fields. Each kind of field has `print(value)`, and `read(text)`, which gives
// `{value}` or `{error}` for a cell that is not blank. The schema then checks the value.
import countries from 'i18n-iso-countries/entry-node.js';
import { check } from '#rules/common/check.js';
import { id } from '#rules/common/fields.js';
import { withRingingPhones } from '#rules/common/phone.js';
import { COUNTRIES, LANGUAGES } from '#rules/common/countries.js';
import { tidy } from '#rules/common/text.js';
import { hoursOf, parseHours, printHours } from '#rules/content/hoursText.js';
import { CONTENT_SCHEMAS } from '#rules/content/schemas.js';
import { RULE_SUBJECTS } from '#rules/entry/rule.js';
import { PLACE_SECTIONS, SUBCATEGORIES } from '#rules/places/sections.js';
import { readTypedNumber } from '#rules/spending/typedNumber.js';

const YES = /^(yes|y|true|1|نعم)$/i;
const NO = /^(no|n|false|0|لا)$/i;
const UNLIMITED = /^(unlimited|غير محدودة?)$/i;
const PERIOD = /^(\d{4}-\d\d-\d\d) ?\.\. ?(\d{4}-\d\d-\d\d):? (.+)$/;
/** What a spreadsheet leaves of Arabic that it saved, or opened, in another encoding. */
const LOST_LETTERS = /(^|\s)\?{3}|\ufffd|([ØÙ][\u0080-\u00bf\u0152-\u2122]){2}|([طظ][\u0080-\u00bf\u2010-\u2122]){2}/;

export const sectionOf = (subcategory) => PLACE_SECTIONS.find((name) => SUBCATEGORIES[name].includes(subcategory));

export const nameOf = ({ name_en, operator, name, country }) =>
  name_en ?? country ?? [operator, name].filter(Boolean).join(' ');

function readNumber(text, decimals) {
  if (/^\d(\.\d+)?e[+-]?\d\d?$/i.test(text)) return { value: String(Number(text)) };
  const { value, error } = readTypedNumber(text.normalize('NFKC'), { decimals });
  return error ? { error: error === 'bad_number' ? error : 'unclear_number' } : { value };
}

function readPeriod(text) {
  const [, from, to, week] = PERIOD.exec(tidy(text)) ?? [];
  const read = week && parseHours(week);
  return read && { from, to, hours: read.hours ?? hoursOf(() => [['00:00', '24:00']]) };
}

function readCountry(text) {
  const code = tidy(text, { letters: 'upper' });
  if (COUNTRIES.includes(code) || RULE_SUBJECTS.includes(code)) return { value: code };
  const named = LANGUAGES.map((language) => countries.getAlpha2Code(tidy(text), language));
  const value = [...named, countries.alpha3ToAlpha2(code)].find((found) => COUNTRIES.includes(found));
  return value ? { value } : { error: 'bad_country' };
}

const list = { read: (text) => ({ value: text.split(/[\s,;|]+/).filter(Boolean) }), print: (items) => items.join(' ') };

const KINDS = {
  string: { read: (value) => (LOST_LETTERS.test(value) ? { error: 'lost_letters' } : { value }) },
  choice: {
    read: (text) => ({
      value: tidy(text, { letters: 'lower' })
        .replace(/^e-sim$/, 'esim')
        .replace(/[ -]/g, '_'),
    }),
  },
  country: { read: readCountry },
  boolean: {
    read: (text) => (YES.test(text) || NO.test(text) ? { value: YES.test(text) } : { error: 'bad_flag' }),
    print: (value) => (value ? 'yes' : 'no'),
  },
  number: { read: (text) => readNumber(text, 0) },
  // Null is unlimited, which a cell that was merely left empty must not promise.
  data_gb: {
    read: (text) => (UNLIMITED.test(text) ? { value: null } : readNumber(text.replace(/gb$/i, ''))),
    blank: { error: 'data_needed' },
    none: 'unlimited',
  },
  decimal: {
    read: (text) => readNumber(text.replace(/^QA?R|QA?R$/i, ''), 2),
    print: (value) => Number(value).toFixed(2),
  },
  // No coordinate has thousands, so `25,285` is not in doubt.
  coordinate: { read: (text) => readNumber(text.replace(',', '.')) },
  photos: list,
  places: list,
  hours: {
    read(text) {
      const read = parseHours(text);
      return read ? { value: read.hours, allDay: read.open_24_7 } : { error: 'bad_hours' };
    },
    // A place that never closes may still hold hours, which nobody sees.
    print: (hours, place) => (place?.open_24_7 ? '' : printHours({ hours })),
  },
  'special-hours': {
    read(text) {
      const periods = text.split('|').map(readPeriod);
      return periods.every(Boolean) ? { value: periods } : { error: 'bad_special_hours' };
    },
    print: (periods) => periods.map(({ from, to, hours }) => `${from}..${to} ${printHours({ hours })}`).join(' | '),
  },
};

function columnFor(name, field) {
  const { type, meta, oneOf } = field.describe();
  const kind = name === 'data_gb' ? name : (meta?.format ?? (oneOf.length ? 'choice' : type));
  const { read, blank, print = String, none = '' } = KINDS[kind] ?? KINDS.string;
  return { kind, read, blank, print: (value, record) => ((value ?? null) === null ? none : print(value, record)) };
}

/** `{name: {kind, read, print}}`, in the order of an export. */
export function columnsOf(collection) {
  const fields = Object.entries(CONTENT_SCHEMAS[collection].fields).map(([name, field]) => [
    name,
    columnFor(name, field),
  ]);
  return { id: { read: (text) => ({ value: text.toLowerCase() }), print: String }, ...Object.fromEntries(fields) };
}

const OTHER_NAMES = {
  name: 'name_en',
  english_name: 'name_en',
  arabic_name: 'name_ar',
  type: 'subcategory',
  latitude: 'lat',
  longitude: 'lng',
  lon: 'lng',
  long: 'lng',
  website: 'url',
  telephone: 'phone',
  opening_hours: 'hours',
  price: 'price_qar',
  data: 'data_gb',
  days: 'validity_days',
  nationality: 'country',
};

const squeezed = (name) => name.replace(/[^a-z\d]/g, '');

/** From a heading to the column that it means: `Price (QAR)` and `priceQar` are `price_qar`. */
export function renamer(columns) {
  const names = [...Object.entries(OTHER_NAMES), ...Object.keys(columns).map((name) => [name, name])];
  const meant = new Map(names.filter(([, name]) => columns[name]).map(([heading, name]) => [squeezed(heading), name]));
  return (heading) => meant.get(squeezed(heading)) ?? heading;
}

/** Fields whose rules read each other. */
const PARTNERS = { lat: 'lng', lng: 'lat', section: 'subcategory', subcategory: 'section' };

/** `(record, names) => {value} or {fields}`. Only the named fields are checked, since that is most of an import's time. */
export function fieldChecker(collection) {
  const whole = withRingingPhones(CONTENT_SCHEMAS[collection]).shape({ id: id() });
  const parts = new Map();
  return (record, names) => {
    const key = names.join();
    if (!parts.has(key))
      parts.set(key, whole.pick([...new Set(names.flatMap((name) => [name, PARTNERS[name] ?? name]))]));
    return check(parts.get(key), record);
  };
}
