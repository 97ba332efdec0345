import { lazy } from 'react';
import { Platform } from 'react-native';

const GoogleMap = lazy(() => import('./GoogleMap'));

const key = () =>
  Platform.OS === 'ios' ? process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY_IOS : process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY_ANDROID;

/** Google's map, if this platform has a key. Mounted without one, it ends the app on Android. */
export const googleMap = () => (key() ? GoogleMap : undefined);
