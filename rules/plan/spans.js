// A span is `[from, to]` in minutes from a day's midnight.
import { badHours } from '../calendar/localDay.js';
import { MINUTES_PER_DAY } from '../common/dates.js';
import { openSpansOn } from '../places/hours.js';

const TIME_STEP = 5;

export const roundUp = (minutes) => Math.ceil(minutes / TIME_STEP) * TIME_STEP;
export const roundDown = (minutes) => Math.floor(minutes / TIME_STEP) * TIME_STEP;

export const within = (spans, from, to) =>
  spans.map(([start, end]) => [Math.max(start, from), Math.min(end, to)]).filter(([start, end]) => start < end);

export const without = (spans, { from, to }) => [...within(spans, -Infinity, from), ...within(spans, to, Infinity)];

/** When a visit to a place raises no warning on a local day. Unknown hours count as open. */
export const goodSpans = (place, local) =>
  badHours(place, local).reduce(without, openSpansOn(place, local.day) ?? [[0, 2 * MINUTES_PER_DAY]]);

/** The first and last round times of the day at which a stay can start and lie inside each span. */
export const startsIn = (spans, stay) =>
  spans
    .map(([from, to]) => [roundUp(from), roundDown(Math.min(to - stay, MINUTES_PER_DAY - 1))])
    .filter(([first, last]) => first <= last);
