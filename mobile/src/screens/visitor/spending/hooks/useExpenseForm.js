import { useNavigation } from '@react-navigation/native';
import { isDate, qatarDate } from '@visitor-companion/rules/common/dates.js';
import { priceWithSim, withOwnedSims } from '@visitor-companion/rules/sim/offers.js';
import { ownedSims, termsOf } from '@visitor-companion/rules/sim/purchases.js';
import { QAR, withCurrencyDecimals } from '@visitor-companion/rules/spending/currencies.js';
import { currenciesUsed, isFarDate, lastRate } from '@visitor-companion/rules/spending/log.js';
import { typedExpenseSchema } from '@visitor-companion/rules/spending/schemas.js';
import { useState } from 'react';
import { useLeaveWhenDone } from '#hooks/useLeaveGuard';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { t } from '#i18n';
import { formatDate } from '#i18n/format';
import { fullOfferName } from '#i18n/simOffers';
import { saveChanges } from '#services/account';
import { changedFields, creation, deletion, update } from '#services/account/changes';
import { confirm } from '#services/feedback';

function firstValues({ expense, offer, day, price, expenses }) {
  if (expense) {
    const { amount, currency, rate_to_qar, category, spent_on, note, sim_offer_id, sim_terms } = expense;
    const shown = withCurrencyDecimals(amount, currency);
    return { amount: shown, currency, rate_to_qar, category, spent_on, note: note ?? '', sim_offer_id, sim_terms };
  }
  const currency = offer ? QAR : (currenciesUsed(expenses)[0] ?? QAR);
  const spent_on = isDate(day) ? day : qatarDate(new Date());
  const blank = { currency, rate_to_qar: lastRate(expenses, currency), spent_on };
  if (!offer) return { ...blank, amount: '', category: 'food', note: '' };
  const amount = price ?? priceWithSim(withOwnedSims(offer, ownedSims(expenses)));
  return {
    ...blank,
    amount,
    category: 'other',
    note: fullOfferName(offer),
    sim_offer_id: offer.id,
    sim_terms: termsOf(offer),
  };
}

function changeFor(expense, opened, values) {
  const whole = { ...values, sim_terms: opened.sim_terms };
  if (!expense) return creation('expenses', whole);
  const changed = changedFields('expenses', { ...opened, note: opened.note || null }, values, expense.refused);
  return Object.keys(changed).length ? update('expenses', expense.id, changed) : null;
}

const isMeant = (date) =>
  !isFarDate(date, qatarDate(new Date())) ||
  confirm({
    title: t('spending.farDate', { date: formatDate(date) }),
    body: t('spending.farDateBody'),
    action: t('spending.keepDate'),
  });

/** The form for `expense`, for the purchase of `offer`, or else for a new expense. It closes once saved or deleted. */
export function useExpenseForm(start) {
  const { expense } = start;
  const navigation = useNavigation();
  const [opened] = useState(() => firstValues(start));
  const [errors] = useState(() =>
    Object.fromEntries(Object.entries(expense?.refused?.fields ?? {}).map(([field, message]) => [field, { message }])),
  );
  const [done, setDone] = useState(false);
  const form = useSchemaForm(typedExpenseSchema, { defaultValues: opened, errors });
  useLeaveWhenDone(form, done, () => navigation.goBack());

  const save = form.submit(async (values) => {
    const change = changeFor(expense, opened, values);
    if (change?.body.spent_on && !(await isMeant(values.spent_on))) return;
    if (change) await saveChanges(change);
    setDone(true);
  });

  async function remove() {
    if (!(await confirm({ title: t('spending.deleteTitle'), action: t('common.delete'), danger: true }))) return;
    await saveChanges(deletion('expenses', expense.id));
    setDone(true);
  }

  return { form, save, remove, done };
}
