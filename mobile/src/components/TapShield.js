import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { size } from '#styles/theme';

/** Android counts two taps within 300 ms as a double tap. Hurried ones are a little slower. */
const DOUBLE_TAP_MS = 400;

const listeners = new Set();
let tappedAt;
let timer;

function shield(y) {
  tappedAt = y;
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Takes a press event. One made with a keyboard or a screen reader has no position, and needs no shield. */
export function absorbSecondTap(event) {
  const y = event?.nativeEvent?.pageY;
  if (!y) return;
  shield(y);
  clearTimeout(timer);
  timer = setTimeout(shield, DOUBLE_TAP_MS);
}

/**
 * An invisible strip that lies for a moment where a button was tapped. It takes the second tap of a double tap, which
 * would land on whatever the first one has put there. The app and each dialog are separate layers, so each draws one.
 */
export function TapShield() {
  const y = useSyncExternalStore(subscribe, () => tappedAt);
  return y ? <View collapsable={false} style={[styles.strip, { top: y - size.touch / 2 }]} /> : null;
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', start: 0, end: 0, height: size.touch, userSelect: 'none' },
});
