import { I18nManager, Platform } from 'react-native';

/** Starts typed text at the leading edge. A phone's input, unlike its text and the web's styles, does not swap sides. */
export const inputAlignment = () => ({ textAlign: I18nManager.isRTL && Platform.OS !== 'web' ? 'right' : 'left' });
