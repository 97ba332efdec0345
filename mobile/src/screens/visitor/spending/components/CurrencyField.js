import { countryNames } from '@visitor-companion/rules/search/countries.js';
import { CURRENCIES, QAR } from '@visitor-companion/rules/spending/currencies.js';
import { currenciesUsed, lastRate } from '@visitor-companion/rules/spending/log.js';
import { useMemo, useRef } from 'react';
import arabic from 'cldr-numbers-full/main/ar/currencies.json';
import { useWatch } from 'react-hook-form';
import { SelectField } from '#components/form/SelectField';
import { useText } from '#hooks/useText';
import { i18n } from '#i18n';
import { countryName } from '#i18n/countries';

const COMMON = ['USD', 'EUR', 'GBP', 'SAR', 'AED', 'INR'];

/** The visitor's own currencies come first, then common ones. */
function currencyOptions(expenses) {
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

/** Choosing another currency brings the rate that it had in this form, or else the one last entered for it. */
export function CurrencyField({ form, expenses }) {
  const t = useText();
  const current = useWatch({ control: form.control, name: 'currency' });
  const options = useMemo(() => currencyOptions(expenses), [expenses]);
  const rates = useRef({});

  function choose(currency) {
    if (currency === current) return;
    rates.current[current] = form.getValues('rate_to_qar');
    form.setValue('currency', currency, { shouldDirty: true });
    form.setValue('rate_to_qar', rates.current[currency] || lastRate(expenses, currency), { shouldDirty: true });
    if (form.formState.isSubmitted) form.trigger();
  }

  return <SelectField form={form} name="currency" label={t('spending.currency')} options={options} onChange={choose} />;
}
