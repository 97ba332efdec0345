/**
 * Reads every page of a collection after `since`, by `getPage(cursor, followsAnother)`.
 * Returns `{changed, deleted, cursor, reset}`, where `reset`
 * means that the server did not know the cursor and `changed` is all that it has.
 */
export async function readPages(getPage, since) {
  const found = { changed: new Map(), deleted: new Set(), cursor: since, reset: false };
  let more = false;
  do {
    const page = await getPage(found.cursor, more);
    if (page.reset) Object.assign(found, { changed: new Map(), deleted: new Set(), reset: true });
    for (const item of page.items) {
      found.changed.set(item.id, item);
      found.deleted.delete(item.id);
    }
    for (const id of page.deleted) {
      found.changed.delete(id);
      found.deleted.add(id);
    }
    found.cursor = page.cursor;
    more = page.more;
  } while (more);
  return found;
}

/** `items` with what `readPages` found. Where nothing changed it is the same array, so screens do not redraw. */
export function mergePages(items, { changed, deleted }) {
  if (!changed.size && !deleted.size) return items;
  return [...items.filter(({ id }) => !changed.has(id) && !deleted.has(id)), ...changed.values()];
}
