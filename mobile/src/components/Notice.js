import { StyleSheet, View } from 'react-native';
import { errorText } from '#i18n';
import { layout } from '#styles/layout';
import { radius, space, tones } from '#styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  info: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** A tinted message, with optional buttons under it: `actions`, or the one `action`, `{label, onPress}`. */
export function Notice({ tone = 'info', icon = ICONS[tone], title, action, actions, children }) {
  return (
    <View role={tone === 'danger' ? 'alert' : undefined} style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} colour={tones[tone].text} />
      <View style={styles.words}>
        {title && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        {children ? (
          <Text variant="small" tone={tone}>
            {children}
          </Text>
        ) : null}
        {action && (
          <Button small kind="secondary" style={layout.start} onPress={action.onPress}>
            {action.label}
          </Button>
        )}
        {actions && <View style={layout.wrap}>{actions}</View>}
      </View>
    </View>
  );
}

/** Shows a failure or an error code, if there is one. */
export const FailureNotice = ({ error }) => (error ? <Notice tone="danger">{errorText(error)}</Notice> : null);

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.control },
  words: { flex: 1, gap: space.sm, justifyContent: 'center' },
});
