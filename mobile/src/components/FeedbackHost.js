import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useText } from '../hooks/useText';
import { attachFeedbackHost } from '../services/feedback';
import { size, space } from '../styles/theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Draws what services/feedback.js is asked for. */
export function FeedbackHost() {
  const t = useText();
  const [toast, setToast] = useState();
  const [question, ask] = useState();
  useEffect(
    () => attachFeedbackHost({ ask, showToast: (next) => setToast((last) => ({ ...next, n: (last?.n ?? 0) + 1 })) }),
    [],
  );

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
        </Sheet>
      )}
      {toast && (
        <Snackbar
          key={toast.n}
          testID="toast"
          visible
          duration={toast.action ? 8000 : 4000}
          // Its action may have shown the next toast already.
          onDismiss={() => setToast((shown) => (shown === toast ? undefined : shown))}
          action={toast.action && { ...toast.action, contentStyle: styles.action }}
          wrapperStyle={styles.place}
          style={styles.toast}
        >
          {toast.text}
        </Snackbar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Above the tabs, a footer and a floating button.
  place: { bottom: size.button * 2 + space.xxxl, alignItems: 'center', paddingHorizontal: space.lg },
  toast: { width: '100%', maxWidth: size.phone - space.xxxl },
  action: { minHeight: size.touch },
});
