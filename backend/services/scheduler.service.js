// Runs each `jobs/*.job.js`, which exports `everySeconds` and `run`. The database records when a job last
// started, so among several processes one takes each turn, and a turn missed in downtime is taken at start.
import cron from 'node-cron';
import { query } from '../database/queries.js';
import { loadModules } from '../utils/loadModules.js';
import { logFailure } from '../utils/logger.js';

const LONGEST_CHECK_SECONDS = 60;

async function claimTurn(name, everySeconds) {
  const claimed = await query(
    `INSERT INTO job_runs VALUES ($1, now()) ON CONFLICT (name) DO UPDATE SET started_at = now()
     WHERE job_runs.started_at <= now() - make_interval(secs => $2) RETURNING 1`,
    [name, everySeconds],
  );
  return claimed.length > 0;
}

/** Returns a function that stops the jobs and waits for those under way. `run` is given an AbortSignal for that. */
export async function startJobs() {
  const jobs = (await loadModules('jobs', '.job.js')).map(({ name, exports }) => ({ name, ...exports, checkAt: 0 }));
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

  const timer = cron.schedule('* * * * * *', tick, { suppressMissedWarning: true });
  return async () => {
    stopping.abort();
    await timer.destroy();
    await Promise.all(jobs.map((job) => job.running));
  };
}
