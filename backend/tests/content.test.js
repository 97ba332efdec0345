import sharp from 'sharp';
import { aPhoto, aPlace, aSimOffer } from '#testing/contentSamples.js';
import { aDraft } from '#testing/samples.js';
import { query } from '../database/queries.js';
import { JOBS } from '../jobs.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();
let editor;
beforeAll(async () => {
  editor = await backend.signInEditor();
});

const upload = (bytes) => editor.post('/editor/photos', undefined, { form: { photo: { name: 'a.jpg', bytes } } });
const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });

test('a photo is served upright, smaller and without its position', async () => {
  const original = await picture(4000, 3000)
    .withExif({ IFD0: { Make: 'TestCamera' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 17/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(original.includes('TestCamera')).toBe(true);

  const { body, headers } = await backend.guest.get(`/photos/${(await upload(original)).body.id}`);
  const { format, width, height, exif, xmp, iptc } = await sharp(body).metadata();
  expect({ format, width, height, exif, xmp, iptc }).toEqual({ format: 'jpeg', width: 1200, height: 1600 });
  expect(headers['cache-control']).toContain('immutable');
});

test('a file is judged by its content and its size', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const cutShort = (await picture(800, 600).jpeg().toBuffer()).subarray(0, 900);
  expect((await upload(svg)).body.error.fields).toEqual({ photo: 'not_a_photo' });
  expect((await upload(Buffer.alloc(0))).body.error.fields).toEqual({ photo: 'not_a_photo' });
  expect((await upload(cutShort)).body.error.fields).toEqual({ photo: 'unreadable_photo' });
  expect((await upload(Buffer.alloc(15 * 2 ** 20 + 1))).status).toBe(413);
});

test('the job removes only old photos that no place shows', async () => {
  const add = async () => (await upload(aPhoto().bytes)).body;
  const [used, unused] = [await add(), await add()];
  await editor.post('/editor/places', aPlace({ photos: [used.path], active: false }));
  await query("UPDATE photos SET created_at = now() - interval '8 days'");
  const fresh = await add();
  await JOBS.unusedPhotos.run();

  const statuses = [used, unused, fresh].map(async ({ id }) => (await backend.guest.get(`/photos/${id}`)).status);
  expect(await Promise.all(statuses)).toEqual([200, 404, 200]);
  const late = await editor.post('/editor/places', aPlace({ photos: [unused.path] }));
  expect(late.body.error.fields).toEqual({ photos: 'bad_photo' });
});

test('of two saves on one version, one is a conflict', async () => {
  const { id, version } = (await editor.post('/editor/sim-offers', aSimOffer())).body;
  const saves = ['61', '62'].map((price_qar) => editor.put(`/editor/sim-offers/${id}`, { price_qar, version }));
  expect((await Promise.all(saves)).map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('the list of places follows writes that did not come through the API', async () => {
  const total = async () => (await editor.get('/editor/places?q=bulk')).body.total;
  expect(await total()).toBe(0);
  await query(`INSERT INTO places (id, section, subcategory, name_en, lat, lng)
    SELECT gen_random_uuid(), 'eat', 'cafe', 'Bulk ' || n, 25.3, 51.5 FROM generate_series(1, 5200) AS n`);
  expect(await Promise.all([total(), total()])).toEqual([5200, 5200]);
  await query("DELETE FROM places WHERE name_en LIKE 'Bulk %0'");
  expect(await total()).toBe(4680);
});

test('an application waits from when it is submitted until it is decided', async () => {
  const { id } = (await (await backend.signIn()).post('/permit/drafts', aDraft())).body;
  const counts = [];
  for (const state of ['draft', 'submitted', 'under_review', 'rejected']) {
    await query('UPDATE permit_applications SET state = $1 WHERE id = $2', [state, id]);
    counts.push((await editor.get('/editor/overview')).body.permits_waiting);
  }
  expect(counts).toEqual([0, 1, 1, 0]);
});

test('a hospital that becomes a pharmacy gives no care, and special hours interrupt its 24/7', async () => {
  const care = { section: 'health', subcategory: 'hospital', emergency_care: 'all', urgent_care: 'adults' };
  const { body } = await editor.post('/editor/places', aPlace({ ...care, open_24_7: true, hours: null }));
  const change = async (changes) => (await editor.put(`/editor/places/${body.id}`, changes)).body;
  expect(await change({ subcategory: 'pharmacy' })).toMatchObject({
    emergency_care: null,
    urgent_care: null,
    open_24_7: true,
  });
  const special_hours = [{ from: '2027-03-09', to: '2027-03-11', hours: {} }];
  expect(await change({ special_hours })).toMatchObject({ open_24_7: false, hours: { fri: ['00:00', '24:00'] } });
  expect(await change({ special_hours: [] })).toMatchObject({ open_24_7: true, hours: null });
});
