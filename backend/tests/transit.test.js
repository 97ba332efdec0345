import fs from 'node:fs';
import { addDays, qatarInstant } from '#rules/common/dates.js';
import { nextDepartures } from '#rules/transit/departures.js';
import { planRoute } from '#rules/transit/planner.js';
import { loadTimetable } from '#rules/transit/timetable.js';
import { exhaustiveSearch } from '#testing/transit/exhaustive.js';
import { seeded } from '#testing/transit/network.js';
import { hasPublicFeeds, plainNetwork, PUBLIC_FEEDS, tablesOf } from '#testing/transit/publicFeeds.js';
import { SAMPLE_FEED, sampleUpload } from '#testing/transit/sampleFeed.js';
import { zipOf } from '#testing/transit/zip.js';
import { query } from '../database/queries.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();
let editor;
beforeAll(async () => {
  editor = await backend.signInEditor();
});

const upload = (name, file, search = 'week=2027-03-07') =>
  editor.post(`/editor/import/transit?${search}`, undefined, { form: { name, file } });
const synced = async (since = '') => (await backend.guest.get(`/sync/transit?since=${since}`)).body;
const feedNames = async () => (await editor.get('/editor/transit')).body.items.map(({ name }) => name);
const edited = (file, from, to) => sampleUpload({ [file]: SAMPLE_FEED[file].replace(from, to) });
const MORNING = qatarInstant('2027-03-10', 9 * 60);

test('a feed is previewed, added beside the metro, and not changed by a second import', async () => {
  const { cursor } = await synced();
  const preview = await upload('Buses', sampleUpload(), 'dry_run=1');
  expect(preview.body).toMatchObject({
    name: 'buses',
    dry_run: true,
    replaces: false,
    stops: { total: 6, added: 6 },
    lines: { total: 2, added: 2 },
    days: { weekday: { trips: 5 }, friday: { trips: 3 } },
    warnings: [],
  });
  expect((await synced()).cursor).toBe(cursor);

  await upload('buses', sampleUpload());
  const first = await synced();
  expect(await feedNames()).toEqual(['buses', 'metro', 'tram']);
  expect(nextDepartures(loadTimetable(first.items), 'west', MORNING)[0]).toMatchObject({
    line_id: 'b1',
    time: '09:50',
  });

  expect((await upload('buses', sampleUpload())).body).toMatchObject({
    unchanged: true,
    stops: { added: 0, changed: 0 },
  });
  expect((await synced()).cursor).toBe(first.cursor);
  expect(await query('SELECT 1 FROM import_pages')).toEqual([]);
});

test('a new version sends only the parts that changed, and a suspended line stays suspended', async () => {
  await upload('buses', sampleUpload());
  const suspend = (suspended, line = 'b1') => editor.put('/editor/transit/buses', { line_id: line, suspended });
  const departures = async () => nextDepartures(loadTimetable((await synced()).items), 'west', MORNING);
  expect((await suspend(true)).body.lines).toMatchObject([{ suspended: true }, { suspended: false }]);
  expect((await suspend(true, 'b9')).status).toBe(404);

  const { cursor } = await synced();
  const { body } = await upload('buses', edited('stops.txt', 'Old Well', 'New Well'));
  expect(body).toMatchObject({ replaces: true, unchanged: false, stops: { added: 0, changed: 1, removed: 0 } });
  expect((await synced(cursor)).items.map(({ id }) => id)).toEqual(['buses/0', 'buses/head']);
  expect(await departures()).toEqual([]);
  await suspend(false);
  expect(await departures()).toHaveLength(2);
});

test('a bad feed names each cause and leaves the old timetable in place', async () => {
  const { cursor } = await synced();
  const { status, body } = await upload('metro', edited('stop_times.txt', /9:50:00,west|25:00:00,hub-a/g, 'soon,moon'));
  expect([status, body.error.code]).toEqual([422, 'bad_feed']);
  expect(body.error.message).toContain('stop_times.txt, row 2, stop_id, "moon": Nothing in the feed has this id.');
  expect(body.error.details.errors.map(({ row, column }) => `${row} ${column}`)).toEqual([
    '2 stop_id',
    '2 departure_time',
    '7 stop_id',
    '7 departure_time',
  ]);
  expect((await synced()).cursor).toBe(cursor);
});

