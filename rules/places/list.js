import { CENTRAL_DOHA, distanceKm } from '../common/geo.js';
import { kindTest, LIST_LIMIT } from './catalogue.js';
import { openTest } from './hours.js';

export const LIST_RADIUS_KM = 25;

/** Where a list measures from: the visitor, or central Doha when nothing of the section is in their range. */
export function listOrigin(catalogue, section, position) {
  if (!position) return null;
  return catalogue.nearest(position, { section, limit: 1, maxKm: LIST_RADIUS_KM }).length ? position : CENTRAL_DOHA;
}

/** How far a list reaches. A kind with nothing in range, such as desert trips, has its nearest however far. */
export function listReach(catalogue, { section, subcategory, origin }) {
  const inRange = () => catalogue.nearest(origin, { section, subcategory, limit: 1, maxKm: LIST_RADIUS_KM }).length > 0;
  return origin && subcategory && !inRange() ? Infinity : LIST_RADIUS_KM;
}

function firstByName(catalogue, candidates, { section, language, filter }) {
  const among = new Set(candidates);
  const rows = [];
  for (const place of catalogue.byName(language, section)) {
    if (among.has(place) && filter(place) && rows.push({ place }) === LIST_LIMIT) break;
  }
  return rows;
}

/**
 * A section's rows, `[{place, km}]`: filtered first, then the nearest in range of `origin`, or with none by name.
 * A place whose name is the query comes first. `openAt` is a Date.
 */
export function listPlaces(
  catalogue,
  { section, origin, query = '', language = 'en', subcategory, alwaysOpen, openAt },
) {
  const isOpen = openAt && openTest(openAt);
  const [limit, maxKm] = [LIST_LIMIT, listReach(catalogue, { section, subcategory, origin })];
  if (origin && !query)
    return catalogue.nearest(origin, { section, subcategory, alwaysOpen, filter: isOpen, limit, maxKm });

  const isOfKind = kindTest({ subcategory, alwaysOpen });
  const filter = (place) => isOfKind(place) && (!isOpen || isOpen(place));
  const inOrder = (places) =>
    origin
      ? catalogue.nearestOf(places, origin, { section, filter, limit, maxKm })
      : firstByName(catalogue, places, { section, language, filter });
  const [exact, ...others] = catalogue.matching(query, section).map(({ places }) => places);
  return [exact, [].concat(...others)].flatMap((places) => (places.length ? inOrder(places) : [])).slice(0, limit);
}

/** How many places of each subcategory are within its list's reach of `origin`. */
export function countInRange(catalogue, section, origin) {
  const [all, near] = [{}, {}];
  for (const place of catalogue.listed(section)) {
    const kind = place.subcategory;
    all[kind] = (all[kind] ?? 0) + 1;
    if (origin && distanceKm(origin, place) <= LIST_RADIUS_KM) near[kind] = (near[kind] ?? 0) + 1;
  }
  return { ...all, ...near };
}
