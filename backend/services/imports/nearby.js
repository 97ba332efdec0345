import { distanceKm } from '#rules/common/geo.js';

// In Qatar a degree is at least this long, in either direction.
const KM_PER_DEGREE = 99;
// Bounds the work for a file that puts thousands of alike places on one spot.
const MOST_IN_A_CELL = 200;

/** A search `(key, point) => [{place, km}]` for the `places` that have that key and lie within `radiusKm`. */
export function indexNearby(places, keyOf, radiusKm) {
  const step = (degrees) => Math.floor((degrees * KM_PER_DEGREE) / radiusKm);
  const cells = new Map();
  for (const place of places) {
    const cell = `${keyOf(place)} ${step(place.lat)} ${step(place.lng)}`;
    if (!cells.has(cell)) cells.set(cell, []);
    if (cells.get(cell).length < MOST_IN_A_CELL) cells.get(cell).push(place);
  }
  const around = (degrees) => [-1, 0, 1].map((offset) => step(degrees) + offset);

  return (key, point) =>
    around(point.lat)
      .flatMap((north) => around(point.lng).flatMap((east) => cells.get(`${key} ${north} ${east}`) ?? []))
      .map((place) => ({ place, km: distanceKm(place, point) }))
      .filter(({ km }) => km <= radiusKm);
}
