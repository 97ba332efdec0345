import { daysBetween } from '@visitor-companion/rules/common/dates.js';
import { useGuestVisit } from '#hooks/useGuestVisit';
import { useTrip } from '#hooks/useTrip';

const DAYS_OF_FAREWELL = 30;

function phaseOf({ start_date, end_date }, today) {
  if (!start_date) return undefined;
  if (start_date > today) return 'before';
  if (end_date >= today) return 'during';
  return daysBetween(end_date, today) <= DAYS_OF_FAREWELL ? 'after' : undefined;
}

/**
 * The visit that Home is about: `{visit, phase, today}`. `visit` is a trip, or with no `id` the dates given at the
 * first launch. `phase` is 'before', 'during', for a while 'after', or undefined.
 */
export function useVisit() {
  const { trip, trips, today } = useTrip();
  const { start_date, end_date } = useGuestVisit();
  const said = { start_date, end_date: end_date ?? start_date };
  const visit = trip ?? (said.end_date >= today ? said : trips.at(-1)) ?? said;
  return { visit, phase: phaseOf(visit, today), today };
}
