import { mapBounds } from '../streets/drawing.js';
import { snap } from '../streets/ends.js';

const SAME_POINT_KM = 0.001;

/** The places of a catalogue that are at a point. */
export const placesAt = (point, { nearest }) => nearest(point, { maxKm: SAME_POINT_KM }).map(({ place }) => place);

/** Whether no car can reach a point: its place in the guide says so, or the `streets` cover it and have no road near. */
export function hasNoRoad(point, catalogue, streets) {
  if (placesAt(point, catalogue).some((place) => place.no_road)) return true;
  if (!streets) return false;
  const { south, north, west, east } = mapBounds(streets);
  const covered = point.lat >= south && point.lat <= north && point.lng >= west && point.lng <= east;
  return covered && !snap(streets, point, 'drive');
}
