import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { FailureNotice } from '#components/Notice';
import { Screen } from '#components/Screen';
import { useLeaveGuard } from '#hooks/useLeaveGuard';
import { useText } from '#hooks/useText';
import { toast } from '#services/feedback';

/** A form with Save at its foot. Once saved it says `done` and goes back. */
export function FormPage({ form, onSave, done, children }) {
  const t = useText();
  const navigation = useNavigation();
  const saved = form.formState.isSubmitSuccessful;
  useLeaveGuard(form);
  useEffect(() => {
    if (!saved) return;
    toast(done);
    navigation.goBack();
  }, [saved, done, navigation]);

  return (
    <Screen footer={<Button onPress={onSave}>{t('common.save')}</Button>}>
      <Card>
        {children}
        <FailureNotice error={form.failure} />
      </Card>
    </Screen>
  );
}
