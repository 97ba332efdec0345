// A journey of the search as a passenger is told it. `now` is the time that was asked about.
import { clockOf, minutesOf } from './days.js';
import { arrivesAt, leavesAt, setsOutAt } from './search.js';
import { describeStop, destinationOf } from './timetable.js';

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

export function describeJourney({ firstWalk, rides, change, lastWalk, arrival }, now) {
  const [first, last] = [rides[0], rides[rides.length - 1]];
  const boarded = ({ pattern, from: position }) => describeStop(pattern.stops[position]);
  const left = ({ pattern, to: position }) => describeStop(pattern.stops[position]);
  const start = setsOutAt({ firstWalk, rides });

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

export const describeWalk = (walk, now, start) =>
  summary([walkStep(walk, start, null)], now, start, start + walk.seconds);
