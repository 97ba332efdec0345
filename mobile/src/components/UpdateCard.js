import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useText } from '#hooks/useText';
import { useUrgentAlerts } from '#hooks/useUpdates';
import { formatInstant, localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { Card } from './Card';
import { StatusChip } from './StatusChip';
import { Caption, Hint, Text } from './Text';

function AlertChip({ update }) {
  const t = useText();
  const standing = useUrgentAlerts().some(({ id }) => id === update.id);
  return (
    <StatusChip tone={standing ? 'danger' : 'neutral'} icon={standing ? 'alert' : 'check-circle-outline'}>
      {t(standing ? 'updates.urgentUntil' : 'updates.ended', { time: formatInstant(update.ends_at) })}
    </StatusChip>
  );
}

/** When an official update came out, and whether it is urgent or pinned. */
export function UpdateByline({ update }) {
  const t = useText();
  return (
    <View style={layout.wrap}>
      {update.urgent && <AlertChip update={update} />}
      {update.pinned && (
        <StatusChip tone="warning" icon="pin">
          {t('updates.pinned')}
        </StatusChip>
      )}
      <Caption>{formatInstant(update.published_at)}</Caption>
    </View>
  );
}

export function UpdateCard({ update }) {
  const navigation = useNavigation();
  return (
    <Card tone={update.pinned ? 'warning' : 'info'} onPress={() => navigation.navigate('Update', { id: update.id })}>
      <Text variant="strong">{localised(update, 'title')}</Text>
      <Hint numberOfLines={2}>{localised(update, 'body')}</Hint>
      <UpdateByline update={update} />
    </Card>
  );
}
