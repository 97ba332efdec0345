import { act, screen } from '@testing-library/react-native';
import { aDraft, anExpense, aPlanItem, aTrip } from '../../testing/samples.js';
import { currentRecords } from '../src/services/account';
import { creation, update } from '../src/services/account/changes';
import { http } from '../src/services/api';
import { openGuide } from '../src/services/guide';
import { submitApplication, withdrawApplication } from '../src/services/permit/actions';
import { dayOrder } from '../src/services/planChanges';
import { signInWithCode, signOut } from '../src/services/session';
import { createFakeApi, device, goOffline, goOnline, launchApp, press, refresh, save, settle } from './support/app';

const ANNA = 'anna@example.test';
const guide = async (collection) => await act(() => openGuide(collection));
const everythingStored = () => JSON.stringify([...device.storage, ...device.files]);

afterEach(() => jest.restoreAllMocks());

describe('public content', () => {
  test('a first launch with no network has the starter content', async () => {
    const api = createFakeApi();
    api.fail();
    await launchApp({ api });
    expect(screen.getByText('Offline – showing the built-in guide')).toBeVisible();
    expect((await guide('embassies')).length).toBe(74);
  });

  test("20,000 places fit Android's limits, and outlast 40 days and a hotel's Wi-Fi page", async () => {
    const api = createFakeApi();
    const [model] = api.rows('places');
    for (let n = api.rows('places').length; n < 20_000; n += 1) api.put('places', { ...model, id: `place-${n}` });
    await launchApp({ api });
    await refresh();
    http.defaults.adapter = async () => ({
      status: 200,
      data: '<html>Log in</html>',
      headers: { 'content-type': 'text/html' },
    });
    await refresh();
    expect(screen.getByText(/^Offline – last updated/)).toBeVisible();

    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 40 * 86_400_000);
    api.fail();
    await launchApp({ api });
    expect((await guide('places')).length).toBe(20_000);
  });

  test('changes and deletions arrive, and a damaged file is fetched again', async () => {
    const { api } = await launchApp();
    const [uber, karwa] = api.rows('rides');
    api.put('rides', { id: uber.id, name: 'Renamed' });
    api.drop('rides', karwa.id);
    await refresh();
    expect(await guide('rides')).toMatchObject([{ name: 'Renamed' }]);

    device.files.set('file:///documents/guide/rides', '{"broken');
    await launchApp({ api });
    await guide('rides');
    await settle();
    expect(await guide('rides')).toMatchObject([{ name: 'Renamed' }]);
  });
});

describe('the queue', () => {
  test('an expense added and changed offline is one record after a restart', async () => {
    const { api } = await launchApp({ as: ANNA });
    await goOffline(api);
    const expense = anExpense();
    await save(creation('expenses', expense));
    await save(update('expenses', expense.id, { amount: '80' }));
    await launchApp({ api });
    expect(currentRecords('expenses')).toMatchObject([{ amount: '80', waiting: true }]);
    await goOnline(api);
    expect(api.rows('expenses')).toMatchObject([{ amount: '80' }]);
    expect(currentRecords('expenses')).toEqual(api.rows('expenses'));
  });

  test('changes keep their order with the clock frozen', async () => {
    const { api } = await launchApp({ as: ANNA });
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await goOffline(api);
    const trip = aTrip();
    const [x, y] = ['X', 'Y'].map((note) => aPlanItem(trip, { note }));
    for (const change of [
      creation('trips', trip),
      creation('plan-items', x),
      creation('plan-items', y),
      dayOrder(trip.id, x.day, [y.id, x.id]),
    ])
      await save(change);
    await launchApp({ api });
    await goOnline(api);
    expect(
      api
        .rows('plan-items')
        .sort((a, b) => a.position - b.position)
        .map(({ note }) => note),
    ).toEqual(['Y', 'X']);
  });

  test('it waits through a 401', async () => {
    const { api } = await launchApp({ as: ANNA });
    api.state.sessions = {};
    await save(creation('expenses', anExpense()));
    expect([api.rows('expenses').length, currentRecords('expenses').length]).toEqual([0, 1]);
    await launchApp({ api, as: ANNA });
    expect(api.rows('expenses')).toHaveLength(1);
  });

  test('a refused change is shown, blocks nothing, and is repaired by an edit', async () => {
    const { api } = await launchApp({ as: ANNA });
    const wrong = anExpense({ rate_to_qar: '0' });
    await save(creation('expenses', wrong), creation('trips', aTrip()));
    expect(api.rows('trips')).toHaveLength(1);
    await press('A change was not accepted. Review it');
    expect(await screen.findByText('Enter a number above 0.')).toBeVisible();
    await save(update('expenses', wrong.id, { rate_to_qar: '3.7' }));
    expect(api.rows('expenses')).toMatchObject([{ amount: '100', rate_to_qar: '3.7' }]);
    expect(screen.getByText('Everything has been sent')).toBeVisible();
  });

  test('what a restored server has lost is sent up again', async () => {
    const { api } = await launchApp({ as: ANNA });
    const [trip, expense] = [aTrip(), anExpense()];
    await save(creation('expenses', expense));
    const backup = structuredClone(api.state);
    await save(
      creation('trips', trip),
      creation('plan-items', aPlanItem(trip)),
      update('expenses', expense.id, { amount: '80' }),
    );
    api.state = backup;
    await save(creation('plan-items', aPlanItem(trip)));
    await refresh();
    expect([api.rows('trips').length, api.rows('plan-items').length, api.rows('expenses')[0].amount]).toEqual([
      1,
      2,
      '80',
    ]);
  });

  test('a change that the server accepted just before it was lost is sent again', async () => {
    const { api } = await launchApp({ as: ANNA });
    const backup = structuredClone(api.state);
    await save(creation('expenses', anExpense()));
    expect(api.rows('expenses')).toHaveLength(1);
    api.state = backup;
    await goOnline(api);
    expect(api.rows('expenses')).toHaveLength(1);
    expect(currentRecords('expenses')).toEqual(api.rows('expenses'));
  });

  test('a withdrawal that a restored server has lost is made again, before the next draft', async () => {
    const { api } = await launchApp({ as: ANNA });
    await save(creation('permits', aDraft()));
    const submitted = await act(() => submitApplication(currentRecords('permits')[0]));
    const backup = structuredClone(api.state);
    await act(() => withdrawApplication(submitted));
    await save(creation('permits', aDraft()));
    api.state = backup;
    await refresh();
    expect(api.rows('permits').map(({ state }) => state)).toEqual(['withdrawn', 'draft']);
    expect(currentRecords('permits')).toEqual(api.rows('permits'));
  });
});

