import { RESEND_DAYS } from '#rules/sync/collections.js';
import { inScope, prepared, query } from '../database/queries.js';
import { invalid } from '../utils/errors.js';

/**
 * Runs `write` and records its answer in one transaction. A key seen before gets that answer again, or that of
 * `answerAgain`, in which case only `createdId` is kept.
 * A key belongs to the `route`, a method and path, that it was first sent to.
 */
export const applyOnce = ({ userId, key, route, createdId }, write, answerAgain) =>
  inScope(`${userId} ${key}`, async () => {
    const [seen] = await prepared(
      'SELECT answer, route <> md5($3)::uuid AS elsewhere FROM idempotency_keys WHERE user_id = $1 AND key = $2',
      [userId, key, route],
    );
    if (seen?.elsewhere) throw invalid({ 'Idempotency-Key': 'used_on_another_route' });
    if (seen) return answerAgain ? answerAgain(seen.answer?.id) : (seen.answer ?? undefined);
    const answer = await write();
    const kept = JSON.stringify(answerAgain ? { id: createdId } : (answer ?? null));
    await prepared('INSERT INTO idempotency_keys VALUES ($1, $2, $3, md5($4)::uuid)', [userId, key, kept, route]);
    return answer;
  });

/** A month after the app has stopped sending a change by itself, which allows for a phone's clock. */
export const forgetOldKeys = () =>
  query(`DELETE FROM idempotency_keys WHERE created_at < now() - interval '${RESEND_DAYS + 30} days'`);
