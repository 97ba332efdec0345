import { distanceKm } from '@visitor-companion/rules/common/geo.js';
import { PLACE_SECTIONS } from '@visitor-companion/rules/places/sections.js';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { usePlaces } from '#hooks/usePlaces';
import { useText } from '#hooks/useText';
import { formatKm, localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { space } from '#styles/theme';
import { ChipBar, ChipChoice } from '../Chips';
import { LinkRow } from '../Rows';
import { SearchBox } from '../SearchBox';
import { Sheet } from '../Sheet';
import { EmptyState, Loading } from '../StateViews';
import { placeLook } from './looks';

/**
 * A sheet to choose a place in, of any section unless one is given; `bySection` adds chips to change it. With `near`,
 * rows show their distance from that point. Enter picks the top row. Children are further choices, shown above
 * the places until something is typed; `matchesFor(query)` gives those that follow the query, as `{choice, icon, hint}`.
 */
export function PlacePicker({ title, near, section: firstSection, bySection, matchesFor, onPick, onClose, children }) {
  const t = useText();
  const { search, loading } = usePlaces();
  const [query, setQuery] = useState('');
  const [section, setSection] = useState(firstSection);
  const sections = PLACE_SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }));
  const found = search(query, { section, near });
  const others = matchesFor?.(query) ?? [];
  const top = others[0]?.choice ?? found[0];
  const nothing = others.length ? null : <EmptyState icon="magnify" title={t('common.noMatches')} />;
  const hintOf = (place) =>
    [t(`subcategories.${place.subcategory}`), near && formatKm(distanceKm(near, place))].filter(Boolean).join(' · ');

  return (
    <Sheet title={title} onClose={onClose} tall>
      <SearchBox
        autoFocus
        label={t('home.search')}
        value={query}
        onChange={setQuery}
        onSubmitEditing={() => query.trim() && top && onPick(top)}
        style={styles.search}
      />
      {bySection && (
        <ChipBar>
          <ChipChoice options={[{ label: t('places.all') }, ...sections]} value={section} onChange={setSection} />
        </ChipBar>
      )}
      <FlatList
        data={found}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.padded}
        ListHeaderComponent={
          (!query && children) || others.length ? (
            <>
              {!query && children}
              {others.map(({ choice, ...look }) => (
                <LinkRow key={choice.id} {...look} title={localised(choice, 'name')} onPress={() => onPick(choice)} />
              ))}
            </>
          ) : null
        }
        ListEmptyComponent={loading ? <Loading /> : nothing}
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
