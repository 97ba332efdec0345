import { useNavigation } from '@react-navigation/native';
import { daysBetween, qatarMinutes } from '@visitor-companion/rules/common/dates.js';
import { landsInQatar } from '@visitor-companion/rules/plan/bookings.js';
import { itemsOn, nextItem } from '@visitor-companion/rules/plan/days.js';
import { openingDay, tripLength } from '@visitor-companion/rules/plan/trips.js';
import { View } from 'react-native';
import { Card } from '#components/Card';
import { Icon, IconCircle } from '#components/Icon';
import { showPlan } from '#components/plan/showPlan';
import { formatTrip, itemWords } from '#components/plan/words';
import { Text } from '#components/Text';
import { useBookings } from '#hooks/useBookings';
import { useNow } from '#hooks/useNow';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { useTrip } from '#hooks/useTrip';
import { layout } from '#styles/layout';
import { space } from '#styles/theme';

function useSummary(trip, today) {
  const t = useText();
  const minutes = qatarMinutes(useNow());
  const { items } = useRecords('plan-items');
  const landing = useBookings(trip.id).flights.find(
    (flight) => landsInQatar(flight) && flight.arrives_on === trip.start_date && flight.arrives_time,
  );
  const daysLeft = daysBetween(today, trip.start_date);
  if (daysLeft > 0)
    return {
      icon: 'airplane-landing',
      above: trip.name || t('plan.home.nextTrip'),
      title: t('plan.home.daysLeft', { count: daysLeft }),
      below: [formatTrip(trip), landing && t('bookings.day.land', { time: landing.arrives_time })]
        .filter(Boolean)
        .join('\n'),
    };

  const todays = itemsOn(items, trip.id, today);
  const next = nextItem(todays, minutes);
  const nothing = t(todays.length ? 'plan.home.nothingMore' : 'plan.home.nothingToday');
  return {
    icon: 'map-marker-path',
    above: t(next ? 'plan.home.nextToday' : 'plan.today'),
    title: next ? [next.time, itemWords(next).title].filter(Boolean).join(' · ') : nothing,
    below: t('plan.dayOf', { day: 1 - daysLeft, days: tripLength(trip) }),
  };
}

function Summary({ trip, today }) {
  const navigation = useNavigation();
  const { icon, above, title, below } = useSummary(trip, today);
  return (
    <Card tone="info" onPress={() => showPlan(navigation, { tripId: trip.id, day: openingDay(trip, today) })}>
      <View style={[layout.row, { gap: space.md }]}>
        <IconCircle name={icon} />
        <View style={layout.fill}>
          <Text variant="caption" soft>
            {above}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" soft>
            {below}
          </Text>
        </View>
        <Icon name="chevron-right" mirrored />
      </View>
    </Card>
  );
}

/** Today's next item, or the days left to arrival. */
export function TripCard() {
  const { trip, today } = useTrip();
  return trip ? <Summary trip={trip} today={today} /> : null;
}
