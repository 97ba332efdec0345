import { screen, within } from '@testing-library/react-native';
import { searchPlaces } from '@visitor-companion/rules/places/catalogue.js';
import { STARTER } from '@visitor-companion/rules/starter/index.js';
import { Platform } from 'react-native';
import { navigationRef } from '../src/services/navigationRef';
import strings from '../src/i18n/strings/places';
import { createFakeApi, device, goOffline, launchApp, press, refresh, standAt, type } from './support/app';

const WEST_BAY = { lat: 25.3244, lng: 51.5391 };
const named = (name) => STARTER.places().find((place) => place.name_en === name);
const rows = () => screen.queryAllByTestId('place-row');
const SOUQ = { lat: 25.28, lng: 51.53, name: 'Souq Waqif' };
const STORES = {
  ios: 'https://apps.apple.com/app/id368677368',
  android: 'https://play.google.com/store/apps/details?id=com.ubercab',
};

test('a list is by name until location is enabled, and its chips and search work offline', async () => {
  device.location.position = WEST_BAY;
  const { api } = await launchApp({ at: 'Places', params: { section: 'stay' } });
  await screen.findByText('Andaz Doha');
  expect(screen.queryByText(/\d km$/)).toBeNull();
  await press('Enable location');
  await screen.findByText('0.0 km');
  expect(within(rows()[0]).getByText('Four Seasons Hotel Doha')).toBeTruthy();

  await goOffline(api);
  await press('24/7', 'checkbox');
  expect(screen.getAllByText('Open 24/7')).toHaveLength(rows().length);
  await type('Search', 'انداز');
  expect(rows()).toHaveLength(1);
  await press(/^Hotel/, 'radio');
  expect(screen.getByText('Nothing matches')).toBeTruthy();
  await press('Clear filters');
  expect(rows().length).toBeGreaterThan(1);
});

test('a visitor still at home is told that distances are from Doha', async () => {
  standAt({ lat: 51.5, lng: -0.12 });
  await launchApp({ at: 'Places', params: { section: 'eat' } });
  await screen.findByText(/distances are from central Doha/);
  expect(within(rows()[0]).getByText(/^0\.\d km$/)).toBeTruthy();
});

test('a place that an editor retires leaves the search, and its page says so', async () => {
  const { api } = await launchApp({ at: 'Search', params: { q: 'sheraton' } });
  await press(/Sheraton Grand Doha/);
  await screen.findByText('Add to plan');
  api.put('places', { id: named('Sheraton Grand Doha').id, active: false });
  await refresh();
  await screen.findByText(/taken out of the guide/);
  expect(screen.queryByText('Add to plan')).toBeNull();
  await press('Back');
  expect(screen.queryByText('Sheraton Grand Doha')).toBeNull();
});

test('a hotel is called, and booked inside the app with nothing but its address', async () => {
  const api = createFakeApi();
  const { id, phone } = named('Four Seasons Hotel Doha');
  api.put('places', { id, booking_url: 'https://book.example/doha', approximate: true });
  await launchApp({ api, as: 'guest@example.test', at: 'Place', params: { id } });
  await screen.findByText('Approximate position');
  await press(/^Call/);
  expect(device.opened).toEqual([`tel:${phone}`]);

  await press('Book');
  const { source, onShouldStartLoadWithRequest: mayLoad } = (await screen.findByTestId('web-page')).props;
  expect(source).toEqual({ uri: 'https://book.example/doha' });
  expect(screen.getByText('book.example')).toBeTruthy();
  expect(['https://pay.example', 'intent://x', 'file:///a'].map((url) => mayLoad({ url }))).toEqual([
    true,
    false,
    false,
  ]);
});

test('a place leads to directions, a ride and the plan', async () => {
  const { id, lat, lng } = named('Souq Waqif');
  await launchApp({ at: 'Place', params: { id } });
  for (const [label, name, params] of [
    ['Directions', 'Route', { lat, lng, name: 'Souq Waqif' }],
    ['Ride', 'Ride', { lat, lng, name: 'Souq Waqif' }],
    ['Add to plan', 'PlanItemForm', { placeId: id }],
  ]) {
    await press(label);
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name, params });
    await press('Back');
  }
});

test('Transact leads to the spending log', async () => {
  await launchApp({ at: 'Places', params: { section: 'transact' } });
  await press(/^Spending log/);
  expect(navigationRef.getCurrentRoute().name).toBe('Spending');
});

test('a ride opens the provider with both ends, or its store page when it is not installed', async () => {
  standAt(WEST_BAY);
  await launchApp({ at: 'Ride', params: SOUQ });
  await screen.findByText('Where I am');
  await press(/^Uber/);
  device.cannotOpen.push('uber:');
  await press(/^Uber/);
  expect(device.opened).toEqual([
    expect.stringMatching(/^uber:.*pickup%5Blatitude%5D=25.3244.*dropoff%5Bnickname%5D=Souq%20Waqif$/),
    STORES[Platform.OS],
  ]);
});

test('a ride with no destination lets one be picked, to copy for a provider with no deep link', async () => {
  await launchApp({ at: 'Ride' });
  await press(/Choose a destination/);
  expect(screen.queryByText('Copy destination')).toBeNull();
  await type('Search places', 'barzan towers');
  await press(/^Barzan Towers/);
  expect(screen.getByText(/Check the pin/)).toBeTruthy();
  await press('Copy destination');
  expect(device.clipboard).toBe('Barzan Towers');
  await press(/^Karwa/);
  expect(device.opened).toEqual([expect.stringMatching(/1050410517|karwataxi/)]);
});

test('an address that names no place or section offers search', async () => {
  await launchApp({ at: 'Place', params: { id: 'nothing' } });
  await screen.findByText('This is not in the guide');
  await launchApp({ at: 'Places', params: { section: 'constructor' } });
  await press('Search places');
  await screen.findByText('Well-known places');
});

test('the name shown for a kind finds that kind, in either language', () => {
  for (const [subcategory, names] of Object.entries(strings.subcategories)) {
    const places = [{ name_en: 'X', subcategory }];
    for (const name of names) expect([name, searchPlaces(places, name)]).toEqual([name, places]);
  }
});
