// A day as it is being lived. `now` is minutes from that day's midnight; stops.js describes `stops` and `setting`.
import { addDays, qatarInstant } from '../common/dates.js';
import { settingOf } from './fixes.js';
import { leavingFor } from './frame.js';
import { legBetween } from './legs.js';
import { roundDown } from './spans.js';
import { scheduleOf } from './stops.js';
import { isTripDay } from './trips.js';

/** How long a stop with no length of stay counts as under way. */
const USUAL_STAY = 60;
/** What comes next takes the lead this long before it is time to leave for it. */
const NOTICE = 20;
const REMIND_BEFORE = { stop: 10, airport: 30 };
const DAYS_OF_REMINDERS = 14;
/** iOS keeps 64 for the whole app. */
const MOST_REMINDERS = 40;

/** Each stop with its `leg`, and `leaveAt` where it has a time. */
const withLeaving = (stops, setting) =>
  scheduleOf(stops, setting).map(({ leg }, index) => {
    const stop = stops[index];
    const travels = leg?.km > 0 ? leg : undefined;
    const leaveAt = stop.at !== undefined && travels ? roundDown(stop.at - leg.minutes) : stop.at;
    return { ...stop, leg: travels, leaveAt };
  });

/** On a day that ends at the airport: `{flight, by, from, leaveAt}`. With nowhere to leave from, `leaveAt` is `by`. */
function flightOut(stops, { frame, travel }) {
  const { flight, by } = frame.end;
  const leaving = leavingFor(frame, stops, (from, to) => legBetween(from, to, travel).minutes);
  return flight && { flight, by, from: leaving?.from, leaveAt: leaving?.at ?? by };
}

/**
 * `{ahead, airport}`: the stops still to come, each with `leg` and `leaveAt`, and the way to the day's flight. A stop
 * is behind once it is ticked off, its stay is over, or it is nearly time to leave for something later.
 */
export function restOfDay(stops, setting, now) {
  const airport = flightOut(stops, setting);
  const waiting = withLeaving(stops, setting).filter(({ item }) => !item.done);
  const ahead = waiting.filter(({ at, stay }, index) => {
    if (at >= now) return true;
    const calledAway = [...waiting.slice(index + 1), airport].some((later) => later?.leaveAt - NOTICE <= now);
    return !calledAway && (at === undefined || now < at + (stay || USUAL_STAY));
  });
  return { ahead: airport?.leaveAt <= now ? [] : ahead, airport };
}

/**
 * The coming reminders to set out, soonest first: `{id, day, at, leaveAt}` with a `stop` or an `airport`. `at` is a
 * Date. The `context` is that of warnings.js, with `stopsOn`.
 */
export function leaveReminders(context) {
  const { trip, today, now, stopsOn } = context;
  const reminders = new Map();
  const first = trip.start_date > today ? trip.start_date : today;
  for (let n = 0; n < DAYS_OF_REMINDERS && reminders.size < MOST_REMINDERS; n += 1) {
    const day = addDays(first, n);
    if (!isTripDay(trip, day)) break;
    const add = (id, kind, what) => {
      const at = qatarInstant(day, what.leaveAt - REMIND_BEFORE[kind]);
      // A night flight ends two days, and the first of them knows where it is reached from.
      if (!reminders.has(id)) reminders.set(id, { id, day, at, leaveAt: what.leaveAt, [kind]: what });
    };
    const [stops, setting] = [stopsOn(day), settingOf(day, context)];
    for (const stop of withLeaving(stops, setting))
      if (stop.at !== undefined && !stop.item.done) add(stop.item.id, 'stop', stop);
    const airport = flightOut(stops, setting);
    if (airport) add(airport.flight.id, 'airport', airport);
  }
  return [...reminders.values()]
    .filter(({ at }) => at > qatarInstant(today, now))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_REMINDERS);
}
