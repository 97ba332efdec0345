import { daysBetween } from '@visitor-companion/rules/common/dates.js';
import { useText } from '#hooks/useText';
import { useVisit } from './useVisit';

/** Home's headline: before the visit, during it, or for a while after it. */
export function useGreeting() {
  const t = useText();
  const { visit, phase, today } = useVisit();
  if (phase === 'before') return t('home.countdown', { count: daysBetween(today, visit.start_date) });
  if (phase === 'after') return t('home.farewell');
  return t(visit.end_date === today && visit.start_date !== today ? 'home.lastDay' : 'home.greeting');
}
