// The database records when each job last started, so among several processes one takes each turn, and a turn
// missed in downtime is taken at start.
import cron from 'node-cron';
import { query } from '../database/queries.js';
import { JOBS } from '../jobs.js';
import { logFailure } from '../utils/logger.js';
import { keepSending } from './messages/sender.js';

const LONGEST_CHECK_SECONDS = 60;

async function claimTurn(name, everySeconds) {
  const claimed = await query(
    `INSERT INTO job_runs VALUES ($1, now()) ON CONFLICT (name) DO UPDATE SET started_at = now()
     WHERE job_runs.started_at <= now() - make_interval(secs => $2) RETURNING 1`,
    [name, everySeconds],
  );
  return claimed.length > 0;
}

/** Starts the jobs and the message sender. Returns a function that stops them, and waits for work under way. */
export function startJobs() {
  const jobs = Object.entries(JOBS).map(([name, job]) => ({ name, ...job, checkAt: 0 }));
  const stopping = new AbortController();

  async function attempt(job) {
    try {
      if (await claimTurn(job.name, job.everySeconds)) await job.run(stopping.signal);
    } catch (error) {
      logFailure(`Job ${job.name}`, error);
    }
    job.checkAt = Date.now() + Math.min(job.everySeconds, LONGEST_CHECK_SECONDS) * 1000;
  }

  function tick() {
    for (const job of jobs.filter(({ checkAt }) => checkAt <= Date.now())) {
      job.checkAt = Infinity;
      job.running = attempt(job);
    }
  }

  const sending = keepSending(stopping.signal);
  const timer = cron.schedule('* * * * * *', tick, { suppressMissedWarning: true });
  return async () => {
    stopping.abort();
    await timer.destroy();
    await Promise.all([sending, ...jobs.map((job) => job.running)]);
  };
}
