// A backup is gzipped lines: a JSON header; then `<table> <JSON list of rows>` for each batch; then `end`.
// PostgreSQL writes and reads the rows' JSON itself, so no number or date passes through JavaScript.
import fs from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { inTransaction, query } from '#backend/database/queries.js';
import { appliedMigrations } from '#backend/database/migrate.js';
import { OperatorError } from '#backend/utils/errors.js';
import { writeWhole } from '#backend/utils/workFiles.js';
import { listTables } from './tables.js';

export const BACKUP_FORMAT = 'visitor-companion-backup/1';

async function* lines() {
  yield `${JSON.stringify({ format: BACKUP_FORMAT, taken_at: new Date(), migrations: await appliedMigrations() })}\n`;
  for (const { name, holds_files } of await listTables()) {
    await query(`DECLARE dump NO SCROLL CURSOR FOR SELECT to_json(t)::text AS json FROM "${name}" t`);
    for (let rows; (rows = await query(`FETCH ${holds_files ? 2 : 200} FROM dump`)).length;) {
      // A json column keeps its own line breaks, which are only ever white space.
      yield `${name} [${rows.map(({ json }) => json.replace(/[\r\n]/g, ' '))}]\n`;
    }
    await query('CLOSE dump');
  }
  yield 'end\n';
}

/** Writes every table as it stood at one moment. The file appears only once it is whole. */
export async function writeBackup(file) {
  if (fs.existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
  const write = (draft) =>
    inTransaction(async () => {
      await query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
      await pipeline(lines, createGzip(), fs.createWriteStream(draft, { mode: 0o600, flush: true }));
    });
  await writeWhole(file, write).catch((error) => {
    throw error.syscall ? new OperatorError(`${file} could not be written (${error.code}).`) : error;
  });
}
