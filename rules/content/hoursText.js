// Weekly hours as text, in the part of OpenStreetMap's `opening_hours` spelling that a place can hold:
// `Sa-Th 09:00-13:00,16:00-22:00; Fr off`, or `24/7`. A rule after `;` replaces the hours of the days that it names,
// and one after `,` adds to them.
import { MINUTES_PER_DAY, toTime, WEEKDAYS } from '../common/dates.js';
import { compareText, tidy } from '../common/text.js';
import { pairsOf } from '../places/hours.js';
import { DAYS as FULL_NAMES } from '../transit/days.js';

const ALL_DAY = ['00:00', '24:00'];
const MAX_LENGTH = 1000;

const DAY = '(?:su|mo|tu|we|th|fr|sa)[a-z]*';
const DAYS = `${DAY}(?:-${DAY})?`;
const RANGE = '\\d\\d?:[0-5]\\d-\\d\\d?:[0-5]\\d';
const RULE = new RegExp(`^(?:(${DAYS}(?:,${DAYS})*)[: ]*)?(off|closed|24/7|${RANGE}(?:,${RANGE})*)(?:([;,])|$)`);

/** The days of `sa-th,fr`, or null if one is not a day. A span may wrap around the week. */
function daysIn(text) {
  const days = [];
  for (const span of text.split(',')) {
    const [first, last = first] = span.split('-').map((name) => FULL_NAMES.findIndex((full) => full.startsWith(name)));
    if (first < 0 || last < 0) return null;
    for (let step = 0; step <= (last - first + 7) % 7; step += 1) days.push(WEEKDAYS[(first + step) % 7]);
  }
  return days;
}

/** `18:00-26:00` closes at 02:00. A range of more than a day has no pair. */
function pairIn(range) {
  const [open, close] = range.split('-').map((time) => time.split(':').reduce((hours, rest) => hours * 60 + +rest));
  if (open >= MINUTES_PER_DAY || close > open + MINUTES_PER_DAY) return null;
  return [toTime(open), close === MINUTES_PER_DAY ? '24:00' : toTime(close)];
}

function pairsIn(text) {
  if (text === 'off' || text === 'closed') return [];
  const pairs = text === '24/7' ? [ALL_DAY] : text.split(',').map(pairIn);
  return pairs.includes(null) ? null : pairs;
}

/** `hours` from each day's list of pairs: a closed day is left out, and a single pair stands alone. */
export function hoursOf(pairsOn) {
  const open = WEEKDAYS.map((day) => [day, pairsOn(day)]).filter(([, pairs]) => pairs.length > 0);
  return Object.fromEntries(open.map(([day, pairs]) => [day, pairs.length === 1 ? pairs[0] : pairs]));
}

const isAllDay = ([open, close]) => open === '00:00' && ['00:00', '24:00'].includes(close);

/** A place's `{open_24_7, hours}`, or null for text that says more than they can hold. Blank text is unknown hours. */
export function parseHours(text) {
  if (text.length > MAX_LENGTH) return null;
  let rest = tidy(text, { letters: 'lower' })
    .replace(/ ?[-–—] ?/g, '-')
    .replace(/ ?[,،] ?/g, ',')
    .replace(/ ?[;؛] ?/g, ';');
  if (!rest) return { open_24_7: false, hours: null };

  const week = {};
  let adding = false;
  while (rest) {
    const [whole, dayText, timeText, separator] = RULE.exec(rest) ?? [];
    const days = dayText ? daysIn(dayText) : WEEKDAYS;
    const pairs = whole && pairsIn(timeText);
    if (!days || !pairs) return null;
    for (const day of days) week[day] = adding && pairs.length ? [...(week[day] ?? []), ...pairs] : pairs;
    adding = separator === ',';
    rest = rest.slice(whole.length);
  }
  if (WEEKDAYS.every((day) => week[day]?.some(isAllDay))) return { open_24_7: true, hours: null };
  return { open_24_7: false, hours: hoursOf((day) => [...(week[day] ?? [])].sort((a, b) => compareText(a[0], b[0]))) };
}

// Qatar's Friday differs most often, so a week that starts on Saturday prints shortest.
const PRINTED_WEEK = ['sat', ...WEEKDAYS.slice(0, 6)];
const abbreviation = (day) => day[0].toUpperCase() + day[1];

export function printHours({ open_24_7, hours }) {
  if (open_24_7) return '24/7';
  if (!hours) return '';
  const runs = [];
  for (const day of PRINTED_WEEK) {
    const times = pairsOf(hours[day])
      .map((pair) => pair.join('-'))
      .join(',');
    const run = runs[runs.length - 1];
    if (run?.times === times) run.last = day;
    else runs.push({ first: day, last: day, times });
  }
  const printed = runs.map(({ first, last, times }) => {
    const days = first === last ? abbreviation(first) : `${abbreviation(first)}-${abbreviation(last)}`;
    return `${days} ${times || 'off'}`;
  });
  return printed.join('; ');
}
