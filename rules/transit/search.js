// The earliest arrival with at most one change. Every first ride is followed forwards from the origins. Second rides
// are looked for only on the patterns that reach a target, and only among trips that would beat the best so far.
import { firstWhere } from './numbers.js';
import { canAlight, canBoard, firstLeaving, tripsOf } from './timetable.js';
import { changesAt } from './walking.js';

/** A ride is `{pattern, trip, shift, from, to}`, where `from` and `to` are positions in the pattern. */
export const leavesAt = ({ trip, shift, from }) => shift + trip.start + trip.profile.departures[from];
export const arrivesAt = ({ trip, shift, to }) => shift + trip.start + trip.profile.arrivals[to];

/** By stop index: the earliest arrival in one ride, that ride's boarding, and the position at which it ends. */
function firstRides(timetable, origins, days) {
  const count = timetable.stops.length;
  const times = new Float64Array(count).fill(Infinity);
  const positions = new Int32Array(count);
  const boardings = new Array(count);

  for (const { stop, time } of origins) {
    for (let at = 0; at < stop.calls.length; at += 2) {
      const pattern = stop.calls[at];
      const from = stop.calls[at + 1];
      if (!canBoard(pattern, from)) continue;
      const { stops, limits } = pattern;
      for (const { type, shift } of days) {
        const trips = tripsOf(pattern, type);
        const trip = trips[firstLeaving(trips, from, time - shift)];
        if (!trip) continue;
        const boarding = { pattern, trip, shift, from };
        const start = shift + trip.start;
        const { arrivals } = trip.profile;
        for (let to = from + 1; to < stops.length; to += 1) {
          const { index } = stops[to];
          if (start + arrivals[to] >= times[index] || (limits && !canAlight(pattern, to))) continue;
          times[index] = start + arrivals[to];
          positions[index] = to;
          boardings[index] = boarding;
        }
      }
    }
  }
  return { times, rideTo: ({ index }) => ({ ...boardings[index], to: positions[index] }) };
}

/** A function that gives the quickest change onto a stop, as `{change, time}`, or null where there is none. */
function changeFinder(timetable, times) {
  const known = new Array(times.length);
  return (stop) => {
    if (known[stop.index] !== undefined) return known[stop.index];
    const changes = changesAt(timetable, stop);
    let best = null;
    for (let at = 0; at < changes.length; at += 1) {
      const time = times[changes[at].stop.index] + changes[at].seconds;
      if (time < (best ? best.time : Infinity)) best = { change: changes[at], time };
    }
    return (known[stop.index] = best);
  };
}

/** The earliest trip of a day that can be caught after a change and reaches position `to` before `deadline`. */
function secondRide(pattern, to, { type, shift }, { now, deadline }, changeOnto) {
  const trips = tripsOf(pattern, type);
  const arrival = (index) => shift + trips[index].start + trips[index].profile.arrivals[to];
  if (!trips.length || arrival(trips.length - 1) < now) return null;
  let latest = firstWhere(trips.length, (index) => arrival(index) >= deadline) - 1;
  if (latest < 0 || arrival(latest) < now) return null;

  let found = null;
  for (let from = 0; from < to; from += 1) {
    const onto = changeOnto(pattern.stops[from]);
    if (!onto || shift + trips[latest].start + trips[latest].profile.departures[from] < onto.time) continue;
    if (!canBoard(pattern, from)) continue;
    const index = firstLeaving(trips, from, onto.time - shift);
    // Of two places to catch the same trip, the one with less walking, or else the later, which never doubles back.
    if (found && index === latest && onto.change.km > found.change.km) continue;
    latest = index;
    found = { ride: { pattern, trip: trips[index], shift, from, to }, change: onto.change };
  }
  return found;
}

/** The last trip of a ride's pattern that still arrives by `time`, so that the wait is at home and not at the change. */
function asLateAsPossible(ride, time, days) {
  let latest = ride;
  for (const { type, shift } of days) {
    const trips = tripsOf(ride.pattern, type);
    const on = (index) => ({ ...ride, trip: trips[index], shift });
    const index = firstWhere(trips.length, (at) => arrivesAt(on(at)) > time) - 1;
    if (index >= 0 && leavesAt(on(index)) > leavesAt(latest)) latest = on(index);
  }
  return latest;
}

/**
 * `{rides, change, arrival}`, or null. `origins` are `{stop, time}` and `targets` are `{stop, seconds}`, the walk
 * that remains. Of journeys that arrive together, the one with no change wins.
 */
export function earliestJourney(timetable, origins, targets, days) {
  const { times, rideTo } = firstRides(timetable, origins, days);
  let best = { arrival: Infinity };
  for (const { stop, seconds } of targets) {
    if (times[stop.index] + seconds < best.arrival)
      best = { rides: [rideTo(stop)], arrival: times[stop.index] + seconds };
  }

  const now = Math.min(...origins.map(({ time }) => time));
  const changeOnto = changeFinder(timetable, times);
  for (const { stop, seconds } of targets) {
    for (let at = 0; at < stop.calls.length; at += 2) {
      const pattern = stop.calls[at];
      const to = stop.calls[at + 1];
      if (!canAlight(pattern, to)) continue;
      for (const day of days) {
        const found = secondRide(pattern, to, day, { now, deadline: best.arrival - seconds }, changeOnto);
        if (!found) continue;
        const { ride, change } = found;
        best = { rides: [rideTo(change.stop), ride], change, arrival: arrivesAt(ride) + seconds };
      }
    }
  }

  if (!best.rides) return null;
  const { rides, change } = best;
  if (change) rides[0] = asLateAsPossible(rides[0], leavesAt(rides[1]) - change.seconds, days);
  return best;
}
