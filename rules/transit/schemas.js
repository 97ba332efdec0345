import { isDate, weekdayOf } from '../common/dates.js';
import { date, flag, line, record, rule, verbatim } from '../common/fields.js';

export const FEED_MEGABYTES = 500;

/** Names are compared in lower case, so that "Metro" replaces "metro". */
const feedName = () =>
  rule(line(40, { letters: 'lower' }), 'bad_feed_name', (name) =>
    /^[a-z\d\u00e0-\u024f\u0621-\u064a][\w \u00e0-\u024f\u0621-\u064a.-]*$/.test(name),
  ).required();

export const sunday = () => rule(date(), 'not_sunday', (day) => !isDate(day) || weekdayOf(day) === 'sun');

export const feedSchema = record({ name: feedName() });
export const feedImportSchema = record({ name: feedName(), week: sunday() });
export const suspensionSchema = record({ line_id: verbatim(500).required(), suspended: flag().required() });
