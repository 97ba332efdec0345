import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { packsInUse } from '@visitor-companion/rules/sim/purchases.js';
import { i18n, t } from '#i18n';
import { formatDay } from '#i18n/format';
import { simName } from '#i18n/simOffers';
import { accountKey, currentRecords } from '#services/account';
import { setReminders } from '#services/notifications';
import { queryClient } from '#services/queryClient';
import { store } from '#store';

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
export function keepSimReminders() {
  let seen = [];
  let scheduled;

  function follow() {
    const { queue, preferences } = store.getState();
    const { simPacks } = preferences;
    const inputs = [queryClient.getQueryData(accountKey('expenses'))?.items, queue, simPacks, i18n.language];
    if (inputs.every((input, index) => input === seen[index])) return;
    seen = inputs;

    const reminders = remindersFor([...currentRecords('expenses'), ...(simPacks ?? [])]);
    if (JSON.stringify(reminders) === scheduled) return;
    scheduled = JSON.stringify(reminders);
    setReminders('sim', reminders);
  }

  const stops = [store.subscribe(follow), queryClient.getQueryCache().subscribe(follow)];
  i18n.on('languageChanged', follow);
  follow();
  return () => {
    stops.forEach((stop) => stop());
    i18n.off('languageChanged', follow);
  };
}
