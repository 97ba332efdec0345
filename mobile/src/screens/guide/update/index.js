import { useQuery } from '@tanstack/react-query';
import { isWebAddress } from '@visitor-companion/rules/common/fields.js';
import { Card } from '#components/Card';
import { Screen } from '#components/Screen';
import { EmptyState, ErrorState } from '#components/StateViews';
import { Hint, Text } from '#components/Text';
import { UpdateByline } from '#components/UpdateCard';
import { WebsiteButton } from '#components/WebsiteButton';
import { useGuide } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { refreshGuide } from '#services/guide';

function Source({ source }) {
  const t = useText();
  return isWebAddress(source) ? (
    <WebsiteButton url={source}>{t('updates.openSource')}</WebsiteButton>
  ) : (
    <Hint>{t('updates.source', { source })}</Hint>
  );
}

/** A notification or a link can come before the update itself does, so one that is not held is fetched. */
function useUpdate(id) {
  const { items, loading } = useGuide('updates');
  const update = items.find((held) => held.id === id);
  const { isPending, isFetching, error, refetch } = useQuery({
    queryKey: ['update-search', id],
    queryFn: () => refreshGuide(['updates']).then(() => true),
    enabled: !loading && !update,
    gcTime: 0,
    retry: false,
  });
  return { update, loading: !update && (isPending || isFetching), error, retry: refetch };
}

export default function Update({ navigation, route }) {
  const t = useText();
  const { update, loading, error, retry } = useUpdate(route.params?.id);

  if (!update) {
    const seeAll = { label: t('updates.all'), onPress: () => navigation.popTo('Updates') };
    return (
      <Screen loading={loading}>
        {error ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <EmptyState icon="bullhorn-outline" title={t('updates.gone')} action={seeAll} />
        )}
      </Screen>
    );
  }

  return (
    <Screen>
      <Card>
        <UpdateByline update={update} />
        <Text variant="section" level={2} selectable>
          {localised(update, 'title')}
        </Text>
        <Text selectable>{localised(update, 'body')}</Text>
        {update.source ? <Source source={update.source} /> : null}
      </Card>
    </Screen>
  );
}
