// A warning is `{kind, fix, …}`. Its fix is one of `{day}`, `{time}`, `{sort: true}` and `{edit: true}`.
import { addDays, MINUTES_PER_DAY, toTime } from '../common/dates.js';
import { openStatusOn, rangesOpeningOn } from '../places/hours.js';
import { clockAfter, earliestAt, legsOf, NO_CLOCK } from './stops.js';
import { isTripDay } from './trips.js';

const USUAL_STAY = 60;
const TIME_STEP = 5;
/** Nearest first, and later before earlier. Two weeks reach past a weekly closing day and past Eid. */
const OTHER_DAYS = Array.from({ length: 14 }, (_, n) => [n + 1, -n - 1]).flat();
const EDIT = { edit: true };

const opensOn = (place, day) => rangesOpeningOn(place, day)?.length > 0;
const stateAt = (place, day, at) => openStatusOn(place, day, at).state;

function anotherDay({ item, place, at }, { trip, today }) {
  const days = OTHER_DAYS.map((offset) => addDays(item.day, offset)).filter(
    (day) => isTripDay(trip, day) && day >= today && opensOn(place, day),
  );
  const day = days.find((other) => at === undefined || stateAt(place, other, at) === 'open') ?? days[0];
  return day ? { day } : EDIT;
}

/** The next opening, or after the last closing a time that leaves room for the stay. */
function anotherTime({ at, stay }, ranges) {
  const next = ranges.find(([open]) => open > at);
  const [open, close] = ranges[ranges.length - 1];
  return { time: toTime(next ? next[0] : Math.max(open, close - (stay || USUAL_STAY))) };
}

/** The warning for a stop whose place is shut, if it is known to be. */
export function hoursWarning(stop, context) {
  const { item, place, at } = stop;
  const ranges = place && rangesOpeningOn(place, item.day);
  if (!ranges || (at !== undefined && stateAt(place, item.day, at) === 'open')) return undefined;
  if (!ranges.length) return { kind: 'closed_all_day', fix: anotherDay(stop, context) };
  return at === undefined ? undefined : { kind: 'closed_at_time', ranges, fix: anotherTime(stop, ranges) };
}

function tooTight(stop, earliest) {
  const later = Math.ceil(earliest / TIME_STEP) * TIME_STEP;
  const possible = later < MINUTES_PER_DAY && !(stop.place && stateAt(stop.place, stop.item.day, later) === 'closed');
  return { kind: 'too_tight', short: earliest - stop.at, fix: possible ? { time: toTime(later) } : EDIT };
}

/** For each stop, the warning that comes from its place in the order, or undefined. */
export function timingWarnings(stops) {
  const legs = legsOf(stops);
  let clock = NO_CLOCK;
  let lastTime = -1;
  return stops.map((stop, index) => {
    const travel = legs[index]?.minutes ?? 0;
    const earliest = earliestAt(stop, clock, travel);
    clock = clockAfter(stop, clock, travel);
    if (stop.at === undefined) return undefined;
    const before = lastTime;
    lastTime = stop.at;
    if (stop.at < before) return { kind: 'backwards', before: toTime(before), fix: { sort: true } };
    return earliest > stop.at ? tooTight(stop, earliest) : undefined;
  });
}

/** A list of warnings for each of a day's stops. `context` is `{trip, today}`: no fix leads outside it or into the past. */
export function dayWarnings(stops, context) {
  const timing = timingWarnings(stops);
  return stops.map((stop, index) => [hoursWarning(stop, context), timing[index]].filter(Boolean));
}
