import fc from 'fast-check';
import { CENTRAL_DOHA, distanceKm } from '../common/geo.js';
import { gatherPins, isWithin, overlap, placeLabels } from './placement.js';
import { boundsOf, fitView, panned, scaleBar, SCALES, toFrame, toPlane, zoomed } from './view.js';

const FRAME = { width: 288, height: 240 };
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 974, numRuns: 200 });
const between = (min, max) => fc.double({ min, max, noNaN: true });
const point = fc.record({ lat: between(24.9, 26.1), lng: between(50.9, 51.6) });
const scale = between(SCALES.least, SCALES.most);
const pairsOf = (list) => list.flatMap((a, index) => list.slice(index + 1).map((b) => [a, b]));

test('distances on the plane are true to within 1%', () =>
  holds(point, point, (a, b) => {
    const [from, to] = [a, b].map(toPlane);
    return Math.abs(Math.hypot(to.x - from.x, to.y - from.y) - distanceKm(a, b)) <= distanceKm(a, b) * 0.01 + 1e-9;
  }));

test('north is up and east is right', () => {
  const { x, y } = toPlane({ lat: CENTRAL_DOHA.lat + 0.1, lng: CENTRAL_DOHA.lng + 0.1 });
  expect([Math.sign(x), Math.sign(y)]).toEqual([1, -1]);
});

test('a map opens with every marker and the visitor in view', () =>
  holds(fc.array(point), point, (markers, you) => {
    const view = fitView(boundsOf({ markers, lines: [], you }), FRAME);
    return [...markers, you].every((at) => isWithin({ ...toFrame(view, toPlane(at)), width: 44, height: 44 }, FRAME));
  }));

test('a visitor abroad does not pull the map away', () => {
  const shown = { markers: [CENTRAL_DOHA], lines: [] };
  expect(boundsOf({ ...shown, you: { lat: 51.5, lng: 0 } })).toEqual(boundsOf(shown));
});

test('the ground follows a drag, and zoom has limits', () => {
  const view = { x: 0, y: 0, scale: 50 };
  expect(toFrame(panned(view, 25, -100), { x: 0, y: 0 })).toEqual({ x: 25, y: -100 });
  expect([1e9, 1e-9].map((factor) => zoomed(view, factor).scale)).toEqual([SCALES.most, SCALES.least]);
});

test('the scale bar is a round distance at its true length', () =>
  holds(scale, (pixelsPerKm) => {
    const { metres, pixels } = scaleBar({ scale: pixelsPerKm }, 88);
    expect(String(metres)).toMatch(/^[125]0+$/);
    expect(pixels / pixelsPerKm).toBeCloseTo(metres / 1000);
    expect(pixels > 35 && pixels < 88.001).toBe(true);
  }));

test('pins never overlap, and every marker is in one', () =>
  holds(fc.array(point, { minLength: 1, maxLength: 60, size: 'max' }), between(1, 40), (markers, pixelsPerKm) => {
    const points = markers.map(toPlane);
    const pins = gatherPins(points, pixelsPerKm, 44);
    const boxes = pins.map((pin) => ({
      ...toFrame({ x: 0, y: 0, scale: pixelsPerKm }, pin),
      width: 43.99,
      height: 43.99,
    }));
    expect(pairsOf(boxes).filter(([a, b]) => overlap(a, b))).toEqual([]);
    expect(pins.flatMap(({ members }) => members)).toHaveLength(points.length);
    expect(pins[0].members[0]).toBe(points[0]);
  }));

test('labels stay in the frame, off each other and off obstacles', () => {
  const box = fc.record({
    x: between(-144, 144),
    y: between(-120, 120),
    width: between(20, 150),
    height: between(18, 36),
    clear: fc.constant(13),
  });
  holds(fc.array(box, { maxLength: 30 }), box, (labels, obstacle) => {
    const placed = placeLabels(labels, [obstacle], FRAME);
    return (
      placed.every((label) => isWithin(label, FRAME)) && !pairsOf([obstacle, ...placed]).some(([a, b]) => overlap(a, b))
    );
  });
});

test('a label goes below its point, or else beside it', () => {
  const label = { x: 0, y: 0, width: 60, height: 20, clear: 10 };
  expect(placeLabels([label, label], [], FRAME)).toMatchObject([
    { x: 0, y: 20 },
    { x: 40, y: 0 },
  ]);
});
