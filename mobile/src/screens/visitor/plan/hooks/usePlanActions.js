import { useNavigation } from '@react-navigation/native';
import { placeFields } from '@visitor-companion/rules/plan/days.js';
import { idsByTime, idsWith } from '@visitor-companion/rules/plan/order.js';
import { useMemo } from 'react';
import { formatShift } from '#components/plan/words';
import { t } from '#i18n';
import { formatDay, formatMinutes } from '#i18n/format';
import { currentRecords, saveChanges } from '#services/account';
import { deletion } from '#services/account/changes';
import { confirm, toast, toastFailure } from '#services/feedback';
import { adding, changing, contentsOf, currentDay, currentItem, dayOrder, shifting } from '#services/planChanges';

const indexOf = (item) => currentDay(item).findIndex(({ id }) => id === item.id);

/** An action on an item as it is now. One that a sync has just removed is left alone. */
const onItem =
  (act) =>
  async (id, ...rest) => {
    const item = currentItem(id);
    if (item) await act(item, ...rest);
  };

function changeMessage({ day, time, stay_minutes: stay }) {
  if (day) return t('plan.moved', { day: formatDay(day) });
  if (time) return t('plan.retimed', { time });
  return stay ? t('days.changed.stay', { stay: formatMinutes(stay) }) : t('days.changed.way');
}

function actionsFor(tripId, navigation) {
  /** `reverse` gives the changes that take these back, and is called only if the visitor asks. */
  async function undoably(changes, message, reverse) {
    await saveChanges(...changes);
    const undo = () =>
      currentRecords('trips').some(({ id }) => id === tripId) && saveChanges(...reverse()).catch(toastFailure);
    toast(message, { label: t('plan.undo'), onPress: undo });
  }

  const order = (day, ids) => saveChanges(dayOrder(tripId, day, ids));

  function orderUndoably(day, ids, message) {
    const before = currentDay({ trip_id: tripId, day }).map(({ id }) => id);
    return undoably([dayOrder(tripId, day, ids)], message, () => [dayOrder(tripId, day, before)]);
  }

  function change(item, fields) {
    const index = indexOf(item);
    const before = Object.fromEntries(Object.keys(fields).map((field) => [field, item[field] ?? null]));
    const reverse = (now) => (now ? changing(now, before, index) : []);
    return undoably(changing(item, fields), changeMessage(fields), () => reverse(currentItem(item.id)));
  }

  const moveToDay = (item, day) => change(item, { day });
  const edit = (id) => navigation.navigate('PlanItemForm', { id, tripId });

  return {
    edit,
    order,
    orderUndoably,
    moveToDay: onItem(moveToDay),
    moveBy: onItem((item, steps) =>
      order(item.day, idsWith(currentDay(item), item.id, Math.max(0, indexOf(item) + steps))),
    ),
    duplicate: onItem((item) => saveChanges(...adding(contentsOf(item), indexOf(item) + 1))),

    // A deleted id never comes back, so Undo adds the same contents under a new one.
    remove: onItem((item) => {
      const index = indexOf(item);
      return undoably([deletion('plan-items', item.id)], t('plan.deleted'), () => adding(contentsOf(item), index));
    }),

    fix: onItem((item, { id = item.id, sort, edit: opens, ...fields }) => {
      if (sort) return orderUndoably(item.day, idsByTime(currentDay(item)), t('plan.sorted'));
      return opens ? edit(id) : onItem(change)(id, fields);
    }),

    addPlaces(day, places) {
      const changes = places.flatMap((place) => adding({ trip_id: tripId, day, ...placeFields(place) }));
      return undoably(changes, t('plan.form.saved', { day: formatDay(day) }), () =>
        changes.map(({ id }) => deletion('plan-items', id)),
      );
    },

    async shift(days, { planned_from = null }) {
      const move = (by, from) => shifting(tripId, { planned_from: from }, by);
      if (await confirm({ title: t('plan.shift.action'), body: formatShift(days), action: t('plan.shift.confirm') }))
        await undoably(move(days, null), t('plan.shift.done'), () => move(-days, planned_from));
    },
  };
}

/** What can be done to a trip's plan. The object stays the same, so it redraws no row. */
export function usePlanActions(tripId) {
  const navigation = useNavigation();
  return useMemo(() => actionsFor(tripId, navigation), [tripId, navigation]);
}
