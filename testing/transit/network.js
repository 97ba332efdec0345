import { DAYS } from '#rules/transit/days.js';
import { packFeed } from '#rules/transit/pack.js';

/** The items of `/sync/transit` for a network in the exhaustive search's form. */
export function packNetwork({ stops, trips, transfers = [] }, feed = 'test') {
  return packFeed({
    feed,
    transfers,
    stops: stops.map((stop) => ({ name: stop.id, ...stop })),
    lines: [...new Set(trips.map(({ line }) => line))].map((id) => ({ id, name: id, mode: 'bus' })),
    trips: trips.map(({ line, days, calls }) => ({
      line,
      stops: calls.map(({ stop }) => stop.id),
      arrivals: calls.map(({ arrival }) => Math.max(0, arrival - calls[0].departure)),
      departures: calls.map(({ departure }) => departure - calls[0].departure),
      limits: calls.map(({ noBoarding, noAlighting }) => (noBoarding ? 1 : 0) + (noAlighting ? 2 : 0)),
      starts: DAYS.map((day) => (days.includes(day) ? [calls[0].departure] : [])),
    })),
  });
}

/** A repeatable source of whole numbers below a bound. */
export function seeded(seed) {
  let state = (Math.abs(seed) % 2_147_483_646) + 1;
  return (bound) => Math.floor(((state = (state * 48_271) % 2_147_483_647) / 2_147_483_647) * bound);
}
