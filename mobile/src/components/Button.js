import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { toastFailure } from '#services/feedback';
import { colours, radius, size, space, tones } from '#styles/theme';
import { Icon } from './Icon';
import { absorbSecondTap } from './TapShield';
import { Text } from './Text';

const KINDS = {
  primary: { ground: colours.primary, ink: colours.onPrimary },
  secondary: { ground: colours.card, ink: colours.accent, border: colours.accent },
  tonal: { ground: tones.info.tint, ink: tones.info.text },
  text: { ink: colours.accent },
  danger: { ground: tones.danger.tint, ink: tones.danger.text },
  onBlue: { ink: colours.onPrimary, border: colours.onPrimary },
  disabled: { ground: colours.muted, ink: colours.textSoft },
};

/** While a promise from `onPress` is pending it shows a spinner and takes no second press; a rejection is toasted. */
export function usePress(onPress) {
  const [busy, setBusy] = useState(false);
  function press() {
    const result = busy ? undefined : onPress();
    if (!result?.then) return;
    setBusy(true);
    result.catch(toastFailure).finally(() => setBusy(false));
  }
  return { busy, press };
}

/** A double tap is one press. Unlike Paper's own button, its label wraps, so long words and large text are not cut. */
export function Button({ kind = 'primary', icon, label, small, disabled, onPress, style, children, ...props }) {
  const { busy, press } = usePress(onPress);
  const { ground, ink, border } = KINDS[disabled ? 'disabled' : kind];
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={busy}
      borderless
      disabled={disabled}
      onPress={(event) => {
        absorbSecondTap(event);
        press();
      }}
      style={[
        styles.button,
        small && styles.small,
        { backgroundColor: ground, borderColor: border ?? 'transparent' },
        style,
      ]}
      {...props}
    >
      <View style={styles.content}>
        {busy ? (
          <ActivityIndicator aria-hidden color={ink} />
        ) : (
          icon && <Icon name={icon} size={size.icon - space.xs} colour={ink} />
        )}
        <Text variant={small ? 'label' : 'strong'} colour={ink} centred style={styles.label}>
          {children}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    minWidth: size.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  small: { minHeight: size.touch, paddingHorizontal: space.md },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  label: { flexShrink: 1 },
});
