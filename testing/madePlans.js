// Seeded trips for the tests and benchmarks of planTrip, and the yardsticks that its plans are held to. It runs on Hermes too.
import { addDays } from '#rules/common/dates.js';
import { CENTRAL_DOHA } from '#rules/common/geo.js';
import { manyPlaces } from './manyPlaces.js';

const VISITED = ['shop', 'relax', 'eat', 'enjoy', 'discover'];

/** `count` places, all of them sights or somewhere to eat, of which about a third have some fame. */
export const ratedPlaces = (count, seed) =>
  manyPlaces(3 * count, seed)
    .filter(({ section }) => VISITED.includes(section))
    .slice(0, count)
    .map((place, index) => ({ ...place, fame: index % 40 === 0 ? 3 : index % 10 === 0 ? 2 : Number(index % 3 === 0) }));

export const tripOf = (places, start_date, days, more) => ({
  places,
  start_date,
  end_date: addDays(start_date, days - 1),
  base: CENTRAL_DOHA,
  ...more,
});

/** The best score of a problem whose days have one gap each, by trying every order of every choice of visits. */
export function exhaustiveScore({ days, minutes, costs }) {
  // For each day, the best score of each set of nodes that it could visit.
  const setsOf = ({ gaps: [gap], options, effort }) => {
    const best = new Map();
    (function extend(visits, node, clock, score) {
      const key = visits.reduce((set, visit) => set + 2 ** visit.node, 0);
      const whole = score - costs[node][gap.to] + costs[gap.from][gap.to];
      if (clock + minutes[node][gap.to] <= gap.due && !(best.get(key) >= whole)) best.set(key, whole);
      for (const option of options) {
        if (visits.some((visit) => visit.node === option.node)) continue;
        if (visits.filter(({ kind }) => kind === option.kind).length >= option.most) continue;
        if (visits.reduce((sum, visit) => sum + visit.effort, option.effort) > effort) continue;
        const arrival = Math.ceil((clock + minutes[node][option.node]) / 5) * 5;
        const span = option.starts.find(([, last]) => arrival <= last);
        const gain = option.worth - costs[node][option.node];
        if (span) extend([...visits, option], option.node, Math.max(arrival, span[0]) + option.stay, score + gain);
      }
    })([], gap.from, gap.leaves, 0);
    return best;
  };
  let scores = new Map([[0, 0]]);
  for (const sets of days.map(setsOf)) {
    const next = new Map();
    for (const [used, score] of scores)
      for (const [set, gain] of sets)
        if (!(used & set) && !(next.get(used | set) >= score + gain)) next.set(used | set, score + gain);
    scores = next;
  }
  return Math.max(...scores.values());
}

/** Few enough places for `exhaustiveScore`, and more than the days can hold. */
export function smallTrip(seed) {
  const all = ratedPlaces(200, seed + 1);
  const sights = all.filter(({ section }) => ['enjoy', 'discover'].includes(section)).slice(0, 11);
  const tables = all.filter(({ subcategory }) => subcategory === 'restaurant').slice(0, 3);
  const places = [...sights.map((place, index) => ({ ...place, fame: 1 + (index % 3) })), ...tables];
  return tripOf(places, addDays('2027-01-17', 11 * seed), 1 + (seed % 2));
}
