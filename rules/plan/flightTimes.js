// Each end of a flight is in its own airport's time. Hermes has no named zones, so the zones' rules come as data.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import { addDays, daysBetween, isDate, isTime, MINUTES_PER_DAY } from '../common/dates.js';
import { AIRPORT_ZONES } from './airportZones.js';
import { flightSchema, landsInQatar, leavesQatar } from './bookings.js';

const MINUTE = 60_000;
/** Longer than any flight with its stops. */
const LONGEST_FLIGHT = 2 * MINUTES_PER_DAY;

let zones;

/** The time zone of an IATA code, or undefined. */
export function zoneOf(airport) {
  zones ??= new Map(
    AIRPORT_ZONES.split('\n').flatMap((row) => {
      const [zone, ...codes] = row.split(' ');
      return codes.map((code) => [code, zone]);
    }),
  );
  return zones.get(airport);
}

const isZone = (zone) => Boolean(zone && moment.tz.zone(zone));

/** The instant, in milliseconds, at which clocks in `zone` show this. Undefined if any of the three is unknown. */
export const instantIn = (zone, date, time) =>
  isZone(zone) && isDate(date) && isTime(time) ? moment.tz(`${date} ${time}`, zone).valueOf() : undefined;

/** `[date, time]` in `zone` at an instant; `[]` for an unknown zone. */
export const clockIn = (zone, instant) =>
  isZone(zone) ? moment.tz(instant, zone).format('YYYY-MM-DD HH:mm').split(' ') : [];

/** `{departs, arrives}` as instants, where they can be told. */
export const instantsOf = (flight) => ({
  departs: instantIn(zoneOf(flight.from_airport), flight.departs_on, flight.departs_time),
  arrives: instantIn(zoneOf(flight.to_airport), flight.arrives_on, flight.arrives_time),
});

/** Minutes from take-off to landing, or undefined unless both ends are known. */
export function flightMinutes(flight) {
  const { departs, arrives } = instantsOf(flight);
  return departs === undefined || arrives === undefined ? undefined : (arrives - departs) / MINUTE;
}

/** The first date on which the landing time comes after take-off. Across the date line it may be the day before. */
export function landingDay(flight) {
  if (!isDate(flight.departs_on)) return undefined;
  return [-1, 0, 1, 2]
    .map((days) => addDays(flight.departs_on, days))
    .find((arrives_on) => flightMinutes({ ...flight, arrives_on }) > 0);
}

function isPossible(flight) {
  const minutes = flightMinutes(flight);
  if (minutes !== undefined) return minutes > 0 && minutes <= LONGEST_FLIGHT;
  const { departs_on: from, arrives_on: to } = flight;
  return !isDate(from) || !isDate(to) || Math.abs(daysBetween(from, to) - 1) <= 2;
}

const needed = (field, isNeeded) =>
  flightSchema.fields[field].test('required', 'required', (value, { parent }) => Boolean(value) || !isNeeded(parent));

/**
 * The form asks for the end that is in Qatar, which the plan is built on. The server does not, since a boarding pass
 * holds no times.
 */
export const flightFormSchema = flightSchema.shape({
  to_airport: flightSchema.fields.to_airport
    .test('needs_airport', 'required', (to, { parent }) => Boolean(to || parent.from_airport))
    .test('same_airport', 'same_airport', (to, { parent }) => !to || to !== parent.from_airport),
  departs_on: needed('departs_on', (flight) => leavesQatar(flight) || flight.departs_time),
  departs_time: needed('departs_time', leavesQatar),
  arrives_on: needed('arrives_on', (flight) => landsInQatar(flight) || flight.arrives_time).test(
    'impossible_landing',
    'impossible_landing',
    (_, { parent }) => isPossible(parent),
  ),
  arrives_time: needed('arrives_time', landsInQatar),
});
