import { isInQatar } from '@visitor-companion/rules/common/geo.js';
import { AIRPORT, placeOfStay } from '@visitor-companion/rules/plan/bookings.js';
import { shopsFor } from '@visitor-companion/rules/sim/shops.js';
import { useCurrentStay } from '#hooks/useBookings';
import { useGuide } from '#hooks/useGuide';
import { useLocation } from '#hooks/useLocation';

/** `shopsOf(offer)` lists shops nearest first, `from` 'here' inside Qatar, or else the 'stay' or the 'airport'. */
export function useShops() {
  const places = useGuide('places').items;
  const location = useLocation();
  const hotel = placeOfStay(useCurrentStay());
  const here = location.fix && isInQatar(location.fix) ? location.fix : undefined;
  return {
    location,
    from: here ? 'here' : hotel ? 'stay' : 'airport',
    shopsOf: (offer) => shopsFor(offer, places, here ?? hotel ?? AIRPORT),
  };
}
