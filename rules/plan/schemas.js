import { daysBetween, isDate, MINUTES_PER_DAY } from '../common/dates.js';
import { date, id, integer, line, list, record, rule, text, time } from '../common/fields.js';

export const MAX_TRIP_DAYS = 365;

const againstStart = (field, code, passes) =>
  rule(
    field,
    code,
    (end, { parent }) => !isDate(parent.start_date) || !isDate(end) || passes(daysBetween(parent.start_date, end)),
  );

export const tripSchema = record({
  start_date: date().required(),
  end_date: againstStart(
    againstStart(date().required(), 'end_before_start', (nights) => nights >= 0),
    'trip_too_long',
    (nights) => nights < MAX_TRIP_DAYS,
  ),
  planned_from: date(),
});

/** The place's names are copied in, so that an item outlives its place. */
export const planItemSchema = record({
  trip_id: id().required(),
  day: date().required(),
  position: integer(0, 1_000_000).nonNullable(),
  place_id: id(),
  place_name_en: line(),
  place_name_ar: line(),
  note: text(),
  time: time(),
  stay_minutes: integer(1, MINUTES_PER_DAY),
});

/**
 * Only the form asks for a place or a note. Were the server to, a device that clears the note would be refused
 * because another had cleared the place.
 */
export const planItemFormSchema = planItemSchema.omit(['position']).shape({
  note: text().test('place_or_note', 'place_or_note', (note, { parent }) => Boolean(note || parent.place_id)),
});

export const dayOrderSchema = record({ ids: list(id().required(), 1000).required() });
