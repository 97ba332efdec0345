import { landmarkFor } from '@visitor-companion/rules/emergency/position.js';
import { addressOf } from '@visitor-companion/rules/plan/bookings.js';
import { useMemo } from 'react';
import { useCurrentStay } from '#hooks/useBookings';
import { useGuide } from '#hooks/useGuide';
import { useLiveLocation } from '#hooks/useLocation';
import { usePermit } from '#hooks/usePermit';

/** What `useLiveLocation` gives, with the `landmark` to describe the fix by and the address of the `stay`. */
export function useWhereabouts() {
  const location = useLiveLocation();
  const { fix } = location;
  const places = useGuide('places').items;
  const { permit } = usePermit();
  const stay = useCurrentStay();
  const landmark = useMemo(() => (fix ? landmarkFor(places, fix) : undefined), [places, fix]);
  return { ...location, landmark, stay: stay ? addressOf(stay) : permit?.stay_address };
}
