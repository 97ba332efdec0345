import fc from 'fast-check';
import { exhaustiveScore, ratedPlaces, smallTrip, tripOf } from '../../../testing/madePlans.js';
import { TOWN, townStreets } from '../../../testing/streets/town.js';
import { addDays, toMinutes, toTime } from '../../common/dates.js';
import { STARTER } from '../../starter/index.js';
import { loadTimetable } from '../../transit/timetable.js';
import { AIRPORT } from '../bookings.js';
import { legBetween } from '../legs.js';
import { stopsOf } from '../stops.js';
import { tripDays } from '../trips.js';
import { dayWarnings } from '../warnings.js';
import { planTrip, withDefaults } from './index.js';
import { anotherPlan, dayWith, swapStop } from './preview.js';
import { problemOf } from './problem.js';
import { bestPlan } from './search.js';
import { INTERESTS, PACES } from './tastes.js';

const places = STARTER.places();
const named = (name) => places.find((place) => place.name_en === name);
const placeOf = (stop) => places.find(({ id }) => id === stop.place_id);
const hotel = named('Hilton Doha');
const timetable = loadTimetable(STARTER.transit());
const ids = (made) => made.map(({ place_id }) => place_id);
const ends = ({ time, minutes }) => toMinutes(time) + minutes;
const flying = (arrives_on, arrives_time, departs_on, departs_time) => [
  { from_airport: 'LHR', to_airport: 'DOH', arrives_on, arrives_time },
  { from_airport: 'DOH', to_airport: 'LHR', departs_on, departs_time },
];

/** What the timeline would warn of, as 'item kind', once `made` is accepted. */
function warningsOf(given, made) {
  const wishes = withDefaults(given);
  const { items, flights, stays, holidays, streets, start_date: today } = wishes;
  const byId = new Map(wishes.places.map((place) => [place.id, place]));
  const context = { trip: wishes, today, holidays, bookings: { flights, stays }, travel: { streets, timetable } };
  return tripDays(wishes).flatMap((day) => {
    const stops = stopsOf(dayWith(items, made, day), byId);
    return dayWarnings(stops, context).flatMap((all, index) =>
      all.map(({ kind }) => `${stops[index].item.id} ${kind}`),
    );
  });
}

const time = fc.nat(287).map((steps) => toTime(5 * steps));
const anyTrip = (guide, bases) => {
  const place = fc.constantFrom(...guide);
  const item = fc.record({
    offset: fc.option(fc.nat(2)),
    place_id: fc.option(place.map(({ id }) => id)),
    time: fc.option(time, { freq: 3 }),
    stay_minutes: fc.constantFrom(null, 30, 120),
    fixed: fc.boolean(),
    travel_mode: fc.constantFrom(null, null, 'drive', 'walk'),
  });
  return fc
    .record({
      start: fc.oneof(fc.nat(365), fc.integer({ min: 25, max: 60 })),
      nights: fc.nat(2),
      times: fc.option(fc.tuple(time, time), { freq: 2 }),
      base: fc.option(fc.constantFrom(...bases)),
      items: fc.array(item, { maxLength: 5 }),
      interests: fc.subarray(INTERESTS),
      pace: fc.constantFrom(...Object.keys(PACES)),
      children: fc.boolean(),
      must_see: fc.array(
        place.map(({ id }) => id),
        { maxLength: 2 },
      ),
    })
    .map(({ start, nights, times, base, items, ...rest }) => {
      const trip = tripOf(guide, addDays('2027-01-11', start), nights + 1, { base: undefined, ...rest });
      const { start_date: first, end_date: last } = trip;
      const dayOf = (offset) => (offset === null ? null : addDays(first, Math.min(offset, nights)));
      return {
        ...trip,
        flights: times ? flying(first, times[0], last, times[1]) : [],
        stays: base ? [{ id: 'stay', lat: base.lat, lng: base.lng, check_in: first, check_out: last }] : [],
        items: items.map(({ offset, ...one }, position) => ({
          ...one,
          id: `own-${position}`,
          position,
          day: dayOf(offset),
        })),
      };
    });
};

function expectSound(trip) {
  const before = JSON.stringify(trip.items);
  const made = planTrip(trip);
  const own = warningsOf(trip, []);
  expect(warningsOf(trip, made).filter((warning) => !own.includes(warning))).toEqual([]);
  expect(JSON.stringify(trip.items)).toBe(before);
  const planned = trip.items.filter(({ day }) => day);
  expect(ids(made).filter((id, index) => ids(made).indexOf(id) < index || ids(planned).includes(id))).toEqual([]);
  for (const { day, time: at, stay_minutes: stay } of planned.filter((item) => item.time)) {
    const overlaps = (stop) => toMinutes(stop.time) < toMinutes(at) + stay && ends(stop) > toMinutes(at);
    expect(made.filter((stop) => stop.day === day && overlaps(stop))).toEqual([]);
  }
}

