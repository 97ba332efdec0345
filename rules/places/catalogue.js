import { CENTRAL_DOHA, distanceKm } from '../common/geo.js';
import { compareText, inLanguage, searchWords } from '../common/text.js';
import { indexPositions } from './nearest.js';
import { hasParts, indexWords, queryParts } from './words.js';

export const LIST_LIMIT = 50;
// Up to this many matches, measuring each is quicker than walking the tree for them.
const FEW_MATCHES = 250;

/** `make(key)`, worked out at its first use and then kept. */
function kept(make) {
  const made = new Map();
  return (key) => {
    if (!made.has(key)) made.set(key, make(key));
    return made.get(key);
  };
}

/** A test of what never changes about a place, so that each answer to it can have an index of its own. */
export const kindTest =
  ({ subcategory, alwaysOpen }) =>
  (place) =>
    (!subcategory || place.subcategory === subcategory) && (!alwaysOpen || place.open_24_7);

function sortedByName(places, language) {
  const keyOf = kept((word) => searchWords(word).join(' '));
  return places
    .map((place) => ({ place, key: inLanguage(place, 'name', language).split(' ').map(keyOf).join(' ').trim() }))
    .sort((a, b) => compareText(a.key, b.key) || compareText(a.place.id, b.place.id))
    .map(({ place }) => place);
}

/**
 * The ways to look through the `places` section. Each index is built at its first use. Retired places are found by
 * id alone. `kinds` maps a subcategory to the words that find it. Every look-up takes `section` and `filter(place)`.
 */
export function createCatalogue(places, kinds = {}) {
  const listed = kept((section) =>
    places.filter((place) => place.active !== false && (!section || place.section === section)),
  );
  const ids = kept(() => new Map(places.map((place) => [place.id, place])));
  const positions = kept((section) =>
    kept((subcategory) =>
      kept((alwaysOpen) => indexPositions(listed(section).filter(kindTest({ subcategory, alwaysOpen })))),
    ),
  );
  const words = kept((section) => indexWords(listed(section), kinds));
  const names = kept((section) => kept((language) => sortedByName(listed(section), language)));
  const kindWords = kept(() => Object.values(kinds).join(' '));
  const isKind = kept((part) => hasParts(kindWords(), [part]));

  /** `[{place, km}]`, nearest first. Options: `limit`, `maxKm`, and those of `kindTest`. */
  const nearest = (point, options = {}) =>
    positions(options.section)(options.subcategory ?? null)(Boolean(options.alwaysOpen))(point, options);

  /** The nearest of `candidates`, which are places of `section`. */
  function nearestOf(candidates, point, { section, filter, limit = Infinity, maxKm = Infinity }) {
    if (candidates.length > FEW_MATCHES) {
      const among = new Set(candidates);
      return nearest(point, {
        section,
        limit,
        maxKm,
        filter: (place) => among.has(place) && (!filter || filter(place)),
      });
    }
    return (filter ? candidates.filter(filter) : candidates)
      .map((place) => ({ place, km: distanceKm(point, place) }))
      .filter(({ km }) => km <= maxKm)
      .sort((a, b) => a.km - b.km)
      .slice(0, limit);
  }

  /** Every place that `query` matches, in no order. A query with no words matches all. */
  function matching(query, section) {
    const parts = queryParts(query);
    return parts.length ? words(section)(parts) : listed(section);
  }

  /**
   * The places that `query` matches, nearest to `near` first. Well-known places lead, unless the query is for a
   * kind of place, such as "pharmacy".
   */
  function search(query, { section, filter, limit = LIST_LIMIT, near } = {}) {
    const found = matching(query, section);
    const parts = queryParts(query);
    const leading = parts.length && parts.every(isKind) ? [] : found.filter((place) => place.well_known);
    const rows = [leading, found].flatMap((group) =>
      nearestOf(group, near ?? CENTRAL_DOHA, { section, filter, limit }),
    );
    return [...new Set(rows.map(({ place }) => place))].slice(0, limit);
  }

  return {
    get byId() {
      return ids();
    },
    listed,
    byName: (language, section) => names(section)(language),
    nearest,
    nearestOf,
    matching,
    search,
  };
}
