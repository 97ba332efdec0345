// Each write stamps its rows with a tick: a number that rises within its scope, which is one visitor or one public
// collection (see 002-sync.migration.js). A cursor is `<tick>`, or `<tick>.<id>` where a page ends within a tick.
import { compareText } from '#rules/common/text.js';
import { PAGE_SIZES } from '#rules/sync/collections.js';
import { TRIP_COLLECTIONS } from '#rules/sync/records.js';
import { columnsOf } from '#backend/database/models.js';
import { prepared, query } from '#backend/database/queries.js';
import { stagedChanges } from '../imports/staging.js';
import { COLLECTIONS } from './collections.js';

const AFTER_ALL_IDS = '\u{10ffff}';
const START = { tick: '0', id: AFTER_ALL_IDS };

/** A Map from each scope to its newest tick, as text. */
export async function newestTicks(scopes) {
  const rows = await prepared(
    `SELECT wanted, coalesce((SELECT max(tick) FROM sync_ticks WHERE scope = wanted), 0)::text AS tick
     FROM unnest($1::text[]) AS wanted`,
    [scopes],
  );
  return new Map(rows.map(({ wanted, tick }) => [wanted, tick]));
}

export const newestTick = async (scope) => (await newestTicks([scope])).get(scope);

/** Where a cursor points, or null for one that this database never issued. */
async function locate(scope, since) {
  const [, tick, id = AFTER_ALL_IDS] = /^(\d{1,18})(?:\.(.+))?$/.exec(since) ?? [];
  if (tick === START.tick) return START;
  const known =
    tick && (await prepared('SELECT 1 FROM sync_ticks WHERE scope = $1 AND tick = $2', [scope, tick])).length;
  return known ? { tick, id } : null;
}

async function readChanges({ collection, userId, columns, from, upTo, limit }) {
  const { model } = COLLECTIONS[collection];
  const page = `(sync_tick, id::text COLLATE "C") > ($1, $2) AND sync_tick <= $3
    ORDER BY sync_tick, id::text COLLATE "C" LIMIT ${limit}`;
  const range = [from.tick, from.id, upTo];
  // Read before the table, so that a record that moves there meanwhile is seen twice rather than never.
  const staged = userId ? [] : await stagedChanges({ collection, columns, from, upTo, limit });
  const rows = await query(
    `SELECT ${columns ?? columnsOf(model)}, sync_tick FROM ${model.tableName} WHERE ${userId ? 'user_id = $4 AND' : ''} ${page}`,
    userId ? [...range, userId] : range,
  );
  const copies = TRIP_COLLECTIONS.includes(collection)
    ? await query(
        `SELECT ${columnsOf(model)}, copy.sync_tick FROM ${model.tableName} JOIN (
           SELECT id, sync_tick FROM sync_copies WHERE user_id = $4 AND section = $5 AND ${page}
         ) copy USING (id)`,
        [...range, userId, collection],
      )
    : [];
  const deletions = await query(
    `SELECT id, sync_tick, true AS deleted FROM sync_deletions WHERE scope = $4 AND section = $5 AND ${page}`,
    [...range, userId ?? collection, collection],
  );
  return [...staged, ...rows, ...copies, ...deletions].sort(
    (a, b) => a.sync_tick - b.sync_tick || compareText(a.id, b.id),
  );
}

/**
 * One page of what changed after `since`, up to the tick `upTo`. Where `since` is unknown the page
 * starts from the beginning and says `reset`, and the caller replaces what it holds. `columns` narrows the items.
 */
export async function changesSince({ collection, userId, since, upTo, columns }) {
  const { shownWhen, present = (rows) => rows } = COLLECTIONS[collection];
  const pageSize = PAGE_SIZES[collection] ?? PAGE_SIZES.usual;
  const from = since ? await locate(userId ?? collection, since) : START;
  const changes = await readChanges({ collection, userId, columns, from: from ?? START, upTo, limit: pageSize + 1 });
  const page = changes.slice(0, pageSize);
  const more = changes.length > pageSize;
  // While an import is being moved into place, a record can be there twice. The later one counts.
  const latest = [...new Map(page.map((change) => [change.id, change])).values()];
  const isGone = (change) => change.deleted || change[shownWhen] === false;
  // A first copy of public content needs no deletions. A visitor's device always does: it sends again any record
  // that the server neither holds nor lists as deleted.
  const listsDeletions = userId || (since && from);

  return {
    items: await present(
      latest.filter((change) => !isGone(change)).map(({ sync_tick: _, ...row }) => row),
      { userId },
    ),
    deleted: listsDeletions ? latest.filter(isGone).map(({ id }) => id) : [],
    cursor: more ? `${page.at(-1).sync_tick}.${page.at(-1).id}` : upTo,
    more,
    ...(!from && { reset: true }),
  };
}

export const ownChangesSince = async (collection, userId, since) =>
  changesSince({ collection, userId, since, upTo: await newestTick(userId) });
