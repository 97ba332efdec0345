import { useMemo } from 'react';
import { Card } from '#components/Card';
import { MapPanel } from '#components/map/MapPanel';
import { IconRow } from '#components/Rows';
import { mapLine, stopMarker } from '#components/transit/looks';
import { EstimateNote, FaresNote } from '#components/transit/Notes';
import { useText } from '#hooks/useText';
import { useWide } from '#hooks/useWide';
import { formatEnd } from '#i18n/format';
import { tones } from '#styles/theme';
import { MAP_HEIGHT } from '../index.styles';
import { Steps } from './Steps';
import { Turns } from './Turns';

function drawingOf({ steps = [], path }, mode, lineById, start, destination) {
  const rides = steps
    .filter(({ kind }) => kind === 'ride')
    .map((ride) => ({ line: lineById.get(ride.line_id), points: ride.stops }));
  const paths = [path, ...steps.map((step) => step.path)].filter(Boolean);
  const pin = (id, end, colour) => ({ id, lat: end.lat, lng: end.lng, title: formatEnd(end), colour });
  return {
    markers: [
      pin('destination', destination, tones.success.solid),
      ...(start ? [pin('start', start)] : []),
      ...rides.map(({ line, points }, index) => ({ ...stopMarker(points[0], line), id: `ride ${index}` })),
    ],
    lines: [...paths.map(({ line }) => ({ points: line, dotted: mode !== 'drive' })), ...rides.map(mapLine)],
  };
}

/** One way on the map and step by step. `start` is missing where it is the visitor, `you`. */
export function Way({ way, mode, lineById, start, you, destination }) {
  const t = useText();
  const height = MAP_HEIGHT[useWide() ? 'wide' : 'narrow'];
  const drawing = useMemo(
    () => drawingOf(way, mode, lineById, start, destination),
    [way, mode, lineById, start, destination],
  );
  return (
    <>
      <MapPanel height={height} you={you} {...drawing} />
      {way.path && (
        <Card>
          <Turns turns={way.path.turns} destination={destination} />
        </Card>
      )}
      {way.steps && (
        <>
          <Card>
            <Steps journey={way} lineById={lineById} destination={destination} />
          </Card>
          {way.estimated && <EstimateNote />}
          <FaresNote />
        </>
      )}
      {!way.reason && !way.path && !way.steps && <IconRow icon="map-outline">{t('directions.guessed')}</IconRow>}
    </>
  );
}
