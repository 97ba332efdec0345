// Cuts the street map into squares that are fixed to the ground, so that a drag draws only those that come into view.
// A tile is `{column, row}`, and its corner is that many sides east and south of the plane's origin.
import { mapBounds, mapFeatures } from '../streets/drawing.js';
import { fromPlane } from './view.js';

export const TILE = 256;
/** Paths hold whole numbers, which are written much faster than fractions. */
export const PATH_UNITS_PER_PIXEL = 4;
/** Half the widest road: one that passes just outside a tile still shows in it. */
const BLEED = 12;
/** How far a street may stray, in pixels, from the straight line that its name is written on. */
const STRAIGHT = 3;
const SHORTEST_RUN = 40;
/** How far a name moves along its street where its first place is taken. */
const ASIDE = TILE / 3;
/** The least scale at which each kind of road is named. */
const NAMED_FROM = { motorway: 20, primary: 30, secondary: 80, minor: 250 };

const isOnTile = ({ x, y }) => x >= 0 && x < TILE && y >= 0 && y < TILE;

/** The tiles under a frame. */
export function tilesUnder(view, { width, height }) {
  function span(middle, length) {
    const [first, last] = [-length, length].map((side) => Math.floor((middle * view.scale + side / 2) / TILE));
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  }
  return span(view.y, height).flatMap((row) => span(view.x, width).map((column) => ({ column, row })));
}

/** An SVG path through `[x, y, x, y, …]`. */
function pathOf(pixels) {
  let path = '';
  for (let at = 0; at < pixels.length; at += 2)
    path += `${at ? ' ' : 'M'}${Math.round(pixels[at] * PATH_UNITS_PER_PIXEL)} ${Math.round(pixels[at + 1] * PATH_UNITS_PER_PIXEL)}`;
  return path;
}

/** Rings that overlap in one path would cut holes in each other, unless all turn the same way. */
function clockwise(ring) {
  let area = 0;
  for (let at = 0, last = ring.length - 2; at < ring.length; last = at, at += 2)
    area += ring[last] * ring[at + 1] - ring[at] * ring[last + 1];
  return area >= 0 ? ring : ring.map((_, at) => ring[ring.length - 2 - at + 2 * (at % 2)]);
}

function isStraight(line, start, end) {
  const [east, south] = [line[end] - line[start], line[end + 1] - line[start + 1]];
  const most = STRAIGHT * Math.hypot(east, south);
  for (let at = start + 2; at < end; at += 2)
    if (Math.abs((line[at] - line[start]) * south - (line[at + 1] - line[start + 1]) * east) >= most) return false;
  return true;
}

/** Where a name could lie along a line in this tile: `{x, y, angle, room}`, never upside down. */
function stretchesOf(line) {
  const found = [];
  for (let start = 0, end = 2; end < line.length; start = end, end += 2) {
    while (end + 2 < line.length && isStraight(line, start, end + 2)) end += 2;
    const [east, south] = [line[end] - line[start], line[end + 1] - line[start + 1]];
    const length = Math.hypot(east, south);
    if (length < SHORTEST_RUN) continue;
    const half = Math.min(length, TILE) / 2;
    const nearest = ((TILE / 2 - line[start]) * east + (TILE / 2 - line[start + 1]) * south) / length;
    const middle = Math.min(length - half, Math.max(half, nearest));
    for (const along of [middle, middle - ASIDE, middle + ASIDE]) {
      const room = Math.min(TILE, 2 * along, 2 * (length - along));
      const [x, y] = [line[start] + (east * along) / length, line[start + 1] + (south * along) / length];
      if (room >= SHORTEST_RUN && isOnTile({ x, y })) found.push({ x, y, angle: Math.atan(south / east), room });
    }
  }
  return found;
}

/**
 * A tile at `scale` pixels to the km, measured from its corner.
 *
 *   known   the `{x, y, width, height}` of it that the pack covers, in pixels
 *   areas   `{kind, path}` in drawing order. Paths are in PATH_UNITS_PER_PIXEL
 *   lines   `{kind, path}` in drawing order: one for each kind of road, and for each `name` of a metro line
 *   names   `{kind, name_en, name_ar, x, y}` in pixels. A street's also has an `angle` in radians, and the `room` along it
 */
export function drawTile(streets, { column, row }, scale) {
  const [left, top] = [column * TILE, row * TILE];
  const pointAt = (by) => fromPlane({ x: (left + by) / scale, y: (top + by) / scale });
  const [first, last] = [pointAt(-BLEED), pointAt(TILE + BLEED)];
  const across = (TILE + 2 * BLEED) / (last.lng - first.lng);
  const down = (TILE + 2 * BLEED) / (last.lat - first.lat);
  const pixelsOf = (degrees) =>
    degrees.map((degree, at) => (at % 2 ? (degree - first.lat) * down : (degree - first.lng) * across) - BLEED);
  const box = { north: first.lat, west: first.lng, south: last.lat, east: last.lng };
  const features = mapFeatures(streets, box, 1000 / scale);

  const areas = [];
  for (const { kind, rings } of features.areas) {
    if (areas[areas.length - 1]?.kind !== kind) areas.push({ kind, path: '' });
    areas[areas.length - 1].path += `${pathOf(clockwise(pixelsOf(rings[0])))}Z`;
  }

  const lines = new Map();
  const names = features.labels
    .map(({ lat, lng, ...label }) => {
      const [x, y] = pixelsOf([lng, lat]);
      return { ...label, x, y };
    })
    .filter(isOnTile);
  for (const { kind, name_en, name_ar, points } of features.lines) {
    const pixels = pixelsOf(points);
    const name = kind === 'metro' ? name_en : null;
    const key = name ? `metro ${name}` : kind;
    if (!lines.has(key)) lines.set(key, { kind, name, path: '' });
    lines.get(key).path += pathOf(pixels);
    if ((name_en || name_ar) && scale >= NAMED_FROM[kind])
      for (const stretch of stretchesOf(pixels)) names.push({ kind, name_en, name_ar, ...stretch });
  }

  const { south, west, north, east } = mapBounds(streets);
  const inTile = (pixel) => Math.min(TILE + BLEED, Math.max(-BLEED, pixel));
  const [x, y, right, bottom] = pixelsOf([west, north, east, south]).map(inTile);
  return { known: { x, y, width: right - x, height: bottom - y }, areas, lines: [...lines.values()], names };
}
