// Searches a contraction hierarchy. Every quickest way climbs to ever more important nodes and then descends, so a
// search from each end need only climb, and sees a few hundred nodes of a whole country.
import FlatQueue from 'flatqueue';
import { read, SENSE } from './format.js';

const { UP, DOWN, SHORTCUT, BACKWARDS } = SENSE;

/** A search from `seeds` along arcs of one sense. Its arrays are kept with the streets, and cleared after each use. */
function climb(streets, mode, sense, seeds) {
  const size = Math.max(streets.walk.first.low.length, streets.drive.first.low.length);
  streets.climbs ??= {};
  // `reached` is a node's cost plus one, so that a new array is already clear.
  const { reached, cameFrom, touched, queue } = (streets.climbs[sense] ??= {
    reached: new Int32Array(size),
    cameFrom: new Int32Array(size),
    touched: [],
    queue: new FlatQueue(),
  });
  while (touched.length) reached[touched.pop()] = 0;
  queue.clear();
  seeds.forEach(({ node, cost }, index) => {
    if (reached[node] && reached[node] <= cost + 1) return;
    touched.push(node);
    reached[node] = cost + 1;
    cameFrom[node] = ~index;
    queue.push(node, cost + 1);
  });

  const { first, head, cost, sense: senses } = streets[mode];
  const { low: lowFirst, high: highFirst } = first;
  const { low: lowHead, high: highHead } = head;
  const { low: lowCost, high: highCost } = cost;
  const against = sense ^ (UP | DOWN);

  /** Takes the nearest node and gives it, or -1 where it cannot be on a quickest way. */
  function settle() {
    const here = queue.peekValue();
    const node = queue.pop();
    if (here !== reached[node]) return -1;
    const start = lowFirst[node] + (highFirst[node] << 8);
    const end = lowFirst[node + 1] + (highFirst[node + 1] << 8);
    for (let arc = start; arc < end; arc += 1) {
      const above = reached[node + lowHead[arc] + (highHead[arc] << 8)];
      if (above && senses[arc] & against && above + lowCost[arc] + (highCost[arc] << 8) < here) return -1;
    }
    for (let arc = start; arc < end; arc += 1) {
      if (!(senses[arc] & sense)) continue;
      const next = node + lowHead[arc] + (highHead[arc] << 8);
      const there = here + lowCost[arc] + (highCost[arc] << 8);
      const known = reached[next];
      if (!known) touched.push(next);
      else if (known <= there) continue;
      reached[next] = there;
      cameFrom[next] = node;
      queue.push(next, there);
    }
    return node;
  }
  return { reached, cameFrom, queue, settle };
}

/** Adds to `moves` those that a node's arc to or from a more important one stands for. */
function unpack(hierarchy, node, above, sense, moves) {
  const { first, head, via, sense: senses } = hierarchy;
  let arc = read(first, node);
  while (!(senses[arc] & sense) || node + head.low[arc] + (head.high[arc] << 8) !== above) arc += 1;
  const through = node + read(via, arc);
  if (senses[arc] & SHORTCUT) {
    unpack(hierarchy, through, sense === UP ? node : above, DOWN, moves);
    unpack(hierarchy, through, sense === UP ? above : node, UP, moves);
  } else moves.push(2 * through + ((senses[arc] & BACKWARDS ? 1 : 0) ^ (sense === UP ? 0 : 1)));
}

/** The quickest way from any `{node, cost}` of `starts` to any of `ends` that is under `limit`: `{cost, start, moves, end}`. */
export function quickestWay(streets, mode, starts, ends, limit = Infinity) {
  const out = climb(streets, mode, UP, starts);
  const back = climb(streets, mode, DOWN, ends);
  let cost = limit;
  let top = -1;
  for (;;) {
    const outNext = out.queue.peekValue() ?? Infinity;
    const backNext = back.queue.peekValue() ?? Infinity;
    if (outNext > cost && backNext > cost) break;
    if (outNext === Infinity && backNext === Infinity) break;
    const node = outNext <= backNext ? out.settle() : back.settle();
    if (node < 0 || !out.reached[node] || !back.reached[node]) continue;
    const total = out.reached[node] + back.reached[node] - 2;
    if (total < cost) [cost, top] = [total, node];
  }
  if (top < 0) return null;

  const rising = [top];
  while (out.cameFrom[rising[0]] >= 0) rising.unshift(out.cameFrom[rising[0]]);
  const moves = [];
  for (let at = 1; at < rising.length; at += 1) unpack(streets[mode], rising[at - 1], rising[at], UP, moves);
  let node = top;
  for (; back.cameFrom[node] >= 0; node = back.cameFrom[node])
    unpack(streets[mode], back.cameFrom[node], node, DOWN, moves);
  return { cost, start: starts[~out.cameFrom[rising[0]]], moves, end: ends[~back.cameFrom[node]] };
}

function eachAbove(streets, mode, sense, seeds, visit) {
  const { reached, queue, settle } = climb(streets, mode, sense, seeds);
  while (queue.length) {
    const node = settle();
    if (node >= 0) visit(node, reached[node] - 1);
  }
}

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
