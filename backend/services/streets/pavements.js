// Pavements have no names of their own, yet a walker needs to be told which street to follow.
import { read, TRAIT } from '#rules/streets/format.js';
import { metresAlong, nearestSpot, pointAt } from '#rules/streets/shapes.js';
import { lineKind } from './layers.js';

const BESIDE_METRES = 35;
/** A shorter path may be a crossing. */
const LEAST_METRES = 50;

/** In `tables`, gives each unnamed path that keeps to one street that street's name. */
export function namePavements(streets, tables) {
  const { first, x, y, kind, name } = streets.lines0;
  const [path, metro] = ['path', 'metro'].map(lineKind);
  const handicap = (shape) => (read(name, shape) && kind[shape] !== path && kind[shape] !== metro ? 0 : Infinity);

  /** `position` counts points, and may fall between two. */
  function streetBy(position) {
    const point = Math.floor(position);
    const between = (axis) => read(axis, point) + (position - point) * (read(axis, point + 1) - read(axis, point));
    const spot = nearestSpot(streets, pointAt(streets, between(x), between(y)), BESIDE_METRES, handicap);
    return spot ? read(name, spot.shape) : 0;
  }

  kind.forEach((own, shape) => {
    const [start, end] = [read(first, shape), read(first, shape + 1) - 1];
    if (own !== path || read(name, shape) || metresAlong(streets, start, end) < LEAST_METRES) return;
    // The very ends are at corners, as near to another street.
    const streetAt = (share) => streetBy(start + share * (end - start));
    const street = streetAt(0.5);
    if (!street || streetAt(0.2) !== street || streetAt(0.8) !== street) return;
    tables.lines0.name[shape] = street;
    tables.roads.traits[shape] |= TRAIT.BESIDE;
  });
}
