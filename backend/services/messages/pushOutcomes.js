// Expo answers a push with a ticket, and later with a receipt from Apple or Google. Errors in both are handled here.
import { query } from '#backend/database/queries.js';
import { logger } from '#backend/utils/logger.js';

// With pauses that double up to an hour, this is about two days.
const MOST_ATTEMPTS = 60;

const idsOf = (deliveries) => deliveries.map(({ id }) => id);

export async function forget(deliveries) {
  if (deliveries.length) await query('DELETE FROM push_deliveries WHERE id = ANY ($1)', [idsOf(deliveries)]);
}

/** The pauses are random, so that a message that makes a whole request fail ends up in another batch than the rest. */
export async function retryLater(deliveries) {
  if (!deliveries.length) return;
  await forget(deliveries.filter(({ attempts }) => attempts + 1 >= MOST_ATTEMPTS));
  await query(
    `UPDATE push_deliveries SET attempts = attempts + 1, ticket_id = NULL, sent_at = NULL,
       due_at = greatest(due_at, now() + make_interval(secs => least(5 * 2 ^ attempts, 3600) * (0.5 + random())))
     WHERE id = ANY ($1)`,
    [idsOf(deliveries)],
  );
}

/** A token that was registered again since its push was sent is alive after all. */
const removeTokens = (deliveries) =>
  query(
    `DELETE FROM push_tokens USING push_deliveries
     WHERE id = ANY ($1) AND push_tokens.token = push_deliveries.token AND registered_at <= coalesce(sent_at, now())`,
    [idsOf(deliveries)],
  );

/** `failed` are deliveries, each with the `error` that Expo gave. */
export async function settleErrors(failed) {
  const dead = failed.filter(({ error }) => error === 'DeviceNotRegistered');
  const others = failed.filter(({ error }) => error !== 'DeviceNotRegistered');
  if (dead.length) await removeTokens(dead);
  await forget(dead);
  await retryLater(others);
  for (const error of new Set(others.map(({ error }) => error ?? 'no reason given')))
    logger.warn(`The push service refused a message: ${error}`);
}
