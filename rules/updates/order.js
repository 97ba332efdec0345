import { compareText } from '../common/text.js';

export const newestFirst = (updates) =>
  [...updates].sort((a, b) => Date.parse(b.published_at) - Date.parse(a.published_at) || compareText(a.id, b.id));

/** Each of the two groups keeps its order. */
export const pinnedFirst = (updates) => [
  ...updates.filter(({ pinned }) => pinned),
  ...updates.filter(({ pinned }) => !pinned),
];

/** Whether an update is an urgent alert that has not ended by `at`. */
export const isStanding = (update, at) => Boolean(update.urgent) && at < new Date(update.ends_at);
