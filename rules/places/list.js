import { qatarDate, qatarMinutes } from '../common/dates.js';
import { CENTRAL_DOHA, distanceKm } from '../common/geo.js';
import { LIST_LIMIT } from './catalogue.js';
import { openStatusOn } from './hours.js';

export const LIST_RADIUS_KM = 25;

/** A test of a place against a list's chips. `openAt` is a Date. */
export function placeFilter({ subcategory, alwaysOpen, openAt }) {
  const [date, minutes] = openAt ? [qatarDate(openAt), qatarMinutes(openAt)] : [];
  return (place) =>
    (!subcategory || place.subcategory === subcategory) &&
    (!alwaysOpen || place.open_24_7) &&
    (!openAt || openStatusOn(place, date, minutes).state === 'open');
}

/** Where a list measures from: the visitor, or central Doha when nothing of the section is in their range. */
export function listOrigin(catalogue, section, position) {
  if (!position) return null;
  return catalogue.nearest(position, { section, limit: 1, maxKm: LIST_RADIUS_KM }).length ? position : CENTRAL_DOHA;
}

function firstByName(catalogue, { section, query, language, filter }) {
  const among = new Set(catalogue.matching(query, section));
  const rows = [];
  for (const place of catalogue.byName(language, section)) {
    if (among.has(place) && filter(place) && rows.push({ place }) === LIST_LIMIT) break;
  }
  return rows;
}

/** A section's rows, `[{place, km}]`: filtered first, then the nearest in range of `origin`, or with none by name. */
export function listPlaces(catalogue, { section, origin, query = '', language = 'en', ...chips }) {
  const filter = placeFilter(chips);
  if (!origin) return firstByName(catalogue, { section, query, language, filter });
  const options = { section, filter, limit: LIST_LIMIT, maxKm: LIST_RADIUS_KM };
  return query
    ? catalogue.nearestOf(catalogue.matching(query, section), origin, options)
    : catalogue.nearest(origin, options);
}

/** How many places of each subcategory are in range of `origin`. One that has places only further away counts 0. */
export function countInRange(catalogue, section, origin) {
  const counts = {};
  for (const place of catalogue.listed(section)) {
    const inRange = !origin || distanceKm(origin, place) <= LIST_RADIUS_KM;
    counts[place.subcategory] = (counts[place.subcategory] ?? 0) + Number(inRange);
  }
  return counts;
}
