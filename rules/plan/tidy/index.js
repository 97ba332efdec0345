import { routeLength } from '../stops.js';
import { shortestOrder } from './exact.js';
import { builtUp, improved } from './local.js';
import { EPSILON, lengthOf, problemOf } from './problem.js';

const EXACT_UP_TO = 8;

function bestOrder(problem, exactUpTo) {
  const { nodes, lengths, free } = problem;
  const farthestFirst = [...free].sort((a, b) => lengths[0][b] - lengths[0][a]);
  const isSmall = free.length <= exactUpTo;
  const fresh = (isSmall ? [] : [farthestFirst, [...farthestFirst].reverse()]).map((turns) => builtUp(problem, turns));
  const good = [nodes.map((_, index) => index), ...fresh.filter(Boolean)]
    .map((order) => improved(problem, order))
    .reduce((best, order) => (lengthOf(problem, order) < lengthOf(problem, best) - EPSILON ? order : best));
  return (isSmall && shortestOrder(problem, lengthOf(problem, good))) || good;
}

/**
 * The shortest order of a day's stops that keeps its start and the order of the timed and fixed ones, and adds no
 * warning: `{stops, length, saved}`. With more than `exactUpTo` free stops it is a good order, not surely the best.
 */
export function tidyDay(stops, setting, exactUpTo = EXACT_UP_TO) {
  const problem = problemOf(stops, setting);
  const nodes = problem && [...problem.leading, ...bestOrder(problem, exactUpTo).map((index) => problem.nodes[index])];
  const tidied = nodes ? nodes.flatMap((node) => node.stops) : stops;
  const length = routeLength(tidied, setting);
  return { stops: tidied, length, saved: routeLength(stops, setting) - length };
}
