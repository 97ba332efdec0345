import { screen, waitFor } from '@testing-library/react-native';
import { aPlace } from '../../testing/contentSamples.js';
import { inDays } from '../../testing/samples.js';
import { createFakeApi, device, launchApp, press, see, type } from './support/app';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'file:///cache/photo.jpg', fileSize: 1000 }] }),
}));

const open = (name, params, options) =>
  launchApp({ as: 'editor@example.test', at: 'Editor', params: { screen: name, params }, ...options });
const offerIn = (api, name = 'Ahlan 75') => api.rows('sim-offers').find((offer) => offer.name === name);
const writes = (api, method) => api.calls.filter((call) => call.method === method && call.path.startsWith('/editor'));

async function openOffer() {
  const api = createFakeApi();
  await open('EditorSimOffersForm', { id: offerIn(api).id }, { api });
  await see('Vodafone Ahlan 75');
  return api;
}

test('the console is for editors, closes when the role is lost, and leaves nothing on the device', async () => {
  const api = createFakeApi();
  api.put('updates', { id: 'a', title_en: 'Embargoed', body: '.', published_at: '2199-01-01', released: false });
  await open('EditorUpdates', {}, { api });
  await see('Embargoed');
  expect([...device.storage.values(), ...device.files.values()].join()).not.toContain('Embargoed');

  api.state.users[0].role = 'visitor';
  await press(/Scheduled/, 'radio');
  await see('This is for editors only.');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Menu' })).toBeNull());
  expect(screen.queryByText('Embargoed')).toBeNull();
});

test('a stale price is found from the first page, marked as checked, and retired with an undo', async () => {
  const api = createFakeApi();
  for (const { id, name } of api.rows('sim-offers'))
    api.put('sim-offers', { id, checked_on: inDays(name === 'Ahlan 75' ? -91 : -1) });
  await open('EditorOverview', {}, { api });
  await see('What needs you');
  await press('Stale SIM prices: 1');
  await press('Checked today: Vodafone Ahlan 75');
  await see('Nothing here');
  expect(offerIn(api).checked_on).toBe(inDays(0));

  await press(/^All/, 'radio');
  await press('Retire: Vodafone Ahlan 75');
  expect(offerIn(api).active).toBe(false);
  await press('Undo');
  expect(offerIn(api).active).toBe(true);
});

test('a list says when it cannot be read, and is then paged and searched', async () => {
  const api = createFakeApi();
  api.fail('GET /editor', 1);
  await open('EditorEmbassies', {}, { api });
  await see(/Connection needed/);
  await press('Try again');
  await see('Albania');
  await press('Next page');
  await waitFor(() => expect(screen.queryByText('Albania')).toBeNull());
  await type('Search', 'ألمانيا');
  await see('Page 1 · 1 in all');
  await see('Germany');
});

test('nonsense is refused by field, and only what changed is sent', async () => {
  const api = await openOffer();
  await type('Price (QAR) *', '-5');
  await type('Validity (days) *', '');
  await press('Save');
  await see('This cannot be below 0.');
  await see(/Not saved. Correct: .*Validity/);
  await type('Price (QAR) *', '٧٠');
  await type('Validity (days) *', '7');
  await press('Save');
  await see('70.00 QAR');
  expect(writes(api, 'PUT').map(({ body }) => body)).toEqual([
    { price_qar: '70.00', checked_on: inDays(0), version: 1 },
  ]);
});

test("a save over somebody else's change stops, and keeps both", async () => {
  const api = await openOffer();
  await type('Price (QAR) *', '70');
  api.put('sim-offers', { id: offerIn(api).id, data_gb: 8, price_qar: '80.00' });
  await press('Save');
  await see(/They changed: Data \(GB\) \(8\), Price \(QAR\) \(80.00\)/);
  expect(offerIn(api).price_qar).toBe('80.00');
  await press('Save');
  expect(offerIn(api)).toMatchObject({ data_gb: 8, price_qar: '70.00' });
});

test('a copy whose answer was lost is added once, with what was typed since', async () => {
  const { api } = await open('EditorSimOffers');
  await press('Copy: Vodafone Ahlan 75');
  await type('Name', 'Ahlan eSIM');
  api.loseReply('POST /editor', 1);
  await press('Save');
  await see(/Connection needed/);
  await press('eSIM', 'radio');
  await press('Save');
  const copies = api.rows('sim-offers').filter(({ name }) => name === 'Ahlan eSIM');
  expect(copies).toMatchObject([{ kind: 'esim', price_qar: '75.00', checked_on: inDays(0) }]);
  expect(offerIn(api).kind).toBe('sim');
});

test('leaving with changes asks first, and so does deleting', async () => {
  const api = await openOffer();
  await type('Name', 'Half typed');
  await press('Back');
  await see('Discard your changes?');
  await press('Cancel');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half typed');
  await press('Delete');
  await see('Delete Vodafone Ahlan 75?');
  expect(writes(api, 'DELETE')).toEqual([]);
  await press('Delete');
  await see('Vodafone Ahlan 100');
  expect(offerIn(api)).toBeUndefined();
});

test('a place takes hours and a photo, and a swapped position is named', async () => {
  const api = createFakeApi();
  const { id } = api.put(
    'places',
    aPlace({
      special_hours: [],
      photos: [],
      open_24_7: false,
      approximate: false,
      well_known: false,
      outdoor: false,
      no_road: false,
      active: true,
    }),
  );
  await open('EditorPlacesForm', { id }, { api });
  await see('Test Pharmacy');
  await type('Latitude *', '51.53, 25.29');
  await type('Hours', 'mornings');
  await press('Save');
  await see(/Latitude and longitude are swapped/);
  await see(/Give each range/);

  await type('Latitude *', '25.29, 51.53');
  await type('Hours', 'Su 9:00-13:00, 16:00-22:00');
  await press('Copy Sunday to every day');
  await press('Remove the hours of Friday 2');
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('Sa-Th 09:00-13:00,16:00-22:00; Fr 09:00-13:00');
  await press('Add a photo');
  await screen.findByLabelText('Remove photo 1');
  await press('Save');
  await waitFor(() => expect(writes(api, 'PUT')).toHaveLength(1));
  expect(writes(api, 'PUT')[0].body).toMatchObject({
    lat: 25.29,
    lng: 51.53,
    hours: { fri: ['09:00', '13:00'] },
    photos: [expect.stringMatching(/^\/api\/photos\//)],
  });
});
