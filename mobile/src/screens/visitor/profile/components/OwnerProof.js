import { CODE_MINUTES } from '@visitor-companion/rules/account/schemas.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { CodeField } from '#components/form/CodeField';
import { TextField, VERBATIM } from '#components/form/TextField';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { request } from '#services/api';
import { toast } from '#services/feedback';
import { deviceSecret, requestCode } from '#services/session';

export const NO_PROOF = { current_password: '', code: '' };

/**
 * For a form that changes how the account signs in: the `fields` that ask for the present password or an emailed code,
 * and `send(method, path, values)`. Someone with no password is mailed a code only if the server asks for one.
 */
export function useOwnerProof(form) {
  const t = useText();
  const { user } = useSession();
  const [byCode, setByCode] = useState(false);
  const [long, setLong] = useState(false);

  async function mailCode() {
    await requestCode(user.email);
    form.resetField('current_password');
    setByCode(true);
  }

  async function send(method, path, values) {
    try {
      return await request(method, path, { ...values, device: await deviceSecret() });
    } catch (failure) {
      if (failure.code === 'long_code_needed') setLong(true);
      if (!Object.values(failure.fields ?? {}).includes('proof_needed')) throw failure;
      if (!byCode && user.has_password) throw failure;
      if (!byCode) await mailCode();
      throw Object.assign(failure, { code: 'code_needed', fields: undefined });
    }
  }

  const codeFields = (
    <>
      <CodeField
        form={form}
        name="code"
        label={t(long ? 'auth.longCode' : 'auth.code')}
        hint={t('auth.codeSent', { email: leftToRight(user.email), minutes: CODE_MINUTES })}
        long={long}
      />
      <Button kind="text" small onPress={() => mailCode().then(() => toast(t('auth.resent')))}>
        {t('auth.resend')}
      </Button>
    </>
  );
  const passwordFields = user.has_password && (
    <>
      <TextField
        form={form}
        name="current_password"
        label={t('proof.password')}
        hint={user.second_factor !== 'on' && t('proof.justSignedIn')}
        {...VERBATIM}
        secureTextEntry
        autoComplete="current-password"
      />
      <Button kind="text" small onPress={mailCode}>
        {t('proof.forgot')}
      </Button>
    </>
  );
  return { send, fields: byCode ? codeFields : passwordFields };
}
