import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '#components/Button';
import { ChipBar, ChipChoice } from '#components/Chips';
import { LocationPrompt } from '#components/LocationPrompt';
import { MapPanel } from '#components/map/MapPanel';
import { Screen } from '#components/Screen';
import { SearchBox } from '#components/SearchBox';
import { EmptyState } from '#components/StateViews';
import { Hint } from '#components/Text';
import { MODE_ICONS } from '#components/transit/looks';
import { FaresNote } from '#components/transit/Notes';
import { StationRow } from '#components/transit/StationRow';
import { useText } from '#hooks/useText';
import { refreshGuide } from '#services/guide';
import { colours, size, space } from '#styles/theme';
import { MOST_STATIONS, useStations } from './hooks/useStations';

const MAP_HEIGHT = size.button * 5;

export default function Transit({ navigation }) {
  const t = useText();
  const [query, setQuery] = useState('');
  const [mode, setMode] = useState(null);
  const { rows, markers, paths, modes, near, location, loading } = useStations(query, mode);
  const refresh = () => refreshGuide(['transit', 'notes']);

  if (!modes.length) {
    const action = { label: t('transit.ride'), onPress: () => navigation.navigate('Ride') };
    return (
      <Screen loading={loading} onRefresh={refresh}>
        <EmptyState icon="subway-variant" title={t('transit.noTimetable')} action={action} />
      </Screen>
    );
  }

  const options = modes.map((value) => ({ value, label: t(`transit.modes.${value}`), icon: MODE_ICONS[value] }));
  const top = (
    <>
      <View style={styles.search}>
        <SearchBox label={t('transit.search')} value={query} onChange={setQuery} />
      </View>
      <ChipBar>
        <ChipChoice options={[{ value: null, label: t('places.all') }, ...options]} value={mode} onChange={setMode} />
      </ChipBar>
    </>
  );

  function showAll() {
    setQuery('');
    setMode(null);
  }

  const list = {
    data: rows,
    keyExtractor: ({ stop }) => stop.id,
    renderItem: ({ item }) => <StationRow {...item} />,
    ListEmptyComponent: (
      <EmptyState
        icon="magnify"
        title={t('common.noMatches')}
        action={{ label: t('transit.showAll'), onPress: showAll }}
      />
    ),
    ...(rows.length === MOST_STATIONS && {
      ListFooterComponent: <Hint centred>{t('transit.searchForMore', { shown: MOST_STATIONS })}</Hint>,
    }),
  };
  const footer = (
    <Button icon="directions" onPress={() => navigation.navigate('Route')}>
      {t('transit.planRoute')}
    </Button>
  );

  return (
    <Screen top={top} list={list} footer={footer} onRefresh={refresh}>
      {!query && (
        <>
          <MapPanel
            height={MAP_HEIGHT}
            markers={markers}
            lines={paths}
            you={near}
            onPressMarker={({ id }) => navigation.navigate('Station', { id })}
          />
          <FaresNote />
          <LocationPrompt location={location} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.md, backgroundColor: colours.card },
});
