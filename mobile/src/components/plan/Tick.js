import { Pressable, StyleSheet } from 'react-native';
import { useText } from '#hooks/useText';
import { toastFailure } from '#services/feedback';
import { layout } from '#styles/layout';
import { colours, size, tones } from '#styles/theme';
import { Icon } from '../Icon';
import { absorbSecondTap } from '../TapShield';

/** Ticks the stop `name` off, or on again. A double tap is one tick, since on Home the next stop takes its place. */
export function Tick({ name, done, onChange }) {
  const t = useText();
  const toggle = () => onChange(!done).catch(toastFailure);
  return (
    <Pressable
      role="checkbox"
      aria-checked={done}
      aria-label={t('today.tick', { name })}
      onPress={(event) => {
        absorbSecondTap(event);
        toggle();
      }}
      onKeyDown={(event) => event.key === ' ' && toggle()}
      style={({ pressed }) => [styles.tick, pressed && layout.pressed]}
    >
      <Icon
        name={done ? 'check-circle' : 'check-circle-outline'}
        size={size.iconLarge}
        colour={done ? tones.success.text : colours.outline}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tick: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
});
