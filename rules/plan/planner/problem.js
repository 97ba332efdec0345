// A trip as the search sees it: `{days, minutes, costs}`. `minutes[from][to]` is the travel time between two nodes,
// and `costs[from][to]` what that leg takes off a plan's score.
//
//   day      {day, gaps, effort, kinds, options}, from openings.js; a gap's `from` and `to` are nodes
//   option   a visit that the day could have: {place, node, worth, stay, effort, kind, most, starts, meal}.
//            A day takes `most` of a `kind`. `starts` are the spans in which it may begin
import { isOutdoors } from '../../calendar/localDay.js';
import { addDays } from '../../common/dates.js';
import { groupBy } from '../../common/groups.js';
import { AIRPORT } from '../bookings.js';
import { settingOf } from '../fixes.js';
import { learnLegs } from '../legs.js';
import { byPosition } from '../order.js';
import { goodSpans, roundUp, startsIn, within, without } from '../spans.js';
import { legTo, stopsOf } from '../stops.js';
import { tripDays } from '../trips.js';
import { effortOf, openingsOf } from './openings.js';
import { bestSights, nearbyTables } from './shortlist.js';
import { fameOf, kindOf, MOST_DAYS, PACES, visitMinutes } from './tastes.js';

/** A must-see outweighs any number of saved places, and a saved place any number of others. */
const WORTH = { mustSee: 100_000, saved: 2000, meal: 150, mealFame: 6, mealWithNoHotel: 80 };
/** Beyond its minutes: a car must be found and paid, neighbours belong together, and a meal is no way to end a meal. */
const COST = { car: 8, neighbours: -20, twoMeals: 45 };
/** A minute between two visits counts for more than one from or to the hotel, so that a day keeps to one part of town. */
const BETWEEN_VISITS = 2;
const NEIGHBOURS_KM = 0.7;
/** Added to each leg, for finding the door. */
const SLACK = 5;
/** In summer a made plan keeps the open air for before and after these. */
const TOO_HOT = { from: 8.5 * 60, to: 17.5 * 60 };
/** A stopover samples the sights, and takes a souq in the morning if need be. */
const STOPOVER = { longestStay: 90, souqsOpen: 9.5 * 60, souqsRest: { from: 12.5 * 60, to: 16 * 60 } };
/** Sights that are not businesses are also left alone for this long on each side of Friday's prayer. */
const FRIDAY_PRAYER = 60;

/** When a visit is both free of warnings and pleasant. */
function pleasantSpans(place, { setting: { local }, hours: [first, last], isStopover }) {
  const { hours, daylight } = kindOf(place);
  const { dhuhr, maghrib } = local.prayers;
  const outdoors = isOutdoors(place);
  let spans = within(goodSpans(place, local), first, last);
  if (place.section === 'eat') return spans;
  const isSouq = place.subcategory === 'souq';
  spans =
    isSouq && isStopover
      ? without(within(spans, STOPOVER.souqsOpen, hours[1]), STOPOVER.souqsRest)
      : within(spans, hours[0], daylight ? Math.min(hours[1], maghrib) : hours[1]);
  if (local.summer && outdoors) spans = without(spans, TOO_HOT);
  if (local.friday && !outdoors) spans = without(spans, { from: dhuhr - FRIDAY_PRAYER, to: dhuhr + FRIDAY_PRAYER });
  // Souqs sleep through the fast.
  return local.ramadan && isSouq ? within(spans, maghrib, last) : spans;
}

function optionsOf({ place, node, worth, wanted }, day, pace) {
  const spans = pleasantSpans(place, day);
  if (place.subcategory === 'restaurant')
    return day.meals.map(({ meal, from, to, stay }) => {
      const starts = startsIn(within(spans, from, to + stay), stay);
      const more = day.isStopover ? WORTH.mealWithNoHotel : 0;
      return { place, node, worth: worth + more, stay, effort: 0, kind: meal, most: 1, starts, meal };
    });
  const usual = visitMinutes(place);
  const canSample = day.isStopover && usual <= 2 * STOPOVER.longestStay;
  const stay = roundUp(canSample ? Math.min(usual, STOPOVER.longestStay) : usual);
  const effort = Math.min(effortOf(stay), PACES[pace].effort);
  const most = wanted ? Infinity : kindOf(place).most;
  return [{ place, node, worth, stay, effort, kind: place.subcategory, most, starts: startsIn(spans, stay) }];
}

