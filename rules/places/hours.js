import {
  addDays,
  MINUTES_PER_DAY,
  qatarDate,
  qatarMinutes,
  toMinutes,
  toTime,
  weekdayOf,
  WEEKDAYS,
} from '../common/dates.js';

/** A day's entry in `hours` is one pair or a list of pairs. */
export const pairsOf = (entry) => (typeof entry?.[0] === 'string' ? [entry] : (entry ?? []));

const specialOn = (place, date) => place.special_hours?.find(({ from, to }) => from <= date && date <= to);

/**
 * The ranges that open on `date`, as sorted `[open, close]` minutes, or null when the hours are unknown.
 * A range that closes after midnight has a `close` above 1440.
 */
export function rangesOpeningOn(place, date) {
  if (place.open_24_7) return [[0, MINUTES_PER_DAY]];
  const special = specialOn(place, date);
  const hours = special ? special.hours : place.hours;
  if (!hours) return null;
  return pairsOf(hours[weekdayOf(date)])
    .map((pair) => pair.map(toMinutes))
    .map(([open, close]) => [open, close > open ? close : close + MINUTES_PER_DAY])
    .sort((a, b) => a[0] - b[0]);
}

/** As `rangesOpeningOn`, led by what is left of yesterday's ranges after midnight. */
export function openRangesOn(place, date) {
  const today = rangesOpeningOn(place, date);
  if (!today) return null;
  const overnight = (rangesOpeningOn(place, addDays(date, -1)) ?? []).filter(([, close]) => close > MINUTES_PER_DAY);
  return [...overnight.map(([, close]) => [0, close - MINUTES_PER_DAY]), ...today];
}

/** `{state}`, with `closes` while open and `opens` when it opens later that day. */
export function openStatusOn(place, date, minutes) {
  if (place.open_24_7) return { state: 'open' };
  const ranges = place.hours || place.special_hours?.length ? openRangesOn(place, date) : null;
  if (!ranges) return { state: 'unknown' };
  const next = ranges.find(([, close]) => minutes < close);
  if (!next) return { state: 'closed' };
  return next[0] <= minutes ? { state: 'open', closes: toTime(next[1]) } : { state: 'closed', opens: toTime(next[0]) };
}

export const openStatus = (place, at) => openStatusOn(place, qatarDate(at), qatarMinutes(at));
export const openState = (place, at) => openStatus(place, at).state;

/** Seven days from `first`, each `{date, ranges, special}`. */
export const weekAhead = (place, first) =>
  WEEKDAYS.map((_, days) => addDays(first, days)).map((date) => ({
    date,
    ranges: rangesOpeningOn(place, date),
    special: Boolean(specialOn(place, date)),
  }));

// Places are never changed in place, so one that the list has looked at keeps its ranges until the date changes.
let known = { date: null };

/** A test of whether a place is open `at` an instant, for going through many. */
export function openTest(at) {
  const [date, minutes] = [qatarDate(at), qatarMinutes(at)];
  if (known.date !== date) known = { date, ranges: new WeakMap() };
  const { ranges } = known;
  const covers = (range) => range[0] <= minutes && minutes < range[1];
  return (place) => {
    let today = ranges.get(place);
    if (!today) ranges.set(place, (today = openRangesOn(place, date) ?? []));
    return today.some(covers);
  };
}
