import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { colours, size, space } from '#styles/theme';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { Text } from './Text';

export function Spinner({ colour = colours.accent, large }) {
  const t = useText();
  return <ActivityIndicator aria-label={t('common.loading')} color={colour} size={large ? 'large' : 'small'} />;
}

export const Loading = () => (
  <View style={styles.state}>
    <Spinner large />
  </View>
);

/** An icon, a few words and one thing to do next. `action` is `{label, onPress}`. */
export function EmptyState({ icon, tone, title, action, children }) {
  return (
    <View style={styles.state}>
      <IconCircle name={icon} tone={tone} size={size.button + space.xxl} />
      <Text variant="heading" centred>
        {title}
      </Text>
      {children ? (
        <Text soft centred>
          {children}
        </Text>
      ) : null}
      {action && <Button onPress={action.onPress}>{action.label}</Button>}
    </View>
  );
}

export function ErrorState({ error, onRetry }) {
  const t = useText();
  const action = onRetry && { label: t('common.tryAgain'), onPress: onRetry };
  return (
    <EmptyState
      icon={error?.status === 0 ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="danger"
      title={errorText(error)}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xxl },
});
