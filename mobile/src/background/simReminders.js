import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { packsInUse } from '@visitor-companion/rules/sim/purchases.js';
import { t } from '#i18n';
import { formatDay } from '#i18n/format';
import { simName } from '#i18n/simOffers';
import { currentRecords } from '#services/account';
import { store } from '#store';
import { heldItems, keepReminders } from './reminders';

const remindersFor = (expenses) =>
  packsInUse(expenses, qatarDate(new Date()))
    .filter(({ remindAt }) => remindAt)
    .map(({ expenseId, remindAt, lastDay, offers: [offer] }) => ({
      id: expenseId,
      at: remindAt,
      title: t('connect.reminder.title'),
      body: t('connect.reminder.body', { sim: simName(offer), day: formatDay(lastDay) }),
      data: { screen: 'Connect' },
    }));

/** Keeps the phone's reminders in step with the purchases. An expense's goes when it does, and at sign-out. */
export const keepSimReminders = () =>
  keepReminders(
    'sim',
    ({ queue, preferences }) => [heldItems('expenses'), queue, preferences.simPacks],
    () => remindersFor([...currentRecords('expenses'), ...(store.getState().preferences.simPacks ?? [])]),
  );
