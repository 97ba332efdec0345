// A pack's network as a plain graph, read from its lines and not from its hierarchies. It knows no banned turns.
import FlatQueue from 'flatqueue';
import { edgeCost, nodeOf } from '#rules/streets/ends.js';
import { MODES, read } from '#rules/streets/format.js';
import { pointAt } from '#rules/streets/shapes.js';

/** Calls `visit(from, to, ticks)` for each way in which an edge may be travelled. */
export function eachArc(streets, mode, visit) {
  const { roads, stops } = streets;
  for (let shape = 0; shape < roads.kmh.length; shape += 1) {
    for (let edge = read(roads.firstStop, shape); edge < read(roads.firstStop, shape + 1) - 1; edge += 1) {
      const open = (stops.open[edge] >> MODES[mode].shift) & 3;
      if (!open) continue;
      const ticks = edgeCost(streets, mode, shape, edge);
      if (open & 1) visit(nodeOf(streets, edge), nodeOf(streets, edge + 1), ticks);
      if (open & 2) visit(nodeOf(streets, edge + 1), nodeOf(streets, edge), ticks);
    }
  }
}

export function placeOfNode(streets, node) {
  const point = read(streets.stops.point, node);
  return pointAt(streets, read(streets.lines0.x, point), read(streets.lines0.y, point));
}

/** `{nodes, costsFrom(seeds)}`. The costs, by node, are Dijkstra's from `[{node, cost}]`. */
export function plainGraph(streets, mode) {
  const exits = new Array(streets.stops.open.length).fill(null);
  eachArc(streets, mode, (from, to, ticks) => (exits[from] ??= []).push(to, ticks));
  function costsFrom(seeds) {
    const costs = new Float64Array(exits.length).fill(Infinity);
    const queue = new FlatQueue();
    function reach(node, cost) {
      if (cost >= costs[node]) return;
      costs[node] = cost;
      queue.push(node, cost);
    }
    for (const { node, cost } of seeds) reach(node, cost);
    while (queue.length) {
      const cost = queue.peekValue();
      const node = queue.pop();
      if (cost > costs[node]) continue;
      for (let at = 0, around = exits[node]; at < around.length; at += 2) reach(around[at], cost + around[at + 1]);
    }
    return costs;
  }
  return { nodes: [...exits.keys()].filter((node) => exits[node]), costsFrom };
}
