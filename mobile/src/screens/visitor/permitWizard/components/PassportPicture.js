import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { colours, size, tones } from '../../../../styles/theme';

const PRINT = [
  [18, 120],
  [30, 145],
  [42, 105],
  [54, 130],
];

/** A photo page with its two machine-readable lines picked out. */
export function PassportPicture() {
  return (
    <View aria-hidden>
      <Svg width="100%" height={size.button * 2} viewBox="0 0 160 104">
        <Rect x={1} y={1} width={158} height={102} rx={8} fill={colours.page} stroke={colours.outline} />
        <Rect x={12} y={12} width={38} height={48} rx={4} fill={colours.muted} />
        <Circle cx={31} cy={31} r={9} fill={colours.outline} />
        <Path d="M15 60a16 16 0 0 1 32 0z" fill={colours.outline} />
        {PRINT.map(([y, end]) => (
          <Line key={y} x1={62} x2={end} y1={y} y2={y} stroke={colours.line} strokeWidth={4} strokeLinecap="round" />
        ))}
        <Rect x={7} y={69} width={146} height={28} rx={4} fill={tones.info.tint} stroke={colours.primary} />
        {[78, 88].map((y) => (
          <Line key={y} x1={13} x2={147} y1={y} y2={y} stroke={colours.primary} strokeWidth={4} strokeDasharray="3 2" />
        ))}
      </Svg>
    </View>
  );
}
