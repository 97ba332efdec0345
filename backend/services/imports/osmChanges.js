import { isDeepStrictEqual } from 'node:util';
import { v5 as uuidFrom } from 'uuid';
import { STARTER } from '#rules/starter/index.js';
import { readElements } from './osmElements.js';
import { matchElements } from './osmMatch.js';

/** The fields that OpenStreetMap gives. Those of a group change together or not at all. */
const GROUPS = [
  ['section', 'subcategory'],
  ['lat', 'lng'],
  ['open_24_7', 'hours'],
  ['name_en'],
  ['name_ar'],
  ['description'],
  ['description_ar'],
  ['phone'],
  ['url'],
];

const agree = (names, a, b) => names.every((name) => isDeepStrictEqual(a[name] ?? null, b[name] ?? null));
const byId = (items) => new Map(items.map((item) => [item.id, item]));

/**
 * A field follows OpenStreetMap for as long as it holds what OpenStreetMap last said. A place that was not linked
 * before only has its gaps filled: the blanks that no editor made, and a starter's approximate position.
 */
function merge(held, said, { before, starter, blank }) {
  function follows(names) {
    if (before) return agree(names, held, before);
    if (names.includes('lat')) return held.approximate && starter?.approximate && agree(names, held, starter);
    return agree(names, held, blank) && agree(names, held, starter ?? blank);
  }
  const record = { ...held };
  const differing = GROUPS.filter((names) => !agree(names, held, said));
  const followed = differing.filter(follows);
  for (const name of followed.flat()) record[name] = said[name];
  if (!before && !agree(['lat', 'lng'], held, record)) record.approximate = false;
  return { record, kept: differing.some((names) => !followed.includes(names) && !agree(names, said, blank)) };
}

/** `{entries, links}`: entries as `csvChanges` gives them, and the rows of `osm_links` to write. */
export function osmChanges(text, context) {
  const { blank, notes } = context;
  const found = readElements(text, context);
  const starters = STARTER.places();
  matchElements(found, { ...context, starters });

  const [heldById, linkById, starterById] = [context.held, context.links, starters].map(byId);
  const takenIds = new Set(found.map(({ id }) => id));
  const entries = [];
  const links = [];
  for (const { element, said, id: knownId, twice } of found) {
    if (twice) {
      notes.add('mapped_twice');
      continue;
    }
    // An element's id follows from its address, so it is alike on every server. If that id is taken, it is hashed again.
    let id = knownId ?? uuidFrom(`https://www.openstreetmap.org/${element}`, uuidFrom.URL);
    while (!knownId && (takenIds.has(id) || heldById.has(id) || linkById.has(id))) id = uuidFrom(element, id);
    const held = heldById.get(id);
    const link = { id, element, said };
    if (!isDeepStrictEqual(link, linkById.get(id))) links.push(link);

    if (held) {
      const { record, kept } = merge(held, said, {
        before: linkById.get(id)?.said,
        starter: starterById.get(id),
        blank,
      });
      if (kept) notes.add('edits_kept');
      entries.push({ held, record });
    } else if (knownId) notes.add('deleted_before');
    else entries.push({ record: { ...blank, ...said, id, source: `OpenStreetMap ${element}` } });
  }
  return { entries, links };
}
