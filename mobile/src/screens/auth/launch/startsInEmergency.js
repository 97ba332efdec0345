import { getLinkingURL } from 'expo-linking';

/** Whether the app was opened by a link to the Emergency screen. */
export const startsInEmergency = () => /^[\w.+-]+:\/+emergency\/?$/.test(getLinkingURL());
