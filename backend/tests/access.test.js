// Each `access/*.access.js` maps 'METHOD /path' to `[statuses, prepare]`. The statuses are for a guest, the visitor who
// owns the record, another visitor and an editor. `prepare(owner, backend)` returns `{path, body, form}`, all optional.
import { anEmail } from '#testing/samples.js';
import { presentUser, User } from '../models/user.model.js';
import { loadRoutes } from '../routes/router.js';
import { startSession } from '../services/session.service.js';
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

/** The table needs hundreds of people, so they skip the emailed code. */
async function aNew(role) {
  const user = await User.create({ email: anEmail(), role });
  return backend.as({ token: await startSession(user.id, { byCode: true }), user: presentUser(user) });
}

const CALLERS = [() => backend.guest, (owner) => owner, () => aNew('visitor'), () => aNew('editor')];

test.each(Object.entries(table))('%s', async (route, [expected, prepare]) => {
  const [method, declaredPath] = route.split(' ');
  const statuses = [];
  for (const callerFor of CALLERS) {
    const owner = await aNew('visitor');
    const { path = declaredPath, body, form } = (await prepare?.(owner, backend)) ?? {};
    const caller = await callerFor(owner);
    statuses.push((await caller[method.toLowerCase()](path, body, { form })).status);
  }
  expect(statuses).toEqual(expected);
});
