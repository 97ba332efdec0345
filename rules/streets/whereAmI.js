import { LABEL_KINDS, LINE_KINDS, METRES_PER_UNIT, read } from './format.js';
import { nameOf, narrowingAt, nearestSpot, unitsOf } from './shapes.js';

const STREET_METRES = 150;
/** How far a name reaches from its point. A city's is used only where no smaller place is near. */
const REACH_METRES = { district: 3000, town: 6000, city: 15_000 };

function nearestStreet(streets, point) {
  const { kind, name } = streets.lines0;
  const isStreet = (shape) => read(name, shape) && LINE_KINDS[kind[shape]][0] !== 'metro';
  const spot = nearestSpot(streets, point, STREET_METRES, (shape) => (isStreet(shape) ? 0 : Infinity));
  return spot ? read(name, spot.shape) : 0;
}

function nearestDistrict(streets, point) {
  const { labels } = streets;
  const { x, y } = unitsOf(streets, point);
  const narrowing = narrowingAt(streets, y);
  let [name, best] = [0, Infinity];
  labels.kind.forEach((number, label) => {
    const [kind] = LABEL_KINDS[number];
    const metres = Math.hypot((read(labels.x, label) - x) * narrowing, read(labels.y, label) - y) * METRES_PER_UNIT;
    const score = metres + (kind === 'city' ? REACH_METRES.district : 0);
    if (metres <= REACH_METRES[kind] && score < best) [name, best] = [read(labels.name, label), score];
  });
  return name;
}

/** The nearest named street within 150 m, and the nearest district or town. Each name is null where unknown. */
export function whereAmI(streets, point) {
  const known = Number.isFinite(point?.lat) && Number.isFinite(point?.lng);
  const street = nameOf(streets, known ? nearestStreet(streets, point) : 0);
  const district = nameOf(streets, known ? nearestDistrict(streets, point) : 0);
  return {
    street_en: street.name_en,
    street_ar: street.name_ar,
    district_en: district.name_en,
    district_ar: district.name_ar,
  };
}
