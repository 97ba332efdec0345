// Recipes for the timetable and the route planner.
import { STARTER } from '#rules/starter/index.js';
import { METRO, TRAM } from '#rules/starter/transit.data.js';
import { DAYS, serviceDays } from '#rules/transit/days.js';
import { writeNumbers, writeSteps } from '#rules/transit/numbers.js';
import { earliestJourney } from '#rules/transit/search.js';
import { writeTimes } from '#rules/transit/times.js';
import { callsAt, loadTimetable, tripsOf } from '#rules/transit/timetable.js';
import { walksToStops } from '#rules/transit/walking.js';
import { townStreets } from '../streets/town.js';
import {
  below,
  fixed,
  id,
  instant,
  language,
  many,
  oneOf,
  pick,
  point,
  shaped,
  upTo,
  words,
  yesOrNo,
} from './inputs.js';

const ITEMS = STARTER.transit();
const loaded = loadTimetable(ITEMS);
const timetable = fixed(loaded);
const stop = oneOf(...loaded.stops);
const nearStop = () => [stop()].map(({ lat, lng }) => ({ lat: lat + below(50) / 1e4, lng }))[0];
const walks = () => walksToStops(loaded, nearStop(), 1.5);
const pattern = () => pick(callsAt(stop()))[0];
const trips = () => tripsOf(pattern(), below(7));
const seconds = upTo(90_000);
const numbers = many(upTo(2 ** 24));
const ride = shaped({ trip: () => pick(trips()), shift: oneOf(0, -86_400), from: fixed(0), to: fixed(1) });
const streets = oneOf(null, townStreets());
const options = shaped({ tomorrow: yesOrNo, limit: fixed(6), streets });
const journey = () =>
  earliestJourney(loaded, { starts: walks(), ends: walks(), now: 36_000, days: serviceDays(instant()) }) ?? journey();
const travel = shaped({ timetable, streets });
const catalogue = fixed({ nearest: ({ lat }) => [{ place: { no_road: lat > 25.35 } }] });

function tripsByDay() {
  const profile = { arrivals: [0, 60 + below(60)], departures: [0, 120] };
  const day = many((index) => ({ start: index * 600, profile }));
  return DAYS.map(() => day());
}

function feed() {
  const stops = [0, 1, 2].map(() => ({ id: id(), name: words(), ...point() }));
  const times = () => [0, 60 + below(300), 600];
  const trip = (arrivals) => ({
    line: 'a',
    stops: stops.map((one) => one.id),
    arrivals,
    departures: arrivals,
    starts: DAYS.map(() => many(seconds)()),
  });
  return { feed: 'buses', stops, lines: [{ id: 'a', name: 'A', mode: 'bus' }], trips: many(() => trip(times()))() };
}

export default {
  'directions/roads.js': { placesAt: [point, catalogue], hasNoRoad: [point, catalogue, streets] },
  'directions/when.js': {
    whenAt: [oneOf('leave', 'arrive'), instant],
    whenOfLeg: [shaped({ minutes: upTo(60) }), shaped({ day: fixed('2027-03-10'), earliest: upTo(1600) }), instant],
    readWhen: [
      shaped({ when: oneOf('leave', 'arrive', 'x'), day: oneOf('2027-03-10', ''), time: oneOf('09:00', '') }),
      instant,
    ],
  },
  'directions/ways.js': {
    wayByRoad: [nearStop, nearStop, travel, oneOf('walk', 'drive')],
    waysBetween: [nearStop, nearStop, travel, instant, yesOrNo],
    bestMode: (best) =>
      best({ walk: { minutes: below(40) }, transit: { reason: pick([undefined, 'no_journey']) }, drive: {} }),
  },
  'transit/days.js': {
    secondsOf: [instant],
    minutesOf: [seconds],
    clockOf: [seconds],
    serviceDays: [instant, yesOrNo],
  },
  'transit/departures.js': { nextDepartures: [timetable, () => stop().id, instant, options] },
  'transit/describe.js': {
    describeJourney: [journey, fixed(0)],
    describeWalk: [shaped({ km: upTo(3), seconds: upTo(999) }), seconds, seconds],
  },
  'transit/latest.js': {
    planArrival: [timetable, nearStop, nearStop, instant, options],
    lastJourney: [timetable, nearStop, nearStop, instant, options],
  },
  'transit/estimate.js': { estimatedFeed: [oneOf(METRO, TRAM)] },
  'transit/format.js': { headId: [id] },
  'transit/numbers.js': {
    writeNumbers: [numbers],
    readNumbers: [() => writeNumbers(numbers())],
    writeSteps: [numbers],
    readSteps: [() => writeSteps(numbers())],
    firstWhere: [upTo(99), fixed((index) => index > 40)],
  },
  'transit/pack.js': { packFeed: [feed] },
  'transit/planner.js': { planRoute: [timetable, nearStop, nearStop, instant, options] },
  'transit/schemas.js': { sunday: [] },
  'transit/search.js': {
    leavesAt: [ride],
    arrivesAt: [ride],
    setsOutAt: [journey],
    waitsOvernight: [journey],
    earliestJourney: (search) =>
      search(loaded, { starts: walks(), ends: walks(), now: seconds(), days: serviceDays(instant()) })?.arrival,
  },
  'transit/stations.js': {
    linesAt: [stop],
    listStations: (list) =>
      list(loaded, { query: pick(['', 'al', 'ال']), near: pick([null, point()]), language: language() }).map(
        (row) => row.stop.id,
      ),
    pathsThrough: [many(stop, 3)],
  },
  'transit/times.js': { writeTimes: [tripsByDay], readTimes: [() => writeTimes(tripsByDay()), fixed(2)] },
  'transit/timetable.js': {
    loadTimetable: (load) => pick(load(ITEMS).stops),
    tripsOf: [pattern, oneOf(...DAYS.keys())],
    canBoard: [pattern, upTo(20)],
    canAlight: [pattern, upTo(3)],
    firstLeaving: [trips, upTo(2), seconds],
    withBays: (all) => all(stop()).map(({ index }) => index),
    describeStop: [stop],
    destinationOf: [pattern, upTo(20)],
    callsAt: (calls) => calls(stop()).map(([{ line }, position]) => [line.id, position]),
  },
  'transit/walking.js': {
    walkBetween: (between) => between(nearStop(), nearStop(), streets()).seconds,
    walkInstead: (instead) => instead(nearStop(), nearStop(), streets(), yesOrNo(), yesOrNo)?.seconds,
    walksToStops: (within) => within(loaded, nearStop(), 1.5).map((walk) => [walk.to.id, walk.seconds]),
    toNearestInterchange: (nearest) => nearest(loaded, walks()).map((walk) => walk.to.id),
    changesAt: (changes) => changes(loaded, stop()).map((change) => [change.index, change.seconds]),
  },
};
