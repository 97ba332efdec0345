import { isInQatar } from '#rules/common/geo.js';

export const PLATFORM = 0;
const STATION = 1;

// The basic route types, then the extended ones by hundreds. Trains count as metro, and the rest are left out.
const MODES = { 0: 'tram', 1: 'metro', 2: 'metro', 3: 'bus', 5: 'tram', 7: 'tram', 11: 'bus', 12: 'metro' };
const EXTENDED_MODES = {
  1: 'metro',
  2: 'bus',
  3: 'metro',
  4: 'metro',
  5: 'metro',
  6: 'metro',
  7: 'bus',
  8: 'bus',
  9: 'tram',
};

/** Every row of stops.txt by its id. Only platforms and stations are read in full. */
export async function readStops(archive, translate, problems) {
  const stops = new Map();
  const platforms = [];
  await archive.eachRow('stops.txt', ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'], (row) => {
    const stop = { id: row.id('stop_id'), type: row.integer('location_type', 0, 4, PLATFORM) };
    if (stop.type <= STATION) {
      const { en, ar } = translate('stop_name', stop.id, row.name('stop_name'));
      const [lat, lng] = [row.degrees('stop_lat', 90), row.degrees('stop_lon', 180)];
      if (isInQatar({ lat: lng, lng: lat })) row.report('swapped_position', 'stop_lat');
      Object.assign(stop, { name: en, name_ar: ar, lat, lng });
    }
    if (stop.type === PLATFORM) stop.station = row.id('parent_station', '');
    if (stop.station) platforms.push({ row: row.number, value: stop.station });
    row.keep(stops, stop.id, stop, 'stop_id');
  });

  for (const platform of platforms.filter(({ value }) => stops.get(value)?.type !== STATION)) {
    problems.add('unknown_id', { file: 'stops.txt', column: 'parent_station', ...platform });
  }
  return stops;
}

/** Every route by its id, as a line. One of a kind that the app does not show has no `mode`. */
export async function readLines(archive, translate) {
  const lines = new Map();
  await archive.eachRow('routes.txt', ['route_id', 'route_type'], (row) => {
    const id = row.id('route_id');
    const type = row.integer('route_type', 0, 9999);
    const field = row.raw('route_short_name') ? 'route_short_name' : 'route_long_name';
    const { en, ar } = translate(field, id, row.name(field));
    // A spreadsheet drops the leading zeros of 009530.
    const colour = row
      .raw('route_color')
      .replace('#', '')
      .replace(/^\d+$/, (digits) => digits.padStart(6, '0'));
    const line = {
      id,
      name: en,
      name_ar: ar,
      mode: type < 100 ? MODES[type] : EXTENDED_MODES[Math.floor(type / 100)],
      colour: /^[\da-f]{6}$/i.test(colour) ? `#${colour.toUpperCase()}` : undefined,
    };
    row.keep(lines, id, line, 'route_id');
  });
  return lines;
}

/** The time zones of the feed's agencies that are not three hours ahead of UTC on a date. */
export async function otherTimeZones(archive, date) {
  const zones = new Set();
  await archive.eachRow('agency.txt', ['agency_timezone'], (row) => zones.add(row.id('agency_timezone', '')));
  function keepsQatarTime(timeZone) {
    try {
      return new Date(`${date}T09:00Z`).toLocaleString('en-GB', { timeZone, hour: 'numeric' }) === '12';
    } catch {
      return false;
    }
  }
  return [...zones].filter((zone) => zone && !keepsQatarTime(zone));
}
