import { compareText } from '../common/text.js';
import { cheapestCover } from './cover.js';
import { cheapestCoverOfMany } from './coverMany.js';
import { dataOf, groupBySim, isOnSale, MINUTES, simKey, toDirhams, toQar, withOwnedSims } from './offers.js';

const MAX_DAYS = 3660;
export const MAX_GB = 100_000;
const MAX_MINUTES = 100_000;
/** Data is counted in whole kilobytes, so that 0.1 GB and 0.2 GB make 0.3. */
const KB_PER_GB = 1e6;
/** The search counts in millionths of a dirham and adds one for each pack, so at one price fewer packs win. */
const DIRHAM = 1e6;

/** The need in whole numbers, as days, data and any minutes, and how much of each one pack gives. */
function measure({ days, gb, minutes, steady }) {
  const parts = [
    { need: Math.round(gb * KB_PER_GB), amountIn: (offer) => Math.round(dataOf(offer) * KB_PER_GB) },
    ...MINUTES.filter((field) => minutes[field]).map((field) => ({
      need: Math.ceil(minutes[field]),
      amountIn: (offer) => offer[field] ?? 0,
    })),
  ];
  // At a steady pace a pack gives no more than its own days can use, so whatever meets the need also lasts the trip.
  // All is then multiplied by `days` to stay in whole numbers.
  const paced = steady && parts.some(({ need }) => need);
  const scale = paced ? days : 1;
  function givenBy(offer) {
    const lasts = Math.min(offer.validity_days, days);
    const gives = [paced ? 0 : lasts];
    for (let at = 0; at < parts.length; at += 1)
      gives.push(Math.min(parts[at].amountIn(offer) * scale, parts[at].need * (paced ? lasts : 1)));
    return gives;
  }
  return { need: [paced ? 0 : days].concat(parts.map(({ need }) => need * scale)), givenBy };
}

const cover = (items, need, limit) =>
  need.length > 2
    ? cheapestCoverOfMany(items, need, limit)
    : { chosen: cheapestCover(items, { days: need[0], data: need[1] }, limit) };

/** Between packs at one price, the more generous is kept. */
const cheapestFirst = ({ cost, offer }, other) =>
  cost - other.cost ||
  dataOf(other.offer) - dataOf(offer) ||
  other.offer.validity_days - offer.validity_days ||
  compareText(offer.id, other.offer.id);

const inOrderOfUse = (a, b) => b.once - a.once || b.offer.validity_days - a.offer.validity_days || b.cost - a.cost;

/** The SIM is paid for once, at the highest fee among the packs, so each fee is tried with the packs that it allows. */
function cheapestOnOneSim(offers, { need, givenBy }, owned, limit) {
  const items = offers
    .map((offer) => {
      const gives = givenBy(offer);
      const cost = toDirhams(offer.price_qar) * DIRHAM + 1;
      const fee = toDirhams(withOwnedSims(offer, owned).sim_fee_qar) * DIRHAM;
      return { offer, cost, fee, gives, days: gives[0], data: gives[1], once: Boolean(offer.abroad_only) };
    })
    .sort(cheapestFirst);
  let best = { cost: limit };
  for (const fee of [...new Set(items.map((item) => item.fee))].sort((a, b) => a - b)) {
    const allowed = items.filter((item) => item.fee <= fee);
    const { chosen, cutShort } = cover(allowed, need, best.cost - fee);
    if (chosen) best = { fee, chosen, cutShort, cost: chosen.reduce((sum, item) => sum + item.cost, fee) };
  }
  return best;
}

function asBundle({ cost, fee, chosen, cutShort }) {
  const packs = chosen.sort(inOrderOfUse).map((item) => item.offer);
  return {
    operator: packs[0].operator,
    kind: packs[0].kind,
    total_qar: toQar((cost - packs.length) / DIRHAM),
    sim_fee_qar: toQar(fee / DIRHAM),
    packs,
    ...(cutShort && { unproven: true }),
  };
}

function requireRange(name, value, max) {
  if (!(value >= 0 && value <= max)) throw new RangeError(`${name} must be a number from 0 to ${max}.`);
}

/** With `onlyCheapest`, a SIM is given up as soon as it cannot match one before it. */
function search(offers, { days, gb, arrived = false, steady = true, owned = [], ...calls }, onlyCheapest) {
  const minutes = Object.fromEntries(MINUTES.map((field) => [field, calls[field] ?? 0]));
  requireRange('days', days, MAX_DAYS);
  requireRange('gb', gb, MAX_GB);
  MINUTES.forEach((field) => requireRange(field, minutes[field], MAX_MINUTES));
  if (!Array.isArray(owned)) throw new TypeError('owned must be a list of operators.');
  const measured = measure({ days: Math.max(1, Math.ceil(days)), gb, minutes, steady });
  let limit = Infinity;
  return groupBySim(offers.filter((offer) => isOnSale(offer) && !(arrived && offer.abroad_only)))
    .map((group) => {
      const best = cheapestOnOneSim(group, measured, owned, limit);
      if (onlyCheapest && best.chosen) limit = best.cost + 1;
      return best;
    })
    .filter(({ chosen }) => chosen)
    .sort((a, b) => a.cost - b.cost || compareText(simKey(a.chosen[0].offer), simKey(b.chosen[0].offer)))
    .map(asBundle);
}

/**
 * For each operator and kind that can cover the trip, the cheapest bundle of packs that adds up to the need's `days`,
 * `gb`, `local_minutes` and `international_minutes`: `[{operator, kind, total_qar, sim_fee_qar, packs}]`, cheapest first.
 *
 * `steady` is for a visitor who uses the same each day. A pack then counts only for what its own days can
 * use, so one unlimited day does not stand in for a month. `owned` lists the operators whose SIM needs no buying.
 */
export const cheapestSimPlans = (offers, need) => search(offers, need, false);

/** The first of `cheapestSimPlans`, found sooner, or null. */
export const cheapestBundle = (offers, need) => search(offers, need, true)[0] ?? null;

/** What a bundle adds up to, and its packs as `[{offer, count}]` in order of use. `gb` is null if any is unlimited. */
export function summariseBundle({ packs }) {
  const counts = new Map();
  for (const offer of packs) counts.set(offer, (counts.get(offer) ?? 0) + 1);
  const kilobytes = packs.reduce((sum, offer) => sum + Math.round(dataOf(offer) * KB_PER_GB), 0);
  return {
    days: packs.reduce((sum, offer) => sum + offer.validity_days, 0),
    ...Object.fromEntries(MINUTES.map((field) => [field, packs.reduce((sum, offer) => sum + (offer[field] ?? 0), 0)])),
    gb: kilobytes === Infinity ? null : kilobytes / KB_PER_GB,
    lines: [...counts].map(([offer, count]) => ({ offer, count, qar: toQar(toDirhams(offer.price_qar) * count) })),
  };
}
