import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { API_URL } from '#config/apiUrl';
import { store } from '#store';
import { offlineChanged } from '#store/connectionSlice';
import { syncAccount } from './account';
import { onForeground } from './foreground';
import { loadGuideCursors, refreshGuide } from './guide';
import { erasePurgedLeftovers, refreshUser, revokeOldTokens } from './session';
import { lookForStreets } from './streets';

const BEAT_MS = 20_000;
const BEATS_BETWEEN = { updates: 3, everything: 15 };

/** Never rejects: what could not be fetched stays as it was, under the offline banner. */
export async function refreshAll() {
  await loadGuideCursors();
  await Promise.allSettled([
    refreshGuide(),
    syncAccount(),
    refreshUser(),
    lookForStreets(),
    revokeOldTokens(),
    erasePurgedLeftovers(),
  ]);
}

/** Refreshes now, on return to the foreground, on reconnect and every few minutes. Returns a function that stops it. */
export function keepFresh() {
  // NetInfo would otherwise poll a Google address on iOS.
  NetInfo.configure({ reachabilityUrl: `${API_URL}/health`, reachabilityShouldRun: () => false });
  let connected = true;
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) store.dispatch(offlineChanged(true));
    else if (!connected) refreshAll();
    connected = isConnected !== false;
  });
  const stopForeground = onForeground(refreshAll);
  // No event is raised by signing in to a hotel's Wi-Fi, by a server coming back, or by news while the app stays open.
  let beats = 0;
  const timer = setInterval(() => {
    beats += 1;
    if (AppState.currentState === 'background') return;
    if (store.getState().connection.offline || beats % BEATS_BETWEEN.everything === 0) refreshAll();
    else if (beats % BEATS_BETWEEN.updates === 0) refreshGuide(['updates']).catch(() => {});
  }, BEAT_MS);
  refreshAll();

  return () => {
    stopNetwork();
    stopForeground();
    clearInterval(timer);
  };
}
