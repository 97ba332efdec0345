import { createHash } from 'node:crypto';
import bcrypt from 'bcrypt';
import { tidy } from '#rules/common/text.js';
import { defineLimit } from './limits.service.js';

const BCRYPT_COST = 11;
const NOBODYS_HASH = `$2b$${BCRYPT_COST}$${'.'.repeat(53)}`;

const guesses = defineLimit('password-tries', 10, 15, {
  code: 'use_a_code',
  message: 'Too many wrong passwords have been tried for this address. Use an emailed code.',
});

/** bcrypt ignores input past 72 bytes, which is 36 Arabic letters. */
const digest = (password) => createHash('sha256').update(password.normalize('NFKC')).digest('base64');

export const hashPassword = (password) => bcrypt.hash(digest(password), BCRYPT_COST);

/** The comparison runs even without a `user`, so that the time taken tells nothing. */
export async function isRightPassword({ limitKey }, user, password) {
  await guesses.spend(limitKey);
  const matches = await bcrypt.compare(digest(password), user?.password_hash ?? NOBODYS_HASH);
  if (!matches || !user?.password_hash) return false;
  await guesses.refund(limitKey);
  return true;
}

// zxcvbn's list leaves out what its patterns find, so repeats and runs are looked for here.
const RUNS = ['01234567890', 'abcdefghijklmnopqrstuvwxyz'].flatMap((run) => [run, [...run].reverse().join('')]);
const REPEAT = /^(.{1,4})\1+$/u;

export async function isCommonPassword(password, email) {
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  const plain = tidy(password, { letters: 'lower' });
  return (
    [email, email.split('@')[0]].includes(plain) ||
    REPEAT.test(plain) ||
    RUNS.some((run) => run.includes(plain)) ||
    dictionary['passwords-common'].includes(plain)
  );
}
