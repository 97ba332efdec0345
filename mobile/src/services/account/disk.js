import AsyncStorage from '@react-native-async-storage/async-storage';
import { v5 as nameId } from 'uuid';
import { files } from '../storage/files';
import { keysUnder, pack, storedRecord, unpack } from '../storage/records';

/**
 * The name under which all of one person's data is kept, in AsyncStorage and in files. It comes from the email
 * address, since a server that lost the account would give the same person a new id.
 */
export const accountFolder = (user) => `accounts/${nameId(`mailto:${user.email}`, nameId.URL)}`;

/** For what never leaves the device. An account's goes at sign-out, and the guest's stays. */
export const deviceFolder = (user) => (user ? accountFolder(user) : 'guest');

/** Release 1.0.0 stored a change's collection as its `section`, and a withdrawal as an update. */
function upgraded({ section, ...change }) {
  if (!section) return change;
  return { ...change, collection: section, ...(change.body?.state === 'withdrawn' && { kind: 'withdraw' }) };
}

/** Each queued change has a key of its own: adding one writes only that one, and damage loses only that one. */
export function accountDisk(user) {
  const folder = `${accountFolder(user)}/queue`;
  const mirror = storedRecord(`${accountFolder(user)}/records`, files);
  const keyOf = (change) => `${folder}/${change.key}`;
  return {
    async load() {
      const entries = await AsyncStorage.multiGet(await keysUnder(folder));
      const queue = entries.map(([, text]) => unpack(text)).filter((change) => change?.key);
      return { mirror: (await mirror.read()) ?? {}, queue: queue.map(upgraded).sort((a, b) => a.n - b.n) };
    },
    saveMirror: mirror.write,
    put: (changes) => changes.length && AsyncStorage.multiSet(changes.map((change) => [keyOf(change), pack(change)])),
    remove: (changes) => changes.length && AsyncStorage.multiRemove(changes.map(keyOf)),
  };
}

export async function eraseAccount(user) {
  const keys = await keysUnder(accountFolder(user));
  if (keys.length) await AsyncStorage.multiRemove(keys);
  await files.removeFolder(accountFolder(user));
}
