import { View } from 'react-native';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { size, tones } from '#styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function StatusChip({ tone = 'neutral', icon, children }) {
  return (
    <View style={[layout.chip, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} size={size.iconSmall} colour={tones[tone].text} />}
      <Text variant="caption" tone={tone} style={layout.shrink}>
        {children}
      </Text>
    </View>
  );
}

/** Marks a record from `useRecords` whose change is waiting, or was refused. */
export function SyncMark({ record }) {
  const t = useText();
  if (record.refused)
    return (
      <StatusChip tone="danger" icon="alert-circle-outline">
        {t('sync.refused')}
      </StatusChip>
    );
  return record.waiting ? <StatusChip icon="cloud-upload-outline">{t('sync.waiting')}</StatusChip> : null;
}
