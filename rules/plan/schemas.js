import { daysBetween, isDate, isTime, MINUTES_PER_DAY, toMinutes } from '../common/dates.js';
import { choice, date, flag, id, integer, line, list, number, record, rule, text, time } from '../common/fields.js';

export const MAX_TRIP_DAYS = 365;
export const MAX_TRAVELLERS = 20;
export const TRAVEL_MODES = ['walk', 'transit', 'drive'];

const degrees = (limit, other) =>
  number()
    .min(-limit)
    .max(limit)
    .test(
      'half_a_point',
      'required',
      (value, { parent }) => typeof value === 'number' || !Number.isFinite(parent?.[other]),
    );
export const pointFields = () => ({ lat: degrees(90, 'lng'), lng: degrees(180, 'lat') });

const againstStart = (field, code, passes) =>
  rule(
    field,
    code,
    (end, { parent }) => !isDate(parent.start_date) || !isDate(end) || passes(daysBetween(parent.start_date, end)),
  );

export const tripSchema = record({
  name: line(80),
  start_date: date().required(),
  end_date: againstStart(
    againstStart(date().required(), 'end_before_start', (nights) => nights >= 0),
    'trip_too_long',
    (nights) => nights < MAX_TRIP_DAYS,
  ),
  planned_from: date(),
  travellers: list(record({ name: line().required(), child: flag() }).required(), MAX_TRAVELLERS).nullable(),
});

/**
 * The place's names are copied in, so that an item outlives its place. The visitor's own place has a name and a point,
 * and no `place_id`. An item with no `day` is saved for later. `travel_mode` is for the way to it; null is the best.
 */
export const planItemSchema = record({
  trip_id: id().required(),
  day: date(),
  position: integer(0, 1_000_000).nonNullable(),
  place_id: id(),
  place_name_en: line(),
  place_name_ar: line(),
  ...pointFields(),
  note: text(),
  time: time(),
  stay_minutes: integer(1, MINUTES_PER_DAY),
  fixed: flag().nullable(),
  done: flag().nullable(),
  travel_mode: choice(TRAVEL_MODES),
});

/**
 * Only the form asks for a place or a note. Were the server to, a device that clears the note would be refused
 * because another had cleared the place.
 */
export const planItemFormSchema = planItemSchema.omit(['position']).shape({
  place_name_en: line().test('named', 'required', (name, { parent }) => Boolean(name) || !Number.isFinite(parent.lat)),
  note: text().test('place_or_note', 'place_or_note', (note, { parent }) =>
    Boolean(note || parent.place_id || parent.place_name_en),
  ),
});

export const dayOrderSchema = record({ ids: list(id().required(), 1000).required() });

const minutesBetween = ({ arrives_on, arrives_time, departs_on, departs_time }) =>
  isDate(arrives_on) && isDate(departs_on) && isTime(arrives_time) && isTime(departs_time)
    ? daysBetween(arrives_on, departs_on) * MINUTES_PER_DAY + toMinutes(departs_time) - toMinutes(arrives_time)
    : Infinity;

/** The landing and the next take-off, which is all that a stopover needs. */
export const stopoverSchema = record({
  arrives_on: date().required(),
  arrives_time: time().required(),
  departs_on: date().required(),
  departs_time: rule(time().required(), 'leaves_before_landing', (_, { parent }) => minutesBetween(parent) > 0),
});
