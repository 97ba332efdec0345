import { overLimit } from '#backend/utils/fileProblems.js';

const MOST_TRIPS = 2_000_000;

/** Every trip by its id, with its line, its service and any headways from frequencies.txt. */
export async function readTrips(archive, { lines, services }) {
  const trips = new Map();
  await archive.eachRow('trips.txt', ['route_id', 'service_id', 'trip_id'], (row) => {
    const trip = {
      id: row.id('trip_id'),
      line: row.reference('route_id', lines),
      service: row.reference('service_id', services),
      headsign: row.name('trip_headsign', ''),
    };
    const earlier = trips.get(trip.id);
    if (earlier && (earlier.line !== trip.line || earlier.service !== trip.service))
      row.report('repeated_id', 'trip_id');
    if (earlier) return;
    trips.set(trip.id, trip);
    if (trip.service && trip.line?.mode) trip.service.trips += 1;
  });
  return trips;
}

/** Gives each trip of frequencies.txt its `starts`. Unless its times are exact, it is `estimated`. */
export async function readFrequencies(archive, trips) {
  let count = trips.size;
  await archive.eachRow('frequencies.txt', ['trip_id', 'start_time', 'end_time', 'headway_secs'], (row) => {
    const trip = row.reference('trip_id', trips);
    const [start, end] = [row.time('start_time'), row.time('end_time')];
    const headway = row.integer('headway_secs', 1, 86_400);
    const exact = row.integer('exact_times', 0, 1, 0);
    if (end < start) row.report('time_goes_back', 'end_time');
    if (!trip || !headway) return;
    trip.starts ??= new Set();
    trip.estimated ||= !exact;
    for (let time = start; time < end; time += headway) {
      trip.starts.add(time);
      if ((count += 1) > MOST_TRIPS) throw overLimit(`${MOST_TRIPS.toLocaleString('en')} trips`);
    }
  });
}
