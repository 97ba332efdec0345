import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { isHotel } from '@visitor-companion/rules/plan/bookings.js';
import { byDayAndPosition } from '@visitor-companion/rules/plan/days.js';
import { STARTER } from '@visitor-companion/rules/starter/index.js';
import { getDocumentAsync } from 'expo-document-picker';
import { BOARDING_PASS } from '../../testing/bookingFiles.js';
import { aPdf } from '../../testing/permits.js';
import { aDraft, aFlight, aPlanItem, aStay, aTrip } from '../../testing/samples.js';
import { t } from '../src/i18n';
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
  setDate,
  settle,
  type,
} from './support/app';

jest.mock('expo-haptics');
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => [null, async () => ({ granted: true })],
}));

const EMAIL = 'anna@example.test';
const [WED, THU, MON] = ['2027-02-17', '2027-02-18', '2027-02-22'];
const trip = aTrip({ start_date: THU, end_date: MON });
beforeEach(() => setDate('2027-02-01T09:00:00Z'));
afterEach(() => jest.useRealTimers());

const titles = () => screen.queryAllByTestId('stop-title').map((title) => title.props.children);
const notes = (...items) => items.map((item, position) => aPlanItem(trip, { position, ...item }));
const storedNotes = (api) =>
  api
    .rows('plan-items')
    .sort(byDayAndPosition)
    .map(({ note }) => note);

async function launchWith(records, options) {
  const api = createFakeApi();
  const { id: user_id } = api.signIn(EMAIL).user;
  for (const [collection, rows] of Object.entries({ trips: [trip], ...records }))
    for (const row of rows) api.put(collection, { ...row, user_id });
  await launchApp({ api, as: EMAIL, at: 'Plan', ...options });
  await refresh();
  return api;
}

test('a scanned pass becomes a flight, whose 02:30 lands on the next day and starts the plan', async () => {
  const api = await launchWith({ stays: [aStay(trip)] });
  await press('Flights and stays');
  await press('Boarding pass or calendar file');
  await press('Scan with the camera');
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data: BOARDING_PASS });
  await press('Add to the trip');
  await press('Add the time');
  await pick('Departure time', '16:50');
  await pick('Landing time', '02:30');
  await screen.findByText('Flight time 6 h 40 min');
  await press('Save');
  await waitFor(() =>
    expect(api.rows('flights')).toMatchObject([
      { departs_on: WED, arrives_on: THU, seat: '32A', booking_reference: 'X7K2PQ' },
    ]),
  );
  await screen.findByText('Land in Doha at 02:30', { includeHiddenElements: true });
});

test("a stay fills Emergency, the permit's address and the driver's card", async () => {
  const stay = aStay(trip, { name_ar: 'فندق الكورنيش', zone: '61', street: '850', building: '12' });
  const address = 'Corniche Hotel, Zone 61, Street 850, Building 12';
  const draft = { ...aDraft({ stay_address: null, arrival_date: THU, departure_date: MON }), state: 'draft' };
  const api = await launchWith({ stays: [stay], permits: [draft] });
  await press('Show the driver');
  screen.getByText('منطقة 61، شارع 850، مبنى 12');
  screen.getByText('فندق الكورنيش');
  await press('Close');
  navigationRef.navigate('Emergency');
  await screen.findByText(address);
  navigationRef.navigate('PermitWizard');
  await screen.findByDisplayValue(address);
  await press('Continue');
  await waitFor(() => expect(api.rows('permits')[0].stay_address).toBe(address));
});

test('a new time moves a stop into order, and one Undo brings back several deletes', async () => {
  const api = await launchWith({
    'plan-items': notes({ note: 'A', time: '09:00' }, { note: 'B', time: '12:00' }, { note: 'C' }),
  });
  await press(/^12:00/);
  await pick('Time in Qatar', '08:00');
  await press('Save');
  await waitFor(() => expect(titles()).toEqual(['B', 'A', 'C']));
  for (const title of ['B', 'C']) {
    await press(`Options for ${title}`);
    await press('Delete');
  }
  await screen.findByText('2 stops deleted');
  await press('Undo');
  await waitFor(() => expect(storedNotes(api)).toEqual(['B', 'A', 'C']));
});

