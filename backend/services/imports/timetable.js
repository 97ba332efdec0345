// A feed in the database. Each staged page is one whole part of it.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { query } from '#backend/database/queries.js';

const PARTS_PER_READ = 8;

/** A feed's rows, with their data as text, read a few at a time so that other requests get their turn. */
export async function heldFeed({ name }) {
  const held = [];
  for (let more = true; more; await nextTurn()) {
    const page = await query(
      'SELECT id, feed, data::text FROM transit_parts WHERE feed = $1 AND id > $2 ORDER BY id LIMIT $3',
      [name, held.at(-1)?.id ?? '', PARTS_PER_READ],
    );
    held.push(...page);
    more = page.length === PARTS_PER_READ;
  }
  return { held };
}

export async function switchOnFeed({ batch, name, removedIds }) {
  await query('DELETE FROM transit_parts WHERE id = ANY ($1)', [removedIds]);
  await query(
    `INSERT INTO transit_parts (id, feed, data) SELECT last_id, $2, items FROM import_pages WHERE batch = $1
      ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
    [batch, name],
  );
}

export const describeFeed = ({ name, unchanged, stops, lines, days }) => [
  ...Object.entries({ stops, lines }).map(
    ([part, { total, added, changed, removed }]) =>
      `${part}: ${total} total, ${added} added, ${changed} changed, ${removed} removed`,
  ),
  ...Object.entries(days).map(([type, { date, trips }]) => `${type} (${date}): ${trips} trips`),
  ...(unchanged ? [`The feed "${name}" is the same already.`] : []),
];
