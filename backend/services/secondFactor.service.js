// An authenticator app's secret is kept in `users.second_factor`, sealed together with the last time step that was
// accepted and the hashes of the recovery codes that are left.
import { createHash } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import { inScope, query } from '../database/queries.js';
import { ApiError, conflict, invalid, OperatorError } from '../utils/errors.js';
import { grouped, isLongCode, newLongCode } from '../utils/longCode.js';
import { defineLimit } from './limits.service.js';
import { mailAboutSecurity } from './securityMail.js';
import { endOtherSessions } from './session.service.js';
import { openVault } from '../database/vault.js';

const RECOVERY_CODES = 10;

// Three codes are right at any moment, so a year of guessing at this rate has one chance in a hundred.
const guesses = defineLimit('factor-guesses', 10, 24 * 60, {
  code: 'recovery_code_needed',
  message: 'Too many wrong authenticator codes have been tried. Use a recovery code.',
});

const placeOf = (userId) => `users.second_factor/${userId}`;
const pendingPlaceOf = (user) => `sessions.pending_factor/${user.session_id}`;
const recoveryHash = (code) => createHash('sha256').update(code).digest('base64url');

const store = async (userId, factor) =>
  query('UPDATE users SET second_factor = $2 WHERE id = $1', [
    userId,
    (await openVault()).sealJson(factor, placeOf(userId)),
  ]);

/** The time step that `token` belongs to, or null. A step either side of the present allows for a phone's clock. */
function stepOf(token, secret) {
  const [totp, timestamp] = [new TOTP({ secret }), Date.now()];
  const offset = totp.validate({ token, timestamp, window: 1 });
  return offset === null ? null : totp.counter({ timestamp }) + offset;
}

/** The factor once `code` is used up, or null where the code is wrong or was used before. */
function afterUsing(code, factor) {
  if (isLongCode(code)) {
    const recovery = factor.recovery.filter((hash) => hash !== recoveryHash(code));
    return recovery.length < factor.recovery.length ? { ...factor, recovery } : null;
  }
  const step = stepOf(code, factor.secret);
  return step > factor.step ? { ...factor, step } : null;
}

const useUp = (user, code) =>
  inScope(user.id, async () => {
    const [{ second_factor }] = await query('SELECT second_factor FROM users WHERE id = $1', [user.id]);
    const next = second_factor && afterUsing(code, (await openVault()).openJson(second_factor, placeOf(user.id)));
    if (!next) return false;
    await store(user.id, next);
    if (isLongCode(code)) await mailAboutSecurity(user, 'recoveryCodeUsed', next.recovery.length);
    return true;
  });

/** Passes anyone who has no second factor. Call it only once the first is proved, so that no stranger spends its limit. */
export async function requireSecondFactor({ limitKey }, user, code) {
  if (!user?.second_factor) return;
  if (!code)
    throw new ApiError(401, 'second_factor_needed', 'Send an authenticator or recovery code as second_factor.');
  if (!isLongCode(code)) await guesses.spend(limitKey);
  if (!(await useUp(user, code)))
    throw new ApiError(401, 'wrong_second_factor', 'That code is wrong, or was used before.');
  if (!isLongCode(code)) await guesses.refund(limitKey);
}

/** The secret waits on this session, and changes nothing until a code from it is confirmed. */
export async function offerSecret(user) {
  const totp = new TOTP({ issuer: 'Visitor Companion', label: user.email, secret: new Secret() });
  const sealed = (await openVault()).seal(totp.secret.base32, pendingPlaceOf(user));
  await query('UPDATE sessions SET pending_factor = $2 WHERE id = $1', [user.session_id, sealed]);
  return { secret: totp.secret.base32, uri: totp.toString() };
}

/** Ends the other sessions, so that every session of an account with a second factor has passed it. */
export const confirmSecret = (user, code) =>
  inScope(user.id, async () => {
    const [session] = await query('SELECT pending_factor FROM sessions WHERE id = $1', [user.session_id]);
    if (!session?.pending_factor) throw conflict('no_secret_offered', 'Ask for a secret first.');
    const secret = String((await openVault()).open(session.pending_factor, pendingPlaceOf(user)));
    const step = stepOf(code, secret);
    if (step === null) throw invalid({ code: 'wrong_second_factor' });
    const codes = Array.from({ length: RECOVERY_CODES }, newLongCode);
    await store(user.id, { secret, step, recovery: codes.map(recoveryHash) });
    await query('UPDATE sessions SET pending_factor = NULL WHERE id = $1', [user.session_id]);
    await endOtherSessions(user);
    await mailAboutSecurity(user, 'secondFactorSet');
    return { recovery_codes: codes.map(grouped) };
  });

/** For an editor who has lost both the phone and the recovery codes. It signs them out everywhere. */
export async function resetSecondFactor(email) {
  const [user] = await query('SELECT id, email, language, second_factor FROM users WHERE email = $1', [email]);
  if (!user?.second_factor) throw new OperatorError(`${email} has no ${user ? 'second factor' : 'account'}.`);
  await inScope(user.id, async () => {
    await query('UPDATE users SET second_factor = NULL WHERE id = $1', [user.id]);
    await endOtherSessions({ id: user.id, session_id: null });
    await mailAboutSecurity(user, 'secondFactorReset');
  });
  await guesses.clear(email);
}

/** Call before a restore. The function that it gives stores today's factors again, under the backup's data key. */
export async function holdSecondFactors() {
  const vault = await openVault();
  const users = await query('SELECT id, second_factor FROM users WHERE second_factor IS NOT NULL');
  return async () => {
    for (const { id, second_factor } of users) await store(id, vault.openJson(second_factor, placeOf(id)));
  };
}
