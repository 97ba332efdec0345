import { isInQatar } from '@visitor-companion/rules/common/geo.js';
import { LIST_LIMIT } from '@visitor-companion/rules/places/catalogue.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '#components/Card';
import { PlaceRow } from '#components/places/PlaceRow';
import { LinkRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { SearchBox } from '#components/SearchBox';
import { EmptyState } from '#components/StateViews';
import { Hint, SectionHeading } from '#components/Text';
import { StationRow } from '#components/transit/StationRow';
import { useDestinations } from '#hooks/useDestinations';
import { useLocation } from '#hooks/useLocation';
import { useNow } from '#hooks/useNow';
import { useText } from '#hooks/useText';
import { colours, shadow, space } from '#styles/theme';
import { useAppMatches } from './hooks/useAppMatches';

const isWellKnown = (place) => place.well_known;

/** The guides and the app's own sections, then places and stations across the whole country. */
export default function Search({ route }) {
  const t = useText();
  const { fix } = useLocation();
  const now = useNow();
  const [query, setQuery] = useState(route.params?.q ?? '');
  const typed = Boolean(query.trim());
  const near = fix && isInQatar(fix) ? fix : undefined;
  const { rows, loading } = useDestinations(query, { near, filter: typed ? undefined : isWellKnown });
  const own = useAppMatches(query, !rows.length);

  const box = (
    <View style={styles.bar}>
      <SearchBox autoFocus={!route.params?.q} label={t('places.searchAll')} value={query} onChange={setQuery} />
    </View>
  );
  const list = {
    data: rows,
    keyExtractor: ({ place, stop }) => (place ?? stop).id,
    renderItem: ({ item }) =>
      item.place ? <PlaceRow place={item.place} km={item.km} at={now} /> : <StationRow {...item} />,
    ListEmptyComponent: own.length ? null : (
      <EmptyState icon="map-search-outline" title={t(typed ? 'common.noMatches' : 'home.search')}>
        {t('places.searchHint')}
      </EmptyState>
    ),
    ListFooterComponent:
      typed && rows.filter(({ place }) => place).length === LIST_LIMIT ? (
        <Hint centred>{t('places.capped', { limit: LIST_LIMIT })}</Hint>
      ) : null,
  };

  return (
    <Screen top={box} list={list} loading={loading}>
      {own.length > 0 && (
        <Card>
          {own.map(({ key, icon, tone, title, hint, open }) => (
            <LinkRow key={key} icon={icon} tone={tone} title={title} hint={hint} onPress={open} />
          ))}
        </Card>
      )}
      {!typed && rows.length > 0 && <SectionHeading>{t('places.wellKnown')}</SectionHeading>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.md, backgroundColor: colours.card, ...shadow.card },
});
