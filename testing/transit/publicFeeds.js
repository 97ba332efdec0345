// Real feeds, which are not part of the project. They are looked for in ../shared/gtfs.
import fs from 'node:fs';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { parse } from 'csv-parse/sync';
import yauzl from 'yauzl';
import { addDays } from '#rules/common/dates.js';
import { DAYS } from '#rules/transit/days.js';

const pathOf = (name) => fileURLToPath(new URL(`../../../shared/gtfs/${name}.zip`, import.meta.url));

export const PUBLIC_FEEDS = [
  { name: 'spec-sample', week: '2007-06-10' },
  { name: 'kuopio', week: '2017-01-08', city: true },
  { name: 'sao-paulo', week: '2019-05-12', city: true },
].map((feed) => ({ ...feed, path: pathOf(feed.name) }));

export const hasPublicFeeds = PUBLIC_FEEDS.every(({ path }) => fs.existsSync(path));

/** Each file of a zip as a list of records. */
export async function tablesOf(path) {
  const zip = await promisify(yauzl.open)(path, { autoClose: false });
  const entries = [];
  await new Promise((resolve) => zip.on('entry', (entry) => entries.push(entry)).on('end', resolve));
  const tables = {};
  for (const entry of entries) {
    const content = await text(await promisify(zip.openReadStream).call(zip, entry));
    tables[entry.fileName.replace('.txt', '')] = parse(content, { columns: true, relax_column_count: true });
  }
  zip.close();
  return tables;
}

const seconds = (time) => time.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);

function byTrip(rows = []) {
  const groups = new Map();
  for (const row of rows) groups.set(row.trip_id, [...(groups.get(row.trip_id) ?? []), row]);
  return groups;
}

function runs({ calendar, calendar_dates: exceptions = [] }, id, date, column) {
  const day = date.replaceAll('-', '');
  const exception = exceptions.find((row) => row.service_id === id && row.date === day);
  if (exception) return exception.exception_type === '1';
  return calendar.some(
    (row) => row.service_id === id && row[column] === '1' && row.start_date <= day && day <= row.end_date,
  );
}

/** A feed as the exhaustive search takes it, read apart from the importer. */
export function plainNetwork(tables, week) {
  const toMetre = (degrees) => Math.round(degrees * 1e5) / 1e5;
  const stops = new Map(
    tables.stops.map((row) => [
      row.stop_id,
      { id: row.stop_id, lat: toMetre(row.stop_lat), lng: toMetre(row.stop_lon) },
    ]),
  );
  const [times, frequencies] = [byTrip(tables.stop_times), byTrip(tables.frequencies)];

  const trips = tables.trips.flatMap(({ trip_id: id, route_id: line, service_id: service }) => {
    const days = DAYS.filter((day, at) => runs(tables, service, addDays(week, at), day));
    if (!days.length) return [];
    const rows = times.get(id).sort((a, b) => a.stop_sequence - b.stop_sequence);
    const shifts = frequencies.has(id) ? [] : [0];
    for (const row of frequencies.get(id) ?? []) {
      for (let start = seconds(row.start_time); start < seconds(row.end_time); start += Number(row.headway_secs)) {
        shifts.push(start - seconds(rows[0].departure_time));
      }
    }
    const callsAfter = (shift) =>
      rows.map((row) => ({
        stop: stops.get(row.stop_id),
        arrival: seconds(row.arrival_time) + shift,
        departure: seconds(row.departure_time) + shift,
      }));
    return shifts.map((shift) => ({ line, days, calls: callsAfter(shift) }));
  });
  return { stops: [...new Set(trips.flatMap(({ calls }) => calls.map(({ stop }) => stop)))], trips };
}
