import { act, screen, waitFor } from '@testing-library/react-native';
import { centre } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { anExpense } from '../../testing/samples.js';
import { creation } from '../src/services/account/changes';
import { readMedicalCards, saveMedicalCards } from '../src/services/medicalCard';
import { navigationRef } from '../src/services/navigationRef';
import { askForNotifications, setReminders } from '../src/services/notifications';
import { createFakeApi, device, goOffline, goOnline, launchApp, press, save, type } from './support/app';

const ANNA = 'anna@example.test';
const hoursOn = (hours) => new Date(Date.now() + hours * 3_600_000).toISOString();
const registration = (api) => api.state.devices?.[centre.token];

const publish = (api, n, fields) =>
  api.put('updates', {
    id: `update-${n}`,
    title_en: `Notice ${n}`,
    body: `Text ${n}`,
    published_at: hoursOn(n),
    released: true,
    ...fields,
  });

describe('official updates', () => {
  test('Home has the latest two, the list has all under the pinned, and one opens', async () => {
    const api = createFakeApi();
    api.rows('updates').forEach(({ id }) => api.drop('updates', id));
    [2, 3, 1].forEach((n) => publish(api, n, { pinned: n === 1, source: 'https://example.test/notice' }));
    const titles = async () => (await screen.findAllByText(/^Notice \d/)).map(({ props }) => props.children);
    await launchApp({ api });
    expect(await titles()).toEqual(['Notice 3', 'Notice 2']);

    await goOffline(api);
    await press('All updates');
    await screen.findByText('Pinned');
    expect(await titles()).toEqual(['Notice 1', 'Notice 3', 'Notice 2']);
    await press(/Notice 1/);
    await press('Read at the source');
    expect(device.opened).toEqual(['https://example.test/notice']);
  });

  test('permission is asked only from the list, which still works when it is refused', async () => {
    centre.answer = 'denied';
    const { api } = await launchApp({ at: 'Updates' });
    expect(centre.permission).toBe('undetermined');
    await press('Turn on notifications');
    expect([screen.queryByText('Turn on notifications'), registration(api)]).toEqual([null, undefined]);
    expect(screen.getByText('This app works without a signal')).toBeTruthy();
  });

  test('a tap opens its update, even one that is not on the device yet, or a tab', async () => {
    const api = createFakeApi();
    publish(api, 1);
    centre.tap({ screen: 'Update', params: { id: 'update-1' } });
    await launchApp({ api });
    await screen.findByRole('heading', { name: 'Notice 1' });
    expect(centre.lastResponse).toBeNull();

    await goOffline(api);
    publish(api, 2);
    await act(async () => centre.tap({ screen: 'Update', params: { id: 'update-2' } }));
    await screen.findByText(/^Connection needed/);
    api.mend();
    await press('Try again');
    await screen.findByRole('heading', { name: 'Notice 2' });

    await act(async () => centre.tap({ screen: 'Update', params: { id: 'withdrawn' } }));
    await screen.findByText('This update is no longer available');
    await act(async () => centre.tap({ screen: 'Profile' }));
    await screen.findByText('On this device');
    expect(navigationRef.getRootState().routes).toHaveLength(1);
  });
});

describe('notifications', () => {
  test("the token is registered once there is a connection, and is a guest's after sign-out", async () => {
    const { api, user } = await launchApp({ as: ANNA, at: 'Profile' });
    await goOffline(api);
    await press('Allow: Notifications');
    expect([...new Set(centre.channels)]).toEqual(Platform.OS === 'android' ? ['default', 'urgent'] : []);
    await goOnline(api);
    await waitFor(() => expect(api.state.sessions[registration(api)?.session]).toBe(user.id));

    await press('Sign out');
    await waitFor(() => expect(registration(api)).toEqual({ language: 'en', session: null }));
    await launchApp({ api, language: 'ar' });
    await waitFor(() => expect(registration(api).language).toBe('ar'));
  });

  test("reminders wait for permission, and replace only their own group's", async () => {
    const reminder = (id, hours) => ({ id, at: hoursOn(hours), title: id, body: id });
    await launchApp();
    await setReminders('one', [reminder('soon', 1), reminder('past', -1)]);
    expect(centre.scheduled.size).toBe(0);
    await act(askForNotifications);
    await setReminders('two', [reminder('other', 2)]);
    expect([...centre.scheduled.keys()]).toEqual(['one/soon', 'two/other']);
    await setReminders('one', []);
    expect([...centre.scheduled.keys()]).toEqual(['two/other']);
  });
});

describe('profile', () => {
  test('a guest can allow location, and read what is collected and the credits', async () => {
    Object.assign(device.location, { position: { lat: 25.29, lng: 51.53 } });
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await launchApp({ at: 'Profile' });
    await press('Allow: Location');
    await press('Change: Location');
    expect(openSettings).toHaveBeenCalled();
    expect(screen.queryByText('Request data deletion')).toBeNull();
    await press('Credits');
    await screen.findByText('© OpenStreetMap contributors');
    await press('Back');
    await press('What we collect and why');
    await screen.findByText('Your location stays on this device');
  });

  test('name, nationality and password are saved, and a failed save keeps what was typed', async () => {
    const { api } = await launchApp({ as: ANNA, at: 'Profile' });
    await press(/^Name and nationality/);
    await type('Name', 'Anna');
    await press(/^Nationality/);
    await type('Search', 'swed');
    await press('Sweden');
    api.fail('PUT /me', 1);
    await press('Save');
    await screen.findByText(/^Connection needed/);
    await press('Save');
    await screen.findByRole('heading', { name: 'Anna' });

    await press(/^Password/);
    await type('New password', 'short');
    await press('Save');
    expect(api.state.users[0].password).toBeUndefined();
    await type('New password', 'a long password');
    await press('Save');
    await screen.findByText('Change your password');
    expect(api.state.users).toMatchObject([{ display_name: 'Anna', nationality: 'SE', password: 'a long password' }]);
  });

  test('signing out asks first when it would remove a medical card', async () => {
    const { user } = await launchApp({ as: ANNA, at: 'Profile' });
    await saveMedicalCards(user, { id: 'anna', contacts: [], allergies: 'Penicillin' });
    await press('Sign out');
    await screen.findByText('Sign out and remove your medical card?');
    await press('Cancel');
    expect(await readMedicalCards(user)).toMatchObject([{ allergies: 'Penicillin' }]);
  });

  test('the download has changes that were still waiting', async () => {
    const { api } = await launchApp({ as: ANNA, at: 'Profile' });
    api.fail('POST /expenses');
    await save(creation('expenses', anExpense()));
    api.mend();
    await press('Download my data');
    await waitFor(() => expect(device.shared).toHaveLength(1));
    expect(JSON.parse(device.files.get(device.shared[0].uri)).expenses).toHaveLength(1);
  });

  test('deletion needs a connection, is confirmed, and can be cancelled until its time', async () => {
    const { api } = await launchApp({ as: ANNA, at: 'Profile' });
    const request = async () => {
      await press('Request data deletion');
      await press('Delete my data');
    };
    api.fail('POST /me/deletion', 1);
    await request();
    await screen.findByText(/^Connection needed/);
    await request();
    await screen.findByText(/^Deletion requested on/);
    await press('Keep my account');
    await screen.findByText('Request data deletion');
    expect(api.state.users[0].deletion_requested_at).toBeNull();

    api.state.users[0].deletion_requested_at = hoursOn(-169);
    await launchApp({ api, as: ANNA, at: 'Profile' });
    await screen.findByText('Your data will be deleted within a day.');
    expect(screen.queryByText('Keep my account')).toBeNull();
  });
});
