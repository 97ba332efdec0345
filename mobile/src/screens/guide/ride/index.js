import { inOrder } from '@visitor-companion/rules/rides/links.js';
import { useState } from 'react';
import { Card } from '#components/Card';
import { Columns } from '#components/Columns';
import { LocationPrompt } from '#components/LocationPrompt';
import { Notice } from '#components/Notice';
import { PlacePicker } from '#components/places/PlacePicker';
import { IconRow, LinkRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { Hint, SectionHeading } from '#components/Text';
import { NoRoad, wayLength } from '#components/transit/ways';
import { useGuide } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { formatEnd, localised } from '#i18n/format';
import { ProviderCard } from './components/ProviderCard';
import { useRideEnds } from './hooks/useRideEnds';

export default function Ride({ route, navigation }) {
  const t = useText();
  const { items, loading } = useGuide('rides');
  const { location, pickup, dropoff, chosenPickup, here, rough, drive, offRoad } = useRideEnds(route.params);
  const [picking, setPicking] = useState();

  function pick(place) {
    const { lat, lng } = place ?? {};
    const name = place && localised(place, 'name');
    navigation.setParams(picking === 'dropoff' ? { lat, lng, name } : { fromLat: lat, fromLng: lng, fromName: name });
    setPicking(undefined);
  }

  const ends = (
    <>
      <Card>
        <LinkRow
          icon="crosshairs-gps"
          title={t('rides.pickup')}
          hint={chosenPickup ? formatEnd(chosenPickup) : t(here ? 'rides.here' : 'rides.setByProvider')}
          onPress={() => setPicking('pickup')}
        />
        <LinkRow
          icon="map-marker"
          tone="success"
          title={t('rides.dropoff')}
          hint={dropoff ? formatEnd(dropoff) : t('rides.chooseDestination')}
          onPress={() => setPicking('dropoff')}
        />
        {drive && !offRoad && <IconRow icon="car-outline">{wayLength(drive, 'drive')}</IconRow>}
      </Card>
      {!chosenPickup && <LocationPrompt location={location} />}
      {rough && !offRoad && <Notice tone="warning">{t('rides.checkPin')}</Notice>}
    </>
  );
  const providers = items.length ? (
    <>
      <SectionHeading>{t('rides.providers')}</SectionHeading>
      {inOrder(items).map((provider) => (
        <ProviderCard key={provider.id} provider={provider} pickup={pickup} dropoff={dropoff} />
      ))}
      <Hint>{t('rides.handOver')}</Hint>
    </>
  ) : (
    <EmptyState
      icon="taxi"
      title={t('rides.none')}
      action={{ label: t('sections.transit'), onPress: () => navigation.navigate('Transit') }}
    />
  );

  return (
    <Screen wide loading={loading}>
      <Columns lead={ends}>{offRoad ? <NoRoad end={offRoad} /> : providers}</Columns>
      {picking && (
        <PlacePicker
          title={t(picking === 'pickup' ? 'rides.pickup' : 'rides.dropoff')}
          near={pickup}
          withStations
          onPick={pick}
          onClose={() => setPicking(undefined)}
        >
          {picking === 'pickup' && <LinkRow icon="crosshairs-gps" title={t('rides.here')} onPress={() => pick()} />}
        </PlacePicker>
      )}
    </Screen>
  );
}
