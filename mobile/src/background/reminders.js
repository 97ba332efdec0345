import { i18n } from '#i18n';
import { accountKey } from '#services/account';
import { setReminders } from '#services/notifications';
import { queryClient } from '#services/queryClient';
import { sharedTurns } from '#services/turns';
import { store } from '#store';

export const heldItems = (collection) => queryClient.getQueryData(accountKey(collection))?.items;

/**
 * Keeps a group of the phone's reminders equal to `list()`, which may be async. It is asked again when the language or
 * any of `inputsOf(state)` changes. Returns its stop.
 */
export function keepReminders(group, inputsOf, list) {
  let seen = [];
  let scheduled;
  const schedule = sharedTurns(async () => {
    const reminders = await list();
    if (JSON.stringify(reminders) === scheduled) return;
    scheduled = JSON.stringify(reminders);
    await setReminders(group, reminders);
  });

  function follow() {
    const inputs = [i18n.language, ...inputsOf(store.getState())];
    if (inputs.length === seen.length && inputs.every((input, index) => input === seen[index])) return;
    seen = inputs;
    schedule().catch(() => {});
  }

  const stops = [store.subscribe(follow), queryClient.getQueryCache().subscribe(follow)];
  i18n.on('languageChanged', follow);
  follow();
  return () => {
    stops.forEach((stop) => stop());
    i18n.off('languageChanged', follow);
  };
}
