// What a visitor may ask of a made plan, and what each kind of place is like to visit. The figures are model-labelled.
export const INTERESTS = ['culture', 'heritage', 'outdoors', 'shopping', 'fun', 'sea', 'desert', 'spa'];

/** The minutes of visits in a day, with a share for getting there, and when the day's first may start. */
export const PACES = {
  relaxed: { effort: 330, first: 10 * 60 },
  steady: { effort: 450, first: 9 * 60 + 30 },
  full: { effort: 600, first: 9 * 60 },
};

/** A longer trip is planned this many days at a time. */
export const MOST_DAYS = 21;

const hours = (from, to) => [from * 60, to * 60];

/**
 * `stay` is the usual visit, `hours` when it is worth making, and `most` how many of the kind one day can take.
 * `daylight` ends it by sunset. `asked` kinds are planned only for those who choose their interest; `unasked`,
 * `children` and `adults` scale a kind's worth for those who do not, and for each company.
 */
export const KINDS = {
  museum: { interest: 'culture', stay: 90, hours: hours(9, 18), most: 2 },
  gallery: { interest: 'culture', stay: 45, hours: hours(10, 18), most: 1 },
  art: { interest: 'culture', stay: 30, hours: hours(8, 22), most: 2 },
  heritage: { interest: 'heritage', stay: 45, hours: hours(9, 18), most: 2, daylight: true },
  mosque: { interest: 'heritage', stay: 30, hours: hours(9, 17), most: 1, daylight: true },
  souq: { interest: 'heritage', stay: 60, hours: hours(16, 23), most: 2 },
  outdoor: { interest: 'outdoors', stay: 60, hours: hours(6, 22), most: 2 },
  mall: { interest: 'shopping', stay: 120, hours: hours(10, 23), most: 1, unasked: 0.6 },
  theme_park: { interest: 'fun', stay: 180, hours: hours(12, 22), most: 1, children: 1.5 },
  indoor: { interest: 'fun', stay: 75, hours: hours(10, 22), most: 1, children: 1.3 },
  play_zone: { interest: 'fun', stay: 90, hours: hours(10, 21), most: 1, children: 1.5, adults: 0 },
  beach: { interest: 'sea', stay: 120, hours: hours(7, 19), most: 1, daylight: true, asked: true },
  watersports: { interest: 'sea', stay: 90, hours: hours(8, 19), most: 1, daylight: true },
  desert: { interest: 'desert', stay: 120, hours: hours(7, 19), most: 1, daylight: true, asked: true },
  spa: { interest: 'spa', stay: 90, hours: hours(10, 21), most: 1, children: 0, asked: true },
};

/** Any other kind is planned only when it is asked for by name. */
const OTHER_KIND = { stay: 60, hours: hours(10, 22) };

export const kindOf = (place) => KINDS[place.subcategory] ?? OTHER_KIND;
export const visitMinutes = (place) => place.visit_minutes ?? kindOf(place).stay;
export const fameOf = (place) => Math.max(place.fame ?? 0, place.well_known ? 2 : 0);

/** By fame: the minutes of travel that an hour's visit is worth. */
const WORTH = [15, 40, 75, 160];
const INTEREST = { chosen: 1.5, passed: 0.5 };
/** For a sight that an earlier proposal had. */
const SEEN = 0.6;

/** What a visit is worth to this visitor, in minutes of travel. 0 is a place that is not for them. */
export function worthOf(place, { interests, children, seen }) {
  const kind = kindOf(place);
  const chosen = interests.includes(kind.interest);
  if (!kind.interest || place.no_road || (kind.asked && !chosen)) return 0;
  const forChildren = children && kind.children > 1;
  const famous = fameOf(place) === WORTH.length - 1;
  const passed = interests.length > 0 && !forChildren && !famous;
  const interest = chosen ? INTEREST.chosen : (passed ? INTEREST.passed : 1) * (kind.unasked ?? 1);
  const company = (children ? kind.children : kind.adults) ?? 1;
  const again = seen.includes(place.id) ? SEEN : 1;
  return WORTH[fameOf(place)] * interest * company * again * ((visitMinutes(place) + 30) / 90) ** 0.75;
}

/** A local day's meals as `{meal, from, to, stay}`, where `from` and `to` bound the start. In Ramadan there is iftar alone. */
export function mealsOf({ ramadan, prayers }, children) {
  if (ramadan) return [{ meal: 'iftar', from: prayers.maghrib, to: prayers.maghrib + 4, stay: 75 }];
  const dinner = children ? hours(18, 19.25) : hours(18.5, 20.5);
  return [
    { meal: 'lunch', from: 12 * 60, to: 14 * 60, stay: 60 },
    { meal: 'dinner', from: dinner[0], to: dinner[1], stay: 75 },
  ];
}
