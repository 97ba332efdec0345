const MOST_LISTED = 100;

/** What each problem means. The console has the same in both languages, under the same codes. */
const MESSAGES = {
  not_a_zip: 'This is not a zip file, or it is damaged.',
  several_feeds: 'The zip holds more than one feed. Import one at a time.',
  missing_file: 'The feed lacks this file.',
  empty_file: 'The file has no rows.',
  missing_column: 'The header lacks this column.',
  repeated_column: 'The header has this column twice.',
  not_utf8: 'The file is not UTF-8 text. Save it again as UTF-8.',
  bad_csv: 'A quotation mark is not closed, or the row is too long.',
  extra_cells: 'The row has more cells than the header. Put quotation marks around a value that holds the separator.',
  required: 'A value is needed.',
  too_long: 'The value is too long.',
  bad_number: 'This is not a number that the column allows.',
  bad_date: 'Write the date as YYYYMMDD.',
  bad_time: 'Write the time as HH:MM:SS, below 48:00:00.',
  swapped_position: 'Latitude and longitude are swapped.',
  repeated_id: 'An earlier row has this value, with other details.',
  unknown_id: 'Nothing in the feed has this id.',
  not_a_platform: 'A trip can call only at a stop or a platform, not at a station or an entrance.',
  time_goes_back: 'This time is earlier than the one before it. Write times after midnight as 24:10:00.',
  no_end_time: 'The first and last stops of a trip need a time.',
  no_service: 'No trip runs in the chosen week. Choose a week within the dates of the feed.',
  no_trips: 'No bus, tram or metro trip with two or more stops runs on the chosen days.',
};

/** A feed that cannot be imported. It crosses from the worker as `refusal`. */
export class FeedRefused extends Error {
  constructor(refusal) {
    super('The feed was refused.');
    this.refusal = refusal;
  }
}

export const overLimit = (limit) => new FeedRefused({ limit });

/** Gathers errors as `{file, row, column, value, code, message}`, where `row` counts as a spreadsheet does. */
export function createProblems() {
  const errors = [];
  const refusal = () => new FeedRefused({ errors });

  function add(code, { value, ...where } = {}) {
    errors.push({ ...where, ...(value && { value: value.slice(0, 80) }), code, message: MESSAGES[code] });
    if (errors.length === MOST_LISTED) throw refusal();
  }

  return {
    add,
    /** Adds an error after which nothing more can be read. */
    fail(code, where) {
      add(code, where);
      throw refusal();
    },
    /** Stops between files where the errors of one would only echo through the next. */
    stopIfAny() {
      if (errors.length) throw refusal();
    },
  };
}
