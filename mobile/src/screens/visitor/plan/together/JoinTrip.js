import { joinSchema, sharedNameSchema } from '@visitor-companion/rules/plan/sharing.js';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { TextField } from '#components/form/TextField';
import { FailureNotice, Notice } from '#components/Notice';
import { showPlan } from '#components/plan/showPlan';
import { Screen } from '#components/Screen';
import { Text } from '#components/Text';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { syncAccount } from '#services/account';
import { api } from '#services/api';
import { updateUser } from '#services/session';
import { NameField } from './components/NameField';

const schema = joinSchema.concat(sharedNameSchema);

function Form({ code, navigation }) {
  const t = useText();
  const { user } = useSession();
  const form = useSchemaForm(schema, {
    defaultValues: { code, display_name: user.display_name ?? '' },
  });
  const join = form.submit(async ({ display_name, ...invitation }) => {
    if (display_name !== user.display_name) await updateUser({ display_name });
    const trip = await api.post('/trips/join', invitation);
    await syncAccount();
    showPlan(navigation, { tripId: trip.id });
  });

  return (
    <Screen footer={<Button onPress={join}>{t('together.join.action')}</Button>}>
      <Card>
        <Text>{t('together.join.body')}</Text>
        <TextField
          form={form}
          name="code"
          label={t('together.invite.code')}
          hint={t('together.join.codeHint')}
          leftToRight
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <NameField form={form} onSubmitEditing={join} />
        <FailureNotice error={form.failure} />
      </Card>
      <Notice icon="lock-outline">{t('together.whatIsShared')}</Notice>
    </Screen>
  );
}

/** `code` comes with an invitation's link. Nothing is joined until the visitor says so. */
export const JoinTrip = ({ navigation, route: { params: { code = '' } = {} } }) => (
  <Form key={code} code={code} navigation={navigation} />
);
