import fc from 'fast-check';
import { toMinutes, toTime, WEEKDAYS } from '../common/dates.js';
import { CENTRAL_DOHA } from '../common/geo.js';
import { settingOf } from './fixes.js';
import { runLate } from './late.js';
import { entryReadiness, nightsBooked } from './readiness.js';
import { stopsOf } from './stops.js';
import { leaveReminders, restOfDay } from './today.js';
import { dayWarnings } from './warnings.js';

const [DAY, LAST] = ['2027-01-20', '2027-01-21'];
const trip = { start_date: DAY, end_date: LAST };
const hours = Object.fromEntries(WEEKDAYS.map((day) => [day, ['09:00', '19:00']]));
const byId = new Map(
  ['a', 'b', 'c', 'd', 'e'].map((id, n) => [
    id,
    { id, active: true, subcategory: 'museum', hours, ...CENTRAL_DOHA, lat: CENTRAL_DOHA.lat + 0.03 * (n + 1) },
  ]),
);
const stays = [{ id: 'hotel', ...CENTRAL_DOHA, check_in: DAY, check_out: LAST }];
const out = (departs_on, departs_time) => ({ id: 'out', from_airport: 'DOH', departs_on, departs_time });
const contextWith = (...flights) => ({ trip, today: DAY, holidays: [], bookings: { stays, flights } });
const item = (id, time, more) => ({ id, place_id: id, day: DAY, time, stay_minutes: 60, ...more });
const lived = (items, context = contextWith()) => [stopsOf(items, byId), settingOf(DAY, context)];
const late = (items, minutes, now, context) =>
  runLate(...lived(items, context), { id: items[0].id, minutes, now: toMinutes(now) });

test.each([
  ['08:00', 'a', '09:45'],
  ['10:30', 'a', '09:45'],
  ['11:00', 'b', undefined],
  ['14:25', 'c', '14:45'],
  ['16:00', undefined, undefined],
])('at %s the day leads with %s', (now, id, leaveAt) => {
  const day = lived([item('a', '10:00'), item('b', null), item('c', '15:00')]);
  const [lead] = restOfDay(...day, toMinutes(now)).ahead;
  expect([lead?.item.id, lead?.leaveAt && toTime(lead.leaveAt)]).toEqual([id, leaveAt]);
});

test('a ticked stop is behind, and nothing is ahead once it is time for the airport', () => {
  const day = lived([item('a', '10:00', { done: true }), item('b', '18:00')], contextWith(out(DAY, '20:00')));
  expect(restOfDay(...day, 540).ahead.map(({ item: { id } }) => id)).toEqual(['b']);
  expect(restOfDay(...day, toMinutes('16:30'))).toMatchObject({ ahead: [], airport: { by: toMinutes('17:00') } });
});

test('reminders skip what is past, ticked or untimed, and name a night flight once', () => {
  const items = [item('a', '10:00'), item('b', '12:00', { done: true }), item('c', null), item('d', '15:00')];
  const stopsOn = (day) => stopsOf(day === DAY ? items : [], byId);
  const reminders = leaveReminders({ ...contextWith(out(LAST, '02:00')), now: 600, stopsOn });
  expect(reminders.map(({ id, day }) => [id, day])).toEqual([
    ['d', DAY],
    ['out', DAY],
  ]);
  expect(reminders[0].at).toEqual(new Date(`${DAY}T14:35+03:00`));
});

describe('running late', () => {
  test('moves later stops only as far as they must go', () =>
    expect(late([item('a', '10:00'), item('b', '11:30'), item('c', '15:00')], 30, '09:50')).toEqual([
      { id: 'a', time: '10:30' },
      { id: 'b', time: '11:45' },
    ]));

  test('lengthens a stop that is under way', () =>
    expect(late([item('a', '10:00'), item('b', '11:15')], 30, '10:45')).toEqual([
      { id: 'a', stay_minutes: 90 },
      { id: 'b', time: '11:45' },
    ]));

  test('shortens a stop for a booking or closing time, and sets aside what no longer fits', () => {
    const booked = [item('a', '10:00'), item('b', '11:15', { fixed: true })];
    expect(late(booked, 15, '09:50')).toEqual([{ id: 'a', time: '10:15', stay_minutes: 45 }]);
    expect(late(booked, 60, '09:50')).toEqual([{ id: 'a', day: null, time: null }]);
    expect(late([item('a', '18:00')], 30, '17:50')).toEqual([{ id: 'a', time: '18:30', stay_minutes: 30 }]);
  });

  test('leaves a sound day sound, with nothing fixed moved and no time in the past', () => {
    const shape = fc.record({ gap: fc.nat(12), stay: fc.integer({ min: 4, max: 20 }), fixed: fc.boolean() });
    const days = [fc.array(shape, { minLength: 1, maxLength: 5 }), fc.nat(180), fc.nat(150), fc.boolean()];
    const holds = (shapes, minutes, since, flies) => {
      let free = 540;
      const items = shapes.map(({ gap, stay, fixed }, n) => {
        const at = free + 15 + gap * 5;
        free = at + stay * 5;
        return item('abcde'[n], toTime(at), { stay_minutes: stay * 5, fixed });
      });
      const context = flies ? contextWith(out(DAY, '20:00')) : contextWith();
      const warnings = (day) => dayWarnings(stopsOf(day, byId), context).flat();
      fc.pre(!warnings(items).length);
      const now = toTime(toMinutes(items[0].time) - 60 + since);
      const changes = late(items, minutes, now, context);
      const after = items.map((one) => ({ ...one, ...changes.find(({ id }) => id === one.id) }));
      expect(after.filter(({ fixed }) => fixed)).toEqual(items.filter(({ fixed }) => fixed));
      expect(changes.filter(({ time }) => time && time < now)).toEqual([]);
      expect(warnings(after.filter(({ day }) => day))).toEqual([]);
    };
    fc.assert(fc.property(...days, holds), { seed: 19, numRuns: 500 });
  });
});

describe('before the trip', () => {
  const rules = [
    { country: 'GB', kind: 'waiver', max_days: 30 },
    { country: 'EG', kind: 'permit' },
  ];
  const approved = { state: 'approved', arrival_date: DAY, departure_date: LAST };
  test.each([
    [{ nationality: 'GB' }, true],
    [{ nationality: 'EG' }, false],
    [{}, false],
    [{ nationality: 'EG', application: approved }, true],
    [{ nationality: 'EG', application: { ...approved, arrival_date: '2027-05-01' } }, false],
    [{ nationality: 'GB', application: { ...approved, state: 'submitted' } }, false],
  ])('entry for %j is done: %s', (given, done) => expect(entryReadiness(trip, { rules, ...given }).done).toBe(done));

  test('a waiver does not cover a longer stay', () =>
    expect(entryReadiness({ ...trip, end_date: '2027-04-01' }, { rules, nationality: 'GB' }).done).toBe(false));

  test('every night needs a bed, except one spent at the airport', () => {
    const longer = { ...trip, end_date: '2027-01-22' };
    expect(nightsBooked(longer, { stays, flights: [] })).toEqual({ nights: 2, booked: 1 });
    expect(nightsBooked(longer, { stays, flights: [out(longer.end_date, '02:00')] })).toEqual({ nights: 1, booked: 1 });
  });
});
