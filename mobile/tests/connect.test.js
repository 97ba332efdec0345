import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { centre } from 'expo-notifications';
import { Platform, Share } from 'react-native';
import { addDays, qatarInstant } from '../../rules/common/dates.js';
import { PLACES } from '../../rules/starter/places.data.js';
import { SIM_OFFERS } from '../../rules/starter/simOffers.data.js';
import { aDraft, inDays } from '../../testing/samples.js';
import { creation } from '../src/services/account/changes';
import { navigationRef } from '../src/services/navigationRef';
import { signOut } from '../src/services/session';
import { createFakeApi, device, launchApp, press, refresh, save, type } from './support/app';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const VISITOR = 'anna@example.test';
const [basic, , plus, , ahlan75, ahlan100] = SIM_OFFERS;
const best = () => within(screen.getAllByTestId('sim-bundle')[0]);

test('the advice follows the days, the use and the arrival', async () => {
  await launchApp({ at: 'Connect' });
  await type('Days', '٩');
  await press('Days: more');
  expect(screen.getByLabelText('Data in GB')).toHaveDisplayValue('8');
  best().getByText('One pack gives 14 days and 10 GB, enough for your 10 days and 8 GB.');
  screen.getByText('25.00 QAR more');

  await press('By hours', 'radio');
  await type('Streaming', '1,5');
  expect(screen.getByLabelText('Data in GB')).toHaveDisplayValue('21.7');
  best().getByText('Visitor SIM Pro');

  await type('Days', '0');
  screen.getByText('Enter a whole number, 1 to 365.');
  await type('Days', '3');
  await type('Data in GB', '0.3');
  best().getByText('Visitor SIM Basic');
  await press('I am already in Qatar', 'checkbox');
  best().getByText('Visitor SIM Go');
});

test('400 days is an error and 1,000 GB a question, and neither gets advice', async () => {
  await launchApp({ at: 'Connect' });
  for (const days of ['4', '40', '400']) await type('Days', days);
  fireEvent(screen.getByLabelText('Days'), 'blur');
  screen.getByText('Enter a whole number, 1 to 365.');
  expect(screen.getByLabelText('Days')).toHaveDisplayValue('400');
  expect(screen.queryByTestId('sim-bundle')).toBeNull();

  await type('Days', '30');
  for (const gb of ['1', '1,0', '1,000']) await type('Data in GB', gb);
  const inOrder = screen.getAllByText(/Which do you mean|^1000$/).map(({ props }) => props.children);
  expect(inOrder).toEqual([expect.stringMatching(/Which do you mean/), '1000']);
  expect(screen.queryByTestId('sim-bundle')).toBeNull();
  await press('1000');
  best().getByText(/enough for your 30 days and 1000 GB/);
});

test('Compare has the same best price as the advice, for uneven use and an owned SIM', async () => {
  await launchApp({ at: 'Connect' });
  await type('Days', '32');
  await type('Data in GB', '25');
  await press('I use about the same each day', 'checkbox');
  await press('I already have a SIM from Vodafone', 'checkbox');
  best().getByText('185.00 QAR');
  screen.getByText('225.00 QAR');
  await press(/^All SIM offers/);
  for (const name of ['Visitor SIM Pro', 'Ahlan 150']) await press(new RegExp(`^Compare .*${name}`), 'checkbox');
  await press('Compare 2 offers');
  await screen.findByText(/the line is .*185\.00 QAR/);
  expect(screen.getAllByText('150.00 QAR')).toHaveLength(2);
});

test('a purchase keeps its terms when the offer changes or goes, and its SIM is not paid for again', async () => {
  const { api } = await launchApp({ as: VISITOR, at: 'Connect' });
  await type('Data in GB', '2');
  await press(/^Ahlan 75/);
  await press('I bought this');
  await press('Save');
  await screen.findByText('7 days left');
  await press('Back');
  await screen.findByText('Best SIM for my trip');
  expect(screen.getByRole('checkbox', { name: 'I already have a SIM from Vodafone' })).toBeChecked();
  expect(screen.queryByText('100.00 QAR')).toBeNull();

  api.put('sim-offers', { ...ahlan75, validity_days: 2 });
  await refresh();
  screen.getByText('7 days left');
  api.drop('sim-offers', ahlan75.id);
  await refresh();
  screen.getByText('7 days left');
  screen.getByText('Ahlan 75');
});

