import { act, screen, waitFor } from '@testing-library/react-native';
import { placeFields } from '@visitor-companion/rules/plan/days.js';
import { STARTER } from '@visitor-companion/rules/starter/index.js';
import { aPlanItem, aTrip } from '../../testing/samples.js';
import { navigationRef } from '../src/services/navigationRef';
import { createFakeApi, launchApp, pick, press, refresh, see, setDate } from './support/app';

jest.mock('expo-haptics');

const EMAIL = 'anna@example.test';
const [DAY, NEXT] = ['2027-02-20', '2027-02-21'];
beforeEach(() => setDate('2027-02-15T09:00:00Z'));
afterEach(() => jest.useRealTimers());

const named = (name) => STARTER.places().find((place) => place.name_en === name);
const madeTitles = () => screen.queryAllByTestId('made-title').map((title) => title.props.children);
const open = (name, params) => act(async () => navigationRef.navigate(name, params));

async function make() {
  await press('Make my plan');
  await waitFor(() => expect(madeTitles()).not.toEqual([]));
}

test("a guest's plan outlasts a restart and signing in, and then becomes a trip", async () => {
  const api = createFakeApi();
  await launchApp({ api, at: 'Plan' });
  await press('Try “Plan it for me” first');
  await press('Make my plan');
  await see('Check the dates above.');
  await pick('First day', DAY);
  await pick('Last day', NEXT);
  await make();
  const [dropped, ...titles] = madeTitles();
  await press(`Drop ${dropped}`);
  await see('Sign in to keep');

  await launchApp({ api, as: EMAIL, at: 'Plan', fresh: true });
  await press('Open the plan you made');
  await waitFor(() => expect(madeTitles()).toEqual(titles));
  await press('Use this plan');
  await waitFor(() => expect(api.rows('plan-items').map((item) => item.place_name_en)).toEqual(titles));
  expect(api.rows('trips')).toMatchObject([{ start_date: DAY, end_date: NEXT }]);
});

test('a saved place is planned around a fixed item, and one Undo puts all back', async () => {
  const api = createFakeApi();
  const { id: user_id } = api.signIn(EMAIL).user;
  const trip = api.put('trips', { ...aTrip({ start_date: DAY, end_date: DAY }), user_id });
  const meeting = { day: DAY, position: 0, time: '14:00', fixed: true, ...placeFields(named('Hilton Doha')) };
  api.put('plan-items', { ...aPlanItem(trip, meeting), user_id });
  const museum = named('Mathaf: Arab Museum of Modern Art');
  const rowOf = ({ id }) => api.rows('plan-items').filter(({ place_id }) => place_id === id);
  await launchApp({ api, as: EMAIL, at: 'Place', params: { id: museum.id } });
  await refresh();
  await see(/ · may differ in Ramadan$/);
  await press('Save for later');
  await open('PlanForMe', { tripId: trip.id });
  await make();
  await press('Use this plan');
  await waitFor(() => expect(rowOf(museum)).toMatchObject([{ day: DAY }]));
  await press('Undo');
  await waitFor(() => expect(api.rows('plan-items')).toHaveLength(2));
  await waitFor(() => expect(rowOf(museum)).toMatchObject([{ day: null, time: null }]));
  expect(rowOf(named('Hilton Doha'))).toMatchObject([{ time: '14:00', fixed: true }]);
  await see('Saved for later');
});
