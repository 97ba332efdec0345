import { useSelector } from 'react-redux';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { SyncMark } from '#components/StatusChip';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { localised } from '#i18n/format';
import { discardChange, retryChange, syncAccount } from '#services/account';
import { confirm } from '#services/feedback';

/** Where each kind of record is edited. Saving it there replaces the refused change. */
const EDITORS = {
  permits: () => ['Tabs', { screen: 'Permit' }, { pop: true }],
  trips: (id) => ['TripForm', { id }],
  'plan-items': (id) => ['PlanItemForm', { id }],
  expenses: (id) => ['ExpenseForm', { id }],
};

function Change({ change, navigation }) {
  const t = useText();
  const { section, kind, id, body = {}, refused } = change;
  const summary = [localised(body, 'place_name'), body.surname, body.amount, body.currency, body.note]
    .filter(Boolean)
    .join(' · ');

  async function discard() {
    if (
      await confirm({
        title: t('common.leaveTitle'),
        body: t('sync.discardBody'),
        action: t('common.leave'),
        danger: true,
      })
    )
      await discardChange(change);
  }

  const actions = refused && (
    <>
      {['create', 'update'].includes(kind) && (
        <Button small onPress={() => navigation.navigate(...EDITORS[section](id))}>
          {t('sync.repair')}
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
      <Text variant="strong">{`${t(`sync.sections.${section}`)}: ${t(`sync.kinds.${kind}`)}`}</Text>
      {summary ? (
        <Text soft selectable>
          {summary}
        </Text>
      ) : null}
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
        title={t('sync.allSent')}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
      />
    ),
  };
  return <Screen accountBanner={false} list={list} onRefresh={() => syncAccount()} />;
}
