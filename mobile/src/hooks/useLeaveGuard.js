import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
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
