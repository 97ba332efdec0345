import { compareText } from '../common/text.js';

export const newestFirst = (updates) =>
  updates
    .map((update) => ({ update, at: Date.parse(update.published_at) }))
    .sort((a, b) => b.at - a.at || compareText(a.update.id, b.update.id))
    .map(({ update }) => update);
