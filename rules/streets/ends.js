// Where a journey joins and leaves the network.
import { distanceKm } from '../common/geo.js';
import { countUpTo, METRES_PER_UNIT, MODES, read, TRAIT, WALK_KMH } from './format.js';
import { metresAlong, narrowingAt, nearestSpot } from './shapes.js';

/** Further than this from any road, a place has none. */
export const OFF_ROAD_METRES = 1500;
const APART_METRES = 100;

export const nodeOf = (streets, stop) => stop - read(streets.stops.node, stop);

export const walkingSeconds = (metres) => (metres * 3.6) / WALK_KMH;

/** The time for some metres of a line. */
export function secondsOn({ roads }, mode, shape, metres) {
  if (mode === 'drive') return (metres * 3.6) / roads.kmh[shape];
  return walkingSeconds(metres) * (roads.traits[shape] & TRAIT.STAIRS ? 2 : 1);
}

/** The ticks for the whole of an edge of a line. */
export function edgeCost(streets, mode, shape, edge) {
  const metres = metresAlong(streets, read(streets.stops.point, edge), read(streets.stops.point, edge + 1));
  return Math.max(1, Math.round(secondsOn(streets, mode, shape, metres) * MODES[mode].ticksPerSecond));
}

function copiesAt(moves, nodes, move) {
  const copies = [];
  for (let at = countUpTo(moves, move) - 1; at >= 0 && read(moves, at) === move; at -= 1) copies.push(read(nodes, at));
  return copies;
}

/** The edge that holds a segment of a line, or -1 where the line is only drawn. */
function edgeAt({ roads, stops }, shape, point) {
  const last = read(roads.firstStop, shape + 1) - 1;
  for (let edge = read(roads.firstStop, shape); edge < last; edge += 1)
    if (read(stops.point, edge + 1) > point) return edge;
  return -1;
}

/**
 * Joins a place to the nearest road that leads somewhere, or gives null. To the spot it adds the `edge`, the ways in
 * which that is `open`, the `ticks` from its start, and the `{node, cost, move}` by which to `leave` and `arrive`.
 */
export function snap(streets, place, mode) {
  if (!MODES[mode]) throw new RangeError(`The mode is "walk" or "drive", not "${mode}".`);
  if (!Number.isFinite(place?.lat) || !Number.isFinite(place?.lng)) return null;
  const openOf = (edge) => (streets.stops.open[edge] >> MODES[mode].shift) & 3;
  const spot = nearestSpot(streets, place, OFF_ROAD_METRES, (shape, point) => {
    if (!openOf(edgeAt(streets, shape, point))) return Infinity;
    return streets.roads.traits[shape] & TRAIT.APART ? APART_METRES : 0;
  });
  if (!spot) return null;

  const { lines0, stops, [mode]: hierarchy } = streets;
  const edge = edgeAt(streets, spot.shape, spot.point);
  const start = read(stops.point, edge);
  const east = (spot.x - read(lines0.x, spot.point)) * narrowingAt(streets, spot.y);
  const along =
    metresAlong(streets, start, spot.point) + Math.hypot(east, spot.y - read(lines0.y, spot.point)) * METRES_PER_UNIT;
  const whole = edgeCost(streets, mode, spot.shape, edge);
  const ticks = Math.round(
    whole * Math.min(1, along / (metresAlong(streets, start, read(stops.point, edge + 1)) || 1)),
  );
  const end = { ...spot, place, edge, along, ticks, open: openOf(edge), leave: [], arrive: [] };
  for (let backwards = 0; backwards < 2; backwards += 1) {
    const move = 2 * edge + backwards;
    const open = end.open & (1 << backwards);
    const done = backwards ? whole - ticks : ticks;
    // At a junction itself, a one-way street is no bar.
    if (open || done === whole) {
      const [node = nodeOf(streets, edge + 1 - backwards)] = copiesAt(hierarchy.afterMove, hierarchy.afterNode, move);
      end.leave.push({ node, cost: whole - done, move });
    }
    if (open || done === 0) {
      const nodes = [nodeOf(streets, edge + backwards), ...copiesAt(hierarchy.beforeMove, hierarchy.beforeNode, move)];
      for (const node of nodes) end.arrive.push({ node, cost: done, move });
    }
  }
  return end;
}

/** The ticks from one end to another without leaving their edge, or Infinity. */
export function directCost(from, to) {
  if (from.edge !== to.edge) return Infinity;
  return from.ticks === to.ticks || from.open & (to.along > from.along ? 1 : 2)
    ? Math.abs(to.ticks - from.ticks)
    : Infinity;
}

/** The metres between two places that are nearer to each other than to the network, and so simply walked; or null. */
export function metresBeside(from, to) {
  const metres = distanceKm(from.place, to.place) * 1000;
  return metres <= from.metres + to.metres ? metres : null;
}

/** A journey's whole seconds: its ticks on the network, and on foot to and from it. */
export const journeySeconds = (mode, from, to, ticks) =>
  Math.round(ticks / MODES[mode].ticksPerSecond + walkingSeconds(from.metres + to.metres));
