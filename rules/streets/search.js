// Searches a contraction hierarchy. Every quickest way climbs to ever more important nodes and then descends, so a
// search from each end need only climb, and sees a few hundred nodes of a whole country.
import FlatQueue from 'flatqueue';
import { SENSE } from './format.js';

const { UP, DOWN, SHORTCUT, BACKWARDS } = SENSE;

/** Above any cost, yet a small integer, which an interpreter handles faster than Infinity. */
const FAR = 2 ** 30 - 1;
/** Checking for a shorter way down to a node costs more than it saves until a search is this large. */
const SMALL_SEARCH = 100;
const LEAST_STRIDE = 60;

/** A search along the arcs of one sense. Its arrays are made once, and serve both modes. */
function createClimb(streets, sense) {
  const size = Math.max(streets.walk.first.low.length, streets.drive.first.low.length);
  // A node's cost plus one, so that a new array is already clear.
  const reached = new Int32Array(size);
  const cameFrom = new Int32Array(size);
  const touched = [];
  const queue = new FlatQueue();
  const against = sense ^ (UP | DOWN);

  function start(seeds) {
    for (let at = 0; at < touched.length; at += 1) reached[touched[at]] = 0;
    touched.length = 0;
    queue.clear();
    for (let at = 0; at < seeds.length; at += 1) {
      const { node, cost } = seeds[at];
      if (reached[node] && reached[node] <= cost + 1) continue;
      touched.push(node);
      reached[node] = cost + 1;
      cameFrom[node] = ~at;
      queue.push(node, cost + 1);
    }
  }

  /**
   * Settles nodes in order of cost until they pass `until` or `best.cost`, and gives the next one's cost, or FAR. `best`
   * takes any cheaper meeting with the `other` search. `visit` hears of each node that may be on a quickest way.
   */
  function advance({ first, head, cost, sense: senses }, until, best, other, visit) {
    const { low: lowFirst, high: highFirst } = first;
    const { low: lowHead, high: highHead } = head;
    const { low: lowCost, high: highCost } = cost;
    const mine = reached;
    let bound = best.cost;
    while (queue.length) {
      const here = queue.peekValue();
      if (here > bound) break;
      if (here > until) return here;
      const node = queue.pop();
      if (here !== mine[node]) continue;
      const begin = lowFirst[node] + (highFirst[node] << 8);
      const end = lowFirst[node + 1] + (highFirst[node + 1] << 8);
      let arc = touched.length < SMALL_SEARCH ? end : begin;
      for (; arc < end; arc += 1) {
        const above = mine[node + lowHead[arc] + (highHead[arc] << 8)];
        if (above && senses[arc] & against && above + lowCost[arc] + (highCost[arc] << 8) < here) break;
      }
      if (arc < end) continue;
      if (visit) visit(node, here - 1);
      for (arc = begin; arc < end; arc += 1) {
        const there = here + lowCost[arc] + (highCost[arc] << 8);
        if (there > bound || !(senses[arc] & sense)) continue;
        const next = node + lowHead[arc] + (highHead[arc] << 8);
        const known = mine[next];
        if (!known) touched.push(next);
        else if (known <= there) continue;
        mine[next] = there;
        cameFrom[next] = node;
        queue.push(next, there);
        if (other && other[next] && there + other[next] - 2 < bound) {
          best.cost = bound = there + other[next] - 2;
          best.node = next;
        }
      }
    }
    return FAR;
  }
  return { reached, cameFrom, start, advance };
}

function climb(streets, sense, seeds) {
  streets.climbs ??= {};
  const search = (streets.climbs[sense] ??= createClimb(streets, sense));
  search.start(seeds);
  return search;
}

/** Gives `unpack(node, above, sense)`, which adds to `moves` those that an arc to or from a higher node stands for. */
function createUnpacker({ first, head, via, sense: senses }, moves) {
  const { low: lowFirst, high: highFirst } = first;
  const { low: lowHead, high: highHead } = head;
  const { low: lowVia, high: highVia } = via;
  return function unpack(node, above, sense) {
    let arc = lowFirst[node] + (highFirst[node] << 8);
    while (node + lowHead[arc] + (highHead[arc] << 8) !== above || !(senses[arc] & sense)) arc += 1;
    const step = lowVia[arc] + (highVia[arc] << 8);
    if (senses[arc] & SHORTCUT) {
      unpack(node + step, sense === UP ? node : above, DOWN);
      unpack(node + step, sense === UP ? above : node, UP);
    } else {
      const edge = (node > above ? node : above) + step;
      moves.push(2 * edge + ((senses[arc] & BACKWARDS ? 1 : 0) ^ (sense === UP ? 0 : 1)));
    }
  };
}

const further = (cost) => cost + (cost >> 2) + LEAST_STRIDE;

/** The quickest way from any `{node, cost}` of `starts` to any of `ends` that is under `limit`: `{cost, start, moves, end}`. */
export function quickestWay(streets, mode, starts, ends, limit = Infinity) {
  const out = climb(streets, UP, starts);
  const back = climb(streets, DOWN, ends);
  const best = { cost: Math.min(limit, FAR - 1), node: -1 };
  for (const { node } of starts) {
    const cost = out.reached[node] + back.reached[node] - 2;
    if (back.reached[node] && cost < best.cost) Object.assign(best, { cost, node });
  }
  // The two take turns, each going somewhat further than the other has.
  for (let outNext = 0, backNext = 0; outNext < FAR || backNext < FAR;) {
    if (outNext <= backNext) outNext = out.advance(streets[mode], further(backNext), best, back.reached);
    else backNext = back.advance(streets[mode], further(outNext), best, out.reached);
  }
  const { cost, node: top } = best;
  if (top < 0) return null;

  const rising = [top];
  while (out.cameFrom[rising[0]] >= 0) rising.unshift(out.cameFrom[rising[0]]);
  const moves = [];
  const unpack = createUnpacker(streets[mode], moves);
  for (let at = 1; at < rising.length; at += 1) unpack(rising[at - 1], rising[at], UP);
  let node = top;
  for (; back.cameFrom[node] >= 0; node = back.cameFrom[node]) unpack(back.cameFrom[node], node, DOWN);
  return { cost, start: starts[~out.cameFrom[rising[0]]], moves, end: ends[~back.cameFrom[node]] };
}

const eachAbove = (streets, mode, sense, seeds, visit) =>
  climb(streets, sense, seeds).advance(streets[mode], FAR, { cost: FAR }, null, visit);

/** The cost from each list of `starts` to each list of `ends`, or Infinity. It climbs once from each, not for each pair. */
export function costTable(streets, mode, starts, ends) {
  const waiting = new Map();
  ends.forEach((seeds, column) =>
    eachAbove(streets, mode, DOWN, seeds, (node, cost) => {
      if (waiting.has(node)) waiting.get(node).push(column, cost);
      else waiting.set(node, [column, cost]);
    }),
  );
  return starts.map((seeds) => {
    const row = ends.map(() => Infinity);
    eachAbove(streets, mode, UP, seeds, (node, cost) => {
      const met = waiting.get(node);
      if (!met) return;
      for (let at = 0; at < met.length; at += 2)
        if (cost + met[at + 1] < row[met[at]]) row[met[at]] = cost + met[at + 1];
    });
    return row;
  });
}
