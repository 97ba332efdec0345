import { compareText } from '../common/text.js';
import { DAYS } from './days.js';
import { DEGREE, FORMAT, headId } from './format.js';
import { writeNumbers, writeSteps } from './numbers.js';
import { writeTimes } from './times.js';

// Small parts keep each database write and each page of a sync short.
const STOPS_PER_PART = 500;
const CHARACTERS_PER_PART = 24_000;

const emptyWeek = () => DAYS.map(() => []);

function packStops(stops, indexOf) {
  const parts = [];
  for (let first = 0; first < stops.length; first += STOPS_PER_PART) {
    const some = stops.slice(first, first + STOPS_PER_PART);
    parts.push({
      ids: some.map(({ id }) => id),
      names: some.map(({ name }) => name),
      ...(some.some((stop) => stop.name_ar) && { names_ar: some.map((stop) => stop.name_ar ?? '') }),
      lats: writeSteps(some.map(({ lat }) => Math.round(lat * DEGREE))),
      lngs: writeSteps(some.map(({ lng }) => Math.round(lng * DEGREE))),
      stations: writeNumbers(some.map(({ station }) => (station ? indexOf.get(station) + 1 : 0))),
    });
  }
  return parts;
}

/** Trips that differ only in their times, gathered under what they share. */
function groupTrips(trips, lineIndex, stopIndex) {
  const groups = new Map();
  for (const { line, stops, arrivals, departures, starts, limits, signs, estimated } of trips) {
    const shared = {
      line: lineIndex.get(line),
      stops: writeSteps(stops.map((id) => stopIndex.get(id))),
      ...(limits?.some(Boolean) && { limits: writeNumbers(limits) }),
      ...(signs?.length > 0 && { signs }),
      ...(estimated && { estimated }),
    };
    const key = JSON.stringify(shared);
    if (!groups.has(key)) groups.set(key, { shared, profiles: new Map(), trips: emptyWeek() });
    const group = groups.get(key);

    const shape = writeNumbers(arrivals.concat(departures));
    if (!group.profiles.has(shape)) group.profiles.set(shape, { arrivals, departures, shape });
    const profile = group.profiles.get(shape);
    starts.forEach((ofDay, day) => ofDay.forEach((start) => group.trips[day].push({ start, profile })));
  }
  return [...groups.keys()].sort().map((key) => groups.get(key));
}

function staysAhead(first, second) {
  const gap = second.start - first.start;
  const keeps = (times) => first.profile[times].every((time, at) => time <= gap + second.profile[times][at]);
  return first.profile === second.profile || (keeps('arrivals') && keeps('departures'));
}

/**
 * Splits a group into lanes in which no trip overtakes another, and makes each a pattern. The search relies on the
 * first trip to leave being the first to arrive.
 */
function toPatterns({ shared, trips }) {
  const lanes = [];
  for (const day of DAYS.keys()) {
    const sorted = trips[day].sort((a, b) => a.start - b.start || compareText(a.profile.shape, b.profile.shape));
    sorted.forEach((trip, index) => {
      if (sorted[index - 1]?.start === trip.start && sorted[index - 1].profile === trip.profile) return;
      let lane = lanes.find(({ [day]: before }) => !before.length || staysAhead(before[before.length - 1], trip));
      if (!lane) lanes.push((lane = emptyWeek()));
      lane[day].push(trip);
    });
  }
  return lanes.map((lane) => ({ ...shared, times: writeTimes(lane) }));
}

/** A list as parts that each hold some of it under `key`. */
function inParts(key, list) {
  const parts = [];
  let size = Infinity;
  for (const entry of list) {
    if (size > CHARACTERS_PER_PART) {
      parts.push({ [key]: [] });
      size = 0;
    }
    parts[parts.length - 1][key].push(entry);
    size += JSON.stringify(entry).length;
  }
  return parts;
}

/** The latest time in a feed. After it, yesterday's trips need no search. */
function lastArrival(groups) {
  const later = (time, { start, profile: { arrivals } }) => Math.max(time, start + arrivals[arrivals.length - 1]);
  return groups.flatMap(({ trips }) => trips).reduce((time, trips) => trips.reduce(later, time), 0);
}

/**
 * A feed as the items of `/sync/transit`. The order of stops, lines and trips does not change the result.
 *
 *   stops   {id, name, name_ar?, lat, lng, station?}, where `station` is the id of the stop that groups platforms
 *   lines   {id, name, name_ar?, mode, colour?}
 *   trips   any iterable of {line, stops, arrivals, departures, starts, limits?, signs?, estimated?}:
 *           `arrivals` and `departures` are seconds after the start, and `starts` lists seconds for each day of the week.
 *           `signs` lists `[position, towards, towards_ar?]`; with none, or a blank one, it is the last stop.
 *   transfers  {from, to, seconds, fromLine?, toLine?}, of which the first that fits a change applies. `seconds` is
 *           the time that it takes, FORBIDDEN, or null for the usual walk.
 */
export function packFeed({ feed, stops, lines, trips, transfers = [], ...facts }) {
  const byId = (a, b) => compareText(a.id, b.id);
  const indexOf = (list) => new Map(list.map(({ id }, index) => [id, index]));
  // In order of latitude, the stops near a point are found with no index to build.
  const sortedStops = [...stops].sort((a, b) => a.lat - b.lat || byId(a, b));
  const sortedLines = [...lines].sort(byId);
  const stopIndex = indexOf(sortedStops);
  const lineIndex = indexOf(sortedLines);
  const groups = groupTrips(trips, lineIndex, stopIndex);
  const packTransfer = ({ from, to, seconds, fromLine, toLine }) => [
    stopIndex.get(from),
    stopIndex.get(to),
    seconds,
    lineIndex.get(fromLine) ?? null,
    lineIndex.get(toLine) ?? null,
  ];
  const parts = [
    ...packStops(sortedStops, stopIndex),
    ...inParts('patterns', groups.flatMap(toPatterns)),
    ...inParts('transfers', transfers.map(packTransfer)),
  ];

  return [
    {
      id: headId(feed),
      feed,
      format: FORMAT,
      ...facts,
      last_arrival: lastArrival(groups),
      stops: stops.length,
      parts: parts.length,
      lines: sortedLines,
    },
    ...parts.map((part, index) => ({ id: `${feed}/${index}`, feed, ...part })),
  ];
}
