import { check } from '@visitor-companion/rules/common/check.js';
import { QAR } from '@visitor-companion/rules/spending/currencies.js';
import { lastRate } from '@visitor-companion/rules/spending/log.js';
import { EXPENSE_CATEGORIES, readingsOf, typedExpenseSchema } from '@visitor-companion/rules/spending/schemas.js';
import { expenseInQar } from '@visitor-companion/rules/spending/totals.js';
import { useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '#components/Button';
import { ChoiceField } from '#components/form/ChoiceField';
import { DateField } from '#components/form/DateField';
import { Readings } from '#components/form/Readings';
import { SelectField } from '#components/form/SelectField';
import { TextField } from '#components/form/TextField';
import { FailureNotice } from '#components/Notice';
import { RecordsScreen } from '#components/RecordsScreen';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { Text } from '#components/Text';
import { useGuide } from '#hooks/useGuide';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { currencyOptions } from '#i18n/currencies';
import { formatQar } from '#i18n/format';
import { useExpenseForm } from '../hooks/useExpenseForm';
import { CATEGORY_ICONS } from '../index.styles';

/** The amount or the rate. Once a save has stopped at a number with two readings, it asks which was meant. */
function NumberField({ form, name, ...props }) {
  const typed = useWatch({ control: form.control });
  const readings = form.formState.errors[name] ? readingsOf(typed, name) : [];
  const question = readings.length > 0 && { error: errorText('ambiguous_number') };
  return (
    <>
      <TextField form={form} name={name} inputMode="decimal" leftToRight {...props} {...question} />
      <Readings
        readings={readings}
        onChoose={(reading) => form.setValue(name, reading, { shouldDirty: true, shouldValidate: true })}
      />
    </>
  );
}

function Fields(start) {
  const t = useText();
  const { expense, expenses, offer } = start;
  const { form, save, remove, done } = useExpenseForm(start);
  const typed = useWatch({ control: form.control });
  const { value } = check(typedExpenseSchema, typed);
  const categories = EXPENSE_CATEGORIES.map((category) => ({
    value: category,
    label: t(`spending.categories.${category}`),
    icon: CATEGORY_ICONS[category],
  }));

  const footer = (
    <>
      <FailureNotice error={form.failure ?? expense?.refused} />
      {value && typed.currency !== QAR && (
        <Text variant="strong" tone="info" centred>
          {t('spending.inQar', { price: formatQar(expenseInQar(value)) })}
        </Text>
      )}
      <Button disabled={done} onPress={save}>
        {t('common.save')}
      </Button>
    </>
  );

  return (
    <Screen footer={footer} accountBanner={!expense?.refused}>
      <NumberField form={form} name="amount" label={t('spending.amount')} autoFocus={!expense && !offer} />
      <CurrencyField form={form} expenses={expenses} />
      {(typed.currency !== QAR || typed.rate_to_qar !== '1') && (
        <NumberField
          form={form}
          name="rate_to_qar"
          label={t('spending.rate')}
          hint={t('spending.rateHint', { currency: typed.currency })}
        />
      )}
      <ChoiceField form={form} name="category" label={t('spending.category')} options={categories} />
      <DateField
        form={form}
        name="spent_on"
        label={t('spending.date')}
        hint={typed.sim_offer_id && t('spending.packStart')}
      />
      <TextField form={form} name="note" label={t('spending.note')} />
      {expense && (
        <Button kind="danger" icon="trash-can-outline" onPress={remove}>
          {t('common.delete')}
        </Button>
      )}
    </Screen>
  );
}

/** Choosing another currency brings the rate that it had in this form, or else the one last entered for it. */
function CurrencyField({ form, expenses }) {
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

/** `id` edits an expense; `simOfferId` records the purchase of that offer, on `day` or else today, at `price`. */
export default function ExpenseForm({ navigation, route }) {
  const t = useText();
  const { id, simOfferId, day, price } = route.params ?? {};
  const expenses = useRecords('expenses');
  const offers = useGuide('sim-offers');
  const expense = expenses.items.find((other) => other.id === id);
  // If another device deletes the expense meanwhile, the form stays, and Save adds it again.
  const [wasFound, setWasFound] = useState(false);
  if (expense && !wasFound) setWasFound(true);

  if (simOfferId && offers.loading) return <Screen loading />;
  if (id && !expense && !wasFound)
    return (
      <RecordsScreen collection="expenses">
        <EmptyState
          icon="wallet-outline"
          title={errorText('not_found')}
          action={{ label: t('spending.title'), onPress: () => navigation.popTo('Spending') }}
        />
      </RecordsScreen>
    );

  const offer = offers.items.find((other) => other.id === simOfferId);
  return (
    <Fields key={id ?? simOfferId} expense={expense} offer={offer} day={day} expenses={expenses.items} price={price} />
  );
}
