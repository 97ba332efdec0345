import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { layout } from '../styles/layout';
import { colours, radius, shadow, size, space } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Give it to Screen's `floating`, which leaves room for it. */
export function FloatingButton({ icon, ground = colours.primary, onPress, children }) {
  return (
    <View style={[styles.lift, { backgroundColor: ground }]}>
      <TouchableRipple role="button" borderless onPress={onPress} style={styles.button}>
        <View style={layout.row}>
          <Icon name={icon} colour={colours.onPrimary} />
          <Text variant="strong" colour={colours.onPrimary}>
            {children}
          </Text>
        </View>
      </TouchableRipple>
    </View>
  );
}

const styles = StyleSheet.create({
  lift: { borderRadius: radius.round, ...shadow.raised },
  button: {
    minHeight: size.button + space.sm,
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    borderRadius: radius.round,
  },
});
