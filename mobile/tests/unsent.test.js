import { act, screen } from '@testing-library/react-native';
import { anExpense, aPlanItem, aTrip } from '../../testing/samples.js';
import { currentRecords } from '../src/services/account';
import { changedFields, creation, deletion, update } from '../src/services/account/changes';
import { openGuide } from '../src/services/guide';
import { dayOrder } from '../src/services/planChanges';
import { createFakeApi, goOffline, goOnline, launchApp, press, refresh, save, see, settle, type } from './support/app';

const ANNA = 'anna@example.test';

afterEach(() => jest.restoreAllMocks());

test('one saved change is one request, and its answer outlasts a restart', async () => {
  const { api } = await launchApp({ as: ANNA });
  const [trip, expense] = [aTrip(), anExpense()];
  await save(creation('trips', trip), creation('plan-items', aPlanItem(trip)), creation('expenses', expense));
  api.calls.length = 0;
  await save(update('expenses', expense.id, { amount: '80' }));
  await save(deletion('trips', trip.id));
  expect(api.calls.map(({ method }) => method)).toEqual(['PUT', 'DELETE']);
  api.fail();
  await launchApp({ api });
  expect(currentRecords('expenses')).toEqual(api.rows('expenses'));
  expect([currentRecords('trips'), currentRecords('plan-items')]).toEqual([[], []]);
});

test('a refresh that finds nothing new is one request', async () => {
  const { api } = await launchApp({ as: ANNA });
  await refresh();
  api.calls.length = 0;
  await refresh();
  expect(api.calls.map(({ method, path }) => `${method} ${path}`)).toEqual(['POST /sync']);
});

test('the guide is refreshed though the session has ended', async () => {
  const { api } = await launchApp({ as: ANNA });
  await refresh();
  api.state.sessions = {};
  const note = api.put('notes', { ...api.rows('notes')[0], text_en: 'Changed' });
  await refresh();
  expect(await openGuide('notes')).toContainEqual(expect.objectContaining({ id: note.id, text_en: 'Changed' }));
});

test('a deletion that a restored server has lost is made again', async () => {
  const { api } = await launchApp({ as: ANNA });
  const expense = anExpense();
  await save(creation('expenses', expense));
  await refresh();
  const backup = structuredClone(api.state);
  await save(deletion('expenses', expense.id));
  api.state = backup;
  await refresh();
  expect([api.rows('expenses'), currentRecords('expenses')]).toEqual([[], []]);
});

test('an order that a restored server has lost is made again', async () => {
  const { api } = await launchApp({ as: ANNA });
  const trip = aTrip();
  const [x, y] = [aPlanItem(trip), aPlanItem(trip)];
  await save(creation('trips', trip), creation('plan-items', x), creation('plan-items', y));
  await refresh();
  const backup = structuredClone(api.state);
  await save(dayOrder(trip.id, x.day, [y.id, x.id]));
  api.state = backup;
  await refresh();
  expect(api.rows('plan-items').map(({ position }) => position)).toEqual([1, 0]);
});

test('an amount keeps its currency and rate when another device changed those', async () => {
  const api = createFakeApi();
  const { id } = api.put('expenses', { ...anExpense(), note: null, user_id: api.signIn(ANNA).user.id });
  await launchApp({ api, as: ANNA, at: 'ExpenseForm', params: { id } });
  await goOffline(api);
  await type(/^Amount/, '120');
  await press('Save');
  api.put('expenses', { id, amount: '364', currency: 'QAR', rate_to_qar: '1' });
  await goOnline(api);
  expect(api.rows('expenses')).toMatchObject([{ amount: '120', currency: 'USD', rate_to_qar: '3.64' }]);
  expect(changedFields('expenses', anExpense({ id }), anExpense({ id, note: 'Tea' }))).toEqual({ note: 'Tea' });
});

