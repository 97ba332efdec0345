import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';
import { qatarDate } from '#rules/common/dates.js';
import { inListOrder, LISTED_PLACE_COLUMNS, listEntry, listPage } from '#rules/content/listing.js';
import { WAITING_STATES } from '#rules/permit/queue.js';
import { PermitApplication } from '#backend/models/permit.model.js';
import { changesSince, newestTick } from '../sync/changes.js';
import { COLLECTIONS } from '../sync/collections.js';

// Places are too many to read for each search. Their entries are kept, and brought up to date as a phone's copy is,
// so a change made by an import or by another process shows at once.
const places = { byId: new Map(), ordered: [], cursor: undefined, inTurn: pLimit(1) };

async function catchUpWithPlaces() {
  const upTo = await newestTick('places');
  while (places.cursor !== upTo) {
    const page = await changesSince({
      collection: 'places',
      since: places.cursor,
      upTo,
      columns: LISTED_PLACE_COLUMNS,
    });
    if (page.reset) places.byId.clear();
    for (const id of page.deleted) places.byId.delete(id);
    for (const place of page.items) places.byId.set(place.id, listEntry('places', place));
    places.cursor = page.cursor;
    places.ordered = undefined;
    // The embedded database answers without yielding, and visitors' requests must get in between pages.
    await nextTurn();
  }
  return (places.ordered ??= inListOrder([...places.byId.values()]));
}

/** Each other collection's entries, kept until anything in it changes. */
const others = new Map();

async function entriesOf(collection) {
  if (collection === 'places') return places.inTurn(catchUpWithPlaces);
  const tick = await newestTick(collection);
  if (others.get(collection)?.tick !== tick) {
    const rows = await COLLECTIONS[collection].model.findAll({ raw: true });
    others.set(collection, { tick, entries: inListOrder(rows.map((row) => listEntry(collection, row))) });
  }
  return others.get(collection).entries;
}

const pageOf = async (collection, query) =>
  listPage(collection, await entriesOf(collection), query, qatarDate(new Date()));

/** What waits for an editor. */
export const countWork = async () => ({
  permits_waiting: await PermitApplication.count({ where: { state: WAITING_STATES } }),
  stale_sim_offers: (await pageOf('sim-offers', { filter: 'stale' })).total,
  places_without_hours: (await pageOf('places', { filter: 'no_hours' })).total,
});

export async function listContent(collection, query) {
  const page = await pageOf(collection, query);
  if (collection !== 'places') return page;
  const ids = page.items.map(({ id }) => id);
  const rows = await COLLECTIONS.places.model.findAll({ where: { id: ids }, raw: true });
  return { ...page, items: rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)) };
}
