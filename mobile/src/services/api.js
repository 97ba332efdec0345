import { create } from 'axios';
import { API_IS_SAFE, API_URL } from '#config/apiUrl';
import { store } from '#store';
import { offlineChanged, slowCallsChanged } from '#store/connectionSlice';
import { version } from '../../package.json';

const TIMEOUT_MS = 15_000;
const SLOW_MS = 600;

export const http = create({ baseURL: API_URL, timeout: TIMEOUT_MS, validateStatus: null });

/** `code` is translated under `errors`. With no usable answer the status is 0 and the code is `connection_needed`. */
export class ApiFailure extends Error {
  constructor(status, { code, fields, details }) {
    super(code);
    Object.assign(this, { status, code, fields, details });
  }
}

let credentials = null;

/** `{token, onRefused(failure)}` for the calls that follow, or null. `onRefused` hears of a 401 or a 410. */
export const setCredentials = (next) => (credentials = next);

const isJson = (response) => /json/.test(response.headers['content-type']);

/** Anything but our API's own kind of answer, such as a hotel's Wi-Fi page or a proxy's error, counts as no answer. */
function readAnswer(response, expects) {
  const { status, data } = response;
  if (status === 204) return { data: undefined };
  if (status < 300 && expects)
    return response.headers['content-type']?.startsWith(expects) ? { data: new Uint8Array(data) } : null;
  if (!isJson(response)) return status === 413 ? { failure: new ApiFailure(status, { code: 'too_large' }) } : null;
  const body = expects ? JSON.parse(new TextDecoder().decode(data)) : data;
  if (status < 300) return typeof body === 'object' ? { data: body } : null;
  return body?.error?.code ? { failure: new ApiFailure(status, body.error) } : null;
}

async function withSpinner(call) {
  let slow = false;
  const timer = setTimeout(() => {
    slow = true;
    store.dispatch(slowCallsChanged(1));
  }, SLOW_MS);
  try {
    return await call;
  } finally {
    clearTimeout(timer);
    if (slow) store.dispatch(slowCallsChanged(-1));
  }
}

/**
 * Resolves to the answer's body, or rejects with an ApiFailure. Options:
 * `params`; `key`, an idempotency key; `expects`, a media type whose bytes are wanted in place of JSON;
 * `as`, other credentials or null for none; `quiet`, for no spinner; and axios's `timeout` and `onUploadProgress`.
 */
export async function request(method, url, data, { key, expects, as = credentials, quiet, ...options } = {}) {
  if (!API_IS_SAFE) throw new ApiFailure(0, { code: 'insecure_api' });
  const headers = {
    ...(as && { Authorization: `Bearer ${as.token}`, 'App-Version': version }),
    ...(key && { 'Idempotency-Key': key }),
    ...(data instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
  };
  const call = http
    .request({ method, url, data, headers, responseType: expects ? 'arraybuffer' : 'json', ...options })
    .then((response) => readAnswer(response, expects))
    .catch(() => null);
  const answer = await (quiet ? call : withSpinner(call));

  store.dispatch(offlineChanged(!answer));
  if (!answer) throw new ApiFailure(0, { code: 'connection_needed' });
  if (!answer.failure) return answer.data;
  if (as === credentials && ['sign_in_needed', 'account_purged'].includes(answer.failure.code))
    as?.onRefused(answer.failure);
  throw answer.failure;
}

export const api = {
  get: (url, options) => request('GET', url, undefined, options),
  post: (url, data, options) => request('POST', url, data, options),
  put: (url, data, options) => request('PUT', url, data, options),
  delete: (url, options) => request('DELETE', url, undefined, options),
};
