import { useSmtpServer } from './support/useSmtpServer.js';
import { useBackend } from './support/useBackend.js';

const smtp = useSmtpServer();
const backend = useBackend(() => smtp.settings);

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
