import { AppState } from 'react-native';

/** Calls `work` on each return to the app. Returns a function that stops it. */
export function onForeground(work) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && work());
  return () => subscription.remove();
}
