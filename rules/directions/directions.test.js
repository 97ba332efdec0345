import fc from 'fast-check';
import { TOWN, townStreets } from '../../testing/streets/town.js';
import { exhaustiveSearch } from '../../testing/transit/exhaustive.js';
import { load, randomNetwork, seeded, trip } from '../../testing/transit/network.js';
import { qatarInstant, toMinutes } from '../common/dates.js';
import { createCatalogue } from '../places/catalogue.js';
import { legBetween } from '../plan/legs.js';
import { STARTER } from '../starter/index.js';
import { lastJourney, planArrival } from '../transit/latest.js';
import { planRoute } from '../transit/planner.js';
import { loadTimetable } from '../transit/timetable.js';
import { hasNoRoad } from './roads.js';
import { bestMode, waysBetween } from './ways.js';
import { readWhen, whenOfLeg } from './when.js';

const on = (date) => (time) => qatarInstant(date, toMinutes(time));
const [wednesday, friday] = [on('2027-03-10'), on('2027-03-12')];
const streets = townStreets();
const metro = loadTimetable(STARTER.transit());
const stop = (id) => metro.stopById.get(id);

test('arriving by a time, and the last journey, agree with an exhaustive search on random networks', () => {
  const seen = new Set();
  let compared = 0;
  fc.assert(
    fc.property(fc.noBias(fc.integer()), (seed) => {
      const random = seeded(seed);
      const network = randomNetwork(random);
      const [timetable, search] = [load(network), exhaustiveSearch(network)];
      for (let query = 0; query < 6; query += 1) {
        const asked = [network.point(), network.point(), qatarInstant('2027-03-10', random(5 * 1440))];
        const [route, last] = [planArrival(timetable, ...asked), lastJourney(timetable, ...asked)];
        expect(last.wait ?? last.reason).toBe(search.toLast(...asked));
        if (route.steps) expect(route.wait + route.minutes).toBeLessThanOrEqual(0);
        const expected = search.toArriveBy(...asked);
        if (expected === null) continue;
        expect(route.wait ?? route.reason).toBe(expected);
        seen.add(route.reason ?? route.steps.filter(({ kind }) => kind === 'ride').length);
        compared += 1;
      }
    }),
    { seed: 11, numRuns: 150 },
  );
  expect(seen).toEqual(new Set([0, 1, 2, 'no_journey', 'no_stop_nearby']));
  expect(compared).toBeGreaterThan(800);
});

describe('on the starter metro', () => {
  const [airport, souq] = [stop('hia-t1'), stop('souq-waqif')];

  test('to arrive just after midnight, one sets out the evening before', () => {
    const { departure, arrival, wait } = planArrival(metro, airport, souq, friday('00:05'));
    expect([departure.slice(0, 2), arrival > '23:50' || arrival <= '00:05', wait > -45]).toEqual(['23', true, true]);
  });

  test('nobody is sent on the last train to wait all night at the change', () => {
    for (const time of ['05:20', '05:30', '05:40', '05:50'])
      expect(planArrival(metro, stop('al-mansoura'), stop('ras-bu-abboud'), wednesday(time)).minutes).toBeLessThan(40);
  });

  test('the last journey is the published last train, and has gone until the night ends', () => {
    const last = (at) => lastJourney(metro, airport, stop('msheireb'), at);
    expect(last(friday('00:30'))).toMatchObject({ departure: '00:45', wait: 15 });
    expect(last(friday('02:00'))).toMatchObject({ departure: '00:45', wait: -75 });
    expect(last(wednesday('10:00'))).toMatchObject({ departure: '00:45', wait: 885 });
  });

  test('each way has the minutes of the same leg in a plan, with streets or without', () => {
    for (const travel of [{ timetable: metro, streets }, { timetable: metro }]) {
      const ways = waysBetween(TOWN.southShore, TOWN.northShore, travel, wednesday('00:10'), true);
      for (const mode of ['walk', 'drive']) {
        const { minutes } = legBetween(TOWN.southShore, TOWN.northShore, travel, { mode });
        expect(ways[mode]).toMatchObject({ minutes, wait: -minutes, arrival: '00:10' });
        expect(ways[mode].km).toBeCloseTo(travel.streets ? 7.4 : 3.3, 1);
      }
    }
  });

  test('the first way shown is transit, a short walk, or the car where no stop is near', () => {
    const first = (from, to) => bestMode(waysBetween(from, to, { timetable: metro }, wednesday('10:00')));
    expect(first(airport, souq)).toBe('transit');
    expect(first(souq, { lat: souq.lat + 0.002, lng: souq.lng })).toBe('walk');
    expect(first(souq, { lat: 25.68, lng: 51.5 })).toBe('drive');
    expect(waysBetween({ lat: 51.5, lng: 0 }, souq, { timetable: metro }, wednesday('10:00'))).toMatchObject({
      walk: { reason: 'too_far' },
      drive: { reason: 'too_far' },
    });
  });
});

