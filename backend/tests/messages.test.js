import { jest } from '@jest/globals';
import nodemailer from 'nodemailer';
import { aPushToken } from '#testing/fakePush.js';
import { anEmail } from '#testing/samples.js';
import { inTransaction, query } from '../database/queries.js';
import { queueMail, queuePush, sendQueued } from '../services/messages/index.js';
import { checkReceipts } from '../services/messages/pushReceipts.js';
import { keepSending } from '../services/messages/sender.js';
import { startSession } from '../services/session.service.js';
import { eventually } from './support/eventually.js';
import { countOf, passTime } from './support/messages.js';
import { useBackend } from './support/useBackend.js';
import { useFakePush } from './support/useFakePush.js';
import { refusal, useSmtpServer } from './support/useSmtpServer.js';

const push = useFakePush();
const smtp = useSmtpServer();
const backend = useBackend(() => ({
  ...push.settings,
  ...smtp.settings,
  EXPO_ACCESS_TOKEN: 'letmein',
  LOG_LEVEL: 'silent',
}));

const WORDING = { en: { title: 'Approved', body: 'Open the app' }, ar: { title: 'قُبل', body: 'افتح التطبيق' } };
const tell = ({ user }, more) => queuePush({ userId: user.id, wording: WORDING, data: { screen: 'Permit' }, ...more });
const mail = (to, subject) => queueMail({ to, subject, text: 'Hello' });
const subjectsTo = (to) => smtp.mails.filter((sent) => sent.to.text === to).map(({ subject }) => subject);
const isRegistered = async (token) => (await query('SELECT 1 FROM push_tokens WHERE token = $1', [token])).length > 0;

async function aVisitor({ language = 'en', token = aPushToken(), user } = {}) {
  user ??= (await query('INSERT INTO users (email) VALUES ($1) RETURNING id, email', [anEmail()]))[0];
  const visitor = backend.as({ user, token: await startSession(user.id) });
  await visitor.post('/me/push-token', { token, language });
  return { ...visitor, device: token };
}

afterEach(async () => {
  smtp.down = false;
  push.beforeSend = smtp.beforeAnswer = undefined;
  await query('TRUNCATE queued_mail, push_messages, push_deliveries, push_turn');
  expect(push.breaches).toEqual([]);
});

test('messages commit with their transaction, or not at all', async () => {
  const anna = await aVisitor();
  const failing = inTransaction(async () => {
    await mail(anna.user.email, 'Never');
    await tell(anna);
    throw new Error('Undone');
  });
  await expect(failing).rejects.toThrow('Undone');
  await sendQueued();
  expect([subjectsTo(anna.user.email), push.sentTo(anna.device)]).toEqual([[], []]);
});

test("each of a person's devices is told in its own language, and nobody else", async () => {
  const phone = await aVisitor({ language: 'ar' });
  const [tablet, other] = [await aVisitor({ user: phone.user }), await aVisitor()];
  await tell(phone);
  await sendQueued();
  expect([phone, tablet, other].map(({ device }) => push.sentTo(device))).toMatchObject([
    [{ ...WORDING.ar, data: { screen: 'Permit' }, priority: 'high' }],
    [WORDING.en],
    [],
  ]);
  expect(push.authorization).toBe('Bearer letmein');
});

test('a waiting push does not follow a device to a guest, or to the next person', async () => {
  const [leaves, lends] = [await aVisitor(), await aVisitor()];
  await Promise.all([tell(leaves), tell(lends)]);
  await leaves.post('/auth/logout');
  await aVisitor({ token: lends.device });
  await sendQueued();
  expect([push.sentTo(leaves.device), push.sentTo(lends.device)]).toEqual([[], []]);
  expect([await isRegistered(leaves.device), await countOf('push_deliveries')]).toEqual([true, 0]);
});

test('the longest words fit a push', async () => {
  const anna = await aVisitor();
  await tell(anna, { wording: { en: { title: '\u0001'.repeat(5000), body: '😀\u0001'.repeat(5000) } } });
  await sendQueued();
  expect(push.sentTo(anna.device)[0].body).toMatch(/😀…$/);
});

test('a dead mail server loses nothing, keeps the order and holds no push up', async () => {
  const anna = await aVisitor();
  smtp.down = true;
  await mail(anna.user.email, 'Under review');
  await sendQueued();
  await Promise.all([mail(anna.user.email, 'Approved'), tell(anna)]);
  await sendQueued();
  expect(push.sentTo(anna.device)).toHaveLength(1);

  await query("UPDATE queued_mail SET queued_at = now() - interval '30 days', attempts = 5000");
  await passTime();
  await sendQueued();
  smtp.down = false;
  await passTime();
  await sendQueued();
  expect([subjectsTo(anna.user.email), await countOf('queued_mail')]).toEqual([['Under review', 'Approved'], 0]);
});

