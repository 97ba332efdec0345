import { reloadAppAsync } from 'expo';
import { Appearance, AppState } from 'react-native';
import { onForeground } from '#services/foreground';
import { navigationRef } from '#services/navigationRef';
import { phoneScheme, scheme } from '#styles/theme';

// A browser drops a reload that is asked for while it is still going back.
const SETTLE_MS = 400;

/** When the phone turns dark or light, reloads the app, but only on Home, where nothing is being typed or needed. */
export function followColourScheme() {
  function check() {
    // iOS reports the other scheme for a moment as it puts an app away.
    const changed = AppState.currentState === 'active' && phoneScheme() !== scheme;
    if (changed && navigationRef.getCurrentRoute()?.name === 'Home') reloadAppAsync('The colour scheme changed');
  }
  const appearance = Appearance.addChangeListener(check);
  const onMove = () => phoneScheme() !== scheme && setTimeout(check, SETTLE_MS);
  const stops = [() => appearance.remove(), onForeground(check), navigationRef.addListener('state', onMove)];
  return () => stops.forEach((stop) => stop());
}