test("a plan's leg asks for its stop's time, for now on the day itself, or for when the day would get there", () => {
  const ask = (stopTimes, now = friday('08:00')) =>
    whenOfLeg({ minutes: 20 }, { day: '2027-03-13', ...stopTimes }, now);
  expect(ask({ time: '11:00' })).toEqual({ when: 'arrive', day: '2027-03-13', time: '11:00' });
  expect(ask({ earliest: 620 })).toEqual({ when: 'leave', day: '2027-03-13', time: '10:00' });
  expect(ask({ earliest: 1470 })).toEqual({ when: 'leave', day: '2027-03-14', time: '00:10' });
  expect(ask({ earliest: -Infinity })).toMatchObject({ time: '15:00' });
  expect(ask({ earliest: 620 }, on('2027-03-13')('12:00'))).toEqual({});
});

test('a day or a time that cannot be read asks for nothing', () => {
  const now = friday('08:00');
  expect(readWhen({ when: 'arrive', day: '2027-03-10', time: '09:00' }, now)).toEqual({
    at: wednesday('09:00'),
    arriveBy: true,
  });
  expect(readWhen({ when: 'soon', day: '2027-03-10' }, now)).toEqual({ at: now, arriveBy: false });
  expect(readWhen({ when: 'leave', day: '2027-02-30', time: '09:00' }, now)).toBeNull();
});

describe('with streets', () => {
  const [corner, far] = [
    { id: 'corner', lat: 25.28, lng: 51.45 },
    { id: 'far', lat: 25.38, lng: 51.45 },
  ];
  const trips = ['10:11', '10:20'].map((time) => trip('red', [corner, far], [time, `11:${time.slice(3)}`]));
  const timetable = load({ stops: [corner, far], trips });

  test('a walk round the block misses the train that a straight line would catch', () => {
    const late = (given) => planRoute(timetable, { lat: 25.29, lng: 51.4535 }, far, wednesday('09:54'), given).arrival;
    expect([late({}), late({ streets })]).toEqual(['11:11', '11:20']);
  });

  test('a stop is in range by the length of the walk, which is told street by street', () => {
    const ways = (lng) => waysBetween({ lat: 25.29, lng }, far, { timetable, streets }, wednesday('09:00')).transit;
    expect(ways(51.453).steps[0].path.turns.map(({ name_en }) => name_en)).toEqual(['Street 9', 'Avenue 3']);
    expect(ways(51.458)).toEqual({ reason: 'no_stop_nearby' });
  });

  test('a point has no road where the guide or the streets say so, but not where the streets end', () => {
    const places = createCatalogue(STARTER.places());
    const bay = { lat: 25.305, lng: 51.58 };
    const inlandSea = STARTER.places().find(({ name_en }) => name_en.includes('Inland Sea'));
    expect([hasNoRoad(inlandSea, places), hasNoRoad(bay, places, streets)]).toEqual([true, true]);
    for (const point of [TOWN.centre, { lat: 25.68, lng: 51.5 }]) expect(hasNoRoad(point, places, streets)).toBe(false);
    expect(hasNoRoad(bay, places)).toBe(false);
  });
});
