// What a visitor does to a made plan before accepting it. `made` is what planTrip gave for `wishes`.
import { toMinutes } from '../../common/dates.js';
import { compareText } from '../../common/text.js';
import { byPosition, slotFor } from '../order.js';
import { planTrip, withDefaults } from './index.js';

/** A swap may start this much earlier, and end this much later, than the stop that it replaces. */
const LEEWAY = 60;

const itemOf = ({ day, time, minutes, place_id }) => ({ id: place_id, day, time, stay_minutes: minutes, place_id });

/** A day's items in their order, with each of `newcomers` where its time puts it. */
function joined(dayItems, newcomers) {
  const all = [...dayItems];
  for (const newcomer of newcomers) all.splice(slotFor(all, newcomer.time), 0, newcomer);
  return all;
}

/** A day of the trip as it would be with the plan accepted. A made stop is an item that has its `made`. */
export const dayWith = (items, made, day) =>
  joined(
    items.filter((item) => item.day === day).sort(byPosition),
    made.filter((stop) => stop.day === day).map((stop) => ({ ...itemOf(stop), made: stop })),
  ).map((item, position) => ({ ...item, position }));

/** `kept`, and what `choose` takes of a new plan around them. */
function around(wishes, kept, choose = (stops) => stops) {
  const days = [...new Set([...wishes.items, ...kept].map(({ day }) => day ?? null))];
  const items = days.flatMap((day) =>
    day ? dayWith(wishes.items, kept, day) : wishes.items.filter((item) => !item.day),
  );
  return [...kept, ...choose(planTrip({ ...wishes, items }))].sort((a, b) =>
    compareText(a.day + a.time, b.day + b.time),
  );
}

/** Another plan, which has the stops of `keptIds` where they are and leans away from the others. */
export function anotherPlan(wishes, made, keptIds) {
  const kept = made.filter(({ place_id }) => keptIds.includes(place_id));
  return around(withDefaults({ ...wishes, seen: made.map(({ place_id }) => place_id) }), kept);
}

/** The plan with another sight or meal in the place of `stop`, and nothing else moved. Undefined if none fits there. */
export function swapStop(given, made, stop) {
  const wishes = withDefaults(given);
  const others = made.filter(({ place_id }) => place_id !== stop.place_id);
  const unlike = wishes.places.filter((place) => (place.subcategory === 'restaurant') !== Boolean(stop.meal));
  const at = toMinutes(stop.time);
  const narrowed = {
    ...wishes,
    days: [stop.day],
    between: [at - LEEWAY, at + stop.minutes + LEEWAY],
    leave_out: [...wishes.leave_out, stop.place_id, ...unlike.map(({ id }) => id)],
  };
  const swapped = around(narrowed, others, (stops) => stops.slice(0, 1));
  return swapped.length === made.length ? swapped : undefined;
}
