// The ways between two points, side by side. A way is `{minutes, wait, departure, arrival}`, where `wait` is the minutes
// from the time asked about to setting out; or `{reason}`. Its minutes are those of the same leg in a trip's plan.
import { qatarMinutes, toTime } from '../common/dates.js';
import { distanceKm } from '../common/geo.js';
import { legBetween } from '../plan/legs.js';
import { streetRoute } from '../streets/route.js';
import { lastJourney, planArrival } from '../transit/latest.js';
import { planRoute } from '../transit/planner.js';

/** In a straight line. A longer drive starts or ends abroad. */
const LONGEST_KM = { walk: 10, drive: 250 };
const EASY_WALK_MINUTES = 15;

const later = (at, minutes) => new Date(at.getTime() + minutes * 60_000);

/** `{line, turns, km}`, or undefined where the streets do not know the way. */
function pathBetween(streets, from, to, mode) {
  const { line, steps, metres } = streets ? streetRoute(streets, from, to, mode) : {};
  return line && { line, turns: steps, km: metres / 1000 };
}

/** `{minutes, km, path}` on foot or by car, or `{reason: 'too_far'}`. With no `path`, it comes from the straight line. */
export function wayByRoad(from, to, travel, mode) {
  const km = distanceKm(from, to);
  if (km > LONGEST_KM[mode]) return { reason: 'too_far' };
  const path = pathBetween(travel.streets, from, to, mode);
  return { minutes: Math.max(1, legBetween(from, to, travel, { mode }).minutes), km: path?.km ?? km, path };
}

function timed(way, at, arriveBy) {
  if (way.reason) return way;
  const wait = arriveBy ? -way.minutes : 0;
  const clock = (minutes) => toTime(qatarMinutes(later(at, minutes)));
  return { ...way, wait, departure: clock(wait), arrival: clock(wait + way.minutes) };
}

/** Today's journey; or, once today's are over, tomorrow's first, marked `tomorrow`. */
function nextJourney(timetable, from, to, at, { streets }) {
  const today = planRoute(timetable, from, to, at, { streets });
  if (today.reason !== 'no_journey') return today;
  return { ...planRoute(timetable, from, to, at, { streets, tomorrow: true }), tomorrow: true };
}

function byTransit(from, to, { timetable, streets }, at, arriveBy) {
  const journey = (arriveBy ? planArrival : nextJourney)(timetable, from, to, at, { streets });
  if (journey.reason) return journey;
  if (!journey.steps.some(({ kind }) => kind === 'ride')) return { reason: 'walk_instead' };
  const withPath = (step, index, steps) =>
    step.kind === 'walk'
      ? { ...step, path: pathBetween(streets, steps[index - 1]?.at ?? from, step.to ?? to, 'walk') }
      : step;
  return { ...journey, steps: journey.steps.map(withPath) };
}

/**
 * `{walk, transit, drive}`, leaving at `at` or, with `arriveBy`, there by then. Transit is as `planRoute` gives it, and
 * its walks have a `path`. A way that gets there has `back`, the last journey home that evening, if transit is of use.
 */
export function waysBetween(from, to, travel, at, arriveBy = false) {
  const transit = byTransit(from, to, travel, at, arriveBy);
  function withBack(way) {
    if (way.reason || transit.reason) return way;
    const back = lastJourney(travel.timetable, to, from, later(at, way.wait + way.minutes), travel);
    return back.reason ? way : { ...way, back };
  }
  const byRoad = (mode) => timed(wayByRoad(from, to, travel, mode), at, arriveBy);
  return { walk: byRoad('walk'), transit: withBack(transit), drive: withBack(byRoad('drive')) };
}

/** The way to show first: transit where there is any, and else a short walk or the car. */
export function bestMode({ walk, transit, drive }) {
  if (transit.reason === 'walk_instead' || (transit.reason && walk.minutes <= EASY_WALK_MINUTES)) return 'walk';
  return transit.reason && !drive.reason ? 'drive' : 'transit';
}
