import { clockOf, minutesOf, secondsOf, serviceDays } from './days.js';
import { arrivesAt, earliestJourney, leavesAt } from './search.js';
import { describeStop, destinationOf } from './timetable.js';
import { toNearestInterchange, WALK_KM, walkBetween, walksToStops } from './walking.js';

// Before the first train of the day, a walk across the city would be "quicker". It is never advised.
const LONGEST_WALK_KM = 2 * WALK_KM;
const LONGEST_NIGHT_WAIT_SECONDS = 3600;
const WORTH_A_FARTHER_STOP_SECONDS = 300;

const waitsOvernight = ({ rides: [first, second] }) =>
  second?.shift > first.shift && leavesAt(second) - arrivesAt(first) > LONGEST_NIGHT_WAIT_SECONDS;

/** A night's last train is no use if its connection is the morning's first, so the search moves on past it. */
function findJourney(timetable, query) {
  let journey = earliestJourney(timetable, query);
  while (journey && waitsOvernight(journey)) {
    journey = earliestJourney(timetable, { ...query, notBefore: leavesAt(journey.rides[0]) + 1 });
  }
  return journey;
}

/** The journey between the nearest stops, unless one between any others in range arrives five minutes sooner. */
function chooseJourney(timetable, starts, ends, now, days) {
  const nearest = findJourney(timetable, {
    starts: toNearestInterchange(timetable, starts),
    ends: toNearestInterchange(timetable, ends),
    now,
    days,
  });
  const arriveBy = nearest ? nearest.arrival - WORTH_A_FARTHER_STOP_SECONDS : undefined;
  return findJourney(timetable, { starts, ends, now, days, arriveBy }) ?? nearest;
}

const span = (start, end) => ({
  time: clockOf(start),
  until: clockOf(end),
  minutes: minutesOf(end) - minutesOf(start),
});
const walkStep = ({ km, seconds }, start, to) => ({ kind: 'walk', to, km, ...span(start, start + seconds) });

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

function describeJourney({ firstWalk, rides, change, lastWalk, arrival }, now) {
  const [first, last] = [rides[0], rides[rides.length - 1]];
  const boarded = ({ pattern, from: position }) => describeStop(pattern.stops[position]);
  const left = ({ pattern, to: position }) => describeStop(pattern.stops[position]);
  const start = leavesAt(first) - firstWalk.seconds;

  const steps = [walkStep(firstWalk, start, boarded(first)), rideStep(first)];
  if (change) {
    const wait = span(arrivesAt(first), leavesAt(last));
    steps.push({ kind: 'change', from: left(first), to: boarded(last), km: change.km, ...wait }, rideStep(last));
  }
  steps.push(
    { kind: 'alight', at: left(last), time: clockOf(arrivesAt(last)) },
    walkStep(lastWalk, arrivesAt(last), null),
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
  const now = secondsOf(at);
  const days = serviceDays(at, tomorrow).filter(({ shift }) => shift + timetable.lastArrival >= now);
  const starts = walksToStops(timetable, from, WALK_KM);
  const ends = walksToStops(timetable, to, WALK_KM);
  const hasStops = starts.length > 0 && ends.length > 0;
  const journey = hasStops && chooseJourney(timetable, starts, ends, now, days);

  const walk = walkBetween(from, to);
  const onFoot = now + walk.seconds;
  if (journey ? walk.km <= LONGEST_WALK_KM && onFoot <= journey.arrival : walk.km <= WALK_KM) {
    return summary([walkStep(walk, now, null)], now, now, onFoot);
  }
  return journey ? describeJourney(journey, now) : { reason: hasStops ? 'no_journey' : 'no_stop_nearby' };
}
