import { compareText } from '../common/text.js';
import { cheapestCover } from './cover.js';
import { dataOf, groupBySim, isOnSale, simKey, toDirhams, toQar, withOwnedSims } from './offers.js';

const MAX_DAYS = 3660;
const MAX_GB = 100_000;
/** Data is counted in whole kilobytes, so that 0.1 GB and 0.2 GB make 0.3. */
const KB_PER_GB = 1e6;
/** The search counts in millionths of a dirham and adds one for each pack, so at one price fewer packs win. */
const DIRHAM = 1e6;

/** The need in whole numbers, and how much of it one pack meets. */
function measure({ days, gb, steady }) {
  const data = Math.round(gb * KB_PER_GB);
  const dataIn = (offer) => Math.min(Math.round(dataOf(offer) * KB_PER_GB), data);
  const daysIn = (offer) => Math.min(offer.validity_days, days);
  if (!steady || !data) return { need: { days, data }, daysIn, dataIn };
  // At a steady pace a pack lasts until its days or its data end, so only the time that it lasts is counted.
  // That is `dataIn / data` of the trip; all is multiplied by `days` to stay in whole numbers.
  return {
    need: { days: 0, data: data * days },
    daysIn: () => 0,
    dataIn: (offer) => Math.min(dataIn(offer) * days, data * daysIn(offer)),
  };
}

/** Between packs at one price, the more generous is kept. */
const cheapestFirst = ({ cost, offer }, other) =>
  cost - other.cost ||
  dataOf(other.offer) - dataOf(offer) ||
  other.offer.validity_days - offer.validity_days ||
  compareText(offer.id, other.offer.id);

const inOrderOfUse = (a, b) => b.once - a.once || b.offer.validity_days - a.offer.validity_days || b.cost - a.cost;

/** The SIM is paid for once, at the highest fee among the packs, so each fee is tried with the packs that it allows. */
function cheapestOnOneSim(offers, { need, daysIn, dataIn }, owned) {
  const items = offers
    .map((offer) => ({
      offer,
      cost: toDirhams(offer.price_qar) * DIRHAM + 1,
      fee: toDirhams(withOwnedSims(offer, owned).sim_fee_qar) * DIRHAM,
      days: daysIn(offer),
      data: dataIn(offer),
      once: Boolean(offer.abroad_only),
    }))
    .sort(cheapestFirst);
  let best = { cost: Infinity };
  for (const fee of [...new Set(items.map((item) => item.fee))].sort((a, b) => a - b)) {
    const allowed = items.filter((item) => item.fee <= fee);
    const chosen = cheapestCover(allowed, need, best.cost - fee);
    if (chosen) best = { fee, chosen, cost: chosen.reduce((sum, item) => sum + item.cost, fee) };
  }
  return best;
}

function asBundle({ cost, fee, chosen }) {
  const packs = chosen.sort(inOrderOfUse).map((item) => item.offer);
  return {
    operator: packs[0].operator,
    kind: packs[0].kind,
    total_qar: toQar((cost - packs.length) / DIRHAM),
    sim_fee_qar: toQar(fee / DIRHAM),
    packs,
  };
}

/**
 * For each operator and kind that can cover the trip, the cheapest bundle of packs whose days add up to `days` and
 * whose data adds up to `gb`: `[{operator, kind, total_qar, sim_fee_qar, packs}]`, cheapest first.
 *
 * `steady` is for a visitor who uses the same each day. A pack then counts only for the data that its own days can
 * use, so one unlimited day does not stand in for a month. `owned` lists the operators whose SIM needs no buying.
 */
export function cheapestSimPlans(offers, { days, gb, arrived = false, steady = true, owned = [] }) {
  if (!(days >= 0 && days <= MAX_DAYS)) throw new RangeError(`days must be a number from 0 to ${MAX_DAYS}.`);
  if (!(gb >= 0 && gb <= MAX_GB)) throw new RangeError(`gb must be a number from 0 to ${MAX_GB}.`);
  if (!Array.isArray(owned)) throw new TypeError('owned must be a list of operators.');
  const measured = measure({ days: Math.max(1, Math.ceil(days)), gb, steady });
  return groupBySim(offers.filter((offer) => isOnSale(offer) && !(arrived && offer.abroad_only)))
    .map((group) => cheapestOnOneSim(group, measured, owned))
    .filter(({ chosen }) => chosen)
    .sort((a, b) => a.cost - b.cost || compareText(simKey(a.chosen[0].offer), simKey(b.chosen[0].offer)))
    .map(asBundle);
}

/** What a bundle adds up to, and its packs as `[{offer, count}]` in order of use. `gb` is null if any is unlimited. */
export function summariseBundle({ packs }) {
  const counts = new Map();
  for (const offer of packs) counts.set(offer, (counts.get(offer) ?? 0) + 1);
  const kilobytes = packs.reduce((sum, offer) => sum + Math.round(dataOf(offer) * KB_PER_GB), 0);
  return {
    days: packs.reduce((sum, offer) => sum + offer.validity_days, 0),
    gb: kilobytes === Infinity ? null : kilobytes / KB_PER_GB,
    lines: [...counts].map(([offer, count]) => ({ offer, count, qar: toQar(toDirhams(offer.price_qar) * count) })),
  };
}
