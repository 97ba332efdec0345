import * as Clipboard from 'expo-clipboard';
import * as Sharing from 'expo-sharing';
import { Platform, Share } from 'react-native';

/** How a photo leaves: 'together' with its caption, 'apart' with the caption on the clipboard, or as a 'download'. */
export const sharingWay = () => (Platform.OS === 'ios' ? 'together' : 'apart');

/** Opens the system's share sheet for an image picker's asset. Resolves to false where it knows that the user cancelled. */
export async function sharePhoto({ uri, mimeType }, caption) {
  if (sharingWay() === 'together') {
    const { action } = await Share.share({ url: uri, ...(caption && { message: caption }) });
    return action !== Share.dismissedAction;
  }
  // Android's sheet takes a file or text from us, but not both.
  if (caption) await Clipboard.setStringAsync(caption);
  await Sharing.shareAsync(uri, { mimeType });
  return true;
}
