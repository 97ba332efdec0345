import { tidy } from './text.js';

const EARTH_RADIUS_KM = 6371;
export const RADIANS = Math.PI / 180;
/** A little under the true figure, so that a box drawn with it always holds its circle. */
export const BOX_KM_PER_DEGREE = 111;

/** Msheireb station, where the three metro lines meet. */
export const CENTRAL_DOHA = { lat: 25.28282, lng: 51.52558 };

/** Great-circle distance. */
export function distanceKm(a, b) {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const chord = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** Five decimals are about a metre. */
export const coordinatesOf = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** The point in `25.2867, 51.5333`, alone or inside a map's address. Undefined if there is none. */
export function readCoordinates(text) {
  const pair = /(?:^|[^\d.])(-?\d{1,2}\.\d{1,20})°? ?N?[,، ] ?(-?\d{1,3}\.\d{1,20})/.exec(
    tidy(text).replace(/٫/g, '.'),
  );
  return pair ? { lat: Number(pair[1]), lng: Number(pair[2]) } : undefined;
}

/**
 * Corners as [lat, lng]: the Saudi border from Salwa to Khor Al Udeid, a few hundred metres on its far side so that the
 * border posts count; then at sea around Qatar's islands, leaving out the Emirates' and Bahrain's.
 */
// prettier-ignore
const QATAR = [
  [24.74, 50.806], [24.542, 50.923], [24.499, 50.991], [24.466, 51.098], [24.474, 51.157], [24.499, 51.305],
  [24.59, 51.4], [24.66, 51.65], [25, 52.3], [25.6, 52.45], [26.25, 52.45], [26.25, 50.84], [25.7, 50.85],
  [25.6, 50.78], [25.55, 50.8], [25.57, 50.72], [25.05, 50.72],
];

/** A line due west from a point inside crosses the outline an odd number of times. */
export function isInQatar({ lat, lng }) {
  const crossed = QATAR.filter(([fromLat, fromLng], index) => {
    const [toLat, toLng] = QATAR[(index + 1) % QATAR.length];
    const spans = fromLat > lat !== toLat > lat;
    return spans && fromLng + ((lat - fromLat) * (toLng - fromLng)) / (toLat - fromLat) < lng;
  });
  return crossed.length % 2 === 1;
}
