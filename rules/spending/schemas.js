import currencies from 'currency-codes/data.js';
import { choice, date, id, positiveDecimal, record, text } from '../common/fields.js';

export const EXPENSE_CATEGORIES = ['stay', 'transport', 'food', 'shopping', 'fun', 'other'];

/** `sim_offer_id` marks the purchase of a SIM offer. */
export const expenseSchema = record({
  amount: positiveDecimal().required(),
  currency: choice(
    currencies.map(({ code }) => code),
    'upper',
  ).required(),
  rate_to_qar: positiveDecimal().required(),
  category: choice(EXPENSE_CATEGORIES).required(),
  spent_on: date().required(),
  note: text(500),
  sim_offer_id: id(),
});
