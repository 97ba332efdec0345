// Reads the pack's names and geometry.
import { RADIANS } from '../common/geo.js';
import { GROUP, METRES_PER_UNIT, read, UNITS_PER_DEGREE } from './format.js';

const FIRST_REACH_METRES = 40;

export const unitsOf = ({ origin: { units } }, { lat, lng }) => ({
  x: lng * UNITS_PER_DEGREE - units[0],
  y: lat * UNITS_PER_DEGREE - units[1],
});

export const pointAt = ({ origin: { units } }, x, y) => ({
  lat: (y + units[1]) / UNITS_PER_DEGREE,
  lng: (x + units[0]) / UNITS_PER_DEGREE,
});

/** How much shorter a unit of longitude is than one of latitude, at `y`. */
export const narrowingAt = (streets, y) => Math.cos(((y + streets.origin.units[1]) / UNITS_PER_DEGREE) * RADIANS);

function textAt({ first, text }, index) {
  return String.fromCharCode.apply(null, text.subarray(read(first, index), read(first, index + 1))) || null;
}

/** `{name_en, name_ar}`, each null where unknown. */
export function nameOf({ names }, name) {
  names.known ??= [];
  return (names.known[name] ??= { name_en: textAt(names, 2 * name), name_ar: textAt(names, 2 * name + 1) });
}

/** Calls `visit` with each shape of a layer that may touch a box, which is in units. */
export function eachShape(layer, west, south, east, north, visit) {
  const groups = layer.index?.search(west, south, east, north) ?? [];
  for (let at = 0; at < groups.length; at += 1) {
    const end = Math.min(layer.kind.length, (groups[at] + 1) * GROUP);
    for (let shape = groups[at] * GROUP; shape < end; shape += 1) visit(shape);
  }
}

/** The length of the finest lines from one of their points to a later one. */
export function metresAlong(streets, start, end) {
  const { low: lowX, high: highX } = streets.lines0.x;
  const { low: lowY, high: highY } = streets.lines0.y;
  let x = lowX[start] + (highX[start] << 8);
  let y = lowY[start] + (highY[start] << 8);
  const narrowing = narrowingAt(streets, y);
  let units = 0;
  for (let point = start + 1; point <= end; point += 1) {
    const east = lowX[point] + (highX[point] << 8) - x;
    const north = lowY[point] + (highY[point] << 8) - y;
    units += Math.sqrt(east * east * narrowing * narrowing + north * north);
    x += east;
    y += north;
  }
  return units * METRES_PER_UNIT;
}

/**
 * The nearest spot on the finest lines within `limit` metres, or null: `{shape, point, x, y, metres}`, where `point`
 * starts the segment. `handicap(shape, point)` gives metres that count against a segment, or Infinity to pass it over.
 */
export function nearestSpot(streets, place, limit, handicap) {
  const { x, y } = unitsOf(streets, place);
  const narrowing = narrowingAt(streets, y);
  const { low: lowFirst, high: highFirst } = streets.lines0.first;
  const { low: lowX, high: highX } = streets.lines0.x;
  const { low: lowY, high: highY } = streets.lines0.y;
  let found = null;
  let best = Infinity;
  let reach = 0;

  function consider(shape, point, ax, ay, bx, by) {
    const east = (bx - ax) * narrowing;
    const north = by - ay;
    const along = ((x - ax) * narrowing * east + (y - ay) * north) / (east * east + north * north || 1);
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const spotX = ax + (bx - ax) * share;
    const spotY = ay + north * share;
    const metres = Math.hypot((spotX - x) * narrowing, spotY - y) * METRES_PER_UNIT;
    if (metres >= best || metres > limit) return;
    const score = metres + handicap(shape, point);
    if (score >= best) return;
    best = score;
    found = { shape, point, x: spotX, y: spotY, metres };
  }

  do {
    reach = Math.min(limit, best, reach * 4 || FIRST_REACH_METRES);
    const height = reach / METRES_PER_UNIT;
    const [west, south, east, north] = [x - height / narrowing, y - height, x + height / narrowing, y + height];
    eachShape(streets.lines0, west, south, east, north, (shape) => {
      const end = lowFirst[shape + 1] + (highFirst[shape + 1] << 8);
      let point = lowFirst[shape] + (highFirst[shape] << 8);
      let ay = lowY[point] + (highY[point] << 8);
      for (point += 1; point < end; point += 1) {
        const by = lowY[point] + (highY[point] << 8);
        if ((ay >= south || by >= south) && (ay <= north || by <= north)) {
          const ax = lowX[point - 1] + (highX[point - 1] << 8);
          const bx = lowX[point] + (highX[point] << 8);
          if ((ax >= west || bx >= west) && (ax <= east || bx <= east)) consider(shape, point - 1, ax, ay, bx, by);
        }
        ay = by;
      }
    });
  } while (best > reach && reach < limit);
  return found;
}
