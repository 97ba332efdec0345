import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useText } from '#hooks/useText';
import { errorText } from '#i18n';
import { layout } from '#styles/layout';
import { colours, radius, size, space } from '#styles/theme';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { Text } from './Text';

export function Spinner({ colour = colours.accent }) {
  const t = useText();
  return <ActivityIndicator aria-label={t('common.loading')} color={colour} />;
}

const SKELETON_CARDS = ['70%', '55%', '80%', '60%'];

/** The outline of the cards to come. It keeps still, which also suits a person who has asked for less motion. */
export function Loading() {
  const t = useText();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={[layout.padded, layout.column]}>
      {SKELETON_CARDS.map((width) => (
        <View key={width} style={styles.card}>
          <View style={[styles.bone, styles.picture]} />
          <View style={[layout.fill, layout.stack]}>
            <View style={[styles.bone, { width }]} />
            <View style={[styles.bone, styles.short]} />
          </View>
        </View>
      ))}
    </View>
  );
}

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
  card: { ...layout.row, gap: space.md, padding: space.lg, borderRadius: radius.card, backgroundColor: colours.card },
  bone: { height: space.md, borderRadius: radius.control, backgroundColor: colours.muted },
  picture: { width: size.button, height: size.button },
  short: { width: '35%' },
});
