import { useNavigation } from '@react-navigation/native';
import { daysBetween, qatarDate, qatarMinutes } from '@visitor-companion/rules/common/dates.js';
import { routeLength } from '@visitor-companion/rules/plan/stops.js';
import { tidyDay } from '@visitor-companion/rules/plan/tidy/index.js';
import { restOfDay } from '@visitor-companion/rules/plan/today.js';
import { tripLength } from '@visitor-companion/rules/plan/trips.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Chip } from '#components/Chips';
import { DayFacts } from '#components/plan/DayFacts';
import { formatLength } from '#components/plan/legLooks';
import { RunningLate } from '#components/plan/RunningLate';
import { formatFullDay } from '#components/plan/words';
import { Hint, SectionHeading } from '#components/Text';
import { useNow } from '#hooks/useNow';
import { useText } from '#hooks/useText';
import { toast, toastFailure } from '#services/feedback';
import { layout } from '#styles/layout';
import { TidySheet } from './TidySheet';

/** Less than this would show as nothing. */
const WORTH_SAVING = 0.05;

export function DayHeader({ trip, setting, stops, actions, showMap, onShowMap }) {
  const t = useText();
  const navigation = useNavigation();
  const { day, travel, local } = setting;
  const now = useNow();
  const [proposal, setProposal] = useState();
  const places = stops.filter(({ place }) => place).length;
  const dayNumber = t('plan.dayOf', { day: daysBetween(trip.start_date, day) + 1, days: tripLength(trip) });
  const length = () => formatLength(routeLength(stops, setting), travel);

  function propose() {
    const tidied = tidyDay(stops, setting);
    if (tidied.saved < WORTH_SAVING) toast(t('days.tidy.already'));
    else setProposal(tidied);
  }

  function accept() {
    setProposal(undefined);
    const ids = proposal.stops.map(({ item }) => item.id);
    actions
      .orderUndoably(day, ids, t('days.tidy.done', { saved: formatLength(proposal.saved, travel) }))
      .catch(toastFailure);
  }

  return (
    <>
      <View>
        <SectionHeading>{formatFullDay(day)}</SectionHeading>
        <Hint>{places > 1 ? `${dayNumber} · ${t('days.travelTime', { time: length() })}` : dayNumber}</Hint>
        <DayFacts local={local} />
      </View>
      {stops.length > 0 && (
        <View style={layout.wrap}>
          {day === qatarDate(now) && (
            <RunningLate stops={stops} setting={setting} ahead={restOfDay(stops, setting, qatarMinutes(now)).ahead} />
          )}
          {places > 0 && onShowMap && (
            <Chip icon="map-outline" selected={showMap} onPress={() => onShowMap(!showMap)}>
              {t('plan.map')}
            </Chip>
          )}
          {places > (setting.frame.start.place ? 1 : 2) && (
            <Button small kind="tonal" icon="auto-fix" onPress={propose}>
              {t('days.tidy.action')}
            </Button>
          )}
          <Button
            small
            kind="tonal"
            icon="creation"
            onPress={() => navigation.navigate('PlanForMe', { tripId: trip.id, day })}
          >
            {t('planner.fill')}
          </Button>
        </View>
      )}
      {proposal && (
        <TidySheet proposal={proposal} travel={travel} onAccept={accept} onClose={() => setProposal(undefined)} />
      )}
    </>
  );
}
