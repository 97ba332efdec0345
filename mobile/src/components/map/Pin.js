import { StyleSheet, View } from 'react-native';
import { colours, radius, shadow, size, space } from '#styles/theme';
import { Text } from '../Text';

export const PIN = size.icon;

/** White, or dark on a pale `#rrggbb` such as the Gold line's. */
export function inkOn(colour) {
  const [red, green, blue] = [1, 3, 5].map((at) => (parseInt(colour.slice(at, at + 2), 16) / 255) ** 2.2);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue > 0.25 ? colours.onPale : colours.onPrimary;
}

export function Pin({ marker: { label, colour = colours.accent } }) {
  return (
    <View style={[styles.pin, { backgroundColor: colour }]}>
      {label ? (
        <Text variant="caption" colour={inkOn(colour)} allowFontScaling={false} numberOfLines={1}>
          {label}
        </Text>
      ) : (
        <View style={styles.eye} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    minWidth: PIN,
    height: PIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colours.card,
    ...shadow.card,
  },
  eye: { width: space.sm, height: space.sm, borderRadius: radius.round, backgroundColor: colours.card },
});
