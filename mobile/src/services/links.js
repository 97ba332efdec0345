// Ways out of the app. None asks `canOpenURL` first: Android says no to `tel:` and the web says yes to anything.
import { isWebAddress } from '@visitor-companion/rules/common/fields.js';
import * as Clipboard from 'expo-clipboard';
import { Platform, Share } from 'react-native';
import { t } from '#i18n';
import { leftToRight } from '#i18n/format';
import { confirm, toast } from './feedback';
import { openUrl } from './openUrl';

export async function copyText(text) {
  const copied = await Clipboard.setStringAsync(text).catch(() => false);
  toast(t(copied ? 'common.copied' : 'common.copyFailed'));
}

async function openOrOfferCopy(url, title, shown) {
  if (await openUrl(url)) return;
  if (await confirm({ title, body: `\u2066${shown}\u2069`, action: t('common.copy') })) await copyText(shown);
}

export const openDialler = (number) =>
  openOrOfferCopy(`tel:${number.replace(/[^\d+]/g, '')}`, t('common.cannotCall'), number);

/** A browser never says whether a dialler opened, so there the number is also offered to copy. */
export function callNumber(number) {
  if (Platform.OS === 'web')
    toast(t('emergency.noCall', { number: leftToRight(number) }), {
      label: t('common.copy'),
      onPress: () => copyText(number),
    });
  return openDialler(number);
}

export function writeEmail(address, { subject = '', body = '' } = {}) {
  const to = encodeURIComponent(address).replace('%40', '@');
  return openOrOfferCopy(
    `mailto:${to}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`,
    t('common.cannotOpen'),
    address,
  );
}

// What precedes the text in an `sms:` link. iOS and Android differ, and both accept the web's form.
const BODY = { ios: '&body=', android: '?body=', web: '?&body=' };

/** Opens a message to `numbers`, for the visitor to send. Resolves to whether an app took it. */
export function writeSms(numbers, text) {
  const to = numbers.map((number) => number.replace(/[^\d+]/g, '')).join(',');
  // iOS takes only the first number of a plain list.
  const address = Platform.OS === 'ios' && numbers.length > 1 ? `/open?addresses=${to}` : to;
  return openUrl(`sms:${address}${BODY[Platform.OS]}${encodeURIComponent(text)}`);
}

/** Only http and https addresses are opened. */
export const openWebsite = (url) =>
  isWebAddress(url) ? openOrOfferCopy(url, t('common.cannotOpen'), url) : toast(t('common.cannotOpen'));

/** Opens the share sheet. Where there is none, as in some browsers, the text is copied. */
export const shareText = (message) =>
  Share.share({ message }).catch((error) => error?.name !== 'AbortError' && copyText(message));
