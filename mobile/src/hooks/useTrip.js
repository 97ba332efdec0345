import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { byStart, currentTrip } from '@visitor-companion/rules/plan/trips.js';
import { useMemo } from 'react';
import { useNow } from './useNow';
import { useRecords } from './useRecords';

/** `trip` is the one under way or else the next, if any; `trips` are all of them, earliest first. */
export function useTrip() {
  const { items, loading } = useRecords('trips');
  const today = qatarDate(useNow());
  const trips = useMemo(() => [...items].sort(byStart), [items]);
  return { trip: currentTrip(trips, today), trips, today, loading };
}
