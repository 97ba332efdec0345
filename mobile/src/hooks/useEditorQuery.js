// What an editor fetches lives in memory while a page shows it, and is never written to the device.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { api } from '#services/api';
import { refreshGuide } from '#services/guide';
import { queryClient } from '#services/queryClient';
import { refreshUser } from '#services/session';

const TYPING_PAUSE_MS = 250;

/** A refusal may mean that the role is gone, and the console closes once the session knows. */
function noticeLostRole(failure) {
  if (['editors_only', 'enrolment_needed'].includes(failure.code)) refreshUser().catch(() => {});
  throw failure;
}

/** React Query's result for `GET path`. `options` are React Query's. */
export const useEditorQuery = (path, params, options) =>
  useQuery({
    queryKey: ['editor', path, params],
    queryFn: () => api.get(path, { params }).catch(noticeLostRole),
    gcTime: 0,
    ...options,
  });

/** Passes on the outcome of a write, such as `api.put(…)`. Whatever it is, the open pages and the guide are read again. */
export const editorWrite = (call) =>
  call.catch(noticeLostRole).finally(() => {
    queryClient.invalidateQueries({ queryKey: ['editor'] });
    refreshGuide().catch(() => {});
  });

function useSettled(text) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/**
 * A searchable list, for `PagedList`, from a route that takes `q` and `cursor` and answers `{items, cursor, total?}`.
 * It is the query's result with `params`, `search`, `setSearch`, the `page` number, and `next` and `previous` where there is one.
 */
export function useEditorList(path, filters) {
  const [search, setSearch] = useState('');
  const params = { ...filters, q: useSettled(search.trim()) || undefined };
  const asked = JSON.stringify(params);
  const [trail, setTrail] = useState({ asked, cursors: [] });
  if (trail.asked !== asked) setTrail({ asked, cursors: [] });
  const { cursors } = trail;
  const query = useEditorQuery(path, { ...params, cursor: cursors.at(-1) }, { placeholderData: keepPreviousData });
  const turnTo = (others) => () => query.isPlaceholderData || setTrail({ asked, cursors: others });

  return {
    ...query,
    params,
    search,
    setSearch,
    page: cursors.length + 1,
    next: query.data?.cursor ? turnTo([...cursors, query.data.cursor]) : undefined,
    previous: cursors.length > 0 ? turnTo(cursors.slice(0, -1)) : undefined,
  };
}
