// A warning is `{kind, fix, …}`; fixes.js has the fixes. A `context` is `{trip, today}`, with what is known of `now`
// (minutes), `holidays`, `bookings`, `travel` and `stopsOn(day)`.
import { holidayInDoubt } from '../calendar/holidays.js';
import { badHours, localDay } from '../calendar/localDay.js';
import { toTime } from '../common/dates.js';
import { openSpansOn, rangesOpeningOn } from '../places/hours.js';
import { anotherDay, anotherTime, EDIT, laterTime, settingOf, shorterStay } from './fixes.js';
import { roundUp } from './spans.js';
import { legTo, scheduleOf } from './stops.js';

/** A visit that runs into bad hours by no more than this is not worth a warning. */
const TRIFLE = 15;

const elsewhen = (stop, context) => anotherTime(stop, context) ?? anotherDay(stop, context) ?? EDIT;

function closedWarning(stop, context) {
  const { item, place, at, stay } = stop;
  const spans = openSpansOn(place, item.day);
  if (!spans) return undefined;
  const open = spans.find(([from, to]) => from <= at && at < to);
  if (open) {
    const over = at + stay - open[1];
    if (over <= 0) return undefined;
    return { kind: 'past_closing', time: toTime(open[1]), fix: shorterStay(stop, over) ?? elsewhen(stop, context) };
  }
  const ranges = rangesOpeningOn(place, item.day);
  if (!ranges.length) return { kind: 'closed_all_day', fix: anotherDay(stop, context) ?? EDIT };
  return at === undefined ? undefined : { kind: 'closed_at_time', ranges, fix: elsewhen(stop, context) };
}

function badHoursWarning(stop, context) {
  const { item, place, at, stay } = stop;
  const local = localDay(item.day, context.holidays);
  const bad = badHours(place, local).find(({ from, to }) => at < to && (at >= from || at + stay > from + TRIFLE));
  if (!bad) return undefined;
  const time = toTime(bad.kind.startsWith('friday') ? local.prayers.dhuhr : bad.to);
  return { kind: bad.kind, time, fix: elsewhen(stop, context) };
}

/**
 * The warning for a stop whose place is shut then, or at which the day's prayer, fast or heat gets in the way.
 * `doubt` is the holiday in which the hours that it rests on may differ.
 */
export function hoursWarning(stop, context) {
  if (!stop.place || !stop.item.day) return undefined;
  const closed = closedWarning(stop, context);
  const doubt = closed && holidayInDoubt(stop.place, stop.item.day, context.holidays ?? []);
  return doubt ? { ...closed, doubt } : (closed ?? badHoursWarning(stop, context));
}

/** For each stop, `{kind, …}` if its place in the order is at fault, or undefined. */
export function timingFaults(stops, setting, schedule = scheduleOf(stops, setting)) {
  let lastTime = -1;
  return stops.map(({ at }, index) => {
    if (at === undefined) return undefined;
    const before = lastTime;
    lastTime = at;
    if (at < before) return { kind: 'backwards', before: toTime(before) };
    const short = schedule[index].earliest - at;
    return short > 0 ? { kind: 'too_tight', short } : undefined;
  });
}

function timingFix({ kind, short }, stop, previous, context) {
  if (kind === 'backwards') return { sort: true };
  const shorter = previous && shorterStay(previous, short);
  return laterTime(stop, roundUp(stop.at + short), context) ?? (shorter ? { id: previous.item.id, ...shorter } : EDIT);
}

/** The warning for a visit that the trip's flights leave no room for. */
function flightWarning(stop, { ends }, setting, context) {
  const { away, start, end } = setting.frame;
  if (away) return { kind: 'away', fix: anotherDay(stop, context) ?? EDIT };
  if (stop.at < start.at) return { kind: 'before_arrival', time: toTime(start.at), fix: elsewhen(stop, context) };
  const short = end.by === undefined ? 0 : ends + legTo(stop.place, end, setting).minutes - end.by;
  return short > 0
    ? { kind: 'late_for_flight', short, fix: shorterStay(stop, short) ?? elsewhen(stop, context) }
    : undefined;
}

/** A list of warnings for each of one day's stops. A stop that is done has none. */
export function dayWarnings(stops, given) {
  if (!stops.length) return [];
  const context = { stopsOn: (day) => stops.filter(({ item }) => item.day === day), ...given };
  const setting = settingOf(stops[0].item.day, context);
  const schedule = scheduleOf(stops, setting);
  const faults = timingFaults(stops, setting, schedule);
  return stops.map((stop, index) => {
    if (stop.item.done) return [];
    const flight = stop.place && flightWarning(stop, schedule[index], setting, context);
    if (flight) return [flight];
    const fault = faults[index];
    return [
      hoursWarning(stop, context),
      fault && { ...fault, fix: timingFix(fault, stop, stops[index - 1], context) },
      schedule[index].leg?.stopped && { kind: 'no_transit', fix: { travel_mode: null } },
    ].filter(Boolean);
  });
}
