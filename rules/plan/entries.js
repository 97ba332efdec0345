import { compareText } from '../common/text.js';
import { byTakeOff, landsInQatar, leavesQatar } from './bookings.js';
import { byDayAndPosition, wordsOf } from './days.js';
import { stopOf } from './stops.js';
import { isTripDay } from './trips.js';

/** The items that a plan shares: not those outside the trip's dates, nor those saved with no day. */
export const sharedItems = ({ trip, items }) => items.filter(({ day }) => isTripDay(trip, day)).sort(byDayAndPosition);

/**
 * A plan from start to end, as `{day, time, title, detail, minutes}`. Within a day: landing, check-out, check-in,
 * the stops, and take-off. The arguments are those of `planAsText`.
 */
export function entriesOf({ trip, items, flights = [], stays = [] }, placesById, words) {
  const flown = [...flights].sort(byTakeOff).map((flight) => {
    const lands = flight.arrives_on && (landsInQatar(flight) || !flight.departs_on);
    const [day, time] = lands ? [flight.arrives_on, flight.arrives_time] : [flight.departs_on, flight.departs_time];
    return {
      day,
      time,
      title: words.flight(flight, lands),
      early: (!leavesQatar(flight) && day < trip.end_date) || lands,
    };
  });
  const stops = sharedItems({ trip, items }).map((item) => {
    const { title, detail } = wordsOf(item, stopOf(item, placesById).place, words.language);
    return { day: item.day, time: item.time, title: title || words.untitled, detail, minutes: item.stay_minutes };
  });
  return [
    ...flown.filter(({ early }) => early),
    ...stays.map((stay) => ({ day: stay.check_out, title: words.checkOut(stay) })),
    ...stays.map((stay) => ({ day: stay.check_in, title: words.checkIn(stay) })),
    ...stops,
    ...flown.filter(({ early }) => !early),
  ]
    .filter(({ day }) => day)
    .map((entry, index) => ({ ...entry, index }))
    .sort((a, b) => compareText(a.day, b.day) || a.index - b.index);
}

const SHORTEST_REFERENCE = 4;
const TYPED_FIELDS = ['name', 'name_ar', 'address', 'note', 'place_name_en', 'place_name_ar'];

/** A plan whose booking references are hidden also where someone has typed one into a note or a name. */
export function withoutReferences({ trip, items, flights, stays }) {
  const references = [...flights, ...stays]
    .map((booking) => booking.booking_reference ?? '')
    .filter((reference) => reference.length >= SHORTEST_REFERENCE)
    .sort((a, b) => b.length - a.length)
    .map((reference) => reference.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  if (!references.length) return { trip, items, flights, stays };
  const pattern = new RegExp(references.join('|'), 'gi');
  function hidden(record) {
    const typed = TYPED_FIELDS.filter((field) => record[field]);
    return { ...record, ...Object.fromEntries(typed.map((field) => [field, record[field].replace(pattern, '•••')])) };
  }
  return { trip: hidden(trip), items: items.map(hidden), flights, stays: stays.map(hidden) };
}
