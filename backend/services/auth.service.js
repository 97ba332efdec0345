import { createHash, randomInt } from 'node:crypto';
import bcrypt from 'bcrypt';
import { CODE_MINUTES, CODE_TRIES } from '#rules/account/schemas.js';
import { keyedHash } from '../config/secret.js';
import { settings } from '../config/settings.js';
import { inTransaction, query } from '../database/queries.js';
import { presentUser, User } from '../models/user.model.js';
import { ApiError } from '../utils/errors.js';
import { defineLimit } from './limits.service.js';
import { endOtherSessions, startSession } from './session.service.js';
import { mailSignInCode } from './signInMail.js';

const BCRYPT_COST = 11;
const NOBODYS_HASH = `$2b$${BCRYPT_COST}$${'.'.repeat(53)}`;

// A hotel's guests share one IP address, so its limit is high. The limits for each email address stop guessing.
const perClient = defineLimit('client', 1000, 15);
const codesPerAddress = defineLimit('codes', 10, 15);
const codeTriesPerAddress = defineLimit('code-tries', 20, 60);
const passwordTriesPerAddress = defineLimit('password-tries', 10, 15);

/** bcrypt ignores input past 72 bytes, which is 36 Arabic letters. */
const digest = (password) => createHash('sha256').update(password.normalize('NFKC')).digest('base64');
const codeHash = (email, code) => keyedHash(`${email} ${code}`);
const signIn = async (user) => ({ token: await startSession(user.id), user: presentUser(user) });

async function isCurrentCode(email, code) {
  const found = await query('SELECT 1 FROM sign_in_codes WHERE email = $1 AND code_hash = $2 AND expires_at > now()', [
    email,
    codeHash(email, code),
  ]);
  return found.length > 0;
}

export async function sendCode({ email, language }, client) {
  await perClient.spend(client);
  await codesPerAddress.spend(email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, now() + interval '${CODE_MINUTES} minutes')
     ON CONFLICT (email) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`,
    [email, codeHash(email, code)],
  );
  await mailSignInCode({ email, code, language }, () => isCurrentCode(email, code));
}

/** Counts a try, and uses the code up if it is right. */
async function takeCode(email, code) {
  const [tried] = await query(
    `UPDATE sign_in_codes SET tries = tries + 1 WHERE email = $1 AND tries < ${CODE_TRIES} AND expires_at > now() RETURNING 1`,
    [email],
  );
  if (!tried) return false;
  const used = await query('DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING 1', [
    email,
    codeHash(email, code),
  ]);
  return used.length > 0;
}

export async function signInWithCode({ email, code, language = 'en' }, client) {
  await perClient.spend(client);
  await codeTriesPerAddress.spend(email);
  if (!(await takeCode(email, code))) throw new ApiError(401, 'wrong_code', 'That code is wrong or has expired.');
  await codeTriesPerAddress.clear(email);
  await codesPerAddress.clear(email);
  const role = settings.editorEmails.includes(email) ? 'editor' : 'visitor';
  await query('INSERT INTO users (email, role, language) VALUES ($1, $2, $3) ON CONFLICT (email) DO NOTHING', [
    email,
    role,
    language,
  ]);
  return signIn(await User.findOne({ where: { email } }));
}

export async function signInWithPassword({ email, password }, client) {
  await perClient.spend(client);
  await passwordTriesPerAddress.spend(email);
  const user = await User.findOne({ where: { email } });
  // The comparison runs even without an account, so that the time taken tells nothing.
  const matches = await bcrypt.compare(digest(password), user?.password_hash ?? NOBODYS_HASH);
  if (!matches || !user?.password_hash)
    throw new ApiError(401, 'wrong_password', 'That email and password do not match.');
  await passwordTriesPerAddress.clear(email);
  return signIn(user);
}

/** Signs every other device out. */
export async function setPassword(user, password) {
  const password_hash = await bcrypt.hash(digest(password), BCRYPT_COST);
  await inTransaction(async () => {
    await User.update({ password_hash }, { where: { id: user.id } });
    await endOtherSessions(user);
  });
}

export const applyEditorList = () =>
  query(
    `UPDATE users SET role = CASE WHEN email = ANY ($1) THEN 'editor' ELSE 'visitor' END
     WHERE role = 'editor' OR email = ANY ($1)`,
    [settings.editorEmails],
  );
