import { secondsOf, serviceDays } from './days.js';
import { describeJourney, describeWalk } from './describe.js';
import { earliestJourney, leavesAt, waitsOvernight } from './search.js';
import { toNearestInterchange, WALK_KM, walkInstead, walksToStops, WORTH_A_FARTHER_STOP_SECONDS } from './walking.js';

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

/**
 * The way between two points with at most one change: `{steps, departure, arrival, minutes, wait, estimated}`, where
 * `wait` is the minutes until it is time to set out; or `{reason}`. `tomorrow` adds tomorrow's timetable to today's.
 * With `streets`, the walks at each end follow them.
 */
export function planRoute(timetable, from, to, at, { tomorrow = false, streets } = {}) {
  const now = secondsOf(at);
  const days = serviceDays(at, tomorrow).filter(({ shift }) => shift + timetable.lastArrival >= now);
  const starts = walksToStops(timetable, from, WALK_KM, streets);
  const ends = walksToStops(timetable, to, WALK_KM, streets);
  const hasStops = starts.length > 0 && ends.length > 0;
  const journey = hasStops && chooseJourney(timetable, starts, ends, now, days);

  const walk = walkInstead(from, to, streets, journey, ({ seconds }) => now + seconds <= journey.arrival);
  if (walk) return describeWalk(walk, now, now);
  return journey ? describeJourney(journey, now) : { reason: hasStops ? 'no_journey' : 'no_stop_nearby' };
}
