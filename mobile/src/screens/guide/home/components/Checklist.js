import { useNavigation } from '@react-navigation/native';
import { landsInQatar } from '@visitor-companion/rules/plan/bookings.js';
import { Pressable, View } from 'react-native';
import { Card } from '#components/Card';
import { Icon, IconCircle } from '#components/Icon';
import { MeterBar } from '#components/MeterBar';
import { showPlan } from '#components/plan/showPlan';
import { formatTrip } from '#components/plan/words';
import { LinkRow } from '#components/Rows';
import { Caption, Hint, Text } from '#components/Text';
import { useBookings } from '#hooks/useBookings';
import { useLargeText } from '#hooks/useLargeText';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { size } from '#styles/theme';
import { useChecklist } from '../hooks/useChecklist';
import { styles } from '../index.styles';

const ICONS = { entry: 'passport', sim: 'sim-outline', hotel: 'bed-outline', map: 'map-outline' };

/** Its hint keeps to one line, so that the card keeps still as the rows tick themselves. */
function Row({ name, done, hint, open }) {
  const t = useText();
  const lines = useLargeText() ? undefined : 1;
  const title = t(`today.before.${name}`);
  return (
    <Pressable
      role="button"
      aria-label={`${title}. ${t(done ? 'today.before.done' : 'today.before.toDo')}. ${hint}`}
      onPress={open}
      style={({ pressed }) => [styles.line, pressed && layout.pressed]}
    >
      <IconCircle name={done ? 'check-bold' : ICONS[name]} tone={done ? 'success' : 'neutral'} size={size.iconLarge} />
      <View style={layout.fill}>
        <Text variant="label">{title}</Text>
        <Hint numberOfLines={lines}>{hint}</Hint>
      </View>
      <Icon name="chevron-right" mirrored />
    </Pressable>
  );
}

/** The visit to come, and what is left to arrange for it. */
export function Checklist({ visit }) {
  const t = useText();
  const navigation = useNavigation();
  const rows = useChecklist(visit);
  const done = rows.filter((row) => row.done).length;
  const tone = done === rows.length ? 'success' : 'info';
  const landing = useBookings(visit.id).flights.find(
    (flight) => landsInQatar(flight) && flight.arrives_on === visit.start_date && flight.arrives_time,
  );
  return (
    <Card tone={tone} testID="checklist">
      <LinkRow
        title={visit.name || t('today.before.title')}
        hint={[formatTrip(visit), landing && t('bookings.day.land', { time: landing.arrives_time })]
          .filter(Boolean)
          .join('\n')}
        onPress={() => showPlan(navigation, { tripId: visit.id, day: visit.id && visit.start_date })}
      />
      <View style={layout.row}>
        <View style={layout.fill}>
          <MeterBar share={done / rows.length} tone={tone} />
        </View>
        <Caption>{t('today.before.ready', { done, all: rows.length })}</Caption>
      </View>
      <View>
        {rows.map((row) => (
          <Row key={row.name} {...row} />
        ))}
      </View>
    </Card>
  );
}
