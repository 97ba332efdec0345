// A change is `{kind, section, id, body}`. Queued, it also has `key`, its idempotency key; `n`, its place in the queue;
// and `refused`, the server's `{status, code, fields}`, once it has been turned down.
import { itemsOn } from '@visitor-companion/rules/plan/days.js';
import { nextPosition, reorder } from '@visitor-companion/rules/plan/order.js';
import { OWN_PATHS } from '@visitor-companion/rules/sync/sections.js';
import { v4 as uuid } from 'uuid';

export const creation = (section, { id = uuid(), ...body }) => ({ kind: 'create', section, id, body });
/** `body` holds only the fields that changed, so that another device's changes to the others survive. */
export const update = (section, id, body) => ({ kind: 'update', section, id, body });
export const deletion = (section, id) => ({ kind: 'delete', section, id });
export const withdrawal = (id) => update('permits', id, { state: 'withdrawn' });
export const dayOrder = (tripId, day, ids) => ({
  kind: 'order',
  section: 'plan-items',
  id: tripId,
  day,
  body: { ids },
});

/** The fields of `values` that differ from `record`. */
export const changedFields = (record, values) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([field, value]) => (value ?? null) !== (record[field] ?? null))
      .map(([field, value]) => [field, value ?? null]),
  );

/** `[method, path, body]` */
export function requestFor({ kind, section, id, day, body }) {
  if (kind === 'create') return ['POST', OWN_PATHS[section], { ...body, id }];
  if (kind === 'order') return ['PUT', `/trips/${id}/days/${day}/order`, body];
  if (body?.state === 'withdrawn') return ['POST', '/permit/withdraw', { id }];
  return [kind === 'update' ? 'PUT' : 'DELETE', `${OWN_PATHS[section]}/${id}`, body];
}

function serverDefaults({ section, body }, records) {
  if (section === 'permits') return { state: 'draft' };
  return section === 'plan-items'
    ? { position: body.position ?? nextPosition(itemsOn([...records.values()], body.trip_id, body.day)) }
    : {};
}

function apply(records, change) {
  const { kind, id, body, refused } = change;
  const record = records.get(id);
  const marks = refused ? { refused } : { waiting: true };
  if (kind === 'order') {
    for (const moved of reorder(itemsOn([...records.values()], id, change.day), body.ids))
      records.set(moved.id, { ...records.get(moved.id), ...moved, ...marks });
  } else if (kind === 'create') {
    if (!record) records.set(id, { ...body, ...serverDefaults(change, records), id, ...marks });
  } else if (kind === 'delete' && !refused) {
    records.delete(id);
  } else if (record) {
    // Values with a wrong field stay in view for repair. Those that the record's state forbade do not.
    records.set(id, { ...record, ...((!refused || refused.status === 422) && body), ...marks });
  }
}

/**
 * A section as the visitor should see it: the server's records with the queued changes on top. A record
 * that has one is marked `waiting` or `refused`; the others are the same objects as before.
 */
export function withChanges(section, serverRecords, queue) {
  const deletesTrip = (change) => section === 'plan-items' && change.section === 'trips' && change.kind === 'delete';
  const changes = queue.filter((change) => change.section === section || deletesTrip(change));
  if (!changes.length) return serverRecords;
  const records = new Map(serverRecords.map((record) => [record.id, record]));
  for (const change of changes) {
    if (!deletesTrip(change)) apply(records, change);
    else for (const item of records.values()) if (item.trip_id === change.id) records.delete(item.id);
  }
  return [...records.values()];
}
