import { StyleSheet, View } from 'react-native';
import { Icon } from '#components/Icon';
import { layout } from '#styles/layout';
import { colours, radius, size, space, tones } from '#styles/theme';

const PRINT_WIDTHS = ['70%', '100%', '50%'];
const LETTERS = Array.from({ length: 22 }, (_, index) => index);

const MachineLine = () => (
  <View style={styles.line}>
    {LETTERS.map((index) => (
      <View key={index} style={styles.letter} />
    ))}
  </View>
);

/** A photo page with its two machine-readable lines picked out. */
export function PassportPicture() {
  return (
    <View aria-hidden style={styles.page}>
      <View style={layout.row}>
        <Icon name="account-box" size={size.button} colour={colours.outline} />
        <View style={styles.prints}>
          {PRINT_WIDTHS.map((width) => (
            <View key={width} style={[styles.print, { width }]} />
          ))}
        </View>
      </View>
      <View style={styles.lines}>
        <MachineLine />
        <MachineLine />
      </View>
    </View>
  );
}

const framed = { gap: space.xs, borderWidth: 1, borderRadius: radius.control };

const styles = StyleSheet.create({
  page: {
    ...framed,
    alignSelf: 'center',
    width: size.button * 3.5,
    padding: space.sm,
    borderColor: colours.outline,
    backgroundColor: colours.page,
  },
  prints: { flex: 1, gap: space.sm },
  print: { height: space.xs, borderRadius: radius.round, backgroundColor: colours.line },
  lines: { ...framed, padding: space.sm, borderColor: colours.accent, backgroundColor: tones.info.tint },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
  letter: { width: space.xs, height: space.xs, backgroundColor: colours.primary },
});
