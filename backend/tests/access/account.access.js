import { anEmail } from '#testing/samples.js';
import { anyone, editorsOnly, ownerOnly, signedIn } from '../support/access.js';

const password = 'a long password';

export default {
  'GET /health': [anyone()],
  'GET /operator': [anyone()],
  'POST /auth/code': [anyone(204), () => ({ body: { email: anEmail() } })],
  'POST /auth/verify': [
    anyone(),
    async ({ user: { email } }, backend) => {
      await backend.guest.post('/auth/code', { email });
      return { body: { email, code: await backend.codeFor(email) } };
    },
  ],
  'POST /auth/login': [
    anyone(),
    async (owner) => {
      await owner.put('/me/password', { password });
      return { body: { email: owner.user.email, password } };
    },
  ],
  'POST /auth/logout': [signedIn(204)],
  'GET /me': [signedIn()],
  'PUT /me': [signedIn(), () => ({ body: { language: 'en' } })],
  'PUT /me/password': [signedIn(204), () => ({ body: { password } })],
  'GET /me/sessions': [signedIn()],
  'DELETE /me/sessions/:id': [
    ownerOnly(204),
    async (owner) => ({ path: `/me/sessions/${(await owner.get('/me/sessions')).body.items[0].id}` }),
  ],
  'POST /me/second-factor': [editorsOnly(), () => ({ body: {} })],
  'PUT /me/second-factor': [signedIn(409), () => ({ body: { code: '123456' } })],
};
