import { syncAccount } from '../account';
import { api } from '../api';
import { chosenLanguage, savePreferences } from '../preferences';
import { forgetUser, inTurn, startSession } from './current';
import { deviceName, deviceSecret } from './device';
import { makeWayFor, revokeLater, revokeOldTokens } from './past';
import { refreshUser } from './profile';

const asGuest = async (path, body) =>
  api.post(path, { ...body, language: chosenLanguage(), device: await deviceSecret() }, { as: null });

async function signIn(path, body) {
  const { token, user } = await asGuest(path, { ...body, device_name: deviceName() });
  await inTurn(async () => {
    await makeWayFor(user);
    await startSession(token, user);
  });
  await savePreferences({ welcomed: true });
  Promise.allSettled([syncAccount(), refreshUser()]);
}

export const requestCode = (email) => asGuest('/auth/code', { email });
export const signInWithCode = (email, code, second_factor) => signIn('/auth/verify', { email, code, second_factor });
export const signInWithPassword = (email, password, second_factor) =>
  signIn('/auth/login', { email, password, second_factor });

/** Removes all of this person's data from the device, unsent changes included. It needs no connection. */
export async function signOut() {
  await inTurn(async () => {
    await revokeLater();
    await forgetUser();
  });
  revokeOldTokens().catch(() => {});
}
