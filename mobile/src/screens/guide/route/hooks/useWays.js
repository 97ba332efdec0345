import { hasNoRoad } from '@visitor-companion/rules/directions/roads.js';
import { waysBetween } from '@visitor-companion/rules/directions/ways.js';
import { readWhen } from '@visitor-companion/rules/directions/when.js';
import { rideEnd } from '@visitor-companion/rules/rides/links.js';
import { useMemo } from 'react';
import { useLiveLocation } from '#hooks/useLocation';
import { useNow } from '#hooks/useNow';
import { usePlaces } from '#hooks/usePlaces';
import { useTimetable } from '#hooks/useTimetable';
import { useTravel } from '#hooks/useTravel';

/**
 * Both ends and the time from the screen's parameters, and the ways between them. With no origin given, it is the
 * visitor. `offRoad` is an end that no road reaches.
 */
export function useWays({ lat, lng, name, fromLat, fromLng, fromName, when, day, time } = {}) {
  const { loading } = useTimetable();
  const travel = useTravel();
  const places = usePlaces();
  const location = useLiveLocation();
  const now = useNow();
  const to = useMemo(() => rideEnd(lat, lng, name), [lat, lng, name]);
  const chosenFrom = useMemo(() => rideEnd(fromLat, fromLng, fromName), [fromLat, fromLng, fromName]);
  const from = chosenFrom ?? location.fix;
  const asked = useMemo(() => readWhen({ when, day, time }, now), [when, day, time, now]);
  const offRoad = useMemo(
    () => [to, from].find((end) => end && hasNoRoad(end, places, travel.streets)),
    [from, to, places, travel],
  );
  const ways = useMemo(
    () => from && to && asked && waysBetween(from, to, travel, asked.at, asked.arriveBy),
    [from, to, travel, asked],
  );
  return { travel, loading: loading || places.loading, location, now, chosenFrom, from, to, asked, offRoad, ways };
}
