import { useEffect, useSyncExternalStore } from 'react';
import { onForeground } from '#services/foreground';
import { locate, locationState, watchLocationState } from '#services/location';

/** `{status, fix}`; see services/location.js. It looks again when the visitor returns to the app. */
export function useLocation() {
  useEffect(() => {
    locate();
    return onForeground(locate);
  }, []);
  return useSyncExternalStore(watchLocationState, locationState);
}
