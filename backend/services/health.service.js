import { setTimeout as sleep } from 'node:timers/promises';
import { query } from '../database/queries.js';
import { JOBS } from '../jobs.js';
import { unavailable } from '../utils/errors.js';

const PATIENCE_MS = 3000;
const LATE = "now() - interval '15 minutes'";

const readHealth = () =>
  query(
    `SELECT NOT pg_is_in_recovery() AS writable, ARRAY(
       SELECT 'mail' WHERE EXISTS (SELECT FROM queued_mail WHERE queued_at < ${LATE})
       UNION SELECT 'push' WHERE EXISTS (SELECT FROM push_deliveries WHERE ticket_id IS NULL AND due_at < ${LATE})
       UNION SELECT name FROM job_runs JOIN unnest($1::text[], $2::int[]) AS jobs (name, seconds) USING (name)
         WHERE succeeded_at + make_interval(secs => seconds) < ${LATE}
       ORDER BY 1) AS overdue`,
    [Object.keys(JOBS), Object.values(JOBS).map(({ everySeconds }) => everySeconds)],
  );

/** Fails where the database hangs or takes no writes. Overdue work is only named: the process can still serve. */
export async function checkHealth() {
  const [found] = await Promise.race([readHealth().catch(() => []), sleep(PATIENCE_MS, [], { ref: false })]);
  if (!found?.writable) throw unavailable();
  return found.overdue.length ? { status: 'overdue', overdue: found.overdue } : { status: 'ok' };
}
