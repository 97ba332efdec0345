// Whether the data that is left will last, and what to buy if not.
import { addDays, daysBetween } from '../common/dates.js';
import { cheapestBundle } from './advice.js';
import { NEED_LIMITS } from './need.js';
import { dataOf, simKey } from './offers.js';

const MB_PER_GB = 1000;

/**
 * `run` is one of `packsInUse`, and `reading` is `{gb, on}`: what was left on that date. The pace is the run's own,
 * or `mbPerDay` until it has had a whole day and some use. The stay ends on `lastDay`, or else with the run.
 *
 * Gives `{mbPerDay, measured, lasts}`, and where it does not last `{shortFrom, because: 'data' | 'days', topUp}`.
 * `topUp` is the cheapest bundle on the same SIM for the days from `shortFrom`, or null.
 */
export function dataOutlook(offers, { run, reading, lastDay = run.lastDay, mbPerDay: assumed }) {
  const from = reading.on > run.firstDay ? reading.on : run.firstDay;
  const left = Math.round(reading.gb * MB_PER_GB);
  const used = Math.round(run.offers.reduce((sum, offer) => sum + dataOf(offer), 0) * MB_PER_GB) - left;
  const measured = from > run.firstDay && used > 0 && used < Infinity;
  const mbPerDay = Math.ceil(measured ? used / daysBetween(run.firstDay, from) : assumed);

  const daysTo = (day) => daysBetween(from, day) + 1;
  const dataDays = mbPerDay ? Math.floor(left / mbPerDay) : Infinity;
  const covered = Math.min(dataDays, daysTo(run.lastDay));
  const days = Math.min(daysTo(lastDay) - covered, NEED_LIMITS.days.max);
  if (days <= 0) return { mbPerDay, measured, lasts: true };

  const [own] = run.offers;
  const gb = Math.min((days * mbPerDay) / MB_PER_GB, NEED_LIMITS.gb.max);
  const onThisSim = offers.filter((offer) => simKey(offer) === simKey(own));
  return {
    mbPerDay,
    measured,
    lasts: false,
    shortFrom: addDays(from, covered),
    because: dataDays < daysTo(run.lastDay) ? 'data' : 'days',
    topUp: cheapestBundle(onThisSim, { days, gb, arrived: true, owned: [own.operator] }),
  };
}
