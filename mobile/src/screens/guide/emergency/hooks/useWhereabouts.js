import { landmarkFor } from '@visitor-companion/rules/emergency/position.js';
import { addressOf } from '@visitor-companion/rules/plan/bookings.js';
import { whereAmI } from '@visitor-companion/rules/streets/whereAmI.js';
import { useMemo } from 'react';
import { useCurrentStay } from '#hooks/useBookings';
import { useGuide } from '#hooks/useGuide';
import { useLiveLocation } from '#hooks/useLocation';
import { usePermit } from '#hooks/usePermit';
import { useStreets } from '#hooks/useStreets';
import { usePlates } from './usePlates';

/** A rougher fix could name the wrong street. */
const STREET_METRES = 100;

function roadAt(streets, fix) {
  const road = whereAmI(streets, fix);
  return fix.accuracy > STREET_METRES ? { ...road, street_en: null, street_ar: null } : road;
}

/**
 * What `useLiveLocation` gives, with what to describe the fix by: the `road` from `whereAmI`, a `landmark`, and the
 * `plates` from `usePlates`. `stay` is the address of the stay.
 */
export function useWhereabouts() {
  const location = useLiveLocation();
  const { fix } = location;
  const places = useGuide('places').items;
  const streets = useStreets();
  const { permit } = usePermit();
  const stay = useCurrentStay();
  const plates = usePlates(stay, fix);
  const landmark = useMemo(() => (fix ? landmarkFor(places, fix) : undefined), [places, fix]);
  const road = useMemo(() => (fix && streets ? roadAt(streets, fix) : undefined), [streets, fix]);
  return {
    ...location,
    road,
    landmark,
    plates,
    stay: addressOf(stay ?? { ...plates.ofStay, address: permit?.stay_address }),
  };
}
