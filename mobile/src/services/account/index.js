// The signed-in account's sync engine, joined to the API, the disk and the screens.
import { notifyManager } from '@tanstack/react-query';
import { OWN_SECTIONS } from '@visitor-companion/rules/sync/sections.js';
import { store } from '#store';
import { queueChanged } from '#store/queueSlice';
import { request } from '../api';
import { queryClient } from '../queryClient';
import { withChanges } from './changes';
import { accountDisk } from './disk';
import { openSyncEngine } from './syncEngine';

const LONGEST_BACKOFF_MS = 60_000;
const NONE = [];

export const accountKey = (section) => ['account', section];
queryClient.setQueryDefaults(['account'], { structuralSharing: false });
// Redux tells screens at once. Were React Query later, a change would blink out between the queue and the mirror.
notifyManager.setScheduler((notify) => notify());

let engine;
let retryTimer;
let failures = 0;

function publish({ mirror, queue }) {
  for (const section of OWN_SECTIONS) {
    const items = mirror[section]?.items ?? NONE;
    const synced = section in mirror;
    const shown = queryClient.getQueryData(accountKey(section));
    if (shown?.items !== items || shown.synced !== synced)
      queryClient.setQueryData(accountKey(section), { items, synced });
  }
  store.dispatch(queueChanged(queue));
}

function stopWaitingForFirstSync() {
  queryClient.setQueriesData({ queryKey: ['account'] }, (shown) =>
    shown?.synced === false ? { ...shown, failed: true } : undefined,
  );
}

export async function openAccount(user) {
  const send = (method, path, body, options) => request(method, path, body, { ...options, quiet: true });
  engine = await openSyncEngine({ send, disk: accountDisk(user), onChange: publish });
}

/** Stops the engine, and drops from memory all that was fetched for this person. */
export async function closeAccount() {
  const closing = engine;
  engine = undefined;
  clearTimeout(retryTimer);
  await closing?.close();
  publish({ mirror: {}, queue: NONE });
  queryClient.removeQueries({ predicate: ({ queryKey }) => !['guide', 'account'].includes(queryKey[0]) });
}

/** Sends the queue and fetches `sections`. On failure it rejects, and tries again later while changes wait. */
export async function syncAccount(sections = OWN_SECTIONS) {
  const current = engine;
  try {
    await current?.sync(sections);
    failures = 0;
  } catch (error) {
    if (current === engine) stopWaitingForFirstSync();
    const waiting = store.getState().queue.some((change) => !change.refused);
    if (current === engine && waiting && error.status !== 401) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(
        sendQueue,
        Math.min(1000 * 2 ** failures++, LONGEST_BACKOFF_MS) * (1 + Math.random() / 4),
      );
    }
    throw error;
  }
}

const sendQueue = () => void syncAccount([]).catch(() => {});

/** Resolves once the changes (see changes.js) are on disk. They are sent when they can be. */
export const saveChanges = (...changes) => engine.save(changes).then(sendQueue);
export const retryChange = (change) => engine.retry(change).then(sendQueue);
export const discardChange = (change) => engine.discard(change);

/** What `useRecords` gives, for code outside a component. */
export const currentRecords = (section) =>
  withChanges(section, queryClient.getQueryData(accountKey(section))?.items ?? NONE, store.getState().queue);
