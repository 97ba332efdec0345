import { loadTimetable } from '@visitor-companion/rules/transit/timetable.js';
import { useGuide } from './useGuide';

// Every screen shares one timetable, so it is unpacked once for each change of the collection.
const timetables = new WeakMap();

export function useTimetable() {
  const { items, loading } = useGuide('transit');
  if (!timetables.has(items)) timetables.set(items, loadTimetable(items));
  return { timetable: timetables.get(items), loading };
}
