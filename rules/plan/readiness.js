// What is still to arrange before a visit, which is `{start_date, end_date}`.
import { addDays } from '../common/dates.js';
import { entryRule } from '../entry/rule.js';
import { isOpen } from '../permit/states.js';
import { travellersWith } from '../permit/travellers.js';
import { leavesQatar, stayOnNight } from './bookings.js';
import { tripDays, tripLength } from './trips.js';

/** Whoever takes off before this may well spend the night at the airport. */
const NIGHT_FLIGHT = '06:00';

/**
 * `{done, application, kind}`: the application that speaks for the visit, or else the `kind` of entry rule, if the
 * nationality is known. A permit for other dates, or one that leaves a traveller out, does not count as done.
 */
export function entryReadiness(visit, { application, rules, nationality }) {
  if (application && isOpen(application.state) && application.state !== 'draft') return { done: false, application };
  const overlaps = application?.arrival_date <= visit.end_date && application.departure_date >= visit.start_date;
  if (overlaps && application.state === 'approved')
    return { done: !travellersWith(application, 'rejected').length, application };
  const kind = nationality && entryRule(rules, { nationality, days: tripLength(visit) }).kind;
  if (kind === 'none' || kind === 'waiver') return { done: true, kind };
  return application?.state === 'draft' ? { done: false, application } : { done: false, kind };
}

/** `{nights, booked}`: the nights that need a bed, and how many of them have one. */
export function nightsBooked(visit, { flights, stays }) {
  const fliesAtNight = flights.some(
    (flight) => leavesQatar(flight) && flight.departs_on === visit.end_date && flight.departs_time < NIGHT_FLIGHT,
  );
  const needed = tripDays(visit).filter((day) => day < addDays(visit.end_date, fliesAtNight ? -1 : 0));
  return { nights: needed.length, booked: needed.filter((day) => stayOnNight(stays, day)).length };
}
