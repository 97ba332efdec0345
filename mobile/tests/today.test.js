import { screen, waitFor } from '@testing-library/react-native';
import { placeFields } from '@visitor-companion/rules/plan/days.js';
import { STARTER } from '@visitor-companion/rules/starter/index.js';
import { centre } from 'expo-notifications';
import { aDraft, aFlight, aPlanItem, aStay, aTrip } from '../../testing/samples.js';
import { creation } from '../src/services/account/changes';
import { createFakeApi, launchApp, press, refresh, save, setDate } from './support/app';

afterEach(() => jest.useRealTimers());

const EMAIL = 'anna@example.test';
const [THU, SAT] = ['2027-01-21', '2027-01-23'];
const trip = aTrip({ start_date: THU, end_date: SAT });
const museum = STARTER.places().find(({ name_en }) => name_en === 'Museum of Islamic Art');
const out = aFlight(trip, { from_airport: 'DOH', to_airport: 'LHR', departs_on: SAT, departs_time: '20:00' });

async function launchWith(at, records) {
  setDate(at);
  const api = createFakeApi();
  const { id: user_id } = api.signIn(EMAIL).user;
  for (const [collection, rows] of Object.entries({ trips: [trip], ...records }))
    for (const row of rows) api.put(collection, { ...row, user_id });
  await launchApp({ api, as: EMAIL });
  await refresh();
  return api;
}

test('reminders are set only when asked for, and follow a late start, a tick and their switch', async () => {
  const visit = aPlanItem(trip, { ...placeFields(museum), note: null, time: '10:00', stay_minutes: 60, position: 0 });
  const dinner = aPlanItem(trip, { time: '19:00', fixed: true, position: 1 });
  await launchWith(`${THU}T08:00+03:00`, { 'plan-items': [visit, dinner], stays: [aStay(trip)], flights: [out] });
  const expectReminders = (...titles) =>
    waitFor(() => expect([...centre.scheduled.values()].map(({ content }) => content.title)).toEqual(titles));
  const later = ['Starts at 19:00', 'Leave for the airport by 16:30'];

  await screen.findByText('Leave by 09:45');
  expect(centre.scheduled.size).toBe(0);
  await press('Remind me', 'checkbox');
  await expectReminders('Leave by 09:45', ...later);
  expect(centre.scheduled.get(`leave/${visit.id}`).trigger.date).toEqual(new Date(`${THU}T09:35+03:00`));

  await press('Running late');
  await press('Re-time the day');
  await expectReminders('Leave by 10:15', ...later);
  await press('Done: Museum of Islamic Art', 'checkbox');
  await screen.findByText('Starts at 19:00');
  await expectReminders(...later);
  await press('Remind me', 'checkbox');
  await expectReminders();
});

test('the checklist ticks itself from a permit and a hotel', async () => {
  const permit = { ...aDraft({ arrival_date: THU, departure_date: SAT }), state: 'approved' };
  await launchWith('2027-01-12T09:00:00Z', { permits: [permit], stays: [aStay(trip, { check_out: '2027-01-22' })] });
  await screen.findByLabelText('Entry to Qatar. Done. Permit: Approved');
  screen.getByLabelText('Hotel. To do. Nights with a hotel: 1 of 2');
  const { id: _, ...second } = aStay(trip, { name: 'Desert Camp', check_in: '2027-01-22' });
  await save(creation('stays', second));
  await screen.findByLabelText('Hotel. Done. Corniche Hotel · Desert Camp');
  await press(/^SIM card\. To do/);
  await waitFor(() => expect(screen.queryByTestId('checklist')).toBeNull());
});
