import { ScrollView, StyleSheet } from 'react-native';
import { t } from '#i18n';
import { layout } from '#styles/layout';
import { colours } from '#styles/theme';
import { CallButtons } from './CallButtons';
import { EmptyState } from './StateViews';

/** An ErrorBoundary's fallback for a whole screen: the emergency calls take its place. */
export const CrashScreen = ({ resetErrorBoundary }) => (
  <ScrollView style={styles.page} contentContainerStyle={[layout.padded, styles.content]}>
    <CallButtons />
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.crashed')}
      action={{ label: t('common.tryAgain'), onPress: resetErrorBoundary }}
    >
      {t('common.crashedHint')}
    </EmptyState>
  </ScrollView>
);

const styles = StyleSheet.create({ page: { backgroundColor: colours.page }, content: { marginVertical: 'auto' } });
