import { G, Path, Rect } from 'react-native-svg';
import { colours, size, tones } from '#styles/theme';
import { LAND } from './coast';
import { Drawing } from './Placed';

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

/** The sea and land of a map with no streets. */
export function SketchGround({ view, frame, gridStep }) {
  return (
    <Drawing frame={frame}>
      <Rect x={-frame.width / 2} y={-frame.height / 2} {...frame} fill={colours.primary} fillOpacity={0.2} />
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
    </Drawing>
  );
}
