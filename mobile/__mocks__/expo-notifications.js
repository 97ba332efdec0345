// The phone's notification centre, in memory. Jest uses it in place of the package; tests import `centre` from it.
const newCentre = () => ({
  /** 'undetermined', 'granted' or 'denied', and what the system's question would make it. */
  permission: 'undetermined',
  answer: 'granted',
  token: 'ExponentPushToken[this-phone]',
  channels: [],
  /** Reminders by identifier, each `{identifier, content, trigger}`. */
  scheduled: new Map(),
  lastResponse: null,
  tapListeners: new Set(),
  arrivalListeners: new Set(),
  /** With the app closed, this is the tap that starts it. */
  tap(data) {
    centre.lastResponse = { notification: { request: { content: { data } } } };
    centre.tapListeners.forEach((listener) => listener(centre.lastResponse));
  },
});

export const centre = newCentre();
beforeEach(() => Object.assign(centre, newCentre()));

function listen(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const AndroidImportance = { HIGH: 6, MAX: 7 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getPermissionsAsync = async () => ({
  granted: centre.permission === 'granted',
  canAskAgain: centre.permission !== 'denied',
});

export function requestPermissionsAsync() {
  centre.permission = centre.answer;
  return getPermissionsAsync();
}

export const getExpoPushTokenAsync = async () => ({ data: centre.token });
export const setNotificationChannelAsync = async (id) => centre.channels.push(id);
export const setNotificationHandler = () => {};
export const dismissAllNotificationsAsync = async () => {};
export const getAllScheduledNotificationsAsync = async () => [...centre.scheduled.values()];
export const scheduleNotificationAsync = async (request) => centre.scheduled.set(request.identifier, request);
export const cancelScheduledNotificationAsync = async (identifier) => centre.scheduled.delete(identifier);
export const getLastNotificationResponse = () => centre.lastResponse;
export const clearLastNotificationResponse = () => (centre.lastResponse = null);
export const addNotificationReceivedListener = (listener) => listen(centre.arrivalListeners, listener);
export const addNotificationResponseReceivedListener = (listener) => listen(centre.tapListeners, listener);
export const BackgroundNotificationTaskResult = { NewData: 0, Failed: 2 };
export const registerTaskAsync = async (name) => void (centre.backgroundTask = name);
