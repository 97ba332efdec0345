import { byTakeOff, datesOf } from '@visitor-companion/rules/plan/bookings.js';
import { itemsOf, plannedFrom } from '@visitor-companion/rules/plan/days.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Notice } from '#components/Notice';
import { formatTrip } from '#components/plan/words';
import { RecordsScreen } from '#components/RecordsScreen';
import { ErrorState } from '#components/StateViews';
import { Hint, SectionHeading, Text } from '#components/Text';
import { useBookings } from '#hooks/useBookings';
import { useText } from '#hooks/useText';
import { useTrip } from '#hooks/useTrip';
import { currentRecords, saveChanges } from '#services/account';
import { update } from '#services/account/changes';
import { refreshAll } from '#services/refresh';
import { layout } from '#styles/layout';
import { FlightCard } from './components/FlightCard';
import { StayCard } from './components/StayCard';
import { Tickets } from './components/Tickets';

/** Offers to widen a trip that a flight or a stay reaches outside. A room held from the night before landing does not. */
function DatesOffer({ trip, flights, stays }) {
  const t = useText();
  const flown = datesOf({ flights });
  const slept = datesOf({ stays });
  const days = [trip.start_date, trip.end_date, ...Object.values(flown ?? slept ?? {})].sort();
  const dates = { start_date: days[0], end_date: days[days.length - 1] };
  if (dates.start_date === trip.start_date && dates.end_date === trip.end_date) return null;

  const planned_from = () => plannedFrom(trip, itemsOf(currentRecords('plan-items'), trip.id));
  const widen = {
    label: t('bookings.widen', { dates: formatTrip(dates) }),
    onPress: () => saveChanges(update('trips', trip.id, { ...dates, planned_from: planned_from() })),
  };
  return (
    <Notice tone="warning" action={widen}>
      {t('bookings.outsideDates', { dates: formatTrip(trip) })}
    </Notice>
  );
}

function Section({ title, add, onAdd, none, children }) {
  return (
    <>
      <View style={layout.between}>
        <SectionHeading style={layout.shrink}>{title}</SectionHeading>
        <Button small kind="tonal" icon="plus" onPress={onAdd}>
          {add}
        </Button>
      </View>
      {children.length ? children : <Text soft>{none}</Text>}
    </>
  );
}

/** The flights and stays of the trip `tripId`, or else of the current one. */
export function Bookings({ navigation, route: { params = {} } }) {
  const t = useText();
  const { trip: current, trips } = useTrip();
  const trip = params.tripId ? trips.find(({ id }) => id === params.tripId) : current;
  const { flights, stays } = useBookings(trip?.id);
  if (!trip)
    return (
      <RecordsScreen collection="trips">
        <ErrorState error="not_found" />
      </RecordsScreen>
    );

  const open = (screen) => () => navigation.navigate(screen, { tripId: trip.id });
  const footer = (
    <Button icon="barcode-scan" onPress={open('BookingImport')}>
      {t('bookings.import.open')}
    </Button>
  );
  return (
    <RecordsScreen collection="trips" footer={footer} onRefresh={refreshAll}>
      <DatesOffer trip={trip} flights={flights} stays={stays} />
      <Section
        title={t('bookings.flights')}
        add={t('bookings.flight.add')}
        none={t('bookings.flight.none')}
        onAdd={open('FlightForm')}
      >
        {[...flights].sort(byTakeOff).map((flight) => (
          <FlightCard key={flight.id} flight={flight} />
        ))}
      </Section>
      <Section
        title={t('bookings.stays')}
        add={t('bookings.stay.add')}
        none={t('bookings.stay.none')}
        onAdd={open('StayForm')}
      >
        {stays.map((stay) => (
          <StayCard key={stay.id} stay={stay} />
        ))}
      </Section>
      <SectionHeading>{t('bookings.ticket.others')}</SectionHeading>
      <Card>
        <Hint>{t('bookings.ticket.othersHint')}</Hint>
        <Tickets
          tripId={trip.id}
          belong={(ticket) => ![...flights, ...stays].some(({ id }) => id === ticket.booking_id)}
        />
      </Card>
    </RecordsScreen>
  );
}
