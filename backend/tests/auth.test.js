import { RESEND_DAYS } from '#rules/sync/collections.js';
import { anEmail } from '#testing/samples.js';
import { query } from '../database/queries.js';
import { JOBS } from '../jobs.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();
const verify = async (email, code) => (await backend.guest.post('/auth/verify', { email, code })).status;

async function askForCode() {
  const email = anEmail();
  await backend.guest.post('/auth/code', { email });
  const code = await backend.codeFor(email);
  return { email, code, wrong: code === '000000' ? '111111' : '000000' };
}

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong tries the right code gets %i', async (tries, status) => {
  const { email, code, wrong } = await askForCode();
  await Promise.all(Array.from({ length: tries }, () => verify(email, wrong)));
  expect(await verify(email, code)).toBe(status);
});

test('a code is stored hashed and lasts ten minutes', async () => {
  const { email, code } = await askForCode();
  const [stored] = await query('SELECT code_hash, expires_at FROM sign_in_codes WHERE email = $1', [email]);
  expect(stored.code_hash).not.toContain(code);
  expect(Math.round((stored.expires_at - Date.now()) / 60_000)).toBe(10);
  await query('UPDATE sign_in_codes SET expires_at = now() WHERE email = $1', [email]);
  expect(await verify(email, code)).toBe(401);
});

test('one code sent twice at once signs in once', async () => {
  const { email, code } = await askForCode();
  expect((await Promise.all([verify(email, code), verify(email, code)])).sort()).toEqual([200, 401]);
});

test("one address is limited while its hotel's other guests are not", async () => {
  const email = anEmail();
  for (let sent = 0; sent < 10; sent += 1) await backend.guest.post('/auth/code', { email });
  const refused = await backend.guest.post('/auth/code', { email });
  expect([refused.status, Number(refused.headers['retry-after']) > 0]).toEqual([429, true]);
  expect((await backend.guest.post('/auth/code', { email: anEmail() })).status).toBe(204);
});

test('use renews a session for 90 days, and one left unused ends', async () => {
  const visitor = await backend.signIn();
  const expireIn = (days) =>
    query('UPDATE sessions SET expires_at = now() + make_interval(days => $2) WHERE user_id = $1', [
      visitor.user.id,
      days,
    ]);
  await expireIn(1);
  await visitor.get('/me');
  const [{ expires_at }] = await query('SELECT expires_at FROM sessions WHERE user_id = $1', [visitor.user.id]);
  expect(Math.round((expires_at - Date.now()) / 86_400_000)).toBe(90);
  await expireIn(0);
  expect((await visitor.get('/me')).status).toBe(401);
});

test('EDITOR_EMAILS gives and takes the role at start', async () => {
  const [editor, visitor] = [await backend.signInEditor(), await backend.signIn()];
  await backend.restart({ EDITOR_EMAILS: ` ${visitor.user.email.toUpperCase()}, ` });
  expect([(await editor.get('/me')).body.role, (await visitor.get('/me')).body.role]).toEqual(['visitor', 'editor']);
});

test('common passwords are refused however they are typed', async () => {
  const visitor = await backend.signIn();
  for (const password of ['Password123', '١٢٣٤٥٦٧٨', '87654321', 'aaaaaaaa', ' '.repeat(8), visitor.user.email])
    expect((await visitor.put('/me/password', { password })).body.error.fields).toEqual({
      password: 'password_too_common',
    });
});

test('a session older than a code needs a new one to set a first password', async () => {
  const visitor = await backend.signIn();
  await query("UPDATE sessions SET code_used_at = now() - interval '11 minutes' WHERE user_id = $1", [visitor.user.id]);
  const { body } = await visitor.put('/me/password', { password: 'a long password' }, { key: 'any' });
  expect(body.error.fields).toEqual({ code: 'proof_needed' });
});

test('a browser is named from its header', async () => {
  const { email, code } = await askForCode();
  const agent = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:133.0) Gecko/20100101 Firefox/133.0';
  const { body } = await backend.guest.post('/auth/verify', { email, code }).set('User-Agent', agent);
  expect((await backend.as(body).get('/me/sessions')).body.items).toMatchObject([{ device_name: 'Firefox, Windows' }]);
});

test('an idempotency key is forgotten only after the app has stopped resending', async () => {
  const visitor = await backend.signIn();
  for (const days of [RESEND_DAYS + 29, RESEND_DAYS + 31]) {
    await visitor.put('/me', { display_name: 'Anna' }, { key: `${days}` });
    await query('UPDATE idempotency_keys SET created_at = now() - make_interval(days => $1) WHERE key = $2', [
      days,
      `${days}`,
    ]);
  }
  await JOBS.idempotencyKeys.run();
  expect(await query('SELECT key FROM idempotency_keys')).toEqual([{ key: `${RESEND_DAYS + 29}` }]);
});
