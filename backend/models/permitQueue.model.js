// Editors see only submitted applications, and no other has `search_words` or `passport_hashes`.
import { joinCursor, QUEUE_FILTERS, QUEUE_ORDERS, splitCursor, WAITING_STATES } from '#rules/permit/queue.js';
import { travellersOf } from '#rules/permit/travellers.js';
import { columnsOf } from '../database/models.js';
import { prepared, query } from '../database/queries.js';
import { openVault } from '../database/vault.js';
import { inClear, PermitApplication } from './permit.model.js';
import { hashesOfTyped, passportHash, passportHashes } from './sealedAnswers.js';

/** Gives each value a `$n`, and collects them in its `values`. */
export function binder() {
  const bind = (value) => `$${bind.values.push(value)}`;
  return Object.assign(bind, { values: [] });
}

/** The SQL test for "every word of either phrase, as a prefix", or for the applicant's address. */
export function isMatch(vault, { phrases, email }, bind) {
  if (email) return `submitted_at IS NOT NULL AND user_id = (SELECT id FROM users WHERE email = ${bind(email)})`;
  const hasWord = (word) => `search_words && ${bind(hashesOfTyped(vault, word))}::bigint[]`;
  return phrases.map((words) => words.map(hasWord).join(' AND ') || 'false').join(' OR ');
}

// Materialised, or the planner may walk the whole queue in order and test each row.
const matches = (...search) => `WITH matches AS MATERIALIZED (
  SELECT id, state, submitted_at, arrival_date FROM permit_applications WHERE ${isMatch(...search)})`;

const totalsOf = (source, sum) =>
  `SELECT coalesce(json_agg(counted), '[]') AS totals FROM (SELECT state, ${sum} AS total FROM ${source} GROUP BY state) AS counted`;

const IS_WAITING = `state IN (${WAITING_STATES.map((state) => `'${state}'`)})`;

/** Each application with `same_passport`: `{id, reference, traveller_id}` for each other waiting one that holds that traveller's passport. */
export async function withSamePassport(applications) {
  const vault = await openVault();
  const hashes = applications.map((application) => passportHashes(vault, application));
  // Materialised, so that the hashes' index is used whatever the planner guesses of them.
  const holders = await prepared(
    `WITH holders AS MATERIALIZED (
       SELECT id, reference, state, passport_hashes FROM permit_applications WHERE passport_hashes && $1::bigint[]
     ) SELECT id, reference, passport_hashes::text[] AS hashes FROM holders WHERE ${IS_WAITING} ORDER BY reference`,
    [hashes.flat()],
  );
  return applications.map((application, at) => ({
    ...application,
    same_passport: travellersOf(application).flatMap((traveller, index) =>
      holders
        .filter((other) => other.id !== application.id && other.hashes.includes(hashes[at][index]))
        .map(({ id, reference }) => ({ id, reference, traveller_id: traveller.id })),
    ),
  }));
}

/** The submitted applications, oldest first, in which some traveller has one of these passport numbers. */
export async function applicationsWithPassports(numbers) {
  const vault = await openVault();
  const rows = await query(
    `SELECT ${columnsOf(PermitApplication)} FROM permit_applications WHERE passport_hashes && $1::bigint[]
     ORDER BY submitted_at, id`,
    [numbers.map((number) => passportHash(vault, number))],
  );
  return inClear(rows, vault);
}

/**
 * Up to `size` applications after `cursor`, the cursor of the next page if there is one, and the `totals`,
 * `[{state, total}]`, of all that match.
 */
export async function readPage(selection, cursor, size) {
  const { filter, order, phrases } = selection;
  const vault = await openVault();
  const { field, descending } = QUEUE_ORDERS[order];
  const bind = binder();
  const after = cursor ? `AND (${field}, id) ${descending ? '<' : '>'} (${splitCursor(cursor).map(bind)})` : '';
  const inOrder = `ORDER BY ${[field, 'id'].map((column) => (descending ? `${column} DESC` : column))}`;
  const firstRows = `${inOrder} LIMIT ${size + 1}`;

  // Each state is read from its own stretch of an index, so a page costs the same however long the queue is.
  const found = await query(
    `${phrases ? matches(vault, selection, bind) : ''}
     SELECT * FROM (${phrases ? totalsOf('matches', 'count(*)') : totalsOf('permit_tallies', 'sum(total)')}) AS counts
     LEFT JOIN (SELECT ${columnsOf(PermitApplication)}, to_json(${field}) AS position FROM permit_applications
     WHERE id = ANY (ARRAY(
       SELECT id FROM unnest(${bind(QUEUE_FILTERS[filter])}::text[]) AS wanted, LATERAL (
         SELECT id, ${field} FROM ${phrases ? 'matches' : 'permit_applications'}
         WHERE state = wanted AND submitted_at IS NOT NULL ${after} ${firstRows}
       ) AS heads ${firstRows}
     ))) AS page ON true ${inOrder}`,
    bind.values,
  );
  const rows = found.filter(({ id }) => id);
  return {
    totals: found[0].totals,
    items: await inClear(
      rows.slice(0, size).map(({ position: _, totals: _totals, ...item }) => item),
      vault,
    ),
    cursor: rows.length > size ? joinCursor(rows[size - 1].position, rows[size - 1].id) : null,
  };
}
