// What earlier sessions on this device have left to do.
import { eraseAccount } from '../account/disk';
import { api } from '../api';
import { storedRecord } from '../storage/records';
import { secrets } from '../storage/secrets';
import { currentToken, currentUser, inTurn } from './current';

/** Tokens that were signed out of with no connection, and that the server has yet to hear of. */
const unrevoked = storedRecord('unrevoked-tokens', secrets);
/** Each `{email, token}` whose data is still here because another person signed in after their session ended. */
const leftBehind = storedRecord('left-behind', secrets);
// The keychain takes about 2 kB a value.
const MOST_TOKENS = 5;

const listIn = async (stored) => (await stored.read()) ?? [];
const addTo = async (stored, entry) => stored.write([...(await listIn(stored)), entry].slice(-MOST_TOKENS));
const removeFrom = async (stored, isGone) => stored.write((await listIn(stored)).filter((entry) => !isGone(entry)));

export const revokeLater = () => currentToken() && addTo(unrevoked, currentToken());

/** Call before `user` signs in. Whoever was signed in keeps their data here, unsent changes included. */
export async function makeWayFor(user) {
  await removeFrom(leftBehind, ({ email }) => email === user.email);
  const before = currentUser();
  if (!before || before.email === user.email || !currentToken()) return;
  await addTo(leftBehind, { email: before.email, token: currentToken() });
  await revokeLater();
}

export async function revokeOldTokens() {
  for (const token of await listIn(unrevoked)) {
    await api.post('/auth/logout', undefined, { as: { token }, quiet: true }).catch((failure) => {
      if (![401, 410].includes(failure.status)) throw failure;
    });
    await inTurn(() => removeFrom(unrevoked, (other) => other === token));
  }
}

/** Erases the data of people in `leftBehind` whose account is purged: the server answers 410 even to a revoked token. */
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
