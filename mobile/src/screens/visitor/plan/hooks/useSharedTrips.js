import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { tripTitle } from '#components/plan/words';
import { useRecords } from '#hooks/useRecords';
import { useSession } from '#hooks/useSession';
import { t } from '#i18n';
import { syncAccount } from '#services/account';
import { toast } from '#services/feedback';

export const FOLLOW_MS = 15_000;

/** Fetches the others' changes while a shared `trip` is in view, and says so when a trip that was joined has gone. */
export function useSharedTrips(trip) {
  const { items: trips, loading, failed } = useRecords('trips');
  const { expired } = useSession();
  const watching = useIsFocused() && !expired && trip?.members?.length > 0;
  useEffect(() => {
    if (!watching) return;
    const timer = setInterval(() => AppState.currentState !== 'background' && syncAccount().catch(() => {}), FOLLOW_MS);
    return () => clearInterval(timer);
  }, [watching]);

  const joined = useRef([]);
  useEffect(() => {
    const gone = joined.current.find(({ id }) => !trips.some((other) => other.id === id));
    if (gone && !loading && !failed) toast(t('together.gone', { trip: tripTitle(gone) }));
    joined.current = trips.filter(({ role }) => role === 'member');
  }, [trips, loading, failed]);
}
