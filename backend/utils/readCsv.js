import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import Papa from 'papaparse';

const HEADER_WITHIN = 8192;

const columnName = (cell) =>
  cell
    .replace(/"/g, '')
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');

/** csv-parse keeps the quotes of `"a" ,b`, where only spaces follow them. */
const unpadded = (cell) => (cell.startsWith('"') ? cell.replace(/^"(.*)"[ \t]+$/s, '$1') : cell);

/**
 * The line that names the most of the known columns, which passes over a title above the header. Papa Parse finds each
 * line's separator, since csv-parse's own search throws on any letter outside ASCII.
 */
function findHeader(lines, known, rename) {
  const candidates = lines.map((line, index) => {
    const { data, meta } = Papa.parse(line);
    const names = (data[0] ?? []).map(columnName).map(rename);
    const score = known.filter((column) => names.includes(column)).length + (names.length > 1 ? 0.5 : 0);
    return { score, index, delimiter: meta.delimiter, names };
  });
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best));
}

async function readStart(chunks) {
  let text = '';
  for (let next; text.length < HEADER_WITHIN && !(next = await chunks.next()).done;) text += next.value;
  return text;
}

/**
 * Reads a table from an iterator of text. The header must have `columns`, and is found by those that are `known`.
 * `onHeader(names, row, separator)` returns the function to call with `(cells, row)` for each row that has a value.
 */
export async function readCsv(chunks, { file, columns, known = columns, rename = (name) => name, problems }, onHeader) {
  const start = await readStart(chunks);
  if (!start.trim()) return;
  const lines = start.slice(0, HEADER_WITHIN).split(/\r\n|\n|\r/);
  const { index, delimiter, names } = findHeader(lines, known, rename);
  const header = { file, row: index + 1 };
  const missing = columns.find((column) => !names.includes(column));
  if (missing) problems.fail('missing_column', { ...header, column: missing, value: lines[index] });
  const repeated = names.find((name, at) => name && names.indexOf(name) !== at);
  if (repeated) problems.fail('repeated_column', { ...header, column: repeated });

  const onRow = onHeader(names, header.row, delimiter);
  let { row } = header;
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    // With `trim`, csv-parse refuses `"Al Sadd" East` whatever `relax_quotes` says.
    ltrim: true,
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
    row += 1;
    try {
      if (cells.length > names.length && cells.slice(names.length).some(hasValue))
        problems.add('extra_cells', { file, row });
      else if (cells.some(hasValue)) onRow(cells.map(unpadded), row);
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
