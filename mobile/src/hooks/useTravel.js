import { useMemo } from 'react';
import { useTimetable } from './useTimetable';

/** What the device knows of getting about, for `legBetween`. */
export function useTravel() {
  const { timetable } = useTimetable();
  return useMemo(() => ({ timetable }), [timetable]);
}
