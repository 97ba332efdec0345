import { hasNoRoad, placesAt } from '@visitor-companion/rules/directions/roads.js';
import { wayByRoad } from '@visitor-companion/rules/directions/ways.js';
import { isGoodPickup, rideEnd } from '@visitor-companion/rules/rides/links.js';
import { useLiveLocation } from '#hooks/useLocation';
import { useNow } from '#hooks/useNow';
import { usePlaces } from '#hooks/usePlaces';
import { useStreets } from '#hooks/useStreets';

/** Both ends of the ride from the screen's parameters. With no pickup given, it is the visitor's own position. */
export function useRideEnds({ lat, lng, name, fromLat, fromLng, fromName } = {}) {
  const location = useLiveLocation();
  const { fix } = location;
  const places = usePlaces();
  const streets = useStreets();
  const now = useNow();
  const dropoff = rideEnd(lat, lng, name);
  const chosenPickup = rideEnd(fromLat, fromLng, fromName);
  const here = isGoodPickup(fix, now) ? rideEnd(fix.lat, fix.lng) : null;
  const isRough = (end) => end && placesAt(end, places).some((place) => place.approximate);
  const pickup = chosenPickup ?? here;
  const drive = pickup && dropoff && wayByRoad(pickup, dropoff, { streets }, 'drive');
  return {
    location,
    dropoff,
    chosenPickup,
    here,
    pickup,
    drive: drive?.reason ? null : drive,
    // Someone who stands far from a road may still want to call a car to the nearest one.
    offRoad: [dropoff, chosenPickup].find((end) => end && hasNoRoad(end, places, streets)),
    rough: [dropoff, chosenPickup].some(isRough),
  };
}
