// Ruin and recreate, for a team orienteering problem with time windows. A plan's score is the worth of its visits less
// the costs of its legs. The search does a fixed number of rounds, so the same problem gives the same plan anywhere.
//
// A plan has, for each day, `{routes, effort, kinds, score}`: a route for each gap, and what the day has used.
import { roundDown, roundUp } from '../spans.js';

const ROUNDS = 320;
/** How much worse a plan the first round may move on to. It falls to nothing by the last. */
const LATITUDE = 25;
const LONG_WAIT = 30;
const NOISE = 0.5;
/** A visit seldom makes its route cheaper by more than this, so one that is worth much less than the best is skipped. */
const MOST_SAVED = 25;

function firstStart(starts, from) {
  for (let at = 0; at < starts.length; at += 1)
    if (from <= starts[at][1]) return Math.max(starts[at][0], roundUp(from));
  return Infinity;
}

function lastStart(starts, until) {
  for (let at = starts.length - 1; at >= 0; at -= 1)
    if (until >= starts[at][0]) return Math.min(starts[at][1], roundDown(until));
  return -Infinity;
}

/**
 * `visits` in a gap, or undefined if they do not fit. For each slot between two `nodes`, `leaves` is the earliest that
 * the one before can be left, and `due` the latest that the one after may be reached.
 */
function routeOf({ minutes, costs }, gap, visits) {
  const nodes = [gap.from, ...visits.map(({ node }) => node), gap.to];
  const leaves = [gap.leaves];
  const due = [gap.due];
  let score = costs[gap.from][gap.to] - costs[nodes[visits.length]][gap.to];
  visits.forEach(({ starts, stay, worth }, at) => {
    leaves.push(firstStart(starts, leaves[at] + minutes[nodes[at]][nodes[at + 1]]) + stay);
    score += worth - costs[nodes[at]][nodes[at + 1]];
  });
  for (let at = visits.length - 1; at >= 0; at -= 1)
    due.unshift(lastStart(visits[at].starts, due[0] - minutes[nodes[at + 1]][nodes[at + 2]] - visits[at].stay));
  const fits = !visits.length || gap.leaves + minutes[gap.from][nodes[1]] <= due[0];
  return fits ? { gap, visits, nodes, leaves, due, score } : undefined;
}

const visitsOf = ({ routes }) => (routes.length === 1 ? routes[0].visits : routes.flatMap(({ visits }) => visits));

function dayOf(day, routes) {
  const made = { routes, effort: day.effort, kinds: {}, score: routes.reduce((sum, { score }) => sum + score, 0) };
  const count = (kind) => (made.kinds[kind] = (made.kinds[kind] ?? 0) + 1);
  day.kinds.forEach(count);
  for (const { kind, effort } of visitsOf(made)) {
    count(kind);
    made.effort -= effort;
  }
  return made;
}

/** The best way to add one of `options` to a day, if it gains more than `least`: `{gain, option, route, slot}`. */
function bestAddition({ minutes, costs }, made, options, { used, weights }, least) {
  let best;
  let bound = least;
  for (let index = 0; index < options.length; index += 1) {
    const option = options[index];
    const { node, stay } = option;
    if (used[node] || (option.effort > made.effort && option.effort > 0)) continue;
    const worth = option.worth * weights[node];
    if (worth + MOST_SAVED <= bound || made.kinds[option.kind] >= option.most) continue;
    const onward = costs[node];
    for (let at = 0; at < made.routes.length; at += 1) {
      const route = made.routes[at];
      const { nodes, leaves, due } = route;
      for (let slot = 0; slot < leaves.length; slot += 1) {
        const from = costs[nodes[slot]];
        const next = nodes[slot + 1];
        const gain = worth - from[node] - onward[next] + from[next];
        if (gain <= bound) continue;
        const start = firstStart(option.starts, leaves[slot] + minutes[nodes[slot]][node]);
        if (start === Infinity || start + stay + minutes[node][next] > due[slot]) continue;
        bound = gain;
        best = { gain, option, route, slot };
      }
    }
  }
  return best;
}

