// What a map is made of. Each is placed in pixels from the map's middle.
import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { colours, mapColours, space, type } from '#styles/theme';
import { Text } from '../Text';

/** Has a browser keep the picture of a view, and not paint it again each time that it moves. */
export const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } });

/** By a transform, which Arabic does not mirror as it does left and right. */
export const boxAt = ({ x, y, angle = 0 }, width, height = width) => [
  styles.placed,
  {
    width,
    height,
    marginStart: -width / 2,
    marginTop: -height / 2,
    transform: [{ translateX: x }, { translateY: y }, { rotate: `${angle.toFixed(3)}rad` }],
  },
];

export function Drawing({ frame, children }) {
  return (
    <View aria-hidden style={[boxAt({ x: 0, y: 0 }, frame.width, frame.height), styles.passive]}>
      <Svg {...frame}>
        <G transform={`translate(${frame.width / 2} ${frame.height / 2})`} fill="none">
          {children}
        </G>
      </Svg>
    </View>
  );
}

/** Parts writing from the lines behind it. */
export const HALO = Platform.select({
  web: {
    textShadow: ['1px 1px', '-1px 1px', '1px -1px', '-1px -1px'].map((by) => `${by} 1px ${mapColours.land}`).join(),
  },
  default: { textShadowColor: mapColours.land, textShadowRadius: 3 },
});
const { fontSize } = type.caption;

export const NAME_STYLES = {
  pin: { paddingHorizontal: space.xs, borderRadius: space.xs, overflow: 'hidden', backgroundColor: colours.card },
  landmark: { ...HALO, color: colours.text, fontWeight: '400' },
  station: { ...HALO, color: colours.accent, fontSize: fontSize - 1, fontWeight: '600' },
  city: { ...HALO, color: colours.text, fontSize: fontSize + 2, fontWeight: '700' },
  town: { ...HALO, color: colours.text, fontWeight: '600' },
  district: { ...HALO, color: mapColours.district, fontWeight: '700' },
  street: { ...HALO, color: mapColours.name, fontSize: fontSize - 1, fontWeight: '400' },
};

/** The system's own text, since SVG's does not join Arabic letters on a phone. */
export const Name = memo(function Name({ kind, text, lines, width, height, x, y, angle }) {
  return (
    <View aria-hidden style={[boxAt({ x, y, angle }, width, height), styles.passive]}>
      <Text variant="caption" centred numberOfLines={lines} allowFontScaling={false} style={styles[kind]}>
        {text}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  placed: { position: 'absolute', start: '50%', top: '50%', alignItems: 'center', justifyContent: 'center' },
  passive: { pointerEvents: 'none' },
  ...NAME_STYLES,
});
