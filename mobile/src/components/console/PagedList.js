import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '#hooks/useText';
import { useWide } from '#hooks/useWide';
import { layout } from '#styles/layout';
import { ChipBar, ChipChoice } from '../Chips';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { SearchBox } from '../SearchBox';
import { EmptyState } from '../StateViews';
import { Hint } from '../Text';
import { QueryState } from './QueryState';
import { RecordTable } from './RecordTable';

function Pager({ list: { data, page, next, previous } }) {
  const t = useText();
  const words = [t('editor.page', { page }), data.total >= 0 && t('editor.total', { total: data.total })];
  return (
    <View style={layout.row}>
      <Hint role="status" style={layout.fill}>
        {words.filter(Boolean).join(' · ')}
      </Hint>
      <IconButton icon="chevron-left" mirrored label={t('editor.previous')} disabled={!previous} onPress={previous} />
      <IconButton icon="chevron-right" mirrored label={t('editor.next')} disabled={!next} onPress={next} />
    </View>
  );
}

/**
 * A whole page for a list from `useEditorList`: search, filters, a RecordTable (which takes the other props), paging.
 * `filter` is `{options, value, onChange}` for chips, `buttons` stand beside the search, children above the table, and `footer` in view below.
 */
export function PagedList({ list, filter, buttons, searchLabel, emptyHint, footer, children, ...table }) {
  const t = useText();
  const wide = useWide();
  const scroller = useRef();
  useEffect(() => void scroller.current?.scrollTo({ y: 0, animated: false }), [list.page]);
  const chips = filter && <ChipChoice {...filter} />;

  const empty = list.search ? (
    <EmptyState
      icon="magnify"
      title={t('common.noMatches')}
      action={{ label: t('editor.clearSearch'), onPress: () => list.setSearch('') }}
    />
  ) : (
    <EmptyState icon="tray" title={t('editor.empty')}>
      {emptyHint}
    </EmptyState>
  );

  return (
    <Screen
      footer={footer}
      scrollRef={scroller}
      onRefresh={list.refetch}
      top={chips && !wide && <ChipBar>{chips}</ChipBar>}
    >
      <View style={layout.wrap}>
        <SearchBox
          label={searchLabel}
          value={list.search}
          onChange={list.setSearch}
          style={searchLabel ? styles.longSearch : styles.search}
        />
        {buttons}
      </View>
      {chips && wide && <View style={layout.wrap}>{chips}</View>}
      {children}
      <QueryState query={list}>
        {({ items }) => (
          <>
            {items.length > 0 ? <RecordTable items={items} {...table} /> : empty}
            {(items.length > 0 || list.previous) && <Pager list={list} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: 180 },
  longSearch: { flexGrow: 1, flexBasis: 240 },
});
