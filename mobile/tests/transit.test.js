import { fireEvent, screen, within } from '@testing-library/react-native';
import { createFakeApi, device, goOffline, launchApp, press, refresh, setDate, standAt, type } from './support/app';

const AIRPORT = { fromLat: 25.25704, fromLng: 51.61486, fromName: 'Airport' };
const SOUQ = { lat: 25.2875, lng: 51.5333, name: 'The souq' };

let weeks = 0;

/** It moves on a week each time, as the cache waits out a step back. */
const setClock = (time) => setDate(Date.parse(`${time}+03:00`) + (weeks += 1) * 7 * 86_400_000, { running: true });
beforeEach(() => setClock('2027-03-10T10:00'));
afterEach(() => jest.useRealTimers());

test('stations are listed nearest first with the fares, and one shows its departures offline', async () => {
  standAt({ lat: 25.2829, lng: 51.5256 });
  const { api } = await launchApp({ at: 'Transit' });
  await screen.findByText('0.0 km');
  expect(screen.getAllByTestId('station-row')[0]).toHaveTextContent(/Msheireb.*Gold Line.*Green Line.*Red Line/);
  expect(await screen.findByText(/costs QAR 2/)).toBeVisible();

  await goOffline(api);
  await type('Search stations', 'سوق');
  expect(screen.getAllByTestId('station-row')).toHaveLength(1);
  await press(/Souq Waqif/);
  const departures = await screen.findAllByTestId('departure');
  expect(departures[0]).toHaveTextContent(/Towards Ras Bu Abboud.*Gold Line.*about 10:03.*in 3 min/);
  expect(within(departures[1]).getByText('Towards Al Aziziyah')).toBeVisible();
});

test('a route is told step by step', async () => {
  await launchApp({ at: 'Route', params: { ...AIRPORT, ...SOUQ } });
  const steps = await screen.findAllByTestId('route-step');
  [
    /Board at Hamad International Airport T1.*Red Line.*Towards Lusail QNB.*about 10:01 · 5 stops · 16 min/,
    /Change at Msheireb/,
    /Board at Msheireb.*Gold Line.*Towards Ras Bu Abboud/,
    /Get off at Souq Waqif/,
    /Walk to The souq.*0.3 km/,
  ].forEach((words, index) => expect(steps[index]).toHaveTextContent(words));
  expect(screen.getByText('Arrive at about 10:26')).toBeVisible();
});

test('without location the visitor chooses a start, which may be a station', async () => {
  device.location.permission = 'denied';
  await launchApp({ at: 'Route', params: SOUQ });
  await press('Choose a starting point');
  await type(/^Search/, 'al wakra');
  await press('Metro station');
  expect(await screen.findByText('Board at Al Wakra')).toBeVisible();
});

test('Enter picks the station at the top of the matches, not a place under it', async () => {
  await launchApp({ at: 'Route', params: SOUQ });
  await press('Choose a starting point');
  await type(/^Search/, 'al wakra');
  fireEvent(screen.getByLabelText(/^Search/), 'submitEditing');
  expect(await screen.findByText('Board at Al Wakra')).toBeVisible();
});

test("Friday's late start is said plainly", async () => {
  setClock('2027-03-12T07:00');
  await launchApp({ at: 'Route', params: { ...AIRPORT, ...SOUQ } });
  expect(await screen.findByText(/The next journey starts at about 09:39, in 2 h 39 min/)).toBeVisible();
});

test('a suspended line is named as the reason, and Ride takes the destination', async () => {
  const api = createFakeApi();
  api.put('transit', { id: 'metro/head', suspended: ['red'] });
  await launchApp({ api, at: 'Route', params: { ...AIRPORT, ...SOUQ } });
  await refresh();
  expect(await screen.findByText(/at most one change.*Red Line is suspended/)).toBeVisible();
  await press('Book a ride');
  expect(await screen.findByRole('button', { name: 'The souq' })).toBeVisible();
});

test('a station that is gone, and a guide with no timetable, each say what to do', async () => {
  const api = createFakeApi();
  for (const { id } of api.rows('transit')) api.drop('transit', id);
  await launchApp({ api, at: 'Station', params: { id: 'msheireb' } });
  await refresh();
  await press('Show all stations');
  expect(await screen.findByText('No timetable is available')).toBeVisible();
});
