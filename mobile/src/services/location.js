// The one source of the visitor's position. It stays on the device.
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

const TIMEOUT_MS = 12_000;
const APPROXIMATE_METRES = 500;

/**
 * `status` is 'checking', 'unasked', 'denied', 'locating', 'found' or 'unavailable'.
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

  if (!state.fix) change({ status: 'locating' });
  Location.getLastKnownPositionAsync().then(take, () => {});
  // A fresh fix has no timeout of its own, and can hang indoors. One that comes late is still taken.
  const fresh = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, maximumAge: 0 }).then(
    take,
    () => {},
  );
  let timer;
  await Promise.race([fresh, new Promise((resolve) => (timer = setTimeout(resolve, TIMEOUT_MS)))]);
  clearTimeout(timer);
  if (!state.fix) change({ status: 'unavailable' });
}

async function follow(permission) {
  if (!permission.granted) return change({ status: permission.status === 'denied' ? 'denied' : 'unasked', fix: null });
  locating ??= findFix(permission).finally(() => (locating = undefined));
  await locating;
}

const fail = () => change({ status: 'unavailable' });

/** Finds the position if that is already allowed. It never shows the system's question. */
export const locate = () => Location.getForegroundPermissionsAsync().then(follow).catch(fail);

/** Asks for permission, or opens the system's settings where it can no longer be asked for. */
export async function enableLocation() {
  try {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (!granted && !canAskAgain && Platform.OS !== 'web') return await Linking.openSettings();
    await follow(await Location.requestForegroundPermissionsAsync());
  } catch {
    fail();
  }
}
