import { inScope, prepared } from '../database/queries.js';

export const recordedAnswer = async (userId, key) =>
  (await prepared('SELECT answer FROM idempotency_keys WHERE user_id = $1 AND key = $2', [userId, key]))[0];

/**
 * Runs `write` and records its answer in one transaction. A key seen before gets that answer again, or that of
 * `answerAgain`, in which case none is recorded. Keys do not expire, since a phone may be away for any length of time.
 */
export const applyOnce = (userId, key, write, answerAgain) =>
  inScope(`${userId} ${key}`, async () => {
    const seen = await recordedAnswer(userId, key);
    if (seen) return answerAgain ? answerAgain() : (seen.answer ?? undefined);
    const answer = await write();
    const kept = answerAgain ? null : JSON.stringify(answer ?? null);
    await prepared('INSERT INTO idempotency_keys VALUES ($1, $2, $3)', [userId, key, kept]);
    return answer;
  });
