import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';
import { qatarDate } from '#rules/common/dates.js';
import { compareText } from '#rules/common/text.js';
import { STAGED_PAGE_SIZE } from '#rules/content/imports.js';
import { blankRecord } from '#rules/content/schemas.js';
import { loadStreets } from '#rules/streets/load.js';
import { gatherProblems } from '#backend/utils/fileProblems.js';
import { addressChanges, needsAddress } from '../streets/addresses.js';
import { columnsOf, nameOf } from './columns.js';
import { csvChanges } from './csvChanges.js';
import { gatherNotes, PROBLEMS } from './messages.js';
import { osmChanges } from './osmChanges.js';
import { isZip, workbookAsCsv } from './workbook.js';

const MOST_PREVIEWED = 50;

function textOf(bytes, problems) {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    return problems.fail('not_utf8');
  }
}

async function entriesIn(bytes, context) {
  const { collection, problems } = context;
  const text = isZip(bytes) ? await workbookAsCsv(bytes, context) : textOf(bytes, problems);
  // UTF-16 with no byte-order mark can pass for UTF-8.
  if (text.slice(0, 100).includes('\0')) problems.fail('not_utf8');
  const format = /^\s*(\{|\[\s*[{\]])/.test(text) ? 'overpass' : 'csv';
  if (/^\s*<[?!a-z]/i.test(text) || (format === 'overpass' && collection !== 'places')) problems.fail('not_csv');
  return { format, ...(await (format === 'csv' ? csvChanges : osmChanges)(text, context)) };
}

/**
 * What importing `bytes` would do to the `held` records: `{report, records, links}`, where `records` are the added and
 * changed ones, whole and in the order of their ids. Throws FileRefused. A file of another form brings its own `find`.
 */
export async function recordChanges({ collection, bytes, held, links = [], photos = [], at }, find = entriesIn) {
  const problems = gatherProblems(PROBLEMS);
  const notes = gatherNotes();
  const columns = columnsOf(collection);
  const blank = blankRecord(collection, at);
  const context = {
    today: qatarDate(at),
    collection,
    columns,
    blank,
    held,
    links,
    photos: new Set(photos),
    problems,
    notes,
  };
  const found = await find(bytes, context);

  const changesIn = ({ held: before, record }) =>
    Object.entries(columns)
      .filter(([column]) => before[column] !== record[column])
      .map(([column, { print }]) => ({
        column,
        from: print(before[column], before),
        to: print(record[column], record),
      }))
      .filter(({ from, to }) => from !== to);
  const added = found.entries.filter((entry) => !entry.held);
  const changed = found.entries.filter((entry) => entry.held && changesIn(entry).length > 0);
  const listed = (entries) =>
    entries
      .slice(0, MOST_PREVIEWED)
      .map((entry) => ({ row: entry.row, name: nameOf(entry.record), changes: entry.held && changesIn(entry) }));

  // A new record's id is random, so it is no part of what a preview promises.
  const digest = createHash('sha256');
  for (const entry of added) digest.update(JSON.stringify([entry.row, nameOf(entry.record)]));
  for (const entry of changed) digest.update(JSON.stringify([entry.held.id, changesIn(entry)]));

  return {
    report: {
      section: collection,
      format: found.format,
      digest: digest.digest('base64url'),
      added: added.length,
      changed: changed.length,
      unchanged: found.entries.length - added.length - changed.length,
      preview: { added: listed(added), changed: listed(changed) },
      warnings: notes.list(),
    },
    records: [...added, ...changed]
      .map(({ held: before, record }) => ({ ...record, version: (before?.version ?? 0) + 1, updated_at: at }))
      .sort((a, b) => compareText(a.id, b.id)),
    links: found.links ?? [],
  };
}

const pagesOf = (items, lastIdOf) =>
  Array.from({ length: Math.ceil(items.length / STAGED_PAGE_SIZE) }, (_, number) => {
    const page = items.slice(number * STAGED_PAGE_SIZE, (number + 1) * STAGED_PAGE_SIZE);
    return { lastId: lastIdOf(page), items: JSON.stringify(page) };
  });

/** `{report, pages}`. What is held arrives as pages of JSON text. A page of links has no `lastId`. */
export async function stagedRecords(task, find) {
  const [held, heldLinks] = [task.held, task.links].map((pages = []) => pages.flatMap((page) => JSON.parse(page)));
  const { report, records, links } = await recordChanges({ ...task, held, links: heldLinks }, find);
  return { report, pages: [...pagesOf(records, (page) => page.at(-1).id), ...pagesOf(links, () => null)] };
}

const addressedFrom = (gzip) => async (bytes, context) => {
  const found = await entriesIn(bytes, context);
  const streets = loadStreets(gunzipSync(gzip));
  for (const entry of found.entries.filter(({ record, held }) => needsAddress(record, held)))
    entry.record = { ...entry.record, ...addressChanges(entry.record, entry.held, streets) };
  return found;
};

/** The reader of a table's file. Places come with the street pack's `gzip`, where there is one. */
export const readChanges = async ({ kind, path, gzip, ...task }) =>
  stagedRecords({ ...task, collection: kind, bytes: await fs.readFile(path) }, gzip && addressedFrom(gzip));
