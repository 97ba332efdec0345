import Big from 'big.js';
import { EXPENSE_CATEGORIES } from './schemas.js';

const exactQar = (expense) => new Big(expense.amount).times(expense.rate_to_qar);
const rounded = (sum) => sum.toFixed(2, Big.roundHalfUp);

export const expenseInQar = (expense) => rounded(exactQar(expense));

/** `{total, byCategory}` in QAR. Each figure is summed exactly and rounded once. */
export function spendingSummary(expenses) {
  const sums = new Map(EXPENSE_CATEGORIES.map((category) => [category, new Big(0)]));
  for (const expense of expenses) sums.set(expense.category, sums.get(expense.category).plus(exactQar(expense)));
  return {
    total: rounded([...sums.values()].reduce((total, sum) => total.plus(sum))),
    byCategory: Object.fromEntries([...sums].map(([category, sum]) => [category, rounded(sum)])),
  };
}

/** QAR for every category, as decimal text. */
export const spendingTotals = (expenses) => spendingSummary(expenses).byCategory;
