import { Button } from '#components/Button';
import { Notice } from '#components/Notice';
import { showPlan } from '#components/plan/showPlan';
import { tripTitle } from '#components/plan/words';
import { RecordsScreen } from '#components/RecordsScreen';
import { EmptyState, Loading } from '#components/StateViews';
import { SectionHeading } from '#components/Text';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { useTrip } from '#hooks/useTrip';
import { errorText } from '#i18n';
import { confirm } from '#services/feedback';
import { History } from './components/History';
import { CalendarLink, InviteLink, PageLink } from './components/Links';
import { Members } from './components/Members';
import { useSharing } from './useSharing';

function Sharing({ trip, navigation }) {
  const t = useText();
  const { user } = useSession();
  const sharing = useSharing(trip.id);
  const { data, error } = sharing;
  const isOwner = trip.role !== 'member';
  const isShared = trip.members?.length > 0;

  async function end() {
    const key = isOwner ? 'stop' : 'leave';
    const [title, body, action] = ['question', 'body', 'action'].map((part) => t(`together.${key}.${part}`));
    if (!(await confirm({ title, body, action, danger: true }))) return;
    if (isOwner) return sharing.stop();
    await sharing.remove(user.id);
    showPlan(navigation, {});
  }

  const retry = { label: t('common.tryAgain'), onPress: sharing.refresh };
  return (
    <RecordsScreen collection="trips" onRefresh={sharing.refresh}>
      <SectionHeading>{tripTitle(trip)}</SectionHeading>
      {isShared && <Members trip={trip} onRemove={isOwner && sharing.remove} />}
      {error && (
        <Notice tone="warning" action={retry}>
          {errorText(error)}
        </Notice>
      )}
      {!data && !error && <Loading />}
      {data && (
        <>
          {isOwner && <InviteLink trip={trip} sharing={sharing} />}
          {isShared && <History changes={data.changes} />}
          {isOwner && <PageLink sharing={sharing} />}
          <CalendarLink sharing={sharing} />
          {isShared && (
            <Button kind="danger" icon={isOwner ? 'account-off-outline' : 'exit-run'} onPress={end}>
              {t(isOwner ? 'together.stop.action' : 'together.leave.action')}
            </Button>
          )}
        </>
      )}
    </RecordsScreen>
  );
}

export function Together({ navigation, route: { params: { tripId } = {} } }) {
  const t = useText();
  const trip = useTrip().trips.find(({ id }) => id === tripId);
  if (trip) return <Sharing key={trip.id} trip={trip} navigation={navigation} />;
  const action = { label: t('tabs.Plan'), onPress: () => showPlan(navigation, {}) };
  return (
    <RecordsScreen collection="trips">
      <EmptyState icon="account-off-outline" title={t('together.notOnTrip')} action={action} />
    </RecordsScreen>
  );
}
