import { setTimeout as sleep } from 'node:timers/promises';
import { eventually } from './support/eventually.js';
import { useSmtpServer } from './support/useSmtpServer.js';
import { useBackend } from './support/useBackend.js';

const smtp = useSmtpServer();
const backend = useBackend(() => ({ ...smtp.settings, LOG_LEVEL: 'silent' }));

test('a sign-in code goes out over SMTP, in the language asked for', async () => {
  const email = 'visitor@example.test';
  await backend.guest.post('/auth/code', { email, language: 'ar' });
  const { subject, to } = await smtp.mailNumber(1);
  expect([to.text, subject]).toEqual([email, expect.stringMatching(/^\d{6} هو رمز/)]);
  expect((await backend.guest.post('/auth/verify', { email, code: subject.slice(0, 6) })).status).toBe(200);
});

test('with SMTP there is no default editor', async () => {
  const email = 'editor@example.test';
  await backend.guest.post('/auth/code', { email });
  const code = (await smtp.mailNumber(2)).subject.slice(0, 6);
  expect((await backend.guest.post('/auth/verify', { email, code })).body.user.role).toBe('visitor');
});

test('a code that the mail server refuses is not called sent', async () => {
  const { status, body } = await backend.guest.post('/auth/code', { email: 'nobody@example.test' });
  expect([status, body.error.code]).toEqual([502, 'code_not_sent']);
});

test('of two codes asked for while mail is down, only the one that works is sent', async () => {
  const email = 'twice@example.test';
  Object.assign(smtp, { down: true, connections: 0 });
  const asked = Promise.all([1, 2].map(() => backend.guest.post('/auth/code', { email }).expect(204)));
  await eventually(() => expect(smtp.connections).toBeGreaterThanOrEqual(2));
  smtp.down = false;
  await asked;
  const code = (await smtp.mailNumber(3)).subject.slice(0, 6);
  // The two retries are a moment apart.
  await sleep(300);
  expect(smtp.mails).toHaveLength(3);
  await backend.guest.post('/auth/verify', { email, code }).expect(200);
});
