// What the map draws, at each level of detail.
import Flatbush from 'flatbush';
import { AREA_KINDS, GROUP, LEVELS, LINE_KINDS, METRES_PER_UNIT } from '#rules/streets/format.js';
import { boxOf, extentOf, hilbert, inPieces, joined, thinned } from './geometry.js';

const MOST_RING_POINTS = 250;
const MOST_LINE_POINTS = 40;
/** A line or an area is left out where it would be less than this many of its level's tolerances across. */
const LEAST_EXTENT = 4;

export const lineKind = (name) => LINE_KINDS.findIndex(([kind]) => kind === name);
export const ISLET = AREA_KINDS.length - 1;

/** Shapes in the order in which a layer stores them. */
export function inPlaceOrder(shapes, box) {
  const places = shapes.map(({ points }) => hilbert(points[points.length >> 1], box));
  return shapes
    .map((_, index) => index)
    .sort((a, b) => places[a] - places[b] || a - b)
    .map((index) => shapes[index]);
}

/** A layer's columns, from `[{kind, name, points}]`. */
export function layerOf(shapes) {
  const layer = { index: [], first: [0], x: [], y: [], kind: [], name: [] };
  for (const { kind, name = 0, points } of shapes) {
    for (const { x, y } of points) {
      layer.x.push(x);
      layer.y.push(y);
    }
    layer.first.push(layer.x.length);
    layer.kind.push(kind);
    layer.name.push(name);
  }
  if (!shapes.length) return layer;
  const index = new Flatbush(Math.ceil(shapes.length / GROUP), 8, Int32Array);
  for (let at = 0; at < shapes.length; at += GROUP)
    index.add(...boxOf(shapes.slice(at, at + GROUP).flatMap(({ points }) => points)));
  index.finish();
  return { ...layer, index: new Uint8Array(index.data) };
}

/** The lines of a coarse level. The ways of one street are joined first, so that they thin and label as one. */
export function coarseLines(lines, level) {
  const { tolerance } = LEVELS[level];
  const streets = new Map();
  for (const { kind, name, points } of lines) {
    if (LINE_KINDS[kind][1] <= LEVELS[level - 1].metresPerPixel) continue;
    const key = `${kind} ${name}`;
    if (!streets.has(key)) streets.set(key, { kind, name, parts: [] });
    streets.get(key).parts.push(points);
  }
  return [...streets.values()].flatMap(({ kind, name, parts }) =>
    joined(parts, false).flatMap((whole) => {
      if (extentOf(boxOf(whole)) < tolerance) return [];
      const points = thinned(whole, tolerance);
      const pieces = [];
      for (let at = 0; at < points.length - 1; at += MOST_LINE_POINTS)
        pieces.push({ kind, name, points: points.slice(at, at + MOST_LINE_POINTS + 1) });
      return pieces;
    }),
  );
}

/** The areas of a level, from `[{kind, points}]`. */
export function areasAt(areas, level) {
  const { tolerance } = LEVELS[level];
  const overlap = Math.ceil((10 * tolerance) / METRES_PER_UNIT);
  return areas
    .filter(({ points }) => extentOf(boxOf(points)) >= LEAST_EXTENT * tolerance)
    .flatMap(({ kind, points }) =>
      inPieces(thinned(points, tolerance), MOST_RING_POINTS, overlap).map((piece) => ({ kind, points: piece })),
    );
}
