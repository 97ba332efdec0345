// Held–Karp over the free stops, with the timed ones taken in turn. A shorter way to the same point may also be a
// later one, so each point keeps every way that no other beats in both length and time.
import { NO_CLOCK } from '../stops.js';
import { EPSILON, homeward, visit } from './problem.js';

const beats = (a, b) => a.length <= b.length && a.clock.free <= b.clock.free && a.clock.ready <= b.clock.ready;

/** `floors[k][from]`: the least distance still to go from node `from`, once `k` of the timed stops are done. */
function floorsOf({ nodes, lengths, timed }) {
  const floors = [lengths.map((row) => row[nodes.length])];
  for (const next of [...timed].reverse()) {
    const after = floors[0];
    floors.unshift(nodes[next].place ? nodes.map((_, from) => lengths[from][next] + after[next]) : after);
  }
  return floors;
}

/** The shortest order, if there is one shorter than `bound`. */
export function shortestOrder(problem, bound) {
  const { nodes, lengths, minutes, free, timed, deadline } = problem;
  const floors = floorsOf(problem);
  const clockMattersUntil =
    deadline < Infinity ? Infinity : timed.map((index) => nodes[index].onTime).lastIndexOf(true);
  let ways = [{ node: 0, last: 0, seen: 0, timedSeen: 0, length: 0, clock: problem.clock }];
  let points;

  function extend(before, node, seen, timedSeen) {
    const last = nodes[node].place ? node : before.last;
    const length = before.length + lengths[before.last][node];
    if (length + floors[timedSeen][last] >= bound - EPSILON) return;
    const travel = minutes[before.last][node];
    const clock = before.timedSeen > clockMattersUntil ? NO_CLOCK : visit(nodes[node], before.clock, travel);
    if (!clock) return;
    const way = { before, node, last, seen, timedSeen, length, clock };
    const key = seen * nodes.length + last;
    const rivals = points.get(key);
    if (!rivals) points.set(key, [way]);
    else if (!rivals.some((rival) => beats(rival, way)))
      points.set(key, rivals.filter((rival) => !beats(way, rival)).concat(way));
  }

  function extendAll(way) {
    for (let bit = 0; bit < free.length; bit += 1)
      if (!(way.seen & (1 << bit))) extend(way, free[bit], way.seen | (1 << bit), way.timedSeen);
    if (way.timedSeen < timed.length) extend(way, timed[way.timedSeen], way.seen, way.timedSeen + 1);
  }

  for (let placed = 1; placed < nodes.length; placed += 1) {
    points = new Map();
    ways.forEach(extendAll);
    ways = Array.from(points.values()).flat();
  }

  const whole = ({ length, last, clock }) => length + homeward(problem, last, clock);
  const best = ways.length > 0 && ways.reduce((a, b) => (whole(b) < whole(a) ? b : a));
  if (!best || whole(best) >= bound - EPSILON) return undefined;
  const order = [];
  for (let way = best; way; way = way.before) order.unshift(way.node);
  return order;
}
