import path from 'node:path';
import { mailsTo } from '#testing/mailFolder.js';
import { aDraft, anEmail } from '#testing/samples.js';
import { codeOf, enrol } from '#testing/secondFactor.js';
import { perform as reset } from '../commands/reset-second-factor.command.js';
import { settings } from '../config/settings.js';
import { query } from '../database/queries.js';
import { restoreBackup } from '../services/backup/restore.js';
import { writeBackup } from '../services/backup/write.js';
import { sendQueued } from '../services/messages/index.js';
import { useBackend } from './support/useBackend.js';

const unused = Array.from({ length: 7 }, anEmail);
const backend = useBackend(() => ({ EDITOR_EMAILS: unused.join() }));
const password = 'a long password';

async function anEnrolledEditor() {
  const editor = await backend.signIn(unused.pop());
  await editor.put('/me/password', { password });
  const { email } = editor.user;
  async function logIn(second_factor) {
    const { body, status } = await backend.guest.post('/auth/login', { email, password, second_factor });
    return body.error?.code ?? status;
  }
  return { ...editor, email, logIn, ...(await enrol(editor, { current_password: password })) };
}

afterEach(() => (settings.production = false));

test('in production an editor sees no application until an authenticator app is set up', async () => {
  const [visitor, draft, email] = [await backend.signIn(), aDraft(), unused.pop()];
  await visitor.post('/permit/drafts', draft);
  await visitor.post('/permit/submit', { id: draft.id }).expect(200);
  settings.production = true;
  const [elsewhere, editor] = [await backend.signIn(email), await backend.signIn(email)];
  expect((await editor.get('/me')).body).toMatchObject({ role: 'editor', second_factor: 'needed' });
  expect((await editor.get('/editor/permits')).body.error.code).toBe('enrolment_needed');
  await editor.get(`/permit/${draft.id}`).expect(404);

  await enrol(editor);
  await editor.get('/editor/permits').expect(200);
  await editor.get(`/permit/${draft.id}`).expect(200);
  await elsewhere.get('/me').expect(401);
});

test('the secret and recovery codes are stored nowhere in clear, and each change sends a mail', async () => {
  const editor = await anEnrolledEditor();
  const [{ second_factor }] = await query('SELECT second_factor FROM users WHERE id = $1', [editor.user.id]);
  expect(second_factor.includes(editor.secret)).toBe(false);
  expect(await editor.logIn(editor.recoveryCodes[3])).toBe(200);
  await sendQueued();
  expect((await mailsTo(backend.dataDir, editor.email)).slice(1).map(({ text }) => text)).toEqual(
    [/^Your password was changed/, /^An authenticator app was set up/, /Codes left: 9/].map(expect.stringMatching),
  );
});

test('one code sent twice at once works once, and after ten wrong ones only a recovery code does', async () => {
  const { logIn, secret, recoveryCodes } = await anEnrolledEditor();
  const next = codeOf(secret, 1);
  expect((await Promise.all([logIn(next), logIn(next)])).sort()).toEqual([200, 'wrong_second_factor']);
  for (let guess = 0; guess < 9; guess += 1) expect(await logIn(next)).toBe('wrong_second_factor');
  expect([await logIn(next), await logIn(recoveryCodes[0])]).toEqual(['recovery_code_needed', 200]);
});

test('an open session and the password cannot replace the app without it', async () => {
  const editor = await anEnrolledEditor();
  const proof = { current_password: password };
  expect((await editor.post('/me/second-factor', proof)).body.error.code).toBe('second_factor_needed');
  const { secret } = await enrol(editor, { ...proof, second_factor: editor.recoveryCodes[0] });
  expect(await editor.logIn(editor.recoveryCodes[1])).toBe('wrong_second_factor');
  expect(await editor.logIn(codeOf(secret, 1))).toBe(200);
});

test('a reset signs the editor out, and a restore undoes neither it nor a newer app', async () => {
  const [lost, file] = [await anEnrolledEditor(), path.join(backend.dataDir, 'before.backup')];
  const later = await backend.signIn(unused.pop());
  await writeBackup(file);
  await reset({ email: lost.email }, () => {});
  await expect(reset({ email: lost.email })).rejects.toThrow('has no second factor');
  await lost.get('/me').expect(401);
  // The database that is restored into has a data key of its own.
  await query('UPDATE users SET second_factor = NULL');
  await query('DELETE FROM data_key');
  const { secret } = await enrol(later);

  await restoreBackup(file, { replace: true });
  expect(await lost.logIn()).toBe(200);
  await expect(backend.signIn(later.user.email)).rejects.toThrow('second_factor_needed');
  expect((await backend.signIn(later.user.email, { second_factor: codeOf(secret, 1) })).user.second_factor).toBe('on');
});
