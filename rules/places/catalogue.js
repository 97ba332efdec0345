import { CENTRAL_DOHA, distanceKm } from '../common/geo.js';
import { kept } from '../common/groups.js';
import { compareText, inLanguage, searchWords } from '../common/text.js';
import { createMatcher, RANK } from '../search/matcher.js';
import { KIND_WORDS } from './kinds.js';
import { indexPositions } from './nearest.js';

export const LIST_LIMIT = 50;
// Up to this many matches, measuring each is quicker than walking the tree for them.
const FEW_MATCHES = 250;

const isActive = (place) => place.active !== false;
const isWellKnown = (place) => place.well_known;
/** As an ATM called "ATM" is, which must not come before a nearer one with a name. */
const isNamedForKind = (place) => ` ${KIND_WORDS[place.subcategory]} `.includes(` ${place.name_en?.toLowerCase()} `);
const matchKinds = createMatcher(
  Object.values(KIND_WORDS),
  () => [],
  (words) => [words],
);

/**
 * From typed text to `[{rank, places}]`, best first. After a place's own name come the well-known places, unless the
 * text is for a kind of place, such as "pharmacy", when any will do.
 */
function placeMatcher(places) {
  const match = createMatcher(
    places,
    (place) => [place.name_en, place.name_ar],
    (place) => [KIND_WORDS[place.subcategory]],
  );
  return (text) => {
    const [exact, respelt, start, words, guess] = match(text);
    const isKind = text.trim() && matchKinds(text)[RANK.words].length > 0;
    const groups = isKind
      ? [
          [RANK.exact, exact.filter((place) => !isNamedForKind(place))],
          [RANK.start, exact.filter(isNamedForKind).concat(respelt, start, words, guess)],
        ]
      : [
          [RANK.exact, exact],
          [RANK.respelt, respelt],
          [RANK.start, start.filter(isWellKnown)],
          [RANK.words, words.filter(isWellKnown)],
          [RANK.words, start.concat(words).filter((place) => !place.well_known)],
          [RANK.guess, guess.filter(isWellKnown)],
          [RANK.guess, guess.filter((place) => !place.well_known)],
        ];
    return groups.map(([rank, found]) => ({ rank, places: found }));
  };
}

const matcherOf = kept((places) => placeMatcher(places.filter(isActive)), new WeakMap());

/** The places that `text` matches, best first. An array is indexed once, so pass a new one after a change. */
export const searchPlaces = (places, text) => matcherOf(places)(text).flatMap((group) => group.places);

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
 * id alone. Every look-up takes `section` and `filter(place)`.
 */
export function createCatalogue(places) {
  const listed = kept((section) =>
    places.filter((place) => isActive(place) && (!section || place.section === section)),
  );
  const ids = kept(() => new Map(places.map((place) => [place.id, place])));
  const positions = kept((section) =>
    kept((subcategory) =>
      kept((alwaysOpen) => indexPositions(listed(section).filter(kindTest({ subcategory, alwaysOpen })))),
    ),
  );
  const matchers = kept((section) => placeMatcher(listed(section)));
  const names = kept((section) => kept((language) => sortedByName(listed(section), language)));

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

  /** `[{rank, places}]`, best first. A query with no words matches all. */
  const matching = (query, section) => matchers(section)(query);

  /** `[{place, rank}]` for the places that `query` matches: best first, and then nearest to `near`. */
  function search(query, { section, filter, limit = LIST_LIMIT, near } = {}) {
    const rows = [];
    for (const { rank, places: found } of matching(query, section)) {
      if (rows.length === limit) break;
      const closest = nearestOf(found, near ?? CENTRAL_DOHA, { section, filter, limit: limit - rows.length });
      closest.forEach(({ place }) => rows.push({ place, rank }));
    }
    return rows;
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
