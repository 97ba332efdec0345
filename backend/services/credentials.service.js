// Changes to how an account signs in. An open session is not enough for one: the phone may have been left on a table.
import { CODE_MINUTES } from '#rules/account/schemas.js';
import { inScope, query } from '../database/queries.js';
import { grantedRole } from '../models/user.model.js';
import { editorsOnly, invalid } from '../utils/errors.js';
import { identifyCaller } from './knownDevices.service.js';
import { hashPassword, isCommonPassword, isRightPassword } from './passwords.service.js';
import { offerSecret, requireSecondFactor } from './secondFactor.service.js';
import { mailAboutSecurity } from './securityMail.js';
import { endOtherSessions } from './session.service.js';
import { isRightCode, useUpCode } from './signInCodes.service.js';

/** The code that has just opened this session is a fresh one, for one change. */
async function useUpSignIn({ session_id }) {
  const used = await query(
    `UPDATE sessions SET code_used_at = NULL
     WHERE id = $1 AND code_used_at > now() - interval '${CODE_MINUTES} minutes' RETURNING 1`,
    [session_id],
  );
  return used.length > 0;
}

/** `alsoRequire(caller)` runs before an emailed code is used up, so that its refusal costs no new code. */
async function requireOwner(user, { current_password, code, device }, alsoRequire) {
  const caller = await identifyCaller(user.email, device);
  if (code) {
    if (!(await isRightCode(caller, code))) throw invalid({ code: 'wrong_code' });
  } else if (current_password) {
    if (!(await isRightPassword(caller, user, current_password)))
      throw invalid({ current_password: 'wrong_current_password' });
  } else if (alsoRequire || !(await useUpSignIn(user))) {
    throw invalid({ [user.password_hash ? 'current_password' : 'code']: 'proof_needed' });
  }
  await alsoRequire?.(caller);
  if (code && !(await useUpCode(caller, code))) throw invalid({ code: 'wrong_code' });
}

export async function setPassword(user, { password, ...proof }) {
  if (await isCommonPassword(password, user.email)) throw invalid({ password: 'password_too_common' });
  await requireOwner(user, proof);
  const hash = await hashPassword(password);
  await inScope(user.id, async () => {
    await query('UPDATE users SET password_hash = $2 WHERE id = $1', [user.id, hash]);
    await endOtherSessions(user);
    await mailAboutSecurity(user, 'passwordSet');
  });
}

/** Replacing an authenticator app needs a code from the present one, or a recovery code. */
export async function beginEnrolment(user, { second_factor, ...proof }) {
  if (grantedRole(user) !== 'editor') throw editorsOnly();
  const presentFactor = (caller) => requireSecondFactor(caller, user, second_factor);
  await requireOwner(user, proof, user.second_factor ? presentFactor : undefined);
  return offerSecret(user);
}
