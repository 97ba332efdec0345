import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { QAR, withCurrencyDecimals } from '@visitor-companion/rules/spending/currencies.js';
import { isFarDate } from '@visitor-companion/rules/spending/log.js';
import { expenseInQar } from '@visitor-companion/rules/spending/totals.js';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { IconCircle } from '#components/Icon';
import { StatusChip, SyncMark } from '#components/StatusChip';
import { Hint, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatAmount, formatDate, formatDay, formatQar, leftToRight } from '#i18n/format';
import { size } from '#styles/theme';
import { CATEGORY_ICONS, styles } from '../index.styles';

export function ExpenseRow({ expense, onPress }) {
  const t = useText();
  const { amount, currency, rate_to_qar, category, spent_on, note } = expense;
  const categoryName = t(`spending.categories.${category}`);
  const today = qatarDate(new Date());
  const date = spent_on.slice(0, 4) === today.slice(0, 4) ? formatDay(spent_on) : formatDate(spent_on);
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
            <Hint style={styles.lead}>{note ? `${date} · ${categoryName}` : date}</Hint>
            {currency !== QAR && (
              <Hint>
                {leftToRight(`${formatAmount(withCurrencyDecimals(amount, currency))} ${currency} × ${rate_to_qar}`)}
              </Hint>
            )}
          </View>
          {spent_on > today && isFarDate(spent_on, today) && (
            <StatusChip tone="warning" icon="calendar-alert">
              {t('spending.checkDate')}
            </StatusChip>
          )}
          <SyncMark record={expense} />
        </View>
      </View>
    </Card>
  );
}
