import fc from 'fast-check';
import { addDays, addMonths, daysBetween, isDate, qatarDate, qatarInstant, qatarMinutes, weekdayOf } from './dates.js';
import { distanceKm, isInQatar } from './geo.js';
import { tidy } from './text.js';

test('typed input is tidied', () => {
  expect(tidy(' ab 012345 ', { compact: true, letters: 'upper' })).toBe('AB012345');
  expect(tidy('\u200f٠١٢٣٤٥ ۶۷')).toBe('012345 67');
});

test('dates are in Qatar time, and months are clamped', () => {
  expect(qatarDate(new Date('2027-03-10T22:30:00Z'))).toBe('2027-03-11');
  expect(weekdayOf('2027-03-10')).toBe('wed');
  expect(addMonths('2027-08-31', 6)).toBe('2028-02-29');
  expect(['2027-02-29', '2027-3-1', '2028-02-29'].map(isDate)).toEqual([false, false, true]);
});

test('a date and time survive the way to an instant and back', () => {
  fc.assert(
    fc.property(fc.integer({ min: -9000, max: 9000 }), fc.nat(1439), (days, minutes) => {
      const date = addDays('2027-03-10', days);
      const at = qatarInstant(date, minutes);
      expect([qatarDate(at), qatarMinutes(at), daysBetween('2027-03-10', date)]).toEqual([date, minutes, days]);
    }),
    { seed: 1 },
  );
});

test('a degree of latitude is 111 km', () => {
  expect(distanceKm({ lat: 25, lng: 51 }, { lat: 26, lng: 51 })).toBeCloseTo(111.19, 2);
});

test.each([
  ['Dukhan beach', 25.41612, 50.7653, true],
  ['Abu Samra', 24.751, 50.8523, true],
  ['the southern desert', 24.4816, 51.1224, true],
  ['Khor Al Udeid', 24.63, 51.3, true],
  ['Ras Abrouq', 25.615, 50.81, true],
  ['Al Ruwais', 26.14, 51.21, true],
  ['Halul island', 25.67, 52.41, true],
  ['Salwa', 24.73, 50.77, false],
  ['the Saudi desert', 24.55, 50.85, false],
  ['the Saudi side of Khor Al Udeid', 24.5, 51.4, false],
  ['Dalma island', 24.5, 52.3, false],
  ['Hawar island', 25.65, 50.77, false],
  ['Manama', 26.22, 50.58, false],
])('%s, at %d, %d, is in Qatar: %s', (_, lat, lng, inside) => {
  expect(isInQatar({ lat, lng })).toBe(inside);
});
