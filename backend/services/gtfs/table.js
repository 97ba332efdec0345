import { readCsv } from '#backend/utils/readCsv.js';
import { Row } from './row.js';

/** Calls `onRow(row)` for each row of a CSV file that has a value. `columns` are those that the header must have. */
export const readTable = (chunks, { file, columns, problems }, onRow) =>
  readCsv(chunks, { file, columns, problems }, (names) => {
    const row = new Row(file, new Map(names.map((name, at) => [name, at])), problems);
    return (cells, number) => onRow(Object.assign(row, { cells, number }));
  });
