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

export const specialOn = (place, date) => place.special_hours?.find(({ from, to }) => from <= date && date <= to);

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

/** What is left of yesterday's ranges after midnight. */
const overnightInto = (place, date) =>
  (rangesOpeningOn(place, addDays(date, -1)) ?? [])
    .filter(([, close]) => close > MINUTES_PER_DAY)
    .map(([, close]) => [0, close - MINUTES_PER_DAY]);

function openRangesOn(place, date) {
  const today = rangesOpeningOn(place, date);
  return today && [...overnightInto(place, date), ...today];
}

/** When a place that is open until `close` on `date` shuts, as a range may begin where another ends. */
function closingAfter(place, date, close) {
  const tomorrow = (rangesOpeningOn(place, addDays(date, 1)) ?? []).map((range) =>
    range.map((at) => at + MINUTES_PER_DAY),
  );
  return [...rangesOpeningOn(place, date), ...tomorrow].reduce(
    (end, range) => (range[0] <= end ? Math.max(end, range[1]) : end),
    close,
  );
}

/** Each stretch for which a place is open on `date`, to its real end, or null when the hours are unknown. */
export const openSpansOn = (place, date) =>
  openRangesOn(place, date)?.map(([open, close]) => [open, closingAfter(place, date, close)]) ?? null;

/** `{state}`, with `closes` where it shuts within 24 hours, and `opens` where it opens later that day. */
export function openStatusOn(place, date, minutes) {
  if (place.open_24_7) return { state: 'open' };
  const ranges = place.hours || place.special_hours?.length ? openRangesOn(place, date) : null;
  if (!ranges) return { state: 'unknown' };
  const next = ranges.find(([, close]) => minutes < close);
  if (!next) return { state: 'closed' };
  if (minutes < next[0]) return { state: 'closed', opens: toTime(next[0]) };
  const closes = closingAfter(place, date, next[1]);
  return closes - minutes <= MINUTES_PER_DAY ? { state: 'open', closes: toTime(closes) } : { state: 'open' };
}

export const openStatus = (place, at) => openStatusOn(place, qatarDate(at), qatarMinutes(at));
export const openState = (place, at) => openStatus(place, at).state;

/** Seven days from the one of `at`, each `{date, ranges, special}`. The first has last night's hours while they run. */
export function weekAhead(place, at) {
  const week = WEEKDAYS.map((_, days) => addDays(qatarDate(at), days)).map((date) => ({
    date,
    ranges: rangesOpeningOn(place, date),
    special: Boolean(specialOn(place, date)),
  }));
  week[0].ranges?.unshift(...overnightInto(place, week[0].date).filter(([, close]) => qatarMinutes(at) < close));
  return week;
}

// Each place's ranges for one date. A changed place is a new object, so no entry goes stale.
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
