import { useMemo } from 'react';
import { useStreets } from './useStreets';
import { useTimetable } from './useTimetable';

/** What the device knows of getting about, for `legBetween`. */
export function useTravel() {
  const { timetable } = useTimetable();
  const streets = useStreets();
  return useMemo(() => ({ streets, timetable }), [streets, timetable]);
}
