import { toCsv } from '#backend/utils/csv.js';
import { compareText, searchWords } from '#rules/common/text.js';
import { fullName } from '#rules/permit/answers.js';
import {
  EXPORT_COLUMNS,
  exportRows,
  filterCounts,
  joinCursor,
  QUEUE_FILTERS,
  QUEUE_ORDERS,
  QUEUE_PAGE_SIZE,
  queueSchema,
  readSelection,
} from '#rules/permit/queue.js';
import { travellersOf } from '#rules/permit/travellers.js';
import { rowsOf, valid } from '../state.js';

function isFound(row, phrases) {
  const travellers = travellersOf(row);
  const parts = [...travellers.flatMap((one) => [fullName(one), one.passport_number]), row.reference];
  const whole = [...parts, ...travellers.map((one) => one.permit_number ?? '')].map((part) =>
    searchWords(part).join(''),
  );
  const indexed = [...searchWords(parts.join(' ')), ...whole];
  const isIndexed = (typed) => indexed.some((word) => word.startsWith(typed) || `ال${word}`.startsWith(typed));
  return phrases.some((words) => words.length > 0 && words.every(isIndexed));
}

function select(state, query) {
  const asked = valid(queueSchema, query);
  const { filter, order, phrases } = readSelection(asked);
  const { field, descending } = QUEUE_ORDERS[order];
  const cursorOf = (row) => joinCursor(row[field], row.id);
  const compare = (a, b) => (descending ? compareText(b, a) : compareText(a, b));
  const matches = rowsOf(state, 'permits').filter((row) => row.submitted_at && (!phrases || isFound(row, phrases)));
  const rows = matches
    .filter((row) => QUEUE_FILTERS[filter].includes(row.state))
    .filter((row) => !asked.cursor || compare(cursorOf(row), asked.cursor) > 0)
    .sort((a, b) => compare(cursorOf(a), cursorOf(b)))
    .map(({ events: _, ...row }) => row);
  const counts = filterCounts(matches.map((row) => ({ state: row.state, total: 1 })));
  const cursor = rows.length > QUEUE_PAGE_SIZE ? cursorOf(rows[QUEUE_PAGE_SIZE - 1]) : null;
  return { rows, cursor, counts, total: counts[filter] };
}

export default {
  'editor GET /editor/permits'({ state, query }) {
    const { rows, ...rest } = select(state, query);
    return { items: rows.slice(0, QUEUE_PAGE_SIZE), ...rest };
  },
  'editor GET /editor/export/permits': ({ state, query }) => ({
    type: 'text/csv',
    bytes: [...Buffer.from(toCsv(EXPORT_COLUMNS, select(state, query).rows.flatMap(exportRows)))],
  }),
};
