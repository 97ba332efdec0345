import { CENTRAL_DOHA } from '@visitor-companion/rules/common/geo.js';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { MapPanel } from '#components/map/MapPanel';
import { colours, size } from '#styles/theme';

/** The share of the window that the plan's bars and button leave. */
const TALL_SHARE = 0.55;

/** The day's places. A `tall` one stands beside the timeline, and so also shows an empty day, around its `start`. */
export function DayMap({ rows, start, tall, onPressStop }) {
  const { height } = useWindowDimensions();
  const { markers, lines } = useMemo(() => {
    const points = rows
      .filter(({ number }) => number)
      .map(({ id, number, card: { place, title } }) => ({
        id,
        lat: place.lat,
        lng: place.lng,
        title,
        label: String(number),
      }));
    return { markers: points, lines: [{ points, colour: colours.primary }] };
  }, [rows]);
  if (!markers.length && !tall) return null;
  return (
    <MapPanel
      height={tall ? height * TALL_SHARE : size.sidebar}
      around={markers.length ? undefined : (start ?? CENTRAL_DOHA)}
      markers={markers}
      lines={lines}
      onPressMarker={({ id }) => onPressStop(id)}
    />
  );
}
