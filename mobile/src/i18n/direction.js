import { I18nManager } from 'react-native';

/** A phone changes direction only when the app loads. Returns whether it needs that reload. */
export function applyDirection(language) {
  const rtl = language === 'ar';
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
  return I18nManager.isRTL !== rtl;
}
