// The guide, the account, the profile and the street map each ask for their own changes. Those asked together go as one request.
import { PUBLIC_COLLECTIONS } from '@visitor-companion/rules/sync/collections.js';
import DataLoader from 'dataloader';
import { api } from './api';

// A page of these can be 400 kB, which a weak signal does not bring in the usual 15 seconds.
const PATIENCE = { places: { timeout: 120_000 }, transit: { timeout: 120_000 } };

const isPublic = (collection) => PUBLIC_COLLECTIONS.includes(collection);
const isForGuests = ({ collection, map }) => map || isPublic(collection);
const asWhoever = (needsAccount) => ({ quiet: true, ...(!needsAccount && { as: null }) });

const getPage = (collection, since) =>
  api.get(`/sync/${collection}`, { params: { since }, ...asWhoever(!isPublic(collection)), ...PATIENCE[collection] });

async function askTogether(wishes) {
  const cursors = Object.fromEntries(wishes.filter(({ since }) => since).map((wish) => [wish.collection, wish.since]));
  const needsAccount = !wishes.every(isForGuests);
  const map = wishes.some((wish) => wish.map);
  try {
    const answer = await api.post('/sync', { cursors, brief: true, map }, asWhoever(needsAccount));
    return wishes.map(() => answer);
  } catch (failure) {
    // A session that has ended must not keep the guide from being refreshed.
    const forGuests = wishes.filter(isForGuests);
    const [answer] = failure.status && needsAccount && forGuests.length ? await askTogether(forGuests) : [failure];
    return wishes.map((wish) => (forGuests.includes(wish) ? answer : failure));
  }
}

const together = new DataLoader(askTogether, { cache: false, batchScheduleFn: (send) => setTimeout(send) });

/** For `readPages`. A first copy, and the pages that follow a first one, are large and are fetched by themselves. */
export async function fetchPage(collection, since, follows) {
  if (!since || follows) return getPage(collection, since);
  const { sections, cursors } = await together.load({ collection, since });
  return sections[collection] ?? { items: [], deleted: [], cursor: cursors[collection] ?? since, more: false };
}

/** The server's street pack, as `{etag, bytes}`, or null. */
export const fetchPackFacts = async () => (await together.load({ map: true })).map;

export const fetchUser = async () => (await together.load({})).user;
