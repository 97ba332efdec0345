// The embedded database does one thing at a time, so a large table cannot be written in one transaction. Instead its
// staged pages all get a sync tick at once, and from then on the import has happened: sync reads the pages together
// with the table, while they are moved into it one by one, by this process or, after a crash, by the next.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { STAGED_PAGE_SIZE } from '#rules/content/imports.js';
import { columnsOf } from '#backend/database/models.js';
import { inScope, query } from '#backend/database/queries.js';
import { COLLECTIONS } from '../sync/collections.js';

const NEXT_PAGE = `SELECT batch, number, last_id FROM import_pages
  WHERE section = $1 AND sync_tick IS NOT NULL AND ($2::text IS NULL OR last_id >= $2) ORDER BY number LIMIT 1`;
const THAT_PAGE = 'batch = $1 AND number = $2';

async function writeRecords(collection, page) {
  const { model } = COLLECTIONS[collection];
  const columns = columnsOf(model);
  // Phones may have read these rows from the page already, so the trigger must not give them another tick or version.
  await query("SELECT set_config('sync.paused', 'on', true)");
  await query(
    `WITH written AS (
      INSERT INTO ${model.tableName} (${columns}, sync_tick)
      SELECT ${columnsOf(model, 'item.')}, import_pages.sync_tick
        FROM import_pages, json_populate_recordset(null::${model.tableName}, items) AS item WHERE ${THAT_PAGE}
      ON CONFLICT (id) DO UPDATE SET (${columns}, sync_tick) = (${columnsOf(model, 'excluded.')}, excluded.sync_tick)
      RETURNING id::text)
    DELETE FROM sync_deletions WHERE scope = $3 AND section = $3 AND id = ANY (ARRAY(SELECT id FROM written))`,
    [...page, collection],
  );
  await query("SELECT set_config('sync.paused', 'off', true)");
}

const writeLinks = (_collection, page) =>
  query(
    `INSERT INTO osm_links SELECT link.* FROM import_pages, json_populate_recordset(null::osm_links, items) AS link
      WHERE ${THAT_PAGE} ON CONFLICT (id) DO UPDATE SET element = excluded.element, said = excluded.said`,
    page,
  );

/** Moves the collection's next page into its table, or the page that may hold `id`. False when there is none. */
export const movePage = (collection, id = null) =>
  inScope(collection, async () => {
    const [next] = await query(NEXT_PAGE, [collection, id]);
    if (!next) return false;
    const page = [next.batch, next.number];
    await (next.last_id ? writeRecords : writeLinks)(collection, page);
    await query(`DELETE FROM import_pages WHERE ${THAT_PAGE}`, page);
    return true;
  });

export async function moveAllPages(collection, signal) {
  while (!signal?.aborted && (await movePage(collection))) await nextTurn();
}

export async function switchOnRecords({ kind, batch }) {
  await query('UPDATE import_pages SET sync_tick = (SELECT sync_tick($2)) WHERE batch = $1', [batch, kind]);
  // Embassies and entry rules fit one page, so no editor can take a country between the switch and the move.
  await movePage(kind);
}

/** For sync: the records still in pages whose tick is after `from` and at most `upTo`. Pages are read whole, so it may exceed `limit`. */
export function stagedChanges({ collection, columns, from, upTo, limit }) {
  const { model } = COLLECTIONS[collection];
  return query(
    `SELECT ${columns ?? columnsOf(model)}, tick AS sync_tick
      FROM (SELECT items, sync_tick AS tick FROM import_pages
            WHERE section = $4 AND last_id IS NOT NULL AND (sync_tick, last_id) > ($1, $2) AND sync_tick <= $3
            ORDER BY number LIMIT ${Math.ceil(limit / STAGED_PAGE_SIZE) + 1}) AS page,
        json_populate_recordset(null::${model.tableName}, items)
      WHERE (tick, id::text COLLATE "C") > ($1, $2)`,
    [from.tick, from.id, upTo, collection],
  );
}
