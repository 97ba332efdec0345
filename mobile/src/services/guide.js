// Public content on the device. Each collection is one query and one file, read when a screen first wants it.
// A collection that was never synced, or whose file is damaged, is the starter content built into the app.
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { LAUNCH_STARTER } from '@visitor-companion/rules/starter/launch.js';
import { PUBLIC_COLLECTIONS } from '@visitor-companion/rules/sync/collections.js';
import { store } from '#store';
import { contentRefreshed } from '#store/connectionSlice';
import { queryClient } from './queryClient';
import { files } from './storage/files';
import { FORMAT, storedRecord } from './storage/records';
import { mergePages, readPages } from './syncPages';
import { fetchPage } from './syncRequests';
import { sharedTurns } from './turns';

export const guideKey = (collection) => ['guide', collection];
queryClient.setQueryDefaults(['guide'], { structuralSharing: false });

const refreshedAt = storedRecord('guide/refreshed-at');

async function loadStarter(collection) {
  if (collection === 'places') return (await import('@visitor-companion/rules/starter/places.js')).starterPlaces();
  return (await import('@visitor-companion/rules/starter/small.js')).SMALL_STARTER[collection]?.() ?? [];
}

// A browser that cannot fetch a collection's chunk has none of it until a refresh succeeds.
const builtIn = (collection) => LAUNCH_STARTER[collection]?.() ?? loadStarter(collection).catch(() => []);

function createCollection(collection) {
  const queryKey = guideKey(collection);
  const held = () => queryClient.getQueryData(queryKey);
  // Made anew for each use: a persister's throttle would wait for ever after the phone's clock is set back.
  const persistence = () => ({
    queryClient,
    persister: createAsyncStoragePersister({ storage: files, key: `guide/${collection}`, throttleTime: 0 }),
    buster: String(FORMAT),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data === held(),
      shouldDehydrateMutation: () => false,
    },
  });
  // A copy of the file's cursor, so that a refresh that finds nothing new never reads the file.
  const lastCursor = storedRecord(`guide/cursor/${collection}`);
  let cursorOnDisk;
  const loadCursor = () => (cursorOnDisk ??= lastCursor.read());
  const read = (since) => readPages((...page) => fetchPage(collection, ...page), since);

  async function readFile() {
    await persistQueryClientRestore(persistence()).catch(() => {});
    const query = queryClient.getQueryCache().find({ queryKey });
    if (held() && !held().items?.every?.((item) => item?.id)) query.setState({ data: undefined });
  }

  let restoring;
  function restore() {
    if (!held()) restoring ??= readFile().finally(() => (restoring = undefined));
    return restoring;
  }

  async function open() {
    if (held()) return;
    await restore();
    const items = held() ? undefined : await builtIn(collection);
    if (!held()) queryClient.setQueryData(queryKey, { items });
    if (held().cursor !== (await lastCursor.read())) refresh().catch(() => {});
  }

  const refresh = sharedTurns(async () => {
    const since = held() ? held().cursor : await loadCursor();
    let found = await read(since);
    if (found.cursor === since && !found.reset) return;
    await restore();
    const { items, cursor } = held() ?? {};
    if (cursor !== since) found = await read(cursor);
    queryClient.setQueryData(queryKey, {
      items: mergePages(cursor && !found.reset ? items : [], found),
      cursor: found.cursor,
    });
    await persistQueryClientSave(persistence());
    await lastCursor.write(found.cursor);
  });

  return { open, refresh, loadCursor };
}

const collections = Object.fromEntries(
  PUBLIC_COLLECTIONS.map((collection) => [collection, createCollection(collection)]),
);

/** Resolves to the collection's items, without the network. */
export async function openGuide(collection) {
  await collections[collection].open();
  return queryClient.getQueryData(guideKey(collection)).items;
}

/** Once these are read, a refresh asks about every collection in the same moment, and so in one request. */
export const loadGuideCursors = () =>
  Promise.allSettled(Object.values(collections).map(({ loadCursor }) => loadCursor()));

/** Fetches what changed in some collections, or in all. A failure leaves what is held as it was. */
export async function refreshGuide(names = PUBLIC_COLLECTIONS) {
  await Promise.all(names.map((collection) => collections[collection].refresh()));
  const now = new Date().toISOString();
  store.dispatch(contentRefreshed(now));
  await refreshedAt.write(now);
}

export async function loadRefreshTime() {
  store.dispatch(contentRefreshed((await refreshedAt.read()) ?? null));
}
