import { Pressable, StyleSheet, View } from 'react-native';
import { layout } from '#styles/layout';
import { colours, radius, shadow, size, space, tones } from '#styles/theme';

/** A white card. `tone` stripes its leading edge. With `onPress` its body is one button; `actions` sit at its foot. */
export function Card({ tone, onPress, label, actions, style, children, ...props }) {
  return (
    <View
      style={[styles.card, tone && { borderStartWidth: size.stripe, borderStartColor: tones[tone].solid }, style]}
      {...props}
    >
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          onPress={onPress}
          style={({ pressed }) => [styles.body, pressed && layout.pressed]}
        >
          {children}
        </Pressable>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {actions && <View style={[layout.wrap, styles.actions]}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colours.card, borderRadius: radius.card, ...shadow.card },
  body: { padding: space.lg, gap: space.sm },
  actions: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
