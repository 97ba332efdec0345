import { query } from '#backend/database/queries.js';
import { logFailure, logger } from '#backend/utils/logger.js';
import { sendMail } from '../mail.service.js';
import { wakeSender } from './wake.js';

const LEASE = "interval '2 minutes'";
const LONGEST_PAUSE_SECONDS = 15 * 60;
const REFUSED_FOR_MS = 3 * 86_400_000;

/** `userId` is the person it is for, so that their purge removes it. */
export async function queueMail({ userId = null, to, subject, text }) {
  await query('INSERT INTO queued_mail (user_id, recipient, subject, text) VALUES ($1, $2, $3, $4)', [
    userId,
    to,
    subject,
    text,
  ]);
  wakeSender();
}

/** Putting `due_at` off is the claim: it outlasts no crash and needs no open transaction. One address's mail keeps its order. */
async function claimMail() {
  const [mail] = await query(
    `UPDATE queued_mail SET due_at = now() + ${LEASE}, attempts = attempts + 1 WHERE id = (
       SELECT id FROM queued_mail mail WHERE due_at <= now()
         AND NOT EXISTS (SELECT FROM queued_mail earlier WHERE earlier.recipient = mail.recipient AND earlier.id < mail.id)
       ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED
     ) RETURNING *`,
  );
  return mail;
}

/** A misconfigured relay refuses addresses too, so even a refusal is believed only after days. */
const isHopeless = (mail, error) =>
  error.command === 'RCPT TO' && error.responseCode >= 500 && Date.now() - mail.queued_at > REFUSED_FOR_MS;

/** Tries one mail. Resolves to the milliseconds until more can be done, or to nothing if none was due. */
export async function sendNextMail() {
  const mail = await claimMail();
  if (!mail) return undefined;
  try {
    await sendMail({ to: mail.recipient, subject: mail.subject, text: mail.text });
  } catch (error) {
    logFailure('Sending mail', error);
    if (!isHopeless(mail, error)) {
      const pause = Math.min(2 ** mail.attempts, LONGEST_PAUSE_SECONDS);
      await query('UPDATE queued_mail SET due_at = now() + make_interval(secs => $2) WHERE id = $1', [mail.id, pause]);
      return 0;
    }
    logger.warn('Gave up on a mail whose address the mail server has refused for three days.');
  }
  await query('DELETE FROM queued_mail WHERE id = $1', [mail.id]);
  return 0;
}
