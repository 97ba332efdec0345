import fc from 'fast-check';
import { anExpense } from '../../testing/samples.js';
import { check } from '../common/check.js';
import { withCurrencyDecimals } from './currencies.js';
import { currenciesUsed, lastRate, newestFirst } from './log.js';
import { EXPENSE_CATEGORIES, expenseSchema, typedExpenseSchema } from './schemas.js';
import { spendingSummary, spendingTotals } from './totals.js';
import { readTypedNumber } from './typedNumber.js';

const SEEDED = { seed: 8, numRuns: 300 };

describe('totals', () => {
  test('every category is present', () => {
    const nothing = Object.fromEntries(EXPENSE_CATEGORIES.map((category) => [category, '0.00']));
    expect(spendingTotals([])).toEqual(nothing);
    expect(spendingTotals([anExpense()])).toEqual({ ...nothing, food: '364.00' });
  });

  test('10.10 USD at 3.65 rounds half up, and a sum is rounded once', () => {
    const expense = anExpense({ amount: '10.10', rate_to_qar: '3.65' });
    expect(spendingTotals([expense]).food).toBe('36.87');
    expect(spendingTotals([expense, expense]).food).toBe('73.73');
    expect(spendingSummary([expense, { ...expense, category: 'fun' }]).total).toBe('73.73');
  });

  test('they equal sums of whole numbers', () => {
    const decimal = (units, places) =>
      String(units)
        .padStart(places + 1, '0')
        .replace(new RegExp(`\\d{${places}}$`), '.$&');
    const units = fc.bigInt({ min: 1n, max: 10n ** 14n });
    const agrees = (pairs) => {
      const exact = pairs.reduce((sum, [amount, rate]) => sum + amount * rate, 0n);
      const expenses = pairs.map(([a, b]) => anExpense({ amount: decimal(a, 2), rate_to_qar: decimal(b, 9) }));
      expect(spendingTotals(expenses).food).toBe(decimal((exact + 500_000_000n) / 10n ** 9n, 2));
    };
    fc.assert(fc.property(fc.array(fc.tuple(units, units)), agrees), SEEDED);
  });
});

describe('typed numbers', () => {
  test.each([
    ['12,50', '12.50'],
    [' ١٠٠ ', '100'],
    ['٣٫٦٤', '3.64'],
    ['١٬٢٥٠٫٥', '1250.5'],
    ['۱۲،۵', '12.5'],
    ['1,250.50', '1250.50'],
    ['1.250,50', '1250.50'],
    ['1\u202f250,5', '1250.5'],
    ['1,250,000', '1250000'],
    ['1,25,000', '125000'],
    ['0,250', '0.250'],
    ['3.641', '3.641'],
    ['.5', '0.5'],
    ['-4', '-4'],
    ['', null],
  ])('%s is %s', (typed, value) => expect(readTypedNumber(typed)).toEqual({ value }));

  test.each(['1e3', '0x10', '1,2,3', '1.2.3', '12 50', '1,250.000.5', '.', '-', '$5'])('%s is no number', (typed) =>
    expect(readTypedNumber(typed)).toEqual({ error: 'bad_number' }),
  );

  test('1,250 is a question, and so is 1.250 where three decimals cannot be', () => {
    const question = { error: 'ambiguous_number', choices: ['1250', '1.25'] };
    expect(readTypedNumber('1,250')).toEqual(question);
    expect(readTypedNumber('1.250', { decimals: 2 })).toEqual(question);
    expect(readTypedNumber('1.250', { decimals: 3 })).toEqual({ value: '1.250' });
  });

  test.each(['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'fa-IR'])(
    'what %s prints is read back',
    (locale) => {
      const format = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
      const readsBack = (cents) => readTypedNumber(format.format(cents / 100)).value === (cents / 100).toFixed(2);
      fc.assert(fc.property(fc.integer({ min: 0, max: 2e9 }), readsBack), SEEDED);
    },
  );
});

describe('an expense', () => {
  const typed = (fields) => check(typedExpenseSchema, anExpense(fields));

  test('is read as it was typed', () => {
    const food = (fields) => spendingTotals([typed(fields).value]).food;
    expect(food({ amount: '12,50', currency: 'EUR', rate_to_qar: '4' })).toBe('50.00');
    expect(food({ amount: '١٠٠', rate_to_qar: '٣٫٦٤' })).toBe('364.00');
    expect(Object.keys(typed({ amount: '1,250' }).fields)).toEqual(['amount']);
    expect(typed({ amount: '', rate_to_qar: 'x' }).fields).toEqual({ amount: 'required', rate_to_qar: 'bad_number' });
  });

  test.each([
    [{ rate_to_qar: '0' }, { rate_to_qar: 'not_positive' }],
    [{ currency: 'QAR' }, { rate_to_qar: 'qar_rate_is_one' }],
    [{ currency: 'qar', rate_to_qar: '1.00' }, undefined],
    [{ amount: '12.5', currency: 'JPY' }, { amount: 'too_many_decimals' }],
    [{ amount: '12.00', currency: 'JPY' }, undefined],
    [{ amount: '1.255' }, { amount: 'too_many_decimals' }],
    [{ amount: '1.255', currency: 'KWD' }, undefined],
  ])('%j gives %j', (fields, errors) => expect(check(expenseSchema, anExpense(fields)).fields).toEqual(errors));

  test('is shown with the decimals of its currency', () => {
    const shown = ['USD', 'JPY', 'KWD'].map((currency) => withCurrencyDecimals('120.0', currency));
    expect(shown).toEqual(['120.00', '120', '120.000']);
  });
});

test('the log is newest first, and offers the rate that was entered last', () => {
  const synced = anExpense({ spent_on: '2027-03-12', created_at: '2027-03-12T08:00:00.000Z' });
  const euros = anExpense({ spent_on: '2027-03-12', currency: 'EUR', rate_to_qar: '4' });
  const backdated = anExpense({ spent_on: '2027-03-01', rate_to_qar: '3.70' });
  const expenses = [synced, euros, backdated];
  expect(newestFirst(expenses)).toEqual([euros, synced, backdated]);
  expect(currenciesUsed(expenses)).toEqual(['USD', 'EUR']);
  expect(['USD', 'QAR', 'JPY'].map((currency) => lastRate(expenses, currency))).toEqual(['3.70', '1', '']);
});
