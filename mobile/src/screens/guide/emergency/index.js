import { lazy, Suspense, useState } from 'react';
import { Button } from '../../../components/Button';
import { CallButtons } from '../../../components/CallButtons';
import { Notice } from '../../../components/Notice';
import { PartBoundary } from '../../../components/PartBoundary';
import { Screen } from '../../../components/Screen';
import { Spinner } from '../../../components/StateViews';
import { useText } from '../../../hooks/useText';

// `lazy` remembers a download that failed, so each attempt has its own.
const attemptAfter = (last) => ({ n: (last?.n ?? 0) + 1, Help: lazy(() => import('./components/Help')) });
let latest = attemptAfter();

/** The calls are drawn first, and nothing under them can delay or break them. */
export default function Emergency() {
  const t = useText();
  const [{ n, Help }, setAttempt] = useState(latest);
  const retry = (
    <Button small kind="secondary" onPress={() => setAttempt((latest = attemptAfter(latest)))}>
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
      <PartBoundary key={n} fallback={failure}>
        <Suspense fallback={<Spinner />}>
          <Help />
        </Suspense>
      </PartBoundary>
    </Screen>
  );
}
