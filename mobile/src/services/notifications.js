// Pushes from the server, and reminders that the phone keeps itself.
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Linking, Platform } from 'react-native';
import { t } from '#i18n';

const CHANNEL = 'default';

let status = 'checking';
const listeners = new Set();

/** 'checking', 'unasked', 'granted', 'denied' or 'unavailable'. */
export const notificationStatus = () => status;

export function watchNotificationStatus(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const inTurn = pLimit(1);
const reminders = new Map();

/** Android shows its question only to an app that has a channel. */
async function createChannels() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('common.appName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  // A visitor who silences the news can still be warned.
  await Notifications.setNotificationChannelAsync('urgent', {
    name: t('common.urgentAlerts'),
    importance: Notifications.AndroidImportance.MAX,
  });
}

async function schedule(group) {
  const prefix = `${group}/`;
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(prefix)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (status !== 'granted') return;
  for (const { id, at, title, body, data } of reminders.get(group)) {
    if (new Date(at) <= new Date()) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: prefix + id,
      content: { title, body, ...(data && { data }) },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(at), channelId: CHANNEL },
    });
  }
}

/**
 * Replaces a group's reminders with these, each `{id, at, title, body}` and optionally `data: {screen, params}`
 * for a tap. Past ones are left out. Without permission they are held until it is given.
 */
export function setReminders(group, list) {
  reminders.set(group, list);
  return inTurn(async () => {
    if (status === 'checking') await checkNotifications();
    await schedule(group);
  }).catch(() => {});
}

async function follow(readPermission) {
  const before = status;
  try {
    await createChannels();
    const { granted, canAskAgain } = await readPermission();
    status = granted ? 'granted' : canAskAgain ? 'unasked' : 'denied';
  } catch {
    status = 'unavailable';
  }
  if (status === before) return status;
  if (status === 'granted') reminders.forEach((list, group) => setReminders(group, list));
  listeners.forEach((listener) => listener());
  return status;
}

/** Reads the permission, and never shows the system's question. */
export const checkNotifications = () => follow(() => Notifications.getPermissionsAsync());

/** Asks, or opens the system's settings where it can no longer ask. Resolves to whether they are allowed. */
export async function askForNotifications() {
  if ((await checkNotifications()) === 'denied') await Linking.openSettings();
  else if (status === 'unasked') await follow(() => Notifications.requestPermissionsAsync());
  return status === 'granted';
}

/** Rejects with no connection, in Expo Go on Android, and in a build that has no Expo project. */
export async function pushToken() {
  const projectId = Constants.expoConfig?.extra?.eas?.projectId ?? Constants.easConfig?.projectId;
  return (await Notifications.getExpoPushTokenAsync({ projectId })).data;
}

export const dismissNotifications = () => Notifications.dismissAllNotificationsAsync();

/** `onOpened(data)` hears of each tap, the one that started the app included. Returns a function that stops it. */
export function watchNotifications({ onArrived, onOpened }) {
  function opened(response) {
    if (!response) return;
    // Otherwise the reload after a change of language would handle the same tap again.
    Notifications.clearLastNotificationResponse();
    onOpened(response.notification.request.content.data ?? {});
  }
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  const subscriptions = [
    Notifications.addNotificationReceivedListener(() => onArrived()),
    Notifications.addNotificationResponseReceivedListener(opened),
  ];
  opened(Notifications.getLastNotificationResponse());
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
