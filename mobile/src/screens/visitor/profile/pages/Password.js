import { newPasswordSchema } from '@visitor-companion/rules/account/schemas.js';
import { useState } from 'react';
import { CheckInput } from '#components/form/ChoiceField';
import { TextField, VERBATIM } from '#components/form/TextField';
import { Text } from '#components/Text';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { rememberUser } from '#services/session';
import { FormPage } from '../components/FormPage';
import { NO_PROOF, useOwnerProof } from '../components/OwnerProof';

export function Password() {
  const t = useText();
  const { user } = useSession();
  const [shown, setShown] = useState(false);
  const form = useSchemaForm(newPasswordSchema, { defaultValues: { password: '', ...NO_PROOF } });
  const proof = useOwnerProof(form);
  const save = form.submit(async (values) => {
    await proof.send('PUT', '/me/password', values);
    await rememberUser({ ...user, has_password: true });
  });

  return (
    <FormPage form={form} onSave={save} done={t('profile.passwordSaved')}>
      <Text soft>{t('profile.passwordWhy')}</Text>
      {proof.fields}
      <TextField
        form={form}
        name="password"
        label={t('profile.newPassword')}
        hint={t('errors.password_too_short')}
        {...VERBATIM}
        secureTextEntry={!shown}
        autoComplete="new-password"
        onSubmitEditing={save}
      />
      <CheckInput label={t('profile.showPassword')} value={shown} onChange={setShown} />
    </FormPage>
  );
}
