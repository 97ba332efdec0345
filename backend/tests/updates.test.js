import { UPDATES as STARTER_UPDATES } from '#rules/starter/updates.data.js';
import { query } from '../database/queries.js';
import { releaseDueUpdates } from '../services/updates.service.js';
import { addDevices, addUpdate, deviceNumber, pushesOf } from './support/messages.js';
import { useBackend } from './support/useBackend.js';
import { useFakePush } from './support/useFakePush.js';

const push = useFakePush();
const backend = useBackend(() => push.settings);
beforeAll(() => addDevices(2));

const inHours = (hours) => new Date(Date.now() + hours * 3_600_000);
const sync = async (since = '') => (await backend.guest.get(`/sync/updates?since=${since}`)).body;
const isShown = async (id) => (await sync()).items.some((update) => update.id === id);

async function moveTo(id, at) {
  await query('UPDATE official_updates SET published_at = $2 WHERE id = $1', [id, at]);
  await releaseDueUpdates();
}

test('an update stays private until its time, and is then pushed once in each language', async () => {
  const id = await addUpdate(inHours(1));
  await releaseDueUpdates();
  expect([await isShown(id), await pushesOf(push, id)]).toEqual([false, []]);

  await query('UPDATE official_updates SET published_at = $2 WHERE id = $1', [id, inHours(-1)]);
  await Promise.all(Array.from({ length: 5 }, releaseDueUpdates));
  expect(await isShown(id)).toBe(true);
  expect(await pushesOf(push, id)).toMatchObject([
    { to: deviceNumber(1), title: 'A test notice', body: 'Its text', data: { screen: 'Update', params: { id } } },
    { to: deviceNumber(2), title: 'إشعار تجريبي', body: 'Its text' },
  ]);
});

test('moved into the future it leaves the phones, and comes back with no second push', async () => {
  const id = await addUpdate(inHours(-1));
  await releaseDueUpdates();
  expect(await pushesOf(push, id)).toHaveLength(2);
  const { cursor } = await sync();
  await moveTo(id, inHours(1));
  expect(await sync(cursor)).toMatchObject({ items: [], deleted: [id] });
  await moveTo(id, inHours(-1));
  expect([await isShown(id), (await pushesOf(push, id)).length]).toEqual([true, 2]);
});

test('pushes that have not left wait for a postponed update, and go with a deleted one', async () => {
  const [postponed, deleted] = [await addUpdate(inHours(-1)), await addUpdate(inHours(-1))];
  await releaseDueUpdates();
  await moveTo(postponed, inHours(1));
  await query('DELETE FROM official_updates WHERE id = $1', [deleted]);
  expect([await pushesOf(push, postponed), await pushesOf(push, deleted)]).toEqual([[], []]);
  await moveTo(postponed, inHours(-1));
  expect(await pushesOf(push, postponed)).toHaveLength(2);
});

test('a starter update is never pushed', async () => {
  const [{ id }] = STARTER_UPDATES;
  await moveTo(id, inHours(1));
  await moveTo(id, inHours(-1));
  expect([await isShown(id), await pushesOf(push, id)]).toEqual([true, []]);
});
