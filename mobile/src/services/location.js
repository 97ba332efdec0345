// The one source of the visitor's position. It stays on the device.
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

const TIMEOUT_MS = 12_000;
const APPROXIMATE_METRES = 500;
// Android would otherwise put its settings dialog over the screen at every renewal.
const FRESH_FIX = { accuracy: Location.Accuracy.High, maximumAge: 0, mayShowUserSettingsDialog: false };

/**
 * `status` is 'checking', 'unasked', 'denied', 'off' (the phone's own switch), 'locating', 'found' or 'unavailable'.
 * `fix` is `{lat, lng, accuracy, at, approximate}`, with accuracy in metres and `at` in milliseconds.
 */
let state = { status: 'checking', fix: null };
let locating;
const listeners = new Set();

function change(next) {
  state = { ...state, ...next };
  listeners.forEach((listener) => listener());
}

export const locationState = () => state;

export function watchLocationState(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

async function findFix(permission) {
  const coarse = permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  function take(position) {
    if (!position || position.timestamp < state.fix?.at) return;
    const { latitude: lat, longitude: lng, accuracy } = position.coords;
    change({
      status: 'found',
      fix: { lat, lng, accuracy, at: position.timestamp, approximate: coarse || accuracy > APPROXIMATE_METRES },
    });
  }

  change({ status: state.fix ? 'found' : 'locating' });
  Location.getLastKnownPositionAsync().then(take, () => {});
  // A fresh fix has no timeout of its own, and can hang indoors. One that comes late is still taken.
  const fresh = Location.getCurrentPositionAsync(FRESH_FIX).then(take, () => {});
  let timer;
  await Promise.race([fresh, new Promise((resolve) => (timer = setTimeout(resolve, TIMEOUT_MS)))]);
  clearTimeout(timer);
  if (!state.fix) change({ status: 'unavailable' });
}

async function follow(permission) {
  if (!permission.granted) return change({ status: permission.status === 'denied' ? 'denied' : 'unasked', fix: null });
  // The last fix is kept: with its age, it is still of use in an emergency.
  if (!(await Location.hasServicesEnabledAsync())) return change({ status: 'off' });
  locating ??= findFix(permission).finally(() => (locating = undefined));
  await locating;
}

const fail = () => change({ status: 'unavailable' });

/** Finds the position if that is already allowed. It never shows the system's question. */
export const locate = () => Location.getForegroundPermissionsAsync().then(follow).catch(fail);

/** Android asks in a dialog, which rejects when it is declined. iOS has only its settings. */
const switchOn = () =>
  Platform.OS === 'android' ? Location.enableNetworkProviderAsync().catch(() => {}) : Linking.openSettings();

/** Asks for permission and for the phone's switch, or opens the system's settings where it can no longer ask. */
export async function enableLocation() {
  try {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (!granted && !canAskAgain && Platform.OS !== 'web') return await Linking.openSettings();
    const permission = await Location.requestForegroundPermissionsAsync();
    if (permission.granted && !(await Location.hasServicesEnabledAsync())) await switchOn();
    await follow(permission);
  } catch {
    fail();
  }
}
