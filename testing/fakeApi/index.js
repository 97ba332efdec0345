// The API in memory, for screen tests. The contract suite holds it to the same answers as the real one.
import { openSession } from './handlers/auth.js';
import { HANDLERS } from './handlers/index.js';
import { setMap } from './handlers/map.js';
import { createState, drop, put, Refusal, rowsOf } from './state.js';

const copy = (value) => (value === undefined ? value : JSON.parse(JSON.stringify(value)));

const ROUTES = HANDLERS.flatMap(Object.entries).map(([declaration, handle]) => {
  const [access, method, path] = declaration.split(' ');
  return {
    access,
    method,
    handle,
    pattern: new RegExp(`^${path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
    names: path.match(/(?<=:)\w+/g) ?? [],
  };
});

function authorise(state, access, token) {
  if (access === 'guest' || (access === 'either' && !token)) return undefined;
  if (state.purged.includes(state.sessions[token])) throw new Refusal(410, 'account_purged');
  const user = state.users.find(({ id }) => id === state.sessions[token]);
  if (!user) throw new Refusal(401, 'sign_in_needed');
  if (access === 'editor' && user.role !== 'editor') throw new Refusal(403, 'editors_only');
  return user;
}

function answer(state, { method, path, query = {}, body, form, token, key }) {
  const route = ROUTES.find((known) => known.method === method && known.pattern.test(path));
  if (!route) throw new Refusal(404, 'not_found');
  const user = authorise(state, route.access, token);
  const seenAs = user && key && `${user.id} ${key}`;
  const seen = seenAs && state.answers[seenAs];
  if (seen && seen.route !== `${method} ${path}`)
    throw new Refusal(422, 'invalid', { 'Idempotency-Key': 'used_on_another_route' });
  if (seen)
    return { status: seen.status, body: route.handle.answerAgain?.({ state, user }, seen.body.id) ?? seen.body };
  const values = route.pattern.exec(path).slice(1);
  const params = Object.fromEntries(route.names.map((name, index) => [name, values[index]]));
  const result = route.handle({ state, user, token, params, query, body: copy(body), form });
  const done = { status: result === undefined ? 204 : 200, body: copy(result) };
  if (seenAs) state.answers[seenAs] = { ...done, route: `${method} ${path}` };
  return done;
}

export function createFakeApi() {
  let faults = [];

  /** `what` is the start of a call, such as `'POST /expenses'`; `''` is every call. */
  const addFault =
    (fault) =>
    (what = '', times = Infinity) =>
      faults.push({ what, times, ...fault });

  const api = {
    state: createState(),
    /** Every call that was made, as `{method, path, query, body, token, key}`. */
    calls: [],

    /** The call never arrives. */
    fail: addFault({ fail: true }),
    /** The call is applied, and its answer never arrives. */
    loseReply: addFault({ loseReply: true }),
    refuse: (what, status, code, { fields, times } = {}) =>
      addFault({ refusal: new Refusal(status, code, fields) })(what, times),
    delay: (what, ms, times) => addFault({ ms })(what, times),
    mend: () => (faults = []),

    /** Serves these bytes as the street pack. */
    setMap: (bytes) => setMap(api.state, bytes),
    signIn: (email) => openSession(api.state, email),
    rows: (collection) => rowsOf(api.state, collection),
    put: (collection, fields) => put(api.state, collection, fields),
    drop: (collection, id) => drop(api.state, collection, id),

    /** Resolves to `{status, body}`, or rejects as a broken network does. */
    async handle(call) {
      api.calls.push(call);
      const fault = faults.find(({ what, times }) => times > 0 && `${call.method} ${call.path}`.startsWith(what)) ?? {};
      fault.times -= 1;
      if (fault.ms) await new Promise((resolve) => setTimeout(resolve, fault.ms));
      if (fault.fail) throw new Error('Network Error');
      let reply;
      try {
        reply = fault.refusal?.answer ?? answer(api.state, call);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        reply = error.answer;
      }
      if (fault.loseReply) throw new Error('Network Error');
      return copy(reply);
    },
  };
  return api;
}
