// Times in a timetable are seconds after the midnight that starts a service day, and may pass 24 hours.
import { qatarDate, qatarMinutes, toTime, WEEKDAYS, weekdayOf } from '../common/dates.js';

export const SECONDS_PER_DAY = 86_400;
/** A day of the week is its index here. */
export const DAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
export const WORKING_DAYS = [0, 1, 2, 3, 4];
export const [FRIDAY, SATURDAY] = [5, 6];

/** A service that leaves in this minute has not left yet. */
export const secondsOf = (at) => qatarMinutes(at) * 60;
export const minutesOf = (seconds) => Math.floor(seconds / 60);
export const clockOf = (seconds) => toTime(minutesOf(seconds));

/** The service days that can run from `at`, each with the `shift` that puts its times on today's clock. */
export function serviceDays(at, tomorrow) {
  const today = WEEKDAYS.indexOf(weekdayOf(qatarDate(at)));
  return (tomorrow ? [-1, 0, 1] : [-1, 0]).map((days) => ({
    day: (today + days + 7) % 7,
    shift: days * SECONDS_PER_DAY,
  }));
}
