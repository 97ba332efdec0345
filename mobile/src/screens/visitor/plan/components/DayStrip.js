import { weekdayOf } from '@visitor-companion/rules/common/dates.js';
import { countsByDay } from '@visitor-companion/rules/plan/days.js';
import { tripDays } from '@visitor-companion/rules/plan/trips.js';
import { memo, useEffect, useMemo, useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { IconButton } from '#components/IconButton';
import { formatFullDay, formatStops } from '#components/plan/words';
import { Caption, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatWeekday } from '#i18n/format';
import { layout } from '#styles/layout';
import { colours, size } from '#styles/theme';
import { styles } from '../index.styles';

/** A longer trip is shown this many days at a time. */
const PAGE = 35;

/** Browsers disagree with phones on which way a right-to-left strip counts, so each is asked in its own way. */
function reveal(cell, strip) {
  if (cell.scrollIntoView) cell.scrollIntoView({ inline: 'center', block: 'nearest' });
  else cell.measureLayout(strip.getInnerViewRef(), (x) => strip.scrollTo({ x: Math.max(0, x - 3 * size.button) }));
}

const DayCell = memo(function DayCell({ day, count, chosen, isToday, hovered, drop, stripRef, onChoose }) {
  const t = useText();
  const cell = useRef();
  useEffect(() => drop.register(day, cell.current), [day, drop]);
  useEffect(() => {
    if (chosen) reveal(cell.current, stripRef.current);
  }, [chosen, stripRef]);
  const ink = chosen ? colours.onPrimary : undefined;

  return (
    <Pressable
      ref={cell}
      role="tab"
      aria-selected={chosen}
      aria-label={[isToday && t('plan.today'), formatFullDay(day), formatStops(count)].filter(Boolean).join(', ')}
      onPress={() => onChoose(day)}
      style={({ pressed }) => [
        styles.day,
        chosen && styles.chosenDay,
        hovered && styles.hoveredDay,
        pressed && layout.pressed,
      ]}
    >
      <Caption tone={isToday ? 'info' : undefined} colour={ink}>
        {isToday ? t('plan.today') : formatWeekday(weekdayOf(day), { short: true })}
      </Caption>
      <Text variant="heading" colour={ink}>
        {Number(day.slice(8))}
      </Text>
      <Caption colour={ink}>{count ? formatStops(count) : '–'}</Caption>
    </Pressable>
  );
});

export function DayStrip({ trip, items, day: chosen, today, hoveredDay, drop, onChoose }) {
  const t = useText();
  const stripRef = useRef();
  const days = useMemo(() => tripDays(trip), [trip]);
  const counts = countsByDay(items);
  const first = Math.floor(days.indexOf(chosen) / PAGE) * PAGE;
  const turn = (day, icon, label) =>
    day && <IconButton icon={icon} mirrored label={label} onPress={() => onChoose(day)} />;

  return (
    <ScrollView ref={stripRef} horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
      {turn(days[first - 1], 'chevron-left', t('plan.earlierDays'))}
      <View role="tablist" style={styles.days}>
        {days.slice(first, first + PAGE).map((day) => (
          <DayCell
            key={day}
            day={day}
            count={counts.get(day)}
            chosen={day === chosen}
            isToday={day === today}
            hovered={day === hoveredDay}
            drop={drop}
            stripRef={stripRef}
            onChoose={onChoose}
          />
        ))}
      </View>
      {turn(days[first + PAGE], 'chevron-right', t('plan.laterDays'))}
    </ScrollView>
  );
}
