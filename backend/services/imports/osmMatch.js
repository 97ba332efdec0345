// Which place an element is: the one that an earlier import linked to it; or else the one whose source names it; or
// else the starter place on its very spot; or else one of the same kind, close by, with a like name.
// Deleted places take part, so that they are not added again.
import { searchWords } from '#rules/common/text.js';
import { indexNearby } from './nearby.js';

const NEAR_KM = 0.1;
// A starter place may have its mall's position, or an approximate one.
const STARTER_KM = 0.5;
const APPROXIMATE_KM = 2;
// Starter positions are rounded to about a metre.
const SAME_SPOT_KM = 0.002;

const FILLER = new Set(searchWords('the al el and of by at doha qatar hotel restaurant cafe الدوحة قطر فندق مطعم'));
const FAMILIES = { resort: 'stay', health_centre: 'hospital', souq: 'mall', outdoor: 'discover', play_zone: 'enjoy' };
const BROAD_SECTIONS = ['stay', 'eat', 'enjoy', 'discover'];

const familyOf = ({ section, subcategory }) =>
  FAMILIES[subcategory] ?? (BROAD_SECTIONS.includes(section) ? section : subcategory);
const typeOf = (element) => element.split('/')[0];
const spelling = (word) =>
  word
    .replace('centre', 'center')
    .replace('defense', 'defence')
    .replace(/^souk$/, 'souq');

/** Each name's telling words. What follows a comma or a bracket only says where the place is. */
const namesOf = (place) =>
  [place.name_en, place.name_ar]
    .map((name) => searchWords(name?.split(/[,،(:]| - /)[0] ?? '').map(spelling))
    .map((words) => (words.every((word) => FILLER.has(word)) ? words : words.filter((word) => !FILLER.has(word))))
    .filter((words) => words.length > 0);

/** What the Latin spellings of one name share: `Mushayrib` and `Msheireb` are `mshrb`. Short words have too little. */
const consonants = (word) =>
  word.length < 6 ? word : word.replace(/s$|(?<=[aeiou])h$|(?<!^)[aeiouy]/g, '').replace(/(.)\1+/g, '$1');
const SPELT_ANOTHER_WAY = 0.5;

/** 0 for the same name. Otherwise how many more words the longer name has, if it holds all of the shorter. */
function difference(a, b) {
  if (a.join('') === b.join('')) return 0;
  if (a.map(consonants).join() === b.map(consonants).join()) return SPELT_ANOTHER_WAY;
  const [shorter, longer] = a.length < b.length ? [a, b] : [b, a];
  return shorter.every((word) => longer.includes(word)) ? longer.length - shorter.length : Infinity;
}

function likelyPairs(found, starters, others) {
  const names = new Map();
  const named = (place) => names.get(place) ?? names.set(place, namesOf(place)).get(place);
  const searches = [
    indexNearby(
      starters.filter((place) => place.approximate),
      familyOf,
      APPROXIMATE_KM,
    ),
    indexNearby(starters, familyOf, STARTER_KM),
    indexNearby(others, familyOf, NEAR_KM),
  ];
  const pairsOf = (item) =>
    searches
      .flatMap((search) => search(familyOf(item.said), item.said))
      .map(({ place, km }) => {
        const apart = Math.min(...named(item.said).flatMap((a) => named(place).map((b) => difference(a, b))));
        return { item, id: place.id, km, apart };
      })
      .filter(({ apart }) => apart < Infinity)
      .sort(closestFirst)
      .slice(0, 5);
  return found.flatMap(pairsOf).sort(closestFirst);
}

const closestFirst = (a, b) => a.apart - b.apart || a.km - b.km;

/** The elements that starter places were taken from, whose names the guide has tidied. */
function sameSpotPairs(found, starters) {
  const mapped = starters.filter(({ source }) => source?.startsWith('OpenStreetMap'));
  const search = indexNearby(mapped, () => '', SAME_SPOT_KM);
  const isAlike = (place, said) => familyOf(place) === familyOf(said) || place.name_en === said.name_en;
  return found
    .flatMap((item) => search('', item.said).map((near) => ({ item, ...near })))
    .filter(({ item, place }) => isAlike(place, item.said))
    .sort((a, b) => a.km - b.km);
}

/** Sets on each of `found` the `id` of its place, or `twice` where another element stands for it. Others are new. */
export function matchElements(found, { held, links, starters }) {
  const ids = new Map();
  const linked = new Map(links.map(({ id, element }) => [id, element]));
  for (const { id, source } of [...starters, ...held]) {
    const [, element] = /^OpenStreetMap ((?:node|way|relation)\/\d+)/.exec(source ?? '') ?? [];
    if (element && !linked.has(id)) ids.set(element, id);
  }
  for (const { id, element } of links) ids.set(element, id);
  const elements = new Map([...ids].map(([element, id]) => [id, element]));

  const taken = new Set();
  function take(item, id) {
    item.id = id;
    taken.add(id);
    elements.set(id, item.element);
  }
  for (const item of found) {
    const id = ids.get(item.element);
    if (id && !taken.has(id)) take(item, id);
  }

  for (const { item, place } of sameSpotPairs(found, starters))
    if (!item.id && !taken.has(place.id) && !linked.has(place.id)) take(item, place.id);

  const unmatched = found.filter(({ id }) => !id);
  if (unmatched.length === 0) return;
  const asMapped = links.map(({ id, said }) => ({ id, ...said }));
  for (const { item, id, apart } of likelyPairs(unmatched, starters, [...held, ...asMapped])) {
    // Two nodes are two places. A node and an outline are one place, redrawn or mapped twice.
    if (item.id || (elements.has(id) && typeOf(elements.get(id)) === typeOf(item.element))) continue;
    if (!taken.has(id)) take(Object.assign(item, { twice: false }), id);
    else if (apart === 0) item.twice = true;
  }
}
