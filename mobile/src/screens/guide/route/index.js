import { bestMode } from '@visitor-companion/rules/directions/ways.js';
import { TRAVEL_MODES } from '@visitor-companion/rules/plan/schemas.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Columns } from '#components/Columns';
import { IconButton } from '#components/IconButton';
import { LocationPrompt } from '#components/LocationPrompt';
import { Notice } from '#components/Notice';
import { PlacePicker } from '#components/places/PlacePicker';
import { LinkRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { NoRoad } from '#components/transit/ways';
import { useText } from '#hooks/useText';
import { formatEnd, localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { NoJourney } from './components/NoJourney';
import { Summary } from './components/Summary';
import { Way } from './components/Way';
import { WayTiles } from './components/WayTiles';
import { NOW, When } from './components/When';
import { useWays } from './hooks/useWays';
import { styles } from './index.styles';

const toParams = (end) => ({ lat: end?.lat, lng: end?.lng, name: end?.name });
const fromParams = (end) => ({ fromLat: end?.lat, fromLng: end?.lng, fromName: end?.name });

export default function Route({ route: { params = {} }, navigation }) {
  const t = useText();
  const { travel, loading, location, now, chosenFrom, from, to, asked, offRoad, ways } = useWays(params);
  const [picking, setPicking] = useState();
  const { lineById } = travel.timetable;
  // Someone who stands far from a road is still told the ways, and may call a car to the nearest one.
  const unreachable = offRoad !== location.fix && offRoad;
  const chosenMode = TRAVEL_MODES.includes(params.mode) ? params.mode : undefined;
  const mode = ways && (chosenMode ?? bestMode(ways));
  const way = !unreachable && ways?.[mode];

  function pick(point) {
    const end = point && { ...point, name: localised(point, 'name') };
    navigation.setParams((picking === 'to' ? toParams : fromParams)(end));
    setPicking(undefined);
  }
  const swap = () => navigation.setParams({ ...toParams(from), ...fromParams(to) });

  function outcome() {
    if (unreachable) return <NoRoad end={unreachable} />;
    if (way)
      return (
        <Way
          way={way}
          mode={mode}
          lineById={lineById}
          start={chosenFrom}
          you={chosenFrom ? undefined : from}
          destination={to}
        />
      );
    if (from && to) return <EmptyState icon="calendar-clock" title={t('directions.when.missing')} />;
    const end = to ? 'from' : 'to';
    const action = { label: t(`transit.choose.${end}`), onPress: () => setPicking(end) };
    return <EmptyState icon="directions" title={t(`transit.ask.${end}`)} action={action} />;
  }

  const question = (
    <>
      <Card>
        <View style={layout.row}>
          <View style={styles.ends}>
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
          </View>
          {from && to && <IconButton icon="swap-vertical" label={t('directions.swap')} onPress={swap} />}
        </View>
        {!unreachable && <When params={params} onChange={navigation.setParams} />}
      </Card>
      {!chosenFrom && <LocationPrompt location={location} />}
      {way && (
        <>
          <WayTiles ways={ways} mode={mode} onChoose={(next) => navigation.setParams({ mode: next })} />
          {offRoad && <Notice tone="warning">{t('directions.offRoad')}</Notice>}
          {ways.transit.reason && (chosenMode ?? 'transit') === 'transit' && (
            <NoJourney reason={ways.transit.reason} travel={travel} from={from} to={to} />
          )}
          {way.reason === 'too_far' && <Notice tone="warning">{t(`directions.tooFar.${mode}`)}</Notice>}
          {!way.reason && (
            <Summary
              mode={mode}
              way={way}
              asked={asked}
              now={now}
              lineById={lineById}
              onLeaveNow={() => navigation.setParams(NOW)}
            />
          )}
        </>
      )}
    </>
  );

  const footer = to && !unreachable && (
    <Button
      kind={mode === 'drive' || way?.reason ? 'primary' : 'secondary'}
      icon="taxi"
      onPress={() => navigation.navigate('Ride', { ...toParams(to), ...(chosenFrom && fromParams(chosenFrom)) })}
    >
      {t('transit.ride')}
    </Button>
  );

  return (
    <Screen wide loading={loading} footer={footer}>
      <Columns lead={question}>{outcome()}</Columns>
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
