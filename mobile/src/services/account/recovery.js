// A server that was restored from a backup may have lost what this device saw it accept.
import { RECORD_TYPES } from '@visitor-companion/rules/sync/records.js';
import { command, commandOf, creation, matching, update } from './changes';

/** Whether a collection as just fetched, its `items` and what was `changed` or `deleted`, lacks an accepted change. */
export function lacks({ items, changed, deleted }, change) {
  const { kind, id, accepted, resent } = change;
  const among = commandOf(change)?.among?.(change);
  // Such a command has no answer to compare and may have had nothing to change, so it is doubted only once.
  if (among) return !resent && !matching(changed, among).length;
  const onServer = items.find((item) => item.id === id);
  if (kind === 'delete') return Boolean(onServer);
  return Boolean(accepted.updated_at) && !deleted.has(id) && !(onServer?.updated_at >= accepted.updated_at);
}

/**
 * After a reset: the `changes` that send held records up again, and the records to be `kept` on the device alone.
 * The ids of those that are given up are added to `gone`, so that their children are not sent either.
 */
export function recover(collection, heldRecords, { changed, deleted }, gone) {
  const { parent } = RECORD_TYPES[collection];
  const changes = [];
  const kept = [];
  for (const held of heldRecords) {
    const onServer = changed.get(held.id);
    if (deleted.has(held.id) || gone.has(held[parent?.field])) gone.add(held.id);
    if (gone.has(held.id) || (onServer && onServer.updated_at >= held.updated_at)) continue;
    const { version: _, ...values } = held;
    const step = RECORD_TYPES[collection].recover?.(held, onServer) ?? 'send';
    if (step === 'send') changes.push(onServer ? update(collection, held.id, values) : creation(collection, values));
    else if (step === 'keep') kept.push(held);
    // A command goes first, since the record's older state could stand in the way of a later record.
    else if (step !== 'drop') changes.unshift(command(collection, step, { id: held.id }));
    else if (!onServer) gone.add(held.id);
  }
  return { changes, kept };
}
