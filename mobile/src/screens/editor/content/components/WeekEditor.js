import { WEEKDAYS } from '@visitor-companion/rules/common/dates.js';
import { MAX_RANGES_A_DAY } from '@visitor-companion/rules/content/fields.js';
import { hoursOf } from '@visitor-companion/rules/content/hoursText.js';
import { pairsOf } from '@visitor-companion/rules/places/hours.js';
import { View } from 'react-native';
import { HintedButton } from '#components/console/HintedButton';
import { SystemPicker } from '#components/form/SystemPicker';
import { Hint, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { useWide } from '#hooks/useWide';
import { formatWeekday } from '#i18n/format';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';

const replacing = (items, index, item) => items.map((other, at) => (at === index ? item : other));

function Range({ name, pair, error, onChange, children }) {
  const t = useText();
  // A picker has no 24:00, and closing at 00:00 means the same.
  const picker = (index, label) => (
    <View style={[layout.row, styles.time]}>
      <SystemPicker
        mode="time"
        label={t(label, { name })}
        error={!pair[index] && error}
        value={pair[index] === '24:00' ? '00:00' : pair[index]}
        onChange={(time) => onChange(replacing(pair, index, time ?? ''))}
      />
    </View>
  );
  return (
    <View style={layout.wrap}>
      {picker(0, 'editor.hours.opens')}
      {picker(1, 'editor.hours.closes')}
      {children}
    </View>
  );
}

/** The ranges of each day of `hours`, which may be null. `prefix` tells its controls from those of another week on the page. */
export function WeekEditor({ hours, prefix, error, onChange }) {
  const t = useText();
  const wide = useWide();
  return WEEKDAYS.map((day) => {
    const pairs = pairsOf(hours?.[day]);
    const name = [prefix, formatWeekday(day)].filter(Boolean).join(' ');
    const setPairs = (next) => onChange(hoursOf((other) => (other === day ? next : pairsOf(hours?.[other]))));
    const rangeName = (index) => (index > 0 ? `${name} ${index + 1}` : name);
    // A phone has no room beside the times, so there one button beside the day removes its last range.
    const remover = (index) => (
      <HintedButton
        icon="minus"
        label={t('editor.hours.remove', { name: rangeName(index) })}
        onPress={() => setPairs(pairs.filter((_, at) => at !== index))}
      />
    );
    return (
      <View key={day} style={styles.day}>
        <View style={styles.dayHead}>
          <Text variant="label" style={layout.fill}>
            {formatWeekday(day)}
          </Text>
          {pairs.length === 0 ? (
            <Hint>{t(hours ? 'editor.hours.closed' : 'common.notKnown')}</Hint>
          ) : (
            <HintedButton
              icon="content-copy"
              label={t('editor.hours.copy', { name })}
              onPress={() => onChange(hoursOf(() => pairs))}
            />
          )}
          {!wide && pairs.length > 0 && remover(pairs.length - 1)}
          <HintedButton
            icon="plus"
            label={t('editor.hours.add', { name })}
            disabled={pairs.length >= MAX_RANGES_A_DAY}
            onPress={() => setPairs([...pairs, ['', '']])}
          />
        </View>
        <View style={styles.ranges}>
          {pairs.map((pair, index) => (
            <Range
              key={index}
              name={rangeName(index)}
              pair={pair}
              error={error}
              onChange={(next) => setPairs(replacing(pairs, index, next))}
            >
              {wide && remover(index)}
            </Range>
          ))}
        </View>
      </View>
    );
  });
}
