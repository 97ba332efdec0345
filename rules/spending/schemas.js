import { choice, date, id, integer, line, number, positiveDecimal, record, rule, text } from '../common/fields.js';
import { CURRENCIES, decimalsOf, fitsCurrency, QAR, withCurrencyDecimals } from './currencies.js';
import { readTypedNumber } from './typedNumber.js';

export const EXPENSE_CATEGORIES = ['stay', 'transport', 'food', 'shopping', 'fun', 'other'];

const amount = rule(positiveDecimal().required(), 'too_many_decimals', (value, { parent }) =>
  fitsCurrency(value, parent.currency),
);
const rate = rule(
  positiveDecimal().required(),
  'qar_rate_is_one',
  (value, { parent }) => parent.currency !== QAR || /^0*1(\.0+)?$/.test(value),
);

const simTerms = record({
  operator: line().required(),
  kind: choice(['sim', 'esim']).required(),
  name: line(),
  data_gb: number().min(0),
  validity_days: integer(1, 730).required(),
});

/** The purchase of a SIM offer has its `sim_offer_id`, and in `sim_terms` what the offer gave at the time. */
export const expenseSchema = record({
  amount,
  currency: choice(
    CURRENCIES.map(({ code }) => code),
    'upper',
  ).required(),
  rate_to_qar: rate,
  category: choice(EXPENSE_CATEGORIES).required(),
  spent_on: date().required(),
  note: text(500),
  sim_offer_id: id(),
  sim_terms: simTerms.nullable(),
});

const readTypedExpense = (typed) => ({
  amount: readTypedNumber(typed.amount, { decimals: decimalsOf(typed.currency) }),
  rate_to_qar: readTypedNumber(typed.rate_to_qar),
});

/** The same rules for a form, where numbers come as people type them. One with two readings stays an error. */
export const typedExpenseSchema = expenseSchema.omit(['sim_terms']).transform((typed) => {
  const { amount: paid, rate_to_qar: paidAt } = readTypedExpense(typed);
  const valueOf = ({ value, error }) => error ?? value;
  return { ...typed, amount: valueOf(paid), rate_to_qar: valueOf(paidAt) };
});

/** For a form's `amount` or `rate_to_qar` that could be read two ways, the readings to offer. Otherwise none. */
export function readingsOf(typed, field) {
  const { choices = [] } = readTypedExpense(typed)[field];
  if (field !== 'amount') return choices;
  return choices
    .filter((choice) => fitsCurrency(choice, typed.currency))
    .map((choice) => withCurrencyDecimals(choice, typed.currency));
}
