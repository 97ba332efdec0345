import { qatarInstant, toMinutes } from '../common/dates.js';
import { openState, openStatus, weekAhead } from './hours.js';

const [THURSDAY, FRIDAY] = ['2027-03-11', '2027-03-12'];
const at = (date, time) => qatarInstant(date, toMinutes(time));

test('hours are read in Qatar time wherever the phone is', () => {
  expect(openState({ hours: { wed: ['10:00', '18:00'] } }, new Date('2027-03-10T15:30:00Z'))).toBe('closed');
});

test('a range past midnight belongs to the day on which it opens', () => {
  const place = { hours: { thu: ['18:00', '02:00'] } };
  const moments = [at(THURSDAY, '01:00'), at(FRIDAY, '01:00'), at(FRIDAY, '02:00')];
  expect(moments.map((moment) => openState(place, moment))).toEqual(['closed', 'open', 'closed']);
});

test('a midday break says when it ends', () => {
  const place = {
    hours: {
      fri: [
        ['08:00', '11:00'],
        ['13:30', '22:00'],
      ],
    },
  };
  expect(openStatus(place, at(FRIDAY, '12:00'))).toEqual({ state: 'closed', opens: '13:30' });
});

test('a missing day is closed, no hours are unknown, and 24/7 is open', () => {
  const places = [{ hours: { thu: ['09:00', '17:00'] } }, { hours: null }, { hours: null, open_24_7: true }];
  expect(places.map((place) => openState(place, at(FRIDAY, '12:00')))).toEqual(['closed', 'unknown', 'open']);
});

test('special hours replace the usual ones on their dates', () => {
  const place = {
    hours: { thu: ['09:00', '17:00'], fri: ['09:00', '17:00'] },
    special_hours: [{ from: FRIDAY, to: FRIDAY, hours: {} }],
  };
  expect([THURSDAY, FRIDAY].map((date) => openState(place, at(date, '12:00')))).toEqual(['open', 'closed']);
});

test.each([
  [{ thu: ['09:00', '24:00'], fri: ['00:00', '03:00'] }, '23:00', '03:00'],
  [{ thu: ['18:00', '02:00'], fri: ['01:00', '06:00'] }, '23:00', '06:00'],
  [{ wed: ['18:00', '02:00'], thu: ['02:00', '05:00'] }, '01:00', '05:00'],
  [{ thu: ['09:00', '24:00'], fri: ['00:30', '03:00'] }, '23:00', '00:00'],
  [{ thu: ['09:00', '24:00'], fri: ['00:00', '18:00'] }, '10:00', undefined],
])('hours that run on, %j, close on Thursday at %s with the last of them: %s', (hours, time, closes) =>
  expect(openStatus({ hours }, at(THURSDAY, time))).toEqual({ state: 'open', closes }),
);

test("today is not listed as closed while last night's hours run", () => {
  const today = (time) => weekAhead({ hours: { thu: ['18:00', '02:00'] } }, at(FRIDAY, time))[0].ranges;
  expect([today('01:00'), today('02:00')]).toEqual([[[0, 120]], []]);
});
