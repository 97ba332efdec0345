import { check } from '#rules/common/check.js';
import { id } from '#rules/common/fields.js';
import { withRingingPhones } from '#rules/common/phone.js';
import { CONTENT_SCHEMAS } from '#rules/content/schemas.js';

const PARTNERS = { lat: 'lng', lng: 'lat', section: 'subcategory', subcategory: 'section' };

/** `(record, names) => {value} or {fields}`. Only the named fields are checked, since that is most of an import's time. */
export function fieldChecker(section) {
  const whole = withRingingPhones(CONTENT_SCHEMAS[section]).shape({ id: id() });
  const parts = new Map();
  return (record, names) => {
    const key = names.join();
    if (!parts.has(key))
      parts.set(key, whole.pick([...new Set(names.flatMap((name) => [name, PARTNERS[name] ?? name]))]));
    return check(parts.get(key), record);
  };
}
