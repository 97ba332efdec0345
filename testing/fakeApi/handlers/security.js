import { authenticatorCodeSchema, enrolmentSchema, newPasswordSchema } from '#rules/account/schemas.js';
import { Refusal, valid } from '../state.js';
import { fitsSecret, requireSecondFactor } from './auth.js';

export const FAKE_SECRET = 'JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP';
const RECOVERY_CODES = [...'ABCDEFGHJK'].map((letter) => `TEST-CODE-${letter.repeat(4)}`);

const wrong = (fields) => new Refusal(422, 'invalid', fields);
const tokensOf = (state, user) => Object.keys(state.sessions).filter((token) => state.sessions[token] === user.id);

function endOtherSessions({ state, user, token }) {
  for (const other of tokensOf(state, user)) if (other !== token) delete state.sessions[other];
}

function requireOwner({ state, user, token }, { code, current_password }, alsoRequire) {
  const session = state.sessionDetails[token];
  if (code) {
    if (code !== state.codes[user.email]) throw wrong({ code: 'wrong_code' });
  } else if (current_password) {
    if (current_password !== user.password) throw wrong({ current_password: 'wrong_current_password' });
  } else {
    if (alsoRequire || !session.byCode) throw wrong({ [user.password ? 'current_password' : 'code']: 'proof_needed' });
    session.byCode = false;
  }
  alsoRequire?.();
  if (code) delete state.codes[user.email];
}

export default {
  'visitor PUT /me/password'(call) {
    const { password, ...proof } = valid(newPasswordSchema, call.body);
    if (password === '12345678') throw wrong({ password: 'password_too_common' });
    requireOwner(call, proof);
    call.user.password = password;
    endOtherSessions(call);
  },
  'visitor GET /me/sessions': ({ state, user, token }) => ({
    items: tokensOf(state, user)
      .map((each) => {
        const { id, device_name, created_at } = state.sessionDetails[each];
        return { id, device_name, created_at, used_at: created_at, current: each === token };
      })
      .sort((a, b) => b.current - a.current),
  }),
  'visitor DELETE /me/sessions/:id'({ state, user, params }) {
    const token = tokensOf(state, user).find((each) => state.sessionDetails[each].id === params.id);
    if (!token) throw new Refusal(404, 'not_found');
    delete state.sessions[token];
  },
  'visitor POST /me/second-factor'(call) {
    const { state, user, token, body } = call;
    if (user.role !== 'editor') throw new Refusal(403, 'editors_only');
    const proof = valid(enrolmentSchema, body);
    requireOwner(call, proof, user.factor && (() => requireSecondFactor(user, proof.second_factor)));
    state.sessionDetails[token].offered = true;
    return { secret: FAKE_SECRET, uri: `otpauth://totp/Visitor%20Companion?secret=${FAKE_SECRET}` };
  },
  'visitor PUT /me/second-factor'(call) {
    const { code } = valid(authenticatorCodeSchema, call.body);
    const session = call.state.sessionDetails[call.token];
    if (!session.offered) throw new Refusal(409, 'no_secret_offered');
    if (!fitsSecret(code, FAKE_SECRET)) throw wrong({ code: 'wrong_second_factor' });
    session.offered = false;
    const recovery = RECOVERY_CODES.map((shown) => shown.replaceAll('-', ''));
    call.user.factor = { secret: FAKE_SECRET, recovery, used: [code] };
    endOtherSessions(call);
    return { recovery_codes: RECOVERY_CODES };
  },
};
