import {
  CODE_MINUTES,
  codeRequestSchema,
  codeSignInSchema,
  passwordSignInSchema,
} from '@visitor-companion/rules/account/schemas.js';
import { useEffect, useState } from 'react';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { CodeField, SecondFactorField } from '#components/form/CodeField';
import { TextField, VERBATIM } from '#components/form/TextField';
import { FailureNotice } from '#components/Notice';
import { Text } from '#components/Text';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { toast } from '#services/feedback';
import { requestCode, signInWithCode, signInWithPassword } from '#services/session';
import { storedRecord } from '#services/storage/records';

const SCHEMAS = { email: codeRequestSchema, code: codeSignInSchema, password: passwordSignInSchema };
const LONG_CODE_REFUSALS = ['long_code_needed', 'too_many_codes'];
const BLANK = { code: '', password: '', second_factor: '' };

/** `{email, at}` of a code that has been sent. A phone may end the app while its owner looks for the mail. */
const awaitedCode = storedRecord('session/awaited-code');

async function sendCode(email) {
  await requestCode(email);
  await awaitedCode.write({ email, at: Date.now() });
}

export function SignInCard({ knownEmail = '', onSignedIn }) {
  const t = useText();
  const [step, setStep] = useState('email');
  const [long, setLong] = useState(false);
  const [needsFactor, setNeedsFactor] = useState(false);
  const form = useSchemaForm(SCHEMAS[step], { defaultValues: { email: knownEmail, ...BLANK } });

  const { setValue } = form;
  useEffect(() => {
    awaitedCode.read().then((sent) => {
      if (!sent) return;
      if (Date.now() - sent.at > CODE_MINUTES * 60_000) return awaitedCode.remove();
      setValue('email', sent.email);
      setStep('code');
    });
  }, [setValue]);

  function goTo(next) {
    if (next !== 'code') awaitedCode.remove();
    form.reset({ email: form.getValues('email'), ...BLANK });
    setLong(false);
    setNeedsFactor(false);
    setStep(next);
  }

  /** Where the server names another way in, the card asks for that. */
  function followRefusal(failure) {
    if (failure.code === 'second_factor_needed' && !needsFactor) return setNeedsFactor(true);
    if (['wrong_code', 'wrong_password'].includes(failure.code)) setNeedsFactor(false);
    if (!LONG_CODE_REFUSALS.includes(failure.code)) throw failure;
    goTo('code');
    return setLong(true);
  }

  async function proceed({ email, code, password, second_factor }) {
    if (step === 'email') {
      await sendCode(email);
      return goTo('code');
    }
    await (step === 'code'
      ? signInWithCode(email, code, second_factor)
      : signInWithPassword(email, password, second_factor));
    onSignedIn?.();
    await awaitedCode.remove();
  }

  const submit = form.submit((values) => proceed(values).catch(followRefusal));
  const resend = () => sendCode(form.getValues('email')).then(() => toast(t('auth.resent')), followRefusal);

  if (needsFactor) {
    return (
      <Card>
        <Text>{t('auth.factorWhy')}</Text>
        <SecondFactorField form={form} autoFocus onSubmitEditing={submit} />
        <FailureNotice error={form.failure} />
        <Button onPress={submit}>{t('auth.signIn')}</Button>
        <Button kind="text" small onPress={() => goTo('email')}>
          {t('auth.startAgain')}
        </Button>
      </Card>
    );
  }

  if (step === 'code') {
    return (
      <Card>
        <Text>
          {t(long ? 'auth.longCodeWhy' : 'auth.codeSent', {
            email: leftToRight(form.getValues('email')),
            minutes: CODE_MINUTES,
          })}
        </Text>
        <CodeField
          form={form}
          name="code"
          label={t(long ? 'auth.longCode' : 'auth.code')}
          long={long}
          autoFocus
          onSubmitEditing={submit}
        />
        <FailureNotice error={form.failure} />
        <Button onPress={submit}>{t('auth.signIn')}</Button>
        <Button kind="text" small onPress={resend}>
          {t('auth.resend')}
        </Button>
        <Button kind="text" small onPress={() => goTo('email')}>
          {t('auth.otherEmail')}
        </Button>
      </Card>
    );
  }

  const withPassword = step === 'password';
  return (
    <Card>
      <TextField
        form={form}
        name="email"
        label={t('auth.email')}
        hint={!withPassword && t('auth.emailHint')}
        {...VERBATIM}
        inputMode="email"
        autoComplete="email"
        onSubmitEditing={withPassword ? () => form.setFocus('password') : submit}
      />
      {withPassword && (
        <TextField
          form={form}
          name="password"
          label={t('auth.password')}
          {...VERBATIM}
          secureTextEntry
          autoComplete="current-password"
          onSubmitEditing={submit}
        />
      )}
      <FailureNotice error={form.failure} />
      <Button onPress={submit}>{t(withPassword ? 'auth.signIn' : 'auth.sendCode')}</Button>
      <Button kind="text" small onPress={() => goTo(withPassword ? 'email' : 'password')}>
        {t(withPassword ? 'auth.useCode' : 'auth.usePassword')}
      </Button>
    </Card>
  );
}
