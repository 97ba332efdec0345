import { BOX_KM_PER_DEGREE, distanceKm } from '../common/geo.js';
import { firstWhere } from './numbers.js';

export const WALK_KM = 1.5;
export const INTERCHANGE_KM = 0.2;

// 5 km/h, along streets that are a quarter longer than the straight line.
const MINUTES_PER_KM = 15;
const LEAST_CHANGE_SECONDS = 120;

export const walkSeconds = (km) => Math.round(km * MINUTES_PER_KM) * 60;

/** `[{stop, km}]` for the stops with a service within `maxKm` of a point. */
export function stopsWithin(timetable, point, maxKm) {
  const height = maxKm / BOX_KM_PER_DEGREE;
  const width = height / Math.cos((point.lat * Math.PI) / 180);
  const south = point.lat - height;
  const north = point.lat + height;
  const west = point.lng - width;
  const east = point.lng + width;
  const found = [];
  for (const { stops } of timetable.feeds) {
    for (let at = firstWhere(stops.length, (index) => stops[index].lat >= south); at < stops.length; at += 1) {
      const stop = stops[at];
      if (stop.lat > north) break;
      if (stop.lng < west || stop.lng > east || !stop.calls.length) continue;
      const km = distanceKm(point, stop);
      if (km <= maxKm) found.push({ stop, km });
    }
  }
  return found;
}

function findChanges(timetable, stop) {
  const near = stopsWithin(timetable, stop, INTERCHANGE_KM);
  for (const platform of stop.station?.platforms ?? []) {
    const km = distanceKm(stop, platform);
    if (km > INTERCHANGE_KM) near.push({ stop: platform, km });
  }
  return near.map(({ stop: to, km }) => ({
    from: stop,
    to,
    index: to.index,
    km,
    seconds: Math.max(LEAST_CHANGE_SECONDS, walkSeconds(km)),
  }));
}

/** `[{from, to, km, seconds}]` for a stop's interchange: itself, the stops within 200 m and its station's platforms. */
export const changesAt = (timetable, stop) => (stop.changes ??= findChanges(timetable, stop));
