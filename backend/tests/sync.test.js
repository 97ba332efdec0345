import { setTimeout as sleep } from 'node:timers/promises';
import request from 'supertest';
import { anExpense } from '#testing/samples.js';
import { inTransaction, query } from '../database/queries.js';
import { Note, Place } from '../models/content.model.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();
const page = async (collection, since = '') => (await backend.guest.get(`/sync/${collection}?since=${since}`)).body;

test('pages cover one large transaction exactly once', async () => {
  await query(`INSERT INTO places (id, section, subcategory, name_en, lat, lng)
    SELECT gen_random_uuid(), 'eat', 'cafe', 'Cafe ' || n, 25.3, 51.5 FROM generate_series(1, 6000) n`);
  const first = await page('places');
  const second = await page('places', first.cursor);
  const ids = [...first.items, ...second.items].map(({ id }) => id);
  expect([first.more, second.more]).toEqual([true, false]);
  expect([ids.length, new Set(ids).size]).toEqual([await Place.count(), await Place.count()]);
});

test('a cursor does not pass a row that commits late', async () => {
  let { cursor } = await page('notes');
  const seen = [];
  async function follow() {
    const next = await page('notes', cursor);
    seen.push(...next.items.map(({ key }) => key));
    cursor = next.cursor;
  }
  const slow = inTransaction(async () => {
    await Note.create({ key: 'slow', text_en: 'Slow' });
    await sleep(400);
  });
  await sleep(100);
  const quick = Note.create({ key: 'quick', text_en: 'Quick' });
  await sleep(100);
  await follow();
  await Promise.all([slow, quick]);
  await follow();
  expect(seen.sort()).toEqual(['quick', 'slow']);
});

test('a public answer is compressed, has an ETag, and changes with the first request after an edit', async () => {
  const { headers, body } = await backend.guest.get('/sync/rides');
  const again = () => request(backend.url).get('/api/sync/rides').set('If-None-Match', headers.etag);
  expect([headers['content-encoding'], (await again()).status]).toEqual(['gzip', 304]);
  const small = await fetch(`${backend.url}/api/sync/rides`, { headers: { 'Accept-Encoding': 'gzip, br' } });
  expect([small.headers.get('content-encoding'), await small.json()]).toEqual(['br', body]);
  await query("UPDATE ride_providers SET name = 'Renamed'");
  expect((await again()).body.items[0]).toMatchObject({ name: 'Renamed', version: 2 });
});

test('a cursor from a history that was lost is unknown, even after newer writes', async () => {
  const visitor = await backend.signIn();
  await visitor.post('/expenses', anExpense());
  const { cursor } = (await visitor.get('/sync/expenses')).body;
  await query('DELETE FROM sync_ticks WHERE tick = $1', [cursor]);
  await visitor.post('/expenses', anExpense());
  expect((await visitor.get(`/sync/expenses?since=${cursor}`)).body.reset).toBe(true);
});

test.each([
  ['0.10.0', 426],
  ['1.0.0', 200],
  ['10.0.0', 200],
])('an app of version %s gets a %i', async (version, status) => {
  const { token } = await backend.signIn();
  const call = request(backend.url).get('/api/sync/trips').auth(token, { type: 'bearer' });
  expect((await call.set('App-Version', version)).status).toBe(status);
});

test("nobody's records are synced to another", async () => {
  const [visitor, other] = [await backend.signIn(), await backend.signIn()];
  const gone = anExpense();
  for (const expense of [gone, anExpense()]) await visitor.post('/expenses', expense);
  await visitor.delete(`/expenses/${gone.id}`);
  expect((await other.get('/sync/expenses')).body).toMatchObject({ items: [], deleted: [] });
});

test("starter content does not return over an editor's work", async () => {
  await query("DELETE FROM embassies WHERE country <> 'GB'");
  await query("UPDATE embassies SET hours = 'By appointment'");
  await backend.restart();
  expect((await page('embassies')).items).toMatchObject([{ country: 'GB', hours: 'By appointment' }]);
});
