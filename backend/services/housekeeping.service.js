import { setImmediate as nextTurn } from 'node:timers/promises';
import { checkpointEmbedded, embedded } from '../database/connection.js';
import { query } from '../database/queries.js';
import { forgetUnusedDevices } from './knownDevices.service.js';

export async function tidyDatabase() {
  await query('DELETE FROM sessions WHERE expires_at < now()');
  await query('DELETE FROM sign_in_codes WHERE expires_at < now()');
  await query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
  await forgetUnusedDevices();
  if (!embedded) return;
  // The embedded database has no background workers. A table at a time lets requests in between.
  for (const { name } of await query(
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'",
  )) {
    await query(`VACUUM ANALYZE ${name}`);
    await nextTurn();
  }
  await checkpointEmbedded();
}
