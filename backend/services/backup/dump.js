// A backup's lines: a JSON header; then `<table> <JSON list of rows>` for each batch; then `end`.
// PostgreSQL writes and reads the rows' JSON itself, so no number or date passes through JavaScript.
import { appliedMigrations } from '#backend/database/migrate.js';
import { inTransaction, query } from '#backend/database/queries.js';
import { writeLines } from './file.js';
import { listTables } from './tables.js';

export const BACKUP_FORMAT = 'visitor-companion-backup/1';

const BATCH_ROWS = 200;
const BATCH_BYTES = 2 ** 21;

async function rowsInBatch({ name, file_columns }) {
  if (!file_columns.length) return BATCH_ROWS;
  const size = file_columns.map((column) => `coalesce(octet_length(${column}), 0)`).join(' + ');
  const [{ largest }] = await query(`SELECT max(${size}) AS largest FROM "${name}"`);
  return Math.min(BATCH_ROWS, Math.ceil(BATCH_BYTES / largest));
}

async function* lines() {
  yield `${JSON.stringify({ format: BACKUP_FORMAT, taken_at: new Date(), migrations: await appliedMigrations() })}\n`;
  for (const table of await listTables()) {
    const fetch = `FETCH ${await rowsInBatch(table)} FROM dump`;
    await query(`DECLARE dump NO SCROLL CURSOR FOR SELECT to_json(t)::text AS json FROM "${table.name}" t`);
    for (let rows; (rows = await query(fetch)).length;) {
      // A json column keeps its own line breaks, which are only ever white space.
      yield `${table.name} [${rows.map(({ json }) => json.replace(/[\r\n]/g, ' '))}]\n`;
    }
    await query('CLOSE dump');
  }
  yield 'end\n';
}

/** Writes every table of the open database as it stood at one moment. */
export const dumpTables = (file, key) =>
  inTransaction(async () => {
    await query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    await writeLines(file, lines(), key);
  });
