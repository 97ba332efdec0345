import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { aPushToken } from '#testing/fakePush.js';
import { mailsTo } from '#testing/mailFolder.js';
import { aPdf } from '#testing/permits.js';
import { aDraft, anEmail, anExpense, aPlanItem, aTrip } from '#testing/samples.js';
import { CLI } from '#testing/serverProcess.js';
import { keyedHash } from '../config/secret.js';
import { query } from '../database/queries.js';
import { JOBS } from '../jobs.js';
import { queueMail, queuePush, sendQueued } from '../services/messages/index.js';
import { purgedHash } from '../services/session.service.js';
import { useBackend } from './support/useBackend.js';
import { useFakePush } from './support/useFakePush.js';

const push = useFakePush();
const backend = useBackend(() => push.settings);

const backdate = ({ user }, age) =>
  query('UPDATE users SET deletion_requested_at = now() - $2::interval WHERE id = $1', [user.id, age]);

/** Every row of every table, as text. */
async function everyRow() {
  const rows = [];
  for (const { name } of await query(
    "SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public'",
  ))
    rows.push(...(await query(`SELECT row::text AS text FROM ${name} row`)).map(({ text }) => `${name} ${text}`));
  return rows.sort();
}

const mentioning = (rows, traces) => rows.filter((row) => traces.some((trace) => row.includes(trace)));
const tablesOf = (rows) => [...new Set(rows.map((row) => row.split(' ')[0]))];

/** Someone who has used everything. `traces` are the values by which a row could be known as theirs. */
async function aFullLife(editor, passport_number, email = anEmail()) {
  const visitor = await backend.signIn(email, { device: randomUUID() });
  const { id: userId } = visitor.user;
  const [draft, trip, expense, dropped, device] = [
    aDraft({ passport_number }),
    aTrip(),
    anExpense(),
    anExpense(),
    aPushToken(),
  ];
  const [item, pdf] = [aPlanItem(trip), Buffer.from(aPdf(passport_number).bytes)];
  await visitor.put('/me/password', { password: 'a long password' });
  await visitor.post('/me/push-token', { token: device });
  for (const [path, record] of [
    ['/permit/drafts', draft],
    ['/trips', trip],
    ['/plan-items', item],
    ['/expenses', expense],
    ['/expenses', dropped],
  ])
    await visitor.post(path, record, { key: record.id });
  await visitor.delete(`/expenses/${dropped.id}`);
  await visitor.post('/permit/submit', { id: draft.id });
  const decide = `/editor/permits/${draft.id}/status`;
  await editor.post(decide, { state: 'under_review' }, { key: randomUUID() });
  const form = {
    state: 'approved',
    permit_number: `TEST-${draft.id.slice(-10)}`,
    pdf: { name: 'permit.pdf', bytes: pdf },
  };
  expect((await editor.post(decide, undefined, { form, key: randomUUID() })).body.state).toBe('approved');
  await sendQueued();
  await queueMail({ to: email, subject: 'Still queued', text: 'Hello' });
  await queuePush({ userId, wording: { en: { title: 'Still queued', body: 'Hello' } } });
  await backend.guest.post('/auth/code', { email });
  const ids = [draft, trip, item, expense, dropped].map(({ id }) => id);
  const traces = [userId, email, keyedHash(email), passport_number, device, pdf.toString('hex'), ...ids];
  return { ...visitor, draft, pdf, device, traces };
}

test('a request and its cancellation are each confirmed by one mail, in their language', async () => {
  const anna = await backend.signIn();
  const mails = async () => {
    await sendQueued();
    return (await mailsTo(backend.dataDir, anna.user.email)).slice(1);
  };
  const [{ body }] = await Promise.all([anna.post('/me/deletion'), anna.post('/me/deletion')]);
  const due = new Date(Date.parse(body.deletion_requested_at) + 7 * 86_400_000);
  const dueDate = due.toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'Asia/Qatar' });
  expect(await mails()).toMatchObject([{ text: expect.stringContaining(`for good after ${dueDate}`) }]);

  await anna.put('/me', { language: 'ar' });
  await anna.delete('/me/deletion');
  expect((await mails()).map(({ subject }) => subject).slice(1)).toEqual(['حسابك في رفيق الزائر باقٍ']);
});

test('it can be cancelled for seven days, and is purged only after them', async () => {
  const anna = await backend.signIn();
  await backdate(anna, '6 days 23 hours');
  expect(await JOBS.purge.run()).toBe(0);
  expect((await anna.delete('/me/deletion')).status).toBe(200);

  await backdate(anna, '168 hours');
  expect((await anna.delete('/me/deletion')).body.error.code).toBe('too_late_to_cancel');
  expect(await JOBS.purge.run()).toBe(1);
  expect((await anna.get('/sync/trips')).status).toBe(410);
  expect((await (await backend.signIn(anna.user.email)).get('/me')).body.deletion_requested_at).toBeNull();
});

