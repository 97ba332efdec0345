import { anEmail } from '#testing/samples.js';
import { query } from '../database/queries.js';
import { JOBS } from '../jobs.js';
import { queueMail } from '../services/messages/index.js';
import { startJobs } from '../services/scheduler.service.js';
import { eventually } from './support/eventually.js';
import { addDevices, addUpdate, countOf } from './support/messages.js';
import { useBackend } from './support/useBackend.js';
import { useFakePush } from './support/useFakePush.js';

const push = useFakePush();
const backend = useBackend(() => push.settings);

const health = async () => (await backend.guest.get('/health').expect(200)).body;
const aMail = () => queueMail({ to: anEmail(), subject: 'Approved', text: 'Hello' });
const jobsRanAt = (offset) =>
  query('INSERT INTO job_runs SELECT unnest($1::text[]), now() + $2::interval, now() + $2::interval', [
    Object.keys(JOBS),
    offset,
  ]);

async function withJobs(check) {
  const stop = startJobs();
  await eventually(check, 20).finally(stop);
}

afterEach(() => query('TRUNCATE job_runs, queued_mail'));

test('after a start with the clock three hours fast, jobs run and mail and pushes leave', async () => {
  await jobsRanAt('3 hours');
  await aMail();
  await query("UPDATE queued_mail SET due_at = now() + interval '3 hours'");
  await query("INSERT INTO push_turn (free_at) VALUES (now() + interval '3 hours')");
  await addDevices(1);
  await addUpdate();
  await query('UPDATE official_updates SET released = false');
  await withJobs(async () => {
    expect([await countOf('queued_mail'), push.sent.length]).toEqual([0, 1]);
    expect(await countOf('job_runs WHERE started_at <= now()')).toBe(Object.keys(JOBS).length);
  });
});

test('health names overdue mail and jobs, until they are done', async () => {
  await aMail();
  expect(await health()).toEqual({ status: 'ok' });
  await jobsRanAt('-25 minutes');
  await query("UPDATE queued_mail SET queued_at = now() - interval '25 minutes'");
  expect(await health()).toEqual({ status: 'overdue', overdue: ['imports', 'mail', 'receipts', 'updates'] });
  await withJobs(async () => expect(await health()).toEqual({ status: 'ok' }));
});
