import { EmptyState } from '#components/StateViews';
import { Screen } from '#components/Screen';
import { usePlaces } from '#hooks/usePlaces';
import { useText } from '#hooks/useText';
import { useTrip } from '#hooks/useTrip';
import { Preview } from './components/Preview';
import { WishesForm } from './components/WishesForm';
import { useProposal } from './hooks/useProposal';

function Planner({ trip, day }) {
  const proposal = useProposal(trip, day);
  return proposal.made ? <Preview proposal={proposal} /> : <WishesForm proposal={proposal} day={day} />;
}

/** Plans the trip `tripId`, or its `day`. With no `tripId` it asks for dates, and accepting the plan makes the trip. */
export default function PlanForMe({ navigation, route: { params: { tripId, day } = {} } }) {
  const t = useText();
  const { trips, loading } = useTrip();
  const places = usePlaces();
  const trip = trips.find(({ id }) => id === tripId);
  if (places.loading || (tripId && loading)) return <Screen loading />;
  if (!tripId || trip) return <Planner key={tripId} trip={trip} day={trip && day} />;
  const action = { label: t('plan.trip.new'), onPress: () => navigation.setParams({ tripId: undefined }) };
  return (
    <Screen>
      <EmptyState icon="calendar-remove" title={t('planner.tripGone')} action={action} />
    </Screen>
  );
}
