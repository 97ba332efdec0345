import fc from 'fast-check';
import * as pluscodes from 'pluscodes';
import { CENTRAL_DOHA, distanceKm } from '../common/geo.js';
import { STARTER } from '../starter/index.js';
import { nearestHelp } from './nearestHelp.js';
import { emergencyNumber } from './numbers.js';
import { directionOf, isStaleFix, landmarkFor, plusCodeOf } from './position.js';

const SEEDED = { seed: 999, numRuns: 200 };
const LONDON = { lat: 51.5, lng: -0.12 };
const places = STARTER.places();
const between = (min, max) => fc.double({ min, max, noNaN: true });
const inQatar = fc.record({ lat: between(24.65, 26.1), lng: between(50.9, 51.6) });

const northOf = (point, metres) => ({ ...point, lat: point.lat + metres / 111_195 });
const placeAt = (metres, fields) => ({
  id: `at ${metres}`,
  section: 'health',
  subcategory: 'hospital',
  ...northOf(CENTRAL_DOHA, metres),
  ...fields,
});
const helpAt = (fix, given) =>
  nearestHelp({
    places,
    services: STARTER.emergency(),
    fix,
    at: new Date('2027-03-10T00:00:00Z'),
    language: 'en',
    ...given,
  });
const ids = (entries) => entries.map(({ place }) => place.id);

describe('numbers', () => {
  test("an editor's number replaces the built-in one", () => {
    expect(emergencyNumber([{ kind: 'fire', number: '112' }], 'fire')).toBe('112');
    expect(emergencyNumber([{ kind: 'fire', number: '112' }], 'police')).toBe('999');
  });

  test('whatever is stored, there is a number to dial', () => {
    const stored = fc.array(
      fc.oneof(fc.jsonValue(), fc.record({ kind: fc.constant('ambulance'), number: fc.jsonValue() })),
    );
    fc.assert(
      fc.property(stored, (services) => /^\+?\d{3,15}$/.test(emergencyNumber(services, 'ambulance'))),
      SEEDED,
    );
  });
});

describe('where I am', () => {
  test.each([
    [47.0000625, 8.0000625, '8FVC2222+22'],
    [20.3700625, 2.7821875, '7FG49QCJ+2V'],
    [-41.2730625, 174.7859375, '4VCPPQGP+Q9'],
  ])('the plus code of %d, %d is %s', (lat, lng, code) => expect(plusCodeOf({ lat, lng })).toBe(code));

  test('a plus code leads back to within 10 m', () => {
    const fiveDecimals = inQatar.map(({ lat, lng }) => ({ lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) }));
    fc.assert(
      fc.property(fiveDecimals, (point) => {
        const { latitude, longitude } = pluscodes.default.decode(plusCodeOf(point));
        return distanceKm(point, { lat: latitude, lng: longitude }) < 0.01;
      }),
      SEEDED,
    );
  });

  test.each([
    [1, 0, 'north'],
    [1, 1, 'northEast'],
    [0, 1, 'east'],
    [-1, 1, 'southEast'],
    [-1, 0, 'south'],
    [-1, -0.01, 'south'],
    [-1, -1, 'southWest'],
    [0, -1, 'west'],
    [1, -1, 'northWest'],
  ])('%d up and %d across is %s', (up, across, wind) => {
    expect(directionOf(CENTRAL_DOHA, { lat: CENTRAL_DOHA.lat + up / 100, lng: CENTRAL_DOHA.lng + across / 100 })).toBe(
      wind,
    );
  });

  test('the direction runs from the landmark to the visitor, and is dropped where it cannot hold', () => {
    expect(landmarkFor([placeAt(304)], CENTRAL_DOHA)).toMatchObject({ metres: 300, direction: 'south' });
    expect(landmarkFor([placeAt(40)], CENTRAL_DOHA).direction).toBeNull();
    expect(landmarkFor([placeAt(304)], { ...CENTRAL_DOHA, accuracy: 2000 }).direction).toBeNull();
  });

  test('a landmark is never unconfirmed, retired or one of many, and there is none abroad', () => {
    const unfit = [
      null,
      placeAt(1, { approximate: true, well_known: true }),
      placeAt(2, { active: false }),
      placeAt(3, { subcategory: 'atm' }),
    ];
    expect(landmarkFor([...unfit, placeAt(900)], CENTRAL_DOHA).place.id).toBe('at 900');
    expect(landmarkFor(unfit, CENTRAL_DOHA)).toBeUndefined();
    expect(landmarkFor(places, LONDON)).toBeUndefined();
    fc.assert(
      fc.property(inQatar, (fix) => !landmarkFor(places, fix).place.approximate),
      SEEDED,
    );
  });

  test('a well-known place is chosen until it is twice as far', () => {
    const chosen = (metres) =>
      landmarkFor([placeAt(200), placeAt(metres, { well_known: true })], CENTRAL_DOHA).place.id;
    expect([chosen(390), chosen(410)]).toEqual(['at 390', 'at 200']);
  });

  test('a fix is stale after five minutes', () => {
    expect([119_999, 120_000].map((now) => isStaleFix({ at: 0 }, new Date(now)))).toEqual([false, true]);
  });
});

