import { I18nManager } from 'react-native';

/** react-native-web's I18nManager always says left to right, and Paper asks it. */
export function applyDirection(language) {
  const isRTL = language === 'ar';
  Object.assign(I18nManager, { isRTL, getConstants: () => ({ isRTL }) });
  Object.assign(document.documentElement, { lang: language, dir: isRTL ? 'rtl' : 'ltr' });
}
