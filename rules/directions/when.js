// When a journey is wanted, as a screen's parameters: `{when: 'leave' | 'arrive', day, time}`. With no `when`, it is now.
import { isDate, isTime, qatarDate, qatarInstant, qatarMinutes, toMinutes, toTime } from '../common/dates.js';
import { USUAL_HOUR } from '../plan/legs.js';

export const whenAt = (when, at) => ({ when, day: qatarDate(at), time: toTime(qatarMinutes(at)) });

/** `{at, arriveBy}`, or null while the day or the time is missing. */
export function readWhen({ when, day, time }, now) {
  if (when !== 'leave' && when !== 'arrive') return { at: now, arriveBy: false };
  return isDate(day) && isTime(time) ? { at: qatarInstant(day, toMinutes(time)), arriveBy: when === 'arrive' } : null;
}

/** For a plan's leg to a stop on `day`, which has a `time`, or else is reached at the `earliest` minute if that is known. */
export function whenOfLeg({ minutes }, { day, time, earliest }, now) {
  if (time) return { when: 'arrive', day, time };
  if (day === qatarDate(now)) return {};
  return whenAt('leave', qatarInstant(day, Number.isFinite(earliest) ? earliest - minutes : USUAL_HOUR));
}
