import { placeFields } from '@visitor-companion/rules/plan/days.js';
import { currentTrip, isTripDay, openingDay } from '@visitor-companion/rules/plan/trips.js';
import { isDate } from '@visitor-companion/rules/common/dates.js';
import { contentsOf } from '#services/planChanges';

/** What the form starts with, or undefined while there is no trip to put the item in. */
export function openingValues({ item, params: { tripId, placeId, note, day }, trips, today, placesById }) {
  const named = trips.find(({ id }) => id === (item?.trip_id ?? tripId));
  if (item && named) return contentsOf(item);

  const wanted = item?.day ?? day;
  const holdsDay = (trip) => isDate(wanted) && isTripDay(trip, wanted);
  const trip = named ?? trips.find(holdsDay) ?? currentTrip(trips, today);
  if (!trip) return undefined;
  return contentsOf({
    ...(item ?? { ...placeFields(placesById.get(placeId)), note }),
    trip_id: trip.id,
    day: holdsDay(trip) ? wanted : openingDay(trip, today),
  });
}
