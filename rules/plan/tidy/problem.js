// A day as the searches see it. An order is a list of indexes into `nodes`, and node 0 always comes first.
import { learnLegs, lengthOfLeg } from '../legs.js';
import { clockAfter, clockAtStart, earliestAt, legTo, scheduleOf } from '../stops.js';
import { timingFaults } from '../warnings.js';

/** Shorter by less than this is rounding. */
export const EPSILON = 1e-9;

/**
 * A note with no time travels with the stop before it. `onTime` marks a time that must still be met, and `held` a
 * stop that keeps its turn.
 */
function nodesOf(stops, setting) {
  const late = timingFaults(stops, setting);
  const nodes = [];
  stops.forEach((stop, index) => {
    const { item, place, at, stay } = stop;
    const last = nodes[nodes.length - 1];
    if (last && !place && at === undefined) {
      last.stops.push(stop);
      last.stay += stay;
    } else {
      const held = at !== undefined || Boolean(item?.fixed || item?.done);
      nodes.push({ item, place, at, stay, held, stops: [stop], onTime: at !== undefined && !late[index] });
    }
  });
  return nodes;
}

/** The time by which the day must reach its end, if the present order meets it. */
function deadlineOf(stops, setting) {
  const end = setting.frame?.end;
  const last = stops.map(({ place }) => Boolean(place)).lastIndexOf(true);
  if (end?.by === undefined) return Infinity;
  const arrival = scheduleOf(stops, setting)[last].ends + legTo(stops[last].place, end, setting).minutes;
  return arrival <= end.by ? end.by : Infinity;
}

/**
 * Node 0 is where the day starts. Where that is not known it is the first place, and as what is done stays done, it is
 * the last stop that is done if there is one. Everything up to it becomes the clock that the rest starts from.
 */
export function problemOf(stops, setting = {}) {
  const { start, end } = setting.frame ?? {};
  const all = nodesOf(stops, setting);
  if (!all.some((node) => node.place)) return undefined;
  const done = all.map(({ item, place }) => Boolean(place && item?.done)).lastIndexOf(true);
  const first = done >= 0 || start?.place ? done : all.findIndex((node) => node.place);
  const nodes = first < 0 ? [{ place: start.place, stops: [] }, ...all] : all.slice(first);
  const leading = all.slice(0, first + 1);
  const legs = scheduleOf(leading, setting).map(({ leg }) => leg?.minutes ?? 0);

  // The last column is for the end of the day.
  const targets = [...nodes, { place: end?.place }];
  learnLegs(
    targets.flatMap(({ place }) => place ?? []),
    setting.travel,
  );
  const table = nodes.map(({ place }) => targets.map((to) => place && to.place && legTo(place, to, setting)));
  const column = (measure) => table.map((row) => row.map((leg) => (leg ? measure(leg) : 0)));
  const movable = nodes.map((_, index) => index).slice(1);
  return {
    nodes,
    lengths: column((leg) => lengthOfLeg(leg, setting.travel)),
    minutes: column((leg) => leg.minutes),
    leading: leading.slice(0, -1),
    clock: leading.reduce((clock, node, index) => clockAfter(node, clock, legs[index]), clockAtStart(setting.frame)),
    deadline: deadlineOf(stops, setting),
    free: movable.filter((index) => !nodes[index].held),
    timed: movable.filter((index) => nodes[index].held),
  };
}

/** The clock after `node`, reached in `travel` minutes; or undefined if that misses a time which is met now. */
export const visit = (node, clock, travel) =>
  node.onTime && earliestAt(node, clock, travel) > node.at ? undefined : clockAfter(node, clock, travel);

/** The length of the way from node `last` to the end of the day, or Infinity if that comes too late. */
export const homeward = ({ nodes, lengths, minutes, deadline }, last, clock) =>
  clock.ready + minutes[last][nodes.length] > deadline ? Infinity : lengths[last][nodes.length];

/** The length of an order, or Infinity if it adds a warning. */
export function lengthOf(problem, order) {
  const { nodes, lengths, minutes } = problem;
  let { clock } = problem;
  let last = 0;
  let length = 0;
  for (let step = 1; step < order.length; step += 1) {
    const next = order[step];
    clock = visit(nodes[next], clock, minutes[last][next]);
    if (!clock) return Infinity;
    length += lengths[last][next];
    if (nodes[next].place) last = next;
  }
  return length + homeward(problem, last, clock);
}
