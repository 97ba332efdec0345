// The app makes a random `device` secret once, and sends it when signing in. A device that has signed in to an account
// has limits of its own there, which no stranger can use up.
import { createHash } from 'node:crypto';
import { query } from '../database/queries.js';

/**
 * Who is trying to get in: `{email, deviceHash, limitKey}`. The hash differs between accounts, so it links none to
 * another, and is empty where no device is named. All unknown devices share the address as their `limitKey`.
 */
export async function identifyCaller(email, device) {
  const deviceHash = device ? createHash('sha256').update(`${email} ${device}`).digest('base64url') : '';
  const known = await query(
    'SELECT 1 FROM known_devices JOIN users ON users.id = user_id WHERE email = $1 AND device_hash = $2',
    [email, deviceHash],
  );
  return { email, deviceHash, limitKey: known.length ? deviceHash : email };
}

export const rememberDevice = (userId, deviceHash) =>
  query(
    'INSERT INTO known_devices VALUES ($1, $2) ON CONFLICT (user_id, device_hash) DO UPDATE SET signed_in_at = now()',
    [userId, deviceHash],
  );

export const forgetUnusedDevices = () =>
  query(
    `DELETE FROM known_devices known WHERE signed_in_at < now() - interval '1 year'
       AND NOT EXISTS (SELECT FROM sessions WHERE user_id = known.user_id AND device_hash = known.device_hash)`,
  );
