import * as pluscodes from 'pluscodes';
import { distanceKm, isInQatar, RADIANS } from '../common/geo.js';
import { hasPosition } from '../map/view.js';

// Node puts this package's functions under `default`, and Metro does not.
const { encode } = pluscodes.default ?? pluscodes;

const WINDS = ['north', 'northEast', 'east', 'southEast', 'south', 'southWest', 'west', 'northWest'];
const BESIDE_METRES = 50;
const STALE_MS = 2 * 60_000;

/** A well-known place is chosen over another until it is this many times as far. */
const FAME = 2;

/**
 * Kinds that are one spot with a name of its own. A beach or a park is too long to measure from, a cafe or an ATM is
 * one of many, and a gallery may be called Fire Station.
 */
const LANDMARK_KINDS = new Set([
  ...['luxury', 'hotel', 'resort', 'mall', 'souq', 'museum', 'heritage', 'theme_park'],
  ...['hospital', 'health_centre', 'ambulance_station', 'police_station', 'fire_station'],
]);

export const isListed = (place) => hasPosition(place) && place.active !== false;

/** The full Open Location Code, a square of about 14 m. */
export const plusCodeOf = ({ lat, lng }) => encode({ latitude: lat, longitude: lng });

export const isStaleFix = (fix, now) => now - fix.at >= STALE_MS;

/** Which of the eight winds leads from one point to another nearby. */
export function directionOf(from, to) {
  const east = (to.lng - from.lng) * Math.cos(((from.lat + to.lat) / 2) * RADIANS);
  return WINDS[(Math.round(Math.atan2(east, to.lat - from.lat) / (45 * RADIANS)) + 8) % 8];
}

/** A distance as one would say it: to 10 m, then to 100 m from a kilometre on. */
export function spokenMetres(metres) {
  const step = metres < 1000 ? 10 : 100;
  return Math.round(metres / step) * step;
}

/**
 * The place to describe a fix by: `{place, metres, direction}`, with the direction from the place to the fix. It is
 * null where the fix is too near the place, or too rough, for a direction to hold. Abroad there is no landmark.
 */
export function landmarkFor(places, fix) {
  if (!isInQatar(fix)) return undefined;
  let best;
  for (const place of places) {
    if (!isListed(place) || place.approximate || !LANDMARK_KINDS.has(place.subcategory)) continue;
    const metres = distanceKm(place, fix) * 1000;
    const score = place.well_known ? metres / FAME : metres;
    if (!best || score < best.score) best = { place, metres, score };
  }
  if (!best) return undefined;
  const { place, metres } = best;
  const beside = metres <= Math.max(BESIDE_METRES, fix.accuracy ?? 0);
  return { place, metres: spokenMetres(metres), direction: beside ? null : directionOf(place, fix) };
}
