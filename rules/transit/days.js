// Times in a timetable are seconds after the midnight that starts a service day, and may pass 24 hours.
import { addDays, qatarDate, qatarMinutes, toTime, weekdayOf } from '../common/dates.js';

export const SECONDS_PER_DAY = 86_400;
export const DAY_TYPES = ['weekday', 'friday', 'saturday'];

const WEEKEND = { fri: 'friday', sat: 'saturday' };

export const dayTypeOf = (date) => WEEKEND[weekdayOf(date)] ?? 'weekday';

/** A service that leaves in this minute has not left yet. */
export const secondsOf = (at) => qatarMinutes(at) * 60;
export const minutesOf = (seconds) => Math.floor(seconds / 60);
export const clockOf = (seconds) => toTime(minutesOf(seconds));

/** The service days that can run from `at`, each with the `shift` that puts its times on today's clock. */
export function serviceDays(at, tomorrow) {
  const today = qatarDate(at);
  return (tomorrow ? [-1, 0, 1] : [-1, 0]).map((days) => ({
    type: dayTypeOf(addDays(today, days)),
    shift: days * SECONDS_PER_DAY,
  }));
}
