import { CalculationMethod, Coordinates, PrayerTimes } from 'adhan';
import { qatarMinutes } from '../common/dates.js';
import { CENTRAL_DOHA } from '../common/geo.js';
import { kept } from '../common/groups.js';

export const PRAYERS = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'];

/** Doha's times on a day, in minutes, by the names of `PRAYERS`. Maghrib is sunset. */
export const prayerTimes = kept((day) => {
  const [year, month, date] = day.split('-').map(Number);
  // adhan reads the date with the local getters.
  const noon = new Date(year, month - 1, date, 12);
  const times = new PrayerTimes(new Coordinates(CENTRAL_DOHA.lat, CENTRAL_DOHA.lng), noon, CalculationMethod.Qatar());
  return Object.fromEntries(PRAYERS.map((name) => [name, qatarMinutes(times[name])]));
});
