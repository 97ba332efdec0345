// Local search: turn a stretch round (2-opt) or move a short one (Or-opt), for as long as either helps.
import { EPSILON, lengthOf } from './problem.js';

const LONGEST_MOVE = 3;

/** For each gap of an order, the places on either side of it. Gap g lies just before `order[g]`. */
function placesAround({ nodes }, order) {
  const before = [0];
  const after = new Array(order.length + 1).fill(nodes.length);
  order.forEach((node, gap) => before.push(nodes[node].place ? node : before[gap]));
  for (let gap = order.length - 1; gap > 0; gap -= 1)
    after[gap] = nodes[order[gap]].place ? order[gap] : after[gap + 1];
  return { before, after };
}

// One-way streets make a stretch's length depend on its direction, so a move that looks shorter is measured whole.
const ifShorter = (problem, order, bound) => (lengthOf(problem, order) < bound - EPSILON ? order : undefined);

function turnedRound(problem, order, { before, after }, start, length) {
  const { nodes, lengths } = problem;
  const head = order[start];
  const outer = lengths[before[start]];
  let timed = 0;
  for (let end = start; end < order.length; end += 1) {
    const tail = order[end];
    if (nodes[tail].held && ++timed > 1) break;
    const next = after[end + 1];
    if (!nodes[tail].place || outer[tail] + lengths[head][next] - outer[head] - lengths[tail][next] > -EPSILON)
      continue;
    const stretch = order.slice(start, end + 1).reverse();
    const found = ifShorter(problem, order.slice(0, start).concat(stretch, order.slice(end + 1)), length);
    if (found) return found;
  }
  return undefined;
}

function moved(problem, order, { before, after }, start, length) {
  const { nodes, lengths } = problem;
  const head = order[start];
  for (let end = start; end < Math.min(order.length, start + LONGEST_MOVE); end += 1) {
    const tail = order[end];
    if (nodes[tail].held) break;
    const gain = lengths[before[start]][head] + lengths[tail][after[end + 1]] - lengths[before[start]][after[end + 1]];
    for (let gap = 1; gap <= order.length; gap += 1) {
      const next = after[gap];
      if ((gap >= start && gap <= end + 1) || before[gap] === tail || next === head) continue;
      const from = lengths[before[gap]];
      const forwards = from[head] + lengths[tail][next];
      const backwards = from[tail] + lengths[head][next];
      if (Math.min(forwards, backwards) - from[next] > gain - EPSILON) continue;
      const rest = order.slice();
      const stretch = rest.splice(start, end - start + 1);
      if (backwards < forwards) stretch.reverse();
      rest.splice(gap < start ? gap : gap - stretch.length, 0, ...stretch);
      if (ifShorter(problem, rest, length)) return rest;
    }
  }
  return undefined;
}

/** An order that is no longer than `first` and adds no warning to it. */
export function improved(problem, first) {
  let order = first;
  let around = placesAround(problem, order);
  let length = lengthOf(problem, order);
  for (let start = 1, failures = 0; failures < order.length - 1; start = (start % (order.length - 1)) + 1) {
    const better =
      problem.nodes[order[start]].place &&
      (turnedRound(problem, order, around, start, length) ?? moved(problem, order, around, start, length));
    failures = better ? 0 : failures + 1;
    if (better) [order, around, length] = [better, placesAround(problem, better), lengthOf(problem, better)];
  }
  return order;
}

/** A fresh order: the timed stops, then each free one where it costs least. Undefined if one fits nowhere. */
export function builtUp(problem, free) {
  const { lengths, timed } = problem;
  let order = [0, ...timed];
  for (const node of free) {
    const { before, after } = placesAround(problem, order);
    const costs = before.map((from, gap) =>
      gap ? lengths[from][node] + lengths[node][after[gap]] - lengths[from][after[gap]] : Infinity,
    );
    let next;
    while (!next) {
      const gap = costs.indexOf(Math.min(...costs));
      if (costs[gap] === Infinity) return undefined;
      costs[gap] = Infinity;
      next = ifShorter(problem, order.slice(0, gap).concat(node, order.slice(gap)), Infinity);
    }
    order = next;
  }
  return order;
}
