import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, size, space } from '#styles/theme';
import { Text } from './Text';

/** The blue bar, with `leading` before the title and `children` after it. */
export function TitleBar({ leading, title, children }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top + space.xs, minHeight: top + size.touch + space.md }]}>
      {leading}
      <Text
        variant="heading"
        level={1}
        colour={colours.onPrimary}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingBottom: space.xs,
    backgroundColor: colours.primary,
  },
  title: { flex: 1, paddingHorizontal: space.sm },
});