describe('a made plan raises no warning, keeps clear of what is there, and has nothing twice', () => {
  test('among made-up places', () => {
    const guide = ratedPlaces(120, 3);
    fc.assert(fc.property(anyTrip(guide, guide.slice(0, 3)), expectSound), { seed: 7, numRuns: 30 });
  });

  test('in the starter guide', () =>
    fc.assert(fc.property(anyTrip(places, [hotel, named('Souq Waqif')]), expectSound), {
      seed: 7,
      numRuns: 15,
    }));

  test('along streets', () => {
    const points = Object.values(TOWN);
    const guide = ratedPlaces(60, 5).map((place, index) => {
      const { lat, lng } = points[index % points.length];
      return { ...place, lat, lng };
    });
    const streets = townStreets();
    const sound = (trip) => expectSound({ ...trip, streets });
    fc.assert(fc.property(anyTrip(guide, points), sound), { seed: 7, numRuns: 10 });
  });
});

test('the same input gives the same plan, in whatever order the places come', () => {
  const trip = tripOf(places, '2027-01-17', 3, { base: hotel });
  const made = planTrip(trip);
  expect(made.length).toBeGreaterThan(11);
  expect(planTrip({ ...trip, places: [...places].reverse() })).toEqual(made);
});

test.each([0, 1, 2, 3, 4, 5])('small trip %i scores within 3%% of exhaustive search', (seed) => {
  const problem = problemOf(withDefaults(smallTrip(seed)));
  const share = bestPlan(problem).score / exhaustiveScore(problem);
  expect(share).toBeGreaterThanOrEqual(0.97);
  expect(share).toBeLessThanOrEqual(1);
});

test('a family that lands at 02:30 in Ramadan sleeps first, and eats only at iftar', () => {
  const flights = flying('2027-02-18', '02:30', '2027-02-22', '20:00');
  const made = planTrip(tripOf(places, '2027-02-18', 5, { base: hotel, children: true, flights }));
  expect(new Set(made.map(({ day }) => day)).size).toBe(5);
  expect(made[0].time >= '11:30').toBe(true);
  const meals = made.filter((stop) => placeOf(stop).section === 'eat');
  expect(meals.map(({ meal, time: at }) => `${meal} ${at.slice(0, 4)}`)).toEqual(Array(4).fill('iftar 17:3'));
  expect(Math.max(...made.map(ends))).toBeLessThanOrEqual(22 * 60);
});

test('a 14-hour stopover has sights and lunch, and is back three hours before the flight', () => {
  const day = '2027-03-21';
  const made = planTrip({ places, start_date: day, end_date: day, flights: flying(day, '06:30', day, '20:30') });
  expect(made.length).toBeGreaterThanOrEqual(4);
  expect(made.flatMap(({ meal }) => meal ?? [])).toEqual(['lunch']);
  expect(toMinutes(made[0].time)).toBeGreaterThanOrEqual(450 + legBetween(AIRPORT, placeOf(made[0])).minutes);
  expect(ends(made.at(-1)) + legBetween(placeOf(made.at(-1)), AIRPORT).minutes).toBeLessThanOrEqual(17.5 * 60);
});

test('must-sees and saved places come first, however far, and today starts from now', () => {
  const [fort, towers] = [named('Al Zubarah Fort'), named('Barzan Towers')];
  const items = [{ id: 'saved', day: null, place_id: towers.id }];
  const trip = tripOf(places, '2027-01-17', 4, { must_see: [fort.id], items, today: '2027-01-18', now: 15 * 60 });
  const made = planTrip(trip);
  expect(ids(made)).toEqual(expect.arrayContaining([fort.id, towers.id]));
  expect(`${made[0].day} ${made[0].time}` >= '2027-01-18 15:30').toBe(true);
  expect(planTrip({ ...trip, today: '2027-02-01' })).toEqual([]);
  expect(planTrip({ ...trip, places: [] })).toEqual([]);
});

test('a swap changes one stop for its like, and another plan keeps what is pinned', () => {
  const trip = tripOf(places, '2027-01-17', 2, { items: [] });
  const made = planTrip(trip);
  for (const stop of [made.findLast(({ meal }) => meal), made.find(({ meal }) => !meal)]) {
    const swapped = swapStop(trip, made, stop);
    const [added] = swapped.filter((one) => !made.includes(one));
    expect(made.filter((one) => !swapped.includes(one))).toEqual([stop]);
    expect([added.day, added.meal, ids(made).includes(added.place_id)]).toEqual([stop.day, stop.meal, false]);
    expect(warningsOf(trip, swapped)).toEqual([]);
  }
  const another = anotherPlan({ ...trip, seed: 1 }, made, [made[1].place_id]);
  expect(another).toContain(made[1]);
  expect(ids(another).sort()).not.toEqual(ids(made).sort());
  expect(warningsOf(trip, another)).toEqual([]);
});
