import { setTimeout as sleep } from 'node:timers/promises';
import { query } from '#backend/database/queries.js';
import { logFailure, logger } from '#backend/utils/logger.js';
import { isRefusal, sendMail } from '../mail.service.js';
import { wakeSender } from './wake.js';

const LEASE = "interval '2 minutes'";
const RENEW_LEASE_MS = 45_000;
const NEXT_MAIL_AFTER_MS = 1000;
const MOST_AT_ONCE = 50;
const STUCK_AFTER_ATTEMPTS = 5;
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

/**
 * Claims a mail by putting its `due_at` off, so the claim needs no open transaction and runs out after a crash.
 * Mail to one address keeps its order, except that later mail passes one that is `stuck`.
 */
async function claimMail() {
  const [mail] = await query(
    `UPDATE queued_mail SET due_at = now() + ${LEASE}, attempts = attempts + 1 WHERE id = (
       SELECT id FROM queued_mail mail WHERE due_at <= now()
         AND NOT EXISTS (SELECT FROM queued_mail earlier
           WHERE earlier.recipient = mail.recipient AND earlier.id < mail.id AND NOT earlier.stuck)
       ORDER BY due_at LIMIT 1 FOR UPDATE SKIP LOCKED
     ) RETURNING *`,
  );
  return mail;
}

/** A misconfigured relay refuses mail too, so even a refusal is believed only after days. */
const isHopeless = (mail, error) =>
  ['RCPT TO', 'DATA'].includes(error.command) && isRefusal(error) && Date.now() - mail.queued_at > REFUSED_FOR_MS;

/** The mail server takes the address but not this text, so it may well take the next one. */
const isStuck = (mail, error) =>
  error.command === 'DATA' && (isRefusal(error) || mail.attempts >= STUCK_AFTER_ATTEMPTS);

const logTrouble = (error) => logFailure('Sending mail', error);

/** However long the mail server takes, no other process may send the mail meanwhile. */
function sendUnderLease({ id, recipient, subject, text }) {
  const renew = () => query(`UPDATE queued_mail SET due_at = now() + ${LEASE}, stuck = true WHERE id = $1`, [id]);
  const timer = setInterval(() => renew().catch(logTrouble), RENEW_LEASE_MS).unref();
  return sendMail({ to: recipient, subject, text }).finally(() => clearInterval(timer));
}

async function deliver(mail) {
  try {
    await sendUnderLease(mail);
  } catch (error) {
    logTrouble(error);
    if (!isHopeless(mail, error)) {
      await query(
        'UPDATE queued_mail SET due_at = now() + make_interval(secs => $2), stuck = stuck OR $3 WHERE id = $1',
        [mail.id, Math.min(2 ** mail.attempts, LONGEST_PAUSE_SECONDS), isStuck(mail, error)],
      );
      return;
    }
    logger.warn('Gave up on a mail that the mail server has refused for three days.');
  }
  await query('DELETE FROM queued_mail WHERE id = $1', [mail.id]);
}

/** A promise for each mail that this process is sending. None rejects. */
export const mailUnderWay = new Set();

/** Starts on one mail, and leaves it running if it is slow. Resolves to 0, or to nothing if none can be started. */
export async function sendNextMail() {
  const mail = mailUnderWay.size < MOST_AT_ONCE && (await claimMail());
  if (!mail) return undefined;
  const delivery = deliver(mail)
    .catch(logTrouble)
    .finally(() => mailUnderWay.delete(delivery));
  mailUnderWay.add(delivery);
  await Promise.race([delivery, sleep(NEXT_MAIL_AFTER_MS, null, { ref: false })]);
  return 0;
}
