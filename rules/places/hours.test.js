import { qatarInstant, toMinutes } from '../common/dates.js';
import { openState, openStatus } from './hours.js';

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
