// The embedded database does one thing at a time, so a large import cannot be one transaction. Its pages are staged,
// and one short transaction gives them all a tick. From then on the import has happened: sync reads the pages together
// with the table, and they are moved into it one by one, by this process or, after a crash, by the next.
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { columnsOf } from '#backend/database/models.js';
import { inScope, query } from '#backend/database/queries.js';
import { COLLECTIONS } from '../sync/collections.js';

export const STAGED_PAGE_SIZE = 250;

const NEXT_PAGE = `SELECT batch, number, last_id FROM import_pages
  WHERE section = $1 AND sync_tick IS NOT NULL AND ($2::text IS NULL OR last_id >= $2) ORDER BY number LIMIT 1`;
const THAT_PAGE = 'batch = $1 AND number = $2';

async function writeRecords(section, page) {
  const { model } = COLLECTIONS[section];
  const columns = columnsOf(model);
  // The rows keep the import's tick, and the versions that phones may have read already.
  await query("SELECT set_config('sync.paused', 'on', true)");
  await query(
    `WITH written AS (
      INSERT INTO ${model.tableName} (${columns}, sync_tick)
      SELECT ${columnsOf(model, 'item.')}, import_pages.sync_tick
        FROM import_pages, json_populate_recordset(null::${model.tableName}, items) AS item WHERE ${THAT_PAGE}
      ON CONFLICT (id) DO UPDATE SET (${columns}, sync_tick) = (${columnsOf(model, 'excluded.')}, excluded.sync_tick)
      RETURNING id::text)
    DELETE FROM sync_deletions WHERE scope = $3 AND section = $3 AND id = ANY (ARRAY(SELECT id FROM written))`,
    [...page, section],
  );
  await query("SELECT set_config('sync.paused', 'off', true)");
}

const writeLinks = (_section, page) =>
  query(
    `INSERT INTO osm_links SELECT link.* FROM import_pages, json_populate_recordset(null::osm_links, items) AS link
      WHERE ${THAT_PAGE} ON CONFLICT (id) DO UPDATE SET element = excluded.element, said = excluded.said`,
    page,
  );

/** Moves the section's next page into its table, or the page that may hold `id`. False when there is none. */
export const movePage = (section, id = null) =>
  inScope(section, async () => {
    const [next] = await query(NEXT_PAGE, [section, id]);
    if (!next) return false;
    const page = [next.batch, next.number];
    await (next.last_id ? writeRecords : writeLinks)(section, page);
    await query(`DELETE FROM import_pages WHERE ${THAT_PAGE}`, page);
    return true;
  });

export async function moveAllPages(section, signal) {
  while (!signal?.aborted && (await movePage(section))) await nextTurn();
}

/** Writes all of `pages`, or none and gives false where `isCurrent()`, asked under the section's lock, says no. */
export async function commitPages(section, pages, isCurrent) {
  const batch = randomUUID();
  try {
    for (const [number, { lastId, items }] of pages.entries()) {
      await query('INSERT INTO import_pages VALUES ($1, $2, $3, $4, $5)', [
        batch,
        number,
        section,
        lastId,
        Buffer.from(items).toString(),
      ]);
      await nextTurn();
    }
    return await inScope(section, async () => {
      if (!(await isCurrent())) return false;
      await query('UPDATE import_pages SET sync_tick = (SELECT sync_tick($2)) WHERE batch = $1', [batch, section]);
      // Embassies fit one page, so no editor can take a country between the switch and the move.
      return movePage(section);
    });
  } finally {
    await query('DELETE FROM import_pages WHERE batch = $1 AND sync_tick IS NULL', [batch]);
  }
}

/** Left by a server that stopped before the switch. */
export const dropAbandonedPages = () =>
  query("DELETE FROM import_pages WHERE sync_tick IS NULL AND created_at < now() - interval '1 day'");

/** For sync: at least `limit` of the records that are still in pages, if there are so many, after `from` up to a tick. */
export function stagedChanges({ section, columns, from, upTo, limit }) {
  const { model } = COLLECTIONS[section];
  return query(
    `SELECT ${columns ?? columnsOf(model)}, tick AS sync_tick
      FROM (SELECT items, sync_tick AS tick FROM import_pages
            WHERE section = $4 AND last_id IS NOT NULL AND (sync_tick, last_id) > ($1, $2) AND sync_tick <= $3
            ORDER BY number LIMIT ${Math.ceil(limit / STAGED_PAGE_SIZE) + 1}) AS page,
        json_populate_recordset(null::${model.tableName}, items)
      WHERE (tick, id::text COLLATE "C") > ($1, $2)`,
    [from.tick, from.id, upTo, section],
  );
}
