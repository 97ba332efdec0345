import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { isDate } from '#rules/common/dates.js';
import { tidy } from '#rules/common/text.js';

const DAY_AND_MONTH = /^(\d\d?)([/.-])(\d\d?)\2(\d{4})$/;
const SPELLINGS = ['yyyy M d', 'yyyyMMdd', 'd MMMM yyyy', 'MMMM d yyyy', 'd MMMM yy'];
const THIS_CENTURY = new Date(2050, 0, 1);

const withoutTime = (text) => tidy(text).replace(/[T ]\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[AP]M)?Z?$/i, '');
const isoDate = (year, month, day) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;

function readSpelt(text) {
  const words = text.replace(/[\s/.,-]+/g, ' ');
  const dates = SPELLINGS.map((spelling) => parse(words, spelling, THIS_CENTURY)).filter((date) => !isNaN(date));
  return dates.map((date) => format(date, 'yyyy-MM-dd')).find(isDate);
}

/**
 * A reader for one column's dates, none of which may be after `today`. `03/04/2027` is read only where the column's
 * other `cells` show which number is the day.
 */
export function dateReader(cells, today) {
  const numbered = cells.map((cell) => DAY_AND_MONTH.exec(withoutTime(cell))).filter(Boolean);
  const dayFirst = numbered.some(([, first, mark]) => first > 12 || mark === '.');
  const monthFirst = numbered.some(([, , , second]) => second > 12);

  const past = (value) => (value > today ? { error: 'in_future' } : { value });

  return (cell) => {
    const text = withoutTime(cell);
    if (isDate(text)) return past(text);
    const [, first, , second, year] = DAY_AND_MONTH.exec(text) ?? [];
    const readings = year ? [isoDate(year, second, first), isoDate(year, first, second)] : [readSpelt(text)];
    const possible = [...new Set(readings.filter(isDate))];
    if (possible.length === 0) return { error: 'bad_date' };
    if (possible.length === 1) return past(possible[0]);
    return dayFirst === monthFirst ? { error: 'unclear_date' } : past(possible[dayFirst ? 0 : 1]);
  };
}
