import fs from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { whereAmI } from '#rules/index.js';
import { checkStreets } from '#rules/streets/load.js';
import { aPlace } from '#testing/contentSamples.js';
import { createExtract } from '#testing/streets/extract.js';
import { asPbf, pbfBlocks } from '#testing/streets/pbf.js';
import { hasPublicExtracts, MONACO } from '#testing/streets/publicExtracts.js';
import { TOWN, townExtract } from '#testing/streets/town.js';
import { perform } from '../commands/import.command.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();
let editor;
beforeAll(async () => {
  editor = await backend.signInEditor();
});

function town(pharmacy = 'Mapped Pharmacy') {
  const made = townExtract();
  made.node({ amenity: 'pharmacy', name: pharmacy }, [25.2801, 51.527]);
  const corners = [25.2802, 25.2806].flatMap((lat) => [51.521, 51.5214].map((lng) => [lat, lng]));
  made.way({ shop: 'supermarket', name: 'Outlined Market' }, [...corners, corners[0]]);
  return made;
}

const send = (bytes, query = '') =>
  editor.post(`/editor/import/map${query}`, undefined, { form: { file: { name: 'town.osm.pbf', bytes } } });
const getMap = (headers) => fetch(`${backend.url}/api/map`, { headers });
const streetsIn = async (response) => checkStreets(new Uint8Array(await response.arrayBuffer()));
const about = async () => (await backend.guest.get('/map/about')).body.pack;
async function placeNamed(name) {
  const { items } = (await editor.get(`/editor/places?q=${name}`)).body;
  const found = items.find(({ name_en }) => name_en.startsWith(name));
  return found && (await editor.get(`/editor/places/${found.id}`)).body;
}

test('a preview changes nothing; the import gives places, addresses and a pack', async () => {
  const add = (fields) => editor.post('/editor/places', aPlace({ ...TOWN.centre, ...fields }));
  await add({ name_en: 'Unaddressed' });
  await add({ name_en: 'Typed', address: 'Gate 2' });
  const { body: preview } = await send(asPbf(town()), '?dry_run=1');
  expect(preview).toMatchObject({ dry_run: true, added: 2, streets: { districts: 3, unchanged: false } });
  expect([await about(), await placeNamed('Mapped')]).toEqual([null, undefined]);

  expect((await send(asPbf(town('Another')), `?previewed=${preview.digest}`)).status).toBe(409);
  expect((await send(asPbf(town()), `?previewed=${preview.digest}`)).body).toMatchObject({ dry_run: false, added: 2 });
  const filled = { address: 'Street 8, Old Town', address_ar: 'شارع 8، البلدة القديمة' };
  expect(await placeNamed('Mapped')).toMatchObject({ subcategory: 'pharmacy', lat: 25.2801, ...filled });
  expect(await placeNamed('Outlined')).toMatchObject({ lat: 25.2804, lng: 51.5212 });
  expect(await placeNamed('Unaddressed')).toMatchObject(filled);
  expect(await placeNamed('Typed')).toMatchObject({ address: 'Gate 2', address_ar: null });
});

test('the pack is served compressed or plain, and not again to one who has it', async () => {
  const { etag, bytes } = await about();
  expect((await backend.guest.post('/sync', { cursors: {}, map: true })).body.map).toEqual({ etag, bytes });
  const compressed = await getMap();
  expect(Object.fromEntries(compressed.headers)).toMatchObject({ etag, 'content-length': String(bytes) });
  const plain = await getMap({ 'Accept-Encoding': 'identity' });
  expect(plain.headers.get('content-encoding')).toBeNull();
  for (const response of [compressed, plain])
    expect(whereAmI(await streetsIn(response), TOWN.centre).street_en).toBe('Street 8');
  expect((await getMap({ 'If-None-Match': etag, 'Cache-Control': 'max-age=0' })).status).toBe(304);
});

test('the same file changes nothing', async () => {
  const before = await about();
  expect((await send(asPbf(town()))).body).toMatchObject({ added: 0, changed: 0, streets: { unchanged: true } });
  expect(await about()).toEqual(before);
});

