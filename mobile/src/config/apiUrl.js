import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The build's setting; else the computer that serves the app in development; else the page's own server. */
function serverUrl() {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/(\/api)?\/*$/, '');
  const host = Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  if (__DEV__) return `http://${host ?? 'localhost'}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`;
  return Platform.OS === 'web' ? window.location.origin : '';
}

export const SERVER_URL = serverUrl();
export const API_URL = `${SERVER_URL}/api`;

/** A release build sends nothing in clear, except from a browser to its own computer. */
export const API_IS_SAFE =
  __DEV__ ||
  SERVER_URL.startsWith('https://') ||
  (Platform.OS === 'web' && /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:|$)/.test(SERVER_URL));
