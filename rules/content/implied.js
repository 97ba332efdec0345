// What some fields of a record mean for its others. The console, the API and the importers all store by this.
import { hoursOf, parseHours, printHours } from './hoursText.js';

/** The subcategories that can give each kind of care. */
export const CARE_AT = { emergency_care: ['hospital'], urgent_care: ['hospital', 'health_centre'] };

/** A 24/7 place is always open, so one that special hours interrupt holds a week of whole days in place of the flag. */
function impliedHours(place) {
  if (!parseHours(printHours(place))?.open_24_7) return {};
  if (place.special_hours?.length) return { open_24_7: false, hours: hoursOf(() => [['00:00', '24:00']]) };
  return place.open_24_7 ? {} : { open_24_7: true, hours: null };
}

/** The further changes to a `record` whose `changed` fields have just been set. */
export function impliedChanges(collection, record, changed = Object.keys(record)) {
  if (collection !== 'places') return {};
  const touches = (...names) => names.some((name) => changed.includes(name));
  const notGiven = Object.keys(CARE_AT).filter(
    (care) => record[care] && touches('subcategory', care) && !CARE_AT[care].includes(record.subcategory),
  );
  return {
    ...Object.fromEntries(notGiven.map((care) => [care, null])),
    ...(touches('open_24_7', 'hours', 'special_hours') && impliedHours(record)),
  };
}
