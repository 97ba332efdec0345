import { anEmail } from '#testing/samples.js';
import { anyone, signedIn } from '../support/access.js';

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
};
