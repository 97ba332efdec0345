import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '#hooks/useSession';
import { refreshPermits } from '#services/permit/actions';

const EVERY_MS = 15_000;

/** Asks for news on opening the screen, and then for as long as a submitted application is in view. */
export function useLiveStatus(application) {
  const { user, expired } = useSession();
  const watching = useIsFocused() && Boolean(user) && !expired;
  const waiting = ['submitted', 'under_review'].includes(application?.state);

  useEffect(() => {
    if (!watching) return;
    const ask = () => AppState.currentState !== 'background' && refreshPermits().catch(() => {});
    ask();
    const timer = waiting ? setInterval(ask, EVERY_MS) : undefined;
    return () => clearInterval(timer);
  }, [watching, waiting]);
}
