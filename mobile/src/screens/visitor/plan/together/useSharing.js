import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { TRIP_LINKS } from '@visitor-companion/rules/plan/sharing.js';
import { syncAccount } from '#services/account';
import { api } from '#services/api';
import { FOLLOW_MS } from '../hooks/useSharedTrips';

/** React Query's result for a trip's `{links, changes}`, with the actions on it. All of them need a connection. */
export function useSharing(tripId) {
  const at = `/trips/${tripId}`;
  const query = useQuery({
    queryKey: ['sharing', tripId],
    // The queue goes first, since the trip may have been made offline.
    queryFn: () => syncAccount().then(() => api.get(`${at}/sharing`, { quiet: true })),
    refetchInterval: useIsFocused() && FOLLOW_MS,
    gcTime: 0,
  });
  const refresh = async () => void (await query.refetch());
  return {
    ...query,
    refresh,
    makeLink: (kind) => api.post(`${at}/${TRIP_LINKS[kind].path}`).then(refresh),
    endLink: (kind) => api.delete(`${at}/${TRIP_LINKS[kind].path}`).then(refresh),
    remove: (userId) => api.delete(`${at}/members/${userId}`).then(refresh),
    stop: () => api.delete(`${at}/members`).then(refresh),
  };
}
