// Running late. Times are minutes from the day's midnight; stops.js describes `stops` and `setting`.
import { MINUTES_PER_DAY, toTime } from '../common/dates.js';
import { shorterStay } from './fixes.js';
import { goodSpans, roundDown, roundUp, within } from './spans.js';
import { clockAfter, earliestAt, legTo, NO_CLOCK } from './stops.js';

/** Until this long after a stop's time, someone who is late has not reached it. Later, they are staying on. */
const NOT_YET_THERE = 20;
/** A stop waits this long for its place to open again, which covers Friday's prayer. */
const LONGEST_WAIT = 120;
const SET_ASIDE = { day: null, time: null };
const ANY_TIME = [[0, Infinity]];

/** The latest that the visitor can leave `place` and still make the fixed stops among `later`, and the flight. */
function latestEnd(place, later, setting) {
  const { end } = setting.frame;
  const way = (to) => (place && to.place ? legTo(place, to, setting).minutes : 0);
  const booked = later.filter(({ item, at }) => item.fixed && at !== undefined);
  return Math.min(end.by === undefined ? Infinity : end.by - way(end), ...booked.map((stop) => stop.at - way(stop)));
}

/** The hours that a stop must keep to. One that the visitor put outside them on purpose is not held to them. */
function hoursOf({ place, at }, setting) {
  const spans = place && at !== undefined ? goodSpans(place, setting.local) : [];
  return spans.some(([from, to]) => from <= at && at < to) ? spans : ANY_TIME;
}

/** `{at, stay}` for a stop that cannot start before `start` nor end after `end`, or undefined where there is no room. */
function fitted(stop, start, end, setting) {
  for (const [from, to] of within(hoursOf(stop, setting), start, end + 1)) {
    const at = from === start ? start : roundUp(from);
    if (at > start + LONGEST_WAIT || at >= MINUTES_PER_DAY) break;
    const over = at + stop.stay - Math.min(to, end);
    const stay = over > 0 ? shorterStay(stop, over)?.stay_minutes : stop.stay;
    if (stay !== undefined) return { at, stay };
  }
  return undefined;
}

function stayingOn(stop, { minutes, now }, end, setting) {
  const [, closes] = hoursOf(stop, setting).find(([from, to]) => from <= stop.at && stop.at < to);
  const ends = Math.min(roundUp(Math.max(stop.at + stop.stay, now) + minutes), roundDown(Math.min(closes, end)));
  return { at: stop.at, stay: Math.min(Math.max(stop.stay, ends - stop.at), MINUTES_PER_DAY) };
}

/**
 * The changes, `[{id, time, stay_minutes, day}]` with only what differs, that make the stop `id` `minutes` later.
 * Those after it move only as far as they must. A stop that would then miss closing time, a fixed stop or the flight
 * is shortened, or else set aside with no day. Fixed and ticked stops never change.
 */
export function runLate(stops, setting, { id, minutes, now }) {
  const first = stops.findIndex(({ item }) => item.id === id);
  if (first < 0) return [];
  const rest = stops.slice(first).filter(({ item }) => !item.done);
  const lead = stops[first];
  const there = now > lead.at + NOT_YET_THERE;
  const floor = roundUp(there || lead.at === undefined ? now + minutes : Math.max(lead.at + minutes, now));
  const changes = [];
  let clock = NO_CLOCK;
  let last;

  rest.forEach((stop, index) => {
    const { item, place } = stop;
    const travel = place && last ? legTo(last, stop, setting).minutes : 0;
    const earliest = Math.max(floor, earliestAt(stop, clock, travel));
    const end = () => latestEnd(place ?? last, rest.slice(index + 1), setting);
    let slot = { at: stop.at ?? earliest, stay: stop.stay };
    if (!item.fixed && stop === lead && there) slot = stayingOn(stop, { minutes, now }, end(), setting);
    else if (!item.fixed && !(stop.at >= earliest)) slot = fitted(stop, roundUp(earliest), end(), setting);
    if (!slot) return void changes.push({ id: item.id, ...SET_ASIDE });

    const fields = {
      ...(stop.at !== undefined && slot.at !== stop.at && { time: toTime(slot.at) }),
      ...(slot.stay !== stop.stay && { stay_minutes: slot.stay }),
    };
    if (Object.keys(fields).length) changes.push({ id: item.id, ...fields });
    clock = clockAfter({ ...stop, ...slot }, clock, travel);
    last = place ?? last;
  });
  return changes;
}
