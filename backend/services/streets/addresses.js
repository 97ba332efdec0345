// The address that the street pack gives a place. One that a person wrote is never replaced.
import { whereAmI } from '#rules/streets/whereAmI.js';

const FIELDS = ['address', 'address_ar'];

const hasAddress = (place) => FIELDS.some((field) => place[field]);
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

/** Whether `addressChanges` is worth asking: the place is new with no address, or has moved, or has lost one. */
export const needsAddress = (place, before) =>
  before ? hasMoved(place, before) || FIELDS.some((field) => before[field] && !place[field]) : !hasAddress(place);

/** The fields to set on a place. What the streets gave it `before` follows it when it moves. */
export function addressChanges(place, before, streets) {
  const [given, found] = [before && addressOf(before, streets), addressOf(place, streets)];
  const isWritten = (field) => place[field] && place[field] !== given?.[field];
  const open = FIELDS.some(isWritten) ? FIELDS.filter((field) => place[field] && !isWritten(field)) : FIELDS;
  return Object.fromEntries(open.map((field) => [field, found[field]]));
}
