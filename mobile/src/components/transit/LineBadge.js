import { StyleSheet, View } from 'react-native';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { colours, radius, space } from '#styles/theme';
import { Text } from '../Text';
import { lineColour } from './looks';

/** A line's name beside its colour. The name is never written on the colour, which comes from a feed. */
export function LineBadge({ line }) {
  const t = useText();
  const name = localised(line, 'name');
  return (
    <View style={[layout.chip, styles.badge]}>
      <View style={[styles.dot, { backgroundColor: lineColour(line) }]} />
      <Text variant="caption" tone={line.suspended ? 'danger' : undefined} style={layout.shrink}>
        {line.suspended ? t('transit.suspendedLine', { name }) : name}
      </Text>
    </View>
  );
}

export const LineBadges = ({ lines }) => (
  <View style={[layout.wrap, styles.badges]}>
    {lines.map((line) => (
      <LineBadge key={line.id} line={line} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  badge: { paddingVertical: space.xs / 2, borderWidth: 1, borderColor: colours.line, backgroundColor: colours.card },
  dot: { width: space.md, height: space.md, borderRadius: radius.round },
  badges: { gap: space.xs },
});
