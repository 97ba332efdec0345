import { anEmail } from '#testing/samples.js';
import { query } from '../database/queries.js';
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
