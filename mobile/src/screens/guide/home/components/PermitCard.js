import { useNavigation } from '@react-navigation/native';
import { qatarDate } from '@visitor-companion/rules/common/dates.js';
import { stageOf } from '@visitor-companion/rules/permit/standing.js';
import { Card } from '#components/Card';
import { ApplicationCard } from '#components/permit/ApplicationCard';
import { LinkRow } from '#components/Rows';
import { useApplications } from '#hooks/useApplications';
import { useNow } from '#hooks/useNow';
import { useText } from '#hooks/useText';

/** The current application, and any earlier permit whose journey is not over. With none, it `invites` one. */
export function PermitCard({ invites }) {
  const t = useText();
  const navigation = useNavigation();
  const today = qatarDate(useNow());
  const { current, earlier, loading, failed } = useApplications();
  const openTab = () => navigation.navigate('Permit');

  if (loading || (!current && (failed || !invites))) return null;
  if (!current)
    return (
      <Card tone="info">
        <LinkRow title={t('permit.intro.heading')} hint={t('permit.invitation')} onPress={openTab} />
      </Card>
    );
  const inUse = earlier.filter((application) => stageOf(application, today) === 'approved');
  return [...inUse, current].map((application) => (
    <ApplicationCard
      key={application.id}
      application={application}
      title={t('permit.title')}
      onPress={application === current ? openTab : () => navigation.navigate('EarlierPermit', { id: application.id })}
    />
  ));
}
