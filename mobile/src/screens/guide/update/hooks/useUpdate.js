import { useQuery } from '@tanstack/react-query';
import { useGuide } from '#hooks/useGuide';
import { refreshGuide } from '#services/guide';

/** A notification or a link can come before the update itself does, so one that is not held is fetched. */
export function useUpdate(id) {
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
