// The earliest arrival with at most one change, in two rounds: along every pattern that calls near the start, and then,
// after a change, along only those that call near the end. The loops are plain, since a phone only interprets them.
import { firstWhere } from './numbers.js';
import { canAlight, canBoard, firstLeaving, tripsOf } from './timetable.js';
import { changesAt } from './walking.js';

const NEVER = 2 ** 30 - 1;
const LONGEST_NIGHT_WAIT_SECONDS = 3600;

/** A ride is `{pattern, trip, shift, from, to}`, where `from` and `to` are positions in the pattern. */
export const leavesAt = ({ trip, shift, from }) => shift + trip.start + trip.profile.departures[from];
export const arrivesAt = ({ trip, shift, to }) => shift + trip.start + trip.profile.arrivals[to];

export const setsOutAt = ({ firstWalk, rides }) => leavesAt(rides[0]) - firstWalk.seconds;
export const waitsOvernight = ({ rides: [first, second] }) =>
  second?.shift > first.shift && leavesAt(second) - arrivesAt(first) > LONGEST_NIGHT_WAIT_SECONDS;

/**
 * One ride's worth of the search, from `earliest` until `deadline`. By stop index it holds when the traveller is
 * `ready` to board, and by which of the `walks`; and the best arrival so far (`times`), with the boarding and the
 * position that gave it. An arrival is noted only if it beats `times`, so a stop that starts at 0 is passed over.
 */
function createRound(count, times, earliest, deadline) {
  return {
    earliest,
    deadline,
    ready: new Int32Array(count).fill(NEVER),
    walks: new Array(count),
    times: new Int32Array(count).fill(times),
    boardings: new Array(count),
    positions: new Int32Array(count),
    reached: [],
  };
}

const rideTo = ({ boardings, positions }, { index }) => ({ ...boardings[index], to: positions[index] });

/** Follows a pattern from `first` to `last`, always on the earliest trip of the day that could be caught so far. */
function followPattern(round, pattern, first, last, { day, shift }) {
  const { ready, deadline } = round;
  const { indexes, limits } = pattern;
  let position = first;
  while (position < last && ready[indexes[position]] >= deadline) position += 1;
  if (position === last) return;

  // Many patterns have no trip under way between the round's start and its deadline.
  const trips = tripsOf(pattern, day);
  const soonest = trips[firstLeaving(trips, last, round.earliest - shift)];
  if (!soonest || shift + soonest.start + soonest.profile.departures[position] >= deadline) return;

  const { walks, times, boardings, positions, reached } = round;
  // Until a trip is caught, the times are those of the day's last.
  let current = trips.length;
  let boarding = null;
  let start = shift + trips[current - 1].start;
  let { arrivals, departures } = trips[current - 1].profile;

  for (; position <= last; position += 1) {
    const index = indexes[position];
    if (boarding !== null && start + arrivals[position] < times[index] && (!limits || canAlight(pattern, position))) {
      if (boardings[index] === undefined) reached.push(index);
      times[index] = start + arrivals[position];
      boardings[index] = boarding;
      positions[index] = position;
    }
    if (ready[index] > start + departures[position] || (limits && !canBoard(pattern, position))) continue;
    const time = ready[index] - shift;
    const before = trips[current - 1];
    if (before && before.start + before.profile.departures[position] >= time) {
      current = firstLeaving(trips, position, time);
    } else if (walks[index].km > boarding.walk.km) {
      // Of two places to catch one trip, the one with less walking; or else the later, which never doubles back.
      continue;
    }
    const trip = trips[current];
    boarding = { pattern, trip, shift, from: position, walk: walks[index] };
    start = shift + trip.start;
    arrivals = trip.profile.arrivals;
    departures = trip.profile.departures;
  }
}

/** The running patterns that call where some walks lead, and by pattern index the first and last position of a call. */
function patternsAt(timetable, walks) {
  const patterns = [];
  const firsts = new Int32Array(timetable.patterns.length);
  const lasts = new Int32Array(timetable.patterns.length).fill(-1);
  for (let walk = 0; walk < walks.length; walk += 1) {
    const { calls } = walks[walk].to;
    for (let at = 0; at < calls.length; at += 2) {
      const { index } = calls[at];
      const position = calls[at + 1];
      if (position > lasts[index]) {
        if (lasts[index] < 0) {
          firsts[index] = position;
          if (!calls[at].line.suspended) patterns.push(calls[at]);
        }
        lasts[index] = position;
      } else if (position < firsts[index]) firsts[index] = position;
    }
  }
  return { patterns, firsts, lasts };
}

