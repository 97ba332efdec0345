import { store } from '../store';
import { sessionClosed, sessionExpired, sessionOpened } from '../store/sessionSlice';
import { closeAccount, openAccount, syncAccount } from './account';
import { eraseAccount } from './account/disk';
import { api, setCredentials } from './api';
import { savePreferences } from './preferences';
import { storedRecord } from './storage/records';
import { secrets } from './storage/secrets';
import { oneAtATime } from './turns';

const storedUser = storedRecord('session/user');
const storedToken = storedRecord('session-token', secrets);
/** Tokens that were signed out of with no connection, and that the server has yet to hear of. */
const unrevoked = storedRecord('unrevoked-tokens', secrets);
/** Whose data is being removed, so that a removal cut short is finished at the next launch. */
const erasing = storedRecord('session/erasing');

const inTurn = oneAtATime();
const currentUser = () => store.getState().session.user;
const chosenLanguage = () => store.getState().preferences.language;

async function begin(token, user) {
  await closeAccount();
  const onRefused = ({ status }) => (status === 410 ? inTurn(forgetUser) : store.dispatch(sessionExpired()));
  setCredentials({ token, onRefused });
  await openAccount(user);
  store.dispatch(sessionOpened(user));
}

async function erase(user) {
  await Promise.all([storedUser.remove(), storedToken.remove(), eraseAccount(user)]);
  await erasing.remove();
}

async function forgetUser() {
  const user = currentUser();
  if (!user) return;
  await erasing.write({ email: user.email });
  const closing = closeAccount();
  setCredentials(null);
  store.dispatch(sessionClosed());
  await closing;
  await erase(user);
}

export const restoreSession = () =>
  inTurn(async () => {
    const leaving = await erasing.read();
    if (leaving?.email) await erase(leaving);
    // iOS keeps a token after an uninstall, so it counts only beside its user.
    const user = await storedUser.read();
    if (user?.email) await begin(await storedToken.read(), user);
  });

async function signIn(path, body) {
  const { token, user } = await api.post(path, { ...body, language: chosenLanguage() }, { as: null });
  await inTurn(async () => {
    await storedUser.remove();
    await storedToken.write(token);
    await storedUser.write(user);
    await begin(token, user);
  });
  await savePreferences({ welcomed: true });
  Promise.allSettled([syncAccount(), refreshUser()]);
}

export const requestCode = (email) => api.post('/auth/code', { email, language: chosenLanguage() }, { as: null });
export const signInWithCode = (email, code) => signIn('/auth/verify', { email, code });
export const signInWithPassword = (email, password) => signIn('/auth/login', { email, password });

/** Keeps a user that the API has just answered with, unless that person has since signed out. */
export const rememberUser = (user) =>
  inTurn(async () => {
    if (user.id !== currentUser()?.id) return;
    store.dispatch(sessionOpened(user));
    await storedUser.write(user);
  });

export const updateUser = async (changes) => rememberUser(await api.put('/me', changes));

/** Also tells the server of a language chosen on this device, so that mail follows it. */
export async function refreshUser() {
  if (!currentUser()) return;
  const user = await api.get('/me', { quiet: true });
  await (user.language === chosenLanguage() ? rememberUser(user) : updateUser({ language: chosenLanguage() }));
}

export async function revokeOldTokens() {
  for (const token of (await unrevoked.read()) ?? []) {
    await api.post('/auth/logout', undefined, { as: { token }, quiet: true }).catch((failure) => {
      if (![401, 410].includes(failure.status)) throw failure;
    });
    await inTurn(async () => unrevoked.write(((await unrevoked.read()) ?? []).filter((other) => other !== token)));
  }
}

/** Removes all of this person's data from the device, unsent changes included. It needs no connection. */
export async function signOut() {
  await inTurn(async () => {
    // The keychain takes about 2 kB a value.
    await unrevoked.write([...((await unrevoked.read()) ?? []), await storedToken.read()].filter(Boolean).slice(-5));
    await forgetUser();
  });
  revokeOldTokens().catch(() => {});
}
