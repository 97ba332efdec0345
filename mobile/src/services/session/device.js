import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import { storedRecord } from '../storage/records';
import { secrets } from '../storage/secrets';

const stored = storedRecord('device-secret', secrets);

/** By this the server knows a device that has signed in before. It names no person, so it outlasts a sign-out. */
export async function deviceSecret() {
  const held = await stored.read();
  if (held) return held;
  const secret = uuid();
  await stored.write(secret);
  return secret;
}

/** The model, never the name that its owner gave it. The server names a browser. */
export const deviceName = () =>
  Platform.select({ ios: Platform.isPad ? 'iPad' : 'iPhone', android: Platform.constants?.Model });
