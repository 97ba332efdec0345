import { inScope, prepared } from '../database/connection.js';

export const recordedAnswer = async (userId, key) =>
  (await prepared('SELECT answer FROM idempotency_keys WHERE user_id = $1 AND key = $2', [userId, key]))[0];

/**
 * Runs `write` and records its answer in one transaction. A key seen before gets that answer again.
 * Keys do not expire, since a phone may be away for any length of time.
 */
export const applyOnce = (userId, key, write) =>
  inScope(userId, async () => {
    const seen = await recordedAnswer(userId, key);
    if (seen) return seen.answer ?? undefined;
    const answer = await write();
    await prepared('INSERT INTO idempotency_keys VALUES ($1, $2, $3)', [userId, key, JSON.stringify(answer ?? null)]);
    return answer;
  });
