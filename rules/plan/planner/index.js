import { toTime } from '../../common/dates.js';
import { HOLIDAYS } from '../../starter/holidays.data.js';
import { problemOf } from './problem.js';
import { bestPlan } from './search.js';

const DEFAULTS = {
  interests: [],
  pace: 'steady',
  children: false,
  must_see: [],
  leave_out: [],
  seen: [],
  items: [],
  flights: [],
  stays: [],
  holidays: HOLIDAYS,
};

export const withDefaults = (wishes) => ({
  ...wishes,
  ...Object.fromEntries(Object.entries(DEFAULTS).map(([key, usual]) => [key, wishes[key] ?? usual])),
});

/**
 * New stops for a trip, in order: `[{day, time, minutes, place_id}]`, with `meal` on those that are one. It needs
 * `places`, `start_date` and `end_date`; docs/api.md lists what else it takes.
 */
export function planTrip(wishes) {
  const problem = problemOf(withDefaults(wishes));
  return bestPlan(problem, wishes.seed).days.flatMap((visits, index) =>
    visits.map(({ option: { place, stay, meal }, at }) => ({
      day: problem.days[index].day,
      time: toTime(at),
      minutes: stay,
      place_id: place.id,
      ...(meal && { meal }),
    })),
  );
}
