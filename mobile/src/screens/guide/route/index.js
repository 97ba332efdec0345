import { useState } from 'react';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { LocationPrompt } from '#components/LocationPrompt';
import { LinkRow } from '#components/Rows';
import { PlacePicker } from '#components/places/PlacePicker';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { useText } from '#hooks/useText';
import { formatEnd, localised } from '#i18n/format';
import { Journey } from './components/Journey';
import { NoJourney } from './components/NoJourney';
import { useJourney } from './hooks/useJourney';

export default function Route({ route, navigation }) {
  const t = useText();
  const { timetable, loading, location, chosenFrom, from, to, journey } = useJourney(route.params);
  const [picking, setPicking] = useState();

  function pick(point) {
    const [lat, lng, name] = point ? [point.lat, point.lng, localised(point, 'name')] : [];
    navigation.setParams(picking === 'to' ? { lat, lng, name } : { fromLat: lat, fromLng: lng, fromName: name });
    setPicking(undefined);
  }

  function outcome() {
    if (journey?.reason) return <NoJourney reason={journey.reason} timetable={timetable} from={from} to={to} />;
    if (journey)
      return (
        <Journey journey={journey} lineById={timetable.lineById} destination={to} you={chosenFrom ? undefined : from} />
      );
    const end = to ? 'from' : 'to';
    const action = { label: t(`transit.choose.${end}`), onPress: () => setPicking(end) };
    return <EmptyState icon="directions" title={t(`transit.ask.${end}`)} action={action} />;
  }

  const footer = to && (
    <Button
      kind={journey?.reason ? 'primary' : 'secondary'}
      icon="taxi"
      onPress={() => navigation.navigate('Ride', route.params)}
    >
      {t('transit.ride')}
    </Button>
  );

  return (
    <Screen loading={loading} footer={footer}>
      <Card>
        <LinkRow
          icon="crosshairs-gps"
          title={t('transit.ends.from')}
          hint={chosenFrom ? formatEnd(chosenFrom) : t(from ? 'rides.here' : 'common.choose')}
          onPress={() => setPicking('from')}
        />
        <LinkRow
          icon="map-marker"
          tone="success"
          title={t('transit.ends.to')}
          hint={to ? formatEnd(to) : t('common.choose')}
          onPress={() => setPicking('to')}
        />
      </Card>
      {!chosenFrom && <LocationPrompt location={location} />}
      {outcome()}
      {picking && (
        <PlacePicker
          title={t(`transit.ends.${picking}`)}
          near={from ?? undefined}
          withStations
          onPick={pick}
          onClose={() => setPicking(undefined)}
        >
          {picking === 'from' && <LinkRow icon="crosshairs-gps" title={t('rides.here')} onPress={() => pick()} />}
        </PlacePicker>
      )}
    </Screen>
  );
}
