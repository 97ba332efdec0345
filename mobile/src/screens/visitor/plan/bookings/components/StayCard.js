import { useNavigation } from '@react-navigation/native';
import { daysBetween } from '@visitor-companion/rules/common/dates.js';
import { placeOfStay, plateOf } from '@visitor-companion/rules/plan/bookings.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { PhoneRow } from '#components/PhoneRow';
import { formatNights } from '#components/plan/bookingWords';
import { DriverCard } from '#components/plan/DriverCard';
import { IconRow } from '#components/Rows';
import { useText } from '#hooks/useText';
import { i18n } from '#i18n';
import { localised } from '#i18n/format';
import { BookingCard } from './BookingCard';

export function StayFacts({ stay }) {
  const t = useText();
  const count = daysBetween(stay.check_in, stay.check_out);
  const where = [plateOf(stay, i18n.language), stay.address].filter(Boolean).join('\n');
  return (
    <>
      <IconRow icon="calendar-range">
        {`${formatNights(stay)} · ${count ? t('bookings.stay.nights', { count }) : t('bookings.stay.dayOnly')}`}
      </IconRow>
      {where ? <IconRow icon="map-marker-outline">{where}</IconRow> : null}
      {!placeOfStay(stay) && (
        <IconRow icon="map-marker-question-outline" tone="warning">
          {t('bookings.stay.needsPin')}
        </IconRow>
      )}
    </>
  );
}

export function StayCard({ stay }) {
  const t = useText();
  const navigation = useNavigation();
  const [showing, setShowing] = useState(false);
  const name = localised(stay, 'name');
  const place = placeOfStay(stay);
  const actions = (
    <>
      <Button small kind="tonal" icon="card-text-outline" onPress={() => setShowing(true)}>
        {t('bookings.driver.title')}
      </Button>
      {place && (
        <Button
          small
          kind="tonal"
          icon="directions"
          onPress={() => navigation.navigate('Route', { lat: place.lat, lng: place.lng, name })}
        >
          {t('common.directions')}
        </Button>
      )}
    </>
  );
  return (
    <BookingCard
      booking={stay}
      icon="bed-outline"
      title={name}
      warned={!place}
      actions={actions}
      onEdit={() => navigation.navigate('StayForm', { id: stay.id })}
    >
      <StayFacts stay={stay} />
      {stay.note ? <IconRow icon="note-text-outline">{stay.note}</IconRow> : null}
      {stay.phone ? <PhoneRow label={t('bookings.stay.phone')} number={stay.phone} /> : null}
      {showing && <DriverCard stay={stay} onClose={() => setShowing(false)} />}
    </BookingCard>
  );
}
