import { ErrorBoundary } from 'react-error-boundary';
import { Button } from '#components/Button';
import { CallButtons } from '#components/CallButtons';
import { Notice } from '#components/Notice';
import { onDemand } from '#components/onDemand';
import { Screen } from '#components/Screen';
import { Spinner } from '#components/StateViews';
import { useText } from '#hooks/useText';

const Help = onDemand(() => import('./components/Help'), Spinner);

function HelpFailed({ resetErrorBoundary }) {
  const t = useText();
  const retry = (
    <Button small kind="secondary" onPress={resetErrorBoundary}>
      {t('common.tryAgain')}
    </Button>
  );
  return (
    <Notice tone="warning" actions={retry}>
      {t('emergency.helpFailed')}
    </Notice>
  );
}

/** The calls are drawn first, and nothing under them can delay or break them. */
export default function Emergency() {
  return (
    <Screen>
      <CallButtons />
      <ErrorBoundary FallbackComponent={HelpFailed}>
        <Help />
      </ErrorBoundary>
    </Screen>
  );
}
