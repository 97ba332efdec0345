// What a boarding pass or a calendar file would add to a trip.
import { check } from '../common/check.js';
import { addDays, daysBetween } from '../common/dates.js';
import { foldedWords } from '../common/text.js';
import {
  datesOf,
  dayInQatar,
  flightSchema,
  isHotel,
  landsInQatar,
  leavesQatar,
  stayFields,
  staySchema,
} from './bookings.js';
import { planItemSchema } from './schemas.js';

/** A journey to or from Qatar may start or end this many days outside the trip. */
const JOURNEY_DAYS = 2;

const keyOf = (name) => foldedWords(name ?? '').join(' ');
const titleOf = (item) => keyOf(item.place_name_en ?? item.note?.split('\n')[0]);
const agree = (a, b) => !a || !b || a === b;
const dayOfFlight = (flight) => dayInQatar(flight) ?? flight.departs_on ?? flight.arrives_on;

const SAME = {
  flights: (a, b) =>
    ['number', 'from_airport', 'to_airport'].every((field) => agree(a[field], b[field])) &&
    ['number', 'from_airport', 'to_airport'].some((field) => a[field] && a[field] === b[field]) &&
    Math.abs(daysBetween(dayOfFlight(a), dayOfFlight(b))) <= 1,
  stays: (a, b) => a.check_in === b.check_in && keyOf(a.name) === keyOf(b.name),
  'plan-items': (a, b) => a.day === b.day && (a.time ?? null) === (b.time ?? null) && titleOf(a) === titleOf(b),
};
const SCHEMAS = { flights: flightSchema, stays: staySchema, 'plan-items': planItemSchema };

/** The fields that hold something valid. One odd field does not lose the booking. */
function validFields(collection, found) {
  const schema = SCHEMAS[collection].omit(['trip_id']);
  const wrong = check(schema, found).fields ?? {};
  const { value } = check(schema, Object.fromEntries(Object.entries(found).filter(([field]) => !wrong[field])));
  return value && Object.fromEntries(Object.entries(value).filter(([, held]) => held !== null && held !== undefined));
}

function withGuidePlace(stay, places) {
  const name = keyOf(stay.name);
  const place = places.find((one) => isHotel(one) && [one.name_en, one.name_ar].some((own) => keyOf(own) === name));
  const known = Object.entries(place ? stayFields(place) : {}).filter(([, value]) => value !== null);
  return { ...stay, ...Object.fromEntries(known) };
}

/** The dates of the next visit that the bookings show. */
function datesFor({ flights, stays }, today) {
  const coming = flights
    .filter((flight) => (landsInQatar(flight) || leavesQatar(flight)) && dayOfFlight(flight) >= addDays(today, -1))
    .map((flight) => ({ ...flight, arrives_on: flight.arrives_on ?? flight.departs_on }));
  const leaves = coming.filter(leavesQatar).map(dayOfFlight).sort()[0];
  const visit = coming.filter((flight) => !leaves || dayOfFlight(flight) <= leaves);
  const dates = datesOf({ flights: visit });
  const belongs = (stay) =>
    dates ? stay.check_in <= dates.end_date && stay.check_out >= dates.start_date : stay.check_out >= today;
  const all = datesOf({ flights: visit, stays: stays.filter(belongs).slice(0, dates ? undefined : 1) });
  // A room held from the night before landing adds no day to the trip.
  return visit.some(landsInQatar) ? { ...all, start_date: dates.start_date } : all;
}

/**
 * `{dates, additions, known, elsewhen}`. An addition is `{collection, values, existing}`: a new record, or new values
 * for one that the trip has. `known` counts what the trip already holds, and `elsewhen` what lies outside its dates.
 * With no `trip`, the bookings give the `dates`. `held` has the trip's records by collection.
 */
export function additionsTo({ trip, held, places, today }, { flights = [], stays = [], items = [] }) {
  const dates = trip ?? datesFor({ flights, stays }, today);
  const within = (from, to = from, margin = 0) =>
    Boolean(dates && from) && from <= addDays(dates.end_date, margin) && to >= addDays(dates.start_date, -margin);
  const candidates = [
    ...flights.filter((one) => within(dayOfFlight(one), undefined, JOURNEY_DAYS)).map((one) => ['flights', one]),
    ...stays.filter((one) => within(one.check_in, one.check_out)).map((one) => ['stays', withGuidePlace(one, places)]),
    ...items.filter((one) => within(one.day)).map((one) => ['plan-items', one]),
  ];

  const additions = [];
  for (const [collection, found] of candidates) {
    const values = validFields(collection, found);
    const same = (other) => SAME[collection](other, values);
    if (!values || additions.some((one) => one.collection === collection && same(one.values))) continue;
    const existing = held[collection]?.find(same);
    const isNews = ([field, value]) => collection !== 'plan-items' && existing[field] !== value;
    if (!existing) additions.push({ collection, values });
    else if (Object.entries(values).some(isNews)) additions.push({ collection, values, existing });
  }
  const elsewhen = flights.length + stays.length + items.length - candidates.length;
  return { dates, additions, known: candidates.length - additions.length, elsewhen };
}
