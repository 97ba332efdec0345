// What stands beside the advice: why it wins, the next one up, and the visitor's own alternatives.
import Big from 'big.js';
import { expenseInQar } from '../spending/totals.js';
import { cheapestBundle, MAX_GB, summariseBundle } from './advice.js';
import { toDirhams, toQar } from './offers.js';

/** A bundle counts as a step up when it has this many times the data. */
const STEP_UP = 1.25;

/** The gap between two prices, whichever is the higher. */
export const gapBetween = (a, b) => toQar(Math.abs(toDirhams(a) - toDirhams(b)));

/**
 * Why the first of `cheapestSimPlans` beats the second: `{because, saves}`. It is the 'only' one, a 'tie', cheaper by
 * the SIM's 'fee' alone, or cheaper in its 'packs'.
 */
export function whyItWins([winner, second]) {
  if (!second) return { because: 'only', saves: '0.00' };
  const saves = gapBetween(winner.total_qar, second.total_qar);
  if (!toDirhams(saves)) return { because: 'tie', saves };
  const packsCost = (bundle) => toDirhams(bundle.total_qar) - toDirhams(bundle.sim_fee_qar);
  return { because: packsCost(winner) < packsCost(second) ? 'packs' : 'fee', saves };
}

/** The cheapest bundle for `need` with at least a quarter more data than `winner`. Null where that is unlimited. */
export function nextOneUp(offers, need, winner) {
  const { gb } = summariseBundle(winner);
  return gb && gb * STEP_UP <= MAX_GB ? cheapestBundle(offers, { ...need, gb: gb * STEP_UP }) : null;
}

/** Roaming or a travel eSIM in QAR. `amount` is one person's, `per` 'day' or 'trip', and the sum is rounded once. */
export function ownPriceInQar({ amount, rate_to_qar, per }, { days, people = 1 }) {
  return expenseInQar({ amount: new Big(amount).times((per === 'day' ? days : 1) * people), rate_to_qar });
}
