import fc from 'fast-check';
import { exhaustiveSearch } from '../../testing/transit/exhaustive.js';
import { load, packNetwork, randomNetwork, seeded, stopAt, trip } from '../../testing/transit/network.js';
import { qatarInstant, toMinutes } from '../common/dates.js';
import { STARTER } from '../starter/index.js';
import { nextDepartures } from './departures.js';
import { readSteps, writeSteps } from './numbers.js';
import { planRoute } from './planner.js';
import { loadTimetable } from './timetable.js';

const on = (date) => (time) => qatarInstant(date, toMinutes(time));
const [wednesday, friday] = [on('2027-03-10'), on('2027-03-12')];
const rides = ({ steps }) =>
  steps.filter(({ kind }) => kind === 'ride').map(({ line_id, time }) => `${line_id} ${time}`);
const kinds = ({ steps }) => steps.map(({ kind }) => kind);

const [west, east, north] = [stopAt('west', 0, 0), stopAt('east', 0, 10), stopAt('north', 10, 10)];

test("case 16: after midnight, yesterday's last trips still run", () => {
  const timetable = load({
    stops: [west, east],
    trips: [
      trip('red', [west, east], ['24:40', '24:55'], ['thursday']),
      trip('red', [west, east], ['09:00', '09:15'], ['friday']),
    ],
  });
  expect(nextDepartures(timetable, 'west', friday('00:20'))).toMatchObject([
    { line_id: 'red', towards: 'east', time: '00:40', wait: 20 },
    { time: '09:00' },
  ]);
  expect(nextDepartures(timetable, 'west', friday('00:41'))).toMatchObject([{ time: '09:00' }]);
  expect(nextDepartures(timetable, 'east', friday('00:20'))).toEqual([]);
  expect(nextDepartures(timetable, 'nowhere', friday('00:20'))).toEqual([]);
});

test('case 17: a change between platforms takes the first train that can be caught', () => {
  const [upper, lower] = [stopAt('upper', 0, 10, { station: 'east' }), stopAt('lower', 0.25, 10, { station: 'east' })];
  const timetable = load({
    stops: [west, east, upper, lower, north],
    trips: [
      trip('red', [west, upper], ['10:00', '10:10']),
      trip('gold', [lower, north], ['10:09', '10:19']),
      trip('gold', [lower, north], ['10:16', '10:26']),
    ],
  });
  const route = planRoute(timetable, west, north, wednesday('09:55'));
  expect(kinds(route)).toEqual(['walk', 'ride', 'change', 'ride', 'alight', 'walk']);
  expect([rides(route), route.arrival, route.steps[2].to.name]).toEqual([['red 10:00', 'gold 10:16'], '10:26', 'east']);
});

describe('with a bus stop at the door and the metro 600 m away', () => {
  const metro = stopAt('metro', 0.6, 0);
  const ridesWithBus = (...times) => {
    const trips = [trip('bus', [west, east], times), trip('red', [metro, east], ['10:10', '10:30'])];
    return rides(planRoute(load({ stops: [west, metro, east], trips }), west, east, wednesday('10:00')));
  };

  test('the metro is taken when the next bus is hours away, or has gone', () => {
    expect(ridesWithBus('17:00', '17:30')).toEqual(['red 10:10']);
    expect(ridesWithBus('07:00', '07:30')).toEqual(['red 10:10']);
  });

  test('the nearest stop wins unless the other arrives five minutes sooner', () => {
    expect(ridesWithBus('10:05', '10:34')).toEqual(['bus 10:05']);
    expect(ridesWithBus('10:05', '10:35')).toEqual(['red 10:10']);
  });
});

describe('on one line', () => {
  const network = { stops: [west, east, north], trips: [trip('red', [west, east], ['10:00', '10:10'])] };
  const timetable = load(network);

  test('case 18: two points 100 m apart are a walk', () => {
    const route = planRoute(timetable, stopAt('', 0.1, 0), stopAt('', 0.2, 0), wednesday('09:55'));
    expect([kinds(route), route.arrival]).toEqual([['walk'], '09:56']);
  });

  test('two points 150 m apart are a walk, with no stop near or no timetable at all', () => {
    for (const known of [timetable, loadTimetable([])]) {
      const route = planRoute(known, stopAt('', 5, 5), stopAt('', 5.15, 5), wednesday('09:55'));
      expect(route).toMatchObject({ steps: [{ kind: 'walk' }], arrival: '09:57' });
    }
  });

  test('a stop is in range up to 1.5 km, and only if something calls there', () => {
    const from = (km) => planRoute(timetable, stopAt('', km, 0), east, wednesday('09:00'));
    expect(from(1.49).arrival).toBe('10:10');
    expect(from(1.51)).toEqual({ reason: 'no_stop_nearby' });
    expect(planRoute(timetable, west, north, wednesday('09:00'))).toEqual({ reason: 'no_stop_nearby' });
  });

  test("after the last trip there is no journey, unless tomorrow's are asked for", () => {
    expect(planRoute(timetable, west, east, wednesday('10:01'))).toEqual({ reason: 'no_journey' });
    expect(planRoute(timetable, west, east, wednesday('11:00'), { tomorrow: true })).toMatchObject({ wait: 23 * 60 });
  });

  test('a suspended line has no departures and no journeys', () => {
    const [head, ...parts] = packNetwork(network);
    const suspended = loadTimetable([{ ...head, suspended: ['red'] }, ...parts]);
    expect(nextDepartures(suspended, 'west', wednesday('09:00'))).toEqual([]);
    expect(planRoute(suspended, west, east, wednesday('09:00'))).toEqual({ reason: 'no_journey' });
  });

  test('feeds that use the same ids stay apart, and one that lacks a part is left out', () => {
    const second = packNetwork(
      { stops: [east, north], trips: [trip('red', [east, north], ['10:15', '10:30'])] },
      'two',
    );
    const both = loadTimetable([...second, ...packNetwork(network)].reverse());
    expect(rides(planRoute(both, west, north, wednesday('09:00')))).toEqual(['red 10:00', 'two:red 10:15']);
    expect(loadTimetable(second.slice(0, -1)).stops).toEqual([]);
  });
});

