import { distanceKm, isInQatar } from '@visitor-companion/rules/common/geo.js';
import { LIST_LIMIT } from '@visitor-companion/rules/places/catalogue.js';
import { useState } from 'react';
import { View } from 'react-native';
import { placeRows } from '#components/places/placeRows';
import { Screen } from '#components/Screen';
import { SearchBox } from '#components/SearchBox';
import { EmptyState } from '#components/StateViews';
import { SectionHeading, Text } from '#components/Text';
import { useLocation } from '#hooks/useLocation';
import { useNow } from '#hooks/useNow';
import { usePlaces } from '#hooks/usePlaces';
import { useText } from '#hooks/useText';
import { styles } from './index.styles';

const isWellKnown = (place) => place.well_known;

/** Every section, across the whole country. */
export default function Search({ route }) {
  const t = useText();
  const { search, loading } = usePlaces();
  const { fix } = useLocation();
  const now = useNow();
  const [query, setQuery] = useState(route.params?.q ?? '');
  const typed = Boolean(query.trim());
  const near = fix && isInQatar(fix) ? fix : undefined;
  const rows = search(query, { near, filter: typed ? undefined : isWellKnown }).map((place) => ({
    place,
    km: near && distanceKm(near, place),
  }));

  const box = (
    <View style={styles.bar}>
      <SearchBox autoFocus={!route.params?.q} label={t('places.searchAll')} value={query} onChange={setQuery} />
    </View>
  );
  const list = {
    ...placeRows(rows, now),
    ListEmptyComponent: (
      <EmptyState icon="map-search-outline" title={t(typed ? 'common.noMatches' : 'home.search')}>
        {t('places.searchHint')}
      </EmptyState>
    ),
    ListFooterComponent:
      typed && rows.length === LIST_LIMIT ? (
        <Text variant="small" soft centred>
          {t('places.capped', { limit: LIST_LIMIT })}
        </Text>
      ) : null,
  };

  return (
    <Screen top={box} list={list} loading={loading}>
      {!typed && rows.length > 0 && <SectionHeading>{t('places.wellKnown')}</SectionHeading>}
    </Screen>
  );
}
