// A fix is `{sort: true}`, `{edit: true}`, or new values for an item: `{day, time, stay_minutes, travel_mode}`. With an
// `id` they are for another item than the one that is warned of. None moves a fixed item, or leads into the past.
import { localDay } from '../calendar/localDay.js';
import { addDays, toTime } from '../common/dates.js';
import { rangesOpeningOn } from '../places/hours.js';
import { dayFrame } from './frame.js';
import { legBetween } from './legs.js';
import { goodSpans, roundDown, startsIn, within, without } from './spans.js';
import { legTo } from './stops.js';
import { isTripDay } from './trips.js';

export const EDIT = { edit: true };

const USUAL_STAY = 60;
const SHORTEST_STAY = 20;
/** Unless the stop is already outside them, a fix keeps to these hours. */
const WAKING = [7 * 60, 23 * 60];
/** Nearest first, and later before earlier. Two weeks reach past a weekly closing day and past Eid. */
const OTHER_DAYS = Array.from({ length: 14 }, (_, n) => [n + 1, -n - 1]).flat();

/** The `setting` of stops.js for a day, with its `local` day, from the `context` of warnings.js. */
export function settingOf(day, { bookings = {}, holidays, travel }) {
  const drive = (from, to) => legBetween(from, to, travel, { mode: 'drive' }).minutes;
  return { day, travel, frame: dayFrame(bookings, day, drive), local: localDay(day, holidays) };
}

/** The spans of times at which a stop could start on `day`: first clear of the day's other stops, then at all. */
function choicesOf(stop, day, context) {
  const setting = settingOf(day, context);
  const { away, start, end } = setting.frame;
  if (away || day < context.today) return [[], []];
  const { place, at = WAKING[0], item } = stop;
  const stay = stop.stay || (place ? USUAL_STAY : 0);
  const way = (from, to) => (from && to.place ? legTo(from, to, setting).minutes : 0);
  const from = Math.max(
    Math.min(at, WAKING[0]),
    day === context.today ? (context.now ?? 0) : 0,
    place && start.at !== undefined ? start.at + way(start.place, stop) : 0,
  );
  const to = Math.min(Math.max(at, WAKING[1]) + stay, place ? (end.by ?? Infinity) - way(place, end) : Infinity);
  const spans = within(place ? goodSpans(place, setting.local) : [[from, to]], from, to);
  const taken = (context.stopsOn?.(day) ?? [])
    .filter((other) => other.at !== undefined && other.item.id !== item.id)
    .map((other) => ({ from: other.at - way(place, other), to: other.at + other.stay + way(other.place, stop) }));
  return [taken.reduce(without, spans), spans].map((choice) => startsIn(choice, stay));
}

/** The first start from `wanted` on, or else the last before it. */
function startNear(starts, wanted) {
  const next = starts.find(([, last]) => last >= wanted);
  return next ? Math.max(next[0], wanted) : starts[starts.length - 1]?.[1];
}

/** The first start on the stop's own day from `earliest` on. */
export function laterTime(stop, earliest, context) {
  const start = !stop.item.fixed && startNear(choicesOf(stop, stop.item.day, context)[1], earliest);
  return start && start >= earliest ? { time: toTime(start) } : undefined;
}

export function anotherTime(stop, context) {
  if (stop.item.fixed || stop.at === undefined) return undefined;
  const starts = choicesOf(stop, stop.item.day, context).find((choice) => choice.length);
  return starts && { time: toTime(startNear(starts, stop.at)) };
}

/** The nearest day of the trip that has room for the stop, and a new time if its own will not do there. */
export function anotherDay(stop, context) {
  const { item, place, at } = stop;
  if (item.fixed) return undefined;
  for (const day of OTHER_DAYS.map((offset) => addDays(item.day, offset))) {
    if (!isTripDay(context.trip, day) || rangesOpeningOn(place, day)?.length === 0) continue;
    const starts = choicesOf(stop, day, context).find((choice) => choice.length);
    if (!starts) continue;
    const start = at === undefined ? at : startNear(starts, at);
    return start === at ? { day } : { day, time: toTime(start) };
  }
  return undefined;
}

/** A stay `by` minutes shorter, where at least half of it is left. */
export function shorterStay({ item, stay }, by) {
  const left = roundDown(stay - by);
  return !item.fixed && left >= Math.max(SHORTEST_STAY, stay / 2) ? { stay_minutes: left } : undefined;
}
