// A table of content in the database: what an import compares its file with, and the export.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { compareText } from '#rules/common/text.js';
import { PHOTO_PATH } from '#rules/content/fields.js';
import { query } from '#backend/database/queries.js';
import { toCsv } from '#backend/utils/csv.js';
import { currentPack } from '../streets/stored.js';
import { COLLECTIONS } from '../sync/collections.js';
import { columnsOf, nameOf } from './columns.js';
import { moveAllPages } from './staging.js';
import { toWorkbook } from './workbook.js';

const ROWS_PER_READ = 500;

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

async function heldPages(collection) {
  await moveAllPages(collection);
  return pagesOf(COLLECTIONS[collection].model.tableName);
}

export async function heldRecords({ kind }) {
  const held = await heldPages(kind);
  if (kind !== 'places') return { held };
  const photos = (await query('SELECT id FROM photos')).map(({ id }) => PHOTO_PATH + id);
  const gzip = (await currentPack())?.gzip;
  return { held, photos, gzip, links: await pagesOf('osm_links') };
}

export function describeRecords({ section: name, dry_run, preview, added, changed, unchanged }) {
  const change = ({ column, from, to }) => `${column} ${JSON.stringify(from)} → ${JSON.stringify(to)}`;
  const listed = [
    ...preview.added.map((record) => `+ ${record.name}`),
    ...preview.changed.map((record) => `~ ${record.name}: ${record.changes.map(change).join(', ')}`),
  ];
  return [...(dry_run ? listed : []), `${name}: ${added} added, ${changed} changed, ${unchanged} unchanged`];
}

/** The collection as the bytes of a CSV or Excel file, in the order of its kinds and names. */
export async function exportContent(collection, format) {
  const columns = columnsOf(collection);
  const names = Object.keys(columns);
  const rows = [];
  for (const page of await heldPages(collection)) {
    for (const record of JSON.parse(page)) {
      const cells = Object.fromEntries(names.map((name) => [name, columns[name].print(record[name], record)]));
      rows.push({ cells, order: [record.section, record.subcategory, nameOf(record).toLowerCase()].join(' ') });
    }
    await nextTurn();
  }
  rows.sort((a, b) => compareText(a.order, b.order));
  if (format === 'xlsx')
    return toWorkbook(
      collection,
      names,
      rows.map(({ cells }) => cells),
    );

  const parts = [Buffer.from(toCsv(names, []))];
  for (let first = 0; first < rows.length; first += ROWS_PER_READ) {
    await nextTurn();
    const some = rows.slice(first, first + ROWS_PER_READ).map(({ cells }) => cells);
    parts.push(Buffer.from(toCsv(names, some, { header: false })));
  }
  return Buffer.concat(parts);
}
