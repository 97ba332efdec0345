// What editors keep. The API, the console's forms and the importers all check against these.
import { HOLIDAY_KINDS } from '../calendar/holidays.js';
import { COUNTRIES } from '../common/countries.js';
import { daysBetween, isDate } from '../common/dates.js';
import {
  choice,
  date,
  email,
  flag,
  instant,
  integer,
  line,
  number,
  phone,
  record,
  rule,
  webAddress,
} from '../common/fields.js';
import { stepsField } from '../emergency/guides.js';
import { ENTRY_KINDS, MAX_STAY_DAYS, RULE_SUBJECTS } from '../entry/rule.js';
import { EMERGENCY_CARE, PLACE_SECTIONS, SUBCATEGORIES } from '../places/sections.js';
import { coordinate, paragraphs, photos, placeIds, rideTemplate, riyals, specialHours, weeklyHours } from './fields.js';

const sourced = (shape) => record({ ...shape, source: line(300), checked_on: date() });
const blankAs = (fallback) => (value) => (value === null ? fallback : value);

const isOfSection = (subcategory, { parent: { section } }) =>
  !PLACE_SECTIONS.includes(section) || SUBCATEGORIES[section].includes(subcategory);

const placeSchema = sourced({
  section: choice(PLACE_SECTIONS).required(),
  subcategory: rule(choice(Object.values(SUBCATEGORIES).flat()).required(), 'not_in_section', isOfSection),
  name_en: line().required(),
  name_ar: line(),
  description: paragraphs(4000),
  description_ar: paragraphs(4000),
  address: line(500),
  address_ar: line(500),
  lat: coordinate().required(),
  lng: coordinate().required(),
  approximate: flag(),
  phone: phone(),
  url: webAddress(),
  booking_url: webAddress(),
  open_24_7: flag(),
  hours: weeklyHours(),
  special_hours: specialHours(),
  photos: photos(),
  emergency_care: choice(EMERGENCY_CARE),
  urgent_care: choice(EMERGENCY_CARE),
  well_known: flag(),
  fame: integer(0, 3),
  visit_minutes: integer(5, 720),
  outdoor: flag(),
  no_road: flag(),
  active: flag(),
});

const simOfferSchema = sourced({
  operator: line(100).required(),
  name: line(100),
  kind: choice(['sim', 'esim']).required(),
  data_gb: rule(number().max(10_000), 'not_positive', (gb) => gb > 0),
  validity_days: integer(1, 730).required(),
  price_qar: riyals().required(),
  sim_fee_qar: riyals().transform(blankAs('0.00')),
  local_minutes: integer(0, 100_000),
  international_minutes: integer(0, 100_000),
  abroad_only: flag(),
  where_to_buy: paragraphs(1000),
  where_to_buy_ar: paragraphs(1000),
  url: webAddress(),
  place_ids: placeIds(),
  active: flag(),
});

/** A field that is left out of a change is checked once the change is laid over its record. */
const neededIfUrgent = (field) =>
  field.test('needed_if_urgent', 'needed_if_urgent', (value, { parent }) => !parent.urgent || value !== null);
const endsAfterItStarts = (end, { parent }) => !(Date.parse(end) <= Date.parse(parent.published_at));

const updateSchema = record({
  title_en: line().required(),
  title_ar: neededIfUrgent(line()),
  body: paragraphs(20_000).required(),
  body_ar: neededIfUrgent(paragraphs(20_000)),
  published_at: instant().nonNullable(),
  pinned: flag(),
  urgent: flag(),
  ends_at: neededIfUrgent(rule(instant(), 'ends_before_published', endsAfterItStarts)),
  withdrawn: flag(),
  source: line(300),
});

const embassySchema = sourced({
  country: choice(COUNTRIES, 'upper').required().meta({ format: 'country' }),
  address: line(500),
  address_ar: line(500),
  lat: coordinate(),
  lng: coordinate(),
  approximate: flag(),
  phone: phone(),
  emergency_phone: phone(),
  email: email(),
  url: webAddress(),
  hours: line(500),
});

const rideSchema = sourced({
  name: line(100).required(),
  name_ar: line(100),
  deep_link_template: rideTemplate(),
  store_url: webAddress().required(),
  store_url_ios: webAddress(),
  store_url_android: webAddress(),
  order: integer(0, 1000).transform(blankAs(0)),
});

const emergencySchema = sourced({
  kind: choice(['ambulance', 'police', 'fire']).required(),
  number: phone().required(),
  station_place_ids: placeIds(),
});

const noteSchema = sourced({
  key: rule(line(60, { letters: 'lower' }).required(), 'bad_key', (key) => /^[a-z][a-z\d_]*$/.test(key)),
  text_en: paragraphs(2000).required(),
  text_ar: paragraphs(2000),
  url: webAddress(),
  phone: phone(),
});

const entryRuleSchema = sourced({
  country: choice(RULE_SUBJECTS, 'upper').required().meta({ format: 'country' }),
  kind: choice(ENTRY_KINDS).required(),
  max_days: integer(1, MAX_STAY_DAYS),
  extension_days: integer(0, MAX_STAY_DAYS),
  fee_qar: riyals(),
  bring: paragraphs(1000),
  bring_ar: paragraphs(1000),
  note: paragraphs(1000),
  note_ar: paragraphs(1000),
  url: webAddress(),
  source_date: date(),
});

const LONGEST_HOLIDAY = 31;
const lasting =
  (passes) =>
  (end, { parent: { start_date: start } }) =>
    !isDate(start) || !isDate(end) || passes(daysBetween(start, end) + 1);

const holidaySchema = sourced({
  kind: choice(HOLIDAY_KINDS).required(),
  name_en: line(100).required(),
  name_ar: line(100),
  start_date: date().required(),
  end_date: rule(
    rule(
      date().required(),
      'end_before_start',
      lasting((days) => days > 0),
    ),
    'holiday_too_long',
    lasting((days) => days <= LONGEST_HOLIDAY),
  ),
  expected: flag(),
});

const helpGuideSchema = sourced({
  title_en: line(100).required(),
  title_ar: line(100),
  keywords: line(500),
  order: integer(0, 1000).transform(blankAs(0)),
  steps: stepsField(),
  url: webAddress(),
});

export const CONTENT_SCHEMAS = {
  places: placeSchema,
  'sim-offers': simOfferSchema,
  updates: updateSchema,
  embassies: embassySchema,
  rides: rideSchema,
  emergency: emergencySchema,
  notes: noteSchema,
  'entry-rules': entryRuleSchema,
  holidays: holidaySchema,
  'help-guides': helpGuideSchema,
};

export const CONTENT_COLLECTIONS = Object.keys(CONTENT_SCHEMAS);

/** The field that no two records of a collection share. */
export const UNIQUE_FIELDS = { embassies: 'country', emergency: 'kind', notes: 'key', 'entry-rules': 'country' };

/** What a record that is added `at` some time holds where nothing is given. */
export function blankRecord(collection, at) {
  const defaults = { active: true, sim_fee_qar: '0.00', order: 0, published_at: at.toISOString() };
  const blank = (name, { type }) => defaults[name] ?? { boolean: false, array: [] }[type] ?? null;
  return Object.fromEntries(
    Object.entries(CONTENT_SCHEMAS[collection].fields).map(([name, field]) => [name, blank(name, field)]),
  );
}
