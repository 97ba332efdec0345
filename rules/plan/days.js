import { addDays, daysBetween } from '../common/dates.js';
import { compareText, inLanguage } from '../common/text.js';
import { byPosition } from './order.js';
import { isTripDay } from './trips.js';

export const byDayAndPosition = (a, b) => compareText(a.day, b.day) || byPosition(a, b);

/** A trip's items that are on a day. */
export const itemsOf = (items, tripId) => items.filter((item) => item.trip_id === tripId && item.day);
/** A trip's saved places, which wait with no day. */
export const savedOf = (items, tripId) => items.filter((item) => item.trip_id === tripId && !item.day).sort(byPosition);
export const itemsOn = (items, tripId, day) =>
  items.filter((item) => (item.day ?? null) === day && item.trip_id === tripId).sort(byPosition);

/** The items that a change of dates has left behind. */
export const itemsOutside = (trip, tripItems) =>
  tripItems.filter((item) => !isTripDay(trip, item.day)).sort(byDayAndPosition);

export function countsByDay(tripItems) {
  const counts = new Map();
  for (const { day } of tripItems) counts.set(day, (counts.get(day) ?? 0) + 1);
  return counts;
}

/** The first day of the dates that the plan was made for. The trip remembers it while items are left outside. */
export const plannedFrom = (trip, tripItems) =>
  (itemsOutside(trip, tripItems).length && trip.planned_from) || trip.start_date;

/**
 * The days by which to move the whole plan, or 0 where that would bring nothing back in. Each item keeps its day of
 * the trip, so an empty first day stays empty. Failing that, a plan exactly as long as the trip fits in only one way.
 * Fixed items stay where they are, so they do not count.
 */
export function shiftToFit(trip, tripItems) {
  const days = tripItems
    .filter((item) => !item.fixed)
    .map(({ day }) => day)
    .sort();
  const outsideAfter = (shift) => days.filter((day) => !isTripDay(trip, addDays(day, shift))).length;
  if (!outsideAfter(0)) return 0;
  const moved = daysBetween(plannedFrom(trip, tripItems), trip.start_date);
  if (outsideAfter(moved) < outsideAfter(0)) return moved;
  const toStart = daysBetween(days[0], trip.start_date);
  return addDays(days[days.length - 1], toStart) === trip.end_date ? toStart : 0;
}

/** The fields by which an item refers to a place of the guide, to one of the visitor's own, or to none. */
export const placeFields = (place) => ({
  place_id: place && !place.own ? place.id : null,
  place_name_en: place?.name_en ?? null,
  place_name_ar: place?.name_ar ?? null,
  lat: place?.own ? place.lat : null,
  lng: place?.own ? place.lng : null,
});

/** The visitor's own place as the rules for places take it, if the item is one. Its hours are unknown. */
export const ownPlace = ({ id, place_name_en: name_en, place_name_ar: name_ar, lat, lng }) =>
  typeof lat === 'number' ? { id, own: true, active: true, name_en, name_ar, lat, lng, hours: null } : undefined;

/** `{title, detail}`: the place's name and the note, or with no place the note's first line and the rest. */
export function wordsOf(item, place, language) {
  const name = place ? inLanguage(place, 'name', language) : inLanguage(item, 'place_name', language);
  const note = item.note ?? '';
  if (name) return { title: name, detail: note };
  const [title, ...rest] = note.split(/\r\n|\r|\n/);
  return { title, detail: rest.join('\n').trim() };
}
