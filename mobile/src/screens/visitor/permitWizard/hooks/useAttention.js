import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** A ref for a view that takes the keyboard's and the screen reader's focus each time `when` gets a new true value. */
export function useAttention(when) {
  const ref = useRef();
  useEffect(() => {
    if (!when || !ref.current) return;
    if (Platform.OS === 'web') ref.current.focus();
    else AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
  }, [when]);
  return ref;
}