test('moving the whole plan leaves flights and fixed stops where they are', async () => {
  const api = await launchWith({
    'plan-items': notes({ note: 'Match', fixed: true }, { note: 'Walk' }),
    flights: [aFlight(trip)],
  });
  await press('Edit the trip');
  await pick('First day', WED);
  await press('Move the whole plan', 'checkbox');
  await type('Name of the trip (optional)', 'Half term');
  await press('Save');
  await waitFor(() => expect(storedNotes(api)).toEqual(['Walk', 'Match']));
  expect([api.rows('flights')[0].arrives_on, api.rows('trips')[0].name]).toEqual([THU, 'Half term']);
});

test('Add to plan takes a trip made for it whose dates have passed', async () => {
  const api = await launchWith({ trips: [] }, { at: 'PlanItemForm', params: { note: 'Souq' } });
  await press('Create a trip');
  await pick('First day', '2026-03-10');
  await pick('Last day', '2026-03-12');
  screen.getByText('These dates have passed.');
  await press('Create trip');
  await press('Add to plan');
  await waitFor(() => expect(api.rows('plan-items')).toMatchObject([{ note: 'Souq', day: '2026-03-10' }]));
});

test('an expense dated 2072 is questioned, then shown with its year and its thousands', async () => {
  const api = await launchWith({}, { at: 'Spending' });
  await press('Add expense');
  await type('Amount', '12500');
  await pick('Date', '2072-02-01');
  const saving = press('Save');
  await screen.findByText('Is 1 February 2072 the right date?');
  expect(api.rows('expenses')).toEqual([]);
  await press('Keep this date');
  await saving;
  await settle();
  await screen.findByText('Check the date');
  screen.getByText('1 February 2072');
  expect(screen.getAllByText('12,500.00 QAR')).toHaveLength(3);
});

test('the way home and a hotel of the guide are typed in, and the last day says when to leave', async () => {
  const api = await launchWith({ flights: [aFlight(trip)] }, { params: { day: MON } });
  const hotel = STARTER.places().find(isHotel);
  await press('Flights and stays');
  await press('Add a flight');
  await press('Save');
  expect(api.rows('flights')).toHaveLength(1);
  await pick('Departure time', '20:15');
  await press('Save');
  await press('Add a stay');
  await press('Choose a hotel from the guide');
  await type(t('home.search'), hotel.name_en);
  await press(new RegExp(`^${hotel.name_en}`));
  await press('Save');
  await waitFor(() =>
    expect(api.rows('stays')).toMatchObject([{ place_id: hotel.id, lat: hotel.lat, check_out: MON }]),
  );
  expect(api.rows('flights')[1]).toMatchObject({ from_airport: 'DOH', to_airport: 'LHR', departs_on: MON });
  await screen.findByText('Be at the airport by 17:15', { includeHiddenElements: true });
});

test('a ticket attached offline opens, reaches the server, and goes with its flight', async () => {
  const flight = aFlight(trip);
  const api = await launchWith({ flights: [flight] }, { at: 'Bookings' });
  await goOffline(api);
  device.files.set('file:///cache/picked', aPdf('Ticket').bytes);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'Outbound.pdf', uri: 'file:///cache/picked' }] });
  fireEvent.press((await screen.findAllByRole('button', { name: 'Attach a ticket' }))[0]);
  await press('Choose a file');
  await screen.findByText('Opens offline');
  await goOnline(api);
  await waitFor(() => expect(api.rows('tickets')).toMatchObject([{ name: 'Outbound', booking_id: flight.id }]));
  await press(/^Edit QR16/);
  await press('Delete');
  await press('Delete');
  await waitFor(() => expect([api.rows('flights'), api.rows('tickets')]).toEqual([[], []]));
});
