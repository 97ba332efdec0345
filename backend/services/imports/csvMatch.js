// Which record a row is about: the one with its id; or else the one that is exactly alike; or else the one that is
// nearly so. No record is taken by two rows.
import { groupBy } from '#rules/common/groups.js';
import { tidy } from '#rules/common/text.js';
import { UNIQUE_FIELDS } from '#rules/content/schemas.js';
import { indexNearby } from './nearby.js';

const SAME_SPOT_KM = 0.05;

/** The fields that are equal in an `exact` match and in a `near` one. A file without ids must have the first of them. */
export const IDENTITY = {
  places: { exact: ['name_en', 'subcategory', 'lat', 'lng'], near: ['name_en', 'subcategory'] },
  'sim-offers': {
    exact: ['operator', 'name', 'kind', 'validity_days', 'data_gb'],
    near: ['operator', 'name', 'kind'],
  },
  embassies: { exact: ['country'], near: ['country'] },
  'entry-rules': { exact: ['country'], near: ['country'] },
};

const NUMBERS = ['lat', 'lng', 'validity_days', 'data_gb'];
const comparable = (name, value) => (NUMBERS.includes(name) ? Number(value) : tidy(value ?? '', { letters: 'lower' }));
const keyBy = (names) => (record) => names.map((name) => comparable(name, record[name])).join('\n');

function indexBy(records, keyOf) {
  const groups = groupBy(records, keyOf);
  return (row) => groups.get(keyOf(row)) ?? [];
}

/** A place may have moved a little, and a named offer may have changed its allowance. */
function nearlyAlike(collection, records, names) {
  const keyOf = keyBy(IDENTITY[collection].near.filter((name) => names.includes(name)));
  if (collection !== 'places') {
    const alike = indexBy(records, keyOf);
    return (offer) => (offer.name ? alike(offer) : []);
  }
  const within = indexNearby(records, keyOf, SAME_SPOT_KM);
  return (place) =>
    within(keyOf(place), { lat: Number(place.lat), lng: Number(place.lng) })
      .sort((a, b) => a.km - b.km)
      .map((found) => found.place);
}

/** Sets on each row its `held` record, or `repeats` (an earlier row), or `doubtful`. A row with none is new. */
export function matchRows(collection, rows, names, held) {
  const identity = IDENTITY[collection].exact.filter((name) => names.includes(name));
  const exactKey = keyBy(identity);
  const given = (row) => Object.fromEntries(identity.map((name) => [name, row.read[name]?.value]));
  const byId = new Map(held.map((record) => [record.id, record]));
  const takers = new Map();
  function take(row, key, record) {
    if (takers.has(key)) row.repeats = takers.get(key);
    else takers.set(key, Object.assign(row, { held: record }));
  }

  const withoutId = [];
  for (const row of rows) {
    const id = row.read.id?.value;
    // Another server's export has other ids, but a country still has one embassy and one entry rule.
    if (id && (byId.has(id) || !UNIQUE_FIELDS[collection])) take(row, id, byId.get(id));
    else withoutId.push(row);
  }
  if (withoutId.length === 0) return;

  const free = () => held.filter(({ id }) => !takers.has(id));
  const exactlyAlike = indexBy(free(), exactKey);
  for (const row of withoutId) {
    const [record, another] = exactlyAlike(given(row));
    if (another) row.doubtful = true;
    else take(row, record?.id ?? `new ${exactKey(given(row))}`, record);
  }

  const similar = nearlyAlike(collection, free(), names);
  for (const row of withoutId.filter(({ held, repeats, doubtful }) => !held && !repeats && !doubtful)) {
    const [record, another] = similar(given(row)).filter(({ id }) => !takers.has(id));
    if (another && collection !== 'places') row.doubtful = true;
    else if (record) take(row, record.id, record);
  }
}
