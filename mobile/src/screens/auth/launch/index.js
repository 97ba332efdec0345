import { useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CallButtons } from '../../../components/CallButtons';
import { Logo } from '../../../components/Logo';
import { colours, space } from '../../../styles/theme';

const PATIENCE_MS = 400;
// In a browser the page has been showing the calls since before the app arrived.
const SHOWN_ALREADY = Platform.OS === 'web';

/** Shown while the device's storage is read. Should that be slow, the emergency calls do not wait for it. */
export function Launch() {
  const [slow, setSlow] = useState(SHOWN_ALREADY);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={styles.ground}>
      <Logo />
      {slow && <CallButtons />}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, justifyContent: 'center', gap: space.xxl, padding: space.lg, backgroundColor: colours.primary },
});
