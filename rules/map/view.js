// The offline sketch's geometry. The plane is in kilometres east (x) and south (y) of central Doha, which is true to
// within 1% across Qatar. A view is `{x, y, scale}`: the plane's point in the middle of the frame, and pixels per km.
import { CENTRAL_DOHA, isInQatar } from '../common/geo.js';

const KM_PER_DEGREE = 111.195;
const KM_PER_DEGREE_EAST = KM_PER_DEGREE * Math.cos((CENTRAL_DOHA.lat * Math.PI) / 180);
/** The least that a map opens on. With no streets, a closer view would be blank. */
const LEAST_SPAN_KM = { sketch: 3, streets: 0.6 };
/** Kept free around what is fitted, for pins, their names and the controls. */
const MARGIN = { x: 64, y: 44 };

export const SCALES = { least: 1, most: 1600 };

const clampScale = (scale) => Math.min(SCALES.most, Math.max(SCALES.least, scale));

export const hasPosition = (point) => Number.isFinite(point?.lat) && Number.isFinite(point?.lng);

export const toPlane = ({ lat, lng }) => ({
  x: (lng - CENTRAL_DOHA.lng) * KM_PER_DEGREE_EAST,
  y: (CENTRAL_DOHA.lat - lat) * KM_PER_DEGREE,
});

export const fromPlane = ({ x, y }) => ({
  lat: CENTRAL_DOHA.lat - y / KM_PER_DEGREE,
  lng: CENTRAL_DOHA.lng + x / KM_PER_DEGREE_EAST,
});

/** Pixels from the middle of the frame. */
export const toFrame = (view, { x, y }) => ({ x: (x - view.x) * view.scale, y: (y - view.y) * view.scale });

/** The box that a map opens on. A visitor who is still abroad is left out of it. */
export function boundsOf({ markers, lines, you, hasStreets }) {
  const points = [...markers, ...lines.flatMap((line) => line.points), ...(you && isInQatar(you) ? [you] : [])];
  const box = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  for (const { lat, lng } of points.length ? points : [CENTRAL_DOHA]) {
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
    box.west = Math.min(box.west, lng);
    box.east = Math.max(box.east, lng);
  }
  const least = LEAST_SPAN_KM[hasStreets ? 'streets' : 'sketch'];
  const more = (span, kmPerDegree) => Math.max(0, least / kmPerDegree - span) / 2;
  const [down, across] = [more(box.north - box.south, KM_PER_DEGREE), more(box.east - box.west, KM_PER_DEGREE_EAST)];
  return { south: box.south - down, north: box.north + down, west: box.west - across, east: box.east + across };
}

export function fitView({ south, north, west, east }, { width, height }) {
  const [first, last] = [toPlane({ lat: north, lng: west }), toPlane({ lat: south, lng: east })];
  const scale = Math.min((width - 2 * MARGIN.x) / (last.x - first.x), (height - 2 * MARGIN.y) / (last.y - first.y));
  return { x: (first.x + last.x) / 2, y: (first.y + last.y) / 2, scale: clampScale(scale) };
}

/** The view after its content is dragged by some pixels. */
export const panned = (view, dx, dy) => ({ ...view, x: view.x - dx / view.scale, y: view.y - dy / view.scale });
export const zoomed = (view, factor) => ({ ...view, scale: clampScale(view.scale * factor) });

/** The longest round distance that fits in `pixels`: `{metres, pixels}`. */
export function scaleBar({ scale }, pixels) {
  const most = (pixels / scale) * 1000;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { metres, pixels: (metres / 1000) * scale };
}
