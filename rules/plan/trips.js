import { addDays, daysBetween } from '../common/dates.js';
import { compareText } from '../common/text.js';

export const byStart = (a, b) =>
  compareText(a.start_date, b.start_date) || compareText(a.end_date, b.end_date) || compareText(a.id, b.id);

export const isTripDay = (trip, day) => day === trip.start_date || (trip.start_date < day && day <= trip.end_date);
/** At least one, since two devices' changes of date may cross until the server refuses the second. */
export const tripLength = (trip) => Math.max(1, daysBetween(trip.start_date, trip.end_date) + 1);
export const tripDays = (trip) => Array.from({ length: tripLength(trip) }, (_, n) => addDays(trip.start_date, n));

/** The trip under way, or else the next one. Undefined when every trip is over. */
export const currentTrip = (trips, today) => trips.filter((trip) => trip.end_date >= today).sort(byStart)[0];

/** The day that a trip opens on. */
export const openingDay = (trip, today) => (isTripDay(trip, today) ? today : trip.start_date);
