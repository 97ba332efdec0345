// A database with the tables and rows of release 1.0.0, for tests of the upgrade.
import fs from 'node:fs';
import { migrate } from '#backend/database/migrate.js';
import { query } from '#backend/database/queries.js';
import { readSettings } from '#backend/config/settings.js';
import { closeDatabase, openDatabase } from '#backend/database/connection.js';

const { migrations } = JSON.parse(fs.readFileSync(new URL('./released/1.0.0/database.json', import.meta.url)));

/** Runs `work` with the database of `env` open in this process, and not migrated. */
export async function withDatabase(env, work) {
  await openDatabase(readSettings(env));
  return work().finally(closeDatabase);
}

/** `applications` are as `nthApplication` gives them, each with its owner's `email` and its `pdf`. */
export const fillAsReleased = (env, applications) =>
  withDatabase(env, async () => {
    await migrate(Object.keys(migrations));
    const columns = Object.keys(applications[0]).filter((name) => !['email', 'pdf'].includes(name));
    const rows = [JSON.stringify(applications.map((one) => ({ ...one, pdf: one.pdf.toString('hex') })))];
    const from = 'FROM json_to_recordset($1) AS (id uuid, email text, pdf text, surname text, passport_number text)';
    await query(`INSERT INTO users (id, email) SELECT id, email ${from}`, rows);
    await query(
      `INSERT INTO permit_applications (${columns}) SELECT ${columns} FROM json_populate_recordset(NULL::permit_applications, $1)`,
      rows,
    );
    await query(`INSERT INTO permit_pdfs SELECT id, decode(pdf, 'hex') ${from}`, rows);
    await query(
      `INSERT INTO idempotency_keys SELECT id, 'submit', json_build_object('id', id, 'surname', surname, 'passport_number', passport_number) ${from}`,
      rows,
    );
    // 1.0.0 kept statistics of every column.
    for (const [table, column] of [
      ['users', 'email'],
      ['permit_applications', 'surname'],
      ['permit_applications', 'passport_number'],
    ])
      await query(`ALTER TABLE ${table} ALTER ${column} SET STATISTICS -1`);
    await query('ANALYZE');
  });
