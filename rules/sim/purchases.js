// A purchase is an expense with a `sim_offer_id`, so days left and reminders need no record of their own.
import { addDays, daysBetween, qatarInstant } from '../common/dates.js';
import { compareText } from '../common/text.js';
import { groupBySim, priceWithSim, simKey, toDirhams, toQar } from './offers.js';

const REMINDER_MINUTES = 10 * 60;

function purchasesIn(expenses, offers) {
  const byId = new Map(offers.map((offer) => [offer.id, offer]));
  return expenses
    .filter((expense) => byId.has(expense.sim_offer_id))
    .map((expense) => ({ expense, offer: byId.get(expense.sim_offer_id) }));
}

/** Packs of one date follow each other. One of a later date starts on it, as the earlier may have run out of data. */
function runsOn(purchases) {
  const runs = new Map();
  for (const { expense, offer } of purchases) {
    const run = runs.get(expense.spent_on) ?? { firstDay: expense.spent_on, days: 0, offers: [] };
    run.days += offer.validity_days;
    run.offers.push(offer);
    runs.set(run.firstDay, Object.assign(run, { expenseId: expense.id, lastDay: addDays(run.firstDay, run.days - 1) }));
  }
  return [...runs.values()].sort((a, b) => compareText(a.firstDay, b.firstDay));
}

/**
 * The packs that have not run out by `today`: `[{expenseId, offers, firstDay, lastDay, days, daysLeft, remindAt}]`.
 * `daysLeft` counts today. `remindAt` is the morning before the last day, or null where another pack carries on.
 */
export function packsInUse(expenses, offers, today) {
  return groupBySim(purchasesIn(expenses, offers), ({ offer }) => offer).flatMap((purchases) => {
    const runs = runsOn(purchases).filter(({ lastDay }) => lastDay >= today);
    const carriesOn = ({ lastDay }) =>
      runs.some((other) => other.lastDay > lastDay && other.firstDay <= addDays(lastDay, 1));
    return runs.map((run) => ({
      ...run,
      daysLeft: Math.min(run.days, daysBetween(today, run.lastDay) + 1),
      remindAt: carriesOn(run) ? null : qatarInstant(addDays(run.lastDay, -1), REMINDER_MINUTES),
    }));
  });
}

/** The price of an offer, with its SIM unless the visitor has bought one of that operator and kind. */
export function priceToPay(offer, expenses, offers) {
  const hasSim = purchasesIn(expenses, offers).some((purchase) => simKey(purchase.offer) === simKey(offer));
  return hasSim ? toQar(toDirhams(offer.price_qar)) : priceWithSim(offer);
}
