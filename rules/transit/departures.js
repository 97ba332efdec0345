import { compareText } from '../common/text.js';
import { clockOf, minutesOf, secondsOf, serviceDays } from './days.js';
import { callsAt, canBoard, destinationOf, firstLeaving, tripsOf } from './timetable.js';

/**
 * What is still to leave a stop or a station on today's timetable, soonest first, with yesterday's last trips:
 * `[{line_id, towards, towards_ar, time, wait, estimated}]`, where `wait` is in minutes.
 * `tomorrow` adds tomorrow's timetable, and `limit` cuts the list short.
 */
export function nextDepartures(timetable, stopId, at, { limit = Infinity, tomorrow = false } = {}) {
  const stop = timetable.stopById.get(stopId);
  if (!stop) return [];
  const now = secondsOf(at);
  const days = serviceDays(at, tomorrow);

  const found = [];
  for (const [pattern, position] of callsAt(stop).filter((call) => canBoard(...call))) {
    const service = { line_id: pattern.line.id, ...destinationOf(pattern, position), estimated: pattern.estimated };
    for (const { day, shift } of days) {
      const trips = tripsOf(pattern, day);
      const first = firstLeaving(trips, position, now - shift);
      for (const { start, profile } of trips.slice(first, first + limit)) {
        found.push({ service, seconds: shift + start + profile.departures[position] });
      }
    }
  }
  return found
    .sort((a, b) => a.seconds - b.seconds || compareText(a.service.line_id, b.service.line_id))
    .slice(0, limit)
    .map(({ service, seconds }) => ({ time: clockOf(seconds), wait: minutesOf(seconds - now), ...service }));
}
