import { screen, waitFor } from '@testing-library/react-native';
import { byDayAndPosition, placeFields } from '@visitor-companion/rules/plan/days.js';
import { STARTER } from '@visitor-companion/rules/starter/index.js';
import { Share } from 'react-native';
import { aDraft, aPlanItem, aTrip } from '../../testing/samples.js';
import { creation } from '../src/services/account/changes';
import { navigationRef } from '../src/services/navigationRef';
import {
  createFakeApi,
  device,
  goOffline,
  goOnline,
  launchApp,
  pick,
  press,
  refresh,
  save,
  setDate,
  settle,
  type,
} from './support/app';

jest.mock('expo-haptics');

const EMAIL = 'anna@example.test';
const [WED, THU, FRI] = ['2027-03-10', '2027-03-11', '2027-03-12'];
beforeEach(() => setDate('2027-03-01T09:00:00Z'));
afterEach(() => jest.useRealTimers());

const named = (name) => STARTER.places().find((place) => place.name_en === name);
const at = (name, fields) => ({ ...placeFields(named(name)), note: null, ...fields });
const titles = () => screen.queryAllByTestId('stop-title').map((title) => title.props.children);
const dayTabs = () => screen.getAllByRole('tab', { name: /March 2027/ });
const stored = (api) => api.rows('plan-items').sort(byDayAndPosition);
const storedNotes = (api) => stored(api).map(({ day, note }) => `${day.slice(8)} ${note}`);

/** Opens the app for a visitor who has a trip from 10 to 14 March with these items. */
async function launchWith(items, options) {
  const api = createFakeApi();
  const { id: user_id } = api.signIn(EMAIL).user;
  const trip = api.put('trips', { ...aTrip(), user_id });
  const rows = items.map((item, position) =>
    api.put('plan-items', { ...aPlanItem(trip, { position, ...item }), user_id }),
  );
  await launchApp({ api, as: EMAIL, at: 'Plan', ...options });
  await refresh();
  return { api, trip, rows };
}

async function choose(title, action) {
  await press(`Options for ${title}`);
  await press(action);
}

async function addNote(note) {
  await press('Add a stop');
  await type('Note', note);
  await press('Add to plan');
}

test("Add to plan with no trip offers the permit's dates, then warns and mends the day", async () => {
  const api = createFakeApi();
  const { id: user_id } = api.signIn(EMAIL).user;
  api.put('permits', { ...aDraft({ arrival_date: WED, departure_date: FRI }), state: 'draft', user_id });
  await launchApp({ api, as: EMAIL, at: 'PlanItemForm', params: { placeId: named('Museum of Islamic Art').id } });
  await press('Create a trip');
  await press('Use these dates');
  await press('Create trip');
  await screen.findByText('Closed on Wednesday 10 Mar. These are its usual hours, which may differ in Eid al-Fitr.');
  await press('Move to Thu 11 Mar');
  await press('Add to plan');
  await screen.findByText('Qatar in 9 days');
  await press('View');
  await waitFor(() => expect(titles()).toEqual(['Museum of Islamic Art']));
  expect(stored(api)).toMatchObject([{ day: THU, place_name_ar: named('Museum of Islamic Art').name_ar }]);
});

test('cases 6, 7 and 9: new dates move nothing, unless the whole plan is moved', async () => {
  const { api } = await launchWith([{ day: THU }, { day: '2027-03-14', note: 'Flight' }]);
  await press('Edit the trip');
  await pick('First day', '2027-03-09');
  await pick('Last day', '2027-03-12');
  screen.getByText(/^1 stop falls outside/);
  await press('Save');
  await screen.findByText('Outside your trip dates');
  screen.getByRole('button', { name: /^Flight(?!s)/ });
  expect(dayTabs()).toHaveLength(4);
  expect(storedNotes(api)).toEqual(['11 Dinner', '14 Flight']);

  await press('Move the whole plan');
  await press('Move');
  expect(screen.queryByText('Outside your trip dates')).toBeNull();
  await waitFor(() => expect(storedNotes(api)).toEqual(['09 Dinner', '12 Flight']));

  await press('Edit the trip');
  await pick('First day', '2027-03-16');
  await press('Save');
  screen.getByText('The last day cannot be before the first.');
  await pick('Last day', '2027-03-19');
  await press('Move the whole plan', 'checkbox');
  await press('Save');
  await waitFor(() => expect(storedNotes(api)).toEqual(['16 Dinner', '19 Flight']));
});

