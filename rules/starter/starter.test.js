import { distanceKm } from '../common/geo.js';
import { readPhone } from '../common/phone.js';
import { impliedChanges } from '../content/implied.js';
import { STARTER } from './index.js';

const places = STARTER.places();
const namesOf = (fits) => places.filter(fits).map((place) => place.name_en);

test('there are over 700 places and 80 pharmacies, each with its own id, a source and both names', () => {
  expect(new Set(places.map(({ id }) => id)).size).toBe(places.length);
  expect(namesOf((place) => !place.approximate).length).toBeGreaterThan(700);
  expect(namesOf((place) => place.subcategory === 'pharmacy').length).toBeGreaterThan(80);
  expect(namesOf((place) => !place.source || !/[ء-ي]/.test(place.name_ar))).toEqual([]);
  expect(namesOf((place) => Object.keys(impliedChanges('places', place)).length > 0)).toEqual([]);
});

test('a place of any fame is described in both languages, with a length of visit', () => {
  const isTold = (place) => place.description && place.description_ar && place.visit_minutes;
  expect(namesOf((place) => (place.well_known || place.fame) && !isTold(place))).toEqual([]);
});

test('no place is listed twice', () => {
  const isTwin = (a) => (b) => a !== b && a.name_en === b.name_en && distanceKm(a, b) < 0.05;
  expect(namesOf((place) => places.some(isTwin(place)))).toEqual([]);
});

test('every phone number rings as it is written', () => {
  const numbers = [...places, ...STARTER.embassies()]
    .flatMap((item) => [item.phone, item.emergency_phone])
    .filter(Boolean);
  expect(numbers.map((number) => readPhone(number, 'QA'))).toEqual(numbers);
});
