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
  if (day === null) return t('plan.savedForLater');
  if (day) return t('plan.moved', { day: formatDay(day) });
  if (time) return t('plan.retimed', { time });
  return stay ? t('days.changed.stay', { stay: formatMinutes(stay) }) : t('days.changed.way');
}

function actionsFor(tripId, navigation) {
  const tripExists = () => currentRecords('trips').some(({ id }) => id === tripId);

  /** `reverse` gives the changes that take these back, and is called only if the visitor asks. */
  async function undoably(changes, message, reverse) {
    await saveChanges(...changes);
    const undo = () => tripExists() && saveChanges(...reverse()).catch(toastFailure);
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

  /** The stops that the Undo on show would bring back, the latest first. */
  let deleted = [];

  // A deleted id never comes back, so Undo adds the same contents under a new one.
  async function restore(stops) {
    if (!tripExists()) return;
    for (const { contents, index } of stops) await saveChanges(...adding(contents, index));
  }

  async function remove(item) {
    const stops = [{ contents: contentsOf(item), index: indexOf(item) }, ...deleted];
    await saveChanges(deletion('plan-items', item.id));
    deleted = stops;
    toast(t('plan.deleted', { count: stops.length }), {
      label: t('plan.undo'),
      onPress: () => restore(stops).catch(toastFailure),
      onGone() {
        if (deleted === stops) deleted = [];
      },
    });
  }

  const edit = (id) => navigation.navigate('PlanItemForm', { id, tripId });

  return {
    edit,
    order,
    orderUndoably,
    moveToDay: onItem(moveToDay),
    moveBy: onItem((item, steps) =>
      order(item.day, idsWith(currentDay(item), item.id, Math.max(0, indexOf(item) + steps))),
    ),
    duplicate: onItem((item) => saveChanges(...adding({ ...contentsOf(item), done: null }, indexOf(item) + 1))),

    tick: onItem((item, done) => saveChanges(...changing(item, { done }))),
    remove: onItem(remove),
    saveForLater: onItem((item) => change(item, { day: null, time: null })),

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