test('wrong choices and an oversized feed are refused', async () => {
  const fieldsOf = async (answer) => (await answer).body.error.fields;
  expect(await fieldsOf(upload('a/b', sampleUpload()))).toEqual({ name: 'bad_feed_name' });
  expect(await fieldsOf(upload('buses', sampleUpload(), 'week=2027-03-10'))).toEqual({ week: 'not_sunday' });
  expect(await fieldsOf(editor.post('/editor/import/transit', { name: 'buses' }))).toEqual({ file: 'required' });
  const { status, body } = await upload('buses', {
    name: 'big.zip',
    bytes: zipOf(SAMPLE_FEED, { 'stops.txt': 501 * 2 ** 20 }),
  });
  expect([status, body.error.message]).toEqual([413, 'The file is larger than the limit of 500 MB unpacked.']);
});

test('an import shows its progress while visitors are still answered', async () => {
  const progress = async () => (await editor.get('/editor/import/transit/progress?name=slow')).body;
  const rows = 'shuttle,00:12:00,00:12:00,north,2,,\n'.repeat(100_000);
  let done = false;
  const importing = upload('slow', edited('stop_times.txt', /$/, rows), 'dry_run=1').then(() => (done = true));
  const percents = new Set();
  while (!done) percents.add((await progress()).percent);
  await importing;
  expect(percents.size).toBeGreaterThan(2);
  expect(await progress()).toEqual({ stage: null, percent: 0 });
});

test('the estimated metro can be replaced, and a feed removed', async () => {
  await upload('metro', sampleUpload());
  const { items, cursor } = await synced();
  expect(loadTimetable(items).stopById.has('msheireb')).toBe(false);
  expect(items.find(({ id }) => id === 'metro/head').estimated).toBeUndefined();

  expect((await editor.delete('/editor/transit/metro')).status).toBe(204);
  expect((await synced(cursor)).deleted).toEqual(['metro/0', 'metro/1', 'metro/head']);
  expect((await editor.delete('/editor/transit/metro')).status).toBe(404);
});

const title = hasPublicFeeds ? 'the real feed $name' : 'the real feed $name (skipped: ../shared/gtfs is absent)';

(hasPublicFeeds ? test : test.skip).each(PUBLIC_FEEDS)(title, async ({ name, path, week, city }) => {
  expect((await upload(name, { name, bytes: fs.readFileSync(path) }, `week=${week}`)).status).toBe(200);
  const timetable = loadTimetable((await synced()).items.filter(({ feed }) => feed === name));
  const network = plainNetwork(await tablesOf(path), week);
  const search = exhaustiveSearch(network);

  for (const at of [0, 3, 4, 5, 6].map((day) => qatarInstant(addDays(week, day)))) {
    const departures = (stop) =>
      nextDepartures(timetable, stop.id, at).map(({ time, line_id }) => `${time} ${line_id}`);
    const wrong = network.stops.filter((stop) => departures(stop).sort().join() !== search.departures(stop, at).join());
    expect(wrong).toEqual([]);
  }

  const random = seeded(1);
  const anyStop = () => network.stops[random(network.stops.length)];
  let journeys = 0;
  for (let pairs = 0; pairs < (city ? 200 : 50);) {
    const [from, to, at] = [anyStop(), anyStop(), qatarInstant(addDays(week, 3), random(4 * 1440))];
    const expected = search.outcome(from, to, at);
    if (!expected) continue;
    const { arrival, reason } = planRoute(timetable, from, to, at);
    expect([from.id, to.id, at, arrival ?? reason]).toEqual([from.id, to.id, at, expected]);
    pairs += 1;
    journeys += arrival ? 1 : 0;
  }
  expect(journeys).toBeGreaterThan(city ? 60 : 10);
});
