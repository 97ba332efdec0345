// The address that the street pack gives a place. One that a person wrote is never replaced.
import { whereAmI } from '#rules/streets/whereAmI.js';

const hasAddress = ({ address, address_ar }) => Boolean(address || address_ar);
const sameAddress = (a, b) => a.address === b.address && a.address_ar === b.address_ar;
const hasMoved = (a, b) => a.lat !== b.lat || a.lng !== b.lng || a.approximate !== b.approximate;

/** Its street and district; or, where its position is approximate, only the district. */
function addressOf(place, streets) {
  const { street_en, street_ar, district_en, district_ar } = whereAmI(streets, place);
  const written = (street, district, comma) =>
    [!place.approximate && street, district].filter(Boolean).join(comma) || null;
  return { address: written(street_en, district_en, ', '), address_ar: written(street_ar, district_ar, '، ') };
}

/** The place itself, unless it has no address and the streets know one. */
export function withAddress(place, streets) {
  const found = !hasAddress(place) && addressOf(place, streets);
  return found && hasAddress(found) ? { ...place, ...found } : place;
}

/** Whether a place is new or moved, or has lost its address, so that `addressChanges` is worth asking. */
export function needsAddress(place, before) {
  if (!hasAddress(place)) return !before || hasAddress(before) || hasMoved(place, before);
  return Boolean(before) && hasMoved(place, before) && sameAddress(place, before);
}

/** The fields to set on a place that `needsAddress`. An address that the streets gave follows the place when it moves. */
export const addressChanges = (place, before, streets) =>
  !hasAddress(place) || sameAddress(before, addressOf(before, streets)) ? addressOf(place, streets) : {};
