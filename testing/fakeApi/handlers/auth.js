import { codeRequestSchema, codeSignInSchema, passwordSignInSchema, profileSchema } from '#rules/account/schemas.js';
import { codeOf } from '../../secondFactor.js';
import { newId, Refusal, valid } from '../state.js';

export const FAKE_CODE = '012345';
export const EDITORS = ['editor@example.test', 'second-factor@example.test'];

export const presentUser = ({ password, factor, ...user }) => ({
  ...user,
  has_password: Boolean(password),
  ...(user.role === 'editor' && { second_factor: factor ? 'on' : (user.second_factor ?? 'off') }),
});

export const fitsSecret = (token, secret) => [-1, 0, 1].some((steps) => codeOf(secret, steps) === token);

export function requireSecondFactor(user, code) {
  if (!user?.factor) return;
  if (!code) throw new Refusal(401, 'second_factor_needed');
  const { secret, recovery, used } = user.factor;
  if (used.includes(code) || !(recovery.includes(code) || fitsSecret(code, secret)))
    throw new Refusal(401, 'wrong_second_factor');
  used.push(code);
}

const userAt = (state, email) => state.users.find((known) => known.email === email);

export function openSession(state, email, { language = 'en', device_name = null, byCode = true } = {}) {
  let user = userAt(state, email);
  if (!user) {
    const role = EDITORS.includes(email) ? 'editor' : 'visitor';
    user = {
      id: newId(),
      email,
      role,
      language,
      display_name: null,
      nationality: null,
      version: 1,
      created_at: new Date().toISOString(),
      deletion_requested_at: null,
    };
    state.users.push(user);
  }
  const token = `token-${newId()}`;
  state.sessions[token] = user.id;
  (state.sessionDetails ??= {})[token] = { id: newId(), device_name, created_at: new Date().toISOString(), byCode };
  return { token, user: presentUser(user) };
}

export default {
  'guest GET /health': () => ({ status: 'ok' }),
  'guest GET /operator': () => ({ name: null }),
  'guest POST /auth/code'({ state, body }) {
    state.codes[valid(codeRequestSchema, body).email] = FAKE_CODE;
  },
  'guest POST /auth/verify'({ state, body }) {
    const { email, code, second_factor, ...details } = valid(codeSignInSchema, body);
    if (state.codes[email] !== code) throw new Refusal(401, 'wrong_code');
    requireSecondFactor(userAt(state, email), second_factor);
    delete state.codes[email];
    return openSession(state, email, details);
  },
  'guest POST /auth/login'({ state, body }) {
    const { email, password, second_factor, device_name } = valid(passwordSignInSchema, body);
    if (userAt(state, email)?.password !== password) throw new Refusal(401, 'wrong_password');
    requireSecondFactor(userAt(state, email), second_factor);
    return openSession(state, email, { device_name, byCode: false });
  },
  'visitor POST /auth/logout'({ state, token }) {
    delete state.sessions[token];
  },
  'visitor GET /me': ({ user }) => presentUser(user),
  'visitor PUT /me': ({ user, body }) =>
    presentUser(Object.assign(user, valid(profileSchema, body), { version: user.version + 1 })),
};
