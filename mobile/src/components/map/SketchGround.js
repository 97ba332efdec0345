import { COAST } from '@visitor-companion/rules/map/coast.data.js';
import { toFrame, toPlane } from '@visitor-companion/rules/map/view.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colours, size, space, tones } from '#styles/theme';

const pathOf = (view, points) =>
  points
    .map((point) => toFrame(view, point))
    .map(({ x, y }, index) => `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');

const LONGEST_BEND_KM = 0.8;

/** A closed curve through the points of a ring, so that a coarse shore does not look cut with scissors. */
function shoreOf(ring) {
  const points = ring.map(([lat, lng]) => toPlane({ lat, lng }));
  const at = (index) => points[(index + points.length) % points.length];
  const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
  const written = ({ x, y }) => `${x.toFixed(3)} ${y.toFixed(3)}`;
  function handle(index, side) {
    const [behind, here, ahead] = [at(index - side), at(index), at(index + side)];
    const reach =
      Math.min(apart(here, ahead) / 3, apart(here, behind) / 2, LONGEST_BEND_KM) / (apart(behind, ahead) || 1);
    return { x: here.x + (ahead.x - behind.x) * reach, y: here.y + (ahead.y - behind.y) * reach };
  }
  const curves = points.map(
    (_, index) => `C${[handle(index, 1), handle(index + 1, -1), at(index + 1)].map(written).join(' ')}`,
  );
  return `M${written(at(0))}${curves.join('')}Z`;
}

/** In kilometres: the view moves and scales it, so a drag does not write it again. */
const LAND = COAST.map(shoreOf).join('');

/** Squares as wide as the scale bar, fixed to the ground. */
function gridOf(view, { width, height }, step) {
  const crossings = (middle, span) =>
    Array.from(
      { length: Math.ceil(span / step) + 2 },
      (_, index) => (Math.floor((middle * view.scale - span / 2) / step) + index) * step - middle * view.scale,
    );
  return [
    ...crossings(view.x, width).map((x) => `M${x} ${-height}V${height}`),
    ...crossings(view.y, height).map((y) => `M${-width} ${y}H${width}`),
  ].join('');
}

/** One path for each colour, and one dot for each spot, however many markers share it. */
function dotPaths(dots) {
  const spots = new Map();
  for (const { x, y, colour } of dots) {
    if (!spots.has(colour)) spots.set(colour, new Set());
    spots.get(colour).add(`M${Math.round(x / 3) * 3} ${Math.round(y / 3) * 3}h0.1`);
  }
  return [...spots].map(([colour, moves]) => [colour, [...moves].join('')]);
}

/** Sea, land, lines and dots: all of the sketch that is only drawn. */
export function SketchGround({ view, frame, gridStep, lines, dots, you }) {
  const routes = lines.map(({ points, colour = colours.primary }) => [colour, pathOf(view, points.map(toPlane))]);
  const stroke = ([colour, path], index, width) => (
    <Path key={index} d={path} stroke={colour} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round" />
  );
  return (
    <View aria-hidden style={styles.ground}>
      <Svg {...frame}>
        <Rect {...frame} fill={colours.primary} fillOpacity={0.2} />
        <G transform={`translate(${frame.width / 2} ${frame.height / 2})`} fill="none">
          <G transform={`scale(${view.scale}) translate(${-view.x} ${-view.y})`} strokeLinejoin="round">
            <Path d={LAND} stroke={tones.info.tint} strokeWidth={size.stripe / view.scale} fill={colours.page} />
            <Path
              d={LAND}
              fill={tones.warning.tint}
              fillOpacity={0.4}
              stroke={colours.primary}
              strokeOpacity={0.2}
              strokeWidth={1 / view.scale}
            />
          </G>
          <Path d={gridOf(view, frame, gridStep)} stroke={colours.outline} strokeOpacity={0.14} />
          {routes.map(([, path], index) => stroke([colours.card, path], index, size.stripe * 2))}
          {routes.map((route, index) => stroke(route, index, size.stripe))}
          {dotPaths(dots).map((spots, index) => stroke(spots, index, space.sm - 1))}
          {you && <Circle cx={you.x} cy={you.y} r={you.radius} fill={colours.primary} fillOpacity={0.15} />}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ ground: { position: 'absolute', pointerEvents: 'none' } });