test.each([500, 429])('a deletion that meets a %i is marked, and its card names the record', async (status) => {
  const { api } = await launchApp({ as: ANNA, at: 'Spending' });
  const expense = anExpense({ note: 'Dates' });
  await save(creation('expenses', expense));
  api.refuse('DELETE', status, 'server_error');
  await save(deletion('expenses', expense.id));
  await press('Changes waiting to send: 1');
  await see('Expense: deleted');
  await see(/^Dates · 100 · USD/);
});

test("a trip's dates changed offline are marked", async () => {
  const { api } = await launchApp({ as: ANNA, at: 'Plan' });
  const trip = aTrip();
  await save(creation('trips', trip));
  await goOffline(api);
  await save(update('trips', trip.id, { end_date: '2027-03-20' }));
  await see('Changes waiting to send: 1');
  await goOnline(api);
  expect(screen.queryByText(/waiting to send/)).toBeNull();
});

test.each([
  ['Plan', 'Create a trip'],
  ['Spending', /^No expenses/],
])('%s does not look empty when the first sync has failed', async (at, whenEmpty) => {
  const api = createFakeApi();
  api.refuse('GET /sync/trips', 500, 'server_error');
  await launchApp({ api, as: ANNA, at });
  await see('Could not load');
  expect(screen.queryByText(whenEmpty)).toBeNull();
  api.mend();
  await press('Try again');
  await see(whenEmpty);
});

test('a stop moved to a trip that was deleted elsewhere waits in Unsent changes with its edit', async () => {
  const { api } = await launchApp({ as: ANNA, at: 'Unsent' });
  const [trip, other] = [aTrip(), aTrip()];
  const item = aPlanItem(trip);
  await save(creation('trips', trip), creation('trips', other), creation('plan-items', item));
  api.drop('trips', other.id);
  await save(update('plan-items', item.id, { note: 'Late dinner', trip_id: other.id, day: '2027-03-11' }));
  for (const line of ['Plan item: changed', /^Dinner · /, 'Note: Late dinner', 'Trip: one that was deleted'])
    await see(line);
  expect(currentRecords('plan-items')).toMatchObject([{ note: 'Late dinner', trip_id: trip.id, day: item.day }]);
  await press('Open and fix');
  await press('Save');
  expect(api.rows('plan-items')).toMatchObject([{ note: 'Late dinner', trip_id: trip.id, day: item.day }]);
});

test('changes that follow a refused one are not made', async () => {
  const { api } = await launchApp({ as: ANNA });
  const trip = aTrip();
  const item = aPlanItem(trip);
  await save(creation('trips', trip), creation('plan-items', item));
  await save(update('trips', trip.id, { start_date: '2027-03-20' }), {
    ...update('plan-items', item.id, { day: '2027-03-20' }),
    follows: true,
  });
  expect([api.rows('plan-items'), currentRecords('plan-items')]).toMatchObject([[item], [item]]);
  expect(currentRecords('trips')).toMatchObject([{ ...trip, refused: { status: 422 } }]);
});

test('an app that is too old is told to update, and keeps its queue', async () => {
  const { api } = await launchApp({ as: ANNA, at: 'Spending' });
  api.refuse('POST /expenses', 426, 'app_too_old');
  await save(creation('expenses', anExpense()));
  await see('Update the app to sync. Your changes are kept.');
  api.mend();
  await launchApp({ api });
  expect(api.rows('expenses')).toHaveLength(1);
});

test('an update published while Home stays open shows within a minute', async () => {
  const intervals = jest.spyOn(globalThis, 'setInterval');
  const { api } = await launchApp();
  const [beat] = intervals.mock.calls.find(([, ms]) => ms === 20_000);
  const [model] = api.rows('updates');
  api.put('updates', {
    ...model,
    id: 'news',
    title_en: 'Corniche closed',
    pinned: true,
    published_at: new Date().toISOString(),
  });
  for (let seconds = 0; seconds < 60; seconds += 20) await act(async () => beat());
  await settle();
  await see('Corniche closed');
});
