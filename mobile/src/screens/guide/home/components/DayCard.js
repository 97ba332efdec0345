import { useNavigation } from '@react-navigation/native';
import { daysBetween } from '@visitor-companion/rules/common/dates.js';
import { itemsOn } from '@visitor-companion/rules/plan/days.js';
import { tripLength } from '@visitor-companion/rules/plan/trips.js';
import { Pressable, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Chip } from '#components/Chips';
import { Icon, IconCircle } from '#components/Icon';
import { showPlan } from '#components/plan/showPlan';
import { Caption, Hint, Text } from '#components/Text';
import { useLargeText } from '#hooks/useLargeText';
import { useNotificationStatus } from '#hooks/useNotificationStatus';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { toast, toastFailure } from '#services/feedback';
import { askForNotifications } from '#services/notifications';
import { savePreferences } from '#services/preferences';
import { layout } from '#styles/layout';
import { size } from '#styles/theme';
import { styles } from '../index.styles';

/** Holds a line's height until its words arrive. */
const BLANK = '\u00a0';

function ReminderChip() {
  const t = useText();
  const status = useNotificationStatus();
  const on = useSelector((state) => Boolean(state.preferences.leaveReminders)) && status === 'granted';
  if (status === 'unavailable') return null;

  async function toggle() {
    await savePreferences({ leaveReminders: !on });
    if (!on && (await askForNotifications())) toast(t('today.reminding'));
  }
  return (
    <Chip icon={on ? 'bell-ring' : 'bell-outline'} selected={on} onPress={() => toggle().catch(toastFailure)}>
      {t('today.remind')}
    </Chip>
  );
}

/**
 * Today's card. Every state has the same lines, and with only `trip` and `today` it is the card's outline, so Home
 * keeps still while the day is worked out.
 */
export function DayCard({ trip, today, tone = 'info', picture, title, detail, tick, headline, after, actions }) {
  const t = useText();
  const navigation = useNavigation();
  const lines = useLargeText() ? undefined : 1;
  const items = itemsOn(useRecords('plan-items').items, trip.id, today);
  const done = items.filter((item) => item.done).length;
  const dayOf = t('plan.dayOf', { day: daysBetween(trip.start_date, today) + 1, days: tripLength(trip) });
  const open = () => showPlan(navigation, { tripId: trip.id, day: today });
  const openPlan = (
    <Button small kind="tonal" icon="calendar-month" onPress={open}>
      {t('today.openPlan')}
    </Button>
  );

  return (
    <Card tone={tone} testID="today" actions={actions ?? openPlan}>
      <View style={layout.between}>
        <Caption style={layout.fill}>
          {done ? `${dayOf} · ${t('today.ticked', { done, all: items.length })}` : dayOf}
        </Caption>
        <ReminderChip />
      </View>
      <Text variant="heading" tone={tone} numberOfLines={lines}>
        {headline ?? BLANK}
      </Text>
      <View style={layout.row}>
        <Pressable
          role="button"
          onPress={open}
          style={({ pressed }) => [styles.line, layout.fill, pressed && layout.pressed]}
        >
          {picture ?? <IconCircle name="map-marker-path" />}
          <View style={layout.fill}>
            <Text variant="strong" numberOfLines={lines}>
              {title ?? t('plan.today')}
            </Text>
            <Hint numberOfLines={lines}>{detail || BLANK}</Hint>
          </View>
        </Pressable>
        {tick}
      </View>
      <View style={layout.row}>
        {after && <Icon name={after.icon} size={size.iconSmall} />}
        <Hint numberOfLines={lines} style={layout.fill}>
          {after?.text ?? BLANK}
        </Hint>
      </View>
    </Card>
  );
}
