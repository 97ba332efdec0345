import { directCost, journeySeconds, metresBeside, snap, walkingSeconds } from './ends.js';
import { costTable } from './search.js';

/** `table[from][to]` in whole seconds, as `streetRoute` would give them. It is null where that would give a reason. */
export function streetTimes(streets, points, mode) {
  const ends = points.map((point) => snap(streets, point, mode));
  const seeds = (key) => ends.map((end) => end?.[key] ?? []);
  return costTable(streets, mode, seeds('leave'), seeds('arrive')).map((costs, row) =>
    costs.map((cost, column) => {
      const from = ends[row];
      const to = ends[column];
      if (row === column) return 0;
      if (!from || !to) return null;
      const beside = metresBeside(from, to);
      if (beside !== null) return Math.round(walkingSeconds(beside));
      const ticks = Math.min(cost, directCost(from, to));
      return ticks === Infinity ? null : journeySeconds(mode, from, to, ticks);
    }),
  );
}
