import { daysBetween } from '@visitor-companion/rules/common/dates.js';
import { useGuestVisit } from '#hooks/useGuestVisit';
import { useText } from '#hooks/useText';
import { useTrip } from '#hooks/useTrip';

const DAYS_OF_FAREWELL = 30;

/** Home's headline: before the visit, during it, or for a while after it. */
export function useGreeting() {
  const t = useText();
  const { trip, trips, today } = useTrip();
  const said = useGuestVisit();
  const { start_date, end_date } = trip ?? ((said.end_date ?? said.start_date) >= today ? said : trips.at(-1)) ?? said;
  if (start_date > today) return t('home.countdown', { count: daysBetween(today, start_date) });
  if (end_date === today && start_date !== today) return t('home.lastDay');
  if (end_date < today && daysBetween(end_date, today) <= DAYS_OF_FAREWELL) return t('home.farewell');
  return t('home.greeting');
}
