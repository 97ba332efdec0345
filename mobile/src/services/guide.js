// Public content on the device. Each section is one query and one file, read when a screen first wants it.
// A section that was never synced, or whose file is damaged, is the starter content built into the app.
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { STARTER } from '@visitor-companion/rules/starter/index.js';
import { PUBLIC_SECTIONS } from '@visitor-companion/rules/sync/sections.js';
import { store } from '#store';
import { contentRefreshed } from '#store/connectionSlice';
import { api } from './api';
import { queryClient } from './queryClient';
import { files } from './storage/files';
import { FORMAT, storedRecord } from './storage/records';
import { mergePages, readPages } from './syncPages';
import { sharedTurns } from './turns';

export const guideKey = (section) => ['guide', section];
queryClient.setQueryDefaults(['guide'], { structuralSharing: false });

// A page of these can be 400 kB, which a weak signal does not bring in the usual 15 seconds.
const PATIENCE = { places: { timeout: 120_000 }, transit: { timeout: 120_000 } };

const refreshedAt = storedRecord('guide/refreshed-at');

function createSection(section) {
  const queryKey = guideKey(section);
  const held = () => queryClient.getQueryData(queryKey);
  // Made anew for each use: a persister's throttle would wait for ever after the phone's clock is set back.
  const persistence = () => ({
    queryClient,
    persister: createAsyncStoragePersister({ storage: files, key: `guide/${section}`, throttleTime: 0 }),
    buster: String(FORMAT),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.state.data === held(),
      shouldDehydrateMutation: () => false,
    },
  });
  // A copy of the file's cursor, so that a refresh that finds nothing new never reads the file.
  const lastCursor = storedRecord(`guide/cursor/${section}`);
  const read = (since) =>
    readPages(
      (cursor) =>
        api.get(`/sync/${section}`, { params: { since: cursor }, as: null, quiet: true, ...PATIENCE[section] }),
      since,
    );

  async function restore() {
    await persistQueryClientRestore(persistence()).catch(() => {});
    if (!held()?.items?.every?.((item) => item?.id))
      queryClient.setQueryData(queryKey, { items: STARTER[section]?.() ?? [] });
    if (held().cursor !== (await lastCursor.read())) refresh().catch(() => {});
  }

  let restoring;
  function open() {
    if (!held()) restoring ??= restore().finally(() => (restoring = undefined));
    return restoring;
  }

  const refresh = sharedTurns(async () => {
    const since = held() ? held().cursor : await lastCursor.read();
    let found = await read(since);
    if (found.cursor === since && !found.reset) return;
    await open();
    const { items, cursor } = held();
    if (cursor !== since) found = await read(cursor);
    queryClient.setQueryData(queryKey, {
      items: mergePages(cursor && !found.reset ? items : [], found),
      cursor: found.cursor,
    });
    await persistQueryClientSave(persistence());
    await lastCursor.write(found.cursor);
  });

  return { open, refresh };
}

const sections = Object.fromEntries(PUBLIC_SECTIONS.map((section) => [section, createSection(section)]));

/** Resolves to the section's items, without the network. */
export async function openGuide(section) {
  await sections[section].open();
  return queryClient.getQueryData(guideKey(section)).items;
}

/** Fetches what changed in some sections, or in all. A failure leaves what is held as it was. */
export async function refreshGuide(names = PUBLIC_SECTIONS) {
  await Promise.all(names.map((section) => sections[section].refresh()));
  const now = new Date().toISOString();
  store.dispatch(contentRefreshed(now));
  await refreshedAt.write(now);
}

export async function loadRefreshTime() {
  store.dispatch(contentRefreshed((await refreshedAt.read()) ?? null));
}
