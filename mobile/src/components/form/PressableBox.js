import { Pressable } from 'react-native';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { fieldStyles } from './Field';

/** Looks like an input, and opens a picker. */
export function PressableBox({ ref, label, shown, icon, error, onPress }) {
  const t = useText();
  const words = shown || t('common.choose');
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={`${label}: ${words}`}
      onPress={onPress}
      style={({ pressed }) => [fieldStyles.box, error && fieldStyles.wrong, pressed && layout.pressed]}
    >
      <Text soft={!shown} style={layout.fill}>
        {words}
      </Text>
      <Icon name={icon} />
    </Pressable>
  );
}
