import { compareText } from '../common/text.js';

export const byPosition = (a, b) => a.position - b.position || compareText(a.id, b.id);

/** The position after the last of `items`. */
export const nextPosition = (items) => items.reduce((next, item) => Math.max(next, item.position + 1), 0);

/**
 * The new positions of one day's items, as `[{id, position}]`, for those that move. `ids` may be stale:
 * ids that are no longer on the day are passed over, and items that it does not name follow in their order.
 */
export function reorder(dayItems, ids) {
  const rank = new Map(ids.map((id, index) => [id, index]));
  const rankOf = (item) => rank.get(item.id) ?? ids.length;
  return [...dayItems]
    .sort((a, b) => rankOf(a) - rankOf(b) || byPosition(a, b))
    .flatMap((item, position) => (item.position === position ? [] : [{ id: item.id, position }]));
}

/** The ids of `items`, with `id` put at `index`. */
export function idsWith(items, id, index) {
  const ids = items.map((item) => item.id).filter((other) => other !== id);
  ids.splice(index, 0, id);
  return ids;
}

/** Where a newcomer joins a day: before the first item with a later time, or else at the end. */
export function slotFor(dayItems, time) {
  const later = time ? dayItems.findIndex((item) => item.time > time) : -1;
  return later < 0 ? dayItems.length : later;
}

/** Where an item belongs among the `others` of its day once its time changes: where it is, if that is in order. */
export function slotAfterRetiming(others, index, time) {
  const inOrder = others.every((other, at) => !other.time || (at < index ? other.time <= time : other.time >= time));
  return !time || inOrder ? index : slotFor(others, time);
}

/** The ids with the timed items in the order of their times. The others stay where they are. */
export function idsByTime(dayItems) {
  const timed = dayItems.filter((item) => item.time).sort((a, b) => compareText(a.time, b.time) || byPosition(a, b));
  return dayItems.map((item) => (item.time ? timed.shift() : item).id);
}
