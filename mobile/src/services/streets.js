// The street pack on the device: one file, replaced whole, and read only once a screen wants it.
import { AppState } from 'react-native';
import { api } from './api';
import { onForeground } from './foreground';
import { isMetered } from './metered';
import { queryClient } from './queryClient';
import { download } from './storage/download';
import { files } from './storage/files';
import { storedRecord } from './storage/records';
import { sharedTurns } from './turns';

const PACK = 'streets/pack';
const FIRST_LOOK_MS = 5000;
const LOOK_EVERY_MS = 5 * 60_000;

const heldTag = storedRecord('streets/etag');
const reader = () => import('@visitor-companion/rules/streets/load.js');

async function readPack() {
  const bytes = await files.getBytes(PACK);
  if (!bytes) return null;
  const { loadStreets } = await reader();
  try {
    return loadStreets(bytes);
  } catch {
    await files.removeItem(PACK);
    return null;
  }
}

export const streetsQuery = { queryKey: ['streets'], queryFn: readPack, staleTime: Infinity, structuralSharing: false };

/** A pack that the server has and this device lacks, or null: `{etag, bytes, state: 'offered' | 'fetching' | 'failed'}`. */
export const newPackQuery = { queryKey: ['new-street-pack'], queryFn: () => null, initialData: null, enabled: false };
const tell = (news) => queryClient.setQueryData(newPackQuery.queryKey, news);

/** The tag kept while the server has no pack to give. */
const NO_PACK = 'none';

/** Whether the pack is 'held' or 'missing', or there is 'none' to have. It does not read the pack. */
export const heldPackQuery = {
  queryKey: ['street-pack-held'],
  queryFn: async () => ((await files.has(PACK)) ? 'held' : (await heldTag.read()) === NO_PACK ? 'none' : 'missing'),
};

async function keepTag(tag) {
  await heldTag.write(tag);
  await queryClient.invalidateQueries(heldPackQuery);
}

let agreed = false;
/** The tag of a pack that arrived and could not be used. Fetching it again and again would only spend data. */
let unusable;

async function fetchPack(pack) {
  tell({ ...pack, state: 'fetching' });
  const { checkStreets } = await reader();
  const streets = await download('/map', PACK, (bytes) => {
    unusable = pack.etag;
    return checkStreets(bytes);
  });
  await keepTag(pack.etag);
  unusable = undefined;
  tell(null);
  // Memory is spent on it only where a screen has asked.
  if (!queryClient.getQueryState(streetsQuery.queryKey)) return;
  await queryClient.cancelQueries(streetsQuery);
  queryClient.setQueryData(streetsQuery.queryKey, streets);
}

/** Fetches the server's pack if it is new. On a metered connection it only offers to. It never rejects. */
export const refreshStreets = sharedTurns(async () => {
  const asked = agreed;
  agreed = false;
  let pack = queryClient.getQueryData(newPackQuery.queryKey);
  let tried = asked;
  try {
    ({ pack } = await api.get('/map/about', { as: null, quiet: true }));
    if (!pack && !(await heldTag.read())) await keepTag(NO_PACK);
    if (!pack || (pack.etag === (await heldTag.read()) && (await files.has(PACK)))) return void tell(null);
    if (!asked && pack.etag === unusable) return;
    if (!asked && (await isMetered())) return void tell({ ...pack, state: 'offered' });
    tried = true;
    await fetchPack(pack);
  } catch {
    if (pack && tried) tell({ ...pack, state: 'failed' });
  }
});

/** Fetches the pack on any connection, since the visitor has asked. */
export function acceptStreets() {
  agreed = true;
  tell((pack) => pack && { ...pack, state: 'fetching' });
  return refreshStreets();
}

/** Looks for a new pack once the launch is over, on return to the foreground and every few minutes. */
export function keepStreets() {
  unusable = undefined;
  const first = setTimeout(refreshStreets, FIRST_LOOK_MS);
  const later = setInterval(() => AppState.currentState !== 'background' && refreshStreets(), LOOK_EVERY_MS);
  const stopForeground = onForeground(refreshStreets);
  return () => {
    clearTimeout(first);
    clearInterval(later);
    stopForeground();
  };
}
