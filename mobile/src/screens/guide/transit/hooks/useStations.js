import { isInQatar } from '@visitor-companion/rules/common/geo.js';
import { listStations, MODES, pathsThrough } from '@visitor-companion/rules/transit/stations.js';
import { useMemo } from 'react';
import { mapLine, stopMarker } from '#components/transit/looks';
import { useLocation } from '#hooks/useLocation';
import { useTimetable } from '#hooks/useTimetable';
import { i18n } from '#i18n';

export const MOST_STATIONS = 100;

export function useStations(query, mode) {
  const { timetable, loading } = useTimetable();
  const location = useLocation();
  const near = location.fix && isInQatar(location.fix) ? location.fix : undefined;
  const { language } = i18n;

  const found = useMemo(() => {
    const rows = listStations(timetable, { query, mode, near, language, limit: MOST_STATIONS });
    return {
      rows,
      markers: rows.map(({ stop, lines }) => stopMarker(stop, lines[0])),
      // A city's bus lines, all drawn, would hide the map.
      paths: pathsThrough(rows.filter((row) => row.mode !== 'bus').map(({ stop }) => stop))
        .filter(({ line }) => line.mode !== 'bus')
        .map(mapLine),
    };
  }, [timetable, query, mode, near, language]);

  const lines = [...timetable.lineById.values()];
  const modes = MODES.filter((each) => lines.some((line) => line.mode === each));
  return { ...found, modes, near, location, loading };
}
