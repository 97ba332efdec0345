import { lastRate } from '@visitor-companion/rules/spending/log.js';
import { useMemo, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { SelectField } from '#components/form/SelectField';
import { useText } from '#hooks/useText';
import { currencyOptions } from '#i18n/currencies';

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
