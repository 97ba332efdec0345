import { toCsv } from '#backend/utils/csv.js';
import { qatarDate } from '#rules/common/dates.js';
import { compareText, searchWords } from '#rules/common/text.js';
import { fullName } from '#rules/permit/answers.js';
import { LOOK_FILTERS, LOOKS_PAGE_SIZE, looksSchema } from '#rules/permit/looks.js';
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
  WAITING_STATES,
} from '#rules/permit/queue.js';
import { travellersOf } from '#rules/permit/travellers.js';
import { ownRow, rowOf, rowsOf, valid } from '../state.js';

export function recordLook(state, editor, { id, reference }, action) {
  state.looks ??= [];
  const look = { id: String(state.looks.length + 1), at: new Date().toISOString(), action };
  state.looks.unshift({ ...look, application_id: id, reference, editor_email: editor.email });
}

export const samePassport = (state, row) =>
  travellersOf(row).flatMap(({ id: traveller_id, passport_number: number }) =>
    rowsOf(state, 'permits')
      .filter((other) => other.id !== row.id && WAITING_STATES.includes(other.state))
      .filter((other) => travellersOf(other).some((one) => one.passport_number === number))
      .sort((a, b) => compareText(a.reference, b.reference))
      .map(({ id, reference }) => ({ id, reference, traveller_id })),
  );

function isFound(state, row, { phrases, email }) {
  if (email) return state.users.find(({ id }) => id === row.user_id).email === email;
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
  const selection = readSelection(asked);
  const { filter, order, phrases } = selection;
  const { field, descending } = QUEUE_ORDERS[order];
  const cursorOf = (row) => joinCursor(row[field], row.id);
  const compare = (a, b) => (descending ? compareText(b, a) : compareText(a, b));
  const matches = rowsOf(state, 'permits').filter(
    (row) => row.submitted_at && (!phrases || isFound(state, row, selection)),
  );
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
    return {
      items: rows.slice(0, QUEUE_PAGE_SIZE).map((row) => ({ ...row, same_passport: samePassport(state, row) })),
      ...rest,
    };
  },
  'editor GET /editor/export/permits'({ state, user, query }) {
    const { rows } = select(state, query);
    for (const row of rows) recordLook(state, user, row, 'exported');
    return { type: 'text/csv', bytes: [...Buffer.from(toCsv(EXPORT_COLUMNS, rows.flatMap(exportRows)))] };
  },
  'editor GET /editor/looks'({ state, query }) {
    const { q, action, cursor } = valid(looksSchema, query);
    const selection = readSelection({ q });
    const isAbout = (look) =>
      look.editor_email === selection.email || isFound(state, rowOf(state, 'permits', look.application_id), selection);
    const rows = (state.looks ?? [])
      .filter((look) => LOOK_FILTERS[action ?? 'all'].includes(look.action) && (!q || isAbout(look)))
      .filter((look) => !cursor || Number(look.id) < Number(cursor));
    const items = rows.slice(0, LOOKS_PAGE_SIZE);
    return { items, cursor: rows.length > LOOKS_PAGE_SIZE ? items.at(-1).id : null };
  },
  'visitor GET /permit/:id/looks'({ state, user, params }) {
    const { id } = ownRow(state, 'permits', user, params.id);
    const days = new Map();
    for (const { application_id: of, action, at } of state.looks ?? []) {
      if (of !== id || LOOK_FILTERS.decided.includes(action)) continue;
      const key = `${action} ${qatarDate(new Date(at))}`;
      days.set(key, { action, at, ...days.get(key), times: (days.get(key)?.times ?? 0) + 1 });
    }
    return { items: [...days.values()] };
  },
};
