import { Text as NativeText, StyleSheet } from 'react-native';
import { colours, tones, type } from '#styles/theme';

/** `variant` is a style of the theme's `type`. `level` makes it a heading. `soft`, `tone` or `colour` colour it. */
export function Text({ variant = 'body', level, soft, tone, colour, centred, style, ...props }) {
  const color = colour ?? (tone ? tones[tone].text : soft ? colours.textSoft : colours.text);
  const heading = level && { role: 'heading', 'aria-level': level };
  return (
    <NativeText
      {...heading}
      {...props}
      style={[type[variant], centred ? styles.centred : styles.leading, { color }, style]}
    />
  );
}

export const SectionHeading = (props) => <Text variant="heading" level={2} {...props} />;
export const Hint = (props) => <Text variant="small" soft {...props} />;
export const Caption = (props) => <Text variant="caption" soft {...props} />;

const styles = StyleSheet.create({ leading: { textAlign: 'left' }, centred: { textAlign: 'center' } });
