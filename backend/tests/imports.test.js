import fs from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { IMPORT_MEGABYTES, IMPORT_TABLES } from '#rules/content/imports.js';
import { aPhoto, aPlace, aSimOffer } from '#testing/contentSamples.js';
import { runCli } from '#testing/serverProcess.js';
import { sampleUpload } from '#testing/transit/sampleFeed.js';
import { query } from '../database/queries.js';
import { JOBS } from '../jobs.js';
import { up as mendPhones } from '../migrations/010-phone-numbers.migration.js';
import { commitChanges } from '../services/imports/index.js';
import { recordChanges } from '../services/imports/recordChanges.js';
import { newestTick } from '../services/sync/changes.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();
let editor;
beforeAll(async () => {
  editor = await backend.signInEditor();
});

const send = (section, bytes, search = '') =>
  editor.post(`/editor/import/${section}${search}`, undefined, { form: { file: { name: 'file', bytes } } });
const synced = async (section, since = '') => (await backend.guest.get(`/sync/${section}?since=${since}`)).body;
const named = async (start) => (await synced('places')).items.filter(({ name_en }) => name_en.startsWith(start));
const exported = async (section) => (await editor.get(`/editor/export/${section}`)).text;
const placesCsv = (...rows) => ['name_en,subcategory,lat,lng', ...rows].join('\n');

test('a preview changes nothing, an import reaches phones, and a second one changes nothing', async () => {
  const file = placesCsv('Twice A,pharmacy,25.3,51.5', 'Twice B,atm,25.31,51.5');
  const before = await synced('places');
  expect((await send('places', file, '?dry_run=1')).body).toMatchObject({
    dry_run: true,
    added: 2,
    preview: { added: [{ row: 2, name: 'Twice A' }, { row: 3 }] },
  });
  expect((await synced('places')).cursor).toBe(before.cursor);

  await send('places', file);
  const after = await synced('places', before.cursor);
  expect(after.items.map(({ section }) => section).sort()).toEqual(['health', 'transact']);
  expect((await send('places', file)).body).toMatchObject({ added: 0, changed: 0, unchanged: 2 });
  expect((await synced('places')).cursor).toBe(after.cursor);

  await send('places', 'name_en,phone\nTwice A,+974 4000 0000');
  expect(await named('Twice A')).toMatchObject([{ phone: '+97440000000', lat: 25.3, version: 2 }]);
});

test('a confirm applies what was previewed, or nothing', async () => {
  await send('places', placesCsv('Previewed A,cafe,25.3,51.5', 'Previewed B,cafe,25.3,51.5'));
  const file = 'name_en,phone\nPreviewed A,4000 0001\nPreviewed B,';
  const confirm = (preview) => send('places', file, `?previewed=${preview.body.digest}`);
  const preview = await send('places', file, '?dry_run=1');
  await editor.put(`/editor/places/${(await named('Previewed B'))[0].id}`, { phone: '4000 0002' });

  expect(await confirm(preview)).toMatchObject({ status: 409, body: { error: { code: 'preview_outdated' } } });
  expect(await named('Previewed B')).toMatchObject([{ phone: '+97440000002' }]);
  expect((await confirm(await send('places', file, '?dry_run=1'))).body).toMatchObject({ changed: 2 });
});

test('a typed phone must ring, and a typed check must have happened', async () => {
  const faults = async (fields) => (await editor.post('/editor/places', aPlace(fields))).body.error.fields;
  expect(await faults({ phone: '07700 900123' })).toEqual({ phone: 'bad_phone' });
  expect(await faults({ checked_on: '2199-01-01' })).toEqual({ checked_on: 'in_future' });
});

test('stored phones are mended and reach devices, and one that cannot be read is kept', async () => {
  await send('places', placesCsv('Stored +4402079460958,cafe,25.3,51.5', 'Stored 440000013,cafe,25.3,51.5'));
  await query("UPDATE places SET phone = substr(name_en, 8) WHERE name_en LIKE 'Stored %'");
  const { cursor } = await synced('places');
  await mendPhones();
  expect((await synced('places', cursor)).items).toMatchObject([{ phone: '+442079460958' }]);
  expect(await named('Stored 44')).toMatchObject([{ phone: '440000013' }]);
});

test('one bad row stops the whole file, and is named by row and column', async () => {
  const { status, body } = await send('places', placesCsv('Whole A,cafe,25.3,51.5', '', 'Whole B,cafe,51.5,25.3'));
  expect(status).toBe(422);
  expect(body.error.details.errors).toMatchObject([{ row: 4, column: 'lat', code: 'position_swapped' }]);
  expect(await named('Whole')).toEqual([]);
});

