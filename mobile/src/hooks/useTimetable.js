import { kept } from '@visitor-companion/rules/common/groups.js';
import { loadTimetable } from '@visitor-companion/rules/transit/timetable.js';
import { useGuide } from './useGuide';

// Every screen shares one timetable, so it is unpacked once for each change of the collection.
export const timetableOf = kept(loadTimetable, new WeakMap());

export function useTimetable() {
  const { items, loading } = useGuide('transit');
  return { timetable: timetableOf(items), loading };
}
