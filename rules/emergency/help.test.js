import fc from 'fast-check';
import { TOWN, townStreets } from '../../testing/streets/town.js';
import { check } from '../common/check.js';
import { CONTENT_SCHEMAS } from '../content/schemas.js';
import { STARTER } from '../starter/index.js';
import { streetRoute } from '../streets/route.js';
import { cardsIn, codesOf, peopleToText, readCardCodes } from './medicalCard.js';
import { whereToGo } from './whereToGo.js';

const SEEDED = { seed: 999, numRuns: 100 };
const places = STARTER.places();
const at = new Date('2027-01-11T23:00:00+03:00');
const CORNICHE = { lat: 25.2915, lng: 51.5352 };
const between = (min, max) => fc.double({ min, max, noNaN: true });

describe('where to go', () => {
  const first = (question) => whereToGo({ places, at, ...question }).entries[0];

  test('a hospital counts as what it is for that age', () => {
    const fix = { lat: 25.715, lng: 51.515 };
    const place = { name_en: 'Al Khor Hospital' };
    expect(first({ age: 'children', fix })).toMatchObject({ place, care: 'childrens' });
    expect(first({ age: 'adults', fix })).toMatchObject({ place, care: 'urgent' });
  });

  test('anywhere, it offers a department, the shortest drive first, and nothing that turns the age away', () => {
    const fixes = fc.record({ lat: between(24.9, 25.9), lng: between(51, 51.45) });
    const holds = (fix, age) => {
      const { entries } = whereToGo({ places, age, fix, at });
      const minutes = entries.map((entry) => entry.minutes);
      expect(minutes).toEqual([...minutes].sort((a, b) => a - b));
      expect(entries.some(({ care }) => care !== 'urgent')).toBe(true);
      for (const { place, care } of entries)
        expect(['all', age]).toContain(care === 'urgent' ? place.urgent_care : place.emergency_care);
    };
    fc.assert(fc.property(fixes, fc.constantFrom('adults', 'children'), holds), SEEDED);
  });

  test('a closed or retired place is left out, and abroad it measures from the stay or from Doha', () => {
    const { place } = first({ age: 'children', fix: CORNICHE });
    for (const change of [{ active: false }, { open_24_7: false, hours: { mon: ['08:00', '22:00'] } }])
      expect(first({ age: 'children', places: [{ ...place, ...change }] })).toBeUndefined();
    const abroad = { places, at, age: 'adults', fix: { lat: 51.5, lng: -0.12 } };
    expect([whereToGo({ ...abroad, stay: CORNICHE }).from, whereToGo(abroad).from]).toEqual(['stay', 'doha']);
  });

  test('with streets, the time is that of the drive', () => {
    const streets = townStreets();
    const hospital = { ...first({ age: 'adults' }).place, lat: TOWN.centre.lat + 0.004, lng: TOWN.centre.lng + 0.004 };
    const { seconds } = streetRoute(streets, TOWN.centre, hospital, 'drive');
    expect(first({ age: 'adults', places: [hospital], fix: TOWN.centre, streets }).minutes).toBe(
      Math.ceil(seconds / 60),
    );
  });

  test('each place that it offers has a source and a date', () => {
    const undated = ({ source, checked_on: day }) => !day && !/\b20\d\d\b/.test(source);
    expect(places.filter((place) => place.emergency_care || place.urgent_care).filter(undated)).toEqual([]);
  });
});

test('the eight starter guides are valid, dated and sourced, with Arabic and a button at each step', () => {
  const guides = STARTER['help-guides']();
  expect(guides).toHaveLength(8);
  for (const { id: _, ...guide } of guides) {
    expect(check(CONTENT_SCHEMAS['help-guides'], guide).value).toEqual(guide);
    expect([guide.source, guide.checked_on, guide.url, guide.title_ar]).not.toContain(undefined);
    expect(guide.steps.filter((step) => !step.text_ar || !step.action)).toEqual([]);
  }
});

describe('medical cards', () => {
  const ERIK = { name: 'Erik', phone: '+46701740605' };

  test("1.0.0's card is the first of the list, with the same id at each reading", () => {
    const old = { allergies: 'Nuts', contact_name: 'Erik', contact_phone: '+٤٦ 70-174 06 05' };
    expect(cardsIn(old)).toEqual([{ id: cardsIn(old)[0].id, allergies: 'Nuts', contacts: [ERIK] }]);
    expect([undefined, { name: ' ', allergies: '\n' }, [null, 7]].flatMap(cardsIn)).toEqual([]);
  });

  test("each person is texted once, and a companion's people only when there are no others", () => {
    const own = { contacts: [ERIK, { name: 'No number' }] };
    const theirs = { received: true, contacts: [{ phone: '+442079460958' }] };
    expect(peopleToText([own, own, theirs])).toEqual([ERIK]);
    expect(peopleToText([theirs])).toEqual(theirs.contacts);
  });

  test('any card passes whole, in whatever order its codes are read, and a misread letter is refused', () => {
    const words = fc.string({ unit: fc.constantFrom(...'aب;:"\\\n 🥜'), maxLength: 499, size: 'max' });
    const holds = (allergies, medicines) => {
      const [card] = cardsIn([{ id: 'a', allergies, medicines, blood_group: 'O-', contacts: [ERIK] }]);
      const codes = codesOf(card).reverse();
      expect(readCardCodes(codes).card).toMatchObject({ ...card, received: true });
      if (codes.length > 1) expect(readCardCodes(codes.slice(1)).missing).toEqual([codes.length]);
      expect(readCardCodes(codes.map((code) => code.replace('Erik', 'Eric')))).toEqual({
        error: 'medical_card_misread',
      });
    };
    fc.assert(fc.property(words, words, holds), SEEDED);
    expect(readCardCodes(['https://example.test/'])).toEqual({ error: 'not_a_medical_card' });
  });
});