test('the whole plan moves as far as the dates did, also in two steps and with an empty first day', async () => {
  const { api } = await launchWith([{ day: THU }, { day: FRI, note: 'Flight' }]);
  for (const [first, last] of [
    ['2027-03-16', '2027-03-18'],
    ['2027-03-20', '2027-03-22'],
  ]) {
    await press('Edit the trip');
    await pick('Last day', last);
    await pick('First day', first);
    await press('Save');
    await screen.findByText('Outside your trip dates');
  }
  await press('Move the whole plan');
  await press('Move');
  await waitFor(() => expect(storedNotes(api)).toEqual(['21 Dinner', '22 Flight']));
  await press('Undo');
  await press('Move the whole plan');
  screen.getByText(/10 days later/);
});

test('case 27: offline with the clock frozen, add X, add Y and move Y first', async () => {
  const { api } = await launchWith([]);
  await goOffline(api);
  await press('Add a stop');
  await press('Add to plan');
  screen.getByText('Choose a place or write a note.');
  await press('Back');
  await addNote('X');
  await addNote('Y');
  await choose('Y', 'Move up');
  await launchApp({ api, at: 'Plan' });
  await waitFor(() => expect(titles()).toEqual(['Y', 'X']));
  await goOnline(api);
  expect(storedNotes(api)).toEqual(['10 Y', '10 X']);
});

test('duplicate, delete and move to a day, with Undo putting the stop back where it was', async () => {
  const { api } = await launchWith([{ note: 'A' }, { note: 'B', time: '10:00' }, { note: 'C' }]);
  await choose('A', 'Duplicate');
  await choose('B', 'Delete');
  expect(titles()).toEqual(['A', 'A', 'C']);
  await press('Undo');
  await choose('B', 'Move to day');
  await press(/^Friday 12 March/);
  await waitFor(() => expect(storedNotes(api)).toEqual(['10 A', '10 A', '10 C', '12 B']));
  await press('Undo');
  await waitFor(() => expect(storedNotes(api)).toEqual(['10 A', '10 A', '10 B', '10 C']));
  expect(stored(api)[2].time).toBe('10:00');
});

test('a picked place joins the day by its time, and the way to it opens Directions', async () => {
  await launchWith([at('Souq Waqif', { time: '09:00' }), { time: '20:00' }]);
  await press('Add a stop');
  await press(/^Place/);
  await type('Search places', 'سوق الذهب');
  await press(/^Gold Souq/);
  await pick('Time in Qatar', '11:00');
  await press('1 h', 'radio');
  await press('Add to plan');
  await screen.findByText('11:00 · 1 h');
  expect(titles()).toEqual(['Souq Waqif', 'Gold Souq', 'Dinner']);
  screen.getByText('0.6 km · about 8 min on foot');
  await press('Directions to Gold Souq');
  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Route',
    params: { lat: named('Gold Souq').lat, fromName: 'Souq Waqif', mode: 'walk', when: 'arrive', time: '11:00' },
  });
});

test('each warning is cleared by its fix', async () => {
  await launchWith(
    [
      at('Souq Waqif', { day: FRI, time: '13:00', stay_minutes: 60 }),
      at('Museum of Islamic Art', { day: FRI, time: '10:00' }),
      { day: FRI, note: 'Coffee', time: '12:00', stay_minutes: 90 },
    ],
    { params: { day: FRI } },
  );
  await screen.findByText('Closed at this time. Open 13:30–19:00.');
  await press('Change to 14:10');
  screen.getByText('This is earlier than the 13:00 stop above it.');
  await press('Sort by time');
  expect(titles()).toEqual(['Coffee', 'Souq Waqif', 'Museum of Islamic Art']);
  screen.getByText(/^Too little time/);
  await press('Change to 13:30');
  await press('Change to 14:40');
  expect(screen.queryByText(/^(Closed|Too little|This is earlier)/)).toBeNull();
});

test('Tidy shows its saving, is one request, and can be undone', async () => {
  const zigzag = ['Souq Waqif', 'The Pearl Island', 'Gold Souq', 'Katara Cultural Village'];
  const { api } = await launchWith(zigzag.map((name) => at(name)));
  await press('Tidy this day');
  screen.getByText(/^Saves 1\d\.\d km$/);
  await press('Use this order');
  expect(titles()).toEqual([0, 2, 3, 1].map((index) => zigzag[index]));
  expect(api.calls.filter(({ method }) => method === 'PUT')).toHaveLength(1);
  await press('Undo');
  expect(titles()).toEqual(zigzag);
});

