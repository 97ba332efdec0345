import { AREA_KINDS, LABEL_KINDS, LEVELS, LINE_KINDS, read, TRAIT, UNITS_PER_DEGREE } from './format.js';
import { eachShape, nameOf, pointAt, unitsOf } from './shapes.js';

/** A shape's `[lng, lat, lng, lat, …]`, or null where it lies to one side of the box. */
function pointsOf(streets, { first, x, y }, shape, [west, south, east, north]) {
  const [originX, originY] = streets.origin.units;
  const points = [];
  let outside = 15;
  for (let point = read(first, shape), end = read(first, shape + 1); point < end; point += 1) {
    const across = x.low[point] + (x.high[point] << 8);
    const up = y.low[point] + (y.high[point] << 8);
    outside &= (across < west ? 1 : across > east ? 2 : 0) | (up < south ? 4 : up > north ? 8 : 0);
    points.push((across + originX) / UNITS_PER_DEGREE, (up + originY) / UNITS_PER_DEGREE);
  }
  return outside ? null : points;
}

/**
 * What a map shows of a box at a scale, with geometry thinned to about a pixel. Areas and lines are in drawing order,
 * over a ground of sea; an `id` always means the same points. Land comes in overlapping pieces, so give it no outline.
 *
 *   areas    {id, kind: 'land' | 'park' | 'water', rings}
 *   lines    {id, kind: 'path' | 'service' | 'minor' | 'secondary' | 'primary' | 'motorway' | 'metro', name_en, name_ar, points}
 *   labels   {kind: 'city' | 'town' | 'district', name_en, name_ar, lat, lng}, the most important first
 */
export function mapFeatures(streets, { south, west, north, east }, metresPerPixel) {
  const level = LEVELS.findIndex((one) => metresPerPixel <= one.metresPerPixel);
  const low = unitsOf(streets, { lat: south, lng: west });
  const high = unitsOf(streets, { lat: north, lng: east });
  const box = [low.x, low.y, high.x, high.y];

  function shapesOf(key, shown, describe) {
    const layer = streets[key];
    const byKind = shown.map(() => []);
    eachShape(layer, ...box, (shape) => {
      const kind = layer.kind[shape];
      const points = shown[kind] && pointsOf(streets, layer, shape, box);
      if (points) byKind[kind].push(describe(`${key}.${shape}`, kind, points, shape));
    });
    return [].concat(...byKind);
  }
  const areas = shapesOf(`areas${level}`, AREA_KINDS, (id, kind, ring) => ({
    id,
    kind: AREA_KINDS[kind],
    rings: [ring],
  }));
  const shownLines = LINE_KINDS.map(([, coarsest]) => metresPerPixel <= coarsest);
  const lines = shapesOf(`lines${level}`, shownLines, (id, kind, points, shape) => {
    const borrowed = level === 0 && streets.roads.traits[shape] & TRAIT.BESIDE;
    const { name_en, name_ar } = nameOf(streets, borrowed ? 0 : read(streets[`lines${level}`].name, shape));
    return { id, kind: LINE_KINDS[kind][0], name_en, name_ar, points };
  });

  const labels = [];
  streets.labels.kind.forEach((number, label) => {
    const [kind, coarsest] = LABEL_KINDS[number];
    const [x, y] = [read(streets.labels.x, label), read(streets.labels.y, label)];
    if (metresPerPixel <= coarsest && x >= low.x && x <= high.x && y >= low.y && y <= high.y)
      labels.push({ kind, ...nameOf(streets, read(streets.labels.name, label)), ...pointAt(streets, x, y) });
  });
  return { areas, lines, labels };
}

/** The box beyond which the pack knows neither land nor sea. */
export function mapBounds(streets) {
  const { minX, minY, maxX, maxY } = streets.areas0.index ?? streets.lines0.index;
  const [low, high] = [pointAt(streets, minX, minY), pointAt(streets, maxX, maxY)];
  return { south: low.lat, west: low.lng, north: high.lat, east: high.lng };
}