describe('the starter metro and tram', () => {
  const timetable = loadTimetable(STARTER.transit());
  const plan = (from, to, at) => planRoute(timetable, timetable.stopById.get(from), timetable.stopById.get(to), at);
  const lines = (route) => rides(route).map((ride) => ride.split(' ')[0]);

  test('the airport to Souq Waqif is Red, a change at Msheireb, then Gold', () => {
    const route = plan('hia-t1', 'souq-waqif', wednesday('10:00'));
    expect([lines(route), route.steps[2].from.name, route.estimated]).toEqual([['red', 'gold'], 'Msheireb', true]);
  });

  test("the Red line's branches are told apart, and meet at the fork", () => {
    expect(plan('msheireb', 'hia-t1', wednesday('10:00')).steps[1].towards).toBe('Hamad International Airport T1');
    expect(plan('msheireb', 'al-wakra', wednesday('10:00')).steps[1].towards).toBe('Al Wakra');
    expect(plan('al-wakra', 'hia-t1', wednesday('10:00')).steps[2].from.name).toBe('Oqba Ibn Nafie');
  });

  test('a tram loop runs one way, and says which way it is going', () => {
    expect(plan('t-marina-south', 't-lusail-stadium', wednesday('10:00')).steps[1].stops.map(({ id }) => id)).toContain(
      't-erkiyah',
    );
    const towards = nextDepartures(timetable, 't-naifa', wednesday('10:00'), { limit: 2 }).map((next) => next.towards);
    expect(towards.sort()).toEqual(['Al Yasmeen', 'Legtaifiya']);
  });

  test('the metro connects with the tram', () => {
    expect(lines(plan('corniche', 't-seef-lusail-north', wednesday('10:00')))).toEqual(['red', 'pink']);
  });

  test('Friday starts late, and the last train is the published one', () => {
    expect(rides(plan('hia-t1', 'souq-waqif', friday('06:00')))[0]).toBe('red 09:39');
    expect(rides(plan('hia-t1', 'souq-waqif', friday('00:44')))[0]).toBe('red 00:45');
    expect(rides(plan('hia-t1', 'souq-waqif', friday('00:46')))[0]).toBe('red 09:39');
  });

  test('nobody is sent on the last train to wait all night at the change', () => {
    const route = plan('al-mansoura', 'ras-bu-abboud', wednesday('01:30'));
    expect(route.departure > '05:00' && route.steps[2].minutes < 30).toBe(true);
  });
});

test('numbers survive packing, and need no escape in JSON', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -18_000_000, max: 18_000_000 })), (numbers) => {
      expect(readSteps(writeSteps(numbers))).toEqual(numbers);
      expect(JSON.stringify(writeSteps(numbers))).toBe(`"${writeSteps(numbers)}"`);
    }),
    { seed: 1 },
  );
});

test('the planner and the departures agree with an exhaustive search on random networks', () => {
  const seen = new Set();
  fc.assert(
    fc.property(fc.noBias(fc.integer()), (seed) => {
      const random = seeded(seed);
      const network = randomNetwork(random);
      const [timetable, search] = [load(network), exhaustiveSearch(network)];
      for (let query = 0; query < 15; query += 1) {
        const [from, to, at] = [network.point(), network.point(), qatarInstant('2027-03-10', random(5 * 1440))];
        const route = planRoute(timetable, from, to, at);
        const outcome = route.arrival ?? route.reason;
        expect(outcome).toBe(search.outcome(from, to, at) ?? outcome);
        seen.add(route.reason ?? rides(route).length);
        if (route.steps) {
          expect(route.wait).toBeGreaterThanOrEqual(0);
          expect(route.steps.at(-1).until).toBe(route.arrival);
          expect(route.steps.reduce((sum, { minutes = 0 }) => sum + minutes, 0)).toBe(route.minutes);
        }
        const stop = network.stops[1 + random(network.stops.length - 1)];
        const departures = nextDepartures(timetable, stop.id, at).map(({ time, line_id }) => `${time} ${line_id}`);
        expect(departures.sort()).toEqual(search.departures(stop, at));
      }
    }),
    { seed: 7, numRuns: 200 },
  );
  expect(seen).toEqual(new Set([0, 1, 2, 'no_journey', 'no_stop_nearby']));
});
