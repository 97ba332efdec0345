// Lines and rings of `{x, y}`, in the pack's units.
import simplify from 'simplify-js';
import { METRES_PER_UNIT } from '#rules/streets/format.js';

export const thinned = (points, metres) => simplify(points, metres / METRES_PER_UNIT, true);

/** `[west, south, east, north]`, grown from `box` if there is one. */
export function boxOf(points, box = [Infinity, Infinity, -Infinity, -Infinity]) {
  for (const { x, y } of points) {
    if (x < box[0]) box[0] = x;
    if (y < box[1]) box[1] = y;
    if (x > box[2]) box[2] = x;
    if (y > box[3]) box[3] = y;
  }
  return box;
}

export const extentOf = ([west, south, east, north]) => Math.max(east - west, north - south) * METRES_PER_UNIT;

/** Positive where the ring runs anticlockwise. */
export const signedArea = (ring) =>
  ring.reduce((sum, a, at) => sum + a.x * ring[(at + 1) % ring.length].y - a.y * ring[(at + 1) % ring.length].x, 0) / 2;

const keyOf = ({ x, y }) => `${x} ${y}`;
export const isClosed = (points) => keyOf(points[0]) === keyOf(points[points.length - 1]);

/** Joins lines end to end, as far as they go. With `turning`, a line may be reversed to fit. */
export function joined(lines, turning) {
  const left = new Set(lines);
  const byEnd = new Map();
  for (const line of lines) {
    for (const key of [keyOf(line[0]), keyOf(line[line.length - 1])]) {
      if (!byEnd.has(key)) byEnd.set(key, []);
      byEnd.get(key).push(line);
    }
  }
  function extend(chain, reversed) {
    while (!isClosed(chain)) {
      const key = keyOf(chain[chain.length - 1]);
      const startsHere = (line) => keyOf(line[0]) === key;
      const next = byEnd.get(key).find((line) => left.has(line) && (turning || startsHere(line) !== reversed));
      if (!next) break;
      left.delete(next);
      for (const point of (startsHere(next) ? next : [...next].reverse()).slice(1)) chain.push(point);
    }
    return chain.reverse();
  }
  return lines.flatMap((line) => (left.delete(line) ? [extend(extend([...line], false), true)] : []));
}

/** The part of a ring on one side of `axis = at`: the lower side where `side` is -1. */
function halfOf(ring, axis, at, side) {
  const other = axis === 'x' ? 'y' : 'x';
  const inside = (point) => (point[axis] - at) * side >= 0;
  return ring.flatMap((to, index) => {
    const from = ring[(index || ring.length) - 1];
    const kept = inside(to) ? [to] : [];
    if (inside(from) === inside(to)) return kept;
    const share = (at - from[axis]) / (to[axis] - from[axis]);
    return [{ [axis]: at, [other]: Math.round(from[other] + share * (to[other] - from[other])) }, ...kept];
  });
}

/** A ring as pieces of about `most` points. They overlap by `overlap` units, so that no seam shows between them. */
export function inPieces(ring, most, overlap) {
  const [west, south, east, north] = boxOf(ring);
  if (ring.length <= most || Math.max(east - west, north - south) < 16 * overlap) return ring.length > 2 ? [ring] : [];
  const [axis, middle] = east - west > north - south ? ['x', (west + east) >> 1] : ['y', (south + north) >> 1];
  return [-1, 1].flatMap((side) => inPieces(halfOf(ring, axis, middle - side * overlap, side), most, overlap));
}

/** A point's place along a Hilbert curve over 2^18 units each way, on which near places mostly lie together. */
export function hilbert(point, [west, south, east, north]) {
  const scale = (2 ** 18 - 1) / Math.max(1, east - west, north - south);
  let x = Math.floor((point.x - west) * scale);
  let y = Math.floor((point.y - south) * scale);
  let place = 0;
  for (let half = 2 ** 17; half >= 1; half >>= 1) {
    const right = x & half ? 1 : 0;
    const up = y & half ? 1 : 0;
    place += half * half * ((3 * right) ^ up);
    if (!up) [x, y] = right ? [~y, ~x] : [y, x];
  }
  return place;
}
