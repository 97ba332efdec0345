import {
  ACCESS_POINTS,
  IDENTIFIERS_CODE,
  PHONE_CHECK_SOURCE,
  whatPhoneTakes,
} from '@visitor-companion/rules/sim/setUp.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { ChoiceInput } from '#components/form/ChoiceField';
import { IconButton } from '#components/IconButton';
import { Notice } from '#components/Notice';
import { Detail, IconRow } from '#components/Rows';
import { Screen } from '#components/Screen';
import { SectionHeading, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { copyText } from '#services/links';
import { layout } from '#styles/layout';
import { NoteCard } from '../components/NoteCard';
import { SourceLine } from '../components/SourceLine';
import { useKept } from '#hooks/useKept';
import { styles } from '../index.styles';

const UNANSWERED = {};
const TO_BRING = { passport: 'passport', phone: 'cellphone-lock', payment: 'credit-card-outline' };
const STEPS = {
  sim: { before: ['unlock', 'pin'], landing: ['buy', 'install', 'choose', 'check'] },
  esim: { before: ['buy', 'keep', 'install'], landing: ['choose', 'check'] },
};

function PhoneCheck({ answers, onChange }) {
  const t = useText();
  const verdict = whatPhoneTakes(answers);
  return (
    <Card>
      <SectionHeading>{t('sim.check.title')}</SectionHeading>
      {['eid', 'locked'].map((question) => (
        <ChoiceInput
          key={question}
          label={t(`sim.check.${question}.question`, { code: leftToRight(IDENTIFIERS_CODE) })}
          hint={t(`sim.check.${question}.hint`)}
          options={['yes', 'no'].map((value) => ({ value, label: t(`sim.check.${question}.${value}`) }))}
          value={answers[question]}
          onChange={(value) => onChange({ ...answers, [question]: value })}
        />
      ))}
      {verdict && (
        <Notice tone={verdict === 'locked' ? 'warning' : 'success'}>{t(`sim.check.verdicts.${verdict}`)}</Notice>
      )}
      <SourceLine {...PHONE_CHECK_SOURCE} />
    </Card>
  );
}

function Steps({ kind, stage, actions }) {
  const t = useText();
  return (
    <Card actions={actions}>
      <SectionHeading>{t(`sim.setUp.${stage}`)}</SectionHeading>
      {STEPS[kind][stage].map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={styles.stepNumber}>
            <Text variant="caption" tone="info" centred>
              {index + 1}
            </Text>
          </View>
          <Text style={layout.fill}>{t(`connect.offer.steps.${kind}.${step}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

function NetworkSettings() {
  const t = useText();
  return (
    <Card>
      <SectionHeading>{t('sim.setUp.network')}</SectionHeading>
      <Text variant="small">{t('sim.setUp.networkHint')}</Text>
      {ACCESS_POINTS.map(({ operator, apn, ...source }) => {
        const label = t('sim.setUp.apn', { operator });
        const copy = (
          <IconButton icon="content-copy" label={t('sim.codes.copy', { label })} onPress={() => copyText(apn)} />
        );
        return (
          <View key={operator}>
            <Detail label={label} action={copy}>
              {leftToRight(apn)}
            </Detail>
            <SourceLine {...source} />
          </View>
        );
      })}
    </Card>
  );
}

/** The check of the phone, then the steps for the `kind` asked for, or else the one that the phone takes. */
export default function SimSetUp({ navigation, route }) {
  const t = useText();
  const [answers, keep] = useKept('simPhone', UNANSWERED);
  const [chosen, choose] = useState(route.params?.kind);
  const kinds = Object.keys(STEPS);
  const kind = kinds.includes(chosen) ? chosen : whatPhoneTakes(answers) === 'either' ? 'esim' : 'sim';
  const keepCode = (
    <Button small kind="tonal" icon="qrcode" onPress={() => navigation.navigate('SimCodes')}>
      {t('sim.codes.title')}
    </Button>
  );
  return (
    <Screen>
      <PhoneCheck answers={answers} onChange={keep} />
      <ChoiceInput
        label={t('sim.setUp.stepsFor')}
        options={kinds.map((value) => ({ value, label: t(`connect.kinds.${value}`) }))}
        value={kind}
        onChange={choose}
      />
      <Steps kind={kind} stage="before" actions={kind === 'esim' ? keepCode : undefined} />
      <Card>
        <SectionHeading>{t('connect.offer.bring')}</SectionHeading>
        {Object.entries(TO_BRING).map(([thing, icon]) => (
          <IconRow key={thing} icon={icon}>
            {t(`connect.offer.things.${thing}`)}
          </IconRow>
        ))}
      </Card>
      <Steps kind={kind} stage="landing" />
      <NetworkSettings />
      <NoteCard noteKey="network_settings" icon="cog-outline" title={t('sim.setUp.moreSettings')} />
    </Screen>
  );
}
