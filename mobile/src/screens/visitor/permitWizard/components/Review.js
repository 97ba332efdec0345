import { ANSWER_FIELDS, STEP_FIELDS } from '@visitor-companion/rules/permit/answers.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { FailureNotice, Notice } from '#components/Notice';
import { Answers } from '#components/permit/Answers';
import { WhoDecides } from '#components/permit/WhoDecides';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { submitApplication } from '#services/permit/actions';
import { Faults } from './Faults';
import { Frame } from './Frame';

export function Review({ wizard }) {
  const t = useText();
  const [failure, setFailure] = useState();
  const [receipt, setReceipt] = useState();
  const { draft, answers, goToField } = wizard;
  // The server has the last word, as when this device's date is wrong.
  const codes = { ...failure?.fields, ...wizard.faults };
  const faults = ANSWER_FIELDS.filter((field) => codes[field]).map((field) => [field, codes[field]]);

  async function submit() {
    const wrong = ANSWER_FIELDS.find((field) => wizard.faults[field]);
    if (wrong) return goToField(wrong);
    setFailure(undefined);
    await submitApplication(draft).then(setReceipt, setFailure);
  }

  // Seen only if the signal went just after the answer came. The status takes over at the next sync.
  if (receipt?.reference)
    return (
      <Screen>
        <EmptyState icon="send-check-outline" tone="success" title={t('permit.headlines.submitted')}>
          {`${t('permit.reference')}: ${leftToRight(receipt.reference)}\n${t('permit.nextSteps.submitted')}`}
        </EmptyState>
      </Screen>
    );

  const changeButton = (field) => (
    <Button
      small
      kind="text"
      label={t('permit.wizard.changeField', { field: t(`permit.fields.${field}`) })}
      onPress={() => goToField(field)}
    >
      {t('permit.wizard.change')}
    </Button>
  );
  return (
    <Frame
      wizard={wizard}
      action={{ label: t('permit.wizard.submit'), onPress: submit }}
      failure={<FailureNotice error={failure} />}
    >
      <Faults faults={faults} answers={answers} attempt={failure} onPick={goToField} />
      <Notice>{t('permit.wizard.checkAll')}</Notice>
      {Object.entries(STEP_FIELDS).map(([step, fields]) => (
        <Card key={step}>
          <Text variant="heading" level={3}>
            {t(`permit.steps.${step}`)}
          </Text>
          <Answers application={draft ?? {}} fields={fields} actionFor={changeButton} />
        </Card>
      ))}
      <WhoDecides />
    </Frame>
  );
}
