import { earliestExpiry } from '@visitor-companion/rules/permit/schemas.js';
import { isDate } from '@visitor-companion/rules/common/dates.js';
import { Pressable, View } from 'react-native';
import { Notice } from '#components/Notice';
import { pathLabel } from '#components/permit/words';
import { Text } from '#components/Text';
import { errorText } from '#i18n';
import { formatDate } from '#i18n/format';
import { layout } from '#styles/layout';
import { useAttention } from '../hooks/useAttention';
import { styles } from '../index.styles';

/** The values that the errors' words need. */
export const faultValues = ({ arrival_date: arrival }) => ({
  date: isDate(arrival) ? formatDate(earliestExpiry(arrival)) : '',
});

/** Lists `faults`, pairs of path and code, each leading to its field. It takes the focus at each new `attempt`. */
export function Faults({ faults, answers, travellers = [], attempt, onPick }) {
  const summary = useAttention(attempt);
  if (!faults.length) return null;
  const links = faults.map(([field, code]) => (
    <Pressable key={field} role="button" onPress={() => onPick(field)} style={styles.fault}>
      <Text variant="small" tone="danger" style={styles.link}>
        {`${pathLabel(travellers, field)}: ${errorText(code, faultValues(answers))}`}
      </Text>
    </Pressable>
  ));
  return (
    <View ref={summary} tabIndex={-1} style={styles.unringed}>
      <Notice tone="danger" title={errorText('invalid')} actions={<View style={layout.fill}>{links}</View>} />
    </View>
  );
}
