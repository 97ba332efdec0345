import { MAX_PEOPLE } from '@visitor-companion/rules/sim/group.js';
import { gbFor, MB_PER_DAY, mbPerDayOf, NEED_LIMITS, stayAhead } from '@visitor-companion/rules/sim/need.js';
import { MINUTES, withOwnedSims } from '@visitor-companion/rules/sim/offers.js';
import { ownedSims } from '@visitor-companion/rules/sim/purchases.js';
import { useState } from 'react';
import { useGuestVisit } from '#hooks/useGuestVisit';
import { useGuide } from '#hooks/useGuide';
import { usePermit } from '#hooks/usePermit';
import { useTrip } from '#hooks/useTrip';
import { useKept, usePurchases } from '#hooks/useKept';

const USUAL_HOURS = { maps: 1, social: 1, calls: 0.5, streaming: 0 };
const FIRST_ANSWERS = {
  use: 'regular',
  hours: USUAL_HOURS,
  people: 1,
  others: [],
  local_minutes: 30,
  international_minutes: 0,
};
const NEW_PERSON = { use: 'regular', calls: false, owned: [] };
export const PEOPLE_LIMITS = { min: 1, max: MAX_PEOPLE };

/** The days ahead, from the visitor's trip, permit or first answers, with `today`. */
export function useStay() {
  const { trip, today } = useTrip();
  const { permit } = usePermit();
  const visit = useGuestVisit();
  return { ...stayAhead({ trip, permit, visit }, today), today };
}

const minutesOf = (valueOf) => Object.fromEntries(MINUTES.map((field) => [field, valueOf(field)]));
const within = (value, { min, max }) => (value >= min && value <= max ? value : undefined);

/** What `cheapestSimPlans` asks, from a page's parameters. What they lack comes from the stay and the purchases. */
export function useNeed(params = {}) {
  const stay = useStay();
  const bought = ownedSims(usePurchases());
  const days = Math.ceil(within(params.days, NEED_LIMITS.days) ?? stay.days);
  const gb = within(params.gb, NEED_LIMITS.gb) ?? gbFor(days, MB_PER_DAY.regular);
  return {
    days,
    gb,
    ...minutesOf((field) => within(params[field], NEED_LIMITS.minutes) ?? 0),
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

const hasWrongNumber = (value) =>
  Number.isNaN(value) || (value && typeof value === 'object' && Object.values(value).some(hasWrongNumber));

/**
 * `[answers, answer]`, remembered on the device. An answer that overrides the stay or the purchases lapses when they
 * change. A number that is typed wrongly is NaN, and is shown but not remembered.
 */
function useRememberedAnswers(stay) {
  const [kept, keep] = useKept('simNeed', FIRST_ANSWERS);
  const [unfinished, setUnfinished] = useState();
  const basis = { stay: `${stay.firstDay} ${stay.days} ${stay.arrived}`, bought: ownedSims(usePurchases()).join() };
  const given = unfinished ?? kept;
  const answers = {
    ...given,
    ...(given.basis?.stay !== basis.stay && { days: undefined, arrived: undefined }),
    ...(given.basis?.bought !== basis.bought && { owned: undefined }),
  };
  function answer(changes) {
    const next = { ...answers, ...changes, basis };
    setUnfinished(hasWrongNumber(next) ? next : undefined);
    keep({
      ...FIRST_ANSWERS,
      ...Object.fromEntries(Object.entries(next).filter(([, value]) => !hasWrongNumber(value))),
    });
  }
  return [answers, answer];
}

/**
 * The visitor's answers, the `need` that follows, and in `group` the same for `groupAdvice`. `use` is a key of
 * `MB_PER_DAY`, 'hours', or 'total' for typed GB. The need is not `known` while a number is typed wrongly.
 */
export function useNeedAnswers() {
  const stay = useStay();
  const [answers, answer] = useRememberedAnswers(stay);
  const { use, hours, calls, days = stay.days } = answers;
  const mbPerDay = use === 'hours' ? mbPerDayOf(hours) : MB_PER_DAY[use];
  const data =
    use === 'total'
      ? { gb: answers.gb ?? gbFor(days, MB_PER_DAY.regular) }
      : { gb: gbFor(days, mbPerDay), steady: true };
  const minutesIf = (wanted) => minutesOf((field) => (calls && wanted ? answers[field] : 0));
  const need = { ...useNeed(answers), days, ...data, ...minutesIf(true) };

  const others = Array.from({ length: answers.people - 1 }, (_, at) => answers.others[at] ?? NEW_PERSON);
  const needOf = (other) => ({ gb: gbFor(days, MB_PER_DAY[other.use]), ...minutesIf(other.calls), owned: other.owned });
  const people = [{ gb: need.gb, ...minutesIf(true), owned: need.owned }, ...others.map(needOf)];
  const group = { days, arrived: need.arrived, steady: need.steady, people };
  const known = !hasWrongNumber([need, answers.people]);
  return { stay, need, group, known, answers, others, mbPerDay, answer };
}