/** `[{place, worth, wanted}]`: what is asked for by name, then the best of the rest, then where to eat. */
function candidatesOf(wishes, bases, days) {
  const { places, items, must_see, leave_out } = wishes;
  const taken = new Set([...leave_out, ...items.filter(({ day }) => day).map(({ place_id }) => place_id)]);
  const asked = new Map([
    ...items.filter(({ day }) => !day).map(({ place_id }) => [place_id, WORTH.saved]),
    ...must_see.map((id) => [id, WORTH.mustSee]),
  ]);
  const open = places.filter((place) => place.active !== false && !taken.has(place.id));
  const others = open.filter(({ id }) => !asked.has(id));
  const sights = [
    ...open.filter(({ id }) => asked.has(id)).map((place) => ({ place, worth: asked.get(place.id), wanted: true })),
    ...bestSights(others, wishes, bases, days),
  ];
  const tables = nearbyTables(others, [...bases, ...sights.map(({ place }) => place)], days);
  return [...sights, ...tables.map((place) => ({ place, worth: WORTH.meal + WORTH.mealFame * fameOf(place) }))];
}

function daysOf(wishes, travel) {
  const { places, items, start_date, end_date, base, flights, holidays, today = start_date } = wishes;
  const check_out = end_date > start_date ? end_date : addDays(end_date, 1);
  const stays =
    wishes.stays.length || !base
      ? wishes.stays
      : [{ id: '', lat: base.lat, lng: base.lng, check_in: start_date, check_out }];
  const byId = new Map(places.map((place) => [place.id, place]));
  const byDay = groupBy(items, ({ day }) => day);
  return tripDays(wishes)
    .filter((day) => day >= today && (wishes.days?.includes(day) ?? true))
    .map((day) => settingOf(day, { bookings: { flights, stays }, holidays, travel }))
    .filter(({ frame }) => !frame.away)
    .map((setting) => {
      const { start, end } = setting.frame;
      const stops = stopsOf([...(byDay.get(setting.day) ?? [])].sort(byPosition), byId);
      const isStopover = start.place === AIRPORT && end.place === AIRPORT;
      return { setting, isStopover, ...openingsOf(stops, setting, wishes, !isStopover) };
    })
    .filter(({ gaps, meals, effort }) => gaps.length > 0 && (meals.length > 0 || effort > 0))
    .slice(0, MOST_DAYS);
}

function costOf({ from, to, mode, km, minutes }) {
  const meals = (from.section === 'eat') + (to.section === 'eat');
  const visits = 'section' in from && 'section' in to;
  const neighbours = visits && !meals && km <= NEIGHBOURS_KM;
  const company = meals === 2 ? COST.twoMeals : neighbours ? COST.neighbours : 0;
  return minutes * (visits ? BETWEEN_VISITS : 1) + company + (mode === 'drive' ? COST.car : 0);
}

/** `wishes` are those of `planTrip`, with its defaults filled in. */
export function problemOf(wishes) {
  const travel = { streets: wishes.streets, timetable: wishes.timetable };
  const days = daysOf(wishes, travel);
  if (!days.length) return { days, minutes: [], costs: [] };

  const nodes = [];
  const known = new Map();
  function nodeOf(stop) {
    const key = stop.item?.id ?? `${stop.place.lat} ${stop.place.lng}`;
    if (!known.has(key)) known.set(key, nodes.push(stop) - 1);
    return known.get(key);
  }
  const gaps = days.map((day) => day.gaps.map((gap) => ({ ...gap, from: nodeOf(gap.from), to: nodeOf(gap.to) })));
  const bases = nodes.map(({ place }) => place);
  const candidates = candidatesOf(wishes, bases, days.length).map((candidate) => ({
    ...candidate,
    node: nodes.push({ place: candidate.place }) - 1,
  }));

  learnLegs(
    nodes.map(({ place }) => place),
    travel,
  );
  // One of the trip's own stops is reached on its day, by its mode. Any other leg allows for walking, the slower way.
  const legs = nodes.map((from) => nodes.map((to) => legTo(from.place, to, { day: to.item?.day, travel })));
  return {
    minutes: legs.map((row) => row.map(({ minutes }) => minutes + SLACK)),
    costs: legs.map((row) => row.map(costOf)),
    days: days.map((day, index) => ({
      day: day.setting.day,
      gaps: gaps[index],
      effort: day.effort,
      kinds: day.kinds,
      options: candidates
        .flatMap((candidate) => optionsOf(candidate, day, wishes.pace))
        .filter(({ starts }) => starts.length)
        .sort((a, b) => b.worth - a.worth || a.node - b.node),
    })),
  };
}
