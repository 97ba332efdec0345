import { Button } from '#components/Button';
import { RecordsScreen } from '#components/RecordsScreen';
import { EmptyState } from '#components/StateViews';
import { UrgentAlerts } from '#components/UrgentAlerts';
import { usePlaces } from '#hooks/usePlaces';
import { useRecords } from '#hooks/useRecords';
import { useText } from '#hooks/useText';
import { useTrip } from '#hooks/useTrip';
import { refreshAll } from '#services/refresh';
import { PlanOffer } from './components/PlanOffer';
import { TripPlan } from './components/TripPlan';
import { useSharedTrips } from './hooks/useSharedTrips';

/** `tripId` and `day` choose what is shown. Without them it is the current or next trip, or else the last. */
export default function Plan({ navigation, route: { params = {} } }) {
  const t = useText();
  const { trip: current, trips, today } = useTrip();
  const { items } = useRecords('plan-items');
  const places = usePlaces();
  const trip = trips.find(({ id }) => id === params.tripId) ?? current ?? trips[trips.length - 1];
  useSharedTrips(trip);
  if (trip && !places.loading)
    return <TripPlan key={trip.id} trip={trip} trips={trips} items={items} wantedDay={params.day} today={today} />;

  const action = { label: t('plan.empty.action'), onPress: () => navigation.navigate('TripForm') };
  return (
    <RecordsScreen collection="trips" loading={places.loading} onRefresh={refreshAll}>
      <UrgentAlerts />
      <EmptyState icon="calendar-heart" title={t('plan.empty.title')} action={action}>
        {t('plan.empty.body')}
      </EmptyState>
      <PlanOffer />
      <Button kind="text" icon="account-multiple-plus-outline" onPress={() => navigation.navigate('JoinTrip')}>
        {t('together.join.title')}
      </Button>
    </RecordsScreen>
  );
}
