import { directCost, edgeCost, journeySeconds, metresBeside, nodeOf, snap } from '#rules/streets/ends.js';
import { countUpTo } from '#rules/streets/format.js';
import { streetRoute } from '#rules/streets/route.js';
import { quickestWay } from '#rules/streets/search.js';
import { seeded } from '#testing/transit/network.js';
import { placeOfNode, plainGraph } from '#testing/streets/plainGraph.js';

/** Random routes must cost exactly what a plain Dijkstra finds, and be made of moves that join up and add up to that. */
export function expectQuickest(streets, mode, { starts, ends }) {
  const { nodes, costsFrom } = plainGraph(streets, mode);
  const below = seeded(18);
  function anyEnd() {
    const { lat, lng } = placeOfNode(streets, nodes[below(nodes.length)]);
    return snap(streets, { lat: lat + below(40) / 1e5, lng: lng + below(40) / 1e5 }, mode);
  }
  const costOf = (move) => edgeCost(streets, mode, countUpTo(streets.roads.firstStop, move >> 1) - 1, move >> 1);
  for (const from of Array.from({ length: starts }, anyEnd)) {
    const costs = costsFrom(from.leave);
    for (const to of Array.from({ length: ends }, anyEnd)) {
      const plain = Math.min(...to.arrive.map(({ node, cost }) => costs[node] + cost));
      const { cost, start, moves, end } = quickestWay(streets, mode, from.leave, to.arrive);
      expect([cost, moves.reduce((sum, move) => sum + costOf(move), start.cost + end.cost)]).toEqual([plain, plain]);
      const tails = [...moves.map((move) => nodeOf(streets, (move >> 1) + (move & 1))), end.node];
      expect([start.node, ...moves.map((move) => nodeOf(streets, (move >> 1) + 1 - (move & 1)))].join()).toBe(
        tails.join(),
      );
      if (metresBeside(from, to) !== null) continue;
      const seconds = journeySeconds(mode, from, to, Math.min(plain, directCost(from, to)));
      expect(streetRoute(streets, from.place, to.place, mode).seconds).toBe(seconds);
    }
  }
}
