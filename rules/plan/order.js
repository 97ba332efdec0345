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
