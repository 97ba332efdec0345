import { weekdayOf } from '@visitor-companion/rules/common/dates.js';
import { wordsOf } from '@visitor-companion/rules/plan/days.js';
import { i18n, t } from '#i18n';
import { formatDate, formatDayAndMonth, formatDays, formatWeekday } from '#i18n/format';

export function itemWords(item, place) {
  const { title, detail } = wordsOf(item, place, i18n.language);
  return { title: title || t('plan.untitled'), detail };
}

/** 10 Mar – 14 Mar 2027 */
export function formatTrip({ start_date: start, end_date: end }) {
  const withYear = (date) => `${formatDayAndMonth(date)} ${date.slice(0, 4)}`;
  if (start === end) return withYear(start);
  return `${start.slice(0, 4) === end.slice(0, 4) ? formatDayAndMonth(start) : withYear(start)} – ${withYear(end)}`;
}

/** Thursday 11 March 2027 */
export const formatFullDay = (day) => `${formatWeekday(weekdayOf(day))} ${formatDate(day)}`;

export const formatStops = (count) => (count ? t('plan.stops', { count }) : t('plan.noStops'));

export const formatShift = (days) =>
  `${t(days > 0 ? 'plan.shift.later' : 'plan.shift.earlier', { days: formatDays(Math.abs(days)) })} ${t('plan.shift.fixedStay')}`;

/** A trip's name, or else its dates. */
export const tripTitle = (trip) => trip.name || formatTrip(trip);

export const memberName = ({ name }) => name || t('together.someone');

/** Who else is on a trip. Undefined for one that is not shared. */
export function companionWords({ members = [] }, userId) {
  const names = members.filter((member) => member.user_id !== userId).map(memberName);
  return names.length
    ? t('together.sharedWith', { names: names.join(i18n.language === 'ar' ? '، ' : ', ') })
    : undefined;
}

/** Who last changed a record of a shared trip, where it was somebody else. */
export function authorWords({ members = [] }, { added_by, changed_by, waiting }, userId) {
  const author = !waiting && changed_by !== userId && members.find((member) => member.user_id === changed_by);
  if (!author) return undefined;
  return t(added_by === changed_by ? 'together.addedBy' : 'together.changedBy', { name: memberName(author) });
}
