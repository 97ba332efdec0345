import { cheapestSimPlans } from '../rules/sim/advice.js';
import { madeUpOffers } from './simOracle.js';

/** Advice for a few trips, to compare between engines. */
export default () =>
  [3, 35, 90].flatMap((days) =>
    [false, true].map((steady) => cheapestSimPlans(madeUpOffers(40, days), { days, gb: days * 0.8, steady })),
  );
