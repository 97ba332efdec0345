// The planner's rules as docs/transit.md states them, by trying every trip and every pair of trips. A network is
// `{stops, trips, transfers}`; a trip is `{line, days, calls: [{stop, arrival, departure, noBoarding, noAlighting}]}`.
import { qatarMinutes, toTime } from '#rules/common/dates.js';
import { distanceKm } from '#rules/common/geo.js';
import { DAYS } from '#rules/transit/days.js';

// Under Jest, each look-up of a global is slow.
const { min, max } = Math;
const DAY = 86_400;
const NEVER = Infinity;
const walk = (a, b) => Math.round(distanceKm(a, b) * 15) * 60;

function remembered(work) {
  const known = new Map();
  return (key) => (known.has(key) ? known : known.set(key, work(key))).get(key);
}

const clock = remembered((seconds) => toTime(Math.floor(seconds / 60)));

export function exhaustiveSearch({ stops, trips, transfers = [] }) {
  const visits = new Map(stops.map((stop) => [stop, []]));
  for (const trip of trips) trip.calls.forEach(({ stop }, position) => visits.get(stop).push({ trip, position }));
  const served = stops.filter((stop) => visits.get(stop).length);
  const interchange = remembered((stop) =>
    served.filter((other) => distanceKm(stop, other) <= 0.2 || (stop.station && stop.station === other.station)),
  );

  /** The stops from which one can change to `stop`, each with the seconds that it takes between two lines. */
  const changes = remembered((stop) =>
    served.flatMap((other) => {
      const rules = transfers.filter(({ from, to }) => from === other.id && to === stop.id);
      const isNear = interchange(stop).includes(other);
      const usual = isNear || rules.length ? max(120, walk(other, stop)) : null;
      function seconds(first, second) {
        const rule = rules.find(({ fromLine = first, toLine = second }) => fromLine === first && toLine === second);
        return (rule ? rule.seconds === -1 : !isNear) ? NEVER : (rule?.seconds ?? usual);
      }
      return usual ? [{ other, seconds }] : [];
    }),
  );

  /** Each visit to a stop yesterday and today, with the seconds that put it on today's clock. */
  function visitsAround(stop, at, days = [-1, 0]) {
    const weekday = new Date(at.getTime() + 3 * 3_600_000).getUTCDay();
    return days.flatMap((day) =>
      visits
        .get(stop)
        .filter(({ trip }) => trip.days.includes(DAYS[(weekday + day + 7) % 7]))
        .map(({ trip, position }) => ({ trip, position, shift: day * DAY })),
    );
  }

  const boardings = (stop, at, time) =>
    visitsAround(stop, at).filter(({ trip: { calls }, position, shift }) => {
      return position < calls.length - 1 && !calls[position].noBoarding && calls[position].departure + shift >= time;
    });

  /** By stop, the arrivals in one ride: all of yesterday's trips, and each line's earliest of today's. */
  function firstArrivals(origins, from, at) {
    const arrivals = new Map();
    for (const origin of origins) {
      for (const { trip, position, shift } of boardings(origin, at, qatarMinutes(at) * 60 + walk(from, origin))) {
        for (const { stop, arrival, noAlighting } of trip.calls.slice(position + 1)) {
          if (noAlighting) continue;
          if (!arrivals.has(stop)) arrivals.set(stop, []);
          const known = arrivals.get(stop);
          const today = !shift && known.find((other) => !other.shift && other.line === trip.line);
          if (today) today.time = min(today.time, arrival);
          else known.push({ time: arrival + shift, shift, line: trip.line });
        }
      }
    }
    return (stop) => arrivals.get(stop) ?? [];
  }

  function earliest(origins, targets, from, to, at) {
    const now = qatarMinutes(at) * 60;
    const arrivalsAt = firstArrivals(origins, from, at);
    const readyAt = remembered((stop) =>
      changes(stop).flatMap(({ other, seconds }) =>
        arrivalsAt(other).map(({ time, shift, line }) => ({ time, shift, line, seconds })),
      ),
    );
    const best = { arrival: NEVER, overnight: NEVER };
    for (const target of targets) {
      const rest = walk(target, to);
      for (const { time } of arrivalsAt(target)) best.arrival = min(best.arrival, time + rest);
      for (const { trip, position, shift } of visitsAround(target, at)) {
        const end = trip.calls[position].arrival + shift + rest;
        if (trip.calls[position].noAlighting || end > best.arrival || end < now) continue;
        for (const call of trip.calls.slice(0, position).filter(({ noBoarding }) => !noBoarding)) {
          for (const first of readyAt(call.stop)) {
            const wait = call.departure + shift - first.time;
            const kind = shift > first.shift && wait > 3600 ? 'overnight' : 'arrival';
            if (wait >= first.seconds(first.line, trip.line)) best[kind] = min(best[kind], end);
          }
        }
      }
    }
    return best;
  }

  const inRange = (point) =>
    served.filter((stop) => distanceKm(point, stop) <= 1.5).sort((a, b) => distanceKm(point, a) - distanceKm(point, b));
  const nearest = (list) => list.filter((stop) => interchange(list[0]).includes(stop));

  /** The last minute to set out and arrive by `deadline` on the trips of `days`, and the same with a night's wait. */
  function latest(origins, targets, { from, to, at, days, first, deadline }) {
    const onward = ({ trip, position }) => trip.calls.slice(position + 1).filter(({ noAlighting }) => !noAlighting);
    const finishes = (visit) =>
      onward(visit).some(
        ({ stop, arrival }) => targets.includes(stop) && arrival + visit.shift + walk(stop, to) <= deadline,
      );
    const leaving = (stop) =>
      visitsAround(stop, at, days).filter(({ trip, position }) => !trip.calls[position].noBoarding);
    const lastRides = served.flatMap((stop) =>
      leaving(stop)
        .filter(finishes)
        .flatMap((visit) => changes(stop).map((change) => ({ ...visit, ...change }))),
    );
    const connections = remembered((stop) => lastRides.filter(({ other }) => other === stop));

    const best = { start: -NEVER, overnight: -NEVER };
    for (const origin of origins) {
      for (const visit of leaving(origin)) {
        const { trip, position, shift } = visit;
        const start = Math.floor((trip.calls[position].departure + shift - walk(from, origin)) / 60) * 60;
        if (start < first || start <= best.start) continue;
        if (finishes(visit)) best.start = start;
        for (const { stop, arrival } of onward(visit)) {
          for (const next of connections(stop)) {
            const wait = next.trip.calls[next.position].departure + next.shift - arrival - shift;
            const kind = next.shift > shift && wait > 3600 ? 'overnight' : 'start';
            if (wait >= next.seconds(trip.line, next.trip.line)) best[kind] = max(best[kind], start);
          }
        }
      }
    }
    return best;
  }

  /** `{start}` in seconds on today's clock, with the `reason` to give if there is none; null as for `outcome`. */
  function latestStart(query) {
    const [starts, ends] = [inRange(query.from), inRange(query.to)];
    const [near, any] = [latest(nearest(starts), nearest(ends), query), latest(starts, ends, query)];
    if ([near, any].some(({ overnight, start }) => overnight > -NEVER && overnight >= start)) return null;
    const { start } = any.start >= near.start + 300 ? any : near;
    return { start, reason: starts.length && ends.length ? 'no_journey' : 'no_stop_nearby' };
  }
  const waitFor = ({ start, reason }, at) => (start > -NEVER ? start / 60 - qatarMinutes(at) : reason);

  return {
    /** The minutes from `at` to the latest start, in the 24 hours before, that arrives by then; or as `outcome`. */
    toArriveBy(from, to, at) {
      const deadline = qatarMinutes(at) * 60;
      const best = latestStart({ from, to, at, days: [-2, -1, 0], first: deadline - DAY, deadline: deadline + 59 });
      if (!best) return null;
      if (distanceKm(from, to) <= (best.start === -NEVER ? 1.5 : 3))
        best.start = max(best.start, deadline - walk(from, to));
      return waitFor(best, at);
    },

    /** The minutes from `at` to the last start on its day of service, which is yesterday's until 04:00; or the reason. */
    toLast(from, to, at) {
      const day = qatarMinutes(at) < 240 ? -1 : 0;
      return waitFor(latestStart({ from, to, at, days: [day], first: day * DAY, deadline: NEVER }), at);
    },

    departures: (stop, at) =>
      boardings(stop, at, qatarMinutes(at) * 60)
        .map(({ trip, position, shift }) => `${clock(trip.calls[position].departure + shift)} ${trip.line}`)
        .sort(),

    /** The arrival or the reason; null where a wait through the night would arrive first, which the planner declines. */
    outcome(from, to, at) {
      const [starts, ends] = [inRange(from), inRange(to)];
      const near = earliest(nearest(starts), nearest(ends), from, to, at);
      const any = earliest(starts, ends, from, to, at);
      if ([near, any].some(({ overnight, arrival }) => overnight < NEVER && overnight <= arrival)) return null;
      const best = any.arrival <= near.arrival - 300 ? any : near;

      const canWalk = distanceKm(from, to) <= (best.arrival === NEVER ? 1.5 : 3);
      const arrival = min(best.arrival, canWalk ? qatarMinutes(at) * 60 + walk(from, to) : NEVER);
      if (arrival < NEVER) return clock(arrival);
      return starts.length && ends.length ? 'no_journey' : 'no_stop_nearby';
    },
  };
}
