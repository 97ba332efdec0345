// Excel workbooks. One is read by turning its sheet into CSV, so that both kinds of file mean the same.
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { promisify } from 'node:util';
import yauzl from 'yauzl';
import { toCsv, unmarkCell } from '#backend/utils/csv.js';
import { overLimit } from '#backend/utils/fileProblems.js';
import { listEntries } from '../gtfs/archive.js';

const UNPACKED_MEGABYTES = 300;
const ROWS_PER_TURN = 200;
const AS_TEXT = { numFmt: '@' };

// Large, and needed by few requests.
const excel = async () => (await import('exceljs')).default;

export const isZip = (bytes) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** What a cell shows. A formula is its last result, a link its text, and an error such as `#N/A` no value at all. */
function textOf(value, onError) {
  if (value instanceof Date) return Number.isNaN(value.getTime()) ? onError() : value.toISOString().slice(0, 10);
  if (value === null || typeof value !== 'object') return String(value ?? '');
  if (value.richText) return value.richText.map(({ text }) => text).join('');
  const shown = value.text ?? value.result;
  return shown === undefined ? onError() : textOf(shown, onError);
}

async function openWorkbook(bytes, problems) {
  const refuse = () => problems.fail('bad_workbook');
  const entries = await promisify(yauzl.fromBuffer)(bytes, { lazyEntries: true }).then(listEntries).catch(refuse);
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > UNPACKED_MEGABYTES * 2 ** 20)
    throw overLimit(`${UNPACKED_MEGABYTES} MB unpacked`);
  const workbook = await new (await excel()).Workbook().xlsx.load(bytes).catch(refuse);
  return workbook.worksheets.length > 0 ? workbook : refuse();
}

/** The sheet named for the collection, or else the first that shows anything, as CSV with the same row numbers. */
export async function workbookAsCsv(bytes, { collection, problems, notes }) {
  const { worksheets } = await openWorkbook(bytes, problems);
  const sheets = worksheets.filter((sheet) => sheet.state === 'visible' && sheet.actualRowCount > 0);
  const sheet = sheets.find(({ name }) => name.toLowerCase() === collection) ?? sheets[0] ?? problems.fail('no_rows');
  const others = sheets.filter((other) => other !== sheet).map(({ name }) => name);
  if (others.length) notes.add('other_sheets', others.join(', ').slice(0, 300));

  const rows = [];
  let width = 0;
  sheet.eachRow((row, number) => {
    const cells = (rows[number - 1] = {});
    row.eachCell((cell, column) => {
      const onError = () => problems.add('bad_formula', { row: number, value: cell.address }) ?? '';
      // `result` keeps a formula's 0, false and empty text, which `value` leaves out.
      cells[column] = unmarkCell(textOf(cell.formula ? { result: cell.result } : cell.value, onError));
      width = Math.max(width, column);
    });
  });
  problems.stopIfAny();
  const columns = Array.from({ length: width }, (_, index) => String(index + 1));
  return toCsv(
    columns,
    Array.from(rows, (cells) => cells ?? {}),
    { header: false },
  );
}

/** The bytes of a workbook with one sheet. Every cell is text, so that Excel neither runs nor rewrites it. */
export async function toWorkbook(name, columns, rows) {
  const stream = new PassThrough();
  const bytes = buffer(stream);
  const workbook = new (await excel()).stream.xlsx.WorkbookWriter({ stream, useStyles: true, useSharedStrings: true });
  const sheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns.map((key) => ({ key, header: key, width: 22, style: AS_TEXT }));
  for (const [index, row] of rows.entries()) {
    sheet.addRow(columns.map((key) => row[key] || null)).commit();
    if (index % ROWS_PER_TURN === 0) await nextTurn();
  }
  await workbook.commit();
  return bytes;
}
