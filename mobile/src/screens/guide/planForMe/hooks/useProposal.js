import { planTrip } from '@visitor-companion/rules/plan/planner/index.js';
import { anotherPlan, swapStop } from '@visitor-companion/rules/plan/planner/preview.js';
import { isTripDay } from '@visitor-companion/rules/plan/trips.js';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useGuestVisit } from '#hooks/useGuestVisit';
import { usePlaces } from '#hooks/usePlaces';
import { usePlanContext } from '#hooks/usePlanContext';
import { useRecords } from '#hooks/useRecords';
import { useSession } from '#hooks/useSession';
import { t } from '#i18n';
import { toast, toastFailure } from '#services/feedback';
import { savePreferences } from '#services/preferences';

/** Lets the button's spinner be drawn before the search takes the thread. */
const nextFrame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** The answers and the plan so far. A guest's are kept on the device, so that they outlast a trip to the mailbox. */
function useDraft(trip, day, today) {
  const { user } = useSession();
  const visit = useGuestVisit();
  const stored = useSelector((state) => state.preferences.planDraft);
  const [draft, setDraft] = useState(() => {
    if (!trip && stored?.answers.end_date >= today) return stored;
    const answers = {
      start_date: visit.start_date ?? null,
      end_date: visit.end_date ?? null,
      oneDay: Boolean(day) && isTripDay(trip, day),
      hotel_id: null,
      interests: [],
      pace: 'steady',
      children: trip?.travellers?.some(({ child }) => child) ?? false,
      must_see: [],
    };
    return { answers, kept: [], dropped: [], seed: 0 };
  });
  function change(changes) {
    const planDraft = { ...draft, ...changes };
    setDraft(planDraft);
    if (!user) savePreferences({ planDraft }).catch(toastFailure);
  }
  return [draft, change];
}

/** A plan in the making for `trip`, or for new dates. `made` is missing until one has been asked for. */
export function useProposal(trip, day) {
  const context = usePlanContext(trip);
  const { today, now, holidays, bookings, travel } = context;
  const { byId } = usePlaces();
  const items = useRecords('plan-items').items.filter(({ trip_id }) => trip_id === trip?.id);
  const [{ answers, made: proposed, kept, dropped, seed }, change] = useDraft(trip, day, today);
  const dates = trip ?? { start_date: answers.start_date, end_date: answers.end_date };
  const hotel = bookings.stays.length ? undefined : byId.get(answers.hotel_id);
  // The guide or the trip may have changed since the plan was made.
  const made = proposed?.filter(
    (stop) =>
      byId.has(stop.place_id) &&
      isTripDay(dates, stop.day) &&
      !items.some((item) => item.day && item.place_id === stop.place_id),
  );

  const wishes = () => ({
    ...answers,
    ...bookings,
    ...travel,
    places: [...byId.values()],
    start_date: dates.start_date,
    end_date: dates.end_date,
    days: answers.oneDay ? [day] : undefined,
    base: hotel,
    leave_out: dropped,
    items,
    holidays,
    today,
    now,
    seed,
  });
  const leaving = ({ place_id }) => ({ dropped: [...dropped, place_id], kept: kept.filter((id) => id !== place_id) });

  return {
    trip,
    dates,
    hotel,
    items,
    context,
    answers,
    made,
    kept,
    dropped,
    answer: (changes) => change({ answers: { ...answers, ...changes } }),
    back: () => change({ made: undefined, kept: [], dropped: [] }),
    async make() {
      await nextFrame();
      change({ made: planTrip(wishes()) });
    },
    async another() {
      await nextFrame();
      change({ made: anotherPlan({ ...wishes(), seed: seed + 1 }, made, kept), seed: seed + 1 });
    },
    async swap(stop) {
      await nextFrame();
      const swapped = swapStop(wishes(), made, stop);
      if (swapped) change({ made: swapped, ...leaving(stop) });
      else toast(t('planner.noSwap'));
    },
    drop: (stop) => change({ made: made.filter((other) => other !== stop), ...leaving(stop) }),
    keep: ({ place_id: id }) =>
      change({ kept: kept.includes(id) ? kept.filter((other) => other !== id) : [...kept, id] }),
  };
}
