import { lazy } from 'react';

// The key is written in when the app is built, so a build without one holds none of Google's code.
const GoogleMap = process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY_WEB ? lazy(() => import('./GoogleMap')) : undefined;

export const googleMap = () => GoogleMap;
