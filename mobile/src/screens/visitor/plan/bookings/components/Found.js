import { View } from 'react-native';
import { Card } from '#components/Card';
import { Chip } from '#components/Chips';
import { Notice } from '#components/Notice';
import { formatFlight, formatWhen } from '#components/plan/bookingWords';
import { formatTrip, itemWords } from '#components/plan/words';
import { IconRow } from '#components/Rows';
import { Text } from '#components/Text';
import { useText } from '#hooks/useText';
import { localised } from '#i18n/format';
import { layout } from '#styles/layout';
import { FlightFacts } from './FlightCard';
import { StayFacts } from './StayCard';

const KINDS = {
  flights: (flight) => [formatFlight(flight), <FlightFacts key="facts" flight={flight} />],
  stays: (stay) => [localised(stay, 'name'), <StayFacts key="facts" stay={stay} />],
  'plan-items': (item) => [
    itemWords(item).title,
    <IconRow key="facts" icon="calendar-clock">
      {formatWhen(item.day, item.time)}
    </IconRow>,
  ],
};

/** The answer of `additionsTo`, each addition with a tick. `dropped` has the indexes of those that are unticked. */
export function Found({ found: { dates, additions, known, elsewhen, repeating }, isNew, dropped, onToggle }) {
  const t = useText();
  const notes = [
    isNew && additions.length > 0 && t('bookings.import.newTrip', { dates: formatTrip(dates) }),
    known > 0 && t('bookings.import.known', { number: known }),
    elsewhen > 0 && t(dates ? 'bookings.import.elsewhen' : 'bookings.import.noVisit', { number: elsewhen }),
    repeating > 0 && t('bookings.import.repeating', { number: repeating }),
  ].filter(Boolean);
  return (
    <>
      {notes.length > 0 && <Notice tone={additions.length ? 'info' : 'warning'}>{notes.join('\n')}</Notice>}
      {additions.map(({ collection, values, existing }, index) => {
        const [title, facts] = KINDS[collection]({ ...existing, ...values });
        const kept = !dropped.includes(index);
        return (
          <Card key={index} testID="found" tone={kept ? 'success' : 'neutral'}>
            <View style={layout.between}>
              <Text variant="strong" style={layout.fill}>
                {title}
              </Text>
              <Chip
                selected={kept}
                icon={kept ? 'checkbox-marked' : 'checkbox-blank-outline'}
                onPress={() => onToggle(index)}
              >
                {t(existing ? 'bookings.import.update' : 'bookings.import.keep')}
              </Chip>
            </View>
            {facts}
          </Card>
        );
      })}
    </>
  );
}
