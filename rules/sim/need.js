// How many days and how much data a visitor needs. The rates are assumptions, which the app shows beside the result.
import { daysBetween } from '../common/dates.js';
import { MAX_TRIP_DAYS } from '../plan/schemas.js';

const USUAL_DAYS = 7;
export const NEED_LIMITS = {
  days: { min: 1, max: MAX_TRIP_DAYS },
  gb: { min: 0, max: 2000 },
  minutes: { min: 0, max: 5000 },
};

export const MB_PER_DAY = { light: 300, regular: 800, heavy: 2000 };
export const MB_PER_HOUR = { maps: 20, social: 300, calls: 500, streaming: 1000 };
/** Messages, mail and updates, on top of the hours. */
export const BACKGROUND_MB_PER_DAY = 100;

export const mbPerDayOf = (hours) =>
  Object.entries(MB_PER_HOUR).reduce((sum, [activity, mb]) => sum + mb * (hours[activity] ?? 0), BACKGROUND_MB_PER_DAY);

/** Rounded up to a tenth of a GB. */
export const gbFor = (days, mbPerDay) => Math.min(Math.ceil((days * mbPerDay) / 100) / 10, NEED_LIMITS.gb.max);

/**
 * What is left of the stay, from the trip, the permit application or else the dates given at the first launch:
 * `{source, firstDay, lastDay, days, arrived}`. With none, or only past ones, it is a week with no `source`.
 */
export function stayAhead({ trip, permit, visit }, today) {
  const stay = [
    { source: 'trip', from: trip?.start_date, to: trip?.end_date },
    { source: 'permit', from: permit?.arrival_date, to: permit?.departure_date },
    { source: 'visit', from: visit?.start_date, to: visit?.end_date },
  ].find(({ from, to }) => from && to && from <= to && today <= to);
  if (!stay) return { days: USUAL_DAYS, arrived: false };
  const arrived = stay.from <= today;
  const firstDay = arrived ? today : stay.from;
  return {
    source: stay.source,
    firstDay,
    lastDay: stay.to,
    arrived,
    days: Math.min(daysBetween(firstDay, stay.to) + 1, MAX_TRIP_DAYS),
  };
}
