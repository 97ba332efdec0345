import { syncAccount } from '../account';
import { api } from '../api';
import { chosenLanguage, savePreferences } from '../preferences';
import { forgetUser, inTurn, startSession } from './current';
import { makeWayFor, revokeLater, revokeOldTokens } from './past';
import { refreshUser } from './profile';

async function signIn(path, body) {
  const { token, user } = await api.post(path, { ...body, language: chosenLanguage() }, { as: null });
  await inTurn(async () => {
    await makeWayFor(user);
    await startSession(token, user);
  });
  await savePreferences({ welcomed: true });
  Promise.allSettled([syncAccount(), refreshUser()]);
}

export const requestCode = (email) => api.post('/auth/code', { email, language: chosenLanguage() }, { as: null });
export const signInWithCode = (email, code) => signIn('/auth/verify', { email, code });
export const signInWithPassword = (email, password) => signIn('/auth/login', { email, password });

/** Removes all of this person's data from the device, unsent changes included. It needs no connection. */
export async function signOut() {
  await inTurn(async () => {
    await revokeLater();
    await forgetUser();
  });
  revokeOldTokens().catch(() => {});
}
