// The signed-in account's sync engine, joined to the API, the disk and the screens.
import { notifyManager } from '@tanstack/react-query';
import { OWN_COLLECTIONS } from '@visitor-companion/rules/sync/records.js';
import { store } from '#store';
import { syncEnded } from '#store/connectionSlice';
import { queueChanged } from '#store/queueSlice';
import { request } from '../api';
import { queryClient } from '../queryClient';
import { fetchPage } from '../syncRequests';
import { withChanges } from './changes';
import { accountDisk } from './disk';
import { openSyncEngine } from './syncEngine';
import { FILE_TIMEOUT_MS, fileSweeper, uploadForm } from './uploads';

const LONGEST_BACKOFF_MS = 60_000;
// To sign in again, or to update the app.
const NEEDS_THE_VISITOR = [401, 426];
const NONE = [];

export const accountKey = (collection) => ['account', collection];
queryClient.setQueryDefaults(['account'], { structuralSharing: false });
// Redux tells screens at once. Were React Query later, a change would blink out between the queue and the mirror.
notifyManager.setScheduler((notify) => notify());

let engine;
let retryTimer;
let failures = 0;

function publish({ mirror, queue }) {
  for (const collection of OWN_COLLECTIONS) {
    const items = mirror[collection]?.items ?? NONE;
    const synced = Boolean(mirror[collection]?.cursor);
    const shown = queryClient.getQueryData(accountKey(collection));
    if (shown?.items !== items || shown.synced !== synced)
      queryClient.setQueryData(accountKey(collection), { items, synced });
  }
  store.dispatch(queueChanged(queue));
}

export async function openAccount(user) {
  const sweepFiles = fileSweeper(user);
  async function send(method, path, body, { withFile, ...options }) {
    if (!withFile) return request(method, path, body, { ...options, quiet: true });
    const form = await uploadForm(user, body);
    // Somebody else may have signed in while the file was read.
    if (engine !== opened) throw new Error('The account is closed.');
    return request(method, path, form, { ...options, timeout: FILE_TIMEOUT_MS, quiet: true });
  }
  function onChange(state) {
    publish(state);
    sweepFiles(state);
  }
  const opened = await openSyncEngine({ send, fetchPage, disk: accountDisk(user), onChange });
  engine = opened;
}

/** Stops the engine, and drops from memory all that was fetched for this person. */
export async function closeAccount() {
  const closing = engine;
  engine = undefined;
  clearTimeout(retryTimer);
  await closing?.close();
  publish({ mirror: {}, queue: NONE });
  store.dispatch(syncEnded());
  queryClient.removeQueries({ predicate: ({ queryKey }) => !['guide', 'account'].includes(queryKey[0]) });
}

/** Sends the queue and fetches `collections`. On failure it rejects, and tries again later where time may help. */
export async function syncAccount(collections = OWN_COLLECTIONS) {
  const current = engine;
  try {
    await current?.sync(collections);
    failures = 0;
    if (current === engine) store.dispatch(syncEnded());
  } catch (error) {
    if (current !== engine) throw error;
    store.dispatch(syncEnded(error.code ?? 'unexpected'));
    const waiting = store.getState().queue.some((change) => !change.refused);
    clearTimeout(retryTimer);
    if (waiting && !NEEDS_THE_VISITOR.includes(error.status))
      retryTimer = setTimeout(
        sendQueue,
        Math.min(1000 * 2 ** failures++, LONGEST_BACKOFF_MS) * (1 + Math.random() / 4),
      );
    throw error;
  }
}

const sendQueue = () => void syncAccount([]).catch(() => {});

/** Resolves once the changes (see changes.js) are on disk. They are sent when they can be. */
export const saveChanges = (...changes) => engine.save(changes).then(sendQueue);
export const retryChange = (change) => engine.retry(change).then(sendQueue);
export const discardChange = (change) => engine.discard(change);

const heldRecords = (collection) => queryClient.getQueryData(accountKey(collection))?.items ?? NONE;

/** What `useRecords` gives, for code outside a component. */
export const currentRecords = (collection) => withChanges(collection, heldRecords(collection), store.getState().queue);

/** A record as the server has it or as it was first queued, even if it is deleted here. Empty where it is unknown. */
export const knownRecord = (collection, id) =>
  heldRecords(collection).find((record) => record.id === id) ??
  store.getState().queue.find((change) => change.id === id && change.kind === 'create')?.body ??
  {};
