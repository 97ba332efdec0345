import { gatherProblems } from '#backend/utils/fileProblems.js';
import { CSV_MESSAGES } from '#backend/utils/readCsv.js';

/** What each problem means. The console has the same in both languages, under the same codes. */
const MESSAGES = {
  ...CSV_MESSAGES,
  not_a_zip: 'This is not a zip file, or it is damaged.',
  several_feeds: 'The zip holds more than one feed. Import one at a time.',
  missing_file: 'The feed lacks this file.',
  empty_file: 'The file has no rows.',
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

export const createProblems = () => gatherProblems(MESSAGES);
