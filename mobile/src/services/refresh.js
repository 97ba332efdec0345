import NetInfo from '@react-native-community/netinfo';
import { API_URL } from '#config/apiUrl';
import { store } from '#store';
import { offlineChanged } from '#store/connectionSlice';
import { syncAccount } from './account';
import { onForeground } from './foreground';
import { refreshGuide } from './guide';
import { erasePurgedLeftovers, refreshUser, revokeOldTokens } from './session';

const OFFLINE_RETRY_MS = 20_000;

/** Never rejects: what could not be fetched stays as it was, under the offline banner. */
export const refreshAll = () =>
  Promise.allSettled([refreshGuide(), syncAccount(), refreshUser(), revokeOldTokens(), erasePurgedLeftovers()]);

/** Refreshes now, on return to the foreground and on reconnect. Returns a function that stops it. */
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
  // Signing in to a hotel's Wi-Fi, or a server coming back, raises no event.
  const timer = setInterval(() => store.getState().connection.offline && refreshAll(), OFFLINE_RETRY_MS);
  refreshAll();

  return () => {
    stopNetwork();
    stopForeground();
    clearInterval(timer);
  };
}
