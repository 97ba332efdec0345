import { fileURLToPath } from 'node:url';
import { STARTER } from '#rules/starter/index.js';
import { aPlace } from '#testing/contentSamples.js';
import { seedStarterContent } from '../seeders/starter.seeder.js';
import { restoreBackup } from '../services/backup/restore.js';
import { useBackend } from './support/useBackend.js';

const backend = useBackend();
const named = (name) => STARTER.places().find((place) => place.name_en === name);
const ofCountry = (code) => STARTER.embassies().find(({ country }) => country === code);
const restoreFirstRelease = () =>
  restoreBackup(fileURLToPath(new URL('../../testing/released/1.0.0/database.backup', import.meta.url)), {
    replace: true,
  });

async function sync(collection, since) {
  const { body } = await backend.guest.get(`/sync/${collection}${since ? `?since=${encodeURIComponent(since)}` : ''}`);
  if (!body.more) return body;
  const rest = await sync(collection, body.cursor);
  return { ...rest, items: [...body.items, ...rest.items] };
}
const byId = ({ items }) => Object.fromEntries(items.map((item) => [item.id, item]));

test.each(['places', 'embassies'])('a database and a phone of 1.0.0 gain all the starter %s', async (collection) => {
  await restoreFirstRelease();
  const before = await sync(collection);
  await seedStarterContent();
  const changes = await sync(collection, before.cursor);
  expect(changes.reset).toBeFalsy();
  expect({ ...byId(before), ...byId(changes) }).toMatchObject(byId({ items: STARTER[collection]() }));
  await seedStarterContent();
  expect((await sync(collection, changes.cursor)).items).toEqual([]);
});

test('an upgrade keeps what editors changed, deleted and added', async () => {
  await restoreFirstRelease();
  const editor = await backend.signInEditor();
  const [mall, souq, sidra, sheraton, panda] = [
    'Mall of Qatar',
    'Souq Waqif',
    'Sidra Medicine',
    'Sheraton Grand Doha',
    'Panda House',
  ].map(named);
  await editor.put(`/editor/places/${mall.id}`, { lat: 25.33, description: 'Ours.' });
  await editor.put(`/editor/places/${sheraton.id}`, { phone: null });
  await editor.delete(`/editor/places/${souq.id}`);
  const { section, subcategory, name_en, lat, lng } = panda;
  const ourPanda = (
    await editor.post('/editor/places', aPlace({ section, subcategory, name_en, lat: lat + 0.0003, lng }))
  ).body;
  await editor.post('/editor/embassies', { country: 'PK', phone: '+97444000001' });
  await editor.delete(`/editor/embassies/${ofCountry('FR').id}`);

  await seedStarterContent();
  const places = byId(await sync('places'));
  expect(places[mall.id]).toMatchObject({ lat: 25.33, lng: 51.349, description: 'Ours.', fame: mall.fame });
  expect(places[mall.id].description_ar).toBeFalsy();
  expect(places[sheraton.id].phone).toBeFalsy();
  expect([places[souq.id], places[panda.id]]).toEqual([undefined, undefined]);
  expect(places[ourPanda.id]).toMatchObject({ lat: ourPanda.lat, visit_minutes: panda.visit_minutes });
  expect(places[sidra.id]).toMatchObject({ emergency_care: 'children', open_24_7: true });
  const embassies = (await sync('embassies')).items.filter(({ country }) => ['PK', 'FR', 'KR'].includes(country));
  expect(embassies.map(({ phone }) => phone).sort()).toEqual(['+97444000001', ofCountry('KR').phone]);
});
