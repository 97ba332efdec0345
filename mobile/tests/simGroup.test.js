import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { scanFromURLAsync } from 'expo-camera';
import { centre } from 'expo-notifications';
import { SIM_OFFERS } from '../../rules/starter/simOffers.data.js';
import { aPlace } from '../../testing/contentSamples.js';
import { aTrip, inDays } from '../../testing/samples.js';
import { creation } from '../src/services/account/changes';
import { navigationRef } from '../src/services/navigationRef';
import { createFakeApi, device, launchApp, press, save, type } from './support/app';

jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));
jest.mock('#services/pickPicture', () => ({ pickPicture: async () => ({ uri: 'file:///cache/qr.jpg' }) }));

const VISITOR = 'anna@example.test';
const CODE = 'LPA:1$rsp.example.test$AB-12';

test('the winner says why, and minutes change it', async () => {
  await launchApp({ at: 'Connect' });
  await type('Days', '10');
  screen.getByText(/25\.00 QAR less than the Vodafone SIM, because of what that SIM itself costs/);
  screen.getByText(/another 50\.00 QAR buys 25.GB and 30 days in all \(Ooredoo SIM: Visitor SIM Pro\)/);
  await press('I need call minutes', 'checkbox');
  await type('Minutes abroad', '30');
  const best = within(screen.getAllByTestId('sim-bundle')[0]);
  best.getByText('Visitor SIM Pro');
  best.getByText('Minutes: 400 local · 75 international');
  await type('People', '0');
  expect(screen.queryByTestId('sim-bundle')).toBeNull();
});

test('typed days give way to a new trip, and the nearest shop goes into its first day', async () => {
  const api = createFakeApi();
  const shop = (name_en, lat) => aPlace({ section: 'shop', subcategory: 'mobile_phone', name_en, lat, lng: 51.6 });
  api.put('places', shop('Ooredoo, far', 25.9));
  const near = api.put('places', shop('Ooredoo, near', 25.26));
  await launchApp({ api, as: VISITOR, at: 'Connect' });
  await type('Days', '20');
  await save(creation('trips', aTrip({ start_date: inDays(5), end_date: inDays(14) })));
  await screen.findByText('From your trip');
  expect(screen.getByLabelText('Days')).toHaveDisplayValue('10');
  await screen.findByText('Nearest to the airport');
  within(screen.getByTestId('place-row')).getByText('Ooredoo, near');
  fireEvent.press(screen.getAllByRole('button', { name: 'Add to plan' })[0]);
  expect(navigationRef.getCurrentRoute().params).toMatchObject({ day: inDays(5), placeId: near.id });
});

test("a guest's pack gets a reminder, and can be deleted", async () => {
  centre.permission = 'granted';
  await launchApp({ at: 'SimOffer', params: { id: SIM_OFFERS[1].id } });
  await press('I bought this');
  await press('Save');
  await screen.findByText('7 days left');
  await waitFor(() => expect(centre.scheduled.size).toBe(1));
  await press(/7 days left/);
  await press('Delete');
  await press('Delete');
  await waitFor(() => expect(centre.scheduled.size).toBe(0));
});

test('a code read from a picture is in the keychain, and nowhere else on the phone', async () => {
  await launchApp({ as: VISITOR, at: 'SimCodes' });
  scanFromURLAsync.mockResolvedValueOnce([{ data: 'https://example.test' }]).mockResolvedValue([{ data: CODE }]);
  await press('Read a picture of its QR');
  await screen.findByText(/No eSIM's QR code was found/);
  await press('Read a picture of its QR');
  await screen.findByLabelText('QR code of eSIM');
  await type('Paste the code', CODE);
  await press('Keep this code');
  const holding = Object.keys(device).filter(
    (name) => device[name] instanceof Map && JSON.stringify([...device[name]]).includes('AB-12'),
  );
  expect(holding).toEqual(['secrets']);
  expect(screen.getAllByText('AB-12')).toHaveLength(1);

  await press('Delete');
  await press('Delete');
  await waitFor(() => expect(JSON.stringify([...device.secrets])).not.toContain('AB-12'));
});
