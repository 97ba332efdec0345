import { IMPORT_ROWS } from '#rules/content/imports.js';
import { unmarkCell } from '#backend/utils/csv.js';
import { overLimit } from '#backend/utils/fileProblems.js';
import { readCsv } from '#backend/utils/readCsv.js';
import { renamer } from './columns.js';
import { dateReader } from './dates.js';

const CHUNK = 65_536;

async function* chunksOf(text) {
  for (let from = 0; from < text.length;) {
    // Cut after a line, so never inside a character.
    const to = text.indexOf('\n', from + CHUNK) + 1 || text.length;
    yield text.slice(from, to);
    from = to;
  }
}

export const cellText = (cell) => cell.replace(/\r\n?/g, '\n').trim();

/**
 * The file's rows as `{row, cells, read}`: by column, the text and the `{value}` or `{error}` read from it. A column
 * that the file or a short row lacks is in neither. A blank cell has the value that `blank` gives.
 */
export async function readRows(text, { columns, blank, today, problems, notes }) {
  const known = Object.keys(columns);
  const rows = [];
  const swallowing = [];
  let header;

  await readCsv(
    chunksOf(text),
    { columns: [], known, rename: renamer(columns), problems },
    (names, headerRow, separator) => {
      header = { row: headerRow, names };
      const wanted = [...names.entries()].filter(([, name]) => known.includes(name));
      if (wanted.length === 0) problems.fail('no_header', { row: headerRow, value: names.join() });
      const others = names.filter((name) => name && !known.includes(name));
      if (others.length) notes.add('unknown_columns', others.join(', ').slice(0, 300));

      // A stray quotation mark that a later one closes makes one cell of all the rows between them.
      const holdsRows = (cell) => /[\r\n]/.test(cell) && cell.split(separator).length >= names.length;

      return (cells, row) => {
        if (cells.some(holdsRows)) swallowing.push(row);
        if (rows.length === IMPORT_ROWS) throw overLimit(`${IMPORT_ROWS} rows`);
        const given = wanted
          .filter(([at]) => at < cells.length)
          .map(([at, name]) => [name, cellText(unmarkCell(cells[at]))]);
        rows.push({ row, cells: Object.fromEntries(given), read: {} });
      };
    },
  );
  if (swallowing.length) notes.add('rows_in_cell', swallowing.slice(0, 20).join(', '));
  if (rows.length === 0) {
    problems.stopIfAny();
    problems.fail('no_rows');
  }

  for (const name of header.names.filter((name) => known.includes(name))) {
    const having = rows.filter(({ cells }) => name in cells);
    const { kind, read } = columns[name];
    const readCell =
      kind === 'date'
        ? dateReader(
            having.map(({ cells }) => cells[name]),
            today,
          )
        : read;
    const empty = columns[name].blank ?? { value: blank[name] ?? null };
    for (const row of having) row.read[name] = row.cells[name] ? readCell(row.cells[name]) : empty;
  }
  return { header, rows };
}
