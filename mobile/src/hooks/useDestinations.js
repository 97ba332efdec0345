import { distanceKm } from '@visitor-companion/rules/common/geo.js';
import { listStations } from '@visitor-companion/rules/transit/stations.js';
import { useGuide } from './useGuide';
import { usePlaces } from './usePlaces';
import { timetableOf } from './useTimetable';

const MOST_STATIONS = 5;
// Among equal matches, stations follow this many places, so that neither hides the other.
const PLACES_FIRST = 2;

/** `rows` for `query`, best first: `{place, km}`, and once something is typed, `{stop, lines, mode, km}` too. */
export function useDestinations(query, { withStations = true, ...options }) {
  const { search, loading } = usePlaces();
  const transit = useGuide('transit');
  const { near } = options;
  const places = search(query, options).map((row) => ({ ...row, km: near && distanceKm(near, row.place) }));
  if (!withStations || !query.trim()) return { rows: places, loading };

  const rows = [...places];
  rows.splice(PLACES_FIRST, 0, ...listStations(timetableOf(transit.items), { query, near, limit: MOST_STATIONS }));
  // Hermes's sort may not be stable.
  const inOrder = rows.map((row, at) => ({ ...row, at })).sort((a, b) => a.rank - b.rank || a.at - b.at);
  return { rows: inOrder, loading };
}
