import { useIsFocused } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';
import { Platform } from 'react-native';

/** In a browser, hears the document's events of `type` while this screen is the one in view. */
export function usePageEvent(type, listener) {
  const listening = useIsFocused() && Platform.OS === 'web';
  const hear = useEffectEvent(listener);
  // From the first frame, so that no drop finds the page drawn and deaf.
  useLayoutEffect(() => {
    if (!listening) return undefined;
    const heard = (event) => hear(event);
    document.addEventListener(type, heard);
    return () => document.removeEventListener(type, heard);
  }, [type, listening]);
}
