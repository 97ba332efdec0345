import { WEEKDAYS } from '#rules/common/dates.js';
import { CENTRAL_DOHA } from '#rules/common/geo.js';
import { SUBCATEGORIES } from '#rules/places/sections.js';
import { PLACES } from '#rules/starter/places.data.js';

const SECTIONS = ['eat', 'eat', 'eat', 'shop', 'shop', ...Object.keys(SUBCATEGORIES)];
const SYLLABLES = {
  name_en: 'ba da fa ha ja ka la ma na qa ra sa ta wa za ri mi lo shu kho'.split(' '),
  name_ar: [...'بدفهجكلمنقرستوزعحشطخ'],
};
const HOURS = [null, ['09:00', '22:00'], ['18:00', '02:00'], ['07:00', '13:00']].map(
  (pair) => pair && Object.fromEntries(WEEKDAYS.map((day) => [day, pair])),
);

/**
 * Made-up places, the same on every run and on Hermes. Most crowd round Doha, and each name is one made-up word
 * among words of the starter names.
 */
export function manyPlaces(count, seed = 1) {
  let state = seed;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const anyOf = (list) => list[Math.floor(random() * list.length)];
  function nameIn(field) {
    const known = () => anyOf((anyOf(PLACES)[field] ?? '').split(' '));
    return `${known()} ${[1, 2, 3].map(() => anyOf(SYLLABLES[field])).join('')} ${known()}`;
  }
  return Array.from({ length: count }, (_, index) => {
    const section = anyOf(SECTIONS);
    const spread = random() < 0.85 ? 0.15 : 0.7;
    return {
      id: `place-${index}`,
      section,
      subcategory: anyOf(SUBCATEGORIES[section]),
      name_en: nameIn('name_en'),
      name_ar: nameIn('name_ar'),
      lat: CENTRAL_DOHA.lat + (random() - random()) * spread,
      lng: CENTRAL_DOHA.lng + (random() - random()) * spread,
      hours: anyOf(HOURS),
      open_24_7: random() < 0.08,
      well_known: random() < 0.005,
      active: random() > 0.02,
    };
  });
}
