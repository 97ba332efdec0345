import { rideEnd } from '@visitor-companion/rules/rides/links.js';
import { planRoute } from '@visitor-companion/rules/transit/planner.js';
import { useMemo } from 'react';
import { useLiveLocation } from '#hooks/useLocation';
import { useNow } from '#hooks/useNow';
import { useTimetable } from '#hooks/useTimetable';

/** Today's journey; or, once today's are over, tomorrow's first, marked `tomorrow`. */
function journeyFromNow(timetable, from, to, now) {
  const today = planRoute(timetable, from, to, now);
  if (today.reason !== 'no_journey') return today;
  return { ...planRoute(timetable, from, to, now, { tomorrow: true }), tomorrow: true };
}

/** Both ends from the screen's parameters, and the journey between them. With no origin given, it is the visitor. */
export function useJourney({ lat, lng, name, fromLat, fromLng, fromName } = {}) {
  const { timetable, loading } = useTimetable();
  const location = useLiveLocation();
  const now = useNow();
  const to = useMemo(() => rideEnd(lat, lng, name), [lat, lng, name]);
  const chosenFrom = useMemo(() => rideEnd(fromLat, fromLng, fromName), [fromLat, fromLng, fromName]);
  const from = chosenFrom ?? location.fix;
  const journey = useMemo(() => from && to && journeyFromNow(timetable, from, to, now), [timetable, from, to, now]);
  return { timetable, loading, location, chosenFrom, from, to, journey };
}
