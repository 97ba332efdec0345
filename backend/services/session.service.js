import { createHash } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { signingKey } from '../config/secret.js';
import { columnsOf } from '../database/models.js';
import { prepared, query } from '../database/queries.js';
import { secondFactorState, User } from '../models/user.model.js';
import { batched } from '../utils/batched.js';
import { ApiError, notFound } from '../utils/errors.js';

const LIFETIME = "interval '90 days'";

/** A hash of its id is all that is kept of a purged account, so that its devices can be told to erase their data. */
export const purgedHash = (userId) => createHash('sha256').update(userId).digest('hex');

/** A token has no expiry of its own: it names a session, which use renews and sign-out removes. */
export async function startSession(userId, { deviceHash, deviceName, byCode = false } = {}) {
  const [{ id }] = await query(
    `INSERT INTO sessions (user_id, expires_at, device_hash, device_name, code_used_at)
     VALUES ($1, now() + ${LIFETIME}, $2, $3, CASE WHEN $4 THEN now() END) RETURNING id`,
    [userId, deviceHash || null, deviceName ?? null, byCode],
  );
  return jwt.sign({ sub: userId, sid: id }, signingKey());
}

export const signInNeeded = () => new ApiError(401, 'sign_in_needed', 'Sign in to continue.');

function readToken(token) {
  try {
    return jwt.verify(token, signingKey(), { algorithms: ['HS256'] });
  } catch {
    throw signInNeeded();
  }
}

const userOfSession = batched(async (ids) => {
  const users = await prepared(
    `SELECT ${columnsOf(User, 'users.')}, sessions.id AS session_id, expires_at < now() + ${LIFETIME} - interval '1 day' AS renew
     FROM sessions JOIN users ON users.id = user_id WHERE sessions.id = ANY ($1) AND expires_at > now()`,
    [ids],
  );
  return new Map(users.map((user) => [user.session_id, user]));
});

/**
 * The user's row, with `session_id`, read afresh so that a sign-out or a lost role counts at once. An editor who must
 * still set up a second factor has the `role` of a visitor, so that no check of the role can let them through.
 */
export async function userOfToken(token) {
  const { sub, sid } = readToken(token);
  const user = await userOfSession(sid);
  if (!user) {
    const purged = await query('SELECT 1 FROM purged_accounts WHERE id_hash = $1', [purgedHash(sub)]);
    throw purged.length ? new ApiError(410, 'account_purged', 'This account has been deleted.') : signInNeeded();
  }
  if (user.renew) await query(`UPDATE sessions SET expires_at = now() + ${LIFETIME} WHERE id = $1`, [sid]);
  return secondFactorState(user) === 'needed' ? { ...user, role: 'visitor', withheld_role: user.role } : user;
}

export const endSession = (id) => query('DELETE FROM sessions WHERE id = $1', [id]);

/** Also forgets the other devices, so that one that was stolen keeps no guesses of its own. */
export async function endOtherSessions({ id, session_id }) {
  await query('DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2', [id, session_id]);
  await query(
    `DELETE FROM known_devices known WHERE user_id = $1
       AND NOT EXISTS (SELECT FROM sessions WHERE user_id = $1 AND device_hash = known.device_hash)`,
    [id],
  );
}

/** This one first. `used_at` is right to within a day, since a session is renewed once a day. */
export const listSessions = (user) =>
  query(
    `SELECT id, device_name, created_at, expires_at - ${LIFETIME} AS used_at, id = $2 AS current
     FROM sessions WHERE user_id = $1 AND expires_at > now() ORDER BY current DESC, expires_at DESC`,
    [user.id, user.session_id],
  );

export async function endListedSession(user, id) {
  const ended = await query(
    `WITH ended AS (DELETE FROM sessions WHERE user_id = $1 AND id = $2 RETURNING device_hash),
     forgotten AS (DELETE FROM known_devices WHERE user_id = $1 AND device_hash IN (TABLE ended))
     TABLE ended`,
    [user.id, id],
  );
  if (!ended.length) throw notFound('device');
}
