import { inScope, prepared } from '../database/queries.js';

/**
 * Runs `write` and records its answer in one transaction. A key seen before gets that answer again, or that of
 * `answerAgain`, in which case only `createdId` is kept. Keys do not expire, since a phone may be away for any time.
 */
export const applyOnce = ({ userId, key, createdId }, write, answerAgain) =>
  inScope(`${userId} ${key}`, async () => {
    const [seen] = await prepared('SELECT answer FROM idempotency_keys WHERE user_id = $1 AND key = $2', [userId, key]);
    if (seen) return answerAgain ? answerAgain(seen.answer?.id) : (seen.answer ?? undefined);
    const answer = await write();
    const kept = JSON.stringify(answerAgain ? { id: createdId } : (answer ?? null));
    await prepared('INSERT INTO idempotency_keys VALUES ($1, $2, $3)', [userId, key, kept]);
    return answer;
  });
