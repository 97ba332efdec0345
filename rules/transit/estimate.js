import { toMinutes } from '../common/dates.js';
import { distanceKm } from '../common/geo.js';
import { DAYS, FRIDAY } from './days.js';
import { packFeed } from './pack.js';

// For a run whose time is not known: 20 km/h.
const MINUTES_PER_KM = 3;

/** Starts at a steady headway from the first train, and then the last train, both as published. */
function startsBetween(first, last, headway) {
  const starts = [];
  const end = toMinutes(last);
  for (let minute = toMinutes(first); minute <= end - headway / 2; minute += headway) starts.push(minute * 60);
  return [...starts, end * 60];
}

function tripAlong(stops, runs, [first, firstOnFriday, last], { line, headway }) {
  const times = [0];
  runs.forEach((minutes, index) => times.push(times[index] + minutes * 60));
  const usual = startsBetween(first, last, headway);
  return {
    line,
    stops: stops.map(({ id }) => id),
    arrivals: times,
    departures: times,
    starts: DAYS.map((_, day) => (day === FRIDAY ? startsBetween(firstOnFriday, last, headway) : usual)),
  };
}

function tripsOfService(service, stopById) {
  const words = service.path.split(/\s+/);
  const stops = words.filter((_, index) => index % 2 === 0).map((id) => stopById.get(id));
  const runs = stops
    .slice(1)
    .map((stop, index) => Number(words[2 * index + 1]) || Math.ceil(distanceKm(stops[index], stop) * MINUTES_PER_KM));
  const out = tripAlong(stops, runs, service.out, service);
  if (service.back) return [out, tripAlong([...stops].reverse(), [...runs].reverse(), service.back, service)];
  const via = stopById.get(service.via);
  return [{ ...out, signs: [[0, via.name, via.name_ar], [stops.indexOf(via)]] }];
}

/** The items of a feed made from first and last trains and a headway. It is named after its mode. */
export function estimatedFeed({ feed, lines, stops: rows, services }) {
  const stops = rows.map(([id, name, name_ar, lat, lng]) => ({ id, name, name_ar, lat, lng }));
  const stopById = new Map(stops.map((stop) => [stop.id, stop]));
  return packFeed({
    feed,
    estimated: true,
    stops,
    lines: lines.map((line) => ({ ...line, mode: feed })),
    trips: services.flatMap((service) => tripsOfService(service, stopById)),
  });
}
