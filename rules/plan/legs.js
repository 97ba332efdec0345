// The time that it takes to get from one point to another. The timeline, its warnings, Tidy and made plans all ask here.
import { isSummer } from '../calendar/seasons.js';
import { qatarInstant } from '../common/dates.js';
import { distanceKm } from '../common/geo.js';
import { kept } from '../common/groups.js';
import { streetRoute } from '../streets/route.js';
import { streetTimes } from '../streets/times.js';
import { planRoute } from '../transit/planner.js';

const LONGEST_WALK_KM = { usual: 1, summer: 0.4 };
/** Streets are about this much longer than the straight line. */
const DETOUR = 1.3;
const TOWN_KM = 15;
const SPEED = { walk: 4.5, town: 35, highway: 80 };
const PICK_UP_MINUTES = 5;
/** A journey's time is taken at this hour, so that it does not change as a day is put in another order. */
const USUAL_HOUR = 15 * 60;
const LONGEST_WAIT = 30;
/** The metro is the better way while it is no more than this slower than a car. */
const WORTH_THE_METRO = 10;

function estimate(km, mode) {
  const road = km * DETOUR;
  if (mode === 'walk') return Math.ceil((60 * road) / SPEED.walk);
  const inTown = Math.min(road, TOWN_KM);
  return PICK_UP_MINUTES + Math.ceil(60 * (inTown / SPEED.town + (road - inTown) / SPEED.highway));
}

const keyOf = kept(({ lat, lng }) => `${lat} ${lng}`, new WeakMap());
/** Answers are kept for as long as the streets or the timetable that gave them, under a `question` and a first point. */
const answersOf = kept(() => kept(() => kept(() => new Map())), new WeakMap());
const answersFrom = (source, question, from) => answersOf(source)(question)(keyOf(from));

function answer(source, question, from, to, work) {
  const answers = answersFrom(source, question, from);
  if (!answers.has(keyOf(to))) answers.set(keyOf(to), work());
  return answers.get(keyOf(to));
}

/** Works out the drives between all of `points` at once, which is far quicker than one at a time. */
export function learnLegs(points, { streets } = {}) {
  if (!streets || points.every((from) => points.every((to) => answersFrom(streets, 'drive', from).has(keyOf(to)))))
    return;
  streetTimes(streets, points, 'drive').forEach((row, from) => {
    const answers = answersFrom(streets, 'drive', points[from]);
    row.forEach((seconds, to) => answers.set(keyOf(points[to]), seconds));
  });
}

const routeOf = (streets, from, to, mode) =>
  answer(streets, `route ${mode}`, from, to, () => {
    const { metres, seconds } = streetRoute(streets, from, to, mode);
    return { metres, seconds };
  });

function onRoads(from, to, km, mode, { streets }) {
  const seconds = streets && answer(streets, mode, from, to, () => routeOf(streets, from, to, mode).seconds);
  const minutes =
    typeof seconds === 'number'
      ? Math.ceil(seconds / 60) + (mode === 'drive' ? PICK_UP_MINUTES : 0)
      : estimate(km, mode);
  return { from, to, mode, km, minutes };
}

const journeyAt = (timetable, from, to, day, minutes) =>
  answer(timetable, `${day} ${minutes}`, from, to, () => {
    const { steps = [], wait, minutes: aboard } = planRoute(timetable, from, to, qatarInstant(day, minutes));
    return steps.some(({ kind }) => kind === 'ride') && wait <= LONGEST_WAIT ? { minutes: wait + aboard } : undefined;
  });

/** `stopped` marks a journey that does not run for someone who must be there `by` then. */
function byTransit(from, to, km, { timetable }, { day, by }) {
  const usual = timetable && day && journeyAt(timetable, from, to, day, USUAL_HOUR);
  if (!usual) return undefined;
  const stopped = by !== undefined && !journeyAt(timetable, from, to, day, by - usual.minutes);
  return { from, to, mode: 'transit', km, ...usual, stopped };
}

/**
 * `{from, to, mode, km, minutes}`, where `km` is the straight line. `travel` is `{streets, timetable}`; what it lacks is estimated from the straight line.
 * With no `mode`, or one that cannot be had, a short way is walked and a long one driven, or taken by transit where
 * that is about as quick and fits in the `spare` minutes. `by` is the time of arrival on `day`, if it is known.
 */
export function legBetween(from, to, travel = {}, { mode, day, by, spare = 0 } = {}) {
  const km = distanceKm(from, to);
  const chosen =
    mode === 'transit' ? byTransit(from, to, km, travel, { day, by }) : mode && onRoads(from, to, km, mode, travel);
  if (chosen) return chosen;

  const summer = day && isSummer(day);
  const longestWalk = LONGEST_WALK_KM[summer ? 'summer' : 'usual'];
  const walk = km <= longestWalk && onRoads(from, to, km, 'walk', travel);
  if (walk && walk.minutes <= estimate(longestWalk, 'walk')) return walk;
  const drive = onRoads(from, to, km, 'drive', travel);
  const transit = spare > 0 && !summer && byTransit(from, to, km, travel, { day, by });
  const suits = transit && !transit.stopped && transit.minutes <= Math.min(spare, drive.minutes + WORTH_THE_METRO);
  return suits ? transit : drive;
}

/** What Tidy shortens: minutes where the streets are known, and kilometres where minutes would be a guess. */
export const lengthOfLeg = (leg, travel) => (travel?.streets ? leg.minutes : leg.km);

/** A leg's length along the streets, or in a straight line where they are not known. */
export function roadKm({ from, to, mode, km }, { streets }) {
  const metres = streets && mode !== 'transit' ? routeOf(streets, from, to, mode).metres : undefined;
  return metres === undefined ? km : metres / 1000;
}