describe('nearest help', () => {
  test('anywhere in Qatar it has the nearest station of each kind, and the nearest department for each age', () => {
    fc.assert(
      fc.property(inQatar, (fix) => {
        const { departments, stations } = helpAt(fix);
        const least = (fits) => Math.min(...places.filter(fits).map((place) => distanceKm(fix, place)));
        for (const age of ['adults', 'children']) {
          const takes = (place) => [age, 'all'].includes(place.emergency_care);
          expect(departments.find(({ place }) => takes(place)).km).toBe(least(takes));
        }
        expect(stations.map(({ kind }) => kind).sort()).toEqual(['ambulance', 'fire', 'police']);
        for (const { kind, km } of stations) expect(km).toBe(least((place) => place.subcategory === `${kind}_station`));
      }),
      SEEDED,
    );
  });

  test("three nearer children's departments do not hide the one for adults", () => {
    const children = [1, 2, 3, 4].map((metres) => placeAt(metres, { emergency_care: 'children' }));
    const { departments } = helpAt(CENTRAL_DOHA, {
      places: [placeAt(60_000, { emergency_care: 'adults' }), ...children],
    });
    expect(ids(departments)).toEqual(['at 1', 'at 2', 'at 3', 'at 60000']);
  });

  test('only open emergency departments and 24/7 pharmacies are offered', () => {
    const mixed = [
      placeAt(1),
      placeAt(2, { emergency_care: 'all', active: false }),
      placeAt(3, { emergency_care: 'all', hours: { wed: ['08:00', '16:00'] } }),
      placeAt(4, { emergency_care: 'all' }),
      placeAt(5, { subcategory: 'pharmacy' }),
      placeAt(6, { subcategory: 'pharmacy', open_24_7: true }),
    ];
    const { departments, pharmacies } = helpAt(CENTRAL_DOHA, { places: mixed });
    expect([ids(departments), ids(pharmacies)]).toEqual([['at 4'], ['at 6']]);
  });

  test('with no 24/7 pharmacy the nearest are named, and an open one is never left out', () => {
    const pharmacy = (metres, fields) => placeAt(metres, { subcategory: 'pharmacy', ...fields });
    const open = { hours: { tue: ['00:00', '24:00'], wed: ['00:00', '24:00'], thu: ['00:00', '24:00'] } };
    const named = (...places) => ids(helpAt(CENTRAL_DOHA, { places }).pharmacies);
    expect(named(pharmacy(3), pharmacy(1), pharmacy(2))).toEqual(['at 1', 'at 2']);
    expect(named(pharmacy(1), pharmacy(2), pharmacy(3), pharmacy(4, open))).toEqual(['at 1', 'at 2', 'at 4']);
    expect(named(pharmacy(1, open), pharmacy(60_000, { open_24_7: true }))).toEqual(['at 1', 'at 60000']);
  });

  test('a place that a service names is one of its stations', () => {
    const services = [{ kind: 'ambulance', station_place_ids: ['at 7'] }];
    expect(helpAt(CENTRAL_DOHA, { places: [placeAt(7)], services }).stations).toMatchObject([{ kind: 'ambulance' }]);
  });

  test.each([null, LONDON])('with the fix %j places come by name, with no distance', (fix) => {
    const { measured, departments } = helpAt(fix);
    const names = departments.map(({ place }) => place.name_en);
    expect(measured).toBe(false);
    expect(names).toEqual([...names].sort());
    expect(departments.map(({ km }) => km)).toEqual([undefined, undefined, undefined]);
  });
});
