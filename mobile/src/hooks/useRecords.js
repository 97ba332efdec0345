import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { accountKey } from '#services/account';
import { withChanges } from '#services/account/changes';

const NONE = [];

/**
 * A section of the visitor's own records with their queued changes: `{items, loading}`. A guest has none.
 * `loading` lasts until this device's first sync of it, unless that cannot happen.
 */
export function useRecords(section) {
  const { data } = useQuery({ queryKey: accountKey(section), queryFn: skipToken });
  const queue = useSelector((state) => state.queue);
  const canSync = useSelector(
    ({ session, connection }) => Boolean(session.user) && !session.expired && !connection.offline,
  );
  const items = useMemo(() => withChanges(section, data?.items ?? NONE, queue), [section, data, queue]);
  return { items, loading: canSync && !data?.synced && !data?.failed && !items.length };
}
