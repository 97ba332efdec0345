import * as Sharing from 'expo-sharing';
import { accountFolder } from './account/disk';
import { currentUser } from './session';
import { fileAt } from './storage/fileAt';
import { files } from './storage/files';

/** On Android the app that was chosen may read the file well after the share sheet has closed. */
const KEPT_MS = 10 * 60_000;

const folder = () => `${accountFolder(currentUser())}/shared`;
let keptUntil = 0;

/** Offers text or bytes to save or send. The copy that is handed over is kept with the account, so sign-out removes it. */
export async function shareFile({ name, mimeType, content }) {
  const stored = `${folder()}/${name}`;
  keptUntil = Infinity;
  try {
    await files.setItem(stored, content);
    await Sharing.shareAsync(fileAt(stored).uri, { mimeType, dialogTitle: name });
  } finally {
    keptUntil = Date.now() + KEPT_MS;
  }
}

/** Removes the copies that have had their time. An editor's hold other people's passport details. */
export async function dropSharedCopies() {
  if (currentUser() && Date.now() > keptUntil) await files.removeFolder(folder());
}