test('what was typed into a deleted draft or expense is in no table', async () => {
  const anna = await backend.signIn();
  for (const [path, record, changes] of [
    ['/permit/drafts', aDraft(), { passport_number: 'GONE00001' }],
    ['/expenses', anExpense(), { note: 'GONE00002' }],
  ]) {
    const change = () => anna.put(`${path}/${record.id}`, changes, { key: record.id });
    await anna.post(path, record);
    expect((await change()).body).toEqual((await change()).body);
    await anna.delete(`${path}/${record.id}`);
    expect(await change()).toMatchObject({ status: 200, body: { id: record.id, deleted: true } });
  }
  expect(mentioning(await everyRow(), ['GONE0000'])).toEqual([]);
});

test('the export has every table that names the person, and their PDF, and no secret', async () => {
  const anna = await aFullLife(await backend.signInEditor(), 'EX0000001');
  const { body, text } = await anna.get('/me/export');
  expect(Buffer.from(body.permits[0].pdf_base64, 'base64')).toEqual(anna.pdf);
  expect(body.permits[0].events.map(({ to_state }) => to_state)).toEqual(
    expect.arrayContaining(['submitted', 'under_review']),
  );
  expect(text).not.toMatch(/password_hash|editor@/);

  const exportedAs = {
    users: body.user,
    sessions: body.sessions[0],
    known_devices: body.known_devices[0],
    permit_applications: body.permits[0],
    trips: body.trips[0],
    plan_items: body.plan_items[0],
    expenses: body.expenses[0],
    push_messages: body.notifications[0],
  };
  const bookkeeping = ['idempotency_keys', 'sync_deletions', 'sync_ticks'];
  const tables = tablesOf(mentioning(await everyRow(), [anna.user.id]));
  expect(tables.filter((table) => !exportedAs[table] && !bookkeeping.includes(table))).toEqual([]);
  expect(body.devices).toMatchObject([{ token: anna.device }]);
});

test("a purge leaves no trace in any table or mail, and another person's data as it was", async () => {
  const editor = await backend.signInEditor();
  // Her address is long enough for a mail's header to be folded.
  const anna = await aFullLife(editor, 'AA0000001', `${'a'.repeat(70)}@example.test`);
  const ben = await aFullLife(editor, 'BB0000002');
  await anna.post('/me/deletion');
  await backdate(anna, '40 days');
  const before = await everyRow();
  expect(tablesOf(mentioning(before, anna.traces)).length).toBeGreaterThanOrEqual(16);
  await query('ANALYZE');
  const bensMail = await mailsTo(backend.dataDir, ben.user.email);

  const { stdout } = await promisify(execFile)(process.execPath, [CLI, 'purge'], {
    env: backend.env,
    cwd: backend.dataDir,
  });
  expect(stdout).toBe('Purged 1 account.\n');

  const after = await everyRow();
  expect(mentioning(after, anna.traces)).toEqual([]);
  const statistics = await query(
    'SELECT concat(most_common_vals, histogram_bounds, most_common_elems) AS text FROM pg_stats WHERE tablename IN (SELECT tablename FROM pg_tables)',
  );
  expect(
    mentioning(
      statistics.map(({ text }) => text),
      anna.traces,
    ),
  ).toEqual([]);
  expect(mentioning(after, ben.traces)).toEqual(mentioning(before, ben.traces));
  expect(after.filter((row) => row.includes(purgedHash(anna.user.id)))).toHaveLength(1);
  expect(await mailsTo(backend.dataDir, anna.user.email)).toEqual([]);
  expect(await mailsTo(backend.dataDir, ben.user.email)).toHaveLength(bensMail.length);
});

test("a purged editor's decisions stay, without them", async () => {
  const editor = await backend.signInEditor();
  const anna = await aFullLife(editor, 'CC0000003');
  const { events } = (await anna.get(`/permit/${anna.draft.id}`)).body;
  await backdate(editor, '8 days');
  await JOBS.purge.run();
  expect(mentioning(await everyRow(), [editor.user.id, editor.user.email])).toEqual([]);
  expect((await anna.get(`/permit/${anna.draft.id}`)).body.events).toEqual(events);
});

test('a backlog is purged in one run', async () => {
  await query(
    `INSERT INTO users (email, deletion_requested_at)
     SELECT n || '@example.test', now() - interval '9 days' FROM generate_series(1, 250) n`,
  );
  const counts = await Promise.all([JOBS.purge.run(), JOBS.purge.run()]);
  expect(counts[0] + counts[1]).toBe(250);
});
