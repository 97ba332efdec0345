// Stored numbers become the ones that ring. One that cannot be read is kept as it is, for an editor to correct.
import { readPhone } from '#rules/common/phone.js';
import { query } from '../database/queries.js';

const COLUMNS = [
  ['places', 'phone'],
  ['embassies', 'phone'],
  ['embassies', 'emergency_phone'],
  ['notes', 'phone'],
  ['emergency_services', 'number'],
  // A place follows OpenStreetMap only while it agrees with its link.
  ['osm_links', "said->>'phone'", "said = jsonb_set(said::jsonb, '{phone}', to_jsonb(mended))::json"],
];

export async function up() {
  for (const [table, column, change = `${column} = mended`] of COLUMNS) {
    const rows = await query(`SELECT DISTINCT ${column} AS stored FROM ${table} WHERE ${column} IS NOT NULL`);
    const stored = rows.map((row) => row.stored);
    await query(
      `UPDATE ${table} SET ${change} FROM unnest($1::text[], $2::text[]) AS pair (stored, mended)
        WHERE ${column} = stored AND mended <> stored`,
      [stored, stored.map((number) => readPhone(number, 'QA') ?? number)],
    );
  }
}
