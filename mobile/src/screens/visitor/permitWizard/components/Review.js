import { faultList } from '@visitor-companion/rules/permit/familyWizard.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { FailureNotice, Notice } from '#components/Notice';
import { FamilyAnswers } from '#components/permit/FamilyAnswers';
import { WhoDecides } from '#components/permit/WhoDecides';
import { pathLabel } from '#components/permit/words';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { submitApplication } from '#services/permit/actions';
import { Faults } from './Faults';
import { Frame } from './Frame';

export function Review({ wizard }) {
  const t = useText();
  const [failure, setFailure] = useState();
  const [receipt, setReceipt] = useState();
  const { draft, answers, travellers, goToField } = wizard;
  // The server has the last word, as when this device's date is wrong.
  const listed = wizard.faults.length ? wizard.faults : faultList(failure?.fields ?? {}, travellers);
  const faults = listed.map(({ path, code }) => [path, code]);

  async function submit() {
    if (wizard.faults.length) return goToField(wizard.faults[0].path);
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

  const changeButton = (path) => (
    <Button
      small
      kind="text"
      label={t('permit.wizard.changeField', { field: pathLabel(travellers, path) })}
      onPress={() => goToField(path)}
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
      <Faults faults={faults} answers={answers} travellers={travellers} attempt={failure} onPick={goToField} />
      <Notice>{t('permit.wizard.checkAll')}</Notice>
      <FamilyAnswers application={draft ?? {}} actionFor={changeButton} />
      <WhoDecides />
    </Frame>
  );
}
