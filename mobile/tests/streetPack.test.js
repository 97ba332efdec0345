import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { QueryClientProvider } from '@tanstack/react-query';
import { whereAmI } from '@visitor-companion/rules/streets/whereAmI.js';
import { packOf, TOWN, townExtract, townPack } from '../../testing/streets/town.js';
import { useStreets } from '../src/hooks/useStreets';
import { queryClient } from '../src/services/queryClient';
import { refreshAll } from '../src/services/refresh';
import { refreshStreets, streetsQuery } from '../src/services/streets';
import { createFakeApi, device, launchApp, press, see } from './support/app';

const FILE = 'file:///documents/streets/pack';
const look = () => act(refreshStreets);
const downloads = (api) => api.calls.filter(({ path }) => path === '/map').length;
const street = async () => whereAmI(await act(() => queryClient.fetchQuery(streetsQuery)), TOWN.centre).street_en;

function withMap(bytes = townPack()) {
  const api = createFakeApi();
  api.setMap(bytes);
  return api;
}

function renamedTown() {
  const { extract } = townExtract();
  extract.ways.find(({ tags }) => tags['name:en'] === 'Street 8').tags['name:en'] = 'New Street';
  return packOf({ extract });
}

test('the pack is fetched once, after the launch, and serves offline after a restart', async () => {
  const { api } = await launchApp({ api: withMap() });
  expect(downloads(api)).toBe(0);
  await look();
  await look();
  expect(downloads(api)).toBe(1);
  expect(queryClient.getQueryData(streetsQuery.queryKey)).toBeUndefined();

  api.fail();
  await launchApp({ api });
  expect(await street()).toBe('Street 8');
});

test('a refresh learns of a new pack in its one request', async () => {
  const { api } = await launchApp({ api: withMap() });
  await act(refreshAll);
  expect(downloads(api)).toBe(0);
  await waitFor(() => expect(device.files.has(FILE)).toBe(true), { timeout: 10_000 });

  api.calls.length = 0;
  await act(refreshAll);
  api.setMap(renamedTown());
  await act(refreshAll);
  await waitFor(() => expect(downloads(api)).toBe(1));
  await waitFor(() => expect(queryClient.getQueryData(['new-street-pack'])).toBeNull());
  expect(await street()).toBe('New Street');
  expect(api.calls.map(({ path }) => path)).toEqual(['/sync', '/sync', '/map']);
});

test('a screen that wants streets has none, and then has them', async () => {
  await launchApp({ api: withMap() });
  const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  const { result, unmount } = renderHook(useStreets, { wrapper });
  expect(result.current).toBeNull();
  await waitFor(() => expect(whereAmI(result.current, TOWN.centre).district_en).toBe('Old Town'));
  unmount();
});

test('on a metered connection it asks first, and “Not now” lasts', async () => {
  device.connection = 'cellular';
  const { api } = await launchApp({ api: withMap() });
  await look();
  await see(/It takes 1 MB of data/);
  await press('Not now');
  await look();
  await waitFor(() => expect(screen.queryByText(/MB of data/)).toBeNull());
  expect(downloads(api)).toBe(0);

  api.setMap(renamedTown());
  await look();
  await press('Download the map');
  await waitFor(() => expect(screen.queryByText(/street map|MB of data/)).toBeNull());
  expect(await street()).toBe('New Street');
});

test.each([
  ['cut off', (bytes) => bytes.subarray(0, 9000)],
  ['damaged', (bytes) => bytes.map((byte, at) => (at === 9000 ? byte ^ 1 : byte))],
  ['a Wi-Fi page', () => new TextEncoder().encode('<html>Welcome</html>')],
])('a download that is %s leaves the old pack, and is not fetched again unasked', async (_, spoil) => {
  const { api } = await launchApp({ api: withMap() });
  await look();
  expect(await street()).toBe('Street 8');
  api.setMap(spoil(renamedTown()));
  await look();
  await look();
  await see(/could not be downloaded/);
  expect(downloads(api)).toBe(2);
  expect([...device.files.keys()].filter((name) => name.includes('streets'))).toEqual([FILE]);
  expect(device.files.get(FILE).length).toBe(townPack().length);

  api.setMap(renamedTown());
  await press('Download the map');
  await waitFor(async () => expect(queryClient.getQueryData(['new-street-pack'])).toBeNull());
  expect(await street()).toBe('New Street');
});

test('a damaged file is replaced', async () => {
  const { api } = await launchApp({ api: withMap() });
  await look();
  device.files.set(FILE, townPack().subarray(0, 100));
  expect(await act(() => queryClient.fetchQuery(streetsQuery))).toBeNull();
  await look();
  expect([downloads(api), await street()]).toEqual([2, 'Street 8']);
});
