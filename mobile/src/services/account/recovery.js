import { isOpen } from '@visitor-companion/rules/permit/states.js';
import { creation, update, withdrawal } from './changes';

/**
 * After a reset the server may have lost records or edits that this device saw it accept. Returns the `changes` that
 * send them up again, and the records to be `kept` on the device alone: a decided permit, which only an editor can record.
 */
export function recover(section, heldRecords, { changed, deleted }) {
  const changes = [];
  const kept = [];
  for (const held of heldRecords) {
    const onServer = changed.get(held.id);
    if (deleted.has(held.id) || (onServer && onServer.updated_at >= held.updated_at)) continue;
    const { version: _, ...values } = held;
    // It goes first, since an application that is open again would stand in the way of a later draft.
    if (onServer && held.state === 'withdrawn') changes.unshift(withdrawal(held.id));
    else if (section === 'permits' && !isOpen(held.state)) kept.push(held);
    else if (!onServer) changes.push(creation(section, values));
    else if (section !== 'permits' || onServer.state === 'draft') changes.push(update(section, held.id, values));
  }
  return { changes, kept };
}
