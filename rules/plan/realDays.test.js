import fc from 'fast-check';
import { TOWN, townStreets } from '../../testing/streets/town.js';
import { holidayInDoubt } from '../calendar/holidays.js';
import { prayerTimes } from '../calendar/prayers.js';
import { addDays, toTime, WEEKDAYS } from '../common/dates.js';
import { CENTRAL_DOHA } from '../common/geo.js';
import { HOLIDAYS } from '../starter/holidays.data.js';
import { STARTER } from '../starter/index.js';
import { streetRoute } from '../streets/route.js';
import { loadTimetable } from '../transit/timetable.js';
import { legBetween, roadKm } from './legs.js';
import { stopsOf } from './stops.js';
import { dayWarnings } from './warnings.js';

const [WED, THU, FRI, FAST, JULY] = ['2027-01-20', '2027-01-21', '2027-01-22', '2027-02-18', '2027-07-14'];
const everyDay = (pair) => Object.fromEntries(WEEKDAYS.map((day) => [day, pair]));
const PLACES = {
  museum: { subcategory: 'museum', hours: { ...everyDay(['09:00', '19:00']), wed: [], fri: ['13:30', '19:00'] } },
  mall: { section: 'shop', subcategory: 'mall', hours: everyDay(['10:00', '22:00']) },
  souq: { section: 'shop', subcategory: 'souq' },
  table: { section: 'eat', subcategory: 'restaurant' },
  park: { subcategory: 'outdoor' },
  pharmacy: { section: 'health', subcategory: 'pharmacy' },
};
const byId = new Map(
  Object.entries(PLACES).map(([id, place]) => [id, { id, active: true, ...CENTRAL_DOHA, ...place }]),
);
const trip = { start_date: '2027-01-11', end_date: '2027-12-31' };
const item = (place_id, day, time, more) => ({ id: place_id, place_id, day, time, ...more });
const warned = (items, context) =>
  dayWarnings(stopsOf([items].flat(), byId), { trip, today: trip.start_date, holidays: HOLIDAYS, ...context }).flat();
const only = (kind, fix) => [expect.objectContaining({ kind, fix })];

test('the sun sets over Doha at 17:29 on 18 February', () => expect(toTime(prayerTimes(FAST).maghrib)).toBe('17:29'));

test.each([
  [item('mall', FRI, '11:30'), only('friday_prayer', { time: '12:45' })],
  [item('souq', FRI, '09:00'), only('friday_morning', { time: '12:45' })],
  [item('table', FAST, '13:00'), only('fasting', { time: '17:30' })],
  [item('park', JULY, '12:00'), only('heat', { time: '16:00' })],
  [item('museum', THU, '18:00', { stay_minutes: 90 }), only('past_closing', { stay_minutes: 60 })],
  [item('museum', THU, '18:45', { stay_minutes: 120 }), only('past_closing', { time: '17:00' })],
  [item('museum', WED, '20:00'), only('closed_all_day', { day: THU, time: '18:00' })],
  [item('museum', WED, '10:00', { fixed: true }), only('closed_all_day', { edit: true })],
  [item('pharmacy', FRI, '11:30'), []],
  [item('park', FRI, '11:30'), []],
  [item('table', THU, '13:00'), []],
  [item('mall', JULY, '12:00'), []],
  [item('park', JULY, null), []],
  [item('museum', WED, '10:00', { done: true }), []],
])('%j', (one, expected) => expect(warned(one)).toEqual(expected));

test("usual hours are in doubt in Ramadan, but not a place's own hours for it", () => {
  const mall = byId.get('mall');
  const special = { ...mall, special_hours: [{ from: FAST, to: FAST, hours: mall.hours }] };
  const doubts = [holidayInDoubt(mall, FAST, HOLIDAYS), holidayInDoubt(special, FAST, HOLIDAYS)];
  expect([...doubts, holidayInDoubt(mall, THU, HOLIDAYS)]).toEqual([HOLIDAYS[0], undefined, undefined]);
});

test('an overlong stop before a flight or a fixed item is shortened, and neither is moved', () => {
  const bookings = { flights: [{ from_airport: 'DOH', to_airport: 'LHR', departs_on: THU, departs_time: '18:00' }] };
  const long = item('mall', THU, '12:00', { stay_minutes: 240 });
  expect(warned(long, { bookings })).toEqual(only('late_for_flight', { stay_minutes: expect.any(Number) }));
  expect(warned([long, item('table', THU, '15:00', { fixed: true })])).toEqual(
    only('too_tight', { id: 'mall', stay_minutes: 180 }),
  );
});

test('a fix clears its warning, and never leads into the past', () =>
  fc.assert(
    fc.property(fc.constantFrom(...byId.keys()), fc.nat(200), fc.nat(287), fc.nat(1439), (id, days, steps, now) => {
      const today = addDays(THU, days);
      const one = item(id, today, toTime(5 * steps), { stay_minutes: 90 });
      const { fix } = warned(one, { today, now })[0] ?? {};
      if (!fix?.day && !fix?.time) return;
      const fixed = { ...one, ...fix };
      expect(`${fixed.day} ${fixed.time}` >= `${today} ${toTime(now)}`).toBe(true);
      expect(warned(fixed, { today, now })).toEqual([]);
    }),
    { seed: 3, numRuns: 400 },
  ));

test('a leg goes round the bay where the streets are known, and is estimated where they are not', () => {
  const streets = townStreets();
  const { southShore, northShore, desert } = TOWN;
  const { seconds, metres } = streetRoute(streets, southShore, northShore, 'drive');
  const leg = legBetween(southShore, northShore, { streets });
  expect([leg.mode, leg.minutes, roadKm(leg, { streets })]).toEqual([
    'drive',
    5 + Math.ceil(seconds / 60),
    metres / 1000,
  ]);
  expect(legBetween(southShore, desert, { streets })).toEqual(legBetween(southShore, desert));
});

test('the metro can be chosen, and is marked where it does not run', () => {
  const travel = { timetable: loadTimetable(STARTER.transit()) };
  const westBay = { lat: 25.3233, lng: 51.5263 };
  const arriving = (day, by) => legBetween(CENTRAL_DOHA, westBay, travel, { mode: 'transit', day, by });
  expect([arriving(THU, 480), arriving(FRI, 420)]).toMatchObject([
    { mode: 'transit', stopped: false },
    { mode: 'transit', stopped: true },
  ]);
});
