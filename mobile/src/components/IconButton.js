import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colours, radius, size } from '#styles/theme';
import { usePress } from './Button';
import { Icon } from './Icon';

export function IconButton({ icon, label, colour = colours.accent, ground, mirrored, disabled, onPress, ...props }) {
  const { press } = usePress(onPress);
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={press}
      style={[styles.button, { backgroundColor: ground }]}
      {...props}
    >
      <Icon name={icon} colour={disabled ? colours.outline : colour} mirrored={mirrored} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
