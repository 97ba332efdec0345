// A day as the searches see it. An order is a list of indexes into `nodes`, and node 0 always comes first.
import { distanceKm } from '../../common/geo.js';
import { clockAfter, earliestAt, NO_CLOCK, travelMinutes } from '../stops.js';
import { timingWarnings } from '../warnings.js';

/** Shorter by less than this is rounding. */
export const EPSILON = 1e-9;

/** A note with no time travels with the stop before it. `onTime` marks a time that must still be met. */
function nodesOf(stops) {
  const late = timingWarnings(stops);
  const nodes = [];
  stops.forEach((stop, index) => {
    const { place, at, stay } = stop;
    const last = nodes[nodes.length - 1];
    if (last && !place && at === undefined) {
      last.stops.push(stop);
      last.stay += stay;
    } else nodes.push({ place, at, stay, stops: [stop], onTime: at !== undefined && !late[index] });
  });
  return nodes;
}

/** Everything up to the first place stays as it is, and becomes the clock that the rest starts from. */
export function problemOf(stops) {
  const all = nodesOf(stops);
  const first = all.findIndex((node) => node.place);
  if (first < 0) return undefined;
  const nodes = all.slice(first);
  const movable = nodes.map((_, index) => index).slice(1);
  // The last column is for "no further place", which costs nothing.
  const km = nodes.map(() => new Array(nodes.length + 1).fill(0));
  nodes.forEach(({ place }, a) => {
    for (let b = 0; place && b < a; b += 1) if (nodes[b].place) km[a][b] = km[b][a] = distanceKm(place, nodes[b].place);
  });
  return {
    nodes,
    km,
    leading: all.slice(0, first),
    clock: all.slice(0, first + 1).reduce((clock, node) => clockAfter(node, clock, 0), NO_CLOCK),
    free: movable.filter((index) => nodes[index].at === undefined),
    timed: movable.filter((index) => nodes[index].at !== undefined),
  };
}

/** The clock after `node`, reached over `km`; or undefined if that misses a time which is met now. */
export function visit(node, clock, km) {
  const travel = travelMinutes(km);
  return node.onTime && earliestAt(node, clock, travel) > node.at ? undefined : clockAfter(node, clock, travel);
}

/** The length of an order, or Infinity if it adds a warning. */
export function lengthOf({ nodes, km, clock: start }, order) {
  let clock = start;
  let last = 0;
  let length = 0;
  for (let step = 1; step < order.length; step += 1) {
    const next = order[step];
    clock = visit(nodes[next], clock, km[last][next]);
    if (!clock) return Infinity;
    length += km[last][next];
    if (nodes[next].place) last = next;
  }
  return length;
}
