import { countryNames } from '@visitor-companion/rules/search/countries.js';
import { CURRENCIES, QAR } from '@visitor-companion/rules/spending/currencies.js';
import { currenciesUsed } from '@visitor-companion/rules/spending/log.js';
import arabic from 'cldr-numbers-full/main/ar/currencies.json';
import { countryName } from './countries';
import { i18n } from './index';

const COMMON = ['USD', 'EUR', 'GBP', 'SAR', 'AED', 'INR'];

/** The visitor's own currencies come first, then common ones. */
export function currencyOptions(expenses) {
  const first = [QAR, ...currenciesUsed(expenses), ...COMMON];
  const rank = ({ code }) => (first.includes(code) ? first.indexOf(code) : first.length);
  return [...CURRENCIES]
    .sort((a, b) => rank(a) - rank(b) || (a.code < b.code ? -1 : 1))
    .map(({ code, currency, countries }) => {
      // A code starts with its country's, unless it is shared or no money at all.
      const country = code.slice(0, 2);
      const hint = code.startsWith('X') || countryName(country) === country ? '' : countryName(country);
      const inArabic = arabic.main.ar.numbers.currencies[code]?.displayName;
      const label = `${code} · ${(i18n.language === 'ar' && inArabic) || currency}`;
      const about = hint ? [...countryNames(country), ...countries] : countries;
      return { value: code, label, hint, names: [code, currency, inArabic], about };
    });
}
