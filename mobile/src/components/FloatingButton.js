import { Pressable, StyleSheet } from 'react-native';
import { layout } from '#styles/layout';
import { colours, radius, shadow, size, space } from '#styles/theme';
import { Icon } from './Icon';
import { absorbSecondTap } from './TapShield';
import { Text } from './Text';

/** Give it to Screen's `floating`, which leaves room for it. */
export const FloatingButton = ({ icon, ground = colours.primary, onPress, children }) => (
  <Pressable
    role="button"
    onPress={(event) => {
      absorbSecondTap(event);
      onPress();
    }}
    style={({ pressed }) => [layout.row, styles.button, { backgroundColor: ground }, pressed && layout.pressed]}
  >
    <Icon name={icon} colour={colours.onPrimary} />
    <Text variant="strong" colour={colours.onPrimary}>
      {children}
    </Text>
  </Pressable>
);

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    paddingHorizontal: space.xl,
    borderRadius: radius.round,
    ...shadow.raised,
  },
});
