// The editors' queue: which applications it lists, in what order, and what its forms take.
import { mixed } from 'yup';
import { daysBetween } from '../common/dates.js';
import { choice, date, id, instant, line, record, rule } from '../common/fields.js';
import { searchWords } from '../common/text.js';
import { ANSWER_FIELDS } from './answers.js';
import { PDF_MEGABYTES } from './document.js';
import { replacementSchema, statusSchema } from './schemas.js';
import { nextStates, PERMIT_STATES } from './states.js';
import { outcomeOf, travellersOf } from './travellers.js';

export const QUEUE_PAGE_SIZE = 25;
const IMMINENT_DAYS = 3;

const QUEUE_STATES = PERMIT_STATES.filter((state) => state !== 'draft');

/** The states in which an application waits for an editor. */
export const WAITING_STATES = QUEUE_STATES.filter((state) => nextStates(state, 'editor').length > 0);

/** Each filter, with the states that it shows. */
export const QUEUE_FILTERS = {
  waiting: WAITING_STATES,
  ...Object.fromEntries(QUEUE_STATES.map((state) => [state, [state]])),
  all: QUEUE_STATES,
};

/** Ties go by id. No editor changes either field, so paging repeats and skips nothing while they work. */
export const QUEUE_ORDERS = {
  waiting: { field: 'submitted_at' },
  arrival: { field: 'arrival_date' },
  newest: { field: 'submitted_at', descending: true },
};

/** Undecided applications are listed oldest first, and any other list newest first. */
export const usualOrder = (filter) =>
  QUEUE_FILTERS[filter].every((state) => WAITING_STATES.includes(state)) ? 'waiting' : 'newest';

/** A cursor is the last row's value of the order's field, and its id. */
export const joinCursor = (value, rowId) => `${value}_${rowId}`;
export const splitCursor = (cursor) => cursor.split('_');

function isCursor(cursor, { parent }) {
  const parts = splitCursor(cursor);
  const fields = [parent.order === 'arrival' ? date() : instant(), id()];
  return parts.length === 2 && fields.every((field, at) => field.required().isValidSync(parts[at], { strict: true }));
}

export const selectionSchema = record({
  state: choice(Object.keys(QUEUE_FILTERS)),
  q: line(200),
  order: choice(Object.keys(QUEUE_ORDERS)),
});
export const queueSchema = selectionSchema.shape({ cursor: rule(line(100), 'not_a_cursor', isCursor) });

/**
 * A checked query as `{filter, order, phrases, email}`. An application matches if it has every word of either phrase,
 * or, where an `email` was typed, if that is its applicant's.
 */
export function readSelection({ state, q, order }) {
  const filter = state ?? 'all';
  const words = searchWords(q ?? '');
  // A passport number or a reference may be typed with spaces or hyphens.
  const phrases = words.length > 1 ? [words, [words.join('')]] : [words];
  return {
    filter,
    order: order ?? usualOrder(filter),
    phrases: q ? phrases : undefined,
    ...(q?.includes('@') && { email: q.toLowerCase() }),
  };
}

/** The number under each filter, from `[{state, total}]`. */
export const filterCounts = (totals) =>
  Object.fromEntries(
    Object.entries(QUEUE_FILTERS).map(([filter, states]) => [
      filter,
      totals.reduce((sum, { state, total }) => sum + (states.includes(state) ? total : 0), 0),
    ]),
  );

/** Days until an undecided application's arrival, if that is near or past. */
export function imminentDays({ state, arrival_date: arrival }, today) {
  const days = daysBetween(today, arrival);
  return WAITING_STATES.includes(state) && days <= IMMINENT_DAYS ? days : undefined;
}

const pdf = rule(mixed().nullable(), 'pdf_too_large', (file) => !(file.size > PDF_MEGABYTES * 2 ** 20));

/** The console's forms: what the API takes, and the chosen file. */
export const decisionForm = statusSchema.shape({
  pdf: mixed()
    .nullable()
    .when('state', { is: 'approved', then: () => pdf.required('choose_pdf') }),
});
export const replacementForm = replacementSchema.shape({ pdf: pdf.required('choose_pdf') });

/** What the authority is sent. The applicant's email is left out. */
export const EXPORT_COLUMNS = [
  'reference',
  'state',
  ...ANSWER_FIELDS,
  'submitted_at',
  'permit_number',
  'reason_rejected',
];

/** A row for each traveller, whose `state` is their own outcome once they have one. */
export const exportRows = (application) =>
  travellersOf(application).map((one) => ({ ...application, ...one, state: outcomeOf(one) ?? application.state }));

export const exportFileName = (filter, today) => `permits-${filter ?? 'all'}-${today}.csv`;
