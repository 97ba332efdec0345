import { distanceKm } from '#rules/common/geo.js';
import { NO_ALIGHTING, NO_BOARDING } from '#rules/transit/format.js';
import { PLATFORM } from './network.js';

const BLANK = -1;
const NOT_ALLOWED = 1;
// GTFS-Flex: a call that is booked has an area in place of a stop, or a window in place of a time.
const ON_DEMAND_COLUMNS = ['location_id', 'location_group_id', 'start_pickup_drop_off_window'];
const FIELDS = 7;
const ROWS_PER_BLOCK = 16_384;

/**
 * Holds the rows until all are read, since they may come in any order. There may be millions, so each is a few numbers
 * in a typed array, the last of which points to its trip's previous row.
 */
function createStore(stopList) {
  const blocks = [];
  let count = 0;
  return {
    add(trip, values) {
      if (count % ROWS_PER_BLOCK === 0) blocks.push(new Int32Array(ROWS_PER_BLOCK * FIELDS));
      values.push(trip.lastCall ?? BLANK);
      blocks.at(-1).set(values, (count % ROWS_PER_BLOCK) * FIELDS);
      trip.lastCall = count++;
    },
    callsOf(trip) {
      const calls = [];
      for (let index = trip.lastCall ?? BLANK; index !== BLANK;) {
        const block = blocks[Math.floor(index / ROWS_PER_BLOCK)];
        let at = (index % ROWS_PER_BLOCK) * FIELDS;
        calls.push({
          row: block[at++],
          sequence: block[at++],
          stop: stopList[block[at++]],
          arrival: block[at++],
          departure: block[at++],
          marks: block[at++],
        });
        index = block[at];
      }
      return calls.reverse().sort((a, b) => a.sequence - b.sequence);
    },
  };
}

/**
 * Reads stop_times.txt, checking every row and keeping those of trips that run. Marks trips `onDemand`.
 * Returns `callsOf(trip)`.
 */
export async function readStopTimes(archive, { trips, stops }) {
  const stopList = [...stops.values()];
  const stopIndex = new Map(stopList.map(({ id }, index) => [id, index]));
  const signIndex = new Map([['', 0]]);
  const store = createStore(stopList);

  const columns = ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'];
  await archive.eachRow('stop_times.txt', columns, (row) => {
    const trip = row.reference('trip_id', trips);
    if (ON_DEMAND_COLUMNS.some((column) => row.raw(column))) {
      if (trip) trip.onDemand = true;
      return;
    }
    const stop = row.reference('stop_id', stopIndex);
    if (stop !== undefined && stopList[stop].type !== PLATFORM) row.report('not_a_platform', 'stop_id');
    const sequence = row.integer('stop_sequence', 0, 2 ** 31 - 1);
    const [arrival, departure] = [row.time('arrival_time', BLANK), row.time('departure_time', BLANK)];
    const limits =
      (row.integer('pickup_type', 0, 3, 0) === NOT_ALLOWED ? NO_BOARDING : 0) |
      (row.integer('drop_off_type', 0, 3, 0) === NOT_ALLOWED ? NO_ALIGHTING : 0);
    if (!trip?.days.length) return;
    const sign = row.name('stop_headsign', '');
    if (!signIndex.has(sign)) signIndex.set(sign, signIndex.size);
    store.add(trip, [
      row.number,
      sequence,
      stop,
      arrival === BLANK ? departure : arrival,
      departure === BLANK ? arrival : departure,
      4 * signIndex.get(sign) + limits,
    ]);
  });

  const signs = [...signIndex.keys()];
  return (trip) => {
    const calls = store.callsOf(trip);
    for (const call of calls) {
      call.limits = call.marks & 3;
      call.sign = signs[call.marks >> 2];
    }
    return calls;
  };
}

/** Shares the time between two timed calls among the blank ones between them, by distance, to the second. */
function interpolate(calls) {
  const [first, last] = [calls[0], calls.at(-1)];
  let km = 0;
  // A metre more for each run keeps stops in one place from dividing by zero.
  const along = calls.map(({ stop }, index) => (km += index ? distanceKm(calls[index - 1].stop, stop) + 0.001 : 0));
  for (let index = 1; index < calls.length - 1; index += 1) {
    const time = Math.round(first.departure + ((last.arrival - first.departure) * along[index]) / km);
    calls[index].arrival = calls[index].departure = time;
  }
}

/** A trip's calls with every time filled in, or null after reporting what is wrong with them. */
export function timedCalls(rows, problems) {
  function wrong(code, { row }, column) {
    problems.add(code, { file: 'stop_times.txt', row, column });
    return null;
  }

  const calls = [];
  for (const call of rows) {
    const before = calls.at(-1);
    if (before?.sequence !== call.sequence) calls.push(call);
    else if (['stop', 'arrival', 'departure'].some((field) => before[field] !== call[field]))
      return wrong('repeated_id', call, 'stop_sequence');
  }
  if (calls.length < 2) return calls;
  const untimedEnd = [calls[0], calls.at(-1)].find(({ arrival }) => arrival === BLANK);
  if (untimedEnd) return wrong('no_end_time', untimedEnd, 'arrival_time');

  for (let index = 0, timed = 0; index < calls.length; index += 1) {
    const call = calls[index];
    if (call.arrival === BLANK) continue;
    if (call.departure < call.arrival) return wrong('time_goes_back', call, 'departure_time');
    if (index && call.arrival < calls[timed].departure) return wrong('time_goes_back', call, 'arrival_time');
    if (index > timed + 1) interpolate(calls.slice(timed, index + 1));
    timed = index;
  }
  return calls;
}
