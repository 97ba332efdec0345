// The changes to queue for what a visitor does to a plan. Each reads the plan as it is at that moment.
import { addDays } from '@visitor-companion/rules/common/dates.js';
import { itemsOf, itemsOn } from '@visitor-companion/rules/plan/days.js';
import { idsWith, nextPosition, slotAfterRetiming, slotFor } from '@visitor-companion/rules/plan/order.js';
import { planItemFormSchema } from '@visitor-companion/rules/plan/schemas.js';
import { t } from '#i18n';
import { currentRecords, saveChanges } from './account';
import { command, creation, update } from './account/changes';
import { toast, toastFailure } from './feedback';

export const dayOrder = (tripId, day, ids) => command('plan-items', 'order', { id: tripId, day, body: { ids } });

export const currentItem = (id) => currentRecords('plan-items').find((item) => item.id === id);
export const currentDay = ({ trip_id, day }) => itemsOn(currentRecords('plan-items'), trip_id, day ?? null);

/** What an item holds, without its id or its place in the order. */
export const contentsOf = (item) =>
  Object.fromEntries(Object.keys(planItemFormSchema.fields).map((field) => [field, item[field] ?? null]));

/** An item arrives last on its day, so only another place takes a new order. */
const placing = ({ trip_id, day, time }, id, others, index = slotFor(others, time)) =>
  day && index < others.length ? [dayOrder(trip_id, day, idsWith(others, id, index))] : [];

/** A new item, at `index` of its day or else where its time puts it. */
export function adding(contents, index) {
  const change = creation('plan-items', contents);
  return [change, ...placing(contents, change.id, currentDay(contents), index)];
}

function retiming(item, index) {
  const day = currentDay(item);
  const others = day.filter(({ id }) => id !== item.id);
  const from = day.findIndex(({ id }) => id === item.id);
  const to = index ?? slotAfterRetiming(others, from, item.time);
  return item.day && to !== from ? [dayOrder(item.trip_id, item.day, idsWith(others, item.id, to))] : [];
}

/** New `fields` for an item. With a new day or time it goes to `index`, or else where its time puts it. */
export function changing(item, fields, index) {
  const after = { ...item, ...fields };
  if ((after.day ?? null) === (item.day ?? null) && after.trip_id === item.trip_id)
    return [update('plan-items', item.id, fields), ...('time' in fields ? retiming(after, index) : [])];
  const others = currentDay(after);
  return [
    update('plan-items', item.id, { ...fields, position: nextPosition(others) }),
    ...placing(after, item.id, others, index),
  ];
}

/** New `fields` for a trip, and every item that is not fixed `days` later. If the fields are refused, no item moves. */
export function shifting(tripId, fields, days) {
  const items = days ? itemsOf(currentRecords('plan-items'), tripId).filter((item) => !item.fixed) : [];
  const moves = items.map(({ id, day }) => ({
    ...update('plan-items', id, { day: addDays(day, days) }),
    follows: true,
  }));
  return [update('trips', tripId, fields), ...moves];
}

/** Saves `edits`, each an item's `id` with new fields, and offers one Undo for all. The order of the day stays. */
export async function editUndoably(edits, message) {
  const save = (list) =>
    saveChanges(
      ...list.filter(({ id }) => currentItem(id)).map(({ id, ...fields }) => update('plan-items', id, fields)),
    );
  const before = edits.map((edit) => {
    const item = currentItem(edit.id) ?? edit;
    const fields = [...Object.keys(edit), ...('day' in edit ? ['position'] : [])];
    return Object.fromEntries(fields.map((field) => [field, item[field] ?? null]));
  });
  await save(edits);
  toast(message, { label: t('plan.undo'), onPress: () => save(before).catch(toastFailure) });
}
