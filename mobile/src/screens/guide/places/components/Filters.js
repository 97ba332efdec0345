import { SUBCATEGORIES } from '@visitor-companion/rules/places/sections.js';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipBar, ChipChoice } from '#components/Chips';
import { IconButton } from '#components/IconButton';
import { SearchBox } from '#components/SearchBox';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { colours, space, tones } from '#styles/theme';

export function Filters({ section, filters, counts, onChange, onMap, onToggleMap }) {
  const t = useText();
  const { query, subcategory, openNow, alwaysOpen } = filters;
  // The counts take no account of the other filters, so beside one they would mislead.
  const counted = !query && !openNow && !alwaysOpen;
  const kinds = SUBCATEGORIES[section]
    .filter((kind) => kind in counts || kind === subcategory)
    .map((kind) => ({ value: kind, label: t(`subcategories.${kind}`), count: counted ? counts[kind] : undefined }));

  return (
    <>
      <View style={[layout.row, styles.search]}>
        <SearchBox value={query} onChange={(text) => onChange({ query: text })} style={layout.fill} />
        <IconButton
          icon={onMap ? 'format-list-bulleted' : 'map-outline'}
          label={t(onMap ? 'places.showList' : 'places.showMap')}
          ground={tones.info.tint}
          onPress={onToggleMap}
        />
      </View>
      <ChipBar>
        <ChipChoice
          options={[{ value: null, label: t('places.all') }, ...kinds]}
          value={subcategory}
          onChange={(kind) => onChange({ subcategory: kind })}
        />
      </ChipBar>
    </>
  );
}

export function HoursFilters({ filters: { openNow, alwaysOpen }, onChange, style }) {
  const t = useText();
  return (
    <View style={[layout.wrap, style]}>
      <Chip icon="clock-check-outline" selected={openNow} onPress={() => onChange({ openNow: !openNow })}>
        {t('places.openNow')}
      </Chip>
      <Chip icon="weather-night" selected={alwaysOpen} onPress={() => onChange({ alwaysOpen: !alwaysOpen })}>
        {t('places.allHours')}
      </Chip>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.md, backgroundColor: colours.card },
});