describe('leaving', () => {
  test('signing out mid-sync leaves nothing, and sends nothing as the next person', async () => {
    const { api } = await launchApp({ as: ANNA });
    await save(creation('permits', aDraft()));
    api.delay('POST /trips', 100);
    await save(creation('trips', aTrip()), creation('expenses', anExpense({ note: 'Private' })));
    await act(signOut);
    expect(everythingStored()).not.toMatch(/Eriksson|Private|anna/);

    api.state.codes['ben@example.test'] = '123456';
    await act(() => signInWithCode('ben@example.test', '123456'));
    await act(() => new Promise((resolve) => setTimeout(resolve, 200)));
    expect(['permits', 'trips', 'expenses'].flatMap(currentRecords)).toEqual([]);
    expect(api.rows('expenses')).toEqual([]);
    expect(everythingStored()).not.toMatch(/Eriksson|Private|anna/);
  });

  test('signing out with unsent changes asks first, and the server hears of it later', async () => {
    const { api } = await launchApp({ as: ANNA, at: 'Profile' });
    await goOffline(api);
    await save(creation('trips', aTrip()));
    await press('Sign out');
    await press('Cancel');
    expect(currentRecords('trips')).toHaveLength(1);
    await press('Sign out');
    await press('Sign out');
    await goOnline(api);
    expect([currentRecords('trips'), api.rows('trips'), api.state.sessions]).toEqual([[], [], {}]);
  });

  test('a 410 clears the device', async () => {
    const { api, user } = await launchApp({ as: ANNA });
    await save(creation('permits', aDraft()));
    api.state.purged.push(user.id);
    await refresh();
    await settle();
    expect(everythingStored()).not.toMatch(/Eriksson|anna/);
  });

  test('a 410 also reaches someone whose sign-in ended before another person signed in', async () => {
    const { api, user } = await launchApp({ as: ANNA });
    await save(creation('permits', aDraft()));
    const sessions = api.state.sessions;
    api.state.sessions = {};
    await refresh();
    api.state.codes['ben@example.test'] = '123456';
    await act(() => signInWithCode('ben@example.test', '123456'));
    await save(creation('expenses', anExpense({ note: 'Kept' })));
    await refresh();
    expect(everythingStored()).toMatch(/Eriksson/);

    Object.assign(api.state.sessions, sessions);
    api.state.purged.push(user.id);
    await refresh();
    expect(everythingStored()).not.toMatch(/Eriksson|anna/);
    expect(JSON.stringify([...device.secrets])).not.toMatch(/anna/);
    expect(currentRecords('expenses')).toMatchObject([{ note: 'Kept' }]);
  });
});
