import currencies from 'currency-codes/data.js';

export const QAR = 'QAR';
/** ISO 4217, as `{code, currency, digits, countries}`. */
export const CURRENCIES = currencies;

const DIGITS = new Map(currencies.map(({ code, digits }) => [code, digits]));

export const decimalsOf = (currency) => DIGITS.get(currency) ?? Infinity;

const parts = (amount) => {
  const [whole, fraction = ''] = String(amount).split('.');
  return [whole, /^.*[^0]/.exec(fraction)?.[0] ?? ''];
};

export const fitsCurrency = (amount, currency) => parts(amount)[1].length <= decimalsOf(currency);

/** With the currency's own number of decimals: 12.50 USD, 1250 JPY, 1.250 KWD. No digit is dropped. */
export function withCurrencyDecimals(amount, currency) {
  const [whole, fraction] = parts(amount);
  const padded = fraction.padEnd(DIGITS.get(currency) ?? 0, '0');
  return padded ? `${whole}.${padded}` : whole;
}
