import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { distanceKm } from '../common/geo.js';

// The filter runs on a whole leaf at a time, so small leaves spare most of its calls.
const LEAF_SIZE = 12;
// geokdbush takes the sine of its limit, so a limit beyond the far side of the Earth would wrap round.
const ANYWHERE_KM = Math.PI * 6371;

/** A search of `places` by distance: `(point, {filter, limit, maxKm})` gives `[{place, km}]`, nearest first. */
export function indexPositions(places) {
  const tree = new KDBush(places.length, LEAF_SIZE);
  for (const { lng, lat } of places) tree.add(lng, lat);
  tree.finish();

  return (point, { filter, limit = Infinity, maxKm = Infinity } = {}) => {
    if (limit < 1) return [];
    const passes = filter && ((index) => filter(places[index]));
    return around(tree, point.lng, point.lat, limit, Math.min(maxKm, ANYWHERE_KM), passes).map((index) => ({
      place: places[index],
      km: distanceKm(point, places[index]),
    }));
  };
}
