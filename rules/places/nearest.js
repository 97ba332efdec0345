import KDBush from 'kdbush';
import { BOX_KM_PER_DEGREE, distanceKm } from '../common/geo.js';

const LEAF_SIZE = 16;
const FIRST_RADIUS_KM = 2;
const ANYWHERE_KM = 20_100;

/** `[west, south, east, north]` round a circle. Over a pole or the date line it takes every longitude. */
function boxAround({ lat, lng }, km) {
  const high = km / BOX_KM_PER_DEGREE;
  const wide = high / Math.cos((Math.min(90, Math.abs(lat) + high) * Math.PI) / 180);
  return Math.abs(lng) + wide > 180
    ? [-180, lat - high, 180, lat + high]
    : [lng - wide, lat - high, lng + wide, lat + high];
}

/**
 * A search of `places` by distance: `(point, {filter, limit, maxKm})` gives `[{place, km}]`, nearest first.
 * It widens a circle until enough places are inside, which on Hermes is quicker than walking the tree with a heap.
 */
export function indexPositions(places) {
  const tree = new KDBush(places.length, LEAF_SIZE);
  for (const { lng, lat } of places) tree.add(lng, lat);
  tree.finish();

  return (point, { filter, limit = Infinity, maxKm = Infinity } = {}) => {
    const reach = Math.min(maxKm, ANYWHERE_KM);
    const seen = new Uint8Array(places.length);
    const passed = [];

    function within(radius) {
      const indexes = tree.range(...boxAround(point, radius));
      for (let at = 0; at < indexes.length; at += 1) {
        const index = indexes[at];
        if (seen[index]) continue;
        seen[index] = 1;
        const place = places[index];
        if (!filter || filter(place)) passed.push({ place, km: distanceKm(point, place) });
      }
      return passed.filter(({ km }) => km <= radius);
    }

    let radius = limit === Infinity ? reach : Math.min(FIRST_RADIUS_KM, reach);
    let rows = within(radius);
    while (rows.length < limit && radius < reach) {
      // Area grows with the square of the radius, so this aims just past `limit`.
      radius = Math.min(reach, radius * Math.min(3, 1.15 * Math.sqrt(limit / rows.length)));
      rows = within(radius);
    }
    return rows.sort((a, b) => a.km - b.km).slice(0, limit);
  };
}
