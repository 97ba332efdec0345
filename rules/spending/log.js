import { daysBetween } from '../common/dates.js';
import { compareText } from '../common/text.js';
import { QAR } from './currencies.js';

/** An expense that the server has not seen has no `created_at`, and is newer than any that it has. */
const UNSENT = '9999';

/** Latest entered first. `expenses` has the unsent ones last, in the order in which they were added. */
const latestEntered = (expenses) =>
  [...expenses].reverse().sort((a, b) => compareText(b.created_at ?? UNSENT, a.created_at ?? UNSENT));

export const newestFirst = (expenses) => latestEntered(expenses).sort((a, b) => compareText(b.spent_on, a.spent_on));

/** The currencies in use, the latest first. */
export const currenciesUsed = (expenses) => [...new Set(latestEntered(expenses).map(({ currency }) => currency))];

/** The rate to offer for a currency: 1 for QAR, or else the one last entered for it, if any. */
export const lastRate = (expenses, currency) =>
  currency === QAR ? '1' : (latestEntered(expenses).find((other) => other.currency === currency)?.rate_to_qar ?? '');

/** Hotels are paid for up to a year ahead. Further off than that, a slip in the year is the likelier cause. */
export const isFarDate = (date, today) => Math.abs(daysBetween(today, date)) >= 365;
