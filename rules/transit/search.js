// The earliest arrival with at most one change, in two rounds: along every pattern that calls at an origin, and then,
// after a change, along only those that call at a target. The loops are plain, since a phone only interprets them.
import { firstWhere } from './numbers.js';
import { canAlight, canBoard, firstLeaving, tripsOf } from './timetable.js';
import { changesAt } from './walking.js';

const NEVER = 2 ** 30 - 1;

/** A ride is `{pattern, trip, shift, from, to}`, where `from` and `to` are positions in the pattern. */
export const leavesAt = ({ trip, shift, from }) => shift + trip.start + trip.profile.departures[from];
export const arrivesAt = ({ trip, shift, to }) => shift + trip.start + trip.profile.arrivals[to];

/**
 * By stop index: when one is `ready` to board and by which walk (`ways`); and the best arrival so far (`times`), with
 * the boarding and the position that gave it. Only an arrival before `times` is noted, so 0 passes a stop over.
 */
function createRound(count, times) {
  return {
    ready: new Int32Array(count).fill(NEVER),
    ways: new Array(count),
    times: new Int32Array(count).fill(times),
    boardings: new Array(count),
    positions: new Int32Array(count),
    reached: [],
  };
}

const rideTo = ({ boardings, positions }, { index }) => ({ ...boardings[index], to: positions[index] });

/** Follows a pattern from `first` to `last`, always on the earliest trip of the day that could be caught so far. */
function followPattern({ ready, ways, times, boardings, positions, reached }, pattern, first, last, { type, shift }) {
  const { indexes, limits } = pattern;
  let position = first;
  while (position < last && ready[indexes[position]] === NEVER) position += 1;
  if (position === last) return;

  const trips = tripsOf(pattern, type);
  let current = trips.length;
  if (!current) return;
  // Until a trip is caught, the times are those of the day's last.
  let boarding = null;
  let start = shift + trips[current - 1].start;
  let { arrivals, departures } = trips[current - 1].profile;

  for (; position <= last; position += 1) {
    const index = indexes[position];
    if (boarding !== null && start + arrivals[position] < times[index] && (!limits || canAlight(pattern, position))) {
      if (times[index] === NEVER) reached.push(index);
      times[index] = start + arrivals[position];
      boardings[index] = boarding;
      positions[index] = position;
    }
    if (ready[index] > start + departures[position] || (limits && !canBoard(pattern, position))) continue;
    const time = ready[index] - shift;
    const before = trips[current - 1];
    if (before && before.start + before.profile.departures[position] >= time) {
      current = firstLeaving(trips, position, time);
    } else if (ways[index].km > boarding.way.km) {
      // Of two places to catch one trip, the one with less walking; or else the later, which never doubles back.
      continue;
    }
    const trip = trips[current];
    boarding = { pattern, trip, shift, from: position, way: ways[index] };
    start = shift + trip.start;
    arrivals = trip.profile.arrivals;
    departures = trip.profile.departures;
  }
}

/** Each running pattern that calls at some stops, with the first (`sign` 1) or last (-1) position at which it does. */
function patternsAt(ends, sign) {
  const found = new Map();
  for (let end = 0; end < ends.length; end += 1) {
    const { calls } = ends[end].stop;
    for (let at = 0; at < calls.length; at += 2) {
      if (!(sign * found.get(calls[at]) <= sign * calls[at + 1])) found.set(calls[at], calls[at + 1]);
    }
  }
  return found;
}

function firstRound(timetable, origins, days) {
  const round = createRound(timetable.stops.length, NEVER);
  for (const origin of origins) {
    round.ready[origin.stop.index] = origin.time;
    round.ways[origin.stop.index] = origin;
  }
  patternsAt(origins, 1).forEach((first, pattern) => {
    if (pattern.line.suspended) return;
    for (let day = 0; day < days.length; day += 1)
      followPattern(round, pattern, first, pattern.indexes.length - 1, days[day]);
  });
  return round;
}

function secondRound(timetable, { reached, times }, targets, deadline, days) {
  const round = createRound(timetable.stops.length, 0);
  const { ready, ways } = round;
  const { stops } = timetable;
  for (let at = 0; at < reached.length; at += 1) {
    const arrival = times[reached[at]];
    if (arrival >= deadline) continue;
    const changes = stops[reached[at]].changes ?? changesAt(timetable, stops[reached[at]]);
    for (let next = 0; next < changes.length; next += 1) {
      const change = changes[next];
      if (arrival + change.seconds >= ready[change.index]) continue;
      ready[change.index] = arrival + change.seconds;
      ways[change.index] = change;
    }
  }
  for (const { stop, seconds } of targets) round.times[stop.index] = deadline - seconds;
  patternsAt(targets, -1).forEach((last, pattern) => {
    if (pattern.line.suspended) return;
    for (let day = 0; day < days.length; day += 1) followPattern(round, pattern, 0, last, days[day]);
  });
  return round;
}

/** The round's earliest `{ride, arrival}` at the journey's end, with the least walking; or null. */
function bestOf(round, targets) {
  let best = null;
  for (const target of targets) {
    if (!round.boardings[target.stop.index]) continue;
    const arrival = round.times[target.stop.index] + target.seconds;
    if (!best || (arrival - best.arrival || target.km - best.target.km) < 0) best = { target, arrival };
  }
  return best && { ride: rideTo(round, best.target.stop), arrival: best.arrival };
}

/** The last trip of a ride's pattern that still arrives by `time`, so that the wait is at home and not at the change. */
function asLateAsPossible(ride, time, days) {
  let latest = ride;
  for (const { type, shift } of days) {
    const trips = tripsOf(ride.pattern, type);
    const isTooLate = (index) => shift + trips[index].start + trips[index].profile.arrivals[ride.to] > time;
    const later = { ...ride, shift, trip: trips[firstWhere(trips.length, isTooLate) - 1] };
    if (later.trip && leavesAt(later) > leavesAt(latest)) latest = later;
  }
  return latest;
}

/**
 * `{rides, change, arrival}`, or null. `origins` are `{stop, km, time}`, and `targets` are `{stop, km, seconds}`, the
 * walk that remains. Of journeys that arrive together, the one with no change wins.
 */
export function earliestJourney(timetable, origins, targets, days) {
  const first = firstRound(timetable, origins, days);
  if (!first.reached.length) return null;
  const direct = bestOf(first, targets);
  const changing = bestOf(secondRound(timetable, first, targets, direct?.arrival ?? NEVER, days), targets);
  if (!changing) return direct && { rides: [direct.ride], arrival: direct.arrival };

  const { ride, arrival } = changing;
  const feeder = asLateAsPossible(rideTo(first, ride.way.from), leavesAt(ride) - ride.way.seconds, days);
  return { rides: [feeder, ride], change: ride.way, arrival };
}
