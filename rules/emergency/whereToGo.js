import { CENTRAL_DOHA, distanceKm, isInQatar } from '../common/geo.js';
import { hasPosition } from '../map/view.js';
import { openState } from '../places/hours.js';
import { drivingMinutes, learnLegs } from '../plan/legs.js';
import { isListed } from './position.js';

export const AGES = ['adults', 'children'];

/** So that a guide with hundreds of clinics costs no more to route than the starter's. */
const MOST_OF_A_KIND = 8;

function careOf(place, age) {
  const takes = (care) => care === 'all' || care === age;
  if (place.subcategory === 'hospital' && takes(place.emergency_care))
    return place.emergency_care === 'children' ? 'childrens' : 'emergency';
  return takes(place.urgent_care) ? 'urgent' : undefined;
}

/**
 * The places that take a patient of this `age` and are not closed `at` that time: `{from, entries}`. Each entry is
 * `{place, care, km, minutes}`, the shortest drive first; `care` is 'emergency', 'childrens' or 'urgent'. `from` is
 * 'fix' or 'stay', whichever is the first in Qatar, or else 'doha'. It knows nothing of what is wrong with anyone.
 */
export function whereToGo({ places, age, fix, stay, at, streets }) {
  const [from, start] = Object.entries({ fix, stay, doha: CENTRAL_DOHA }).find(
    ([, point]) => hasPosition(point) && isInQatar(point),
  );
  const open = places
    .filter((place) => place?.section === 'health' && isListed(place) && careOf(place, age))
    .filter((place) => openState(place, at) !== 'closed')
    .map((place) => ({ place, care: careOf(place, age), km: distanceKm(start, place) }))
    .sort((a, b) => a.km - b.km);
  const nearest = (urgent) => open.filter(({ care }) => (care === 'urgent') === urgent).slice(0, MOST_OF_A_KIND);
  const near = [...nearest(false), ...nearest(true)];

  learnLegs([start, ...near.map(({ place }) => place)], { streets });
  const entries = near
    .map((entry) => ({ ...entry, minutes: drivingMinutes(start, entry.place, { streets }) }))
    .sort((a, b) => a.minutes - b.minutes || a.km - b.km);
  return { from, entries };
}
