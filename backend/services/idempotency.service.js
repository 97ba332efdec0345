import { inScope, query } from '../database/connection.js';

/**
 * Runs `write` and records its answer in one transaction. A key seen before gets that answer again.
 * Keys do not expire, since a phone may be away for any length of time.
 */
export const applyOnce = (userId, key, write) =>
  inScope(userId, async () => {
    const [seen] = await query('SELECT answer FROM idempotency_keys WHERE user_id = $1 AND key = $2', [userId, key]);
    if (seen) return seen.answer ?? undefined;
    const answer = await write();
    await query('INSERT INTO idempotency_keys VALUES ($1, $2, $3)', [userId, key, JSON.stringify(answer ?? null)]);
    return answer;
  });
