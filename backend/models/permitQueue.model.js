// Editors see only submitted applications. A search needs no test for that, since no other has `search_words`.
import { joinCursor, QUEUE_FILTERS, QUEUE_ORDERS, splitCursor } from '#rules/permit/queue.js';
import { columnsOf } from '../database/models.js';
import { query } from '../database/queries.js';
import { PermitApplication } from './permit.model.js';

/** PostgreSQL's text query for "every word of either phrase, as a prefix". Words hold no punctuation to escape. */
const asTextQuery = (phrases) => phrases.map((words) => words.map((word) => `'${word}':*`).join(' & ')).join(' | ');

// Materialised, or the planner may walk the whole queue in order and test each row.
const matches = (parameter) => `WITH matches AS MATERIALIZED (
  SELECT id, state, submitted_at, arrival_date FROM permit_applications
  WHERE search_words @@ search_form(${parameter})::tsquery)`;

/** `[{state, total}]`, of the matches where there is a search. */
export const countByState = ({ phrases }) =>
  phrases
    ? query(`${matches('$1')} SELECT state, count(*)::int AS total FROM matches GROUP BY state`, [asTextQuery(phrases)])
    : query(
        'SELECT state, count(*)::int AS total FROM permit_applications WHERE submitted_at IS NOT NULL GROUP BY state',
      );

/** Up to `size` applications after `cursor`, and the cursor of the next page if there is one. */
export async function readPage({ filter, order, phrases }, cursor, size) {
  const { field, descending } = QUEUE_ORDERS[order];
  const values = [];
  const bind = (value) => `$${values.push(value)}`;
  const after = cursor ? `AND (${field}, id) ${descending ? '<' : '>'} (${splitCursor(cursor).map(bind)})` : '';
  const inOrder = `ORDER BY ${[field, 'id'].map((column) => (descending ? `${column} DESC` : column))}`;
  const firstRows = `${inOrder} LIMIT ${size + 1}`;

  // Each state is read from its own stretch of an index, so a page costs the same however long the queue is.
  const rows = await query(
    `${phrases ? matches(bind(asTextQuery(phrases))) : ''}
     SELECT ${columnsOf(PermitApplication)}, to_json(${field}) AS position FROM permit_applications
     WHERE id = ANY (ARRAY(
       SELECT id FROM unnest(${bind(QUEUE_FILTERS[filter])}::text[]) AS wanted, LATERAL (
         SELECT id, ${field} FROM ${phrases ? 'matches' : 'permit_applications'}
         WHERE state = wanted AND submitted_at IS NOT NULL ${after} ${firstRows}
       ) AS heads ${firstRows}
     )) ${inOrder}`,
    values,
  );
  return {
    items: rows.slice(0, size).map(({ position: _, ...item }) => item),
    cursor: rows.length > size ? joinCursor(rows[size - 1].position, rows[size - 1].id) : null,
  };
}
