import { nextDepartures } from '@visitor-companion/rules/transit/departures.js';
import { linesAt, pathsThrough } from '@visitor-companion/rules/transit/stations.js';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { MapPanel } from '#components/map/MapPanel';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { SectionHeading, Text } from '#components/Text';
import { LineBadges } from '#components/transit/LineBadge';
import { mapLine, stopMarker } from '#components/transit/looks';
import { useNow } from '#hooks/useNow';
import { useText } from '#hooks/useText';
import { useTimetable } from '#hooks/useTimetable';
import { localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { size } from '#styles/theme';
import { Departures } from './components/Departures';

const DEPARTURES_AT_A_TIME = 10;

function StationDetail({ timetable, stop, lines, navigation }) {
  const t = useText();
  const now = useNow();
  const [shown, setShown] = useState(DEPARTURES_AT_A_TIME);
  const departures = nextDepartures(timetable, stop.id, now, { limit: shown + 1, tomorrow: true });
  const paths = useMemo(() => pathsThrough([stop]).map(mapLine), [stop]);
  const { lat, lng } = stop;
  const name = localised(stop, 'name');

  const footer = (
    <View style={layout.wrap}>
      <Button icon="directions" style={layout.half} onPress={() => navigation.navigate('Route', { lat, lng, name })}>
        {t('common.directions')}
      </Button>
      <Button
        kind="secondary"
        style={layout.half}
        onPress={() => navigation.navigate('Route', { fromLat: lat, fromLng: lng, fromName: name })}
      >
        {t('transit.startHere')}
      </Button>
    </View>
  );

  return (
    <Screen footer={footer}>
      <Text variant="title" level={2}>
        {name}
      </Text>
      <LineBadges lines={lines} />
      <SectionHeading>{t('transit.departures')}</SectionHeading>
      {departures.length ? (
        <Departures departures={departures.slice(0, shown)} lineById={timetable.lineById} />
      ) : (
        <EmptyState
          icon="clock-remove-outline"
          title={t('transit.noDepartures')}
          action={{ label: t('transit.ride'), onPress: () => navigation.navigate('Ride') }}
        />
      )}
      {departures.length > shown && (
        <Button kind="text" small onPress={() => setShown(shown + DEPARTURES_AT_A_TIME)}>
          {t('transit.later')}
        </Button>
      )}
      <MapPanel height={size.button * 4} markers={[stopMarker(stop, lines[0])]} lines={paths} />
    </Screen>
  );
}

export default function Station({ route, navigation }) {
  const t = useText();
  const { timetable, loading } = useTimetable();
  const stop = timetable.stopById.get(route.params?.id);
  const lines = stop ? linesAt(stop) : [];
  if (lines.length) return <StationDetail key={stop.id} {...{ timetable, stop, lines, navigation }} />;

  const action = { label: t('transit.showAll'), onPress: () => navigation.popTo('Transit') };
  return (
    <Screen loading={loading}>
      <EmptyState icon="map-marker-off-outline" title={t('transit.noStation')} action={action} />
    </Screen>
  );
}
