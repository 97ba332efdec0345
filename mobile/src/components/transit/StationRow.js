import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../Card';
import { IconCircle } from '../Icon';
import { Caption, Text } from '../Text';
import { LineBadges } from './LineBadge';
import { MODE_ICONS } from './looks';
import { useLargeText } from '#hooks/useLargeText';
import { useText } from '#hooks/useText';
import { formatKm, localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { size, space } from '#styles/theme';

const MOST_LINES = 8;

export function StationRow({ stop, lines, mode, km }) {
  const t = useText();
  const navigation = useNavigation();
  const largeText = useLargeText();
  return (
    <Card testID="station-row" onPress={() => navigation.navigate('Station', { id: stop.id })}>
      <View style={styles.row}>
        {!largeText && <IconCircle name={MODE_ICONS[mode]} size={size.touch} />}
        <View style={styles.words}>
          <View style={layout.between}>
            <Text variant="strong" style={layout.fill}>
              {localised(stop, 'name')}
            </Text>
            {km !== undefined && (
              <Text variant="label" tone="info">
                {formatKm(km)}
              </Text>
            )}
          </View>
          <LineBadges lines={lines.slice(0, MOST_LINES)} />
          {lines.length > MOST_LINES && (
            <Caption>{t('transit.moreLines', { more: lines.length - MOST_LINES })}</Caption>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
});
