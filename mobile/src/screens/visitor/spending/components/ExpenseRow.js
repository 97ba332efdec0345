import { QAR, withCurrencyDecimals } from '@visitor-companion/rules/spending/currencies.js';
import { expenseInQar } from '@visitor-companion/rules/spending/totals.js';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { IconCircle } from '#components/Icon';
import { SyncMark } from '#components/StatusChip';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatDay, formatQar, leftToRight } from '#i18n/format';
import { size } from '#styles/theme';
import { CATEGORY_ICONS, styles } from '../index.styles';

export function ExpenseRow({ expense, onPress }) {
  const t = useText();
  const { amount, currency, rate_to_qar, category, spent_on, note } = expense;
  const categoryName = t(`spending.categories.${category}`);
  return (
    <Card testID="expense" onPress={onPress}>
      <View style={styles.expense}>
        <IconCircle name={CATEGORY_ICONS[category]} size={size.touch} />
        <View style={styles.words}>
          <View style={styles.line}>
            <Text variant="strong" numberOfLines={2} style={styles.lead}>
              {note || categoryName}
            </Text>
            <Text variant="strong">{formatQar(expenseInQar(expense))}</Text>
          </View>
          <View style={styles.line}>
            <Text variant="small" soft style={styles.lead}>
              {note ? `${formatDay(spent_on)} · ${categoryName}` : formatDay(spent_on)}
            </Text>
            {currency !== QAR && (
              <Text variant="small" soft>
                {leftToRight(`${withCurrencyDecimals(amount, currency)} ${currency} × ${rate_to_qar}`)}
              </Text>
            )}
          </View>
          <SyncMark record={expense} />
        </View>
      </View>
    </Card>
  );
}
