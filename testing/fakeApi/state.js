import { check } from '#rules/common/check.js';
import { STARTER } from '#rules/starter/index.js';

export class Refusal extends Error {
  constructor(status, code, fields, details) {
    super(code);
    this.answer = { status, body: { error: { code, message: code, fields, details } } };
  }
}

export function valid(schema, input, context) {
  const { value, fields } = check(schema, input ?? {}, context);
  if (fields) throw new Refusal(422, 'invalid', fields);
  return value;
}

let lastTick = 0;
let lastId = 0;
let lastChange = 0;

export const newId = () => `00000000-0000-4000-8000-${String(++lastId).padStart(12, '0')}`;

/** The fake's tables are plain data, so that a test can copy them and put them back as a restore would. */
export function createState() {
  const state = { users: [], sessions: {}, codes: {}, purged: [], answers: {}, ticks: {}, rows: {}, deletions: {} };
  for (const [collection, items] of Object.entries(STARTER)) for (const item of items()) put(state, collection, item);
  return state;
}

function tick(state, collection, { user_id }) {
  (state.ticks[user_id ?? collection] ??= []).push(++lastTick);
  return lastTick;
}

export const rowsOf = (state, collection) => Object.values(state.rows[collection] ?? {}).map(({ row }) => row);
export const rowOf = (state, collection, id) => state.rows[collection]?.[id]?.row;

/** Adds a record, or changes the given fields of one. */
export function put(state, collection, fields) {
  const before = rowOf(state, collection, fields.id);
  lastChange = Math.max(lastChange + 1, Date.now());
  const row = {
    ...before,
    ...fields,
    version: (before?.version ?? 0) + 1,
    updated_at: new Date(lastChange).toISOString(),
  };
  (state.rows[collection] ??= {})[row.id] = { row, tick: tick(state, collection, row) };
  delete state.deletions[collection]?.[row.id];
  return row;
}

export function drop(state, collection, id) {
  const row = { id, user_id: rowOf(state, collection, id).user_id };
  (state.deletions[collection] ??= {})[id] = { row, tick: tick(state, collection, row) };
  delete state.rows[collection][id];
}

export function ownRow(state, collection, user, id) {
  const row = rowOf(state, collection, id);
  if (row?.user_id !== user.id) throw new Refusal(404, 'not_found');
  return row;
}

export function requireVersion(row, version) {
  if (version && version !== row.version) throw new Refusal(409, 'stale_version');
}
