import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { size, space } from '#styles/theme';
import { paperTheme } from '#styles/theme/libraries';

/** It also shows over the launch screen, where no provider gives Paper its theme. */
export const Toast = ({ text, action, onDismiss }) => (
  <Snackbar
    testID="toast"
    visible
    theme={paperTheme}
    duration={action ? 8000 : 4000}
    onDismiss={onDismiss}
    action={action && { label: action.label, onPress: action.onPress, contentStyle: styles.action }}
    wrapperStyle={styles.place}
    style={styles.toast}
  >
    {text}
  </Snackbar>
);

const styles = StyleSheet.create({
  // Above the tabs, a footer and a floating button.
  place: { bottom: size.button * 2 + space.xxxl, alignItems: 'center', paddingHorizontal: space.lg },
  toast: { width: '100%', maxWidth: size.phone - space.xxxl },
  action: { minHeight: size.touch },
});
