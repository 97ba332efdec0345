import { View } from 'react-native';
import { StatusChip } from '#components/StatusChip';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatQar } from '#i18n/format';
import { styles } from '../index.styles';

/** The head of an answer: its name, its total, and how far that is over the cheapest, if it has an `extra`. */
export function Priced({ title, total, extra, unproven }) {
  const t = useText();
  const best = unproven ? t('sim.advice.bestFound') : t('connect.advice.cheapest');
  return (
    <View style={styles.priced}>
      <View style={styles.pricedWords}>
        <Text variant="heading" level={3}>
          {title}
        </Text>
        <StatusChip tone={extra ? 'neutral' : 'success'} icon={extra ? undefined : 'check-circle-outline'}>
          {extra ? t('connect.advice.dearer', { price: formatQar(extra) }) : best}
        </StatusChip>
      </View>
      <Text variant="title" tone="info">
        {formatQar(total)}
      </Text>
    </View>
  );
}