test('the days come from the permit, and it says when nothing fits', async () => {
  const api = createFakeApi();
  for (const offer of SIM_OFFERS) api.put('sim-offers', { ...offer, active: offer === basic });
  await launchApp({ api, as: VISITOR, at: 'Connect' });
  await save(creation('permits', aDraft()));
  await screen.findByText('From your permit');
  expect(screen.getByLabelText('Days')).toHaveDisplayValue('6');
  await screen.findByText('No listed offer fits this trip');
});

test('offers are filtered, sorted and compared', async () => {
  await launchApp({ at: 'SimOffers', params: { days: 10, gb: 8 } });
  await press(/^eSIM/, 'checkbox');
  await press('Show all offers');
  await press(/^Covers my whole trip/, 'checkbox');
  await press('Value', 'radio');
  const names = screen.getAllByText(/^(Visitor SIM|Ahlan) \w+$/).map(({ props }) => props.children);
  expect(names).toEqual(['Visitor SIM Pro', 'Ahlan 150', 'Visitor SIM Plus', 'Ahlan 100']);

  for (const name of names) await press(new RegExp(`^Compare .*${name}`), 'checkbox');
  screen.getByText('Three at most. Untick one first.');
  await press('Compare 3 offers');
  expect(await screen.findAllByText('Covers your trip')).toHaveLength(3);
  screen.getByText('175.00 QAR');
});

test("an offer's shops come nearest first, with directions, and an old price is marked", async () => {
  const [far, near] = PLACES;
  const api = createFakeApi();
  api.put('sim-offers', { ...plus, place_ids: [far.id, near.id], checked_on: inDays(-91) });
  Object.assign(device.location, { permission: 'granted', position: near });
  await launchApp({ api, at: 'SimOffer', params: { id: plus.id } });
  await screen.findByText('0.0 km');
  within(screen.getAllByTestId('place-row')[0]).getByText(near.name_en);
  expect(screen.getAllByRole('button', { name: 'Directions' })).toHaveLength(2);
  screen.getByText('Price not checked in 90 days');
  await press('Ooredoo website');
  expect(device.opened).toEqual([plus.url]);
});

test('a purchase is an expense with days left and a reminder, which goes with it and at sign-out', async () => {
  const { api } = await launchApp({ as: VISITOR, at: 'SimOffer', params: { id: ahlan100.id } });
  async function buy() {
    await press('I bought this');
    await press('Save');
    await screen.findByText('14 days left');
  }
  const reminders = () => [...centre.scheduled.values()].map(({ trigger }) => trigger.date);

  await buy();
  await waitFor(() => expect(api.rows('expenses')).toMatchObject([{ amount: '125.00', sim_offer_id: ahlan100.id }]));
  await press('Turn on notifications');
  const dayBefore = qatarInstant(addDays(api.rows('expenses')[0].spent_on, 12), 600);
  await waitFor(() => expect(reminders()).toEqual([dayBefore]));

  await press(/14 days left/);
  await press('Delete');
  await press('Delete');
  await waitFor(() => expect(reminders()).toEqual([]));

  await buy();
  await waitFor(() => expect(reminders()).toHaveLength(1));
  await act(signOut);
  await waitFor(() => expect(reminders()).toEqual([]));
});

test('a moment goes to the share sheet, after a cancel and a refusal, and never to the server', async () => {
  const photo = { uri: 'file:///cache/souq.jpg', mimeType: 'image/jpeg' };
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  launchImageLibraryAsync
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockRejectedValueOnce(Object.assign(new Error('Refused'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }))
    .mockResolvedValueOnce({ assets: [photo] });
  const { api } = await launchApp({ at: 'ShareMoment' });
  await press('Choose a photo');
  await press('Choose a photo');
  screen.getByRole('button', { name: 'Open settings' });
  await press('Choose a photo');
  await type('Caption', 'Souq Waqif');
  await press('Back');
  await press('Cancel');
  expect(navigationRef.getCurrentRoute().name).toBe('ShareMoment');
  await press('Share');

  if (Platform.OS === 'ios') expect(share).toHaveBeenCalledWith({ url: photo.uri, message: 'Souq Waqif' });
  else {
    expect([device.shared, device.clipboard]).toEqual([[photo], 'Souq Waqif']);
    screen.getByText(/^Share copies the caption/);
  }
  expect(api.calls.filter(({ method, path }) => method !== 'GET' && path !== '/sync')).toEqual([]);
});
