import { useState } from 'react';
import { Button } from '#components/Button';
import { QueryState } from '#components/console/QueryState';
import { RecordTable } from '#components/console/RecordTable';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { StatusChip } from '#components/StatusChip';
import { Text } from '#components/Text';
import { editorWrite, useEditorQuery } from '#hooks/useEditorQuery';
import { useText } from '#hooks/useText';
import { formatDate, formatInstant } from '#i18n/format';
import { api } from '#services/api';
import { confirm, toast } from '#services/feedback';
import { layout } from '#styles/layout';
import { feedPath, LineList } from './components/LineList';

function columnsOf(t) {
  function lineCount({ lines }) {
    const suspended = lines.filter((line) => line.suspended).length;
    return suspended ? t('feeds.someSuspended', { lines: lines.length, suspended }) : String(lines.length);
  }
  const source = ({ estimated, week }) =>
    estimated ? (
      <StatusChip tone="warning">{t('feeds.estimated')}</StatusChip>
    ) : (
      t('feeds.weekOf', { date: formatDate(week) })
    );
  return [
    { title: t('feeds.name'), value: ({ name }) => name },
    { title: t('feeds.timetable'), value: source, flex: 2 },
    { title: t('feeds.counts.stops'), value: ({ stops }) => String(stops) },
    { title: t('feeds.counts.lines'), value: lineCount },
    { title: t('feeds.updated'), value: ({ updated_at: at }) => formatInstant(at), flex: 2 },
  ];
}

export default function Feeds({ navigation }) {
  const t = useText();
  const query = useEditorQuery('/editor/transit');
  const [openName, setOpenName] = useState();
  const open = query.data?.items.find(({ name }) => name === openName);
  const importAs = (name) => navigation.navigate('EditorTransitImport', { name });

  async function remove(feed) {
    const question = { title: t('feeds.removeTitle', { name: feed.name }), body: t('feeds.removeBody') };
    if (!(await confirm({ ...question, action: t('feeds.remove'), danger: true }))) return;
    await editorWrite(api.delete(feedPath(feed)));
    toast(t('feeds.removed'));
  }

  const actionsOf = (feed) => [
    { icon: 'format-list-bulleted', label: t('feeds.counts.lines'), onPress: () => setOpenName(feed.name) },
    { icon: 'upload', label: t('feeds.replace'), onPress: () => importAs(feed.name) },
    { icon: 'delete-outline', label: t('feeds.remove'), onPress: () => remove(feed) },
  ];

  return (
    <Screen onRefresh={query.refetch}>
      <Text soft>{t('feeds.intro')}</Text>
      <Button icon="upload" style={layout.start} onPress={() => importAs()}>
        {t('feeds.import')}
      </Button>
      <QueryState query={query}>
        {({ items }) =>
          items.length ? (
            <RecordTable
              label={t('feeds.title')}
              items={items.map((feed) => ({ id: feed.name, ...feed }))}
              columns={columnsOf(t)}
              actionsOf={actionsOf}
              onOpen={({ name }) => setOpenName(name)}
            />
          ) : (
            <EmptyState icon="subway-variant" title={t('feeds.none')} />
          )
        }
      </QueryState>
      {open && <LineList feed={open} onClose={() => setOpenName(undefined)} />}
    </Screen>
  );
}
