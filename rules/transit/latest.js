// The latest time to set out. If one can leave at some minute and be in time, one can at every minute before it, so
// the last such minute is found by halving, with the search for the earliest arrival.
import { qatarMinutes } from '../common/dates.js';
import { SECONDS_PER_DAY, secondsOf, serviceDays } from './days.js';
import { describeJourney, describeWalk } from './describe.js';
import { firstWhere } from './numbers.js';
import { earliestJourney, setsOutAt, waitsOvernight } from './search.js';
import { toNearestInterchange, WALK_KM, walkInstead, walksToStops, WORTH_A_FARTHER_STOP_SECONDS } from './walking.js';

/** Until this minute, a visitor's evening is still yesterday's. */
const NIGHT_ENDS = 4 * 60;
/** A feed's times are below 48:00. */
const END_OF_SERVICE = 2 * SECONDS_PER_DAY;

const dayBefore = (at) => new Date(at.getTime() - SECONDS_PER_DAY * 1000);
const startMinuteOf = (journey) => Math.floor(setsOutAt(journey) / 60) * 60;

/** Of the journeys that set out from `first` to `last`, the latest that does not wait through the night; or null. */
function latestJourney(timetable, { first, last, ...query }) {
  const leaving = (minute) => earliestJourney(timetable, { ...query, now: first + minute * 60 });
  const tooLate = firstWhere((last - first) / 60 + 1, (minute) => !leaving(minute));
  const journey = tooLate > 0 ? leaving(tooLate - 1) : null;
  if (!journey || !waitsOvernight(journey)) return journey;
  return latestJourney(timetable, { ...query, first, last, arriveBy: journey.arrival - 1 });
}

/** `{journey}` between the nearest stops, unless one between others in range leaves five minutes later; or `{reason}`. */
function chooseLatest(timetable, from, to, streets, bounds) {
  const [starts, ends] = [from, to].map((point) => walksToStops(timetable, point, WALK_KM, streets));
  if (!starts.length || !ends.length) return { reason: 'no_stop_nearby' };
  const nearest = latestJourney(timetable, {
    ...bounds,
    starts: toNearestInterchange(timetable, starts),
    ends: toNearestInterchange(timetable, ends),
  });
  const first = nearest ? startMinuteOf(nearest) + WORTH_A_FARTHER_STOP_SECONDS : bounds.first;
  const journey = latestJourney(timetable, { ...bounds, starts, ends, first }) ?? nearest;
  return journey ? { journey } : { reason: 'no_journey' };
}

/**
 * As `planRoute`, for the latest start in the 24 hours before `at` that arrives by that minute. `wait` counts from `at`,
 * and so is negative.
 */
export function planArrival(timetable, from, to, at, { streets } = {}) {
  // On yesterday's clock, a start before midnight is not a negative time.
  const first = secondsOf(at);
  const last = first + SECONDS_PER_DAY;
  const days = serviceDays(dayBefore(at), true);
  const { journey, reason } = chooseLatest(timetable, from, to, streets, { first, last, arriveBy: last + 59, days });

  const walk = walkInstead(from, to, streets, journey, ({ seconds }) => last - seconds >= startMinuteOf(journey));
  if (walk) return describeWalk(walk, last, last - walk.seconds);
  return journey ? describeJourney(journey, last) : { reason };
}

/** As `planRoute`, for the last journey of the evening that `at` belongs to. `wait` is negative where it has gone. */
export function lastJourney(timetable, from, to, at, { streets } = {}) {
  const isNight = qatarMinutes(at) < NIGHT_ENDS;
  const days = serviceDays(isNight ? dayBefore(at) : at).filter(({ shift }) => shift === 0);
  const { journey, reason } = chooseLatest(timetable, from, to, streets, { first: 0, last: END_OF_SERVICE, days });
  return journey ? describeJourney(journey, secondsOf(at) + (isNight ? SECONDS_PER_DAY : 0)) : { reason };
}