function firstRound(timetable, { starts, now, notBefore = now, days }, deadline) {
  const round = createRound(timetable.stops.length, deadline, notBefore, deadline);
  for (let at = 0; at < starts.length; at += 1) {
    const walk = starts[at];
    round.ready[walk.to.index] = Math.max(notBefore, now + walk.seconds);
    round.walks[walk.to.index] = walk;
  }
  const { patterns, firsts } = patternsAt(timetable, starts);
  for (let at = 0; at < patterns.length; at += 1) {
    const pattern = patterns[at];
    for (let day = 0; day < days.length; day += 1)
      followPattern(round, pattern, firsts[pattern.index], pattern.indexes.length - 1, days[day]);
  }
  return round;
}

function secondRound(timetable, { reached, times }, { ends, days }, deadline) {
  const round = createRound(timetable.stops.length, 0, deadline, deadline);
  const { ready, walks } = round;
  const { stops } = timetable;
  for (let at = 0; at < reached.length; at += 1) {
    const arrival = times[reached[at]];
    if (arrival >= deadline) continue;
    if (arrival < round.earliest) round.earliest = arrival;
    const changes = stops[reached[at]].changes ?? changesAt(timetable, stops[reached[at]]);
    for (let next = 0; next < changes.length; next += 1) {
      const change = changes[next];
      const time = arrival + change.seconds;
      if (time >= ready[change.index]) continue;
      ready[change.index] = time;
      walks[change.index] = change;
    }
  }
  for (let at = 0; at < ends.length; at += 1) round.times[ends[at].to.index] = deadline - ends[at].seconds;
  const { patterns, lasts } = patternsAt(timetable, ends);
  for (let at = 0; at < patterns.length; at += 1) {
    for (let day = 0; day < days.length; day += 1)
      followPattern(round, patterns[at], 0, lasts[patterns[at].index], days[day]);
  }
  return round;
}

/** The round's earliest `{ride, lastWalk, arrival}` at the journey's end, with the least walking; or null. */
function bestOf(round, ends) {
  let lastWalk = null;
  let arrival = round.deadline;
  for (let at = 0; at < ends.length; at += 1) {
    const walk = ends[at];
    if (!round.boardings[walk.to.index]) continue;
    const time = round.times[walk.to.index] + walk.seconds;
    if (time < arrival || (time === arrival && walk.km < lastWalk?.km)) [lastWalk, arrival] = [walk, time];
  }
  return lastWalk && { ride: rideTo(round, lastWalk.to), lastWalk, arrival };
}

/** The last trip of a ride's pattern that still arrives by `time`, so that the wait is at home and not at the change. */
function asLateAsPossible(ride, time, days) {
  let latest = ride;
  for (const { day, shift } of days) {
    const trips = tripsOf(ride.pattern, day);
    const isTooLate = (index) => shift + trips[index].start + trips[index].profile.arrivals[ride.to] > time;
    const later = { ...ride, shift, trip: trips[firstWhere(trips.length, isTooLate) - 1] };
    if (later.trip && leavesAt(later) > leavesAt(latest)) latest = later;
  }
  return latest;
}

/**
 * `{firstWalk, rides, change, lastWalk, arrival}`, or null. The query is `{starts, ends, now, days}`, where `starts`
 * and `ends` are the walks to the stops at each end; `notBefore` bounds the first boarding, and `arriveBy` the
 * arrival. Of journeys that arrive together, the one with no change wins.
 */
export function earliestJourney(timetable, query) {
  const { ends, days, arriveBy = NEVER - 1 } = query;
  const first = firstRound(timetable, query, arriveBy + 1);
  if (!first.reached.length) return null;
  const direct = bestOf(first, ends);
  const changing = bestOf(secondRound(timetable, first, query, direct?.arrival ?? first.deadline), ends);
  if (!changing && !direct) return null;

  const { ride, lastWalk, arrival } = changing ?? direct;
  if (!changing) return { firstWalk: ride.walk, rides: [ride], lastWalk, arrival };
  const change = ride.walk;
  const feeder = asLateAsPossible(rideTo(first, change.from), leavesAt(ride) - change.seconds, days);
  return { firstWalk: feeder.walk, rides: [feeder, ride], change, lastWalk, arrival };
}
