import { pinnedFirst } from '@visitor-companion/rules/updates/order.js';
import { useEffect } from 'react';
import { NotificationPrompt } from '#components/NotificationPrompt';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { UpdateCard } from '#components/UpdateCard';
import { UrgentAlerts } from '#components/UrgentAlerts';
import { useText } from '#hooks/useText';
import { useUpdates } from '#hooks/useUpdates';
import { refreshGuide } from '#services/guide';

const refresh = () => refreshGuide(['updates']);

export default function Updates() {
  const t = useText();
  const { updates, loading } = useUpdates();
  useEffect(() => void refresh().catch(() => {}), []);

  const list = {
    data: pinnedFirst(updates),
    renderItem: ({ item }) => <UpdateCard update={item} />,
    ListEmptyComponent: (
      <EmptyState icon="bullhorn-outline" title={t('updates.none')}>
        {t('updates.noneHint')}
      </EmptyState>
    ),
  };
  return (
    <Screen loading={loading} list={list} onRefresh={refresh}>
      <UrgentAlerts />
      <NotificationPrompt topic="updates">{t('updates.whyNotify')}</NotificationPrompt>
    </Screen>
  );
}
