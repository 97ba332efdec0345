import request from 'supertest';
import { newestCode } from './mailFolder.js';
import { anEmail } from './samples.js';

export const EDITOR_EMAIL = 'editor@example.test';

/**
 * Calls to an API, real or fake, by way of `send(call)`. `as(session)` and `signIn()` give `get`, `post`, `put`
 * and `delete`, each `(path, body, {key, form})`. `form` is multipart: `{field: text | {name, bytes}}`.
 * With `binary`, the answer's body is a Buffer.
 */
export function apiClient(send, codeFor) {
  function as(session) {
    const verb = (method) => (address, body, options) => {
      const [path, search] = address.split('?');
      return send({
        method,
        path,
        query: Object.fromEntries(new URLSearchParams(search)),
        body,
        token: session?.token,
        ...options,
      });
    };
    return { ...session, get: verb('GET'), post: verb('POST'), put: verb('PUT'), delete: verb('DELETE') };
  }
  const guest = as();

  /** `more` is the rest of the body, such as a `device` or a `second_factor`. */
  async function signIn(email = anEmail(), more = {}) {
    await guest.post('/auth/code', { email, ...more });
    const { status, body } = await guest.post('/auth/verify', { email, code: await codeFor(email), ...more });
    if (status !== 200) throw new Error(`Could not sign in: ${status} ${JSON.stringify(body)}`);
    return as(body);
  }

  return { as, guest, codeFor, signIn, signInEditor: () => signIn(EDITOR_EMAIL) };
}

/** A client of the real server described by `server()`, which returns `{url, dataDir}`. */
export function httpClient(server, codeFor = (email) => newestCode(server().dataDir, email)) {
  function send({ method, path, query, body, form, token, key, binary }) {
    const call = request(server().url)[method.toLowerCase()](`/api${path}`).query(query);
    if (token) call.auth(token, { type: 'bearer' });
    if (binary) call.responseType('blob');
    if (key) call.set('Idempotency-Key', key);
    for (const [field, value] of Object.entries(form ?? {})) {
      if (value.bytes) call.attach(field, Buffer.from(value.bytes), value.name);
      else call.field(field, value);
    }
    return body === undefined ? call : call.send(body);
  }
  return apiClient(send, codeFor);
}
