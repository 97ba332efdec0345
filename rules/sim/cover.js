// The cheapest way to cover two needs at once: a covering knapsack, solved exactly, one item at a time.
// Everything is a whole number. An item is `{cost, days, data, gives: [days, data], once}`, with a cost above 0.
// A mix is `{cost, days, data, item, before}`: what is paid, what is still needed, its last item and the mix before.
import { lowerBound, tariffsFrom, tightestTariff } from './lowerBound.js';

/** Leaves out each item that a repeatable one matches in everything, at no more cost. `items` is cheapest first. */
export function undominated(items) {
  const kept = [];
  const matches = (other, item) => !other.once && item.gives.every((amount, at) => other.gives[at] >= amount);
  for (const item of items) if (!kept.some((other) => matches(other, item))) kept.push(item);
  return kept;
}

/** Leaves out each mix that needs as much as another for no less. The rest come nearest to done first. */
function unbeaten(mixes, need) {
  if (mixes.length < 2) return mixes;
  const cheapestWithin = Array(need.days + 1).fill(Infinity);
  return mixes
    .sort((a, b) => a.data - b.data || a.days - b.days || a.cost - b.cost)
    .filter(({ days, cost }) => {
      if (cheapestWithin[days] <= cost) return false;
      for (let more = days; cheapestWithin[more] > cost; more += 1) cheapestWithin[more] = cost;
      return true;
    });
}

/** Best value first, so a good answer soon rules out the rest. Single-use items lead, as a tariff assumes repeats. */
function inSearchOrder(items, need) {
  const repeatable = items.filter((item) => !item.once);
  const { day, unit } = tightestTariff(repeatable, need);
  const value = (item) => (item.days * day + item.data * unit) / item.cost;
  return items.filter((item) => item.once).concat(repeatable.sort((a, b) => value(b) - value(a)));
}

/**
 * The items, with repeats, that reach `need.days` and `need.data` at the least cost, or null where none do so
 * for less than `limit`. `candidates` is cheapest first.
 */
export function cheapestCover(candidates, need, limit = Infinity) {
  const items = inSearchOrder(undominated(candidates), need);
  const tariffs = tariffsFrom(items);
  let best = { cost: Math.min(limit, Number.MAX_SAFE_INTEGER) };
  let mixes = [{ cost: 0, days: need.days, data: need.data }];
  const canWin = (mix, from) => mix.cost + lowerBound(tariffs[from], mix.days, mix.data) < best.cost;

  function addItem(at) {
    const item = items[at];
    const grown = [];
    const cheapestFor = new Map();
    for (let index = 0; index < mixes.length; index += 1) {
      let mix = mixes[index];
      while (canWin(mix, at)) {
        if (!mix.days && !mix.data) {
          best = mix;
          break;
        }
        grown.push(mix);
        const days = mix.days > item.days ? mix.days - item.days : 0;
        const data = mix.data > item.data ? mix.data - item.data : 0;
        if ((item.once && mix.item === item) || (days === mix.days && data === mix.data)) break;
        mix = { cost: mix.cost + item.cost, days, data, item, before: mix };
        // Many mixes can leave the same need, and only the cheapest of them is worth growing.
        const left = data * (need.days + 1) + days;
        if (cheapestFor.get(left) <= mix.cost) break;
        cheapestFor.set(left, mix.cost);
      }
    }
    return grown.filter((mix) => canWin(mix, at + 1));
  }

  for (let at = 0; at < items.length && mixes.length; at += 1) mixes = unbeaten(addItem(at), need);

  const chosen = [];
  for (let mix = best; mix.item; mix = mix.before) chosen.push(mix.item);
  return chosen.length ? chosen : null;
}
