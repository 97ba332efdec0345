import { PLACE_SECTIONS } from '@visitor-companion/rules/places/sections.js';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useDestinations } from '#hooks/useDestinations';
import { useText } from '#hooks/useText';
import { formatKm, localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { space } from '#styles/theme';
import { ChipBar, ChipChoice } from '../Chips';
import { LinkRow } from '../Rows';
import { SearchBox } from '../SearchBox';
import { Sheet } from '../Sheet';
import { EmptyState, Loading } from '../StateViews';
import { MODE_ICONS } from '../transit/looks';
import { placeLook } from './looks';

/**
 * A sheet to choose a place in, of any section unless one is given; `bySection` adds chips to change it. With `near`,
 * rows show their distance from that point. Enter picks the top row. Children are further choices, shown above
 * the places until something is typed; `withStations` offers stations and stops too, and `only` tests each place.
 */
export function PlacePicker({
  title,
  near,
  section: firstSection,
  bySection,
  withStations = false,
  only,
  onPick,
  onClose,
  children,
}) {
  const t = useText();
  const [query, setQuery] = useState('');
  const [section, setSection] = useState(firstSection);
  const sections = PLACE_SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }));
  const { rows: found, loading } = useDestinations(query, { section, near, withStations });
  const rows = only ? found.filter(({ place }) => only(place)) : found;
  const choiceOf = ({ place, stop }) => place ?? stop;

  function row({ item }) {
    const { place, mode, km } = item;
    const kind = t(place ? `subcategories.${place.subcategory}` : `transit.stopKinds.${mode}`);
    return (
      <LinkRow
        {...(place ? placeLook(place) : { icon: MODE_ICONS[mode] })}
        title={localised(choiceOf(item), 'name')}
        hint={near ? `${kind} · ${formatKm(km)}` : kind}
        onPress={() => onPick(choiceOf(item))}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose} tall>
      <SearchBox
        autoFocus
        label={t('home.search')}
        value={query}
        onChange={setQuery}
        onSubmitEditing={() => query.trim() && rows[0] && onPick(choiceOf(rows[0]))}
        style={styles.search}
      />
      {bySection && (
        <ChipBar>
          <ChipChoice options={[{ label: t('places.all') }, ...sections]} value={section} onChange={setSection} />
        </ChipBar>
      )}
      <FlatList
        data={rows}
        keyExtractor={(item) => choiceOf(item).id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.padded}
        ListHeaderComponent={!query && children ? <>{children}</> : null}
        ListEmptyComponent={loading ? <Loading /> : <EmptyState icon="magnify" title={t('common.noMatches')} />}
        renderItem={row}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: space.lg } });
