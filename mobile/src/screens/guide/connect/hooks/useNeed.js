import { gbFor, MB_PER_DAY, mbPerDayOf, NEED_LIMITS, stayAhead } from '@visitor-companion/rules/sim/need.js';
import { withOwnedSims } from '@visitor-companion/rules/sim/offers.js';
import { ownedSims } from '@visitor-companion/rules/sim/purchases.js';
import { useState } from 'react';
import { useGuide } from '#hooks/useGuide';
import { usePermit } from '#hooks/usePermit';
import { useRecords } from '#hooks/useRecords';
import { useTrip } from '#hooks/useTrip';

const USUAL_HOURS = { maps: 1, social: 1, calls: 0.5, streaming: 0 };

/** The days ahead, from the visitor's trip or permit, with `today`. */
export function useStay() {
  const { trip, today } = useTrip();
  const { permit } = usePermit();
  return { ...stayAhead({ trip, permit }, today), today };
}

const within = (value, { min, max }) => (value >= min && value <= max ? value : undefined);

/** What `cheapestSimPlans` asks, from a page's parameters. What they lack comes from the stay and the purchases. */
export function useNeed(params = {}) {
  const stay = useStay();
  const bought = ownedSims(useRecords('expenses').items);
  const days = Math.ceil(within(params.days, NEED_LIMITS.days) ?? stay.days);
  const gb = within(params.gb, NEED_LIMITS.gb) ?? gbFor(days, MB_PER_DAY.regular);
  return {
    days,
    gb,
    arrived: params.arrived ?? stay.arrived,
    steady: params.steady ?? true,
    owned: params.owned ?? bought,
  };
}

/** The offers, with no fee for a SIM that the visitor owns. */
export function useOffersFor({ owned }) {
  const { items, loading } = useGuide('sim-offers');
  return { items: items.map((offer) => withOwnedSims(offer, owned)), loading };
}

/**
 * The visitor's answers and the need that follows. `use` is a key of `MB_PER_DAY`, 'hours', or 'total' for typed GB.
 * A number that is typed wrongly is NaN, and the need is not `known` until it is corrected.
 */
export function useNeedAnswers() {
  const stay = useStay();
  const [answers, setAnswers] = useState({ use: 'regular', hours: USUAL_HOURS });
  const { use, hours, days = stay.days } = answers;
  const mbPerDay = use === 'hours' ? mbPerDayOf(hours) : MB_PER_DAY[use];
  const data = use === 'total' ? { gb: answers.gb } : { gb: gbFor(days, mbPerDay), steady: true };
  const need = { ...useNeed(answers), days, ...data };
  const answer = (changes) => setAnswers((before) => ({ ...before, ...changes }));
  return { stay, need, known: !Number.isNaN(days + need.gb), use, hours, mbPerDay, answer };
}