test('a relay that is slow to acknowledge is waited for, and holds up no other address', async () => {
  const [anna, omar] = [anEmail(), anEmail()];
  const transports = jest.spyOn(nodemailer, 'createTransport');
  let acknowledge;
  const acknowledged = new Promise((resolve) => (acknowledge = resolve));
  smtp.beforeAnswer = ({ subject }) => subject === 'Received' && acknowledged;
  await mail(anna, 'Received');
  await Promise.all([mail(anna, 'Approved'), mail(omar, 'Approved')]);
  const sending = sendQueued();
  await eventually(() => expect(subjectsTo(omar)).toEqual(['Approved']), 15).finally(acknowledge);
  await sending;
  expect(subjectsTo(anna)).toEqual(['Received', 'Approved']);
  expect(transports.mock.calls[0][0].socketTimeout).toBe(10 * 60_000);
});

test('a mail whose text is refused does not hold up the next one to its address', async () => {
  const anna = anEmail();
  smtp.beforeAnswer = ({ subject }) => subject === 'Received' && Promise.reject(refusal(554));
  await mail(anna, 'Received');
  await mail(anna, 'Approved');
  await sendQueued();
  expect([subjectsTo(anna), await countOf('queued_mail')]).toEqual([['Approved'], 1]);
});

test('a push service that hangs holds up neither the API nor mail', async () => {
  const anna = await aVisitor();
  const stopping = new AbortController();
  const sending = keepSending(stopping.signal);
  const answer = await new Promise((arrived) => {
    push.beforeSend = () => new Promise(arrived);
    tell(anna);
  });
  expect((await anna.post('/me/deletion')).status).toBe(200);
  await eventually(() => expect(subjectsTo(anna.user.email)).not.toEqual([]));
  answer();
  stopping.abort();
  await sending;
  expect(push.sentTo(anna.device)).toHaveLength(1);
});

test('senders that run together send each message once', async () => {
  const visitors = await Promise.all(Array.from({ length: 8 }, () => aVisitor()));
  for (const visitor of visitors) await Promise.all([mail(visitor.user.email, 'Once'), tell(visitor)]);
  await Promise.all([sendQueued(), sendQueued(), sendQueued(), sendQueued()]);
  for (const { user, device } of visitors)
    expect([subjectsTo(user.email), push.sentTo(device).length]).toEqual([['Once'], 1]);
});

test('an error ticket removes a dead token and retries anything else', async () => {
  const [dead, busy] = [await aVisitor(), await aVisitor()];
  push.ticketErrors.set(dead.device, 'DeviceNotRegistered').set(busy.device, 'MessageRateExceeded');
  await Promise.all([tell(dead), tell(busy)]);
  await sendQueued();
  push.ticketErrors.clear();
  await passTime();
  await sendQueued();
  expect([push.sentTo(dead.device).length, await isRegistered(dead.device)]).toEqual([0, false]);
  expect([push.sentTo(busy.device).length, await isRegistered(busy.device)]).toEqual([1, true]);
});

test('receipts are read later, and do the same', async () => {
  const [fine, dead, revived, busy] = [await aVisitor(), await aVisitor(), await aVisitor(), await aVisitor()];
  push.receiptErrors.set(busy.device, 'MessageRateExceeded');
  for (const { device } of [dead, revived]) push.receiptErrors.set(device, 'DeviceNotRegistered');
  for (const visitor of [fine, dead, revived, busy]) await tell(visitor);
  await sendQueued();
  await checkReceipts();
  expect(await countOf('push_deliveries')).toBe(4);

  await aVisitor({ user: revived.user, token: revived.device });
  await passTime();
  await checkReceipts();
  await passTime();
  await sendQueued();
  expect([await isRegistered(dead.device), await isRegistered(revived.device)]).toEqual([false, true]);
  expect([fine, busy].map(({ device }) => push.sentTo(device).length)).toEqual([1, 2]);

  push.receiptErrors.clear();
  await passTime();
  await checkReceipts();
  expect([await countOf('push_deliveries'), await countOf('push_messages')]).toEqual([0, 0]);
});

test("another project's token does not block the queue", async () => {
  const [stranger, ...ours] = [await aVisitor(), await aVisitor(), await aVisitor()];
  push.foreign.add(stranger.device);
  for (const visitor of [stranger, ...ours]) await tell(visitor);
  await sendQueued();
  expect(ours.map(({ device }) => push.sentTo(device).length)).toEqual([1, 1]);
});
