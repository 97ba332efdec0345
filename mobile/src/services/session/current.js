// Who is signed in on this device: in memory, in storage, and on each API call.
import pLimit from 'p-limit';
import { store } from '#store';
import { sessionClosed, sessionExpired, sessionOpened } from '#store/sessionSlice';
import { closeAccount, openAccount, syncAccount } from '../account';
import { eraseAccount } from '../account/disk';
import { setCredentials } from '../api';
import { storedRecord } from '../storage/records';
import { secrets } from '../storage/secrets';

export const STORED_USER = 'session/user';
const storedUser = storedRecord(STORED_USER);
const storedToken = storedRecord('session-token', secrets);
/** Whose data is being removed, so that a removal cut short is finished at the next launch. */
const erasing = storedRecord('session/erasing');
let heldToken;

/** Every change of session runs through this queue, so that two never interleave. */
export const inTurn = pLimit(1);
export const currentUser = () => store.getState().session.user;
export const currentToken = () => heldToken;

async function begin(token, user) {
  await closeAccount();
  // Someone else may have signed in by the time this runs, and their data must stay.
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

export async function forgetUser() {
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

/** The user is removed first and written last, so that a crash never leaves one person beside another's token. */
export async function startSession(token, user) {
  await storedUser.remove();
  await storedToken.write(token);
  await storedUser.write(user);
  await begin(token, user);
}

/** Keeps a user that the API has just answered with, unless that person has since signed out. */
export const rememberUser = (user) =>
  inTurn(async () => {
    if (user.id !== currentUser()?.id) return;
    store.dispatch(sessionOpened(user));
    await storedUser.write(user);
  });
