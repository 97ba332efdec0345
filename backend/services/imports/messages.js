import { CSV_MESSAGES } from '#backend/utils/readCsv.js';

/** What each problem means. The console has the same in both languages, under the same codes. */
export const PROBLEMS = {
  ...CSV_MESSAGES,
  not_utf8: 'The file is not UTF-8 text. In a spreadsheet, save it as .xlsx or "CSV UTF-8".',
  no_header: 'No header names the columns of this section. An export shows them.',
  no_rows: 'The file has no records.',
  not_csv: 'This is not CSV. Only places can come from OpenStreetMap, and only as JSON.',
  bad_workbook: 'This is not an Excel workbook, or it is damaged. Save it again as .xlsx.',
  bad_formula: 'This cell holds an error, or a formula that was never worked out.',
  bad_json: 'The JSON is damaged or cut short. Download it again.',
  not_overpass: 'This is not the JSON that Overpass gives: it has no list of elements.',
  incomplete_extract: 'Overpass stopped before it had finished. Run the query again.',
  lost_letters: 'The letters were lost when the file was saved. Start from the original, and save it as "CSV UTF-8".',
  repeated_row: 'An earlier row is about the same record, with other details.',
  several_matches: 'More than one record fits this row. Start from an export, which has the id column.',
  new_needs_column: 'No record fits this row, and a new one needs this column.',
  row_cut_short: 'The row ends before this column, which a new record needs.',
  data_needed: 'Write the gigabytes, or unlimited.',
  hours_and_all_day: 'The row has hours, and yes under open_24_7. Clear the hours, or write no.',
  in_future: 'This date has not come yet.',
  bad_id: 'This is not an id from an export. Leave it empty for a new record.',
  bad_flag: 'Write yes or no.',
  bad_country: 'Write the two-letter code of a country, or its name.',
  bad_special_hours: 'Write periods as 2027-02-08..2027-03-09 Sa-Th 10:00-14:00, with | between them.',
  unclear_number: 'This could be thousands or a fraction. Write it with no separator for thousands, as 1250 or 1.25.',
  unclear_date: 'The day and the month could be either way round. Write the date as YYYY-MM-DD.',
  bad_date: 'Write the date as YYYY-MM-DD.',
  required: 'A value is needed.',
  not_a_choice: 'This is not one of the values that the column allows.',
  not_in_section: 'This subcategory belongs to another section.',
  already_used: 'Another record has this already.',
  outside_qatar: 'This position is outside Qatar.',
  position_swapped: 'Latitude and longitude are swapped.',
  bad_hours: 'Write hours as Sa-Th 09:00-22:00; Fr off, or 24/7.',
  period_backwards: 'A period ends before it starts.',
  periods_overlap: 'Two periods share a day.',
  bad_photo: 'This server does not hold the photo.',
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
  bad_phone:
    'Write one whole phone number, with + and the country code if it is not Qatari. In a spreadsheet, format the column as text.',
  bad_email: 'This is not an email address.',
  bad_url: 'Write an address that starts with https:// or http://.',
};

const NOTES = {
  unknown_columns: 'Columns that were not read',
  other_sheets: 'Sheets that were not read',
  repeated_rows: 'Repeated rows, read once',
  rows_in_cell: 'Rows with a cell that seems to hold further rows, as after a stray quotation mark',
  hours_kept: 'Places that keep their hours despite yes under open_24_7 (clear the hours to make one 24/7)',
  holiday_hours: 'Places whose hours on public holidays were left out',
  unknown_hours: 'Places whose hours cannot be represented, so are unknown',
  dropped_values: 'Unusable phone numbers, websites and texts, left out',
  edits_kept: 'Places where the guide differs from OpenStreetMap, and was kept',
  deleted_before: 'Places that an editor deleted, left out',
  mapped_twice: 'Places that are mapped twice, read once',
  private_home: 'Elements that seem to be private homes, left out',
  other_kind: 'Elements of other kinds, left out',
  unnamed: 'Elements with no usable name, left out',
  no_position: 'Elements with no position in Qatar, left out',
};

/** Counts what an editor should know but need not mend. */
export function gatherNotes() {
  const found = new Map();
  return {
    add: (code, value) => found.set(code, { count: (found.get(code)?.count ?? 0) + 1, value }),
    list: () =>
      Object.entries(NOTES)
        .filter(([code]) => found.has(code))
        .map(([code, label]) => {
          const { count, value } = found.get(code);
          return { code, count, value, message: `${label}: ${value ?? count}` };
        }),
  };
}
