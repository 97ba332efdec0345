import { distanceKm } from '../common/geo.js';
import { rangesOpeningOn } from '../places/hours.js';
import { tidyDay } from './tidy/index.js';

const MOST = 4;
export const CLOSE_KM = 3;
const MOST_CENTRES = 60;

/**
 * A few well-known places within 3 km of one of them, in a short order, leaving out `plannedIds` and whatever is
 * shut on `day`. A place that is known to open counts for twice one whose hours are unknown.
 */
export function suggestPlaces(places, day, plannedIds) {
  const candidates = places
    .filter((place) => place.well_known && place.active && !plannedIds.has(place.id))
    .map((place) => ({ place, ranges: rangesOpeningOn(place, day) }))
    .filter(({ ranges }) => ranges?.length !== 0)
    .map(({ place, ranges }) => ({ place, worth: ranges ? 2 : 1 }))
    .sort((a, b) => b.worth - a.worth);

  function groupAround({ place: centre }) {
    const members = candidates
      .map(({ place, worth }) => ({ place, worth, km: distanceKm(centre, place) }))
      .filter(({ km }) => km <= CLOSE_KM)
      .sort((a, b) => b.worth - a.worth || a.km - b.km)
      .slice(0, MOST);
    const sum = (field) => members.reduce((total, member) => total + member[field], 0);
    return { members, worth: sum('worth'), spread: sum('km') };
  }

  const [best] = candidates
    .slice(0, MOST_CENTRES)
    .map(groupAround)
    .sort((a, b) => b.worth - a.worth || a.spread - b.spread);
  const farthestFirst = (best?.members ?? []).sort((a, b) => b.km - a.km);
  return tidyDay(farthestFirst.map(({ place }) => ({ place, stay: 0 }))).stops.map(({ place }) => place);
}
