import { useEffect, useState } from 'react';
import { useText } from '#hooks/useText';
import { attachFeedbackHost } from '#services/feedback';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TapShield } from './TapShield';
import { Text } from './Text';
import { Toast } from './Toast';

/** Draws what services/feedback.js is asked for. */
export function FeedbackHost() {
  const t = useText();
  const [toast, setToast] = useState();
  const [question, ask] = useState();
  useEffect(
    () =>
      attachFeedbackHost({ ask, showToast: (next) => setToast((last) => next && { ...next, n: (last?.n ?? 0) + 1 }) }),
    [],
  );

  useEffect(() => toast?.action?.onGone, [toast]);

  function answer(yes) {
    ask(undefined);
    question.resolve(yes);
  }

  return (
    <>
      {question && (
        <Sheet
          title={question.title}
          onClose={() => answer(false)}
          actions={
            <>
              <Button kind="text" onPress={() => answer(false)}>
                {t('common.cancel')}
              </Button>
              <Button kind={question.danger ? 'danger' : 'primary'} onPress={() => answer(true)}>
                {question.action}
              </Button>
            </>
          }
        >
          {question.body && <Text selectable>{question.body}</Text>}
          {question.details}
        </Sheet>
      )}
      {toast && (
        <Toast
          key={toast.n}
          text={toast.text}
          action={toast.action}
          // Clears only this toast: its action, such as Undo, may already have shown another.
          onDismiss={() => setToast((shown) => (shown === toast ? undefined : shown))}
        />
      )}
      <TapShield />
    </>
  );
}
