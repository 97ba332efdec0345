import { useNavigation } from '@react-navigation/native';
import { lacksTime } from '@visitor-companion/rules/plan/bookings.js';
import { flightMinutes } from '@visitor-companion/rules/plan/flightTimes.js';
import { Notice } from '#components/Notice';
import { flightIcon, formatFlight, formatWhen } from '#components/plan/bookingWords';
import { IconRow } from '#components/Rows';
import { useText } from '#hooks/useText';
import { formatMinutes } from '#i18n/format';
import { BookingCard } from './BookingCard';

/** Each end in its own airport's time, then the time in the air and the seat. */
export function FlightFacts({ flight }) {
  const t = useText();
  const minutes = flightMinutes(flight);
  const end = (icon, key, airport, day, time) =>
    day && (
      <IconRow icon={icon}>
        {[t(key), formatWhen(day, time), time && airport && t('bookings.flight.timeAt', { airport })]
          .filter(Boolean)
          .join(' · ')}
      </IconRow>
    );
  return (
    <>
      {end('airplane-takeoff', 'bookings.flight.takesOff', flight.from_airport, flight.departs_on, flight.departs_time)}
      {end('airplane-landing', 'bookings.flight.lands', flight.to_airport, flight.arrives_on, flight.arrives_time)}
      {minutes > 0 && (
        <IconRow icon="timer-outline">{t('bookings.flight.lasts', { time: formatMinutes(minutes) })}</IconRow>
      )}
      {flight.seat ? <IconRow icon="seat-passenger">{`${t('bookings.flight.seat')} ${flight.seat}`}</IconRow> : null}
    </>
  );
}

export function FlightCard({ flight }) {
  const t = useText();
  const navigation = useNavigation();
  const edit = () => navigation.navigate('FlightForm', { id: flight.id });
  const addTime = { label: t('bookings.flight.addTime'), onPress: edit };
  return (
    <BookingCard
      booking={flight}
      icon={flightIcon(flight)}
      title={formatFlight(flight)}
      warned={lacksTime(flight)}
      onEdit={edit}
    >
      <FlightFacts flight={flight} />
      {lacksTime(flight) && (
        <Notice tone="warning" action={addTime}>
          {t('bookings.flight.needsTime')}
        </Notice>
      )}
    </BookingCard>
  );
}
