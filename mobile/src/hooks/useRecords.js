import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { accountKey } from '#services/account';
import { withChanges } from '#services/account/changes';

const NONE = [];

/**
 * A collection of the visitor's own records with their queued changes: `{items, loading, failed}`. A guest has none.
 * Until this device's first sync of it, it is `loading`, or has `failed` where that sync did or cannot happen.
 */
export function useRecords(collection) {
  const { data } = useQuery({ queryKey: accountKey(collection), queryFn: skipToken });
  const queue = useSelector((state) => state.queue);
  const awaited = useSelector(({ session }) => Boolean(session.user)) && !data?.synced;
  const failed = useSelector(
    ({ session, connection }) => awaited && (session.expired || connection.offline || Boolean(connection.syncFailure)),
  );
  const items = useMemo(() => withChanges(collection, data?.items ?? NONE, queue), [collection, data, queue]);
  return { items, loading: awaited && !failed && !items.length, failed };
}
