// A stop is an item with what the guide knows of it: `{item, place, at, stay}`. `at` is its time in minutes, if any.
// `place` is missing for a note, and for a place that has left the guide.
import { toMinutes } from '../common/dates.js';
import { distanceKm } from '../common/geo.js';
import { ownPlace } from './days.js';

const LONGEST_WALK_KM = 1;
/** Streets are about this much longer than the straight line. */
const DETOUR = 1.3;
const TOWN_KM = 15;
const SPEED = { walk: 4.5, town: 35, highway: 80 };
const PICK_UP_MINUTES = 5;

export function stopOf(item, placesById) {
  const place = placesById.get(item.place_id) ?? ownPlace(item);
  return {
    item,
    place: place?.active ? place : undefined,
    at: item.time ? toMinutes(item.time) : undefined,
    stay: item.stay_minutes ?? 0,
  };
}

export const stopsOf = (items, placesById) => items.map((item) => stopOf(item, placesById));

/** A rough time for `km` in a straight line: on foot when it is short, or else by car. */
export function travelMinutes(km) {
  const road = km * DETOUR;
  if (km <= LONGEST_WALK_KM) return Math.ceil((60 * road) / SPEED.walk);
  const inTown = Math.min(road, TOWN_KM);
  return PICK_UP_MINUTES + Math.ceil(60 * (inTown / SPEED.town + (road - inTown) / SPEED.highway));
}

/** For each stop, the way to it from the last place before it: `{from, km, mode, minutes}`, or undefined. */
export function legsOf(stops) {
  let last;
  return stops.map(({ place }) => {
    if (!place) return undefined;
    const from = last;
    last = place;
    if (!from) return undefined;
    const km = distanceKm(from, place);
    return { from, km, mode: km <= LONGEST_WALK_KM ? 'walk' : 'drive', minutes: travelMinutes(km) };
  });
}

export const routeKm = (stops) => legsOf(stops).reduce((sum, leg) => sum + (leg?.km ?? 0), 0);

// A clock follows the visitor through a day, always assuming the best. `free` is when the last stop ends. `ready`
// is when they could have set off for the next place, which is earlier if there was time to spare before a note.
export const NO_CLOCK = { free: -Infinity, ready: -Infinity };

export const earliestAt = (stop, clock, travel) =>
  stop.place ? Math.max(clock.free, clock.ready + travel) : clock.free;

export function clockAfter(stop, clock, travel) {
  const free = (stop.at ?? earliestAt(stop, clock, travel)) + stop.stay;
  return { free, ready: stop.place ? free : Math.min(clock.ready + stop.stay, free) };
}
