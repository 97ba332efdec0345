import { screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { Share } from 'react-native';
import { aFlight, aPlanItem, aTrip } from '../../testing/samples.js';
import { createFakeApi, goOffline, goOnline, launchApp, press, refresh, see, setDate, type } from './support/app';

jest.mock('expo-haptics');
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

const [ANNA, BEN] = ['anna@example.test', 'ben@example.test'];
beforeEach(() => setDate('2027-03-01T09:00:00Z'));
afterEach(() => jest.useRealTimers());

async function annasTrip() {
  const api = createFakeApi();
  const { token } = api.signIn(ANNA);
  const anna = (method, path, body) => api.handle({ method, path, body, token });
  const trip = aTrip({ name: 'Doha' });
  await anna('PUT', '/me', { display_name: 'Anna' });
  await anna('POST', '/trips', trip);
  await anna('POST', '/plan-items', aPlanItem(trip, { note: '<b>Dinner</b>' }));
  await anna('POST', '/flights', aFlight(trip, { booking_reference: 'PNR777' }));
  return { api, anna, trip };
}

test('a companion joins by code, cannot delete the trip, and is told when it is taken away', async () => {
  const { api, anna, trip } = await annasTrip();
  const { code } = (await anna('POST', `/trips/${trip.id}/invites`)).body;
  await launchApp({ api, as: BEN, at: 'Plan' });
  await press('Join a trip');
  await type('Invitation code', 'AAAA-BBBB-CCCC');
  await type('Your name', 'Ben');
  await press('Join the trip');
  await see(/This invitation has ended/);
  await type('Invitation code', code);
  await press('Join the trip');
  await see('Added by Anna');
  await see(/With Anna/);

  await press('Edit the trip');
  await see('Save');
  expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
  await anna('DELETE', `/trips/${trip.id}/members`);
  await refresh();
  expect(await screen.findByText('“Doha” is no longer shared with you.')).toBeOnTheScreen();
});

test('the plan prints offline, and an invitation waits for a connection', async () => {
  const { api, trip } = await annasTrip();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await launchApp({ api, as: ANNA, at: 'Plan' });
  await goOffline(api);
  await press('Share the plan');
  await press(/^Print/);
  const [{ html }] = printAsync.mock.lastCall;
  expect(html).toMatch(/Wednesday 10 March 2027[^]*&lt;b&gt;Dinner/);
  expect(html).not.toContain('PNR777');

  await press('Share the plan');
  await press(/^Plan together/);
  await see(/^Connection needed/);
  await goOnline(api);
  await press('Try again');
  await press('Make an invitation');
  await press('Send the invitation');
  const [, sent] = /\/plan\/join\?code=(\S+)/.exec(share.mock.lastCall[0].message);
  const links = Object.values(api.state.links[trip.id])[0];
  expect(sent.replaceAll('-', '')).toBe(links.invite);
  await press('End the invitation');
  await press('End it');
  await see('Make an invitation');
  expect(links).toEqual({});
});
