import { byCheckIn, currentStay } from '@visitor-companion/rules/plan/bookings.js';
import { useMemo } from 'react';
import { useRecords } from './useRecords';
import { useTrip } from './useTrip';

/** A trip's `{flights, stays}`. The object stays the same until one of them changes. */
export function useBookings(tripId) {
  const { items: flights } = useRecords('flights');
  const { items: stays } = useRecords('stays');
  return useMemo(() => {
    const ofTrip = (booking) => booking.trip_id === tripId;
    return { flights: flights.filter(ofTrip), stays: stays.filter(ofTrip).sort(byCheckIn) };
  }, [flights, stays, tripId]);
}

/** Where the visitor is staying, or else will stay next, on any trip. */
export const useCurrentStay = () => currentStay(useRecords('stays').items, useTrip().today);
