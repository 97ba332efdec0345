import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { locate, locationState, watchLocationState } from '../services/location';

/** `{status, fix}`; see services/location.js. It looks again when the visitor returns to the app. */
export function useLocation() {
  useEffect(() => {
    locate();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && locate());
    return () => subscription.remove();
  }, []);
  return useSyncExternalStore(watchLocationState, locationState);
}
