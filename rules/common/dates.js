// Dates are YYYY-MM-DD strings and times HH:MM, both in Qatar time. Qatar has no summer time, and
// Hermes has no named zones, so the offset is a constant.
const MINUTE = 60_000;
const DAY = 86_400_000;
const QATAR_OFFSET = 180 * MINUTE;

export const MINUTES_PER_DAY = 1440;
export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

const midnight = (date) => Date.parse(`${date}T00:00:00Z`);
const dateAt = (ms) => new Date(ms).toISOString().slice(0, 10);
const twoDigits = (number) => String(number).padStart(2, '0');

export function isDate(text) {
  if (typeof text !== 'string' || !/^(19|20|21)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  const [year, month, day] = text.split('-').map(Number);
  return dateAt(Date.UTC(year, month - 1, day)) === text;
}

export const isTime = (text) => typeof text === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
export const qatarDate = (at) => dateAt(at.getTime() + QATAR_OFFSET);
export const qatarMinutes = (at) => Math.floor(((at.getTime() + QATAR_OFFSET) % DAY) / MINUTE);
export const qatarInstant = (date, minutes = 0) => new Date(midnight(date) + minutes * MINUTE - QATAR_OFFSET);
export const addDays = (date, days) => dateAt(midnight(date) + days * DAY);
export const daysBetween = (from, to) => Math.round((midnight(to) - midnight(from)) / DAY);
export const weekdayOf = (date) => WEEKDAYS[new Date(midnight(date)).getUTCDay()];
export const toMinutes = (time) => Number(time.slice(0, -3)) * 60 + Number(time.slice(-2));

/** Minutes after midnight as a clock shows them: 1480 is 00:40. */
export const toTime = (minutes) => `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;

/** Calendar months, clamped to the month's end. */
export function addMonths(date, months) {
  const [year, month, day] = date.split('-').map(Number);
  const lastDay = new Date(Date.UTC(year, month + months, 0)).getUTCDate();
  return dateAt(Date.UTC(year, month - 1 + months, Math.min(day, lastDay)));
}
