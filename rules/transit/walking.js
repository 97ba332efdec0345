import { BOX_KM_PER_DEGREE, distanceKm, RADIANS } from '../common/geo.js';
import { kept } from '../common/groups.js';
import { streetRoute } from '../streets/route.js';
import { FORBIDDEN } from './format.js';
import { firstWhere } from './numbers.js';
import { withBays } from './timetable.js';

export const WALK_KM = 1.5;
// Before the first train of the day, a walk across the city would be "quicker". It is never advised.
const LONGEST_WALK_KM = 2 * WALK_KM;
export const INTERCHANGE_KM = 0.2;
export const WORTH_A_FARTHER_STOP_SECONDS = 300;

// 5 km/h, along streets that are a quarter longer than the straight line.
const MINUTES_PER_KM = 15;
const LEAST_CHANGE_SECONDS = 120;
const MOST_KEPT_WALKS = 5000;

const walksOn = kept(() => new Map(), new WeakMap());

/** `{km, seconds}`, or null where the streets do not know the way. A plan asks for the same walks many times. */
function alongStreets(streets, from, to) {
  const known = walksOn(streets);
  const key = `${from.lat} ${from.lng} ${to.lat} ${to.lng}`;
  if (!known.has(key)) {
    if (known.size >= MOST_KEPT_WALKS) known.clear();
    const { reason, metres, seconds } = streetRoute(streets, from, to, 'walk');
    known.set(key, reason ? null : { km: metres / 1000, seconds: Math.ceil(seconds / 60) * 60 });
  }
  return known.get(key);
}

/**
 * `{from, to, km, seconds}`, in whole minutes: along the `streets`, or else estimated from the straight line. Every walk
 * of the planner, of Directions and of a trip's plan takes its length and time from here.
 */
export function walkBetween(from, to, streets) {
  const walk = streets && alongStreets(streets, from, to);
  if (walk) return { from, to, km: walk.km, seconds: walk.seconds };
  const km = distanceKm(from, to);
  return { from, to, km, seconds: Math.round(km * MINUTES_PER_KM) * 60 };
}

/** The walks of up to `maxKm` from a point `to` each stop with a service. */
export function walksToStops(timetable, point, maxKm, streets) {
  const height = maxKm / BOX_KM_PER_DEGREE;
  const width = height / Math.cos(point.lat * RADIANS);
  const south = point.lat - height;
  const north = point.lat + height;
  const west = point.lng - width;
  const east = point.lng + width;
  const walks = [];
  for (const { stops } of timetable.feeds) {
    const end = firstWhere(stops.length, (index) => stops[index].lat > north);
    for (let at = firstWhere(stops.length, (index) => stops[index].lat >= south); at < end; at += 1) {
      const stop = stops[at];
      if (stop.lng < west || stop.lng > east || !stop.calls.length) continue;
      const walk = walkBetween(point, stop, streets);
      if (walk.km <= maxKm) walks.push(walk);
    }
  }
  return walks;
}

/** The walk to advise in place of `journey`, if any. `isAsGood(walk)` compares it with a journey that there is. */
export function walkInstead(from, to, streets, journey, isAsGood) {
  const maxKm = journey ? LONGEST_WALK_KM : WALK_KM;
  if (distanceKm(from, to) > maxKm) return null;
  const walk = walkBetween(from, to, streets);
  return walk.km <= maxKm && (!journey || isAsGood(walk)) ? walk : null;
}

function interchangeOf(timetable, stop) {
  const near = walksToStops(timetable, stop, INTERCHANGE_KM).map(({ to }) => to);
  return new Set([...near, ...((stop.of ?? stop).station?.platforms ?? []).flatMap(withBays)]);
}

/** Of the walks to some stops, those to the nearest stop and the rest of its interchange. */
export function toNearestInterchange(timetable, walks) {
  const { to: nearest } = walks.reduce((best, walk) => (walk.km < best.km ? walk : best));
  const interchange = (nearest.interchange ??= interchangeOf(timetable, nearest));
  return walks.filter(({ to }) => interchange.has(to));
}

function findChanges(timetable, from) {
  const interchange = interchangeOf(timetable, from);
  const transfers = ((from.of ?? from).transfers ?? []).filter(({ fromLine }) => !fromLine || fromLine === from.line);
  const changes = [];
  for (const to of new Set([...interchange, ...transfers.flatMap((transfer) => withBays(transfer.to))])) {
    const transfer = transfers.find(
      ({ to: stop, toLine }) => stop === (to.of ?? to) && (!toLine || toLine === to.line),
    );
    if (transfer ? transfer.seconds === FORBIDDEN : !interchange.has(to)) continue;
    const { km, seconds } = walkBetween(from, to);
    changes.push({ from, index: to.index, km, seconds: transfer?.seconds ?? Math.max(LEAST_CHANGE_SECONDS, seconds) });
  }
  return changes;
}

/**
 * `[{from, index, km, seconds}]` for each stop, by its index, at which a change from this one can board: itself, the
 * stops within 200 m and its station's platforms, unless the feed's transfers say otherwise.
 */
export const changesAt = (timetable, stop) => (stop.changes ??= findChanges(timetable, stop));
