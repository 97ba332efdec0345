// What differs on a real phone, against stand-ins that follow the libraries' source.
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as IntentLauncher from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { t } from '../src/i18n';
import { toast } from '../src/services/feedback';
import { navigationRef } from '../src/services/navigationRef';
import { shareFile } from '../src/services/shareFile';
import { device, launchApp, press, refresh, see, setDate, settle, standAt } from './support/app';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const VISITOR = 'anna@example.test';
const CORNICHE = { lat: 25.2915, lng: 51.5352 };
const AIRPORT = { lat: 25.25704, lng: 51.61486 };
const SOUQ = { lat: 25.2875, lng: 51.5333, name: 'The souq' };
const ON_ANDROID = Platform.OS === 'android';
const open = (name, params) => act(async () => navigationRef.navigate(name, params));

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('the position', () => {
  const { setInterval, clearInterval } = globalThis;
  const timers = new Map();
  let now = Date.now();

  /** Moves the clock on, and lets each repeating timer fire once. */
  async function wait(minutes) {
    jest.setSystemTime((now += minutes * 60_000));
    await act(async () => timers.forEach((work) => work()));
    await settle();
  }

  beforeEach(() => {
    setDate((now += 3_600_000));
    globalThis.setInterval = (work, delay) => {
      const timer = setInterval(work, delay);
      if (delay === 30_000) timers.set(timer, work);
      return timer;
    };
    globalThis.clearInterval = (timer) => {
      timers.delete(timer);
      clearInterval(timer);
    };
    standAt(CORNICHE);
  });
  afterEach(() => Object.assign(globalThis, { setInterval, clearInterval }));

  test('is asked for by a button when location is off, and never by a dialog of its own accord', async () => {
    const settings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    device.location.networkProvider = false;
    await launchApp({ at: 'Emergency' });
    await see('25.29150, 51.53520');
    device.location.switchedOn = false;
    await wait(1);
    await see('Location is switched off on this phone.');
    expect(device.location.dialogs).toBe(0);

    await press('Enable location');
    expect([device.location.dialogs, settings.mock.calls.length]).toEqual(ON_ANDROID ? [1, 0] : [0, 1]);
    device.location.switchedOn = true;
    await wait(1);
    expect(screen.queryByText(/switched off/)).toBeNull();
  });

  test('is fresh in a text to 992, or says its age', async () => {
    await launchApp({ at: 'Emergency' });
    await see('25.29150, 51.53520');
    standAt(AIRPORT);
    await press(/^Text 992/);
    await press('Open in Messages');
    device.location.switchedOn = false;
    // As on a return from the background, where no timer has fired.
    jest.setSystemTime((now += 20 * 60_000));
    await press('Update my position');
    await press('Open in Messages');
    const [fresh, old] = device.opened.map(decodeURIComponent);
    expect(fresh).toContain('25.25704, 51.61486');
    expect(fresh).not.toContain('may have moved');
    expect(old).toMatch(/found 20 minutes ago\. I may have moved\.\n.*20 دقيقة/);
  });

  test('follows the visitor on Route and Ride, which say when it is old', async () => {
    await launchApp({ at: 'Route', params: SOUQ });
    standAt(AIRPORT);
    await wait(1);
    await see(/Board at Hamad International Airport/);

    await open('Ride', SOUQ);
    standAt(CORNICHE);
    await wait(1);
    await press(/Uber/);
    expect(device.opened[0]).toContain('25.2915');

    device.location.switchedOn = false;
    await wait(10);
    for (const screenName of ['Ride', 'Route']) {
      expect(navigationRef.getCurrentRoute().name).toBe(screenName);
      await see(/This position was found 10 minutes ago/);
      await see('Location is switched off on this phone.');
      await press('Back');
    }
  });

  test('keeps latitude before longitude in Arabic', async () => {
    await launchApp({ at: 'Emergency', language: 'ar' });
    await see('\u206625.29150, 51.53520\u2069');
    for (const name of ['Ride', 'Route']) {
      await open(name, AIRPORT);
      await see('\u206625.25704, 51.61486\u2069');
    }
  });
});

test('a first launch in Arabic that starts left to right reloads, and only once', async () => {
  await launchApp({ fresh: true });
  expect(device.reloads).toBe(0);
  device.language = 'ar';
  await launchApp({ fresh: true });
  expect(device.reloads).toBe(1);
  await launchApp({ fresh: true });
  expect(device.reloads).toBe(1);
});

test('in landscape the app keeps clear of the notch', async () => {
  jest.replaceProperty(initialWindowMetrics.insets, 'right', 47);
  await launchApp();
  expect(screen.getByTestId('between-insets')).toHaveStyle({ marginHorizontal: 47 });
});

test('Android opens a calendar file, and shares it where no app can', async () => {
  const view = jest.spyOn(IntentLauncher, 'startActivityAsync').mockResolvedValueOnce();
  view.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await launchApp({ as: VISITOR });
  const calendar = { name: 'trip.ics', mimeType: 'text/calendar', content: 'BEGIN:VCALENDAR' };
  await shareFile(calendar);
  const intent = { data: expect.stringMatching(/^content:.*trip\.ics$/), type: 'text/calendar', flags: 1 };
  expect(view.mock.calls).toEqual(ON_ANDROID ? [['android.intent.action.VIEW', intent]] : []);
  await shareFile(calendar);
  expect(device.shared).toHaveLength(ON_ANDROID ? 1 : 2);
});

test.each([['Phrases'], ['MedicalCard'], ['MedicalCardForm'], ['Emergency', 'Embassy']])(
  'the end of a session leaves %s where it is',
  async (...names) => {
    const { api } = await launchApp({ as: VISITOR });
    for (const name of names) await open(name);
    api.state.sessions = {};
    await refresh();
    expect(navigationRef.getCurrentRoute().name).toBe(names.at(-1));
  },
);

test('a toast does not follow the visitor onto Emergency', async () => {
  await launchApp();
  await act(async () => toast('Stop removed'));
  await screen.findByText('Stop removed');
  await open('Emergency');
  expect(screen.queryByText('Stop removed')).toBeNull();
});

test('a picture that cannot be drawn is not offered for sharing', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/notes.jpg' }] });
  await launchApp({ at: 'ShareMoment' });
  await press('Choose a photo');
  fireEvent(screen.getByLabelText(t('connect.moment.photo')), 'error', { nativeEvent: { error: 'Not a picture' } });
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  await see(t('connect.moment.problems.unreadable'));
});
