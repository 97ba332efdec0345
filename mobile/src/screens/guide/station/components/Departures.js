import { StyleSheet, View } from 'react-native';
import { Card } from '#components/Card';
import { Hint, Text } from '#components/Text';
import { LineBadge } from '#components/transit/LineBadge';
import { timeText, towardsText } from '#components/transit/looks';
import { EstimateNote } from '#components/transit/Notes';
import { useText } from '#hooks/useText';
import { formatMinutes } from '#i18n/format';
import { layout } from '#styles/layout';
import { colours, space } from '#styles/theme';

export function Departures({ departures, lineById }) {
  const t = useText();
  return (
    <>
      <Card>
        {departures.map((departure, index) => (
          <View key={index} accessible testID="departure" style={[layout.between, index > 0 && styles.ruled]}>
            <View style={styles.service}>
              <Text variant="label">{towardsText(departure)}</Text>
              <LineBadge line={lineById.get(departure.line_id)} />
            </View>
            <View style={styles.when}>
              <Text variant="strong" style={styles.time}>
                {timeText(departure.time, departure.estimated)}
              </Text>
              <Hint>
                {departure.wait ? t('transit.in', { time: formatMinutes(departure.wait) }) : t('transit.now')}
              </Hint>
            </View>
          </View>
        ))}
      </Card>
      {departures.some(({ estimated }) => estimated) && <EstimateNote />}
    </>
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colours.line, paddingTop: space.sm },
  service: { flex: 1, gap: space.xs },
  when: { alignItems: 'flex-end', maxWidth: '45%' },
  time: { textAlign: 'right' },
});
