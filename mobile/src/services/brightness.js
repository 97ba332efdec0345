import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';

const TAG = 'shown at a desk';
const inTurn = pLimit(1);
let usual;

async function brighten() {
  usual ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
  await activateKeepAwakeAsync(TAG);
}

/** On iOS the setting is the whole phone's, so it is also put back whenever the app is left. */
async function restore() {
  if (usual === undefined) return;
  await (Platform.OS === 'android' ? Brightness.restoreSystemBrightnessAsync() : Brightness.setBrightnessAsync(usual));
  usual = undefined;
  await deactivateKeepAwake(TAG);
}

/** Keeps the screen awake and at full brightness, until the function that it returns is called. */
export function holdBright() {
  const set = (bright) => void inTurn(bright ? brighten : restore).catch(() => {});
  const subscription = AppState.addEventListener('change', (state) => set(state === 'active'));
  set(true);
  return () => {
    subscription.remove();
    set(false);
  };
}
