import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import { Row } from './row.js';

const HEADER_WITHIN = 8192;
const SEPARATORS = [',', ';', '\t', '|'];

const columnName = (cell) =>
  cell
    .replace(/"/g, '')
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');

/** The line and separator that give the most of the wanted columns, which passes over a title above the header. */
function findHeader(lines, wanted) {
  let best = { score: -1 };
  lines.forEach((line, index) => {
    for (const delimiter of SEPARATORS) {
      const names = line.split(delimiter).map(columnName);
      const score = wanted.filter((column) => names.includes(column)).length + (names.length > 1 ? 0.5 : 0);
      if (score > best.score) best = { score, index, delimiter, names };
    }
  });
  return best;
}

async function readStart(chunks) {
  let text = '';
  for (let next; text.length < HEADER_WITHIN && !(next = await chunks.next()).done;) text += next.value;
  return text;
}

/** Calls `onRow(row)` for each row of a CSV file that has a value. `columns` are those that the header must have. */
export async function readTable(chunks, { file, columns, problems }, onRow) {
  const start = await readStart(chunks);
  if (!start.trim()) return;
  const lines = start.slice(0, HEADER_WITHIN).split(/\r\n|\n|\r/);
  const { index, delimiter, names } = findHeader(lines, columns);
  const header = { file, row: index + 1 };
  const missing = columns.find((column) => !names.includes(column));
  if (missing) problems.fail('missing_column', { ...header, column: missing, value: lines[index] });
  const repeated = names.find((name, at) => name && names.indexOf(name) !== at);
  if (repeated) problems.fail('repeated_column', { ...header, column: repeated });

  const row = new Row(file, new Map(names.map((name, at) => [name, at])), problems);
  row.number = header.row;
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: 100_000,
  });
  const hasValue = (cell) => cell.trim() !== '';

  async function* body() {
    yield start.replace(new RegExp(`^([^\\r\\n]*(\\r\\n|\\n|\\r|$)){${header.row}}`), '');
    yield* chunks;
  }

  function take(cells, _encoding, done) {
    row.number += 1;
    row.cells = cells;
    try {
      if (cells.length > names.length && cells.slice(names.length).some(hasValue)) row.report('extra_cells');
      else if (cells.some(hasValue)) onRow(row);
    } catch (error) {
      return done(error);
    }
    done();
  }

  try {
    await pipeline(body, parser, new Writable({ objectMode: true, write: take }));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    problems.fail('bad_csv', { file, row: header.row + parser.info.records + 1 });
  }
}
