import { useNavigation } from '@react-navigation/native';
import { MOST_DAYS } from '@visitor-companion/rules/plan/planner/tastes.js';
import { tripLength } from '@visitor-companion/rules/plan/trips.js';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Notice } from '#components/Notice';
import { showPlan } from '#components/plan/showPlan';
import { formatStops, formatTrip } from '#components/plan/words';
import { Screen } from '#components/Screen';
import { EmptyState } from '#components/StateViews';
import { Hint, Text } from '#components/Text';
import { usePlaces } from '#hooks/usePlaces';
import { useSession } from '#hooks/useSession';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { acceptPlan } from '../acceptPlan';
import { PreviewDay } from './PreviewDay';

export function Preview({ proposal }) {
  const t = useText();
  const navigation = useNavigation();
  const { user } = useSession();
  const { byId } = usePlaces();
  const { dates, items, answers, made, dropped } = proposal;
  const days = [...new Set(made.map(({ day }) => day))];
  const settled = [...dropped, ...[...made, ...items].filter(({ day }) => day).map(({ place_id }) => place_id)];
  const leftOut = answers.must_see.filter((id) => byId.has(id) && !settled.includes(id));

  if (!made.length)
    return (
      <Screen>
        <EmptyState
          icon="calendar-check"
          title={t('planner.noRoom')}
          action={{ label: t('planner.change'), onPress: proposal.back }}
        >
          {t('planner.noRoomHint')}
        </EmptyState>
      </Screen>
    );

  const accept = async () => showPlan(navigation, { tripId: await acceptPlan(proposal, byId), day: days[0] });
  const footer = (
    <View style={layout.wrap}>
      <Button kind="secondary" style={layout.half} onPress={proposal.another}>
        {t('planner.another')}
      </Button>
      <Button style={layout.half} onPress={user ? accept : () => navigation.navigate('SignIn')}>
        {t(user ? 'planner.accept' : 'planner.signIn')}
      </Button>
    </View>
  );
  return (
    <Screen footer={footer}>
      <View style={layout.between}>
        <View style={layout.fill}>
          <Text variant="strong">{formatTrip({ start_date: days[0], end_date: days[days.length - 1] })}</Text>
          <Hint>{t('planner.proposed', { stops: formatStops(made.length) })}</Hint>
        </View>
        <Button small kind="text" icon="tune-variant" onPress={proposal.back}>
          {t('planner.change')}
        </Button>
      </View>
      {leftOut.length > 0 && (
        <Notice tone="warning" title={t('planner.leftOut')}>
          {leftOut.map((id) => localised(byId.get(id), 'name')).join(' · ')}
        </Notice>
      )}
      {!answers.oneDay && tripLength(dates) > MOST_DAYS && (
        <Notice>{t('planner.longTrip', { most: MOST_DAYS })}</Notice>
      )}
      {days.map((day) => (
        <PreviewDay key={day} day={day} proposal={proposal} />
      ))}
    </Screen>
  );
}
