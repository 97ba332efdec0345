import { daysBetween } from '@visitor-companion/rules/common/dates.js';
import { routeKm } from '@visitor-companion/rules/plan/stops.js';
import { tidyDay } from '@visitor-companion/rules/plan/tidy/index.js';
import { tripLength } from '@visitor-companion/rules/plan/trips.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '#components/Button';
import { Chip } from '#components/Chips';
import { formatFullDay } from '#components/plan/words';
import { SectionHeading, Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { formatKm } from '#i18n/format';
import { toast, toastFailure } from '#services/feedback';
import { layout } from '#styles/layout';
import { TidySheet } from './TidySheet';

/** Less than this would show as 0.0 km. */
const WORTH_SAVING_KM = 0.05;

export function DayHeader({ trip, day, stops, actions, showMap, onShowMap }) {
  const t = useText();
  const [proposal, setProposal] = useState();
  const places = stops.filter(({ place }) => place).length;
  const dayNumber = t('plan.dayOf', { day: daysBetween(trip.start_date, day) + 1, days: tripLength(trip) });

  function propose() {
    const tidied = tidyDay(stops);
    if (tidied.savedKm < WORTH_SAVING_KM) toast(t('plan.tidy.already'));
    else setProposal(tidied);
  }

  function accept() {
    setProposal(undefined);
    const ids = proposal.stops.map(({ item }) => item.id);
    actions.orderUndoably(day, ids, t('plan.tidy.done', { km: formatKm(proposal.savedKm) })).catch(toastFailure);
  }

  return (
    <>
      <View>
        <SectionHeading>{formatFullDay(day)}</SectionHeading>
        <Text variant="small" soft>
          {places > 1 ? `${dayNumber} · ${formatKm(routeKm(stops))}` : dayNumber}
        </Text>
      </View>
      {places > 0 && (
        <View style={layout.wrap}>
          <Chip icon="map-outline" selected={showMap} onPress={() => onShowMap(!showMap)}>
            {t('plan.map')}
          </Chip>
          {places > 2 && (
            <Button small kind="tonal" icon="auto-fix" onPress={propose}>
              {t('plan.tidy.action')}
            </Button>
          )}
        </View>
      )}
      {proposal && <TidySheet proposal={proposal} onAccept={accept} onClose={() => setProposal(undefined)} />}
    </>
  );
}
