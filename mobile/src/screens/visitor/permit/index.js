import { travellersWith } from '@visitor-companion/rules/permit/travellers.js';
import { Button } from '#components/Button';
import { ApplicationCard } from '#components/permit/ApplicationCard';
import { DraftChoice } from '#components/permit/DraftChoice';
import { namesOf } from '#components/permit/words';
import { RecordsScreen } from '#components/RecordsScreen';
import { SectionHeading } from '#components/Text';
import { useApplications, useStage } from '#hooks/useApplications';
import { useText } from '#hooks/useText';
import { leftToRight } from '#i18n/format';
import { applyAgain } from '#services/permit/actions';
import { refreshAll } from '#services/refresh';
import { Introduction } from './components/Introduction';
import { NeedOneCard } from './components/NeedOneCard';
import { Status } from './components/Status';
import { useLiveStatus } from './hooks/useLiveStatus';

export default function Permit({ navigation }) {
  const t = useText();
  const { current, earlier, rival } = useApplications();
  const stage = useStage(current);
  useLiveStatus(current);
  if (rival) return <DraftChoice rival={rival} current={current} />;

  const openWizard = () => navigation.navigate('PermitWizard');
  const startAgain = () => applyAgain(current).then(openWizard);
  const again = { label: t('permit.again'), onPress: startAgain };
  const another = { label: t('permit.anotherTrip'), onPress: startAgain };
  const view = { label: t('permit.view'), onPress: () => navigation.navigate('PermitDocument', { id: current.id }) };
  const main = {
    none: { label: t('permit.start'), onPress: openWizard },
    draft: { label: t('permit.resume'), onPress: openWizard },
    under_review: current && travellersWith(current, 'approved').length > 0 && view,
    approved: view,
    past: another,
    rejected: again,
    withdrawn: again,
  }[stage ?? 'none'];
  const second = { approved: another, past: !current?.erased_at && view }[stage];
  const refused = stage === 'approved' ? travellersWith(current, 'rejected') : [];
  const forRefused = refused.length > 0 && (
    <Button small kind="secondary" onPress={() => applyAgain(current, refused).then(openWizard)}>
      {t('family.againFor', { names: namesOf(refused) })}
    </Button>
  );

  return (
    <RecordsScreen
      collection="permits"
      // A change of state starts the page again from its top, where the news is.
      key={`${current?.id} ${current?.state}`}
      onRefresh={refreshAll}
      footer={main && <Button onPress={main.onPress}>{main.label}</Button>}
    >
      {!current && <NeedOneCard />}
      {current && <Status application={current} actions={forRefused} />}
      {second && (
        <Button kind="secondary" onPress={second.onPress}>
          {second.label}
        </Button>
      )}
      {(!current || current.state === 'draft') && <Introduction headed={!current} />}
      {current && <NeedOneCard />}
      {earlier.length > 0 && <SectionHeading>{t('permit.earlier')}</SectionHeading>}
      {earlier.map((application) => (
        <ApplicationCard
          key={application.id}
          application={application}
          title={application.reference ? leftToRight(application.reference) : t('permit.states.draft')}
          onPress={() => navigation.navigate('EarlierPermit', { id: application.id })}
        />
      ))}
    </RecordsScreen>
  );
}
