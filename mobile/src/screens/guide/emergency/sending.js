import { Platform, Share } from 'react-native';
import { copyText } from '../../../services/links';
import { openUrl } from '../../../services/openUrl';

/** A browser with no share sheet gets the text on its clipboard. */
export const shareText = (message) =>
  Share.share({ message }).catch((error) => error?.name !== 'AbortError' && copyText(message));

// A browser may be on either system, and both read its form.
const BODY = { ios: '&body=', android: '?body=', web: '?&body=' };

/** Opens a message for the visitor to send. Resolves to whether an app took it. */
export const writeSms = (number, text) =>
  openUrl(`sms:${number.replace(/[^\d+]/g, '')}${BODY[Platform.OS]}${encodeURIComponent(text)}`);
