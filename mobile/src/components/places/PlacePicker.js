import { distanceKm } from '@visitor-companion/rules/common/geo.js';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { usePlaces } from '../../hooks/usePlaces';
import { useText } from '../../hooks/useText';
import { formatKm, localised } from '../../i18n/format';
import { layout } from '../../styles/layout';
import { space } from '../../styles/theme';
import { LinkRow } from '../Rows';
import { SearchBox } from '../SearchBox';
import { Sheet } from '../Sheet';
import { EmptyState, Loading } from '../StateViews';
import { placeLook } from './looks';

/**
 * A sheet to choose a place in, of any section unless one is given. With `near`, rows show their distance from that
 * point. Enter picks the first match. Children are further choices, shown above the places until something is typed.
 */
export function PlacePicker({ title, near, section, onPick, onClose, children }) {
  const t = useText();
  const { search, loading } = usePlaces();
  const [query, setQuery] = useState('');
  const found = search(query, { section, near });
  const hintOf = (place) =>
    [t(`subcategories.${place.subcategory}`), near && formatKm(distanceKm(near, place))].filter(Boolean).join(' · ');

  return (
    <Sheet title={title} onClose={onClose} tall>
      <SearchBox
        autoFocus
        label={t('home.search')}
        value={query}
        onChange={setQuery}
        onSubmitEditing={() => query.trim() && found[0] && onPick(found[0])}
        style={styles.search}
      />
      <FlatList
        data={found}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.padded}
        ListHeaderComponent={!query && children ? <>{children}</> : null}
        ListEmptyComponent={loading ? <Loading /> : <EmptyState icon="magnify" title={t('common.noMatches')} />}
        renderItem={({ item }) => (
          <LinkRow
            {...placeLook(item)}
            title={localised(item, 'name')}
            hint={hintOf(item)}
            onPress={() => onPick(item)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: space.lg } });
