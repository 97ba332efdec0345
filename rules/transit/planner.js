import { distanceKm } from '../common/geo.js';
import { clockOf, minutesOf, secondsOf, serviceDays } from './days.js';
import { arrivesAt, earliestJourney, leavesAt } from './search.js';
import { describeStop, destinationOf } from './timetable.js';
import { changesAt, INTERCHANGE_KM, stopsWithin, WALK_KM, walkSeconds } from './walking.js';

// Before the first train of the day, a walk across the city would be "quicker". It is never advised.
const LONGEST_WALK_KM = 2 * WALK_KM;
const LONGEST_NIGHT_WAIT_SECONDS = 3600;

/** The interchange of the stop nearest to a point, as `[{stop, km}]`; empty where no stop is in range. */
function nearestInterchange(timetable, point) {
  const close = stopsWithin(timetable, point, INTERCHANGE_KM);
  const found = close.length ? close : stopsWithin(timetable, point, WALK_KM);
  if (!found.length) return found;
  const nearest = found.reduce((best, next) => (next.km < best.km ? next : best));
  return changesAt(timetable, nearest.stop)
    .map(({ to }) => ({ stop: to, km: distanceKm(point, to) }))
    .filter(({ km }) => km <= WALK_KM);
}

const waitsOvernight = ({ rides: [first, second] }) =>
  second?.shift > first.shift && leavesAt(second) - arrivesAt(first) > LONGEST_NIGHT_WAIT_SECONDS;

/** A night's last train is no use if its connection is the morning's first, so the search moves on past it. */
function findJourney(timetable, starts, ends, now, days) {
  const targets = ends.map(({ stop, km }) => ({ stop, km, seconds: walkSeconds(km) }));
  for (let notBefore = now; ;) {
    const origins = starts.map(({ stop, km }) => ({ stop, km, time: Math.max(notBefore, now + walkSeconds(km)) }));
    const journey = earliestJourney(timetable, origins, targets, days);
    if (!journey || !waitsOvernight(journey)) return journey;
    notBefore = leavesAt(journey.rides[0]) + 1;
  }
}

const span = (start, end) => ({
  time: clockOf(start),
  until: clockOf(end),
  minutes: minutesOf(end) - minutesOf(start),
});
const walk = (km, start, to) => ({ kind: 'walk', to, km, ...span(start, start + walkSeconds(km)) });

function rideStep(ride) {
  const { pattern, from, to } = ride;
  return {
    kind: 'ride',
    line_id: pattern.line.id,
    ...destinationOf(pattern, from),
    stops: pattern.stops.slice(from, to + 1).map(describeStop),
    estimated: pattern.estimated,
    ...span(leavesAt(ride), arrivesAt(ride)),
  };
}

function describeJourney({ rides, change, arrival }, from, to, now) {
  const [first, last] = [rides[0], rides[rides.length - 1]];
  const boarded = ({ pattern, from: position }) => describeStop(pattern.stops[position]);
  const left = ({ pattern, to: position }) => describeStop(pattern.stops[position]);
  const firstKm = distanceKm(from, boarded(first));
  const start = leavesAt(first) - walkSeconds(firstKm);

  const steps = [walk(firstKm, start, boarded(first)), rideStep(first)];
  if (change) {
    const wait = span(arrivesAt(first), leavesAt(last));
    steps.push({ kind: 'change', from: left(first), to: boarded(last), km: change.km, ...wait }, rideStep(last));
  }
  steps.push(
    { kind: 'alight', at: left(last), time: clockOf(arrivesAt(last)) },
    walk(distanceKm(to, left(last)), arrivesAt(last), null),
  );
  return summary(steps, now, start, arrival);
}

function summary(steps, now, start, end) {
  const { time, until, minutes } = span(start, end);
  const estimated = steps.some((step) => step.estimated);
  return { steps, departure: time, arrival: until, minutes, wait: minutesOf(start - now), estimated };
}

/**
 * The way between two points with at most one change: `{steps, departure, arrival, minutes, wait, estimated}`, where
 * `wait` is the minutes until it is time to set out; or `{reason}`. `tomorrow` adds tomorrow's timetable to today's.
 */
export function planRoute(timetable, from, to, at, { tomorrow = false } = {}) {
  const starts = nearestInterchange(timetable, from);
  const ends = nearestInterchange(timetable, to);
  if (!starts.length || !ends.length) return { reason: 'no_stop_nearby' };

  const now = secondsOf(at);
  const days = serviceDays(at, tomorrow).filter(({ shift }) => shift + timetable.lastArrival >= now);
  const inRange = (point) => stopsWithin(timetable, point, WALK_KM);
  const journey =
    findJourney(timetable, starts, ends, now, days) ?? findJourney(timetable, inRange(from), inRange(to), now, days);

  const km = distanceKm(from, to);
  const onFoot = now + walkSeconds(km);
  if (journey ? km <= LONGEST_WALK_KM && onFoot <= journey.arrival : km <= WALK_KM) {
    return summary([walk(km, now, null)], now, now, onFoot);
  }
  return journey ? describeJourney(journey, from, to, now) : { reason: 'no_journey' };
}
