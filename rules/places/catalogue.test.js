import fc from 'fast-check';
import { manyPlaces } from '../../testing/manyPlaces.js';
import { CENTRAL_DOHA, distanceKm } from '../common/geo.js';
import { STARTER } from '../starter/index.js';
import { createCatalogue, searchPlaces } from './catalogue.js';
import { openState } from './hours.js';
import { KIND_WORDS } from './kinds.js';
import { hostOf, placeLinks } from './links.js';
import { countInRange, listOrigin, listPlaces } from './list.js';
import { PLACE_SECTIONS, SUBCATEGORIES } from './sections.js';

const SEEDED = { seed: 7, numRuns: 150 };
const LONDON = { lat: 51.5, lng: -0.12 };
const starter = createCatalogue(STARTER.places());
const names = (rows) => rows.map(({ place }) => place.name_en);
const ids = (rows) => rows.map(({ place }) => place.id);
const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const aPlace = (name_en, fields) => ({
  id: name_en,
  name_en,
  section: 'eat',
  subcategory: 'cafe',
  ...CENTRAL_DOHA,
  ...fields,
});

test('the nearest places are those that a scan finds, anywhere on Earth', () => {
  const point = fc.record({ lat: between(-90, 90), lng: between(-180, 180) });
  const maxKm = fc.constantFrom(0, 25, 3000, 15_000, Infinity);
  const property = fc.property(
    fc.array(point, { maxLength: 80, size: 'max' }),
    point,
    fc.nat(20),
    maxKm,
    (points, from, limit, reach) => {
      const expected = points
        .map((to) => distanceKm(from, to))
        .filter((km) => km <= reach)
        .sort((a, b) => a - b);
      const found = createCatalogue(points).nearest(from, { limit, maxKm: reach });
      expect(found.map(({ km }) => km)).toEqual(expected.slice(0, limit));
    },
  );
  fc.assert(property, SEEDED);
});

test('a list filters first, then takes the nearest 50 within 25 km', () => {
  const places = manyPlaces(3000);
  const catalogue = createCatalogue(places);
  const lists = fc.constantFrom(...PLACE_SECTIONS).chain((section) =>
    fc.record({
      section: fc.constant(section),
      origin: fc.record({ lat: between(25, 26), lng: between(51, 52) }),
      subcategory: fc.constantFrom(null, null, SUBCATEGORIES[section][0]),
      query: fc.constantFrom('', '', ' ', 'm', 'a', 'doha', 'ال', 'م'),
      alwaysOpen: fc.constantFrom(false, false, true),
      openAt: fc.option(fc.nat(3 * 48).map((step) => new Date(Date.UTC(2027, 2, 10, 0, step * 30)))),
    }),
  );
  const property = fc.property(lists, (list) => {
    const isNear = (place) =>
      place.active && place.subcategory === list.subcategory && distanceKm(list.origin, place) <= 25;
    const reach = !list.subcategory || places.some(isNear) ? 25 : Infinity;
    const expected = searchPlaces(places, list.query)
      .filter((place) => place.active && place.section === list.section)
      .filter((place) => !list.subcategory || place.subcategory === list.subcategory)
      .filter(
        (place) => (!list.alwaysOpen || place.open_24_7) && (!list.openAt || openState(place, list.openAt) === 'open'),
      )
      .map((place) => ({ place, km: distanceKm(list.origin, place) }))
      .filter(({ km }) => km <= reach)
      .sort((a, b) => a.km - b.km);
    expect(ids(listPlaces(catalogue, list))).toEqual(ids(expected.slice(0, 50)));
  });
  fc.assert(property, SEEDED);
});

test('without a position a list is by name, whatever the case or accent, and still holds 50 at most', () => {
  const catalogue = createCatalogue([
    aPlace('Zaatar', { name_ar: 'زعتر' }),
    aPlace('Éclair', { name_ar: 'يمن' }),
    aPlace('fig', { name_ar: 'التين' }),
  ]);
  expect(ids(listPlaces(catalogue, { section: 'eat' }))).toEqual(['Éclair', 'fig', 'Zaatar']);
  expect(ids(listPlaces(catalogue, { section: 'eat', language: 'ar' }))).toEqual(['fig', 'Zaatar', 'Éclair']);
  expect(listPlaces(createCatalogue(manyPlaces(1000)), { section: 'eat' })).toHaveLength(50);
});

