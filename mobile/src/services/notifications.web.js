// A browser gets no notifications. Permit news still comes by email.
const neverCalls = () => () => {};

export const notificationStatus = () => 'unavailable';
export const watchNotificationStatus = neverCalls;
export const watchNotifications = neverCalls;
export const checkNotifications = async () => 'unavailable';
export const askForNotifications = async () => false;
export const setReminders = async () => {};
export const dismissNotifications = async () => {};
export const pushToken = () => Promise.reject(new Error('A browser has no push token'));
