// The record of what editors do with applications.
import { choice, line, record } from '../common/fields.js';

export const LOOKS_PAGE_SIZE = 50;

const DECISIONS = ['under_review', 'asked', 'approved', 'rejected', 'replaced'];

/** Each filter, with the actions that it shows. */
export const LOOK_FILTERS = {
  all: ['viewed', 'downloaded', 'exported', ...DECISIONS],
  viewed: ['viewed'],
  downloaded: ['downloaded'],
  exported: ['exported'],
  decided: DECISIONS,
};

export const looksSchema = record({
  q: line(200),
  action: choice(Object.keys(LOOK_FILTERS)),
  cursor: line(18).matches(/^\d+$/, 'not_a_cursor'),
});