test('an export imports again unchanged, and brings deleted records back whole, also as Excel saves it', async () => {
  const photo = (await editor.post('/editor/photos', undefined, { form: { photo: aPhoto() } })).body.path;
  const place = aPlace({
    name_en: '=HYPERLINK("x")',
    name_ar: 'صيدلية الليل',
    description: '\'=kept; "as", typed\n- second line',
    phone: '+97440000000',
    hours: {
      thu: ['18:00', '02:00'],
      fri: [
        ['08:00', '11:00'],
        ['13:30', '22:00'],
      ],
    },
    special_hours: [
      { from: '2027-02-08', to: '2027-03-09', hours: { sun: ['20:00', '24:00'] } },
      { from: '2027-03-10', to: '2027-03-12', hours: {} },
    ],
    photos: [photo],
    active: false,
    checked_on: '2027-01-02',
  });
  const offer = aSimOffer({ data_gb: null, price_qar: '60.50', place_ids: [place.id] });
  const saved = {
    places: (await editor.post('/editor/places', place)).body,
    'sim-offers': (await editor.post('/editor/sim-offers', offer)).body,
    embassies: (await synced('embassies')).items.find(({ address }) => address),
    'entry-rules': (await synced('entry-rules')).items.find(({ country }) => country === 'GCC'),
  };

  for (const section of IMPORT_TABLES) {
    const file = await exported(section);
    const { id, version: _, updated_at: _at, ...fields } = saved[section];
    expect(file).toMatch(/^\ufeff?id,/);
    expect(file).not.toMatch(/,"?[=+]/);
    expect((await send(section, file)).body).toMatchObject({ added: 0, changed: 0, warnings: [] });

    await editor.delete(`/editor/${section}/${id}`);
    const { cursor } = await synced(section);
    const fromExcel = stringify(parse(file, { bom: true }), {
      bom: true,
      delimiter: ';',
      record_delimiter: 'windows',
      quoted_match: /\n/,
      cast: { string: (cell) => (/^\d+\.\d+$/.test(cell) ? cell.replace('.', ',') : cell) },
    });
    expect((await send(section, fromExcel)).body).toMatchObject({ added: 1, changed: 0 });
    expect(await synced(section, cursor)).toMatchObject({ items: [{ id, ...fields }], deleted: [] });
    expect(await query('SELECT id FROM sync_deletions WHERE id = $1', [id])).toEqual([]);
  }
});

test("editors' changes and deletions outlast the next OpenStreetMap import", async () => {
  const extract = (phone) =>
    JSON.stringify({
      elements: ['Mapped A', 'Mapped B'].map((name, id) => ({
        type: 'node',
        id,
        lat: 25.9,
        lon: 51.3,
        tags: { amenity: 'cafe', name, phone },
      })),
    });
  await send('places', extract('40000001'));
  const [[a], [b]] = [await named('Mapped A'), await named('Mapped B')];
  await editor.put(`/editor/places/${a.id}`, { name_en: 'Mapped, renamed' });
  await editor.delete(`/editor/places/${b.id}`);

  expect((await send('places', extract('40000002'))).body).toMatchObject({ format: 'overpass', added: 0, changed: 1 });
  expect(await named('Mapped')).toMatchObject([{ name_en: 'Mapped, renamed', phone: '+97440000002' }]);
});

describe('an import that stops part-way', () => {
  async function stage(start, tick) {
    const bytes = Buffer.from(placesCsv(...[1, 2, 3, 4].map((number) => `${start} ${number},cafe,25.3,51.5`)));
    const { records } = await recordChanges({ collection: 'places', bytes, held: [], at: new Date() });
    const pages = records.map((record) => ({ lastId: record.id, items: JSON.stringify([record]) }));
    await commitChanges({ kind: 'places', tick, changes: { pages } });
    return records;
  }

  test('before the switch leaves nothing', async () => {
    await stage('Early', 'overtaken');
    await JOBS.imports.run();
    expect(await named('Early')).toEqual([]);
    expect(await query('SELECT number FROM import_pages')).toEqual([]);
  });

  test('after the switch shows whole, is finished by the next server, and an edit made meanwhile stays', async () => {
    const records = await stage('Late', await newestTick('places'));
    await backend.restart();
    expect(await named('Late')).toHaveLength(4);
    await editor.put(`/editor/places/${records[2].id}`, { phone: '123', version: 1 });
    await JOBS.imports.run();
    expect(await named('Late')).toHaveLength(4);
    expect((await editor.get(`/editor/places/${records[2].id}`)).body).toMatchObject({ phone: '123', version: 2 });
    expect(await query('SELECT number FROM import_pages')).toEqual([]);
  });
});

test('the command imports every kind of file while a server runs, and explains a refusal', async () => {
  async function run(section, bytes, ...options) {
    const file = path.join(backend.dataDir, 'file');
    await fs.writeFile(file, bytes);
    return runCli(backend.env, 'import', section, file, ...options).catch((failure) => failure);
  }
  expect((await run('places', placesCsv('Typed,cafe,25.3,51.5'), '--dry-run')).stdout).toContain('+ Typed');
  expect(await named('Typed')).toEqual([]);
  expect((await run('embassies', 'Country,Phone\nGreenland,123')).stdout).toContain('1 added, 0 changed');
  expect(await run('embassies', 'country\nAtlantis')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('row 2, country, "Atlantis"'),
  });
  expect((await run('transit', sampleUpload().bytes, '--name', 'buses')).stdout).toContain('Imported.');
  expect((await run('places', Buffer.alloc(IMPORT_MEGABYTES * 2 ** 20 + 1))).stderr).toContain('limit of 50 MB');
}, 60_000);