test('an empty day suggests places that are not shut, and a retired place keeps its name', async () => {
  const { api } = await launchWith([at('Gold Souq', { day: THU })]);
  await press(/National Museum/, 'checkbox');
  await press('Add these to the day');
  expect(titles()).toHaveLength(3);
  expect(titles().filter((title) => /National Museum|Islamic Art/.test(title))).toEqual([]);

  api.drop('places', named('Gold Souq').id);
  await refresh();
  await press(/11 March/, 'tab');
  await screen.findByText('No longer in the guide');
  expect(titles()).toEqual(['Gold Souq']);
});

test("an edit keeps another device's change, and never brings back what that device deleted", async () => {
  const { api, rows } = await launchWith([{ note: 'Lunch' }, {}]);
  await press('Lunch');
  await type('Note', 'Late lunch');
  api.put('plan-items', { id: rows[0].id, time: '15:00' });
  await refresh();
  await press('Save');
  await goOffline(api);
  await press('Dinner');
  await type('Note', 'Supper');
  await press('Save');
  api.drop('plan-items', rows[1].id);
  await goOnline(api);
  expect(stored(api)).toMatchObject([{ note: 'Late lunch', time: '15:00' }]);
  expect(titles()).toEqual(['Late lunch']);
});

test('an item refused because its trip was deleted is repaired into another trip', async () => {
  const { api, trip } = await launchWith([]);
  await goOffline(api);
  const item = aPlanItem(trip);
  await save(creation('plan-items', item));
  const other = api.put('trips', {
    ...aTrip({ start_date: '2027-04-01', end_date: '2027-04-02' }),
    user_id: trip.user_id,
  });
  api.drop('trips', trip.id);
  await goOnline(api);
  await press(/was not accepted/);
  await press('Open and fix');
  await press('Save');
  await waitFor(() => expect(stored(api)).toMatchObject([{ id: item.id, trip_id: other.id, day: '2027-04-01' }]));
});

test('dates that two devices crossed are shown, refused and repaired', async () => {
  const { api, trip } = await launchWith([]);
  await goOffline(api);
  await press('Edit the trip');
  await pick('Last day', '2027-03-11');
  await press('Save');
  api.put('trips', { id: trip.id, start_date: '2027-03-13' });
  await goOnline(api);
  await screen.findByText(/was not accepted/);
  await press('Edit the trip');
  await pick('Last day', '2027-03-15');
  await press('Save');
  await waitFor(() => expect(api.rows('trips')).toMatchObject([{ start_date: '2027-03-13', end_date: '2027-03-15' }]));
  await waitFor(() => expect(screen.queryByText(/was not accepted/)).toBeNull());
});

test('dates that are refused move no stop, and are not shown', async () => {
  const { api, trip } = await launchWith([{ day: WED }]);
  await goOffline(api);
  await press('Edit the trip');
  await pick('First day', '2027-03-14');
  await press('Move the whole plan', 'checkbox');
  await press('Save');
  api.put('trips', { id: trip.id, end_date: FRI });
  await goOnline(api);
  await screen.findByText(/was not accepted/);
  await refresh();
  expect(storedNotes(api)).toEqual(['10 Dinner']);
  screen.getByText(/^10 Mar.* – 12 Mar/);
  screen.getByRole('tab', { name: /10 March 2027, 1 stop/ });
});

test("during the trip Home shows today's next item and opens today; the plan is shared, and deleted", async () => {
  setDate('2027-03-11T12:00:00+03:00');
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { api } = await launchWith(
    [
      { day: THU, time: '09:00', note: 'Swim' },
      { day: THU, time: '19:30' },
    ],
    { at: 'Home' },
  );
  await screen.findByText('Starts at 19:30');
  await press(/^Dinner/);
  await screen.findByRole('tab', { name: /^Today, Thursday 11 March/, selected: true });

  await press('Share the plan');
  await press(/^Share as text/);
  expect(share.mock.calls[0][0].message).toBe(
    'Trip to Qatar: 10 Mar – 14 Mar 2027\n\nThursday 11 March 2027\n• 09:00 Swim\n• 19:30 Dinner',
  );
  await press('Share the plan');
  await press(/^Export/);
  // Android opens a calendar file, where iOS shares it.
  const [, calendar] = [...device.files].find(([uri]) => uri.endsWith('.ics'));
  expect(calendar).toContain('DTSTART:20270311T163000Z');

  await press('Edit the trip');
  await press('Delete trip');
  await press('Delete');
  await screen.findByText('Plan your days in Qatar');
  await settle();
  expect([api.rows('trips'), stored(api)]).toEqual([[], []]);
});
