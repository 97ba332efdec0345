// A change is `{kind, collection, id, body}`, where `kind` is create, update, delete or one of its type's commands.
// With `follows: true` it is sent only if the change saved before it is accepted. Queued, it also has `key`, its
// idempotency key; `n`, its place in the queue; and `refused`, the server's `{status, code, fields}`, once turned down.
import { RECORD_TYPES } from '@visitor-companion/rules/sync/records.js';
import { v4 as uuid } from 'uuid';

export const creation = (collection, { id = uuid(), ...body }) => ({ kind: 'create', collection, id, body });
/** `body` holds only the fields that changed, so that another device's changes to the others survive. */
export const update = (collection, id, body) => ({ kind: 'update', collection, id, body });
/** An update that says what it was made on and when, for a type whose `edits` let the later of two win. */
export const datedUpdate = (collection, record, body) => ({
  ...update(collection, record.id, body),
  was: Object.fromEntries(
    Object.keys(body).map((field) => [field, record[field] ?? (Array.isArray(body[field]) ? [] : null)]),
  ),
  at: Date.now(),
});
export const deletion = (collection, id) => ({ kind: 'delete', collection, id });
export const command = (collection, kind, details) => ({ ...details, kind, collection });

/**
 * What an edit sends: the fields of `values` that differ from those `opened`, each with any that change together with
 * it. A record that was `refused` is sent whole, which replaces the change that was turned down.
 */
export function changedFields(collection, opened, values, refused) {
  const differs = (field) => JSON.stringify(values[field] ?? null) !== JSON.stringify(opened[field] ?? null);
  const groupOf = (field) => RECORD_TYPES[collection].together?.find((group) => group.includes(field)) ?? [field];
  const sent = Object.keys(values).filter((field) => refused || groupOf(field).some(differs));
  return Object.fromEntries(sent.map((field) => [field, values[field] ?? null]));
}

export const commandOf = ({ collection, kind }) => RECORD_TYPES[collection].commands?.[kind];

export const carriesFile = ({ collection, kind }) => kind === 'create' && RECORD_TYPES[collection].file;

/** `[method, path, body]` */
export function requestFor(change) {
  const { kind, collection, id, body, was, at } = change;
  const { path } = RECORD_TYPES[collection];
  if (kind === 'create') return ['POST', path, { ...body, id }];
  if (was) return ['PUT', `${path}/${id}`, { ...body, was, age_ms: Math.max(0, Date.now() - at) }];
  return commandOf(change)?.request(change) ?? [kind === 'update' ? 'PUT' : 'DELETE', `${path}/${id}`, body];
}

/** The id of the parent that a change puts its record under, if any. */
export const parentNamedBy = ({ collection, body }) => body?.[RECORD_TYPES[collection].parent?.field];

/** Those of a Map of records that have all of `fields`. */
export const matching = (records, fields) =>
  [...records.values()].filter((record) =>
    Object.entries(fields).every(([field, value]) => (record[field] ?? null) === (value ?? null)),
  );

/** A refused edit's values stay in view for repair, apart from a move under a parent that is gone. */
function shownOfRefused({ hidesRefused, siblings = [] }, { body, refused: { status } }) {
  if (hidesRefused || ![404, 422].includes(status)) return {};
  return Object.fromEntries(Object.entries(body).filter(([field]) => status === 422 || !siblings.includes(field)));
}

function apply(records, change) {
  const { kind, collection, id, body, refused, accepted } = change;
  const type = RECORD_TYPES[collection];
  const record = records.get(id);
  const marks = refused ? { refused } : !accepted && { waiting: true };
  if (accepted?.deleted || (kind === 'delete' && !refused)) {
    records.delete(id);
  } else if (accepted?.updated_at) {
    if (!(record?.updated_at > accepted.updated_at)) records.set(id, accepted);
  } else if (commandOf(change)) {
    const { among = () => ({ id }), effect } = commandOf(change);
    for (const fields of effect(matching(records, among(change)), body))
      records.set(fields.id, { ...records.get(fields.id), ...(!refused && fields), ...marks });
  } else if (kind === 'create') {
    const shared = type.siblings?.map((field) => [field, body[field]]);
    const defaults = type.defaults?.(body, shared && matching(records, Object.fromEntries(shared)));
    if (!record) records.set(id, { ...body, ...defaults, id, ...marks });
  } else if (record) {
    records.set(id, { ...record, ...(refused ? body && shownOfRefused(type, change) : body), ...marks });
  }
}

/**
 * A collection as the visitor should see it: the server's records with `queue` on top. A record with an unsent
 * change is marked `waiting` or `refused`; those with no change are the same objects as before.
 */
export function withChanges(collection, serverRecords, queue) {
  const { parent } = RECORD_TYPES[collection];
  const deletesParent = (change) =>
    change.collection === parent?.collection && change.kind === 'delete' && !change.refused;
  const changes = queue.filter((change) => change.collection === collection || deletesParent(change));
  if (!changes.length) return serverRecords;
  const records = new Map(serverRecords.map((record) => [record.id, record]));
  for (const change of changes) {
    if (!deletesParent(change)) apply(records, change);
    else for (const { id } of matching(records, { [parent.field]: change.id })) records.delete(id);
  }
  return [...records.values()];
}
