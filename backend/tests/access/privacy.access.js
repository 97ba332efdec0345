import { anyone, signedIn } from '../support/access.js';

const aDevice = () => ({ body: { token: 'ExponentPushToken[access]', language: 'en' } });

export default {
  'POST /push-token': [anyone(204), aDevice],
  'POST /me/push-token': [signedIn(204), aDevice],
  'GET /me/export': [signedIn()],
  'POST /me/deletion': [signedIn()],
  'DELETE /me/deletion': [signedIn()],
};
