import { createHash } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { signingKey } from '../config/secret.js';
import { columnsOf } from '../database/models.js';
import { prepared, query } from '../database/queries.js';
import { User } from '../models/user.model.js';
import { batched } from '../utils/batched.js';
import { ApiError } from '../utils/errors.js';

const LIFETIME = "interval '90 days'";

/** A hash of its id is all that is kept of a purged account, so that its devices can be told to erase their data. */
export const purgedHash = (userId) => createHash('sha256').update(userId).digest('hex');

/** A token has no expiry of its own: it names a session, which use renews and sign-out removes. */
export async function startSession(userId) {
  const [{ id }] = await query(
    `INSERT INTO sessions (user_id, expires_at) VALUES ($1, now() + ${LIFETIME}) RETURNING id`,
    [userId],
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

/** The user's row, with `session_id`, read afresh so that a sign-out or a lost role counts at once. */
export async function userOfToken(token) {
  const { sub, sid } = readToken(token);
  const user = await userOfSession(sid);
  if (!user) {
    const purged = await query('SELECT 1 FROM purged_accounts WHERE id_hash = $1', [purgedHash(sub)]);
    throw purged.length ? new ApiError(410, 'account_purged', 'This account has been deleted.') : signInNeeded();
  }
  if (user.renew) await query(`UPDATE sessions SET expires_at = now() + ${LIFETIME} WHERE id = $1`, [sid]);
  return user;
}

export const endSession = (id) => query('DELETE FROM sessions WHERE id = $1', [id]);
export const endOtherSessions = (user) =>
  query('DELETE FROM sessions WHERE user_id = $1 AND id <> $2', [user.id, user.session_id]);
