import fs from 'node:fs/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { compareText } from '#rules/common/text.js';
import { PHOTO_PATH } from '#rules/content/fields.js';
import { IMPORT_MEGABYTES } from '#rules/content/imports.js';
import { query } from '#backend/database/queries.js';
import { toCsv } from '#backend/utils/csv.js';
import { ApiError, conflict } from '#backend/utils/errors.js';
import { nothingImported } from '#backend/utils/fileProblems.js';
import { inTurn, inWorker } from '#backend/utils/inWorker.js';
import { newestTick } from '../sync/changes.js';
import { COLLECTIONS } from '../sync/collections.js';
import { columnsOf, nameOf } from './columns.js';
import { commitPages, moveAllPages, STAGED_PAGE_SIZE } from './staging.js';

const ROWS_PER_READ = 500;
const TRIES = 3;

const tooLarge = (limit) => new ApiError(413, 'import_too_large', `The file is larger than the limit of ${limit}.`);

function badFile(errors) {
  errors.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
  return nothingImported('bad_import', errors);
}

const work = (task) => inWorker(new URL('./worker.js', import.meta.url), task, { tooLarge });

/** A table as pages of JSON text, read one at a time so that other requests get their turn. */
async function pagesOf(table) {
  const pages = [];
  for (let after = null; ; await nextTurn()) {
    const [{ items, last }] = await query(
      `SELECT json_agg(page)::text AS items, max(id::text COLLATE "C") AS last
        FROM (SELECT * FROM ${table} WHERE $1::uuid IS NULL OR id > $1 ORDER BY id LIMIT ${ROWS_PER_READ}) AS page`,
      [after],
    );
    if (!last) return pages;
    pages.push(items);
    after = last;
  }
}

async function heldPages(section) {
  await moveAllPages(section);
  return pagesOf(COLLECTIONS[section].model.tableName);
}

const placeDetails = async () => ({
  links: await pagesOf('osm_links'),
  photos: (await query('SELECT id FROM photos')).map(({ id }) => PHOTO_PATH + id),
});

/** The report, or undefined if an editor saved something in the section meanwhile. */
async function tryImport({ section, path, dryRun, previewed }) {
  const tick = await newestTick(section);
  const held = await heldPages(section);
  const details = section === 'places' && (await placeDetails());
  const { report, pages, refusal } = await work({ section, path, held, ...details, pageSize: STAGED_PAGE_SIZE });
  if (refusal) throw refusal.limit ? tooLarge(refusal.limit) : badFile(refusal.errors);
  if (previewed && previewed !== report.digest)
    throw conflict(
      'preview_outdated',
      'Nothing was imported, since the records changed after the preview. Preview again.',
    );
  if (dryRun || pages.length === 0) return report;
  if (!(await commitPages(section, pages, async () => (await newestTick(section)) === tick))) return undefined;
  await moveAllPages(section);
  return report;
}

/** Imports the CSV or Overpass file at `path`, all or nothing; `dryRun` only reports. See docs/importing.md. */
export async function importContent({ section, path, dryRun = false, previewed }) {
  if ((await fs.stat(path)).size > IMPORT_MEGABYTES * 2 ** 20) throw tooLarge(`${IMPORT_MEGABYTES} MB`);
  return inTurn(async () => {
    for (let tries = 0; tries < TRIES; tries += 1) {
      const report = await tryImport({ section, path, dryRun, previewed });
      if (report) return { section, dry_run: dryRun, ...report };
    }
    throw conflict('import_overtaken', 'Nothing was imported, since editors kept changing this section. Try again.');
  });
}

/** The section as the bytes of a CSV file, in the order of its kinds and names. */
export async function exportContent(section) {
  const columns = columnsOf(section);
  const names = Object.keys(columns);
  const rows = [];
  for (const page of await heldPages(section)) {
    for (const record of JSON.parse(page)) {
      const cells = Object.fromEntries(names.map((name) => [name, columns[name].print(record[name], record)]));
      rows.push({ cells, order: [record.section, record.subcategory, nameOf(record).toLowerCase()].join(' ') });
    }
    await nextTurn();
  }
  rows.sort((a, b) => compareText(a.order, b.order));

  const parts = [Buffer.from(toCsv(names, []))];
  for (let first = 0; first < rows.length; first += ROWS_PER_READ) {
    await nextTurn();
    const some = rows.slice(first, first + ROWS_PER_READ).map(({ cells }) => cells);
    parts.push(Buffer.from(toCsv(names, some, { header: false })));
  }
  return Buffer.concat(parts);
}
