import * as Sharing from 'expo-sharing';
import { store } from '../store';
import { accountFolder } from './account/disk';
import { fileAt } from './storage/fileAt';
import { files } from './storage/files';

/** Offers text or bytes to save or send. The copy that is handed over is kept with the account, so sign-out removes it. */
export async function shareFile({ name, mimeType, content }) {
  const stored = `${accountFolder(store.getState().session.user)}/shared/${name}`;
  await files.setItem(stored, content);
  await Sharing.shareAsync(fileAt(stored).uri, { mimeType, dialogTitle: name });
}
