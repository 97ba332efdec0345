import { compareText } from '../common/text.js';

export const newestFirst = (updates) =>
  [...updates].sort((a, b) => Date.parse(b.published_at) - Date.parse(a.published_at) || compareText(a.id, b.id));
