import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '../services/feedback';
import { useText } from './useText';

/** Asks before leaving a form (from `useSchemaForm`) that holds unsaved typing. */
export function useLeaveGuard({ formState: { isDirty, isSubmitting, isSubmitSuccessful } }) {
  const t = useText();
  const navigation = useNavigation();
  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, async ({ data }) => {
    if (await confirm({ title: t('common.leaveTitle'), action: t('common.leave'), danger: true }))
      navigation.dispatch(data.action);
  });
}
