import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { settings } from '#backend/config/settings.js';
import { inScope, query } from '#backend/database/queries.js';
import { migrate } from '#backend/database/migrate.js';
import { OperatorError } from '#backend/utils/errors.js';
import { eraseUsers } from '../purge.service.js';
import { holdSecondFactors } from '../secondFactor.service.js';
import { reapplySharing, SHARING_TABLES } from '../trips/leaving.js';
import { prepareDataKey, rewrapDataKey } from '#backend/database/vault.js';
import { BACKUP_FORMAT } from './dump.js';
import { keyOfBackup, readLines, unzipped } from './file.js';
import { advanceSequences, dropEverything, listTables } from './tables.js';

const unreadable = (file) => (error) => {
  if (error instanceof OperatorError) throw error;
  throw new OperatorError(`${file} could not be read as a backup (${error.message}). Nothing was changed.`);
};

async function readHeader(lines) {
  const { value } = await lines.next();
  if (!value?.startsWith(`{"format":"${BACKUP_FORMAT}"`))
    throw new OperatorError('That file is not a backup that this release can read. Nothing was changed.');
  return JSON.parse(value);
}

/** Each change to content adds a row to `sync_ticks`. The starter content adds one a collection, so any more is an edit. */
async function holdsWork() {
  const [{ work }] = await query(
    'SELECT EXISTS (SELECT FROM users UNION SELECT FROM purged_accounts) OR (SELECT count(*) FROM sync_ticks) > (SELECT count(*) FROM seeded) AS work',
  );
  return work;
}

async function loadRows(lines) {
  const tables = new Map((await listTables()).map((table) => [table.name, table]));
  let whole = false;
  await query("SET LOCAL sync.paused = 'on'");
  for await (const line of lines) {
    whole = line === 'end';
    if (whole) continue;
    const { name, columns } = tables.get(line.split(' ', 1)[0]);
    await query(
      `INSERT INTO "${name}" (${columns}) OVERRIDING SYSTEM VALUE SELECT ${columns} FROM json_populate_recordset(NULL::"${name}", $1)`,
      [line.slice(name.length)],
    );
  }
  if (!whole) throw new OperatorError('The backup is cut short. Nothing was changed.');
  await query("SET LOCAL sync.paused = 'off'");
  await advanceSequences();
}

// What people have decided about their accounts since the backup is not undone by it: purges, deletion requests,
// passwords, second factors, roles, sign-outs, and who may read their trips.
const DECISIONS = ['purged_accounts', 'users', 'sessions', 'known_devices', ...SHARING_TABLES];

async function setDecisionsAside() {
  for (const table of DECISIONS)
    await query(`CREATE TEMPORARY TABLE present_${table} ON COMMIT DROP AS TABLE ${table}`);
}

async function reapplyDecisions(storeSecondFactors) {
  await query('INSERT INTO purged_accounts TABLE present_purged_accounts ON CONFLICT DO NOTHING');
  await query("UPDATE users SET role = 'visitor' WHERE role = 'editor'");
  await query(`UPDATE users SET (role, password_hash, deletion_requested_at, second_factor) =
    (p.role, p.password_hash, p.deletion_requested_at, NULL) FROM present_users p WHERE p.id = users.id`);
  await storeSecondFactors();
  await query(`DELETE FROM known_devices
    WHERE (user_id, device_hash) NOT IN (SELECT user_id, device_hash FROM present_known_devices)`);
  await query('DELETE FROM sessions WHERE NOT EXISTS (SELECT FROM present_sessions p WHERE p.id = sessions.id)');
  await query(`INSERT INTO sessions SELECT p.* FROM present_sessions p JOIN users ON users.id = p.user_id
    ON CONFLICT (id) DO UPDATE SET expires_at = excluded.expires_at`);
  await query('UPDATE sessions SET pending_factor = NULL WHERE pending_factor IS NOT NULL');
  await reapplySharing();
  const purged = await query(
    "SELECT id, email FROM users JOIN purged_accounts ON id_hash = encode(sha256(convert_to(id::text, 'UTF8')), 'hex')",
  );
  if (purged.length) await eraseUsers(purged);
  return purged.length;
}

async function replaceData(lines, { replace, key, refuseFile }) {
  const { migrations, taken_at } = await readHeader(lines).catch(refuseFile);
  return inScope('migrations', async () => {
    await query(`LOCK TABLE ${DECISIONS}`);
    const inUse = await holdsWork();
    if (inUse && !replace)
      throw new OperatorError('This database holds data, which a restore would replace. Add --replace to go ahead.');
    await setDecisionsAside();
    const storeSecondFactors = await holdSecondFactors();
    await dropEverything();
    await migrate(migrations);
    await loadRows(lines).catch(refuseFile);
    await rewrapDataKey(key, settings.dataKey);
    await migrate();
    await prepareDataKey();
    await query('DELETE FROM sign_in_codes');
    return { takenAt: taken_at, leftOut: inUse ? await reapplyDecisions(storeSecondFactors) : 0 };
  });
}

/** The key that opens a backup. It needs no database, so a wrong key can be refused before one is made. */
export const findBackupKey = (file, keys) => keyOfBackup(file, keys).catch(unreadable(file));

/** Replaces all data with a backup's, in one transaction, and brings an earlier release's up to date. */
export async function restoreBackup(file, { replace, oldKey }) {
  const key = await findBackupKey(file, { dataKey: settings.dataKey, oldKey });
  const refuseFile = unreadable(file);
  // gzip's checksum comes last, so the file is read through once before a running server is made to wait.
  await finished(Readable.from(unzipped(file, key)).resume()).catch(refuseFile);
  const lines = readLines(file, key);
  return replaceData(lines, { replace, key, refuseFile }).finally(() => lines.return());
}
