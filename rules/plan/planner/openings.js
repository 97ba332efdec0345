// The room that a day leaves for a made plan. A gap is `{from, leaves, to, due}`: the stop that it follows and when that
// is left, and the stop that it leads to and when that must be reached.
import { CENTRAL_DOHA } from '../../common/geo.js';
import { legTo } from '../stops.js';
import { mealsOf, PACES, visitMinutes } from './tastes.js';

const HOUR = 60;
/** Whoever reaches a bed before this sleeps first. */
const NIGHT_ENDS = 6 * HOUR;
const SLEEP = 7.5 * HOUR;
/** The share of the usual pace that is left after a night in the air. */
const TIRED = 0.65;
const LAST = { adults: 22.5 * HOUR, children: 21 * HOUR };
const LATER_IN_RAMADAN = HOUR;
/** Kept in hand on the way to a flight. */
const MARGIN = 20;
const NOTE_STAY = 30;
const GETTING_THERE = 30;
const SHORTEST_GAP = 20;
const MEAL_REACH = 90;

const stayOf = ({ place, stay }) => stay || (place ? visitMinutes(place) : NOTE_STAY);

/** What a visit of `stay` minutes takes of a day's pace. */
export const effortOf = (stay) => stay + GETTING_THERE;

/** `[first, last]`: no visit starts before the one, or ends after the other. */
function wakingHours(
  { day, frame: { start }, local },
  { pace, children, today, now = 0, between = [0, Infinity] },
  hasBed,
) {
  const later = local.ramadan ? LATER_IN_RAMADAN : 0;
  const usual = PACES[pace].first + later;
  const landed = hasBed ? Math.max(usual, start.at < NIGHT_ENDS ? start.at + SLEEP : 0) : NIGHT_ENDS;
  const first = Math.max(start.at === undefined ? usual : landed, day === today ? now + GETTING_THERE : 0);
  const last = LAST[children ? 'children' : 'adults'] + later;
  return [Math.max(first, between[0]), Math.min(last, between[1])];
}

/** A new stop joins a day before a timed one or last, so a stop with no time stays straight after the one above it. */
function gapsOf(stops, setting, first) {
  const { start, end } = setting.frame;
  const home = { place: start.place ?? end.place ?? CENTRAL_DOHA };
  const gaps = [];
  let [from, leaves] = [home, start.at ?? 0];
  for (const stop of stops) {
    // A note is taken to happen at the place before it.
    const to = stop.place ? stop : from;
    if (stop.at !== undefined) gaps.push({ from, leaves, to, due: stop.at, isNote: !stop.place });
    const starts = stop.at ?? Math.max(first, leaves + legTo(from.place, to, setting).minutes);
    [from, leaves] = [to, Math.max(leaves, starts + stayOf(stop))];
  }
  gaps.push({ from, leaves, to: { place: end.place ?? home.place }, due: (end.by ?? Infinity) - MARGIN });
  // A gap leaves time for all that follows: a stop whose time is out of order, a flight, or a way made before a note.
  gaps.reduceRight((next, gap) => {
    const spare = next.due - next.leaves - legTo(next.from.place, next.to, setting).minutes;
    if (gap.isNote) gap.due += Math.min(0, spare);
    gap.due = Math.min(gap.due, next.due - legTo(gap.to.place, next.to, setting).minutes);
    return gap;
  });
  return gaps;
}

/** The meals that none of the day's own stops is. */
function mealsLeft(stops, meals) {
  const tables = stops.filter(({ place }) => place?.subcategory === 'restaurant');
  return meals
    .filter(({ from, to }) => !tables.some(({ at }) => at >= from - MEAL_REACH && at <= to + MEAL_REACH))
    .slice(tables.filter(({ at }) => at === undefined).length);
}

/** What is open to a made plan on a day that already has `stops`: `{hours, gaps, meals, effort, kinds}`. */
export function openingsOf(stops, setting, wishes, hasBed) {
  const hours = wakingHours(setting, wishes, hasBed);
  const visits = stops.filter(({ place }) => place && place.section !== 'eat');
  const tired = hasBed && setting.frame.start.at < NIGHT_ENDS;
  const effort = PACES[wishes.pace].effort * (tired ? TIRED : 1);
  return {
    hours,
    gaps: gapsOf(stops, setting, hours[0]).filter(
      ({ leaves, due }) => Math.min(due, hours[1]) - Math.max(leaves, hours[0]) >= SHORTEST_GAP,
    ),
    meals: mealsLeft(stops, mealsOf(setting.local, wishes.children)),
    effort: visits.reduce((left, stop) => left - effortOf(stayOf(stop)), effort),
    kinds: visits.map(({ place }) => place.subcategory),
  };
}
