// Dates, times, distances and sums as people read them, in the current language and in Qatar time. Digits are
// Western in both languages, as on Qatar's signs and price lists.
import { inLanguage } from '@visitor-companion/rules/common/text.js';
import { qatarDate, qatarMinutes, toTime, weekdayOf } from '@visitor-companion/rules/common/dates.js';
import { coordinatesOf } from '@visitor-companion/rules/common/geo.js';
import { i18n, t } from './index';

const listed = (key, index) => t(key).split(',')[index];

/** Keeps a phone number, a code, a range or a pair of numbers left to right in Arabic. A style does so only on iOS. */
export const leftToRight = (text) => (i18n.language === 'ar' ? `\u2066${text}\u2069` : text);

/** A record's field in the current language: `localised(place, 'name')`. */
export const localised = (record, field) => inLanguage(record, field, i18n.language);

/** One end of a ride or route: its name, or else its coordinates. */
export const formatEnd = (end) => end.name || leftToRight(coordinatesOf(end));

/** 10 Sep */
export const formatDayAndMonth = (date) =>
  `${Number(date.slice(8))} ${listed('format.shortMonths', date.slice(5, 7) - 1)}`;
/** 10 September 2027 */
export const formatDate = (date) =>
  `${Number(date.slice(8))} ${listed('format.months', date.slice(5, 7) - 1)} ${date.slice(0, 4)}`;
/** From `'wed'`: Wednesday, or Wed. */
export const formatWeekday = (weekday, { short } = {}) =>
  short ? t(`format.shortWeekdays.${weekday}`) : t(`format.weekdays.${weekday}`);
/** Wed 10 Mar */
export const formatDay = (date) => `${formatWeekday(weekdayOf(date), { short: true })} ${formatDayAndMonth(date)}`;

/** 10 September 2027, 14:05, from a Date or an ISO instant. */
export function formatInstant(instant) {
  const at = new Date(instant);
  return t('format.dateAndTime', { date: formatDate(qatarDate(at)), time: toTime(qatarMinutes(at)) });
}

/** 3 hours ago */
export function formatAge(instant, now = new Date(), lng = i18n.language) {
  const minutes = Math.floor((now - new Date(instant)) / 60_000);
  if (minutes < 1) return t('format.justNow', { lng });
  if (minutes < 60) return t('format.minutesAgo', { lng, count: minutes });
  return minutes < 1440
    ? t('format.hoursAgo', { lng, count: Math.floor(minutes / 60) })
    : t('format.daysAgo', { lng, count: Math.floor(minutes / 1440) });
}

export function formatMinutes(total) {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [hours > 0 && t('format.hours', { hours }), (minutes > 0 || !hours) && t('format.minutes', { minutes })]
    .filter(Boolean)
    .join(' ');
}

export const formatDays = (count) => t('format.days', { count });
export const formatKm = (km) => t('format.km', { km: km < 100 ? km.toFixed(1) : Math.round(km) });

/** 12,500.00, from decimal text. */
export const formatAmount = (amount) =>
  String(amount).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));

/** 1,364.00 QAR, from decimal text. */
export const formatQar = (amount) => t('format.qar', { amount: formatAmount(amount) });
