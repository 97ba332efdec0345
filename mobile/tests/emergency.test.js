import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { aDraft } from '../../testing/samples.js';
import { navigationRef } from '../src/services/navigationRef';
import { signInWithCode, requestCode, signOut } from '../src/services/session';
import { createFakeApi, device, goOffline, launchApp, press, refresh, see, settle, standAt, type } from './support/app';

jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  const MapView = ({ ref: _, ...props }) => <View testID="google-map" {...props} />;
  return { __esModule: true, default: MapView, Marker: View, Polyline: View, PROVIDER_GOOGLE: 'google' };
});

const CORNICHE = { lat: 25.2915, lng: 51.5352 };
const open = (name, params) => act(async () => navigationRef.navigate(name, params));

afterEach(() => jest.restoreAllMocks());

describe('calls', () => {
  test('each dials on a first launch with no API', async () => {
    const api = createFakeApi();
    api.fail();
    await launchApp({ api, fresh: true });
    await press('Emergency');
    for (const service of [/^Ambulance\s*999/, /^Police\s*999/, /^Fire\s*999/]) await press(service);
    expect(device.opened).toEqual(['tel:999', 'tel:999', 'tel:999']);
    await see('Help around Doha');
  });

  test("a tablet shows the editor's number to copy", async () => {
    const api = createFakeApi();
    api.put('emergency', { ...api.rows('emergency').find(({ kind }) => kind === 'ambulance'), number: '112' });
    device.cannotOpen.push('tel:');
    await launchApp({ api, at: 'Emergency' });
    await press(/^Ambulance\s*112/);
    await see(/cannot make calls/);
    await press('Copy');
    expect(device.clipboard).toBe('112');
  });

  test('damaged records break neither the calls nor the rest of the page', async () => {
    const { api } = await launchApp();
    await refresh();
    // React reports each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    for (const [name, text] of device.files)
      device.files.set(name, text.replace(/"items":\[/, '"items":[null,7,{"kind":"ambulance","number":{}},'));
    api.fail();
    await launchApp({ api, at: 'Emergency' });
    await see('Where I am');
    await press(/^Ambulance\s*999/);
    expect(device.opened).toEqual(['tel:999']);
  });
});

test('the position can be read out, shared and texted, beside the stay and the embassy', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const api = createFakeApi();
  const { user } = api.signIn('anna@example.test');
  api.put('permits', { ...aDraft({ nationality: 'GB' }), user_id: user.id, state: 'draft' });
  standAt(CORNICHE);
  await launchApp({ api, as: user.email, at: 'Emergency' });
  for (const text of [
    '25.29150, 51.53520',
    '7HQH7GRP+H3',
    /^About 280 m north of Fanar/,
    /280 م شمال مركز فنار/,
    'Accurate to 10 m, found just now',
    'Mandarin Oriental Doha',
    'Children only',
    'Al Rahma Modern Pharmacy',
    /No 24\/7 pharmacy is listed/,
    '+97444962000',
  ])
    await see(text);

  await press('Share');
  expect(share.mock.calls[0][0].message).toMatch(/25\.29150, 51\.53520[^]*Fanar[^]*Mandarin Oriental/);

  await press(/^Text 992/);
  await press('Fire', 'radio');
  await press('Open in Messages');
  const [address, body] = device.opened[0].split('body=');
  expect(address).toBe(Platform.OS === 'ios' ? 'sms:992&' : 'sms:992?');
  expect(decodeURIComponent(body)).toMatch(/There is a fire[^]*يوجد حريق[^]*7HQH7GRP\+H3/);

  await press('Close');
  await press('Map: Hamad General Hospital (Trauma & Emergency)');
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Map', params: { lat: 25.29255, lng: 51.50205 } });
});

test("abroad, the numbers are said to be Qatar's, and no landmark is given", async () => {
  standAt({ lat: 51.5, lng: -0.12 });
  await launchApp({ at: 'Emergency' });
  await see('These are Qatar’s numbers');
  await see('Help around Doha');
  expect(screen.queryByText(/^About /)).toBeNull();
});

test('a guest’s first country is remembered, and a later one only when asked', async () => {
  const { api } = await launchApp({ at: 'Embassy' });
  await press(/^Country/);
  await type('Search', 'united kingdom');
  await press('United Kingdom');
  await open('Embassy', { country: 'AU' });
  await launchApp({ api, at: 'Emergency', fresh: true });
  await see('+97444962000');
  await open('Embassy', { country: 'AU' });
  await press('Remember as my country');
  await launchApp({ api, at: 'Emergency', fresh: true });
  await see('+97440078500');
});

