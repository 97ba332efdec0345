import { openQuestions } from '@visitor-companion/rules/permit/corrections.js';
import { canMove } from '@visitor-companion/rules/permit/states.js';
import { travellersWith } from '@visitor-companion/rules/permit/travellers.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Card } from '#components/Card';
import { NotificationPrompt } from '#components/NotificationPrompt';
import { FamilyAnswers } from '#components/permit/FamilyAnswers';
import { Timeline } from '#components/permit/Timeline';
import { WhoDecides } from '#components/permit/WhoDecides';
import { Hint, SectionHeading, Text } from '#components/Text';
import { useStage } from '#hooks/useApplications';
import { useNote } from '#hooks/useGuide';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { confirm } from '#services/feedback';
import { withdrawApplication } from '#services/permit/actions';
import { layout } from '#styles/layout';
import { Erased, ErasureNotice } from './Erasure';
import { Openings } from './Openings';
import { Pass } from './Pass';
import { Questions } from './Questions';
import { ReportMistake } from './ReportMistake';
import { Summary } from './Summary';
import { TripOffer } from './TripOffer';

function NextStep({ state }) {
  const t = useText();
  const time = useNote('permit_processing_time');
  return (
    <>
      <Card>
        <SectionHeading>{t('permit.next')}</SectionHeading>
        <Text>{t(`permit.nextSteps.${state}`)}</Text>
        {time && <Hint>{localised(time, 'text')}</Hint>}
        <WhoDecides />
      </Card>
      <NotificationPrompt topic="permit">{t('permit.notify')}</NotificationPrompt>
    </>
  );
}

/** All that there is to say about one application. `actions` go with its summary. */
export function Status({ application, actions }) {
  const t = useText();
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
  if (application.erased_at)
    return (
      <>
        <Erased application={application} />
        <Openings application={application} />
      </>
    );
  if (state === 'draft')
    return (
      <>
        <ErasureNotice application={application} />
        <Summary application={application} actions={withdrawal} />
      </>
    );

  const waiting = ['submitted', 'under_review'].includes(state);
  return (
    <>
      <ErasureNotice application={application} />
      <Questions application={application} />
      {state !== 'past' && travellersWith(application, 'approved').length > 0 && <Pass application={application} />}
      <Summary application={application} actions={actions} />
      {state === 'approved' && <TripOffer application={application} />}
      {waiting && !openQuestions(application).length && <NextStep state={state} />}
      {events?.length > 0 && (
        <Card>
          <SectionHeading>{t('permit.timeline')}</SectionHeading>
          <Timeline application={application} />
        </Card>
      )}
      <SectionHeading>{t('permit.answers')}</SectionHeading>
      <View style={layout.wrap}>
        {reference && <ReportMistake application={application} />}
        {withdrawal}
      </View>
      <FamilyAnswers application={application} />
      {reference && <Openings application={application} />}
    </>
  );
}
