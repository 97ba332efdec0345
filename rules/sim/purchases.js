// A purchase is an expense with `sim_terms`, so days left and reminders need no record of their own.
import { addDays, daysBetween, qatarInstant } from '../common/dates.js';
import { choice, date, integer, line, number, record } from '../common/fields.js';
import { compareText } from '../common/text.js';
import { groupBySim } from './offers.js';

const REMINDER_MINUTES = 10 * 60;

/** A pack that is recorded with no expense. A blank `data_gb` is unlimited. */
export const packSchema = record({
  operator: line(100).required(),
  kind: choice(['sim', 'esim']).required(),
  data_gb: number().min(0).max(10_000),
  validity_days: integer(1, 730).required(),
  starts_on: date().required(),
});

/** What a purchase keeps of its offer, which an editor may later change or delete. */
export const termsOf = ({ operator, kind, name = null, data_gb = null, validity_days }) => ({
  operator,
  kind,
  name,
  data_gb,
  validity_days,
});

const purchasesIn = (expenses) =>
  expenses
    .filter((expense) => expense.sim_terms)
    .map((expense) => ({ expense, offer: { ...expense.sim_terms, id: expense.sim_offer_id } }));

/** The operators whose SIM the visitor has bought. */
export const ownedSims = (expenses) => [...new Set(purchasesIn(expenses).map(({ offer }) => offer.operator))];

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
export function packsInUse(expenses, today) {
  return groupBySim(purchasesIn(expenses), ({ offer }) => offer).flatMap((purchases) => {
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
