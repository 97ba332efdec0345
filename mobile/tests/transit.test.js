import { fireEvent, screen, within } from '@testing-library/react-native';
import { TOWN, townPack } from '../../testing/streets/town.js';
import {
  createFakeApi,
  device,
  goOffline,
  launchApp,
  pick,
  press,
  refresh,
  see,
  setDate,
  standAt,
  type,
} from './support/app';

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
  expect(await screen.findByText('Nothing runs for 2 h 39 min. The next journey starts at about 09:39.')).toBeVisible();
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

test('with streets, each way is told by name: now, at a chosen time, or to arrive by one', async () => {
  const api = createFakeApi();
  api.setMap(townPack());
  standAt(TOWN.southShore);
  await launchApp({ api, at: 'Route', params: { ...TOWN.northShore, name: 'The pier', mode: 'drive' } });
  await see(/^7\.4 km · about \d+ min by car · Leave at about 10:00$/);
  expect(screen.getAllByTestId('route-turn')[1]).toHaveTextContent(/Turn right onto Avenue 10.*3\.3 km/);

  await press('Walk: about 1 h 29 min', 'radio');
  await see('Arrive at about 11:29');
  await press('Arrive by', 'radio');
  await see('The time to set out has passed.');
  await pick('Time in Qatar', '13:00');
  await see('Leave at about 11:31');
  await press('Leave at', 'radio');
  await see('Arrive at about 14:29');

  await press('Book a ride');
  await see(/^7\.4 km · about \d+ min by car$/);
});

test('to arrive by a time on another day gives the time to leave, and the last train back', async () => {
  const friday = { when: 'arrive', day: '2029-03-09', time: '12:00' };
  await launchApp({ at: 'Route', params: { ...AIRPORT, ...SOUQ, ...friday } });
  await see(/^Leave at about 11:[23]\d on Fri 9 Mar$/);
  await see(/^Last train back: leave by about 0[01]:\d\d$/);
  await pick('Time in Qatar', '08:00');
  await see(/gets you there [67] h .*early/);
  await see(/^There is no service back that night/);
});

test.each(['Route', 'Ride'])('%s offers no taxi to a place with no road', async (at) => {
  await launchApp({ at, params: { ...AIRPORT, lat: 24.63, lng: 51.296, name: 'The Inland Sea' } });
  await see('No road leads to The Inland Sea');
  expect(screen.queryByRole('button', { name: /Book a ride|Uber/ })).toBeNull();
});

test('a station that is gone, and a guide with no timetable, each say what to do', async () => {
  const api = createFakeApi();
  for (const { id } of api.rows('transit')) api.drop('transit', id);
  await launchApp({ api, at: 'Station', params: { id: 'msheireb' } });
  await refresh();
  await press('Show all stations');
  expect(await screen.findByText('No timetable is available')).toBeVisible();
});
