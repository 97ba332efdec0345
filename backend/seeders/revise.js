// Brings the starter records of a database in use up to date. Whatever an editor set, added or deleted wins.
import { isDeepStrictEqual } from 'node:util';
import { impliedChanges } from '#rules/content/implied.js';
import { blankRecord, UNIQUE_FIELDS } from '#rules/content/schemas.js';
import { query } from '../database/queries.js';
import { matchElements } from '../services/imports/osmMatch.js';
import { moveAllPages } from '../services/imports/staging.js';
import { COLLECTIONS } from '../services/sync/collections.js';

/** Fields that say one thing between them, so an edit to any keeps them all. */
const TOGETHER = [
  ['lat', 'lng', 'approximate', 'address', 'address_ar'],
  ['open_24_7', 'hours', 'special_hours', 'emergency_care', 'urgent_care'],
  ['description', 'description_ar'],
];

/** The changes that take `row` from what the starter `was` to what it is `now`, in the fields that nobody has touched. */
function untouchedChanges(row, was, now) {
  const differs = (a, b) => (name) => !isDeepStrictEqual(a[name] ?? null, b[name] ?? null);
  const isUntouched = (name) => !(TOGETHER.find((names) => names.includes(name)) ?? [name]).some(differs(row, was));
  const names = Object.keys(now).filter(differs(was, now)).filter(isUntouched);
  return Object.fromEntries(names.map((name) => [name, now[name]]));
}

/** For each of `added`, the id of a record that an editor or an import has made for the same thing, if there is one. */
async function twinsOf(collection, added, others) {
  const field = UNIQUE_FIELDS[collection];
  if (collection !== 'places')
    return added.map((item) => field && others.find((row) => row[field] === item[field])?.id);
  const found = added.map((said) => ({ element: `starter/${said.id}`, said }));
  matchElements(found, { held: others, links: await query('SELECT * FROM osm_links'), starters: [] });
  return found.map(({ id }) => id);
}

/** `missed` are the collection's parts of the revisions that the database lacks, oldest first. */
export async function revise(collection, starter, missed) {
  const { model } = COLLECTIONS[collection];
  await moveAllPages(collection);
  const rows = new Map((await model.findAll({ raw: true })).map((row) => [row.id, row]));
  const deletions = await query('SELECT id FROM sync_deletions WHERE scope = $1', [collection]);
  const deleted = new Set(deletions.map(({ id }) => id));
  const blank = blankRecord(collection, new Date());
  const items = starter.map((item) => ({ ...blank, ...item }));

  async function update(row, was, now) {
    const changes = untouchedChanges(row, was, now);
    const names = Object.keys(changes);
    if (names.length === 0) return;
    Object.assign(changes, impliedChanges(collection, { ...row, ...changes }, names));
    await model.update(changes, { where: { id: row.id } });
  }

  for (const item of items.filter(({ id }) => rows.has(id))) {
    const was = missed.reduceRight((later, former) => ({ ...later, ...former[item.id] }), item);
    await update(rows.get(item.id), was, item);
  }

  const starterIds = new Set(items.map(({ id }) => id));
  const others = [...rows.values()].filter(({ id }) => !starterIds.has(id));
  const added = items.filter(({ id }) => !rows.has(id) && !deleted.has(id));
  const twins = await twinsOf(collection, added, others);
  for (const [index, item] of added.entries()) {
    const twin = rows.get(twins[index]);
    // A twin keeps its own facts, and gains what no import gives.
    const { fame, visit_minutes, outdoor, no_road } = item;
    if (twin) await update(twin, blank, { fame, visit_minutes, outdoor, no_road });
  }
  await model.bulkCreate(
    added.filter((_, index) => !twins[index]),
    { returning: false },
  );
}
