// Makes a street pack of an extract. rules/streets/format.js describes the result.
import { AREA_KINDS, LABEL_KINDS, LEVELS, MODES, read, UNITS_PER_DEGREE } from '#rules/streets/format.js';
import { loadStreets } from '#rules/streets/load.js';
import { metresAlong } from '#rules/streets/shapes.js';
import { contract } from './contract.js';
import { boxOf, isClosed, joined, signedArea } from './geometry.js';
import { graphOf } from './graph.js';
import { landRings } from './land.js';
import { areasAt, coarseLines, inPlaceOrder, ISLET, layerOf, lineKind } from './layers.js';
import { networkOf, runsOf } from './network.js';
import { namePavements } from './pavements.js';
import { areaOf, barredAt, lineOf, namesOf, restrictionOf, settlementOf } from './tags.js';
import { writePack } from './write.js';

function createNames() {
  const columns = { first: [0, 0, 0], text: [] };
  const numbers = new Map([['\n', 0]]);
  function numberOf(tags) {
    const pair = namesOf(tags);
    const key = pair.join('\n');
    if (!numbers.has(key)) {
      numbers.set(key, numbers.size);
      for (const text of pair) columns.first.push(columns.text.push(...text.split('').map((one) => one.charCodeAt(0))));
    }
    return numbers.get(key);
  }
  return { columns, numberOf };
}

/** A way's unbroken runs, `[{refs, points}]`. An extract may lack the nodes of a way that leaves its area. */
function runsWithin(refs, pointOf) {
  const runs = [{ refs: [], points: [] }];
  refs.forEach((ref, at) => {
    const point = pointOf(ref);
    if (!point) runs.push({ refs: [], points: [] });
    else if (ref !== refs[at - 1]) {
      runs[runs.length - 1].refs.push(ref);
      runs[runs.length - 1].points.push(point);
    }
  });
  return runs.filter((run) => run.refs.length > 1);
}

function areasOf({ ways, relations }, linesOf, box) {
  const coast = ways.filter(({ tags }) => tags.natural === 'coastline').flatMap(linesOf);
  const areas = landRings(coast, box).map((points) => ({
    kind: AREA_KINDS.indexOf(signedArea(points) > 0 ? 'land' : 'water'),
    points,
  }));
  const add = (kind, parts) =>
    joined(parts.flatMap(linesOf), true).forEach((points) => isClosed(points) && areas.push({ kind, points }));
  for (const way of ways) if (areaOf(way.tags)) add(AREA_KINDS.indexOf(areaOf(way.tags)), [way]);
  const byId = new Map(ways.map((way) => [way.id, way]));
  for (const { tags, members } of relations.filter((one) => one.tags.type === 'multipolygon' && areaOf(one.tags))) {
    const parts = (inner) =>
      members.flatMap(({ type, role, ref }) => (type === 'way' && (role === 'inner') === inner && byId.get(ref)) || []);
    add(AREA_KINDS.indexOf(areaOf(tags)), parts(false));
    if (areaOf(tags) === 'water') add(ISLET, parts(true));
  }
  return areas;
}

function labelsOf(nodes, pointOf, names) {
  const labels = nodes
    .filter(({ tags }) => settlementOf(tags) && names.numberOf(tags))
    .map(({ id, tags }) => ({
      ...pointOf(id),
      kind: LABEL_KINDS.findIndex(([kind]) => kind === settlementOf(tags)),
      name: names.numberOf(tags),
    }))
    .sort((a, b) => a.kind - b.kind);
  return Object.fromEntries(['x', 'y', 'kind', 'name'].map((key) => [key, labels.map((label) => label[key])]));
}

