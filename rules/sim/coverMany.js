// The cheapest way to cover any number of needs at once, by branch and bound. cover.js handles two, and is quicker
// on long lists, since with only two it can drop each mix that another beats.
// Everything is a whole number. An item is `{cost, gives, once}`: a cost above 0, and an amount for each need.
import { undominated } from './cover.js';
import { tightestTariff, worth } from './tariff.js';

/** A tariff takes about as long to find as this many mixes take to try. */
const MIXES_PER_TARIFF = 12;
/** A fraction of a second on a phone. Lists of the usual size need far fewer. */
const MOST_MIXES = 50_000;

/** Worst value first: few of those can be afforded, and the first mix tried is then of the best items alone. */
const inSearchOrder = (items, tariff) =>
  items
    .map((item) => ({ item, waste: item.once ? Number.MAX_VALUE : item.cost - worth(item.gives, tariff) }))
    .sort((a, b) => b.waste - a.waste)
    .map(({ item }) => item);

/**
 * `{chosen, cutShort}`: the items, with repeats, that reach every amount of `need` at the least cost, or null where
 * none do so for less than `limit`. `cutShort` says that they are only the best found. `candidates` is cheapest first.
 */
export function cheapestCoverOfMany(candidates, need, limit = Infinity) {
  const useful = undominated(candidates);
  const first = tightestTariff(useful, need);
  let best = { cost: Math.min(limit, Number.MAX_SAFE_INTEGER) };
  if (!useful.length || worth(need, first) >= best.cost) return { chosen: null, cutShort: false };
  const items = inSearchOrder(useful, first);
  const steps = items.map(() => ({ tariffs: [first], tried: 0, count: 0, left: need.slice() }));
  let mixes = 0;

  /** Where many mixes get past an item's tariffs, it gains one that fits what they have left. */
  function canWin(at, cost, left) {
    const step = steps[at];
    const { tariffs } = step;
    for (let index = tariffs.length - 1; index >= 0; index -= 1)
      if (cost + worth(left, tariffs[index]) >= best.cost) return false;
    step.tried += 1;
    if (step.tried >= MIXES_PER_TARIFF * tariffs.length) {
      step.tried = 0;
      tariffs.push(tightestTariff(items.slice(at), left));
    }
    return true;
  }

  function search(at, paid, wanted) {
    const { cost, gives, once } = items[at];
    const step = steps[at];
    let most = 0;
    let finishes = true;
    for (let k = 0; k < wanted.length; k += 1) {
      if (gives[k]) most = Math.max(most, Math.ceil(wanted[k] / gives[k]));
      else if (wanted[k]) finishes = false;
    }
    if (once && most > 1) most = 1;
    else if (finishes) {
      step.count = most;
      if (paid + most * cost < best.cost)
        best = { cost: paid + most * cost, counts: steps.slice(0, at + 1).map(({ count }) => count) };
      most -= 1;
    }
    const { left } = step;
    for (let count = 0; count <= most && at + 1 < items.length && mixes < MOST_MIXES; count += 1) {
      mixes += 1;
      for (let k = 0; k < left.length; k += 1) left[k] = Math.max(0, wanted[k] - count * gives[k]);
      step.count = count;
      const spent = paid + count * cost;
      // By `first` no item is worth more than it costs, so more of this one cannot do better.
      if (spent + worth(left, first) >= best.cost) break;
      if (canWin(at + 1, spent, left)) search(at + 1, spent, left);
    }
  }

  search(0, 0, need);
  const chosen = best.counts ? best.counts.flatMap((count, at) => Array(count).fill(items[at])) : null;
  return { chosen, cutShort: mixes >= MOST_MIXES };
}
