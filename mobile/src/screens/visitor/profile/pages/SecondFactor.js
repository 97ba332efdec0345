import { authenticatorCodeSchema, enrolmentSchema } from '@visitor-companion/rules/account/schemas.js';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { CodeField, SecondFactorField } from '#components/form/CodeField';
import { FailureNotice, Notice } from '#components/Notice';
import { onDemand } from '#components/onDemand';
import { Detail } from '#components/Rows';
import { Screen } from '#components/Screen';
import { Loading } from '#components/StateViews';
import { Text } from '#components/Text';
import { useLeaveGuard } from '#hooks/useLeaveGuard';
import { useSchemaForm } from '#hooks/useSchemaForm';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { api } from '#services/api';
import { copyText } from '#services/links';
import { rememberUser } from '#services/session';
import { NO_PROOF, useOwnerProof } from '../components/OwnerProof';
import { styles } from '../index.styles';

const QrCode = onDemand(() => import('#components/QrCode').then((module) => ({ default: module.QrCode })), Loading);

function Start({ onOffered }) {
  const t = useText();
  const replacing = useSession().user.second_factor === 'on';
  const form = useSchemaForm(enrolmentSchema, { defaultValues: { ...NO_PROOF, second_factor: '' } });
  const proof = useOwnerProof(form);
  const start = form.submit((values) => proof.send('POST', '/me/second-factor', values).then(onOffered));

  return (
    <Screen footer={<Button onPress={start}>{t(replacing ? 'factor.replace' : 'factor.setUp')}</Button>}>
      {replacing && <Notice tone="success">{t('factor.isOn')}</Notice>}
      <Card>
        <Text soft>{t(replacing ? 'factor.replaceWhy' : 'factor.why')}</Text>
        {proof.fields}
        {replacing && <SecondFactorField form={form} onSubmitEditing={start} />}
        <FailureNotice error={form.failure} />
      </Card>
    </Screen>
  );
}

function Scan({ offer: { uri, secret }, onConfirmed }) {
  const t = useText();
  const { user } = useSession();
  const form = useSchemaForm(authenticatorCodeSchema, { defaultValues: { code: '' } });
  const turnOn = form.submit(async (values) => {
    onConfirmed((await api.put('/me/second-factor', values)).recovery_codes);
    await rememberUser({ ...user, second_factor: 'on' });
  });
  const copy = (
    <Button small kind="tonal" icon="content-copy" onPress={() => copyText(secret)}>
      {t('common.copy')}
    </Button>
  );

  return (
    <Screen footer={<Button onPress={turnOn}>{t('factor.turnOn')}</Button>}>
      <Card>
        <Text>{t('factor.scan')}</Text>
        <View style={styles.qr}>
          <QrCode text={uri} label={t('factor.qr')} />
        </View>
        <Detail label={t('factor.key')} action={copy}>
          {leftToRight(secret.match(/.{4}/g).join(' '))}
        </Detail>
        <CodeField form={form} name="code" label={t('auth.factorCode')} onSubmitEditing={turnOn} />
        {!form.formState.errors.code && <FailureNotice error={form.failure} />}
      </Card>
    </Screen>
  );
}

function RecoveryCodes({ codes, onDone }) {
  const t = useText();
  const [kept, setKept] = useState(false);
  useLeaveGuard({ formState: { isDirty: !kept } });
  useEffect(() => void (kept && onDone()), [kept, onDone]);

  return (
    <Screen footer={<Button onPress={() => setKept(true)}>{t('factor.kept')}</Button>}>
      <Notice tone="success">{t('factor.isOn')}</Notice>
      <Card>
        <Text variant="heading" level={2}>
          {t('factor.codes')}
        </Text>
        <Text soft>{t('factor.codesWhy')}</Text>
        <Text variant="strong" centred selectable>
          {codes.map(leftToRight).join('\n')}
        </Text>
        <Button kind="tonal" icon="content-copy" onPress={() => copyText(codes.join('\n'))}>
          {t('common.copy')}
        </Button>
      </Card>
    </Screen>
  );
}

/** The secret and the recovery codes are held in memory while they are shown, and never stored on the device. */
export function SecondFactor({ navigation }) {
  const [offer, setOffer] = useState();
  const [codes, setCodes] = useState();
  if (codes) return <RecoveryCodes codes={codes} onDone={navigation.goBack} />;
  return offer ? <Scan offer={offer} onConfirmed={setCodes} /> : <Start onOffered={setOffer} />;
}
