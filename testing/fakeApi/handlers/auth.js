import {
  codeRequestSchema,
  codeSignInSchema,
  newPasswordSchema,
  passwordSignInSchema,
  profileSchema,
} from '#rules/account/schemas.js';
import { newId, Refusal, valid } from '../state.js';

export const FAKE_CODE = '012345';

export const presentUser = ({ password, ...user }) => ({ ...user, has_password: Boolean(password) });

export function openSession(state, email, language = 'en') {
  let user = state.users.find((known) => known.email === email);
  if (!user) {
    const role = email === 'editor@example.test' ? 'editor' : 'visitor';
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
  return { token, user: presentUser(user) };
}

export default {
  'guest GET /health': () => ({ status: 'ok' }),
  'guest GET /operator': () => ({ name: null }),
  'guest POST /auth/code'({ state, body }) {
    state.codes[valid(codeRequestSchema, body).email] = FAKE_CODE;
  },
  'guest POST /auth/verify'({ state, body }) {
    const { email, code, language } = valid(codeSignInSchema, body);
    if (state.codes[email] !== code) throw new Refusal(401, 'wrong_code');
    delete state.codes[email];
    return openSession(state, email, language);
  },
  'guest POST /auth/login'({ state, body }) {
    const { email, password } = valid(passwordSignInSchema, body);
    if (!state.users.some((user) => user.email === email && user.password === password))
      throw new Refusal(401, 'wrong_password');
    return openSession(state, email);
  },
  'visitor POST /auth/logout'({ state, token }) {
    delete state.sessions[token];
  },
  'visitor GET /me': ({ user }) => presentUser(user),
  'visitor PUT /me': ({ user, body }) =>
    presentUser(Object.assign(user, valid(profileSchema, body), { version: user.version + 1 })),
  'visitor PUT /me/password'({ state, user, token, body }) {
    user.password = valid(newPasswordSchema, body).password;
    for (const [other, userId] of Object.entries(state.sessions))
      if (userId === user.id && other !== token) delete state.sessions[other];
  },
};
