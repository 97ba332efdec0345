import { specialOn } from '../places/hours.js';

// A holiday is `{kind, name_en, name_ar, start_date, end_date, expected}`. Editors keep them, since the moon decides most.
export const HOLIDAY_KINDS = ['ramadan', 'eid', 'national'];

export const holidaysOn = (holidays, day) =>
  holidays.filter(({ start_date, end_date }) => start_date <= day && day <= end_date);

/** The Ramadan or Eid in which a place's usual hours cannot be relied on, unless it has hours of its own for that day. */
export function holidayInDoubt(place, day, holidays) {
  if (place.open_24_7 || !place.hours || specialOn(place, day)) return undefined;
  return holidaysOn(holidays, day).find(({ kind }) => kind !== 'national');
}
