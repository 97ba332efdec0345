import { setImmediate as nextTurn } from 'node:timers/promises';
import { discardEmbeddedLeftovers, embedded } from '../database/connection.js';
import { personalTables } from '../database/personalTables.js';
import { query } from '../database/queries.js';

/** Too large to rewrite while requests wait. Their files are lost with their application's key (see `fileVaultOf`). */
const UNDER_FILE_KEYS = ['permit_documents', 'permit_pdfs'];

/** Rids the embedded database's files of deleted rows, which otherwise lie there until their space is used again. */
export async function scrubEmbedded() {
  if (!embedded) return;
  const written = await query('SELECT name FROM unnest($1::text[]) AS name WHERE pg_relation_size(name) > 0', [
    [...(await personalTables()).filter((name) => !UNDER_FILE_KEYS.includes(name)), 'data_key', 'pg_statistic'],
  ]);
  for (const { name } of written) {
    await query(`VACUUM FULL ${name}`);
    await nextTurn();
  }
  await discardEmbeddedLeftovers();
}
