import { gbFor, MB_PER_DAY, mbPerDayOf, NEED_LIMITS, stayAhead } from '@visitor-companion/rules/sim/need.js';
import { useState } from 'react';
import { usePermit } from '#hooks/usePermit';
import { useTrip } from '#hooks/useTrip';

const USUAL_HOURS = { maps: 1, social: 1, calls: 0.5, streaming: 0 };

/** The days ahead, from the visitor's trip or permit, with `today`. */
export function useStay() {
  const { trip, today } = useTrip();
  const { permit } = usePermit();
  return { ...stayAhead({ trip, permit }, today), today };
}

const within = (value, { min, max }) => (value >= min && value <= max ? value : undefined);

/** `{days, gb, arrived}` from a page's parameters. What they lack comes from the stay, at regular use. */
export function useNeed(params = {}) {
  const stay = useStay();
  const days = Math.ceil(within(params.days, NEED_LIMITS.days) ?? stay.days);
  const gb = within(params.gb, NEED_LIMITS.gb) ?? gbFor(days, MB_PER_DAY.regular);
  return { days, gb, arrived: params.arrived ?? stay.arrived };
}

/** The visitor's answers and the need that follows. `use` is a key of `MB_PER_DAY`, 'hours', or 'total' for typed GB. */
export function useNeedAnswers() {
  const stay = useStay();
  const [answers, setAnswers] = useState({ use: 'regular', hours: USUAL_HOURS, steady: true });
  const { days, arrived } = useNeed(answers);
  const mbPerDay = answers.use === 'hours' ? mbPerDayOf(answers.hours) : MB_PER_DAY[answers.use];
  const need = mbPerDay
    ? { days, arrived, gb: gbFor(days, mbPerDay), steady: true }
    : { days, arrived, gb: answers.gb, steady: answers.steady };
  const answer = (changes) => setAnswers((before) => ({ ...before, ...changes }));
  return { stay, need, use: answers.use, hours: answers.hours, mbPerDay, answer };
}
