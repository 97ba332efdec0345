import { Component } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { t } from '../i18n';
import { layout } from '../styles/layout';
import { colours } from '../styles/theme';
import { CallButtons } from './CallButtons';
import { EmptyState } from './StateViews';

/** Where a screen fails, the emergency calls take its place. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  retry = () => this.setState({ crashed: false });

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <ScrollView style={styles.page} contentContainerStyle={[layout.padded, styles.content]}>
        <CallButtons />
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('common.crashed')}
          action={{ label: t('common.tryAgain'), onPress: this.retry }}
        >
          {t('common.crashedHint')}
        </EmptyState>
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({ page: { backgroundColor: colours.page }, content: { marginVertical: 'auto' } });