/** All but the hierarchies: `{tables, restrictions}`, or null where there is no road. */
function drawnTables(extract) {
  const { nodes, ways, relations, locate } = extract;
  const unitsOf = (place, [x, y]) =>
    place && { x: Math.round(place.lng * UNITS_PER_DEGREE) - x, y: Math.round(place.lat * UNITS_PER_DEGREE) - y };
  const road = ways.find(({ tags, refs }) => tags.highway && lineOf(tags) && runsWithin(refs, locate).length);
  if (!road) return null;
  const origin = Object.values(unitsOf(road.refs.map(locate).find(Boolean), [0, 0]));
  const pointOf = (ref) => unitsOf(locate(ref), origin);
  const linesOf = ({ refs }) => runsWithin(refs, pointOf).map(({ points }) => points);

  const names = createNames();
  const lines = ways.flatMap(({ id, refs, tags }) => {
    const line = lineOf(tags);
    if (!line) return [];
    const [kind, name] = [lineKind(line.kind), names.numberOf(tags)];
    return runsWithin(refs, pointOf).map((run) => ({ id, ...line, ...run, kind, name }));
  });
  const box = boxOf([]);
  for (const { points } of lines) boxOf(points, box);
  for (const way of ways) if (way.tags.natural === 'coastline') boxOf(linesOf(way).flat(), box);

  const rules = relations.filter(({ tags }) => restrictionOf(tags));
  const network = networkOf(lines, {
    barriers: new Map(nodes.map(({ id, tags }) => [id, barredAt(tags)]).filter(([, modes]) => modes.length)),
    wanted: new Set(rules.flatMap(({ members }) => members.map(({ ref }) => ref))),
    box,
  });
  const tables = { origin: { units: origin }, names: names.columns, labels: labelsOf(nodes, pointOf, names) };
  const areas = areasOf(extract, linesOf, box);
  LEVELS.forEach((_, level) => {
    tables[`lines${level}`] = layerOf(level ? inPlaceOrder(coarseLines(lines, level), box) : network.lines);
    tables[`areas${level}`] = layerOf(inPlaceOrder(areasAt(areas, level), box));
  });
  const restrictions = rules.flatMap(({ tags, members }) =>
    runsOf({ only: restrictionOf(tags) === 'only', members }, network.edgesOf),
  );
  return { tables: { ...tables, roads: network.roads, stops: network.stops }, restrictions };
}

function openMetres(streets, mode) {
  const { open, point } = streets.stops;
  const isOpen = (bits) => (bits >> MODES[mode].shift) & 3;
  return open.reduce(
    (sum, bits, edge) => (isOpen(bits) ? sum + metresAlong(streets, read(point, edge), read(point, edge + 1)) : sum),
    0,
  );
}

/**
 * From `{nodes, ways, relations, locate}`, which are OpenStreetMap's elements and a node's `{lat, lng}` by its id, gives
 * `{streets, counts, finish}`, or null where there is no road. These streets can be drawn and named. Routes take most of
 * the work, which is left for `finish(onShare)`. That gives the pack's bytes.
 */
export function draftPack(extract) {
  const drawn = drawnTables(extract);
  return drawn && draftOf(drawn);
}

function draftOf({ tables, restrictions }) {
  // Costs come from the same code that reads the pack on a phone.
  const streets = loadStreets(writePack(tables));
  const graphs = { walk: graphOf(streets, 'walk', []), drive: graphOf(streets, 'drive', restrictions) };
  tables.stops.open = streets.stops.open;
  namePavements(streets, tables);
  const counts = {
    drive_km: Math.round(openMetres(streets, 'drive') / 1000),
    walk_km: Math.round(openMetres(streets, 'walk') / 1000),
    street_names: new Set(tables.lines0.name.filter(Boolean)).size,
    districts: tables.labels.kind.length,
    turn_restrictions: restrictions.length,
  };
  function finish(onShare = () => {}) {
    Object.keys(MODES).forEach((mode, index, modes) => {
      const hierarchy = contract(graphs[mode], (share) => onShare((index + share) / modes.length));
      tables[mode] = { ...hierarchy, ...graphs[mode].copies };
      delete graphs[mode];
    });
    return writePack(tables);
  }
  return { streets, counts, finish };
}
