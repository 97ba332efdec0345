import { holidayInDoubt } from '@visitor-companion/rules/calendar/holidays.js';
import { toTime, weekdayOf } from '@visitor-companion/rules/common/dates.js';
import { weekAhead } from '@visitor-companion/rules/places/hours.js';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { SectionHeading, Text } from '#components/Text';
import { useGuide } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { formatWeekday, leftToRight, localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { styles } from '../index.styles';

function Day({ date, ranges, special, doubt, today }) {
  const t = useText();
  const variant = today ? 'label' : 'small';
  const lines = ranges?.length
    ? ranges.map(([open, close]) => leftToRight(`${toTime(open)}–${toTime(close)}`))
    : [t(ranges ? 'places.states.closed' : 'common.notKnown')];
  return (
    <View style={[layout.between, styles.day]}>
      <View style={layout.shrink}>
        <Text variant={variant}>{today ? t('places.today') : formatWeekday(weekdayOf(date))}</Text>
        {(special || doubt) && (
          <Text variant="caption" tone="warning">
            {special ? t('places.specialHours') : t('places.mayDifferIn', { holiday: localised(doubt, 'name') })}
          </Text>
        )}
      </View>
      <View style={styles.ranges}>
        {lines.map((line) => (
          <Text key={line} variant={variant}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** The next seven days. The chip under the name says all there is when a place never shuts or has no known hours. */
export function WeekHours({ place, at }) {
  const t = useText();
  const { items: holidays } = useGuide('holidays');
  const days = weekAhead(place, at);
  if (place.open_24_7 || days.every(({ ranges }) => !ranges)) return null;
  return (
    <Card>
      <SectionHeading>{t('places.hours')}</SectionHeading>
      {days.map((day, index) => (
        <Day key={day.date} {...day} doubt={holidayInDoubt(place, day.date, holidays)} today={index === 0} />
      ))}
    </Card>
  );
}
