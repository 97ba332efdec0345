// The time that it takes to get from one point to another. The timeline, its warnings, Tidy and made plans all ask here.
import { isSummer } from '../calendar/seasons.js';
import { qatarInstant } from '../common/dates.js';
import { distanceKm } from '../common/geo.js';
import { kept } from '../common/groups.js';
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

const keyOf = (from, to, mode) => `${mode} ${from.lat} ${from.lng} ${to.lat} ${to.lng}`;
const answersOf = kept(() => new Map(), new WeakMap());

function onRoads(from, to, km, mode) {
  return { from, to, mode, km, minutes: estimate(km, mode) };
}

export function learnLegs() {}

function journeyAt(timetable, from, to, day, minutes) {
  const answers = answersOf(timetable);
  const key = keyOf(from, to, `${day} ${minutes}`);
  if (!answers.has(key)) {
    const journey = planRoute(timetable, from, to, qatarInstant(day, minutes));
    const lines = journey.steps?.filter(({ kind }) => kind === 'ride').map(({ line_id }) => line_id);
    const runs = lines?.length > 0 && journey.wait <= LONGEST_WAIT;
    answers.set(key, runs ? { lines, minutes: journey.wait + journey.minutes } : undefined);
  }
  return answers.get(key);
}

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

  const longestWalk = LONGEST_WALK_KM[day && isSummer(day) ? 'summer' : 'usual'];
  const walk = km <= longestWalk && onRoads(from, to, km, 'walk', travel);
  if (walk && walk.minutes <= estimate(longestWalk, 'walk')) return walk;
  const drive = onRoads(from, to, km, 'drive', travel);
  const transit = spare > 0 && !(day && isSummer(day)) && byTransit(from, to, km, travel, { day, by });
  const suits = transit && !transit.stopped && transit.minutes <= Math.min(spare, drive.minutes + WORTH_THE_METRO);
  return suits ? transit : drive;
}

/** What Tidy shortens: minutes where the streets are known, and kilometres where minutes would be a guess. */
export const lengthOfLeg = (leg, travel) => (travel?.streets ? leg.minutes : leg.km);

export const roadKm = (leg) => leg.km;
