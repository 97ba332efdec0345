import { addDays, MINUTES_PER_DAY, toTime } from '@visitor-companion/rules/common/dates.js';
import { landsInQatar, leavesQatar } from '@visitor-companion/rules/plan/bookings.js';
import { t } from '#i18n';
import { formatDay, leftToRight } from '#i18n/format';

/** QR16 · LHR → DOH */
export function formatFlight({ number, from_airport: from, to_airport: to }) {
  const route = from && to ? leftToRight(`${from} → ${to}`) : undefined;
  const end = from ? t('bookings.flight.fromOnly', { from }) : to && t('bookings.flight.toOnly', { to });
  return [number, route ?? end].filter(Boolean).join(' · ') || t('bookings.flight.untitled');
}

export const flightIcon = (flight) =>
  landsInQatar(flight) ? 'airplane-landing' : leavesQatar(flight) ? 'airplane-takeoff' : 'airplane';

/** Wed 17 Feb · 16:50, of whichever is known. */
export const formatWhen = (day, time) => [day && formatDay(day), time].filter(Boolean).join(' · ');

/** A time as read on `day`: with its own date, `on`, if that is another. */
export const formatTimeOn = (day, on, time) => (on === day ? time : `${time} (${formatDay(on)})`);

/** The same for minutes from the midnight that begins `day`. */
export function formatClock(day, minutes) {
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  return formatTimeOn(day, addDays(day, days), toTime(minutes - days * MINUTES_PER_DAY));
}

export const formatNights = (stay) => `${formatDay(stay.check_in)} – ${formatDay(stay.check_out)}`;

/** When to leave for the `airport` of `restOfDay`, or with nowhere to leave from, when to be there. */
export const formatLeaving = ({ from, leaveAt }, day) =>
  t(from ? 'bookings.day.leave' : 'bookings.day.beThere', { time: formatClock(day, leaveAt) });
