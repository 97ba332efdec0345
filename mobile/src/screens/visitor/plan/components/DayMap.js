import { useMemo } from 'react';
import { MapPanel } from '#components/map/MapPanel';
import { colours, size } from '#styles/theme';

export function DayMap({ rows, onPressStop }) {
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
  if (!markers.length) return null;
  return <MapPanel height={size.sidebar} markers={markers} lines={lines} onPressMarker={({ id }) => onPressStop(id)} />;
}
