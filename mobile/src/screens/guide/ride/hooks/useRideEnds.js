import { isGoodPickup, rideEnd } from '@visitor-companion/rules/rides/links.js';
import { useLiveLocation } from '#hooks/useLocation';
import { useNow } from '#hooks/useNow';
import { usePlaces } from '#hooks/usePlaces';

const SAME_POINT_KM = 0.001;

/** Both ends of the ride from the screen's parameters. With no pickup given, it is the visitor's own position. */
export function useRideEnds({ lat, lng, name, fromLat, fromLng, fromName } = {}) {
  const location = useLiveLocation();
  const { fix } = location;
  const { nearest } = usePlaces();
  const now = useNow();
  const dropoff = rideEnd(lat, lng, name);
  const chosenPickup = rideEnd(fromLat, fromLng, fromName);
  const here = isGoodPickup(fix, now) ? rideEnd(fix.lat, fix.lng) : null;
  const isRough = (end) => end && nearest(end, { maxKm: SAME_POINT_KM }).some(({ place }) => place.approximate);
  return {
    location,
    dropoff,
    chosenPickup,
    here,
    pickup: chosenPickup ?? here,
    rough: [dropoff, chosenPickup].some(isRough),
  };
}
