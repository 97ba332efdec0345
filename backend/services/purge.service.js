import { GRACE_DAYS } from '#rules/account/deletion.js';
import { keyedHash } from '../config/secret.js';
import { inTransaction, query } from '../database/queries.js';
import { removeLocalMail } from './messages/localMail.js';
import { purgedHash } from './session.service.js';
import { lockCircle } from './trips/circle.js';
import { leaveSharedTrips } from './trips/leaving.js';

const USERS_AT_A_TIME = 100;

const removeDevices = (ids) =>
  query(
    `WITH removed AS (
       DELETE FROM push_tokens WHERE session_id IN (SELECT id FROM sessions WHERE user_id = ANY ($1)) RETURNING token
     ) DELETE FROM push_deliveries WHERE token IN (SELECT token FROM removed)`,
    [ids],
  );

async function removeByAddress(emails) {
  await query('DELETE FROM sign_in_codes WHERE email = ANY ($1)', [emails]);
  await query('DELETE FROM queued_mail WHERE recipient = ANY ($1)', [emails]);
  await query("DELETE FROM rate_limits WHERE split_part(key, ':', 2) = ANY ($1)", [
    emails.map((email) => keyedHash(email)),
  ]);
  // The files go before the commit. After it the addresses are gone, so a crash would leave their files for ever.
  await removeLocalMail(emails);
}

/** Removes everything of these people, each `{id, email}`, and keeps only a hash of each id. It joins an open transaction. */
export const eraseUsers = (users) =>
  inTransaction(async () => {
    if (!users.length) return;
    const ids = users.map(({ id }) => id).sort();
    await lockCircle(ids);
    await leaveSharedTrips(ids);
    await removeDevices(ids);

    // Their records go by cascade. The sync triggers are paused, or they would log each deletion under the user's id.
    const [{ paused }] = await query("SELECT coalesce(current_setting('sync.paused', true), '') AS paused");
    await query("SELECT set_config('sync.paused', 'on', true)");
    await query('DELETE FROM users WHERE id = ANY ($1)', [ids]);
    await query("SELECT set_config('sync.paused', $1, true)", [paused]);
    await query('DELETE FROM sync_deletions WHERE scope = ANY ($1)', [ids]);
    await query('DELETE FROM sync_ticks WHERE scope = ANY ($1)', [ids]);

    await query('INSERT INTO purged_accounts SELECT unnest($1::text[]) ON CONFLICT DO NOTHING', [ids.map(purgedHash)]);
    await removeByAddress(users.map(({ email }) => email));
  });

const DUE = `deletion_requested_at <= now() - interval '${GRACE_DAYS * 24} hours'`;

/** Erases every account whose time for cancelling has passed, and resolves to their number. */
export async function purgeDueAccounts(signal) {
  let purged = 0;
  while (!signal?.aborted) {
    const ids = (await query(`SELECT id FROM users WHERE ${DUE} ORDER BY id LIMIT ${USERS_AT_A_TIME}`)).map(
      ({ id }) => id,
    );
    if (!ids.length) break;
    purged += await inTransaction(async () => {
      // Looked at again under the locks, since a cancellation may have come in its last moment.
      await lockCircle(ids);
      const users = await query(`SELECT id, email FROM users WHERE id = ANY ($1) AND ${DUE}`, [ids]);
      await eraseUsers(users);
      return users.length;
    });
  }
  return purged;
}
