// CSV that a spreadsheet opens as it was written: UTF-8 with a byte order mark, and no text run as a formula.
import { stringify } from 'csv-stringify/sync';

/**
 * What a spreadsheet would run, and digits that it would rewrite (012345, 12E345, or more than it shows in full).
 * Apostrophes before them are matched too, so that a mark is never confused with the text's own apostrophe.
 */
const AT_RISK = /^'*(\s*[=+\-@＝＋－＠]|[\t\r\n]|(0\d+|\d+e\d+|\d{12,})$)/i;

const markAsText = (text) => (AT_RISK.test(text) ? `'${text}` : text);

/** A cell of an exported file as it was before the export. Any other cell is returned as it is. */
export const unmarkCell = (cell) => (cell.startsWith("'") && AT_RISK.test(cell) ? cell.slice(1) : cell);

/**
 * The `columns` of `rows`, which are objects. Null is an empty cell, a Date an ISO instant, and an object JSON.
 * `header: false` gives a later part of a file.
 */
export const toCsv = (columns, rows, { header = true } = {}) =>
  stringify(rows, {
    columns,
    header,
    bom: header,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    cast: { string: markAsText, boolean: String, date: (date) => date.toISOString() },
  });
