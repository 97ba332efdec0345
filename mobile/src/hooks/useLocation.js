import { useFocusEffect } from '@react-navigation/native';
import { isStaleFix } from '@visitor-companion/rules/emergency/position.js';
import { useSyncExternalStore } from 'react';
import { onForeground } from '#services/foreground';
import { locate, locationState, watchLocationState } from '#services/location';
import { useNow } from './useNow';

const RENEW_MS = 30_000;

function locateOnReturn() {
  locate();
  return onForeground(locate);
}

function keepLocating() {
  const timer = setInterval(locate, RENEW_MS);
  return () => clearInterval(timer);
}

/** `{status, fix}`; see services/location.js. It looks again when the visitor returns to the screen or to the app. */
export function useLocation() {
  useFocusEffect(locateOnReturn);
  return useSyncExternalStore(watchLocationState, locationState);
}

/**
 * `{status, fix, stale}`, for a screen that acts on where the visitor is this minute. The fix is renewed while the
 * screen is in view, and is `stale` when that has failed for a while. Lists use `useLocation`, so as to keep still.
 */
export function useLiveLocation() {
  const { status, fix } = useLocation();
  // Only to redraw: its time lags after the app has been in the background.
  useNow();
  useFocusEffect(keepLocating);
  return { status, fix, stale: Boolean(fix) && isStaleFix(fix, new Date()) };
}
