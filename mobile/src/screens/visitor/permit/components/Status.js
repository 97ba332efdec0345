import { canMove } from '@visitor-companion/rules/permit/states.js';
import { useState } from 'react';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { NotificationPrompt } from '#components/NotificationPrompt';
import { Answers } from '#components/permit/Answers';
import { Timeline } from '#components/permit/Timeline';
import { WhoDecides } from '#components/permit/WhoDecides';
import { SectionHeading, Text } from '#components/Text';
import { useStage } from '#hooks/useApplications';
import { useNote } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { confirm } from '#services/feedback';
import { withdrawApplication } from '#services/permit/actions';
import { Pass } from './Pass';
import { ReportSheet } from './ReportSheet';
import { Summary } from './Summary';

function NextStep({ state }) {
  const t = useText();
  const time = useNote('permit_processing_time');
  return (
    <>
      <Card>
        <SectionHeading>{t('permit.next')}</SectionHeading>
        <Text>{t(`permit.nextSteps.${state}`)}</Text>
        {time && (
          <Text variant="small" soft>
            {localised(time, 'text')}
          </Text>
        )}
        <WhoDecides />
      </Card>
      <NotificationPrompt topic="permit">{t('permit.notify')}</NotificationPrompt>
    </>
  );
}

/** All that there is to say about one application. */
export function Status({ application }) {
  const t = useText();
  const [reporting, setReporting] = useState(false);
  const { reference, events } = application;
  const state = useStage(application);

  async function withdraw() {
    const question = { title: t('permit.withdrawTitle'), body: t('permit.withdrawBody'), action: t('permit.withdraw') };
    if (await confirm({ ...question, danger: true })) await withdrawApplication(application);
  }
  const withdrawal = canMove(state, 'withdrawn', 'user') && (
    <Button small kind="danger" onPress={withdraw}>
      {t('permit.withdraw')}
    </Button>
  );
  if (state === 'draft') return <Summary application={application} actions={withdrawal} />;

  const actions = reference && (
    <>
      <Button small kind="secondary" onPress={() => setReporting(true)}>
        {t('permit.report.title')}
      </Button>
      {withdrawal}
    </>
  );
  return (
    <>
      {state === 'approved' && <Pass application={application} />}
      <Summary application={application} />
      {['submitted', 'under_review'].includes(state) && <NextStep state={state} />}
      {events?.length > 0 && (
        <Card>
          <SectionHeading>{t('permit.timeline')}</SectionHeading>
          <Timeline application={application} />
        </Card>
      )}
      <Card actions={actions}>
        <SectionHeading>{t('permit.answers')}</SectionHeading>
        <Answers application={application} />
      </Card>
      {reporting && <ReportSheet application={application} onClose={() => setReporting(false)} />}
    </>
  );
}
