// Redraws a row of print level and at the size that the glyph network knows.
import { relativeTo, wayFrom } from './findLines.js';
import { PITCH } from './glyphs.js';
import { brightnessAt, draw } from './pixels.js';

export const LINE_LENGTH = 44;

const sum = (items, term) => items.reduce((total, item) => total + term(item), 0);

/** The least-squares parabola through the points, for a page that is not quite flat. It runs on straight past them. */
function fitCurve(points) {
  const mean = sum(points, ({ along }) => along) / points.length;
  const moment = (power) => sum(points, ({ along }) => (along - mean) ** power);
  const [skew, spread] = [moment(3) / moment(2), moment(2) / points.length];
  const within = (along) => Math.min(Math.max(along, points[0].along), points.at(-1).along);
  // These three are orthogonal over the points, so each one's share is found by itself.
  const shapes = [() => 1, (at) => at - mean, (at) => (within(at) - mean) ** 2 - skew * (within(at) - mean) - spread];
  const shares = shapes.map(
    (shape) =>
      sum(points, ({ along, across }) => across * shape(along)) / sum(points, ({ along }) => shape(along) ** 2),
  );
  return (along) => shares[0] + shares[1] * shapes[1](along) + shares[2] * shapes[2](along);
}

/** The spacing at which the ink along the row repeats. Measured in short runs, since perspective makes it drift. */
function measurePitch(picture, pointAt, { length, height }) {
  const step = height / 10;
  const profile = Array.from({ length: length / step }, (_, at) =>
    sum([-0.4, -0.3, -0.2, -0.1, 0, 0.1, 0.2, 0.3, 0.4], (across) =>
      brightnessAt(picture, ...pointAt(at * step, across * height)),
    ),
  );
  let best = { strength: -1 };
  for (let period = 7; period < 17; period *= 1.015) {
    let strength = 0;
    for (let start = 0; start + 100 <= profile.length; start += 50) {
      const run = profile.slice(start, start + 100);
      const mean = sum(run, Number) / run.length;
      const wave = (shape) =>
        run.reduce((total, value, at) => total + (value - mean) * shape((2 * Math.PI * at) / period), 0);
      strength += Math.hypot(wave(Math.cos), wave(Math.sin));
    }
    if (strength > best.strength) best = { strength, period };
  }
  return best.period * step;
}

/**
 * A row from `findLines` as a track: `pointAt(along, across)` gives `[x, y]`, and the whole line lies between `from` and
 * `to`, even where the row is only a part of it.
 */
export function trackOf(picture, { points, height }) {
  const [origin] = points;
  const way = wayFrom(origin, points.at(-1));
  const curve = fitCurve(points.map((point) => relativeTo(origin, way, point)));
  function pointAt(along, across) {
    const aside = curve(along) + across;
    return [origin.x + along * way.x - aside * way.y, origin.y + along * way.y + aside * way.x];
  }
  const pitch = measurePitch(picture, pointAt, { length: way.length, height });
  const margin = Math.max(0, LINE_LENGTH * pitch - way.length) + 2.5 * pitch;
  const place = (point) => relativeTo(origin, way, point);
  return { pointAt, place, pitch, from: -margin, to: way.length + margin };
}

/** The same track, read from its other end. */
export const turnedOver = ({ pointAt, place, pitch, from, to }) => ({
  pointAt: (along, across) => pointAt(-along, -across),
  place: (point) => ({ along: -place(point).along, across: -place(point).across }),
  pitch,
  from: -to,
  to: -from,
});

/** A picture of the track between `top` and `bottom` pitches from its middle, with `zoom` times the usual pixels. */
export function straighten(picture, { pointAt, pitch, from, to }, top, bottom, zoom = 1) {
  const step = pitch / PITCH / zoom;
  const height = Math.round((bottom - top) * PITCH * zoom);
  const spread = step > 1.2 ? [-step / 4, step / 4] : [0];
  return draw(Math.round((to - from) / step), height, (x, y) => {
    let total = 0;
    for (const along of spread) {
      for (const across of spread) {
        const point = pointAt(from + x * step + along, top * pitch + (y + 0.5) * step + across);
        total += brightnessAt(picture, point[0], point[1]);
      }
    }
    return total / spread.length ** 2;
  });
}
