import { Card } from '#components/Card';
import { MapPanel } from '#components/map/MapPanel';
import { Notice } from '#components/Notice';
import { SectionHeading, Text } from '#components/Text';
import { mapLine, stopMarker, timeText } from '#components/transit/looks';
import { EstimateNote, FaresNote } from '#components/transit/Notes';
import { useText } from '#hooks/useText';
import { formatEnd, formatMinutes } from '#i18n/format';
import { MAP_HEIGHT } from '../index.styles';
import { Steps } from './Steps';

const LONG_WAIT_MINUTES = 45;

export function Journey({ journey, lineById, destination, you }) {
  const t = useText();
  const { estimated, wait } = journey;
  const rides = journey.steps
    .filter(({ kind }) => kind === 'ride')
    .map((ride) => ({ line: lineById.get(ride.line_id), points: ride.stops }));
  const leave = { time: timeText(journey.departure, estimated), wait: formatMinutes(wait) };
  const markers = [
    { id: 'destination', ...destination, title: formatEnd(destination) },
    ...rides.map(({ line, points }, index) => ({ ...stopMarker(points[0], line), id: `ride ${index}` })),
  ];

  return (
    <>
      {wait >= LONG_WAIT_MINUTES && (
        <Notice tone="warning" icon="clock-alert-outline">
          {t(journey.tomorrow ? 'transit.overForToday' : 'transit.longWait', leave)}
        </Notice>
      )}
      <Card tone="info">
        <SectionHeading>{t('transit.arrive', { time: timeText(journey.arrival, estimated) })}</SectionHeading>
        <Text variant="small" soft>
          {[formatMinutes(journey.minutes), rides.length ? t('transit.leave', leave) : t('transit.walkInstead')].join(
            ' · ',
          )}
        </Text>
      </Card>
      <Card>
        <Steps journey={journey} lineById={lineById} destination={destination} />
      </Card>
      {estimated && <EstimateNote />}
      {rides.length > 0 && <FaresNote />}
      <MapPanel height={MAP_HEIGHT} markers={markers} lines={rides.map(mapLine)} you={you} />
    </>
  );
}
