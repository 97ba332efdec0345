// Advice for several people: a SIM each, or one SIM whose hotspot the others join.
import { cheapestBundle } from './advice.js';
import { MINUTES, toDirhams, toQar } from './offers.js';

export const MAX_PEOPLE = 12;

/** One SIM carries everyone's data and calls, and may be any that one of them owns. */
function needOfAll(people) {
  const sum = (field) => people.reduce((total, person) => total + (person[field] ?? 0), 0);
  return {
    ...Object.fromEntries(['gb', ...MINUTES].map((field) => [field, sum(field)])),
    owned: people.flatMap(({ owned = [] }) => owned),
  };
}

/**
 * `people` each have `{gb, local_minutes, international_minutes, owned}`, and the rest of the need is common to them.
 * Gives the ways that fit, cheapest first, each with one total: `{way: 'each', total_qar, bundles}` with a bundle for
 * each person, and `{way: 'hotspot', total_qar, bundles}` with one. At one price a SIM each wins, as they can part.
 */
export function groupAdvice(offers, { people, ...common }) {
  if (!(people?.length >= 1 && people.length <= MAX_PEOPLE))
    throw new RangeError(`people must be a list of 1 to ${MAX_PEOPLE}.`);
  const bundleFor = (person) => cheapestBundle(offers, { ...common, ...person });
  return [
    { way: 'each', bundles: people.map(bundleFor) },
    ...(people.length > 1 ? [{ way: 'hotspot', bundles: [bundleFor(needOfAll(people))] }] : []),
  ]
    .filter(({ bundles }) => bundles.every(Boolean))
    .map((way) => ({ ...way, total_qar: toQar(way.bundles.reduce((sum, one) => sum + toDirhams(one.total_qar), 0)) }))
    .sort((a, b) => toDirhams(a.total_qar) - toDirhams(b.total_qar));
}
