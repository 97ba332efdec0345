import { createMatcher } from '@visitor-companion/rules/search/matcher.js';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '#components/Button';
import { FailureNotice } from '#components/Notice';
import { SearchBox } from '#components/SearchBox';
import { Sheet } from '#components/Sheet';
import { EmptyState } from '#components/StateViews';
import { StatusChip } from '#components/StatusChip';
import { Text } from '#components/Text';
import { editorWrite } from '#hooks/useEditorQuery';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { api } from '#services/api';
import { layout } from '#styles/layout';
import { space } from '#styles/theme';

export const feedPath = ({ name }) => `/editor/transit/${encodeURIComponent(name)}`;

/** A sheet of a feed's lines, each of which can be suspended or resumed. */
export function LineList({ feed, onClose }) {
  const t = useText();
  const [query, setQuery] = useState('');
  const [failure, setFailure] = useState();
  const match = useMemo(() => createMatcher(feed.lines, (line) => [line.name, line.name_ar]), [feed.lines]);
  const toggle = ({ id, suspended }) =>
    editorWrite(api.put(feedPath(feed), { line_id: id, suspended: !suspended })).then(() => setFailure(), setFailure);

  function row({ item: line }) {
    const name = localised(line, 'name');
    const action = t(line.suspended ? 'feeds.resume' : 'feeds.suspend');
    return (
      <View style={layout.row}>
        <Text variant="strong" style={layout.fill}>
          {name}
        </Text>
        {line.suspended && (
          <View>
            <StatusChip tone="danger">{t('feeds.suspended')}</StatusChip>
          </View>
        )}
        <Button small kind="tonal" label={`${action}: ${name}`} onPress={() => toggle(line)}>
          {action}
        </Button>
      </View>
    );
  }

  return (
    <Sheet title={t('feeds.linesOf', { name: feed.name })} onClose={onClose} tall>
      <View style={styles.top}>
        <SearchBox value={query} onChange={setQuery} />
        <FailureNotice error={failure} />
      </View>
      <FlatList
        data={match(query).flat()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.padded}
        ListEmptyComponent={<EmptyState icon="magnify" title={t('common.noMatches')} />}
        renderItem={row}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ top: { gap: space.sm, paddingHorizontal: space.lg } });
