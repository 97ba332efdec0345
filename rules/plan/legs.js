// The time that it takes to get from one point to another. The timeline, its warnings, Tidy and made plans all ask here.
import { isSummer } from '../calendar/seasons.js';
import { qatarInstant } from '../common/dates.js';
import { distanceKm } from '../common/geo.js';
import { kept } from '../common/groups.js';
import { streetRoute } from '../streets/route.js';
import { streetTimes } from '../streets/times.js';
import { planRoute } from '../transit/planner.js';
import { walkBetween } from '../transit/walking.js';

/** In a straight line, and as it is walked. */
const LONGEST_WALK = { usual: { km: 1, minutes: 18 }, summer: { km: 0.4, minutes: 7 } };
/** Streets are about this much longer than the straight line. */
const DETOUR = 1.3;
const TOWN_KM = 15;
const SPEED = { town: 35, highway: 80 };
export const PICK_UP_MINUTES = 5;
/** A journey's time is taken at this hour, so that it does not change as a day is put in another order. */
export const USUAL_HOUR = 15 * 60;
const LONGEST_WAIT = 30;
/** The metro is the better way while it is no more than this slower than a car. */
const WORTH_THE_METRO = 10;

function estimatedDrive(km) {
  const road = km * DETOUR;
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

const driveOf = (streets, from, to) =>
  answer(streets, 'route', from, to, () => {
    const { metres, seconds } = streetRoute(streets, from, to, 'drive');
    return { metres, seconds };
  });

function onRoads(from, to, km, mode, { streets }) {
  if (mode === 'walk') return { from, to, mode, km, minutes: walkBetween(from, to, streets).seconds / 60 };
  const seconds = streets && answer(streets, mode, from, to, () => driveOf(streets, from, to).seconds);
  const minutes = typeof seconds === 'number' ? Math.ceil(seconds / 60) + PICK_UP_MINUTES : estimatedDrive(km);
  return { from, to, mode, km, minutes };
}

/** The time on the road alone, with no wait for a car. */
export const drivingMinutes = (from, to, travel) =>
  onRoads(from, to, distanceKm(from, to), 'drive', travel).minutes - PICK_UP_MINUTES;

/** One object for each timetable with each pack of streets, to keep their answers under. */
const pairOf = kept(() => kept(() => ({}), new WeakMap()), new WeakMap());

const journeyAt = ({ timetable, streets }, from, to, day, minutes) =>
  answer(streets ? pairOf(timetable)(streets) : timetable, `${day} ${minutes}`, from, to, () => {
    const at = qatarInstant(day, minutes);
    const { steps = [], wait, minutes: aboard } = planRoute(timetable, from, to, at, { streets });
    return steps.some(({ kind }) => kind === 'ride') && wait <= LONGEST_WAIT ? { minutes: wait + aboard } : undefined;
  });

/** `stopped` marks a journey that does not run for someone who must be there `by` then. */
function byTransit(from, to, km, travel, { day, by }) {
  const usual = travel.timetable && day && journeyAt(travel, from, to, day, USUAL_HOUR);
  if (!usual) return undefined;
  const stopped = by !== undefined && !journeyAt(travel, from, to, day, by - usual.minutes);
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
  const longestWalk = LONGEST_WALK[summer ? 'summer' : 'usual'];
  const walk = km <= longestWalk.km && onRoads(from, to, km, 'walk', travel);
  if (walk && walk.minutes <= longestWalk.minutes) return walk;
  const drive = onRoads(from, to, km, 'drive', travel);
  const transit = spare > 0 && !summer && byTransit(from, to, km, travel, { day, by });
  const suits = transit && !transit.stopped && transit.minutes <= Math.min(spare, drive.minutes + WORTH_THE_METRO);
  return suits ? transit : drive;
}

/** What Tidy shortens: minutes where the streets are known, and kilometres where minutes would be a guess. */
export const lengthOfLeg = (leg, travel) => (travel?.streets ? leg.minutes : leg.km);

/** A leg's length along the streets, or in a straight line where they are not known. */
export function roadKm({ from, to, mode, km }, { streets }) {
  if (mode === 'walk') return walkBetween(from, to, streets).km;
  const metres = streets && mode === 'drive' ? driveOf(streets, from, to).metres : undefined;
  return metres === undefined ? km : metres / 1000;
}
