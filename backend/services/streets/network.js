// Cuts ways into the finest layer's lines, and numbers their stops.
import { LEVELS, MODES } from '#rules/streets/format.js';
import { boxOf, extentOf, thinned } from './geometry.js';
import { inPlaceOrder, lineKind } from './layers.js';

/** A way is cut at a junction once it is this long, so that the index's boxes stay small. */
const LINE_METRES = 500;
/** Metres by which lesser ways may stray from their mapped lines, and a path that is only drawn, such as a desert track. */
const TOLERANCES = { [lineKind('path')]: 4, [lineKind('service')]: 3, [lineKind('minor')]: 2.5 };
const TRACK_TOLERANCE = 12;

/** The nodes at which ways meet or end. A barrier closes the segment beside it, so both ends of that count too. */
function junctionsOf(ways, barriers) {
  const seen = new Set();
  const junctions = new Set();
  for (const { refs } of ways) {
    refs.forEach((ref, at) => {
      if (at === 0 || at === refs.length - 1 || seen.has(ref)) junctions.add(ref);
      seen.add(ref);
      if (barriers.has(ref)) junctions.add(ref).add(refs[at + 1] ?? refs[at - 1]);
    });
  }
  return junctions;
}

function openBits(way, barriers, refs) {
  const barred = refs.flatMap((ref) => barriers.get(ref) ?? []);
  return Object.entries(MODES).reduce(
    (bits, [mode, { shift }]) => bits | (barred.includes(mode) ? 0 : way[mode] << shift),
    0,
  );
}

/** A way's lines, each with its `stops`: `{ref, point, open}`. */
function linesOf(way, junctions, barriers) {
  const { refs, points } = way;
  const travelled = way.walk || way.drive;
  const isTrack = !travelled && way.kind === lineKind('path');
  const tolerance = isTrack ? TRACK_TOLERANCE : (TOLERANCES[way.kind] ?? LEVELS[0].tolerance);
  if (!travelled) return [{ ...way, points: thinned(points, tolerance), stops: [] }];
  const lines = [];
  let line = null;
  for (let start = 0, end = 1; end < refs.length; end += 1) {
    if (!junctions.has(refs[end])) continue;
    if (!line || extentOf(boxOf(line.points)) > LINE_METRES) {
      line = { ...way, order: start, points: [points[start]], stops: [{ ref: refs[start], point: 0, open: 0 }] };
      lines.push(line);
    }
    line.stops[line.stops.length - 1].open = openBits(way, barriers, [
      refs[start],
      end === refs.length - 1 && refs[end],
    ]);
    line.points.push(...thinned(points.slice(start, end + 1), tolerance).slice(1));
    line.stops.push({ ref: refs[end], point: line.points.length - 1, open: 0 });
    start = end;
  }
  return lines;
}

/**
 * From `[{id, refs, points, kind, name, walk, drive, kmh, traits}]`: the `lines` in order, the columns of `roads` and
 * `stops`, and `edgesOf`, which has each way's `[{edge, from, to}]` between its nodes, for the ids that are `wanted`.
 */
export function networkOf(ways, { barriers, wanted, box }) {
  const junctions = junctionsOf(
    ways.filter(({ walk, drive }) => walk || drive),
    barriers,
  );
  const lines = inPlaceOrder(
    ways.flatMap((way) => linesOf(way, junctions, barriers)),
    box,
  );
  const roads = { firstStop: [0], kmh: [], traits: [] };
  const stops = { point: [], node: [], open: [] };
  const nodes = new Map();
  const edgesOf = new Map();
  let firstPoint = 0;
  for (const line of lines) {
    if (wanted.has(line.id) && !edgesOf.has(line.id)) edgesOf.set(line.id, []);
    for (const [at, { ref, point, open }] of line.stops.entries()) {
      const stop = stops.open.length;
      if (!nodes.has(ref)) nodes.set(ref, stop);
      stops.point.push(firstPoint + point);
      stops.node.push(stop - nodes.get(ref));
      stops.open.push(open);
      if (at)
        edgesOf.get(line.id)?.push({ edge: stop - 1, from: line.stops[at - 1].ref, to: ref, order: line.order + at });
    }
    firstPoint += line.points.length;
    roads.firstStop.push(stops.open.length);
    roads.kmh.push(line.kmh);
    roads.traits.push(line.traits);
  }
  for (const edges of edgesOf.values()) edges.sort((a, b) => a.order - b.order);
  return { lines, roads, stops, edgesOf };
}

/** The moves along the whole of a way from one of its ends: `[{move, to}]`, or null where it does not end at `ref`. */
function movesFrom(edges = [], ref) {
  if (edges[0]?.from === ref) return edges.map(({ edge, to }) => ({ move: 2 * edge, to }));
  if (edges[edges.length - 1]?.to !== ref) return null;
  return edges.map(({ edge, from }) => ({ move: 2 * edge + 1, to: from })).reverse();
}

/** A restriction's runs of moves, `[{moves, only}]`. There is none where its members do not join up. */
export function runsOf({ only, members }, edgesOf) {
  const withRole = (role, type) =>
    members.filter((one) => one.role === role && one.type === type).map(({ ref }) => ref);
  const [viaNode] = withRole('via', 'node');
  return withRole('from', 'way').flatMap((from) => {
    const edges = edgesOf.get(from) ?? [];
    const starts = new Set(viaNode ? [viaNode] : [edges[0]?.from, edges[edges.length - 1]?.to]);
    return [...starts].flatMap((start) => {
      const away = edges.length && movesFrom(edges, start);
      if (!away) return [];
      const moves = [away[0].move ^ 1];
      let at = start;
      for (const via of withRole('via', 'way')) {
        const along = movesFrom(edgesOf.get(via), at);
        if (!along) return [];
        moves.push(...along.map(({ move }) => move));
        at = along[along.length - 1].to;
      }
      const exits = withRole('to', 'way').map((to) => movesFrom(edgesOf.get(to), at));
      return exits.filter(Boolean).map(([{ move }]) => ({ moves: [...moves, move], only }));
    });
  });
}
