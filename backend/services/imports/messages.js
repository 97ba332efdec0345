import { FEED_PROBLEMS, TABLE_NOTES, TABLE_PROBLEMS } from '#rules/content/importWords.js';
import { inEnglish } from '#backend/utils/fileProblems.js';

/** What each problem means. Those written out here, the console words in its own way. */
export const PROBLEMS = {
  ...inEnglish({ ...FEED_PROBLEMS, ...TABLE_PROBLEMS }),
  not_utf8: 'The file is not UTF-8 text. In a spreadsheet, save it as .xlsx or "CSV UTF-8".',
  in_future: 'This date has not come yet.',
  not_in_section: 'This subcategory belongs to another section.',
  already_used: 'Another record has this already.',
  outside_qatar: 'This position is outside Qatar.',
  position_swapped: 'Latitude and longitude are swapped.',
  bad_hours: 'Write hours as Sa-Th 09:00-22:00; Fr off, or 24/7.',
  period_backwards: 'A period ends before it starts.',
  periods_overlap: 'Two periods share a day.',
  bad_number: 'This is not a number.',
  not_whole: 'Write a whole number.',
  not_positive: 'Write a number above 0.',
  negative: 'This cannot be below 0.',
  too_precise: 'Use at most two decimals.',
  too_small: 'This is too small.',
  too_large: 'This is too large.',
  too_long: 'This is too long.',
  too_many: 'There are too many.',
  bad_character: 'The text holds a hidden character.',
  bad_email: 'This is not an email address.',
  bad_url: 'Write an address that starts with https:// or http://.',
};

/** Counts what an editor should know but need not mend. */
export function gatherNotes() {
  const found = new Map();
  return {
    add: (code, value) => found.set(code, { count: (found.get(code)?.count ?? 0) + 1, value }),
    list: () =>
      Object.entries(TABLE_NOTES)
        .filter(([code]) => found.has(code))
        .map(([code, [english]]) => {
          const { count, value } = found.get(code);
          return { code, count, value, message: english.replace('{{value}}', () => value ?? count) };
        }),
  };
}
