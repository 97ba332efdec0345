import { StyleSheet, View } from 'react-native';
import { layout } from '#styles/layout';
import { size, space } from '#styles/theme';
import { Card } from '../Card';
import { IconCircle } from '../Icon';
import { Hint, Text } from '../Text';

/** A count and what it counts. Put several in a `StatCards`. */
export function StatCard({ icon, tone = 'info', label, value, hint, onPress }) {
  return (
    <Card tone={tone} label={`${label}: ${value}`} onPress={onPress} style={styles.card}>
      <View style={layout.between}>
        <View style={layout.fill}>
          <Text variant="label" soft>
            {label}
          </Text>
          <Text variant="hero">{value}</Text>
        </View>
        <IconCircle name={icon} tone={tone} />
      </View>
      {hint && <Hint>{hint}</Hint>}
    </Card>
  );
}

export const StatCards = ({ children }) => <View style={styles.cards}>{children}</View>;

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  card: { flexGrow: 1, flexBasis: size.sidebar },
});
