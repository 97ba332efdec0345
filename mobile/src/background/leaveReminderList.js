import { qatarDate, qatarMinutes } from '@visitor-companion/rules/common/dates.js';
import { itemsOn } from '@visitor-companion/rules/plan/days.js';
import { stopsOf } from '@visitor-companion/rules/plan/stops.js';
import { leaveReminders } from '@visitor-companion/rules/plan/today.js';
import { currentTrip } from '@visitor-companion/rules/plan/trips.js';
import { formatClock, formatFlight, formatLeaving } from '#components/plan/bookingWords';
import { formatLeg } from '#components/plan/legLooks';
import { itemWords } from '#components/plan/words';
import { timetableOf } from '#hooks/useTimetable';
import { t } from '#i18n';
import { currentRecords } from '#services/account';
import { openGuide } from '#services/guide';
import { queryClient } from '#services/queryClient';
import { streetsQuery } from '#services/streets';

function wordsOf({ day, leaveAt, stop, airport }, travel) {
  if (airport)
    return {
      title: formatLeaving(airport, day),
      body: t('bookings.day.takeOff', { flight: formatFlight(airport.flight), time: airport.flight.departs_time }),
    };
  const { item, place, leg } = stop;
  return {
    title: t(leg ? 'today.leaveBy' : 'today.startsAt', { time: formatClock(day, leaveAt) }),
    body: [itemWords(item, place).title, leg && formatLeg(leg, travel)].filter(Boolean).join(' · '),
  };
}

/** The current trip's reminders, for `setReminders`. */
export async function listReminders() {
  const at = new Date();
  const today = qatarDate(at);
  const trip = currentTrip(currentRecords('trips'), today);
  if (!trip) return [];
  const [places, transit, holidays, streets] = await Promise.all([
    ...['places', 'transit', 'holidays'].map((collection) => openGuide(collection)),
    queryClient.ensureQueryData(streetsQuery),
  ]);
  const byId = new Map(places.map((place) => [place.id, place]));
  const ofTrip = (collection) => currentRecords(collection).filter(({ trip_id }) => trip_id === trip.id);
  const items = ofTrip('plan-items');
  const travel = { streets, timetable: timetableOf(transit) };
  return leaveReminders({
    ...{ trip, today, now: qatarMinutes(at), holidays, travel },
    bookings: { flights: ofTrip('flights'), stays: ofTrip('stays') },
    stopsOn: (day) => stopsOf(itemsOn(items, trip.id, day), byId),
  }).map((reminder) => ({ id: reminder.id, at: reminder.at, data: { screen: 'Home' }, ...wordsOf(reminder, travel) }));
}
