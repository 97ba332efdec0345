// The release web build's icons (see scripts/subsetIcons.js). The browser redraws text when its font arrives, so an icon
// needs none of the loading state that it has on a phone.
import { StyleSheet, Text } from 'react-native';

const FAMILY = 'icons';

export function iconSet(glyphs, fontUrl) {
  document.fonts.add(new FontFace(FAMILY, `url("${fontUrl}")`, { display: 'block' }));
  return function Glyph({ name, size, color, style, ...props }) {
    return (
      <Text {...props} style={[styles.glyph, { fontSize: size, color }, style]}>
        {name in glyphs ? String.fromCodePoint(glyphs[name]) : '?'}
      </Text>
    );
  };
}

const styles = StyleSheet.create({ glyph: { fontFamily: FAMILY, userSelect: 'none' } });
