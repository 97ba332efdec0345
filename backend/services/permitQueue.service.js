import { EXPORT_COLUMNS, exportRows, filterCounts, QUEUE_PAGE_SIZE, readSelection } from '#rules/permit/queue.js';
import { readPage, withSamePassport } from '../models/permitQueue.model.js';
import { toCsv } from '../utils/csv.js';
import { recordLooks } from './permitLooks.service.js';

const EXPORT_BATCH = 1000;

export async function listPermits(asked) {
  const selection = readSelection(asked);
  const { totals, ...page } = await readPage(selection, asked.cursor, QUEUE_PAGE_SIZE);
  const counts = filterCounts(totals);
  return { ...page, items: await withSamePassport(page.items), total: counts[selection.filter], counts };
}

/** The list as CSV, part by part, so that a long export holds neither much memory nor the database. */
export async function* exportPermits(editor, asked) {
  const selection = readSelection(asked);
  let cursor;
  do {
    const page = await readPage(selection, cursor, EXPORT_BATCH);
    await recordLooks(
      editor,
      page.items.map(({ id }) => id),
      'exported',
    );
    yield toCsv(EXPORT_COLUMNS, page.items.flatMap(exportRows), { header: !cursor });
    cursor = page.cursor;
  } while (cursor);
}
