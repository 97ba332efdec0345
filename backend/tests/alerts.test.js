import { query } from '../database/queries.js';
import { sendNextPushes } from '../services/messages/pushSender.js';
import { releaseDueUpdates } from '../services/updates.service.js';
import { addDevices, countOf, pushesOf } from './support/messages.js';
import { useBackend } from './support/useBackend.js';
import { useFakePush } from './support/useFakePush.js';

const push = useFakePush();
const backend = useBackend(() => push.settings);
const [OLD_APP, NEW_APP] = ['ExponentPushToken[old]', 'ExponentPushToken[new]'];
let editor;

beforeAll(async () => {
  editor = await backend.signInEditor();
  await backend.guest.post('/push-token', { token: OLD_APP, language: 'en' });
  await backend.guest.post('/push-token', { token: NEW_APP, language: 'ar', urgent_channel: true });
});

const inHours = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
const NEWS = { title_en: 'A test', title_ar: 'تجربة', body: 'Its text', body_ar: 'نصها' };
const publish = async (values) => (await editor.post('/editor/updates', { ...NEWS, ...values })).body;
const alert = (values) => publish({ urgent: true, ends_at: inHours(2), ...values });
const change = (id, changes) => editor.put(`/editor/updates/${id}`, changes);
const isShown = async (id) => (await backend.guest.get('/sync/updates')).body.items.some((item) => item.id === id);

test('an alert needs both languages and an end after its start, whether added or changed', async () => {
  const missing = { title_ar: 'needed_if_urgent', body_ar: 'needed_if_urgent', ends_at: 'needed_if_urgent' };
  const plain = { title_en: 'A test', body: 'Its text' };
  expect((await editor.post('/editor/updates', { ...plain, urgent: true })).body.error.fields).toEqual(missing);
  const { id } = (await editor.post('/editor/updates', plain)).body;
  expect((await change(id, { urgent: true })).body.error.fields).toEqual(missing);
  expect((await alert({ published_at: inHours(3) })).error.fields).toEqual({ ends_at: 'ends_before_published' });
});

test('it is pushed once, to expire with its end, on its own channel where the app has one', async () => {
  const { id, ends_at } = await alert();
  await change(id, { body: 'Corrected' });
  const both = { expiration: Math.ceil(Date.parse(ends_at) / 1000), interruptionLevel: 'time-sensitive' };
  expect(await pushesOf(push, id)).toMatchObject([
    { to: NEW_APP, title: 'تجربة', channelId: 'urgent', priority: 'high', ...both },
    { to: OLD_APP, title: 'A test', channelId: 'default', ...both },
  ]);
});

test('news that becomes urgent is pushed again, or in place of a push that has not left', async () => {
  const told = await publish();
  await pushesOf(push, told.id);
  const untold = await publish();
  for (const { id } of [told, untold]) await change(id, { urgent: true, ends_at: inHours(1) });
  const urgency = async ({ id }) => (await pushesOf(push, id)).map(({ expiration }) => Boolean(expiration));
  expect(await urgency(told)).toEqual([false, true, false, true]);
  expect(await urgency(untold)).toEqual([true, true]);
});

test('withdrawn, it leaves the phones and the queue, until it is published again', async () => {
  const { id } = await alert();
  await change(id, { withdrawn: true });
  expect([await isShown(id), await pushesOf(push, id)]).toEqual([false, []]);
  await change(id, { withdrawn: false });
  expect([await isShown(id), (await pushesOf(push, id)).length]).toEqual([true, 2]);
});

test('no push leaves for an alert that has ended or is no longer urgent', async () => {
  const [ended, calmed] = [await alert({ published_at: inHours(-2) }), await alert()];
  await change(ended.id, { ends_at: inHours(-1) });
  await change(calmed.id, { urgent: false });
  expect([await pushesOf(push, ended.id), await pushesOf(push, calmed.id)]).toEqual([[], []]);
});

test('a scheduled alert is private until its time', async () => {
  const { id } = await alert({ published_at: inHours(1) });
  expect([await isShown(id), await pushesOf(push, id)]).toEqual([false, []]);
  await query('UPDATE official_updates SET published_at = now() WHERE id = $1', [id]);
  await releaseDueUpdates();
  expect([await isShown(id), (await pushesOf(push, id)).length]).toEqual([true, 2]);
});

test('an alert overtakes 100,000 queued ordinary pushes', async () => {
  await query('TRUNCATE push_messages, push_tokens CASCADE');
  await addDevices(500);
  await query(
    `INSERT INTO official_updates (id, title_en, body)
     SELECT gen_random_uuid(), 'Ordinary', 'Its text' FROM generate_series(1, 200)`,
  );
  await releaseDueUpdates();
  expect(await countOf('push_deliveries')).toBe(100_000);

  const { id } = await alert();
  push.sent.length = 0;
  for (let request = 0; request < 6; request += 1) {
    await query('UPDATE push_turn SET free_at = now()');
    await sendNextPushes();
  }
  expect(push.sent.map(({ data }) => data.params.id === id)).toEqual([
    ...Array(500).fill(true),
    ...Array(100).fill(false),
  ]);
  expect(new Set(push.sent.slice(0, 500).map(({ to }) => to)).size).toBe(500);
}, 60_000);
