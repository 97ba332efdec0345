import { distanceKm } from '../common/geo.js';

const isShopOf = (place, operator) =>
  place.subcategory === 'mobile_phone' && place.name_en.toLowerCase().includes(operator.toLowerCase());

/**
 * Where an offer is sold, nearest to `from` first: `[{place, km}]`. They are the places that its editor chose, or
 * with none the phone shops that bear its operator's name. An offer sold only abroad has none of those.
 */
export function shopsFor(offer, places, from) {
  const sells = offer.place_ids?.length
    ? (place) => offer.place_ids.includes(place.id)
    : (place) => !offer.abroad_only && isShopOf(place, offer.operator);
  return places
    .filter((place) => place.active !== false && sells(place))
    .map((place) => ({ place, km: distanceKm(from, place) }))
    .sort((a, b) => a.km - b.km);
}
