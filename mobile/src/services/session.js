import pLimit from 'p-limit';
import { store } from '#store';
import { sessionClosed, sessionExpired, sessionOpened } from '#store/sessionSlice';
import { closeAccount, openAccount, syncAccount } from './account';
import { eraseAccount } from './account/disk';
import { api, setCredentials } from './api';
import { savePreferences } from './preferences';
import { storedRecord } from './storage/records';
import { secrets } from './storage/secrets';

export const STORED_USER = 'session/user';
const storedUser = storedRecord(STORED_USER);
const storedToken = storedRecord('session-token', secrets);
/** Tokens that were signed out of with no connection, and that the server has yet to hear of. */
const unrevoked = storedRecord('unrevoked-tokens', secrets);
/** Whose data is being removed, so that a removal cut short is finished at the next launch. */
const erasing = storedRecord('session/erasing');
/** Each `{email, token}` whose data is still here because another person signed in after their session ended. */
const leftBehind = storedRecord('left-behind', secrets);
// The keychain takes about 2 kB a value.
const MOST_TOKENS = 5;

const inTurn = pLimit(1);
export const currentUser = () => store.getState().session.user;
const chosenLanguage = () => store.getState().preferences.language;
const listIn = async (stored) => (await stored.read()) ?? [];
const addTo = async (stored, entry) => stored.write([...(await listIn(stored)), entry].slice(-MOST_TOKENS));
const removeFrom = async (stored, isGone) => stored.write((await listIn(stored)).filter((entry) => !isGone(entry)));

let heldToken;

async function begin(token, user) {
  await closeAccount();
  // Another person's sign-in may be ahead in the line.
  const forgetPurged = () => currentUser()?.email === user.email && forgetUser();
  const onRefused = ({ status }) => (status === 410 ? inTurn(forgetPurged) : store.dispatch(sessionExpired()));
  heldToken = token;
  setCredentials({ token, onRefused });
  await openAccount(user);
  store.dispatch(sessionOpened(user));
}

function end() {
  const closing = closeAccount();
  heldToken = undefined;
  setCredentials(null);
  store.dispatch(sessionClosed());
  return closing;
}

async function erase(user) {
  await Promise.all([storedUser.remove(), storedToken.remove(), eraseAccount(user)]);
  await erasing.remove();
}

async function forgetUser() {
  const user = currentUser();
  if (!user) return;
  await erasing.write({ email: user.email });
  await end();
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

/** Takes up a sign-in or a sign-out that another browser tab has made. */
export const followStoredSession = () =>
  inTurn(async () => {
    const [user, token] = await Promise.all([storedUser.read(), storedToken.read()]);
    if (!user?.email) return currentUser() && end();
    if (token === heldToken) return;
    await begin(token, user);
    syncAccount().catch(() => {});
  });

/** The person before keeps their data, unsent changes included, for when they come back. */
async function makeWayFor(user) {
  await removeFrom(leftBehind, ({ email }) => email === user.email);
  const before = currentUser();
  if (!before || before.email === user.email || !heldToken) return;
  await addTo(leftBehind, { email: before.email, token: heldToken });
  await addTo(unrevoked, heldToken);
}

async function signIn(path, body) {
  const { token, user } = await api.post(path, { ...body, language: chosenLanguage() }, { as: null });
  await inTurn(async () => {
    await makeWayFor(user);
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
  for (const token of await listIn(unrevoked)) {
    await api.post('/auth/logout', undefined, { as: { token }, quiet: true }).catch((failure) => {
      if (![401, 410].includes(failure.status)) throw failure;
    });
    await inTurn(() => removeFrom(unrevoked, (other) => other === token));
  }
}

/** A token that no longer signs anyone in is still told of its account's purge. */
export async function erasePurgedLeftovers() {
  for (const { email, token } of await listIn(leftBehind)) {
    const { status } = await api.get('/me', { as: { token }, quiet: true }).catch((failure) => failure);
    if (status !== 410) continue;
    await inTurn(async () => {
      if (currentUser()?.email !== email) await eraseAccount({ email });
      await removeFrom(leftBehind, (person) => person.token === token);
    });
  }
}

/** Removes all of this person's data from the device, unsent changes included. It needs no connection. */
export async function signOut() {
  await inTurn(async () => {
    if (heldToken) await addTo(unrevoked, heldToken);
    await forgetUser();
  });
  revokeOldTokens().catch(() => {});
}
