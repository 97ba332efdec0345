import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { confirm } from '#services/feedback';
import { useText } from './useText';

const askBrowser = (event) => event.preventDefault();

/** Asks before leaving a form (from `useSchemaForm`) that holds unsaved typing. */
export function useLeaveGuard({ formState: { isDirty, isSubmitting, isSubmitSuccessful } }) {
  const t = useText();
  const navigation = useNavigation();
  const unsaved = isDirty && !isSubmitting && !isSubmitSuccessful;

  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirm({ title: t('common.leaveTitle'), action: t('common.leave'), danger: true }))
      navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return undefined;
    window.addEventListener('beforeunload', askBrowser);
    return () => window.removeEventListener('beforeunload', askBrowser);
  }, [unsaved]);
}

/** Guards a form until it is `done`, and calls `leave` after the render that lifts the guard, so that nothing is asked. */
export function useLeaveWhenDone(form, done, leave) {
  useLeaveGuard({ formState: { isDirty: form.formState.isDirty && !done } });
  const go = useEffectEvent(leave);
  useEffect(() => void (done && go()), [done]);
}
