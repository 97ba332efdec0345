// What a day in Qatar does to a visit, beyond a place's own hours.
import { weekdayOf } from '../common/dates.js';
import { specialOn } from '../places/hours.js';
import { holidaysOn } from './holidays.js';
import { prayerTimes } from './prayers.js';
import { isSummer, MIDDAY_HEAT } from './seasons.js';

/** Businesses shut for 90 minutes from a first call that no table gives, so an hour each side of noon is kept clear. */
const AROUND_FRIDAY_PRAYER = 60;
const OPEN_AIR = ['beach', 'desert', 'watersports', 'outdoor'];
const BUSINESS_SECTIONS = ['shop', 'eat'];
const BUSINESSES = ['bank', 'exchange', 'spa', 'cinema', 'theme_park', 'indoor', 'watersports', 'museum', 'gallery'];

export const isOutdoors = (place) => Boolean(place.outdoor) || OPEN_AIR.includes(place.subcategory);

const isBusiness = (place) => BUSINESS_SECTIONS.includes(place.section) || BUSINESSES.includes(place.subcategory);

/** `{day, prayers, holidays, ramadan, friday, summer}`, with those of `allHolidays` that fall on it. */
export function localDay(day, allHolidays = []) {
  const holidays = holidaysOn(allHolidays, day);
  return {
    day,
    prayers: prayerTimes(day),
    holidays,
    ramadan: holidays.some(({ kind }) => kind === 'ramadan'),
    friday: weekdayOf(day) === 'fri',
    summer: isSummer(day),
  };
}

/** The parts of a local day that are bad for visiting a place, as `[{kind, from, to}]`, the weightiest first. */
export function badHours(place, { day, prayers, ramadan, friday, summer }) {
  const bad = [];
  const shutsForPrayer = friday && !place.open_24_7 && isBusiness(place);
  const afterPrayer = prayers.dhuhr + AROUND_FRIDAY_PRAYER;
  if (ramadan && place.section === 'eat' && !specialOn(place, day))
    bad.push({ kind: 'fasting', from: prayers.fajr, to: prayers.maghrib });
  if (shutsForPrayer) bad.push({ kind: 'friday_prayer', from: prayers.dhuhr - AROUND_FRIDAY_PRAYER, to: afterPrayer });
  if (shutsForPrayer && !place.hours && !specialOn(place, day) && place.section !== 'eat')
    bad.push({ kind: 'friday_morning', from: prayers.fajr, to: afterPrayer });
  if (summer && isOutdoors(place)) bad.push({ kind: 'heat', from: MIDDAY_HEAT[0], to: MIDDAY_HEAT[1] });
  return bad;
}
