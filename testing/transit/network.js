import { toMinutes } from '#rules/common/dates.js';
import { DAYS } from '#rules/transit/days.js';
import { FORBIDDEN } from '#rules/transit/format.js';
import { packFeed } from '#rules/transit/pack.js';
import { loadTimetable } from '#rules/transit/timetable.js';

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

export const load = (network) => loadTimetable(JSON.parse(JSON.stringify(packNetwork(network))));

/** A stop some kilometres north and east of a corner. */
export const stopAt = (id, north, east, more) => ({ id, lat: 25 + north / 111.2, lng: 51 + east / 100.8, ...more });

export const trip = (line, stops, times, days = DAYS) => ({
  line,
  days,
  calls: stops.map((stop, at) => ({ stop, arrival: toMinutes(times[at]) * 60, departure: toMinutes(times[at]) * 60 })),
});

/** Clustered stops, loops, overtaking, waits at stops, closed doors, seconds, transfers, and trips past midnight. */
export function randomNetwork(random) {
  const point = () => ({
    lat: (2_500_000 + random(4) * 2000 + random(400)) / 1e5,
    lng: (5_100_000 + random(4) * 2000 + random(400)) / 1e5,
  });
  const hub = { id: 'hub', ...point() };
  const stops = Array.from({ length: 4 + random(25) }, (_, at) => ({
    id: `s${at}`,
    ...point(),
    station: random(8) ? null : 'hub',
  }));
  const trips = Array.from({ length: 1 + random(8) }).flatMap((_, line) => {
    const path = Array.from({ length: 2 + random(7) }, () => ({
      stop: stops[random(stops.length)],
      noBoarding: !random(9),
      noAlighting: !random(9),
    }));
    const unit = random(2) ? 60 : 47;
    return Array.from({ length: 1 + random(25) }, (__, number) => {
      let time = (random(64) * 25 + number) * unit;
      const calls = path.map((call) => ({
        ...call,
        arrival: (time += random(random(5) ? 6 : 40) * unit),
        departure: (time += random(2) * unit),
      }));
      return { line: `l${line}`, days: DAYS.filter(() => random(4)), calls };
    }).filter(
      ({ days }, at, all) =>
        days.length && !all.slice(0, at).some(({ calls }) => calls[0].departure === all[at].calls[0].departure),
    );
  });
  const anyLine = () => (random(2) ? trips[random(trips.length)]?.line : undefined);
  const transfers = Array.from({ length: random(2) * 40 }, (_, at) => {
    const from = stops[random(stops.length)].id;
    const to = at % 2 ? from : stops[random(stops.length)].id;
    return { from, to, seconds: [FORBIDDEN, null, 0, 600][random(4)], fromLine: anyLine(), toLine: anyLine() };
  });
  return { stops: [hub, ...stops], trips, transfers, point };
}
