import { qatarDate, qatarMinutes } from '@visitor-companion/rules/common/dates.js';
import { roundUp } from '@visitor-companion/rules/plan/spans.js';
import { useMemo } from 'react';
import { useBookings } from './useBookings';
import { useGuide } from './useGuide';
import { useNow } from './useNow';
import { useTravel } from './useTravel';

/** All that a trip's warnings and fixes depend on: the `context` of rules/plan/warnings.js. */
export function usePlanContext(trip) {
  const at = useNow();
  const [today, now] = [qatarDate(at), roundUp(qatarMinutes(at) + 1)];
  const { items: holidays } = useGuide('holidays');
  const bookings = useBookings(trip?.id);
  const travel = useTravel();
  return useMemo(
    () => ({ trip, today, now, holidays, bookings, travel }),
    [trip, today, now, holidays, bookings, travel],
  );
}
