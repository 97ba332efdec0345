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

/** A box around the peninsula and its islands, less the corner that holds Bahrain. */
export function isInQatar({ lat, lng }) {
  const inBox = lat >= 24.45 && lat <= 26.25 && lng >= 50.72 && lng <= 52.45;
  return inBox && !(lat > 25.6 && lng < 50.83);
}
