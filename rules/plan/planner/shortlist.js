// The few places, of all in the guide, that the search chooses among.
import { distanceKm } from '../../common/geo.js';
import { compareText } from '../../common/text.js';
import { fameOf, kindOf, worthOf } from './tastes.js';

const SIGHTS = { daily: 11, least: 40, most: 150 };
const TABLES = { daily: 6, least: 24, most: 80, nearEach: 3 };
/** With fewer famous sights than this for each day, those of no fame are tried too. */
const ENOUGH_DAILY = 5;
/** Each further sight of a kind is worth this share of the one before, down to the floor, so that a trip is varied. */
const SAMENESS = { share: 0.93, floor: 0.6 };
/** Added to the best sight of each chosen interest, so that none goes unmet because it is far. */
const FIRST_OF_INTEREST = 200;
/** A far sight is ranked lower by this for each kilometre. */
const PER_KM = 0.7;
/** A step of fame makes a restaurant as good as one this much nearer. */
const FAME_KM = 0.7;

const count = ({ daily, least, most }, days) => Math.min(most, Math.max(least, daily * days));
const highest = (field) => (a, b) => b[field] - a[field] || compareText(a.place.id, b.place.id);

/** `[{place, worth}]`: the sights that are best for these wishes, for someone who stays at one of `bases`. */
export function bestSights(places, wishes, bases, days) {
  const all = places.map((place) => ({ place, worth: worthOf(place, wishes) })).filter(({ worth }) => worth > 0);
  const famous = all.filter(({ place }) => fameOf(place) > 0);
  const far = (place) => PER_KM * Math.min(...bases.map((base) => distanceKm(base, place)));
  const seen = {};
  const unmet = new Set(wishes.interests);
  return (famous.length >= ENOUGH_DAILY * days ? famous : all)
    .map(({ place, worth }) => ({ place, worth, rank: worth - far(place) }))
    .sort(highest('rank'))
    .map(({ place, worth, rank }) => {
      const before = (seen[place.subcategory] = (seen[place.subcategory] ?? -1) + 1);
      const loss = worth * (1 - Math.max(SAMENESS.floor, SAMENESS.share ** before));
      const change = (unmet.delete(kindOf(place).interest) ? FIRST_OF_INTEREST : 0) - loss;
      return { place, worth: Math.round(worth + change), rank: rank + change };
    })
    .sort(highest('rank'))
    .slice(0, count(SIGHTS, days));
}

/** The best restaurants near each of `points`, the first points first, and then the next best for as long as there is room. */
export function nearbyTables(places, points, days) {
  const restaurants = places.filter((place) => place.subcategory === 'restaurant');
  const wanted = Math.min(count(TABLES, days), restaurants.length);
  const chosen = new Set();
  const ranked = [];
  for (let turn = 0; chosen.size < wanted; turn += 1) {
    const index = turn % points.length;
    ranked[index] ??= restaurants
      .map((place) => ({ place, rank: FAME_KM * fameOf(place) - distanceKm(points[index], place) }))
      .sort(highest('rank'));
    const round = Math.floor(turn / points.length);
    const next = ranked[index].slice(0, TABLES.nearEach * (round + 1)).find(({ place }) => !chosen.has(place));
    if (next) chosen.add(next.place);
  }
  return [...chosen];
}
