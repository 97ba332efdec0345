import { View } from 'react-native';
import { Button } from '#components/Button';
import { Notice } from '#components/Notice';
import { formatLength } from '#components/plan/legLooks';
import { itemWords } from '#components/plan/words';
import { Sheet } from '#components/Sheet';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { Badge } from './Badge';

export function TidySheet({ proposal: { stops, length, saved }, travel, onAccept, onClose }) {
  const t = useText();
  const located = stops.filter(({ place }) => place);
  const actions = (
    <>
      <Button kind="text" onPress={onClose}>
        {t('common.cancel')}
      </Button>
      <Button onPress={onAccept}>{t('days.tidy.accept')}</Button>
    </>
  );
  return (
    <Sheet title={t('days.tidy.action')} onClose={onClose} actions={actions}>
      <Notice tone="success" title={t('days.tidy.saves', { saved: formatLength(saved, travel) })}>
        {t('days.tidy.keeps', { after: formatLength(length, travel), before: formatLength(length + saved, travel) })}
      </Notice>
      {stops.map((stop) => (
        <View key={stop.item.id} style={layout.row}>
          <Badge number={located.indexOf(stop) + 1} />
          <Text style={layout.fill} numberOfLines={2}>
            {itemWords(stop.item, stop.place).title}
          </Text>
          <Text variant="label" tone="info">
            {stop.item.time}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}
