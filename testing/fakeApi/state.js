import { check } from '#rules/common/check.js';
import { STARTER } from '#rules/starter/index.js';
import { TRIP_COLLECTIONS, tripFieldOf } from '#rules/sync/records.js';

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
  Object.assign(state, { members: {}, copies: {}, links: {}, history: {} });
  for (const [collection, items] of Object.entries(STARTER)) for (const item of items()) put(state, collection, item);
  return state;
}

function tick(state, collection, { user_id }) {
  (state.ticks[user_id ?? collection] ??= []).push(++lastTick);
  return lastTick;
}

export const rowsOf = (state, collection) => Object.values(state.rows[collection] ?? {}).map(({ row }) => row);
export const rowOf = (state, collection, id) => state.rows[collection]?.[id]?.row;

/** The ids of the people, other than its owner, who hold a record. */
export const membersOf = (state, collection, row) =>
  (TRIP_COLLECTIONS.includes(collection) && state.members[row[tripFieldOf(collection)]]) || [];

export const holds = (state, collection, user, row) =>
  Boolean(row) && [row.user_id, ...membersOf(state, collection, row)].includes(user.id);

/** By id, `{tick, gone}` for each record of someone else's that a person holds or has held. */
export const copiesOf = (state, collection, userId) => (state.copies[`${userId} ${collection}`] ??= {});

export function stampCopy(state, collection, id, userId, gone) {
  copiesOf(state, collection, userId)[id] = { tick: tick(state, collection, { user_id: userId }), gone };
}

function spread(state, collection, before, row) {
  const holders = (record) => (record ? [record.user_id, ...membersOf(state, collection, record)] : []);
  const { id, user_id: ownerId } = row ?? before;
  delete copiesOf(state, collection, ownerId)[id];
  for (const userId of new Set([...holders(before), ...holders(row)]))
    if (userId !== ownerId) stampCopy(state, collection, id, userId, !holders(row).includes(userId));
}

export function noteChange(state, tripId, user, change) {
  if (state.members[tripId]?.length)
    (state.history[tripId] ??= []).unshift({ ...change, user_id: user.id, at: new Date().toISOString() });
}

export const nameOf = (state, userId) => state.users.find(({ id }) => id === userId)?.display_name ?? null;

/** A record as it is sent to one person. */
export function presented(state, collection, user, row) {
  if (collection !== 'trips') return row;
  const others = membersOf(state, collection, row);
  const members = (others.length ? [row.user_id, ...others] : []).map((id) => ({
    user_id: id,
    name: nameOf(state, id),
  }));
  return { ...row, role: row.user_id === user.id ? 'owner' : 'member', members };
}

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
  if (TRIP_COLLECTIONS.includes(collection)) spread(state, collection, before, row);
  return row;
}

export function drop(state, collection, id) {
  const row = { id, user_id: rowOf(state, collection, id).user_id };
  (state.deletions[collection] ??= {})[id] = { row, tick: tick(state, collection, row) };
  if (TRIP_COLLECTIONS.includes(collection)) spread(state, collection, rowOf(state, collection, id));
  delete state.rows[collection][id];
}

export function ownRow(state, collection, user, id) {
  const row = rowOf(state, collection, id);
  if (!holds(state, collection, user, row)) throw new Refusal(404, 'not_found');
  return row;
}

export function requireVersion(row, version) {
  if (version && version !== row.version) throw new Refusal(409, 'stale_version');
}
