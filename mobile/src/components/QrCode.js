import { create } from 'qrcode';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colours, size } from '#styles/theme';

/** The blank border that a scanner needs, in modules. */
const QUIET = 4;

function drawingOf(text) {
  const { modules } = create(text);
  let path = '';
  for (let row = 0; row < modules.size; row += 1)
    for (let column = 0; column < modules.size; column += 1)
      if (modules.get(row, column)) path += `M${column + QUIET} ${row + QUIET}h1v1h-1z`;
  return { path, side: modules.size + 2 * QUIET };
}

/** `text`, of up to 2,300 bytes, as a QR code. It is dark on white in either theme, and never mirrored. */
export function QrCode({ text, label }) {
  const { path, side } = useMemo(() => drawingOf(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill={colours.onPrimary} />
        <Path d={path} fill={colours.onPale} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%', maxWidth: size.touch * 7, aspectRatio: 1 },
});
