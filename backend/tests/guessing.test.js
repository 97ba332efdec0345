import { randomUUID } from 'node:crypto';
import { mailsTo } from '#testing/mailFolder.js';
import { anEmail } from '#testing/samples.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();
const password = 'a long password';

async function outcomeOf(path, body) {
  const answer = await backend.guest.post(`/auth/${path}`, body);
  return answer.body.error?.code ?? answer.status;
}

const longCodeFor = async (email) => /(\w{4}-){2}\w{4}/.exec((await mailsTo(backend.dataDir, email)).at(-1).text)[0];

/** Asks for a code and guesses wrongly five times. */
async function guessAtACode(email, device = randomUUID()) {
  await outcomeOf('code', { email, device });
  const code = (await backend.codeFor(email)) === '000000' ? '111111' : '000000';
  return Promise.all(Array.from({ length: 5 }, () => outcomeOf('verify', { email, device, code })));
}

test("a stranger's requests and guesses leave the owner's code working", async () => {
  const [email, device] = [anEmail(), randomUUID()];
  await outcomeOf('code', { email, device });
  const code = await backend.codeFor(email);
  for (let round = 0; round < 4; round += 1) await guessAtACode(email);
  expect(await outcomeOf('verify', { email, code, device: randomUUID() })).toBe('wrong_code');
  expect(await outcomeOf('verify', { email, code, device })).toBe(200);
});

test('guesses where no code was sent count against nothing', async () => {
  const email = anEmail();
  for (let guess = 0; guess < 35; guess += 1) await outcomeOf('verify', { email, code: '000000' });
  expect((await backend.signIn(email)).user.email).toBe(email);
});

test('with every limit used up, a known device gets in as usual and a new one by the long code', async () => {
  const [email, phone, newPhone] = [anEmail(), randomUUID(), randomUUID()];
  const owner = await backend.signIn(email, { device: phone });
  await owner.put('/me/password', { password });
  await owner.post('/auth/logout');

  const guesses = [];
  for (let round = 0; round < 9; round += 1) guesses.push(...(await guessAtACode(email)));
  expect(guesses).toEqual([...Array(30).fill('wrong_code'), ...Array(15).fill('long_code_needed')]);
  await Promise.all(Array.from({ length: 10 }, () => outcomeOf('login', { email, password: 'a guess' })));

  await outcomeOf('code', { email, device: newPhone });
  const [code, longCode] = [await backend.codeFor(email), await longCodeFor(email)];
  expect(await outcomeOf('code', { email, device: newPhone })).toBe('too_many_codes');
  expect(await outcomeOf('login', { email, password, device: newPhone })).toBe('use_a_code');
  expect(await outcomeOf('verify', { email, code, device: newPhone })).toBe('long_code_needed');

  expect(await outcomeOf('login', { email, password, device: phone })).toBe(200);
  expect((await backend.signIn(email, { device: phone })).user.email).toBe(email);
  expect(await outcomeOf('verify', { email, code: 'AAAA-AAAA-AAAA' })).toBe('wrong_code');
  expect(await outcomeOf('verify', { email, code: longCode.toLowerCase() })).toBe(200);
  expect(await outcomeOf('verify', { email, code: longCode })).toBe('wrong_code');
});

test('a device that its owner signs out from afar is a stranger again', async () => {
  const [email, stolen] = [anEmail(), randomUUID()];
  const owner = await backend.signIn(email);
  await owner.put('/me/password', { password });
  await backend.signIn(email, { device: stolen });
  await owner.delete(`/me/sessions/${(await owner.get('/me/sessions')).body.items[1].id}`);
  await Promise.all(Array.from({ length: 10 }, () => outcomeOf('login', { email, password: 'a guess' })));
  expect(await outcomeOf('login', { email, password, device: stolen })).toBe('use_a_code');
});
