import { directCost, journeySeconds, metresBeside, secondsOn, snap, walkingSeconds } from './ends.js';
import { countUpTo, METRES_PER_UNIT, read, TRAIT, UNITS_PER_DEGREE } from './format.js';
import { quickestWay } from './search.js';
import { narrowingAt, pointAt } from './shapes.js';
import { stepsOf } from './steps.js';

/**
 * The line of a way between two ends, and its stretches, one for each street line that it follows:
 * `{name, roundabout, start, metres, seconds}`, where `start` is a place in the line.
 */
function trace(streets, mode, from, to, way) {
  const { lines0, roads, stops } = streets;
  const { low: lowX, high: highX } = lines0.x;
  const { low: lowY, high: highY } = lines0.y;
  const [originX, originY] = streets.origin.units;
  const line = [pointAt(streets, from.x, from.y)];
  const stretches = [];
  let { x, y } = from;
  let [firstEdge, lastEdge, narrowing] = [0, -1, 1];
  let stretch;

  function enter(edge) {
    if (edge >= firstEdge && edge <= lastEdge) return;
    const shape = countUpTo(roads.firstStop, edge) - 1;
    firstEdge = read(roads.firstStop, shape);
    lastEdge = read(roads.firstStop, shape + 1) - 1;
    narrowing = narrowingAt(streets, y);
    const roundabout = Boolean(roads.traits[shape] & TRAIT.ROUNDABOUT);
    stretch = { shape, name: read(lines0.name, shape), roundabout, start: line.length - 1, metres: 0, seconds: 0 };
    stretches.push(stretch);
  }
  function goTo(nextX, nextY) {
    if (nextX === x && nextY === y) return;
    const east = (nextX - x) * narrowing;
    stretch.metres += Math.sqrt(east * east + (nextY - y) * (nextY - y)) * METRES_PER_UNIT;
    x = nextX;
    y = nextY;
    line.push({ lat: (y + originY) / UNITS_PER_DEGREE, lng: (x + originX) / UNITS_PER_DEGREE });
  }
  /** Along an edge, or the part of it after the end `since` and before the end `until`. */
  function follow(move, since, until) {
    const edge = move >> 1;
    enter(edge);
    const backwards = move & 1;
    const step = backwards ? -1 : 1;
    let point = since ? since.point + 1 - backwards : read(stops.point, edge + backwards) + step;
    const last = until ? until.point + backwards : read(stops.point, edge + 1 - backwards);
    for (; (last - point) * step >= 0; point += step)
      goTo(lowX[point] + (highX[point] << 8), lowY[point] + (highY[point] << 8));
    if (until) goTo(until.x, until.y);
  }

  if (way) {
    follow(way.start.move, from);
    for (let at = 0; at < way.moves.length; at += 1) follow(way.moves[at]);
    follow(way.end.move, null, to);
  } else follow(2 * from.edge + (to.along < from.along ? 1 : 0), from, to);
  for (const one of stretches) one.seconds = secondsOn(streets, mode, one.shape, one.metres);
  return { line, stretches };
}

/**
 * The quickest walk or drive: `{metres, seconds, line, steps}`, or a `reason`: `no_road_at_start`, `no_road_at_end` or
 * `no_route`. Times are free-flow. They include the straight walks between each point and its nearest road.
 */
export function streetRoute(streets, start, end, mode) {
  const from = snap(streets, start, mode);
  if (!from) return { reason: 'no_road_at_start' };
  const to = snap(streets, end, mode);
  if (!to) return { reason: 'no_road_at_end' };
  const ends = [start, end].map(({ lat, lng }) => ({ lat, lng }));
  const beside = metresBeside(from, to);
  if (beside !== null) {
    const totals = { metres: Math.round(beside), seconds: Math.round(walkingSeconds(beside)) };
    return { ...totals, line: ends, steps: [{ turn: 'start', name_en: null, name_ar: null, ...totals, at: ends[0] }] };
  }
  const direct = directCost(from, to);
  const way = quickestWay(streets, mode, from.leave, to.arrive, direct);
  if (!way && direct === Infinity) return { reason: 'no_route' };

  const { line, stretches } = trace(streets, mode, from, to, way);
  const onFoot = ({ metres }) => ({ metres, seconds: walkingSeconds(metres) });
  const seconds = journeySeconds(mode, from, to, way?.cost ?? direct);
  const steps = stepsOf(streets, line, stretches, { before: onFoot(from), after: onFoot(to), seconds });
  steps[0].at = ends[0];
  const metres = steps.reduce((sum, step) => sum + step.metres, 0);
  return { metres, seconds, line: [ends[0]].concat(line, [ends[1]]), steps };
}
