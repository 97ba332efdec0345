// Each `access/*.access.js` maps 'METHOD /path' to `[statuses, prepare]`. The statuses are for a guest, the visitor who
// owns the record, another visitor and an editor. `prepare(owner, backend)` returns `{path, body, form}`, all optional.
import { query } from '../database/connection.js';
import { loadRoutes } from '../routes/router.js';
import { loadModules } from '../utils/loadModules.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();
const table = Object.assign(
  {},
  ...(await loadModules('tests/access', '.access.js')).map(({ exports }) => exports.default),
);

test('the table has every route', async () => {
  const declared = (await loadRoutes()).map(({ method, path }) => `${method.toUpperCase()} ${path}`);
  expect(Object.keys(table).sort()).toEqual(declared.sort());
});

// The table signs in more often than one client may.
beforeEach(() => query('DELETE FROM rate_limits'));

const CALLERS = [() => backend.guest, (owner) => owner, () => backend.signIn(), () => backend.signInEditor()];

test.each(Object.entries(table))('%s', async (route, [expected, prepare]) => {
  const [method, declaredPath] = route.split(' ');
  const statuses = [];
  for (const callerFor of CALLERS) {
    const owner = await backend.signIn();
    const { path = declaredPath, body, form } = (await prepare?.(owner, backend)) ?? {};
    const caller = await callerFor(owner);
    statuses.push((await caller[method.toLowerCase()](path, body, { form })).status);
  }
  expect(statuses).toEqual(expected);
});
