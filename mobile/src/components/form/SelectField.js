import { createMatcher } from '@visitor-companion/rules/search/matcher.js';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { space } from '#styles/theme';
import { LinkRow } from '../Rows';
import { SearchBox } from '../SearchBox';
import { Sheet } from '../Sheet';
import { EmptyState } from '../StateViews';
import { asField, FieldFrame } from './Field';
import { PressableBox } from './PressableBox';

/** A searchable list of `options`, each `{value, label, hint}` with any other `names` and texts `about` it. Enter picks the first match. */
export function OptionSheet({ title, options, onPick, onClose }) {
  const t = useText();
  const [query, setQuery] = useState('');
  const match = useMemo(
    () =>
      createMatcher(
        options,
        ({ label, names = [] }) => [label, ...names],
        ({ about = [] }) => about,
      ),
    [options],
  );
  const found = match(query).flat();
  return (
    <Sheet title={title} onClose={onClose} tall>
      <SearchBox
        autoFocus
        value={query}
        onChange={setQuery}
        onSubmitEditing={() => found[0] && onPick(found[0].value)}
        style={styles.search}
      />
      <FlatList
        data={found}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <LinkRow title={item.label} hint={item.hint} onPress={() => onPick(item.value)} />}
        ListEmptyComponent={<EmptyState icon="magnify" title={t('common.noMatches')} />}
      />
    </Sheet>
  );
}

/** One of many `options`. */
export function SelectInput({ ref, label, hint, error, options, value, onChange }) {
  const [open, setOpen] = useState(false);
  function pick(picked) {
    setOpen(false);
    onChange(picked);
  }
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={layout.row}>
        <PressableBox
          ref={ref}
          label={label}
          shown={options.find((option) => option.value === value)?.label}
          icon="chevron-down"
          error={error}
          onPress={() => setOpen(true)}
        />
      </View>
      {open && <OptionSheet title={label} options={options} onPick={pick} onClose={() => setOpen(false)} />}
    </FieldFrame>
  );
}

export const SelectField = asField(SelectInput);

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg },
  list: { padding: space.lg, gap: space.sm },
});