test('with a pack, a place that is added, moved or imported gets its address, and a typed one stays', async () => {
  const [old, north] = [{ address: 'Street 8, Old Town' }, { address: 'Street 13, North Shore' }];
  const moved = { lat: 25.33, lng: 51.535 };
  const add = async (fields) => (await editor.post('/editor/places', aPlace({ ...TOWN.centre, ...fields }))).body;
  const change = async ({ id }, fields) => (await editor.put(`/editor/places/${id}`, fields)).body;
  const [kiosk, gate] = [await add({ name_en: 'Kiosk' }), await add({ name_en: 'Gate', address: 'Gate 2' })];
  expect(kiosk).toMatchObject({ ...old, address_ar: 'شارع 8، البلدة القديمة' });
  expect(await change(kiosk, moved)).toMatchObject({ ...north, address_ar: 'شارع 13، الشاطئ الشمالي' });
  expect(await change(kiosk, { approximate: true })).toMatchObject({ address: 'North Shore' });
  expect(await change(kiosk, TOWN.desert)).toMatchObject({ address: null, address_ar: null });
  expect(await change(gate, moved)).toMatchObject({ address: 'Gate 2', address_ar: null });
  expect(await change(gate, { address: null })).toMatchObject(north);

  const sendCsv = async (id, { lat, lng }) => {
    const bytes = `id,name_en,subcategory,lat,lng,address\n${id},Listed Chemist,pharmacy,${lat},${lng},`;
    return (await editor.post('/editor/import/places', undefined, { form: { file: { name: 'a.csv', bytes } } })).body;
  };
  expect(await sendCsv('', TOWN.centre)).toMatchObject({ added: 1 });
  const listed = await placeNamed('Listed');
  expect(listed).toMatchObject(old);
  expect(await sendCsv(listed.id, TOWN.centre)).toMatchObject({ changed: 0, unchanged: 1 });
  await sendCsv(listed.id, moved);
  expect(await placeNamed('Listed')).toMatchObject(north);
});

const whole = () => asPbf(town('Never Added'));
function withoutRoads() {
  const made = createExtract();
  made.node({ amenity: 'pharmacy', name: 'Never Added' }, [25.3, 51.5]);
  return asPbf(made);
}

test.each([
  ['cut_off', 'cut within a block', () => whole().subarray(0, -200)],
  ['cut_off', 'cut between blocks', () => Buffer.concat(pbfBlocks(town('Never Added')).slice(0, 2))],
  ['cut_off', 'damaged', () => whole().fill(0, 500, 520)],
  ['not_pbf', 'XML', () => '<?xml version="1.0"?><osm version="0.6"></osm>'],
  ['not_pbf', 'compressed again', () => gzipSync(whole())],
  ['not_pbf', 'empty', () => Buffer.alloc(0)],
  ['no_roads', 'without roads', withoutRoads],
])('%s: a file that is %s is refused, and the old pack stays', async (code, _, bytes) => {
  const before = await about();
  const { status, body } = await send(bytes());
  expect([status, body.error.code, body.error.details.errors[0].code]).toEqual([422, 'bad_map', code]);
  expect([await about(), await placeNamed('Never')]).toEqual([before, undefined]);
});

test('the command replaces the pack with one of a country that has none of our places', async () => {
  const made = createExtract();
  made.way({ highway: 'residential', name: 'Rua Longa' }, [
    [-23.55, -46.64],
    [-23.55, -46.62],
  ]);
  const file = path.join(backend.dataDir, 'abroad.osm.pbf');
  await fs.writeFile(file, asPbf(made));
  const said = [];
  await perform({ kind: 'map', file }, (line) => said.push(line));
  expect(said).toContain('streets: 2 km to drive, 2 km to walk, 1 names, 0 districts, 0 turn restrictions');
  expect(whereAmI(await streetsIn(await getMap()), { lat: -23.55, lng: -46.63 }).street_en).toBe('Rua Longa');
});

(hasPublicExtracts ? test : test.skip)(
  'a real extract of Monaco imports (where ../shared/osm is present)',
  async () => {
    expect((await send(await fs.readFile(MONACO))).body).toMatchObject({ dry_run: false, added: 0 });
    expect(whereAmI(await streetsIn(await getMap()), { lat: 43.7392, lng: 7.4275 }).street_en).toMatch(/Casino/);
  },
);
