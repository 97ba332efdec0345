import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { accountFolder } from './account/disk';
import { currentUser } from './session';
import { fileAt } from './storage/fileAt';
import { files } from './storage/files';

/** On Android the app that was chosen may read the file well after the share sheet has closed. */
const KEPT_MS = 10 * 60_000;
const GRANT_READ_PERMISSION = 1;
/** Android's share sheet offers no app that takes these in, so they are opened, where some app can. */
const OPENED_ON_ANDROID = ['text/calendar'];

const folder = () => `${accountFolder(currentUser())}/shared`;
let keptUntil = 0;

/** Hands a file to the app that shows its type. Rejects where there is none. */
export const openOnAndroid = (uri, type) =>
  startActivityAsync('android.intent.action.VIEW', {
    data: new File(uri).contentUri,
    type,
    flags: GRANT_READ_PERMISSION,
  });

/** Offers text or bytes to save or send. The copy that is handed over is kept with the account, so sign-out removes it. */
export async function shareFile({ name, mimeType, content }) {
  const stored = `${folder()}/${name}`;
  keptUntil = Infinity;
  try {
    await files.setItem(stored, content);
    const { uri } = fileAt(stored);
    const share = () => Sharing.shareAsync(uri, { mimeType, dialogTitle: name });
    const opens = Platform.OS === 'android' && OPENED_ON_ANDROID.includes(mimeType);
    await (opens ? openOnAndroid(uri, mimeType).catch(share) : share());
  } finally {
    keptUntil = Date.now() + KEPT_MS;
  }
}

/** Removes the copies that have had their time. An editor's hold other people's passport details. */
export async function dropSharedCopies() {
  if (currentUser() && Date.now() > keptUntil) await files.removeFolder(folder());
}
