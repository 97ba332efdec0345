import { Platform } from 'react-native';
import { openUrl } from '#services/openUrl';

// A browser may be on either system, and both read its form.
const BODY = { ios: '&body=', android: '?body=', web: '?&body=' };

/** Opens a message for the visitor to send. Resolves to whether an app took it. */
export const writeSms = (number, text) =>
  openUrl(`sms:${number.replace(/[^\d+]/g, '')}${BODY[Platform.OS]}${encodeURIComponent(text)}`);
