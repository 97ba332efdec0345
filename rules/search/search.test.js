import fc from 'fast-check';
import { COUNTRIES } from '../common/countries.js';
import { loadTimetable, searchCountries } from '../index.js';
import { STARTER } from '../starter/index.js';
import { listStations } from '../transit/stations.js';
import { countryNamesIn } from './countries.js';
import { createMatcher } from './matcher.js';

const SEEDED = { seed: 15, numRuns: 300 };
const among = (...names) => createMatcher(names, (name) => [name]);

test.each([
  ['vendome', 'Place Vendôme'],
  ['متحف اسلامي', 'متحف الفن الإسلامي'],
  ['الدوحه', 'دوحة فستيفال سيتي'],
  ['الم', 'المانيا'],
  ['عبد الله', 'جامع عبدالله'],
  ['harbor theater', 'Harbour Theatre'],
  ['jewelry', 'Gold Jewellery'],
  ['galleries', 'The Gallery'],
  ['fish & chips', 'Fish and Chips'],
  ['mcdonalds', 'McDonald’s'],
  ['q.n.b.', 'QNB ATM'],
  ['al khawr', 'Alkhor'],
  ['saint regis', 'The St. Regis'],
  ['كرك', 'جباتي وكرك'],
  ['garafa', 'Al Gharrafa'],
])('“%s” finds %s', (query, name) => {
  expect(among('Souq', name)(query).flat()).toEqual([name]);
});

test('matches are ranked: the name, its other spelling, its start, its words', () => {
  const names = ['Old City Centre', 'City Centre Cinema', 'The City Center', 'City Centre', 'City Cinema'];
  expect(among(...names)('city centre')).toEqual([[names[3]], [names[2]], [names[1]], [names[0]], []]);
});

test('a slip is not forgiven in a short word or a number, or when the word itself is found', () => {
  const match = among('Bank', 'Bus 12345', 'Marina', 'Karina');
  expect(['tank', '12346', 'marina'].map((query) => match(query).flat())).toEqual([[], [], ['Marina']]);
});

test('a word is not taken for an article that sounds like it', () => {
  expect(among('The Torch', 'Thai Snack')('thai').flat()).toEqual(['Thai Snack']);
});

test('any one slip in a long word is forgiven', () => {
  const slips = fc.tuple(fc.stringMatching(/^[a-z]{8,12}$/), fc.nat(6), fc.constantFrom(...'aeksz'));
  const property = fc.property(slips, ([word, at, letter]) => {
    const [head, own, next, rest] = [word.slice(0, at), word[at], word[at + 1], word.slice(at + 2)];
    for (const middle of [next, letter + next, letter + own + next, next + own])
      expect(among(word)(head + middle + rest).flat()).toEqual([word]);
  });
  fc.assert(property, SEEDED);
});

test.each(
  Object.entries({
    IN: ['Indian', 'هندي', 'هندية', 'الهند'],
    US: ['American', 'America', 'U.S.A.', 'us', 'أمريكي', 'اميركا'],
    GB: ['UK', 'British', 'England', 'Welsh', 'بريطانيا', 'بريطانية'],
    PH: ['Filipino', 'Phillipines', 'فلبيني'],
    EG: ['مصري', 'Egyptian', 'المصري'],
    SA: ['KSA', 'Saudi', 'سعودي'],
    AE: ['UAE', 'Emirati', 'امارات'],
    DE: ['German', 'germny', 'الماني', 'ألمانية'],
    FR: ['French', 'فرنسي'],
    NL: ['Dutch', 'Holland', 'هولندي'],
    BD: ['Bangladeshi', 'بنجلاديش'],
    LK: ['srilankan', 'سري لانكا'],
    NE: ['Niger'],
    NG: ['Nigerian', 'نيجيري'],
    KR: ['Korean'],
    CN: ['Chinese', 'صيني'],
  }).flatMap(([code, queries]) => queries.map((query) => [query, code])),
)('the country for “%s” is %s', (query, code) => {
  expect(searchCountries(query)[0]).toBe(code);
});

test.each(['en', 'ar'])('every country comes first for its own name in %s', (language) => {
  expect(COUNTRIES.map((code) => searchCountries(countryNamesIn(language, code)[0])[0])).toEqual(COUNTRIES);
});

test.each([
  ['airport', 'Hamad International Airport T1'],
  ['doha airport', 'Hamad International Airport T1'],
  ['المطار', 'Hamad International Airport T1'],
  ['musheireb metro station', 'Msheireb'],
  ['souk waqif', 'Souq Waqif'],
])('the station for “%s” is %s', (query, name) => {
  expect(listStations(loadTimetable(STARTER.transit()), { query })[0].stop.name).toBe(name);
});
