import { RECORD_TYPES } from '@visitor-companion/rules/sync/records.js';
import { useSelector } from 'react-redux';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { SyncMark } from '#components/StatusChip';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { discardChange, retryChange, syncAccount } from '#services/account';
import { confirm } from '#services/feedback';
import { editWords, recordWords } from './words';

function Change({ change, navigation }) {
  const t = useText();
  const { collection, kind, id, refused } = change;
  const details = [recordWords(change), ...editWords(change)].filter(Boolean);

  /** Saving the record there replaces the refused change. */
  function repair() {
    const screen = RECORD_TYPES[collection].editedIn;
    if (navigation.getState().routeNames.includes(screen)) navigation.navigate(screen, { id });
    else navigation.navigate('Tabs', { screen }, { pop: true });
  }

  async function discard() {
    if (
      await confirm({
        title: t('common.leaveTitle'),
        body: t('unsent.discardBody'),
        action: t('common.leave'),
        danger: true,
      })
    )
      await discardChange(change);
  }

  const actions = refused && (
    <>
      {['create', 'update'].includes(kind) && (
        <Button small onPress={repair}>
          {t('unsent.repair')}
        </Button>
      )}
      <Button small kind="secondary" onPress={() => retryChange(change)}>
        {t('common.tryAgain')}
      </Button>
      <Button small kind="danger" onPress={discard}>
        {t('common.leave')}
      </Button>
    </>
  );

  return (
    <Card tone={refused ? 'danger' : 'neutral'} actions={actions}>
      <Text variant="strong">{`${t(`unsent.collections.${collection}`)}: ${t(`unsent.kinds.${kind}`)}`}</Text>
      {details.map((line, index) => (
        <Text key={line} soft={index > 0} selectable>
          {line}
        </Text>
      ))}
      <SyncMark record={{ refused, waiting: true }} />
      {refused && <Text tone="danger">{errorText(Object.values(refused.fields ?? {})[0] ?? refused.code)}</Text>}
    </Card>
  );
}

export default function Unsent({ navigation }) {
  const t = useText();
  const queue = useSelector((state) => state.queue);
  const list = {
    data: [...queue.filter((change) => change.refused), ...queue.filter((change) => !change.refused)],
    renderItem: ({ item }) => <Change change={item} navigation={navigation} />,
    ListEmptyComponent: (
      <EmptyState
        icon="cloud-check-outline"
        tone="success"
        title={t('unsent.allSent')}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
      />
    ),
  };
  return <Screen accountBanner={false} list={list} onRefresh={() => syncAccount()} />;
}
