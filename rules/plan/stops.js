// A stop is an item with what the guide knows of it: `{item, place, at, stay}`. `at` is its time in minutes, if any.
// `place` is missing for a note, and for a place that has left the guide.
// A day's `setting` is `{day, frame, travel}`, as frame.js and legs.js describe them. Each part may be missing.
import { toMinutes } from '../common/dates.js';
import { ownPlace } from './days.js';
import { legBetween, lengthOfLeg } from './legs.js';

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

// A clock follows the visitor through a day, always assuming the best. `free` is when the last stop ends. `ready`
// is when they could have set off for the next place, which is earlier if there was time to spare before a note.
export const NO_CLOCK = { free: -Infinity, ready: -Infinity };

export const clockAtStart = (frame) => ({ ...NO_CLOCK, ready: frame?.start.at ?? -Infinity });

export const earliestAt = (stop, clock, travel) =>
  stop.place ? Math.max(clock.free, clock.ready + travel) : clock.free;

export function clockAfter(stop, clock, travel) {
  const free = (stop.at ?? earliestAt(stop, clock, travel)) + stop.stay;
  return {
    free,
    ready: stop.place ? free : Math.min(clock.ready + stop.stay, stop.at === undefined ? Infinity : free),
  };
}

/** The way to a stop, by the mode that the visitor chose for it. */
export const legTo = (from, { item, place, at }, { day, travel } = {}, spare = 0) =>
  legBetween(from, place, travel, { mode: item?.travel_mode, day, by: at, spare });

/**
 * The day as it would go: for each stop `{leg, earliest, ends}`. `leg` is the way from the last place before it, if
 * there is one. A leg goes by transit unasked only where that makes nothing late.
 */
export function scheduleOf(stops, setting = {}) {
  const { frame } = setting;
  const lastTimed = frame?.end.by === undefined ? stops.map(({ at }) => at !== undefined).lastIndexOf(true) : Infinity;
  let last = frame?.start.place;
  let clock = clockAtStart(frame);
  return stops.map((stop, index) => {
    const spare = stop.at === undefined ? (index > lastTimed ? Infinity : 0) : stop.at - clock.ready;
    const leg = stop.place && last && legTo(last, stop, setting, spare);
    const earliest = earliestAt(stop, clock, leg?.minutes ?? 0);
    clock = clockAfter(stop, clock, leg?.minutes ?? 0);
    last = stop.place ?? last;
    return { leg, earliest, ends: clock.free };
  });
}

/** The sum of the `lengthOfLeg` of a day's legs, from where it starts to where it ends. */
export function routeLength(stops, setting = {}) {
  const { start, end } = setting.frame ?? {};
  const route = [{ place: start?.place }, ...stops, { place: end?.place }].filter(({ place }) => place);
  const legs = route.slice(1).map((stop, index) => legTo(route[index].place, stop, setting));
  return legs.reduce((sum, leg) => sum + lengthOfLeg(leg, setting.travel), 0);
}
