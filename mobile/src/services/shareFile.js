import * as Sharing from 'expo-sharing';
import { accountFolder } from './account/disk';
import { currentUser } from './session';
import { fileAt } from './storage/fileAt';
import { files } from './storage/files';

/** Offers text or bytes to save or send. The copy that is handed over is kept with the account, so sign-out removes it. */
export async function shareFile({ name, mimeType, content }) {
  const stored = `${accountFolder(currentUser())}/shared/${name}`;
  await files.setItem(stored, content);
  await Sharing.shareAsync(fileAt(stored).uri, { mimeType, dialogTitle: name });
}
