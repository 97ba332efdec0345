import { isDate } from '#rules/common/dates.js';
import { tidy } from '#rules/common/text.js';

const LONGEST_TEXT = 300;
const NUMBER = /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i;
const TIME = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?$/;

/**
 * The current row of a table, read by column name. A reader reports a wrong value and returns undefined.
 * With a `fallback` a blank cell is that value; without one it is an error.
 */
export class Row {
  number = 0;
  cells = [];

  constructor(file, columns, problems) {
    Object.assign(this, { file, columns, problems });
  }

  raw(column) {
    return this.cells[this.columns.get(column)]?.trim() ?? '';
  }

  report(code, column) {
    this.problems.add(code, { file: this.file, row: this.number, column, value: this.raw(column) });
  }

  read(column, fallback, code, parse) {
    const text = this.raw(column);
    if (!text) return fallback === undefined ? this.report('required', column) : fallback;
    return parse(text) ?? this.report(code, column);
  }

  id(column, fallback) {
    return this.read(column, fallback, 'too_long', (text) => (text.length <= LONGEST_TEXT ? text : undefined));
  }

  name(column, fallback) {
    const text = this.id(column, fallback);
    return text && tidy(text.replace(/\p{Cc}/gu, ' '));
  }

  /** What `known` holds under the id in a column. */
  reference(column, known) {
    return this.read(column, undefined, 'unknown_id', (text) => known.get(text));
  }

  integer(column, min, max, fallback) {
    return this.read(column, fallback, 'bad_number', (text) => {
      const number = NUMBER.test(text) ? Number(text) : NaN;
      return Number.isInteger(number) && number >= min && number <= max ? number : undefined;
    });
  }

  /** A coordinate. It has no thousands, so a comma is a decimal one. */
  degrees(column, max) {
    return this.read(column, undefined, 'bad_number', (text) => {
      const plain = text.replace(',', '.');
      const number = NUMBER.test(plain) ? Number(plain) : NaN;
      return Math.abs(number) <= max ? number : undefined;
    });
  }

  /** `YYYY-MM-DD`. */
  date(column) {
    return this.read(column, undefined, 'bad_date', (text) => {
      const date = text.replace(/^(\d{4})[-/]?(\d\d)[-/]?(\d\d)(\.0)?$/, '$1-$2-$3');
      // A calendar with no end runs to 2999 or 9999.
      if (/^(2[2-9]|[3-9]\d)\d\d-\d\d-\d\d$/.test(date)) return '2199-12-31';
      return isDate(date) ? date : undefined;
    });
  }

  /** Seconds after the service day's midnight. */
  time(column, fallback) {
    return this.read(column, fallback, 'bad_time', (text) => {
      const parts = TIME.exec(text);
      return parts && parts[1] < 48 ? parts[1] * 3600 + parts[2] * 60 + Number(parts[3] ?? 0) : undefined;
    });
  }

  /** Files `record` under `key`. A row that only repeats an earlier one is let pass, since real feeds have them. */
  keep(known, key, record, column) {
    if (!known.has(key)) known.set(key, record);
    else if (JSON.stringify(known.get(key)) !== JSON.stringify(record)) this.report('repeated_id', column);
  }
}