function add(problem, plan, index, { option, route, slot }, { used }) {
  const visits = [...route.visits.slice(0, slot), option, ...route.visits.slice(slot)];
  const routes = plan[index].routes.map((other) => (other === route ? routeOf(problem, route.gap, visits) : other));
  plan[index] = dayOf(problem.days[index], routes);
  used[option.node] = 1;
}

/** Adds visits to the days at `indexes`, the best first, for as long as one gains anything. */
function fill(problem, plan, indexes, choosing) {
  const bestOn = (index) => bestAddition(problem, plan[index], problem.days[index].options, choosing, 0);
  const additions = indexes.map(bestOn);
  for (;;) {
    const turn = additions.reduce((best, one, at) => (one && !(additions[best]?.gain >= one.gain) ? at : best), -1);
    if (turn < 0) return;
    add(problem, plan, indexes[turn], additions[turn], choosing);
    additions.forEach((one, at) => {
      if (one && choosing.used[one.option.node]) additions[at] = bestOn(indexes[at]);
    });
  }
}

function choosingFor({ minutes }, plan, weight) {
  const used = new Uint8Array(minutes.length);
  for (const day of plan) for (const { node } of visitsOf(day)) used[node] = 1;
  return { used, weights: minutes.map(weight) };
}

/** A neighbour of `plan`: up to two days lose some visits, may be given one at random, and are filled again. */
function shaken(problem, plan, random) {
  const { days } = problem;
  const anyOf = (list) => Math.floor(random() * list.length);
  const indexes = [...new Set([anyOf(days), anyOf(days)])];
  const next = [...plan];
  for (const index of indexes) {
    const share = 0.15 + random();
    const thinned = ({ gap, visits }) => {
      const left = visits.filter(() => random() > share);
      return routeOf(problem, gap, left) ?? routeOf(problem, gap, []);
    };
    next[index] = dayOf(days[index], plan[index].routes.map(thinned));
  }
  const noise = NOISE * random();
  const choosing = choosingFor(problem, next, () => 1 + noise * (2 * random() - 1));
  for (const index of indexes) {
    // A far place pays only with its neighbours, so it is never the best single addition.
    const options = days[index].options.filter(({ node }) => !choosing.used[node]);
    const seed = options.length > 0 && random() < 0.6 && options[Math.floor(random() * random() * options.length)];
    const forced = seed && bestAddition(problem, next[index], [seed], choosing, -Infinity);
    if (forced) add(problem, next, index, forced, choosing);
  }
  fill(problem, next, indexes, choosing);
  return next;
}

/** Each visit is as early as it can be, but a sight that has a wait on both sides moves up to the visit after it. */
function timed({ minutes }, { visits, nodes, leaves }) {
  const times = visits.map((option, at) => ({ option, at: leaves[at + 1] - option.stay }));
  for (let at = visits.length - 2; at >= 0; at -= 1) {
    const { starts, stay, meal } = visits[at];
    const waits = times[at].at - leaves[at] - minutes[nodes[at]][nodes[at + 1]] > LONG_WAIT;
    const latest = lastStart(starts, times[at + 1].at - minutes[nodes[at + 1]][nodes[at + 2]] - stay);
    if (waits && !meal) times[at].at = latest;
  }
  return times;
}

const scoreOf = (plan) => plan.reduce((sum, { score }) => sum + score, 0);

/** `{score, days}`, with each day's visits as `[{option, at}]` in order. */
export function bestPlan(problem, seed = 0) {
  const { days } = problem;
  let state = ((seed * 7919) % 2147483646) + 48271;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const everyDay = days.map((_, index) => index);
  const fillAll = (plan) =>
    fill(
      problem,
      plan,
      everyDay,
      choosingFor(problem, plan, () => 1),
    );

  let plan = days.map((day) =>
    dayOf(
      day,
      day.gaps.map((gap) => routeOf(problem, gap, [])),
    ),
  );
  fillAll(plan);
  let best = plan;
  for (let round = days.length ? ROUNDS : 0; round > 0; round -= 1) {
    const next = shaken(problem, plan, random);
    if (scoreOf(next) >= scoreOf(plan) - (LATITUDE * round) / ROUNDS) plan = next;
    if (scoreOf(plan) > scoreOf(best)) best = plan;
  }
  fillAll(best);
  return { score: scoreOf(best), days: best.map(({ routes }) => routes.flatMap((route) => timed(problem, route))) };
}