test('a visitor with nothing in range is measured from central Doha', () => {
  const inTown = { lat: 25.3, lng: 51.5 };
  expect([LONDON, inTown, null].map((position) => listOrigin(starter, 'eat', position))).toEqual([
    CENTRAL_DOHA,
    inTown,
    null,
  ]);
});

test('a retired place is in no list, count or search, and is still found by its id', () => {
  const catalogue = createCatalogue([aPlace('Gone', { active: false }), aPlace('Going')]);
  expect(ids(listPlaces(catalogue, { section: 'eat', origin: CENTRAL_DOHA }))).toEqual(['Going']);
  expect(ids(listPlaces(catalogue, { section: 'eat' }))).toEqual(['Going']);
  expect(names(catalogue.search('go'))).toEqual(['Going']);
  expect(countInRange(catalogue, 'eat', CENTRAL_DOHA)).toEqual({ cafe: 1 });
  expect(catalogue.byId.get('Gone').active).toBe(false);
});

test.each([
  ['SOUQ  waq', 'Souq Waqif'],
  ['waqif souq', 'Souq Waqif'],
  ['سُوق واقف', 'Souq Waqif'],
  ['vendome', 'Place Vendôme'],
  ['lwzaar', "L'wzaar Seafood Market"],
  ['the museum of islamic art', 'Museum of Islamic Art'],
  ['متحف فن اسلامى', 'Museum of Islamic Art'],
  ['alwakra hosp', 'Al Wakra Hospital'],
  ['مستشفي وكره', 'Al Wakra Hospital'],
  ['ritzcarlton', 'The Ritz-Carlton, Doha'],
  ['souk waqif', 'Souq Waqif'],
  ['soukwaqif', 'Souq Waqif'],
  ['suq wakif', 'Souq Waqif'],
  ['city centre', 'City Center Doha'],
  ['l´wzaar', "L'wzaar Seafood Market"],
  ['lʼwzaar', "L'wzaar Seafood Market"],
  ['chapati and karak', 'Chapati & Karak, Katara'],
  ['money changers & gold', 'Money changers near the Gold Souq'],
  ['عبدالوهاب', 'Imam Muhammad ibn Abd al-Wahhab Mosque'],
  ['mohammed abdulwahab', 'Imam Muhammad ibn Abd al-Wahhab Mosque'],
  ['فندق فور سيزونز', 'Four Seasons Hotel Doha'],
  ['لاغونا مول', 'Lagoona Mall'],
  ['land mark mall', 'Landmark Mall'],
  ['mallofqatar', 'Mall of Qatar'],
  ['321 museum', '3-2-1 Qatar Olympic and Sports Museum'],
  ['pediatric emergency center', 'Paediatric Emergency Centre Al Sadd'],
  ['pearl civil defense', 'Pearl Civil Defence'],
  ['az zubara', 'Al Zubarah Fort'],
  ['mushayrib museum', 'Msheireb Museums'],
  ['kornish', 'Doha Corniche'],
  ['sheratn', 'Sheraton Grand Doha'],
  ['kempisnki', 'Kempinski Residences & Suites'],
  ['vilagio mall doha', 'Villaggio Mall'],
  ['بوتس', 'Boots, Villaggio Mall'],
])('“%s” finds %s first', (query, name) => {
  expect(starter.search(query)[0].place.name_en).toBe(name);
});

test.each([
  ['restaurants', 'restaurant'],
  ['مطاعم', 'restaurant'],
  ['resturant', 'restaurant'],
  ['coffee', 'cafe'],
  ['coffeeshop', 'cafe'],
  ['قهوة', 'cafe'],
  ['pharmacies', 'pharmacy'],
  ['الصيدليات', 'pharmacy'],
  ['beaches', 'beach'],
  ['فنادق', 'luxury'],
  ['atm near me', 'atm'],
])('“%s” finds every %s', (query, kind) => {
  const places = starter.listed();
  expect(searchPlaces(places, query)).toEqual(
    expect.arrayContaining(places.filter((place) => place.subcategory === kind)),
  );
  const sections = searchPlaces(places, query).map(({ section }) => section);
  expect(sections.filter((section) => !SUBCATEGORIES[section].includes(kind)).length).toBeLessThan(20);
});

