import { LIST_RADIUS_KM } from '@visitor-companion/rules/places/list.js';
import { PLACE_SECTIONS } from '@visitor-companion/rules/places/sections.js';
import { useLayoutEffect, useState } from 'react';
import { Card } from '#components/Card';
import { LocationPrompt } from '#components/LocationPrompt';
import { MapPanel } from '#components/map/MapPanel';
import { Notice } from '#components/Notice';
import { NotInGuide } from '#components/places/NotInGuide';
import { PlaceRow } from '#components/places/PlaceRow';
import { LinkRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { refreshGuide } from '#services/guide';
import { locate } from '#services/location';
import { layout } from '#styles/layout';
import { Filters, HoursFilters } from './components/Filters';
import { ListEnd } from './components/ListEnd';
import { usePlaceList } from './hooks/usePlaceList';

const NO_FILTERS = { query: '', subcategory: null, openNow: false, alwaysOpen: false };
const refresh = () => Promise.all([refreshGuide(['places']), locate()]);

function SectionList({ section, navigation }) {
  const t = useText();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [onMap, setOnMap] = useState(false);
  const { rows, counts, further, now, location, origin, fromDoha, loading } = usePlaceList(section, filters);
  useLayoutEffect(() => navigation.setOptions({ title: t(`sections.${section}`) }), [navigation, section, t]);

  const change = (some) => setFilters({ ...filters, ...some });
  const top = (
    <Filters
      section={section}
      filters={filters}
      counts={counts}
      onChange={change}
      onMap={onMap}
      onToggleMap={() => setOnMap(!onMap)}
    />
  );

  if (onMap && rows.length)
    return (
      <Screen top={top} fixed>
        <HoursFilters filters={filters} onChange={change} style={layout.padded} />
        <MapPanel
          markers={rows.map(({ place }) => ({
            id: place.id,
            lat: place.lat,
            lng: place.lng,
            title: localised(place, 'name'),
          }))}
          you={fromDoha ? undefined : location.fix}
          onPressMarker={({ id }) => navigation.navigate('Place', { id })}
        />
      </Screen>
    );

  const end = (
    <ListEnd
      count={rows.length}
      measured={Boolean(origin) && !further}
      filters={filters}
      onClear={() => setFilters(NO_FILTERS)}
    />
  );
  return (
    <Screen
      wide
      top={top}
      loading={loading}
      onRefresh={refresh}
      list={{
        data: rows,
        keyExtractor: ({ place }) => place.id,
        renderItem: ({ item }) => <PlaceRow {...item} at={now} />,
        ListFooterComponent: end,
      }}
    >
      <HoursFilters filters={filters} onChange={change} />
      {section === 'transact' && (
        <Card>
          <LinkRow
            icon="wallet-outline"
            tone="success"
            title={t('places.spending')}
            hint={t('places.spendingHint')}
            onPress={() => navigation.navigate('Spending')}
          />
        </Card>
      )}
      {further && <Notice icon="map-marker-distance">{t('places.furtherAway', { km: LIST_RADIUS_KM })}</Notice>}
      {fromDoha ? (
        <Notice icon="map-marker-distance">{t('places.fromDoha', { km: LIST_RADIUS_KM })}</Notice>
      ) : (
        <LocationPrompt location={location} />
      )}
    </Screen>
  );
}

export default function Places({ route, navigation }) {
  const section = route.params?.section;
  if (!PLACE_SECTIONS.includes(section)) return <NotInGuide />;
  return <SectionList key={section} section={section} navigation={navigation} />;
}
