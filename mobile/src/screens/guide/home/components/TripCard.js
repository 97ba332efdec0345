import { useNavigation } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { Card } from '#components/Card';
import { onDemand } from '#components/onDemand';
import { showPlan } from '#components/plan/showPlan';
import { formatTrip } from '#components/plan/words';
import { LinkRow } from '#components/Rows';
import { useText } from '#hooks/useText';
import { Checklist } from './Checklist';
import { DayCard } from './DayCard';

const Today = onDemand(() => import('./Today'), DayCard);

function NoPlan() {
  const t = useText();
  const navigation = useNavigation();
  return (
    <Card tone="info">
      <LinkRow
        icon="creation"
        title={t('planner.title')}
        hint={t('today.planHint')}
        onPress={() => navigation.navigate('PlanForMe')}
      />
    </Card>
  );
}

function LookingBack({ trip }) {
  const t = useText();
  const navigation = useNavigation();
  return (
    <Card tone="neutral">
      <LinkRow
        icon="calendar-heart"
        title={trip.name || t('today.after.title')}
        hint={formatTrip(trip)}
        onPress={() => showPlan(navigation, { tripId: trip.id, day: trip.start_date })}
      />
      <LinkRow
        icon="wallet-outline"
        title={t('today.after.spending')}
        onPress={() => navigation.navigate('Spending')}
      />
    </Card>
  );
}

/** The card that Home leads with, for the `visit`, `phase` and `today` of `useVisit`. */
export function TripCard({ visit, phase, today }) {
  if (phase === 'before') return <Checklist visit={visit} />;
  if (phase === 'after') return visit.id ? <LookingBack trip={visit} /> : null;
  if (!phase) return null;
  if (!visit.id) return <NoPlan />;
  // A card that cannot be downloaded must not take Home, and its Emergency button, with it.
  return (
    <ErrorBoundary fallback={<DayCard trip={visit} today={today} />} resetKeys={[visit]}>
      <Today trip={visit} today={today} />
    </ErrorBoundary>
  );
}
