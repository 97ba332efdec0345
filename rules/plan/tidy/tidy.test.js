import fc from 'fast-check';
import { randomDay } from '../../../testing/planDays.js';
import { routeLength } from '../stops.js';
import { timingFaults } from '../warnings.js';
import { tidyDay } from './index.js';

const ids = (stops) => stops.map(({ item }) => item.id);
const isTimed = (stop) => stop.at !== undefined;
const warned = (stops) =>
  timingFaults(stops).flatMap((warning, index) => (warning ? [`${stops[index].item.id} ${warning.kind}`] : []));

/** Tries every order that Tidy may choose from, judging each with the warnings that the screen shows. */
function bruteForceKm(stops) {
  const groups = [];
  for (const stop of stops) {
    if (stop.place || isTimed(stop)) groups.push([stop]);
    else groups.at(-1).push(stop);
  }
  const allowed = warned(stops);
  let best = Infinity;
  (function place(order, left) {
    if (!left.length && routeLength(order) < best && warned(order).every((warning) => allowed.includes(warning)))
      best = routeLength(order);
    const nextTimed = left.find(([head]) => isTimed(head));
    for (const group of left.filter((other) => other === nextTimed || !isTimed(other[0])))
      place(
        [...order, ...group],
        left.filter((other) => other !== group),
      );
  })(groups[0], groups.slice(1));
  return best;
}

const days = (free, timed, notes) =>
  fc.record({ seed: fc.nat(1e6), free: fc.nat(free), timed: fc.nat(timed), notes: fc.nat(notes) });

test('Tidy matches brute force on random days with times, stays and notes', () =>
  fc.assert(
    fc.property(days(5, 2, 2), ({ seed, ...shape }) => {
      const stops = randomDay(seed, shape);
      expect(tidyDay(stops).length).toBeCloseTo(bruteForceKm(stops), 6);
    }),
    { seed: 5, numRuns: 120 },
  ));

test.each([
  [1, 0],
  [3, 1],
])('Tidy matches brute force at eight free stops (seed %i, %i timed)', (seed, timed) => {
  const stops = randomDay(seed, { free: 8, timed });
  expect(tidyDay(stops).length).toBeCloseTo(bruteForceKm(stops), 6);
});

test('at any size it keeps every item, the first stop and the timed order, and adds no length or warning', () =>
  fc.assert(
    fc.property(days(30, 8, 4), ({ seed, ...shape }) => {
      const stops = randomDay(seed, shape);
      const tidied = tidyDay(stops);
      expect(ids(tidied.stops).sort()).toEqual(ids(stops).sort());
      expect(tidied.stops[0]).toBe(stops[0]);
      expect(ids(tidied.stops.filter(isTimed))).toEqual(ids(stops.filter(isTimed)));
      expect(tidied.saved).toBeGreaterThanOrEqual(0);
      expect(warned(stops)).toEqual(expect.arrayContaining(warned(tidied.stops)));
    }),
    { seed: 5, numRuns: 300 },
  ));

test('a day that is already shortest, has no place, or starts with a note keeps its start', () => {
  const best = tidyDay(randomDay(4, { free: 6 })).stops;
  expect(tidyDay(best)).toMatchObject({ stops: best, saved: 0 });
  const note = { item: { id: 'note' }, stay: 0 };
  expect(tidyDay([note])).toEqual({ stops: [note], length: 0, saved: 0 });
  expect(tidyDay([]).stops).toEqual([]);
  expect(ids(tidyDay([note, ...randomDay(4, { free: 6 })]).stops)).toEqual(['note', ...ids(best)]);
});
