import { useState } from 'react';
import { Button } from '#components/Button';
import { CallButtons } from '#components/CallButtons';
import { Notice } from '#components/Notice';
import { onDemand } from '#components/onDemand';
import { PartBoundary } from '#components/PartBoundary';
import { Screen } from '#components/Screen';
import { Spinner } from '#components/StateViews';
import { useText } from '#hooks/useText';

const Help = onDemand(() => import('./components/Help'), Spinner);

/** The calls are drawn first, and nothing under them can delay or break them. */
export default function Emergency() {
  const t = useText();
  const [attempt, setAttempt] = useState(0);
  const retry = (
    <Button small kind="secondary" onPress={() => setAttempt(attempt + 1)}>
      {t('common.tryAgain')}
    </Button>
  );
  const failure = (
    <Notice tone="warning" actions={retry}>
      {t('emergency.helpFailed')}
    </Notice>
  );

  return (
    <Screen accountBanner={false}>
      <CallButtons />
      <PartBoundary key={attempt} fallback={failure}>
        <Help />
      </PartBoundary>
    </Screen>
  );
}
