import { spendingSummary } from '@visitor-companion/rules/spending/totals.js';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { Icon } from '#components/Icon';
import { MeterBar } from '#components/MeterBar';
import { Hint, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatQar } from '#i18n/format';
import { layout } from '#styles/layout';
import { size } from '#styles/theme';
import { CATEGORY_ICONS, styles } from '../index.styles';

export function TotalsCard({ expenses }) {
  const t = useText();
  const { total, byCategory } = useMemo(() => spendingSummary(expenses), [expenses]);
  return (
    <Card>
      <View testID="total">
        <Hint level={2}>{t('spending.total')}</Hint>
        <Text variant="hero" tone="info">
          {formatQar(total)}
        </Text>
      </View>
      {Object.entries(byCategory).map(([category, qar]) => (
        <View key={category} testID={`total-${category}`} style={styles.category}>
          <View style={layout.row}>
            <Icon name={CATEGORY_ICONS[category]} size={size.iconSmall} />
            <Text variant="small" style={layout.fill}>
              {t(`spending.categories.${category}`)}
            </Text>
            <Text variant="label" soft={!Number(qar)} style={layout.shrink}>
              {formatQar(qar)}
            </Text>
          </View>
          <MeterBar share={qar / total} />
        </View>
      ))}
    </Card>
  );
}
