import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { CallButtons } from '#components/CallButtons';
import { Notice } from '#components/Notice';
import { onDemand } from '#components/onDemand';
import { Screen } from '#components/Screen';
import { Spinner } from '#components/StateViews';
import { useText } from '#hooks/useText';
import { layout } from '#styles/layout';
import { size, space } from '#styles/theme';

const Help = onDemand(() => import('./Help'), Spinner);

// In a wide window the calls stay where the launch screen drew them.
const column = StyleSheet.compose(layout.column, { maxWidth: size.column - 2 * space.lg });

function HelpFailed({ resetErrorBoundary }) {
  const t = useText();
  const retry = { label: t('common.tryAgain'), onPress: resetErrorBoundary };
  return (
    <Notice tone="warning" action={retry}>
      {t('emergency.helpFailed')}
    </Notice>
  );
}

/** The calls are drawn first, and nothing under them can delay or break them. */
export default function Emergency() {
  return (
    <Screen wide>
      <View style={column}>
        <CallButtons />
      </View>
      <ErrorBoundary FallbackComponent={HelpFailed}>
        <Help column={column} />
      </ErrorBoundary>
    </Screen>
  );
}
