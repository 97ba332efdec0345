// A mail holds two codes. The six-digit one works only on the device that asked, so a stranger's requests and guesses
// spoil only the stranger's own codes. The long one cannot be guessed, so it works anywhere and under no limit: it is
// the owner's way in on a new device while a stranger keeps the address's limits used up.
import { randomInt } from 'node:crypto';
import { CODE_MINUTES, CODE_TRIES } from '#rules/account/schemas.js';
import { keyedHash } from '../config/secret.js';
import { query } from '../database/queries.js';
import { isLongCode, newLongCode } from '../utils/longCode.js';
import { defineLimit } from './limits.service.js';
import { mailSignInCode } from './signInMail.js';

// The period is a code's life, so whenever a request is refused the inbox holds a long code that still works.
const mails = defineLimit('codes', 10, CODE_MINUTES, {
  code: 'too_many_codes',
  message: 'Too many codes have been sent to this address. Use the long code from the newest email.',
});
// A year of guessing at this rate has one chance in a hundred.
const guesses = defineLimit('code-guesses', 30, 24 * 60, {
  code: 'long_code_needed',
  message: 'Too many wrong codes have been tried for this address. Use the long code from the same email.',
});

const CURRENT = 'email = $1 AND $2 IN (code_hash, long_code_hash) AND expires_at > now()';
const naming = (email, code) => [email, keyedHash(`${email} ${code}`)];
const isCurrent = async (email, code) =>
  (await query(`SELECT 1 FROM sign_in_codes WHERE ${CURRENT}`, naming(email, code))).length > 0;

export async function issueCode({ email, deviceHash, limitKey }, language) {
  await mails.spend(limitKey);
  const [code, longCode] = [String(randomInt(1_000_000)).padStart(6, '0'), newLongCode()];
  await query(
    `INSERT INTO sign_in_codes (email, code_hash, long_code_hash, device_hash, expires_at)
     VALUES ($1, $2, $3, $4, now() + interval '${CODE_MINUTES} minutes')
     ON CONFLICT (email, device_hash) DO UPDATE SET (code_hash, long_code_hash, expires_at, tries) =
       (excluded.code_hash, excluded.long_code_hash, excluded.expires_at, 0)`,
    [...naming(email, code), naming(email, longCode)[1], deviceHash],
  );
  await mailSignInCode({ email, code, longCode, language }, () => isCurrent(email, longCode));
}

/** A try is counted before it is judged, so that guesses sent together cannot pass a limit. A right one is given back. */
export async function isRightCode({ email, deviceHash, limitKey }, code) {
  if (isLongCode(code)) return isCurrent(email, code);
  const countTry = (step) =>
    query(
      `UPDATE sign_in_codes SET tries = tries + $4 WHERE email = $1 AND device_hash = $3 AND expires_at > now()
         AND tries + $4 <= ${CODE_TRIES} RETURNING code_hash = $2 AS matches`,
      [...naming(email, code), deviceHash, step],
    );
  const [tried] = await countTry(1);
  if (!tried) return false;
  await guesses.spend(limitKey);
  if (!tried.matches) return false;
  await guesses.refund(limitKey);
  await countTry(-1);
  return true;
}

/** False where another request has used it first. */
export async function useUpCode({ email, limitKey }, code) {
  const used = await query(`DELETE FROM sign_in_codes WHERE ${CURRENT} RETURNING 1`, naming(email, code));
  if (used.length) await mails.clear(limitKey);
  return used.length > 0;
}