test('phrases follow the service, in both languages', async () => {
  await launchApp({ at: 'Phrases', language: 'ar' });
  await press('الشرطة', 'radio');
  await see('طفلي مفقود.');
  await press(/My child is missing/);
  expect(screen.getAllByText('My child is missing.')).toHaveLength(2);
});

describe('the medical card', () => {
  const stored = () => [...device.storage.values(), ...device.files.values()].join();
  async function signIn(email) {
    await act(async () => requestCode(email).then(() => signInWithCode(email, '012345')));
    await settle();
  }
  async function fillIn(start, allergies) {
    await press(start);
    await type('Allergies', allergies);
    await press('Save');
    await see(allergies);
  }

  test("a guest's lasts, joins an account only when claimed, and then goes at sign-out", async () => {
    const { api } = await launchApp({ at: 'MedicalCard' });
    await fillIn('Make my card', 'Penicillin');
    await launchApp({ api, at: 'MedicalCard' });
    await see('Penicillin');

    await signIn('ben@example.test');
    await see('Is this card yours?');
    await fillIn('Make my own', 'Shellfish');
    await act(signOut);
    await see('Penicillin');
    expect(stored()).not.toContain('Shellfish');

    await signIn('anna@example.test');
    await press('It is mine');
    await see(/Signing out removes it/);
    await act(signOut);
    await see('Make my card');
    expect(stored()).not.toContain('Penicillin');
    expect(JSON.stringify(api.calls)).not.toMatch(/Penicillin|Shellfish/);
  });

  test('a wrong phone and a full disk are shown, and the typing stays', async () => {
    await launchApp({ at: 'MedicalCardForm' });
    await type('Their phone', 'Erik');
    await press('Save');
    await see('Enter one whole number, with + and the country code.');
    await type('Their phone', '+46 70 174 06 05');
    device.storage.set('filler', 'x'.repeat(6 * 2 ** 20));
    await press('Save');
    await see('That did not work. Please try again.');
    device.storage.delete('filler');
    await press('Save');
    await press('Call: Their phone');
    expect(device.opened).toEqual(['tel:+46701740605']);
  });
});

test('the embassy guide says what is unknown, unconfirmed or missing', async () => {
  await launchApp({ at: 'Embassy', params: { country: 'al' } });
  await see('Position unconfirmed');
  expect(screen.getAllByText('Not known')).toHaveLength(5);
  await open('Embassy', { country: 'IS' });
  await see('Iceland is not in the guide yet');
  await press(/^Call: Government contact centre/);
  await open('Embassy', { country: 'GB' });
  await press('Write an email');
  expect(device.opened).toEqual(['tel:109', expect.stringMatching(/^mailto:embassy\.doha@fcdo\.gov\.uk/)]);
});

describe('the map', () => {
  const KEYS = { ios: 'EXPO_PUBLIC_GOOGLE_MAPS_KEY_IOS', android: 'EXPO_PUBLIC_GOOGLE_MAPS_KEY_ANDROID' };
  const HIDDEN_TOO = { includeHiddenElements: true };
  const sketch = () => screen.queryByLabelText(/^Sketch map/);
  const google = () => screen.queryByTestId('google-map', HIDDEN_TOO);
  async function openMap(keyedPlatform) {
    process.env[KEYS[keyedPlatform]] = 'a key';
    const launched = await launchApp({ at: 'Map', params: { ...CORNICHE, name: 'Corniche' } });
    await screen.findByRole('button', { name: 'Corniche' });
    return launched;
  }
  afterEach(() => Object.values(KEYS).forEach((name) => delete process.env[name]));

  test("the other platform's key mounts nothing of Google's", async () => {
    await openMap(Platform.OS === 'ios' ? 'android' : 'ios');
    expect(google()).toBeNull();
    expect(sketch()).toBeVisible();
  });

  test("Google's replaces the sketch once it has loaded, until the network goes", async () => {
    const { api } = await openMap(Platform.OS);
    fireEvent(await screen.findByTestId('google-map', HIDDEN_TOO), 'mapLoaded');
    expect(google()).toHaveProp('provider', 'google');
    expect(sketch()).toBeNull();
    await goOffline(api);
    expect(sketch()).toBeVisible();
  });

  test("Google's is given up if it has not loaded in ten seconds", async () => {
    // A Jest spy on setTimeout would make Testing Library take the timers for fake ones.
    const { setTimeout } = globalThis;
    let giveUp;
    globalThis.setTimeout = (work, delay, ...rest) => {
      if (delay === 10_000) giveUp = work;
      return setTimeout(work, delay, ...rest);
    };
    await openMap(Platform.OS).finally(() => (globalThis.setTimeout = setTimeout));
    await screen.findByTestId('google-map', HIDDEN_TOO);
    await act(async () => giveUp());
    expect(google()).toBeNull();
    expect(sketch()).toBeVisible();
  });
});
