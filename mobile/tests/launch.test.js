import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as tabs from '../src/navigation/TabNavigator';
import { navigationRef } from '../src/services/navigationRef';
import { appOpened, device, press, see, startApp } from './support/app';

const EMERGENCY = 'Emergency · الطوارئ';
const AMBULANCE = /^Ambulance\s*999/;
const currentScreen = () => navigationRef.getCurrentRoute().name;

/** Makes every read of the device's storage hang. Returns a function that lets them go on. */
function holdStorage() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const { getItem } = AsyncStorage;
  jest.spyOn(AsyncStorage, 'getItem').mockImplementation((key) => held.then(() => getItem(key)));
  return () => act(async () => release());
}

afterEach(() => jest.restoreAllMocks());

test('left alone, the launch screen gives way to Home', async () => {
  await startApp();
  expect(screen.getByRole('button', { name: EMERGENCY })).toBeVisible();
  await appOpened();
  expect(currentScreen()).toBe('Home');
  expect(screen.queryByText(EMERGENCY)).toBeNull();
});

test('the calls work while storage hangs, and the app then opens on Emergency with Home behind it', async () => {
  const release = holdStorage();
  await startApp();
  await press(EMERGENCY);
  await press(AMBULANCE);
  expect(device.opened).toEqual(['tel:999']);

  await release();
  await appOpened();
  await see('Where I am');
  await press('Back');
  await see('Explore');
});

test('a tablet is offered the number to copy before the app has opened', async () => {
  const release = holdStorage();
  device.cannotOpen.push('tel:');
  await startApp();
  await press(EMERGENCY);
  await press(AMBULANCE);
  await press('Copy');
  expect(await screen.findByText('Copied')).toBeOnTheScreen();
  expect(device.clipboard).toBe('999');
  await release();
  await appOpened();
});

test.each([
  ['visitorcompanion://emergency', true],
  ['visitorcompanion:///emergency/', true],
  ['visitorcompanion://emergency/phrases', false],
  ['visitorcompanion://search?for=/emergency', false],
])('opened by %s, the first frame has the calls: %s', async (link, calls) => {
  device.openedBy = link;
  await startApp();
  expect(Boolean(screen.queryByRole('button', { name: AMBULANCE }))).toBe(calls);
  await appOpened();
});

test('the launch screen stays under a finger, and the press counts though Home was ready', async () => {
  await startApp();
  const button = screen.getByRole('button', { name: EMERGENCY });
  await waitFor(() => {
    // Touched afresh, so that a slow start does not outlast the hold.
    fireEvent(button, 'touchCancel');
    fireEvent(button, 'touchStart');
    expect(navigationRef.isReady() && currentScreen()).toBe('Home');
  });
  expect(screen.queryByText('Explore')).toBeNull();

  fireEvent(button, 'touchEnd');
  fireEvent.press(button);
  expect(screen.getByRole('button', { name: AMBULANCE })).toBeVisible();
  await appOpened();
  expect(currentScreen()).toBe('Emergency');
});

test('a finger whose lift is never heard does not keep the app shut', async () => {
  await startApp();
  fireEvent(screen.getByRole('button', { name: EMERGENCY }), 'touchStart');
  await appOpened();
  await see('Explore');
});

test('a crash while the app starts shows the crash screen, with the calls', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(tabs, 'TabNavigator').mockImplementation(() => {
    throw new Error('Broken');
  });
  await startApp();
  await appOpened();
  await see(/emergency calls still work/);
  await press(AMBULANCE);
  expect(device.opened).toEqual(['tel:999']);
});
