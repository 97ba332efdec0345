import { whenAt } from '@visitor-companion/rules/directions/when.js';
import { View } from 'react-native';
import { ChipChoice } from '#components/Chips';
import { DateInput } from '#components/form/DateField';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';

const CHOICES = ['now', 'leave', 'arrive'];
/** To arrive by this very minute is too late already, so that choice opens further on. */
const HEAD_START_MS = { leave: 0, arrive: 3_600_000 };

export const NOW = { when: undefined, day: undefined, time: undefined };

export function When({ params: { when, day, time } = {}, onChange }) {
  const t = useText();
  const chosen = CHOICES.includes(when) ? when : 'now';
  const options = CHOICES.map((value) => ({ value, label: t(`directions.when.${value}`) }));

  function choose(next) {
    if (next === 'now') onChange(NOW);
    else onChange(chosen === 'now' ? whenAt(next, new Date(Date.now() + HEAD_START_MS[next])) : { when: next });
  }
  const field = (key, value) => ({
    label: t(`directions.when.${key}`),
    value,
    style: styles.field,
    onChange: (text) => onChange({ [key]: text ?? undefined }),
  });

  return (
    <>
      <View role="radiogroup" aria-label={t('directions.when.title')} style={layout.wrap}>
        <ChipChoice options={options} value={chosen} onChange={choose} />
      </View>
      {chosen !== 'now' && (
        <View style={styles.fields}>
          <DateInput {...field('day', day)} />
          <DateInput mode="time" {...field('time', time)} />
        </View>
      )}
    </>
  );
}
