import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

/** A phone changes direction at its next load. Launch never reloads, so a change that does not take cannot loop. */
export function applyDirection(language, { reload }) {
  const rtl = language === 'ar';
  I18nManager.allowRTL(rtl);
  I18nManager.forceRTL(rtl);
  if (reload && I18nManager.isRTL !== rtl) reloadAppAsync('The language changed');
}
