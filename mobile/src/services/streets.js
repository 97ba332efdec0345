// The street pack on the device: one file, replaced whole, and read only once a screen wants it.
import { isMetered } from './metered';
import { queryClient } from './queryClient';
import { download } from './storage/download';
import { files } from './storage/files';
import { storedRecord } from './storage/records';
import { fetchPackFacts } from './syncRequests';
import { sharedTurns } from './turns';

const PACK = 'streets/pack';
const LAUNCH_MS = 5000;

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
let launched = false;
/** The pack that the server last said it has: null for none, and undefined before it has answered. */
let onServer;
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
const catchUp = sharedTurns(async () => {
  const [asked, pack] = [agreed, onServer];
  agreed = false;
  let tried = asked;
  try {
    if (pack === null && !(await heldTag.read())) await keepTag(NO_PACK);
    if (!pack || (pack.etag === (await heldTag.read()) && (await files.has(PACK)))) return void tell(null);
    if (!asked && pack.etag === unusable) return;
    if (!asked && (await isMetered())) return void tell({ ...pack, state: 'offered' });
    tried = true;
    await fetchPack(pack);
  } catch {
    if (tried) tell({ ...pack, state: 'failed' });
  }
});

const askServer = async () => (onServer = await fetchPackFacts());

/** Asks which pack the server has, and catches up with it. Without an answer, it tries only what the visitor asked for. */
export const refreshStreets = () => askServer().then(catchUp, () => agreed && catchUp());

/** A refresh's part. It does not wait for a download, and starts none until the launch is over. */
export async function lookForStreets() {
  await askServer();
  if (launched) catchUp();
}

/** Fetches the pack on any connection, since the visitor has asked. */
export function acceptStreets() {
  agreed = true;
  tell((pack) => pack && { ...pack, state: 'fetching' });
  return refreshStreets();
}

export function keepStreets() {
  const timer = setTimeout(() => {
    launched = true;
    catchUp();
  }, LAUNCH_MS);
  return () => {
    clearTimeout(timer);
    [launched, onServer, unusable] = [];
  };
}
