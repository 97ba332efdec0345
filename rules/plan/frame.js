// Where and when a day starts and must end. Times are minutes from that day's midnight, and may lie outside the day.
import { addDays, daysBetween, MINUTES_PER_DAY, toMinutes } from '../common/dates.js';
import { AIRPORT, dayInQatar, landsInQatar, leavesQatar, placeOfStay, stayOnNight } from './bookings.js';
import { legBetween } from './legs.js';

/** From touching down to the kerb: the border and the bags. */
export const AFTER_LANDING = 60;
export const BEFORE_TAKE_OFF = 180;
const CHECKING_IN = 30;
/** With no bed for the night, a day runs on to a flight that must be reached before this. */
const DAWN = MINUTES_PER_DAY + 6 * 60;

const estimate = (from, to) => legBetween(from, to).minutes;

/** The landings in Qatar and the take-offs from it whose times are known, in order: `{flight, lands, at}`. */
export function movementsOf(flights, day) {
  const movement = (flight, lands, on, time) =>
    on && time ? [{ flight, lands, at: daysBetween(day, on) * MINUTES_PER_DAY + toMinutes(time) }] : [];
  return flights
    .flatMap((flight) => [
      ...(landsInQatar(flight) ? movement(flight, true, flight.arrives_on, flight.arrives_time) : []),
      ...(leavesQatar(flight) ? movement(flight, false, flight.departs_on, flight.departs_time) : []),
    ])
    .sort((a, b) => a.at - b.at || b.lands - a.lands);
}

/** The stretches spent in Qatar. Where companions fly apart, one lasts from the first landing to the last take-off. */
function visitsOf(movements) {
  const visits = [{}];
  movements.forEach((movement, index) => {
    const visit = visits[visits.length - 1];
    if (!movement.lands) visit.takeOff = movement;
    else if (visit.takeOff) visits.push({ landing: movement });
    else if (index === 0) visit.landing = movement;
  });
  return visits;
}

const minutesOfDay = ({ landing, takeOff }) =>
  Math.min(takeOff?.at ?? Infinity, MINUTES_PER_DAY) - Math.max(landing?.at ?? -Infinity, 0);

function startOf(landing, hotel, minutesBetween) {
  if (!landing) return { place: hotel };
  const at = landing.at + AFTER_LANDING + (hotel ? minutesBetween(AIRPORT, hotel) + CHECKING_IN : 0);
  return at > 0 ? { place: hotel ?? AIRPORT, at, flight: landing.flight } : { place: hotel };
}

/**
 * `{away, start: {place, at, flight}, end: {place, by, flight}}`, with undefined for whatever is not known. `at` is
 * the earliest that the visitor can set out from `start.place`, and `by` the latest to reach `end.place`. `away` marks
 * a day spent outside Qatar. `minutesBetween(from, to)` times the drive from the airport.
 */
export function dayFrame({ flights = [], stays = [] }, day, minutesBetween = estimate) {
  const [visit] = visitsOf(movementsOf(flights, day)).sort((a, b) => minutesOfDay(b) - minutesOfDay(a));
  if (minutesOfDay(visit) <= 0) return { away: true, start: {}, end: {} };

  const tonight = stayOnNight(stays, day);
  const dayRoom = stays.find((stay) => stay.check_in === day);
  const morning = stayOnNight(stays, addDays(day, -1)) ?? tonight ?? dayRoom;
  const by = visit.takeOff && visit.takeOff.at - BEFORE_TAKE_OFF;
  return {
    away: false,
    start: startOf(visit.landing, placeOfStay(morning), minutesBetween),
    end:
      by < (tonight ? MINUTES_PER_DAY : DAWN)
        ? { place: AIRPORT, by, flight: visit.takeOff.flight }
        : { place: placeOfStay(tonight ?? morning) },
  };
}

/**
 * A visit of at most a day between two flights: `{day, minutes, from, to}`. `from` and `to` bound the time that can be
 * spent outside the airport, in minutes from the midnight before landing. Undefined for any other trip.
 */
export function stopoverOf(flights) {
  const day = flights.filter(landsInQatar).map(dayInQatar).filter(Boolean).sort()[0];
  const [{ landing, takeOff }] = visitsOf(day ? movementsOf(flights, day) : []);
  const minutes = takeOff?.at - landing?.at;
  if (!(minutes <= MINUTES_PER_DAY)) return undefined;
  return { day, minutes, from: landing.at + AFTER_LANDING, to: takeOff.at - BEFORE_TAKE_OFF };
}

/**
 * When to set out for the airport: `{from, at}`, from the last of a day's `stops` that has a place, or else from where
 * the day starts. It is rounded down to five minutes. Undefined on a day that ends elsewhere.
 */
export function leavingFor({ start, end }, stops, minutesBetween = estimate) {
  const from = stops.filter(({ place }) => place).pop()?.place ?? start.place;
  if (!end.flight || !from || from === AIRPORT) return undefined;
  return { from, at: Math.floor((end.by - minutesBetween(from, AIRPORT)) / 5) * 5 };
}
