import { api } from '#services/api';
import { onForeground } from '#services/foreground';
import { navigationRef } from '#services/navigationRef';
import {
  checkNotifications,
  dismissNotifications,
  notificationStatus,
  pushToken,
  watchNotifications,
  watchNotificationStatus,
} from '#services/notifications';
import { refreshAll } from '#services/refresh';
import { sharedTurns } from '#services/turns';
import { store } from '#store';

/** The push token is registered again when this changes. It includes `expired`, since signing in again is a new session. */
function audience() {
  const { session, preferences } = store.getState();
  return { userId: session.user?.id, expired: session.expired, language: preferences.language };
}

/** Keeps the server's copy of the push token true. A failure is tried again on reconnect or on return to the app. */
function keepRegistered() {
  let registered;
  const register = sharedTurns(async () => {
    const { userId, expired, language } = audience();
    const wanted = JSON.stringify([userId, language]);
    if (expired) registered = undefined;
    if (expired || notificationStatus() !== 'granted' || wanted === registered) return;
    registered = undefined;
    const token = await pushToken();
    await api.post(
      userId ? '/me/push-token' : '/push-token',
      { token, language, urgent_channel: true },
      { quiet: true },
    );
    registered = wanted;
  });
  const attempt = () => register().catch(() => {});
  const check = () => checkNotifications().then(attempt);

  let before = { ...audience(), offline: false };
  const stopStore = store.subscribe(() => {
    const last = before;
    const now = (before = { ...audience(), offline: store.getState().connection.offline });
    if (last.userId && last.userId !== now.userId) dismissNotifications().catch(() => {});
    if (!now.offline && Object.keys(now).some((key) => now[key] !== last[key])) attempt();
  });
  const stopStatus = watchNotificationStatus(attempt);
  const stopForeground = onForeground(check);
  check();

  return () => {
    stopStore();
    stopStatus();
    stopForeground();
  };
}

function open({ screen, params }) {
  if (!screen) return;
  if (!navigationRef.isReady()) {
    const stop = navigationRef.addListener('ready', () => {
      stop();
      open({ screen, params });
    });
  } else if (navigationRef.getRootState().routeNames.includes(screen)) navigationRef.navigate(screen, params);
  else navigationRef.navigate('Tabs', { screen, params }, { pop: true });
}

export function followNotifications() {
  const stops = [
    keepRegistered(),
    watchNotifications({
      onArrived: refreshAll,
      onOpened(data) {
        open(data);
        refreshAll();
      },
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
