import { inTransaction, query } from '#backend/database/queries.js';
import { fetchReceipts, RECEIPTS_PER_REQUEST } from './expo.js';
import { forget, settleErrors } from './pushOutcomes.js';

/** Moving `due_at` on keeps other processes off these tickets, and sets their next try. Expo keeps a receipt a day. */
const claimTickets = () =>
  query(
    `UPDATE push_deliveries SET due_at = now() + interval '15 minutes' WHERE id IN (
       SELECT id FROM push_deliveries WHERE ticket_id IS NOT NULL AND due_at <= now()
       ORDER BY due_at LIMIT ${RECEIPTS_PER_REQUEST} FOR UPDATE SKIP LOCKED
     ) RETURNING id, ticket_id, attempts, sent_at < now() - interval '1 day' AS lapsed`,
  );

/** Learns what Apple and Google made of the pushes that Expo took, and clears away what is finished. */
export async function checkReceipts(signal) {
  while (!signal?.aborted) {
    const claimed = await claimTickets();
    if (!claimed.length) break;
    const receipts = await fetchReceipts(claimed.map(({ ticket_id }) => ticket_id));
    const answered = claimed.map((delivery) => {
      const { status, details } = receipts[delivery.ticket_id] ?? {};
      return { ...delivery, status, error: details?.error };
    });
    await inTransaction(async () => {
      await forget(answered.filter(({ status, lapsed }) => status === 'ok' || (!status && lapsed)));
      await settleErrors(answered.filter(({ status }) => status === 'error'));
    });
  }
  await query(
    'DELETE FROM push_messages WHERE NOT EXISTS (SELECT FROM push_deliveries WHERE message_id = push_messages.id)',
  );
}
