import fc from 'fast-check';
import { TOWN, townPack, townStreets } from '../../testing/streets/town.js';
import { distanceKm } from '../common/geo.js';
import { loadStreets, streetRoute, streetTimes, whereAmI } from '../index.js';
import { mapBounds, mapFeatures } from './drawing.js';
import { checkStreets } from './load.js';

const streets = townStreets();
const names = ({ steps }) => steps.map((step) => step.name_en);
const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);

describe('streetRoute', () => {
  test('goes round the bay, with named steps', () => {
    const route = streetRoute(streets, TOWN.southShore, TOWN.northShore, 'drive');
    expect(route.metres / 1000).toBeCloseTo(7.36, 1);
    expect(route.steps.map(({ turn, name_en, name_ar }) => [turn, name_en, name_ar])).toEqual([
      ['start', 'Street 9', 'شارع 9'],
      ['right', 'Avenue 10', 'جادة 10'],
      ['right', 'Street 12', 'شارع 12'],
    ]);
    // 5.35 km at 40 km/h, and 2.01 at 60.
    expect(route.seconds).toBe(602);
  });

  test('a driver goes round a one-way street, and a walker does not', () => {
    const metres = (from, to, mode) => streetRoute(streets, from, to, mode).metres;
    expect(metres(TOWN.oneWayStart, TOWN.oneWayEnd, 'drive')).toBe(603);
    expect(metres(TOWN.oneWayEnd, TOWN.oneWayStart, 'walk')).toBe(603);
    expect(metres(TOWN.oneWayEnd, TOWN.oneWayStart, 'drive')).toBeCloseTo(3632, -1);
  });

  test('a walker never takes the motorway', () => {
    expect(names(streetRoute(streets, TOWN.motorwayStart, TOWN.motorwayEnd, 'drive'))).toEqual(['Cross Motorway']);
    expect(names(streetRoute(streets, TOWN.motorwayStart, TOWN.motorwayEnd, 'walk'))).not.toContain('Cross Motorway');
  });

  test('a place with no road gives a reason', () => {
    expect(streetRoute(streets, TOWN.centre, TOWN.desert, 'drive')).toEqual({ reason: 'no_road_at_end' });
    expect(streetRoute(streets, TOWN.desert, TOWN.centre, 'walk')).toEqual({ reason: 'no_road_at_start' });
    expect(streetRoute(streets, { lat: NaN }, TOWN.centre, 'walk')).toEqual({ reason: 'no_road_at_start' });
    expect(() => streetRoute(streets, TOWN.centre, TOWN.centre, 'cycle')).toThrow('not "cycle"');
  });

  test('its line, steps and totals agree, and a table gives the same times', () => {
    const spot = (from, metres) => fc.integer({ min: 0, max: metres }).map((units) => from + units / 1e5);
    const within = (metres) => fc.record({ lat: spot(25.245, metres), lng: spot(51.445, metres) });
    const points = fc.oneof(...[600, 4000].map((metres) => fc.array(within(metres), { maxLength: 4 })));
    const property = fc.property(points, fc.constantFrom('walk', 'drive'), (some, mode) => {
      const table = streetTimes(streets, [...some, TOWN.desert], mode);
      some.forEach((from, row) => {
        expect(table[row][some.length]).toBeNull();
        some.forEach((to, column) => {
          const { metres, seconds, line, steps } = streetRoute(streets, from, to, mode);
          expect([table[row][column], sum(steps.map((step) => step.seconds))]).toEqual([seconds, seconds]);
          expect([line[0], line.at(-1)]).toEqual([from, to]);
          const drawn = sum(line.slice(1).map((point, at) => distanceKm(line[at], point))) * 1000;
          expect(Math.abs(drawn - metres)).toBeLessThan(3 + metres / 1000);
        });
      });
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});

test('whereAmI names the street and the district, or neither', () => {
  expect(whereAmI(streets, TOWN.centre)).toEqual({
    street_en: 'Street 8',
    street_ar: 'شارع 8',
    district_en: 'Old Town',
    district_ar: 'البلدة القديمة',
  });
  expect(whereAmI(streets, { lat: 25.325, lng: 51.545 })).toMatchObject({
    street_en: null,
    district_en: 'North Shore',
  });
  expect(Object.values(whereAmI(streets, TOWN.desert))).toEqual([null, null, null, null]);
});

test('mapFeatures gives what lies in a box, and less from further away', () => {
  const all = { south: 25, west: 51, north: 26, east: 52 };
  const kinds = (box, scale) =>
    Object.values(mapFeatures(streets, box, scale)).flatMap((list) => [...new Set(list.map(({ kind }) => kind))]);
  expect(kinds(all, 5).join()).toBe('land,park,water,secondary,primary,motorway,metro,city,district');
  expect(kinds(all, 900).join()).toBe('land,park,water,primary,motorway,city');
  expect(mapBounds(streets)).toEqual({ south: 25.19, west: 51.42, north: 25.41, east: 51.625 });
  const { lines } = mapFeatures(streets, { south: 25.279, west: 51.524, north: 25.281, east: 51.526 }, 1);
  expect(lines).toMatchObject([{ name_en: 'Street 8', name_ar: 'شارع 8', points: [51.52, 25.28, 51.53, 25.28] }]);
});

test('a pack is read wherever its bytes lie, and a wrong one is refused', () => {
  const pack = townPack();
  const shifted = new Uint8Array(pack.length + 3);
  shifted.set(pack, 3);
  expect(whereAmI(checkStreets(shifted.subarray(3)), TOWN.centre).street_en).toBe('Street 8');
  expect(() => loadStreets(pack.subarray(0, 1000))).toThrow('has 1000 of its');
  expect(() => loadStreets(new TextEncoder().encode('<html>Sign in to the Wi-Fi'))).toThrow('not a street pack');
  expect(() => checkStreets(pack.map((byte, at) => (at === 5000 ? byte ^ 1 : byte)))).toThrow('damaged');
});
