// The database records when each job last started, so among several processes one takes each turn, and a turn
// missed in downtime is taken at start.
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { inTransaction, query } from '../database/queries.js';
import { JOBS } from '../jobs.js';
import { logFailure, logger } from '../utils/logger.js';
import { keepSending } from './messages/sender.js';

const FIRST_CHECK_SECONDS = 1;
const LONGEST_CHECK_SECONDS = 60;

/** A job that started in the future shows that the clock was fast. Every wait that was set by that clock ends. */
const recoverFromFastClock = () =>
  inTransaction(async () => {
    const ahead = await query("DELETE FROM job_runs WHERE started_at > now() + interval '1 minute' RETURNING 1");
    if (!ahead.length) return;
    logger.warn('The clock has been set back. Jobs, mail and pushes that were waiting are due at once.');
    await query('UPDATE queued_mail SET due_at = now(), queued_at = least(queued_at, now()) WHERE due_at > now()');
    await query('UPDATE push_deliveries SET due_at = now() WHERE due_at > now() AND isfinite(due_at)');
    await query('UPDATE push_turn SET free_at = now()');
    await query('DELETE FROM rate_limits');
    await query('DELETE FROM sign_in_codes');
  });

async function claimTurn(name, everySeconds) {
  const claimed = await query(
    `INSERT INTO job_runs VALUES ($1, now()) ON CONFLICT (name) DO UPDATE SET started_at = now()
     WHERE job_runs.started_at <= now() - make_interval(secs => $2) RETURNING 1`,
    [name, everySeconds],
  );
  return claimed.length > 0;
}

async function runIfDue(name, signal) {
  await recoverFromFastClock();
  if (!(await claimTurn(name, JOBS[name].everySeconds))) return;
  await JOBS[name].run(signal);
  await query('UPDATE job_runs SET succeeded_at = now() WHERE name = $1', [name]);
}

/** Waits on timers, which a change of the clock does not move. */
async function keepRunning(name, signal) {
  let seconds = FIRST_CHECK_SECONDS;
  while (await sleep(seconds * 1000, true, { signal }).catch(() => false)) {
    await runIfDue(name, signal).catch((error) => logFailure(`Job ${name}`, error));
    seconds = Math.min(JOBS[name].everySeconds, LONGEST_CHECK_SECONDS);
  }
}

/** Starts the jobs and the message sender. Returns a function that stops them, and waits for work under way. */
export function startJobs() {
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const running = [
    keepSending(stopping.signal),
    ...Object.keys(JOBS).map((name) => keepRunning(name, stopping.signal)),
  ];
  return async () => {
    stopping.abort();
    await Promise.all(running);
  };
}