test.each(['pharmacy', 'صيدليه'])('“%s” finds the nearest first, whether or not it has a name', (query) => {
  const near = starter.search('boots')[0].place;
  expect(starter.search(query, { near })[0].place).toBe(near);
});

test('a kind with nothing within 25 km counts and lists its nearest', () => {
  const list = { section: 'enjoy', subcategory: 'desert', origin: CENTRAL_DOHA };
  expect(countInRange(starter, 'enjoy', CENTRAL_DOHA).desert).toBe(3);
  expect(names(listPlaces(starter, list))).toEqual([
    'Singing Sand Dunes',
    'Dahl Al Misfir',
    'Khor Al Adaid (Inland Sea)',
  ]);
});

test('every kind has everyday words, its own name among them', () => {
  const places = Object.keys(KIND_WORDS).map((subcategory) => aPlace('X', { subcategory }));
  expect(Object.keys(KIND_WORDS).sort()).toEqual(Object.values(SUBCATEGORIES).flat().sort());
  for (const place of places) expect(searchPlaces(places, place.subcategory.replace('_', ' '))).toContain(place);
});

test('“Alwakra” finds Al Wakra and Al Wakrah alike', () => {
  const inWakra = starter.listed().filter((place) => /Al Wakra/.test(place.name_en));
  expect(new Set(searchPlaces(starter.listed(), 'Alwakra'))).toEqual(new Set(inWakra));
});

test('an exact name comes first, in a search and in a list, wherever the visitor is', () => {
  const hasName = (place) => !['ATM', 'Currency exchange', 'Pharmacy'].includes(place.name_en);
  for (const { section, ...place } of starter.listed().filter(hasName)) {
    for (const field of ['name_en', 'name_ar']) {
      const query = place[field];
      const firsts = [
        starter.search(query)[0],
        listPlaces(starter, { section, query, origin: place })[0],
        listPlaces(starter, { section, query })[0],
      ];
      expect(firsts.map((row) => row.place[field])).toEqual([query, query, query]);
    }
  }
});

test('a name is found at every keystroke of typing it, in either language', () => {
  const lost = [];
  for (const place of starter.listed()) {
    for (const name of [place.name_en, place.name_ar ?? '']) {
      for (let length = 1; length <= name.length; length += 1) {
        if (!searchPlaces(starter.listed(), name.slice(0, length)).includes(place)) lost.push(name.slice(0, length));
      }
    }
  }
  expect(lost).toEqual([]);
});

test('a word is found behind a joined article, and when it starts like one', () => {
  const catalogue = createCatalogue([
    aPlace('Arts', { name_ar: 'مركز للفنون' }),
    aPlace('Games', { name_ar: 'مدينة الألعاب' }),
  ]);
  expect(['فنون', 'الفنون', 'ألعاب'].map((query) => names(catalogue.search(query)))).toEqual([
    ['Arts'],
    ['Arts'],
    ['Games'],
  ]);
});

test('search reaches the whole country, and takes any text', () => {
  expect(starter.search('desert trip').some(({ place }) => distanceKm(CENTRAL_DOHA, place) > 25)).toBe(true);
  expect(starter.search('constructor')).toEqual([]);
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (query) => starter.search(query).length <= 50),
    SEEDED,
  );
});

test('well-known places lead a search by name, and the nearest a search by kind', () => {
  const kind = { subcategory: 'museum' };
  const catalogue = createCatalogue([
    aPlace('Pearl Room', kind),
    aPlace('Pearl Hall', { ...kind, lat: 25.5, well_known: true }),
  ]);
  expect(names(catalogue.search('pearl'))).toEqual(['Pearl Hall', 'Pearl Room']);
  expect(names(catalogue.search('museum'))).toEqual(['Pearl Room', 'Pearl Hall']);
});

test('only web addresses are offered, and a hotel is booked on its site when it has no booking link', () => {
  const url = 'https://hotel.example/';
  expect(placeLinks({ section: 'stay', url, booking_url: 'javascript:alert(1)' })).toEqual({
    website: url,
    booking: url,
  });
  expect(placeLinks({ section: 'eat', url })).toEqual({ website: url, booking: null });
  expect(placeLinks({ section: 'stay', url: 'file:///etc' })).toEqual({ website: null, booking: null });
  expect(hostOf('https://hotel.example@www.other.example/a@b')).toBe('other.example');
});
