import { compareText } from '../common/text.js';
import { DEGREE, FORMAT, NO_ALIGHTING, NO_BOARDING } from './format.js';
import { readNumbers, readSteps } from './numbers.js';
import { readTimes } from './times.js';

/** Files a stop or a line under its own id, or under `feed:id` where an earlier feed has taken that. */
function register(byId, feed, record) {
  if (byId.has(record.id)) record.id = `${feed}:${record.id}`;
  byId.set(record.id, record);
  return record;
}

function readStops(timetable, feed, parts) {
  const stops = [];
  for (const { ids, names, names_ar: arabic, ...part } of parts) {
    const lats = readSteps(part.lats);
    const lngs = readSteps(part.lngs);
    for (let at = 0; at < ids.length; at += 1) {
      const stop = {
        id: ids[at],
        name: names[at],
        name_ar: arabic?.[at] || null,
        lat: lats[at] / DEGREE,
        lng: lngs[at] / DEGREE,
        index: timetable.stops.length,
        station: null,
        platforms: null,
        // Pairs, laid flat, of a pattern and this stop's position in it.
        calls: [],
        transfers: null,
        bays: null,
        interchange: null,
        changes: null,
      };
      stops.push(register(timetable.stopById, feed, stop));
      timetable.stops.push(stop);
    }
  }
  readNumbers(parts.map(({ stations }) => stations).join('')).forEach((number, at) => {
    if (!number) return;
    stops[at].station = stops[number - 1];
    (stops[number - 1].platforms ??= []).push(stops[at]);
  });
  return stops;
}

/**
 * Where the feed's transfers name a line at a stop, that line calls at a bay: a copy of the stop, in the same place and
 * under the same name. The search can then treat every change as one between two stops.
 */
function addBay(timetable, stop, line) {
  if (!line || stop.bays?.has(line)) return;
  const bay = {
    ...stop,
    index: timetable.stops.length,
    station: stop.station ?? stop,
    calls: [],
    bays: null,
    of: stop,
    line,
  };
  timetable.stops.push(bay);
  (stop.bays ??= new Map()).set(line, bay);
}

function readTransfer(timetable, [from, to, seconds, fromLine, toLine], lines, stops) {
  (stops[from].transfers ??= []).push({ to: stops[to], seconds, fromLine: lines[fromLine], toLine: lines[toLine] });
  addBay(timetable, stops[from], lines[fromLine]);
  addBay(timetable, stops[to], lines[toLine]);
}

export const withBays = (stop) => (stop.bays ? [stop, ...stop.bays.values()] : [stop]);

function readPattern(timetable, packed, head, lines, stops) {
  const indexes = readSteps(packed.stops);
  const pattern = {
    index: timetable.patterns.length,
    line: lines[packed.line],
    stops: [],
    indexes,
    limits: packed.limits ? readNumbers(packed.limits) : null,
    signs: packed.signs ?? [],
    estimated: Boolean(head.estimated || packed.estimated),
    times: packed.times,
    trips: null,
  };
  for (let position = 0; position < indexes.length; position += 1) {
    let stop = stops[indexes[position]];
    if (stop.bays) stop = stop.bays.get(pattern.line) ?? stop;
    indexes[position] = stop.index;
    pattern.stops.push(stop);
    stop.calls.push(pattern, position);
  }
  timetable.patterns.push(pattern);
}

/** A timetable from the items of `/sync/transit`, in any order. A feed that lacks a part is left out. */
export function loadTimetable(items) {
  const timetable = { feeds: [], stops: [], patterns: [], stopById: new Map(), lineById: new Map(), lastArrival: 0 };
  const itemById = new Map(items.map((item) => [item.id, item]));
  const heads = items
    .filter(({ format }) => format === FORMAT)
    .sort((a, b) => Boolean(a.estimated) - Boolean(b.estimated) || compareText(a.feed, b.feed));

  for (const head of heads) {
    const { feed, suspended = [] } = head;
    const parts = Array.from({ length: head.parts }, (_, index) => itemById.get(`${feed}/${index}`));
    if (!parts.every(Boolean)) continue;
    const lines = head.lines.map((line) =>
      register(timetable.lineById, feed, { ...line, suspended: suspended.includes(line.id) }),
    );
    const stopParts = parts.filter((part) => part.ids);
    const stops = readStops(timetable, feed, stopParts);
    const transfers = parts.flatMap((part) => part.transfers ?? []);
    for (const packed of transfers) readTransfer(timetable, packed, lines, stops);
    for (const { patterns = [] } of parts)
      for (const packed of patterns) readPattern(timetable, packed, head, lines, stops);
    timetable.lastArrival = Math.max(timetable.lastArrival, head.last_arrival ?? Infinity);
    timetable.feeds.push({ name: feed, stops: transfers.length ? stops.flatMap(withBays) : stops });
  }
  return timetable;
}

/** A pattern's trips on a day of the week. Its times are unpacked when they are first wanted. */
export const tripsOf = (pattern, day) => (pattern.trips ??= readTimes(pattern.times, pattern.stops.length))[day];

export const canBoard = ({ line, stops, limits }, position) =>
  !line.suspended && position < stops.length - 1 && !(limits && limits[position] & NO_BOARDING);

export const canAlight = ({ line, limits }, position) =>
  !line.suspended && position > 0 && !(limits && limits[position] & NO_ALIGHTING);

/** The index of the first trip that leaves a position at `time` or later, or the number of trips. */
export function firstLeaving(trips, position, time) {
  let low = 0;
  for (let high = trips.length; low < high;) {
    const middle = (low + high) >> 1;
    const trip = trips[middle];
    if (trip.start + trip.profile.departures[position] < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** What a passenger calls a stop: a platform goes by its station's name. */
export function describeStop(stop) {
  const { id, name, name_ar } = stop.station ?? stop;
  return { id, name, name_ar, lat: stop.lat, lng: stop.lng };
}

/** Where a pattern says it is going, at one of its stops. */
export function destinationOf({ signs, stops }, position) {
  const [, towards, arabic = null] = signs.filter(([from]) => from <= position).pop() ?? [];
  if (towards) return { towards, towards_ar: arabic };
  const last = describeStop(stops[stops.length - 1]);
  return { towards: last.name, towards_ar: last.name_ar };
}

/** `[pattern, position]` for each call at a stop, or at any platform of a station. */
export function callsAt(stop) {
  const found = [];
  for (const { calls } of (stop.platforms ?? [stop]).flatMap(withBays)) {
    for (let at = 0; at < calls.length; at += 2) found.push([calls[at], calls[at + 1]]);
  }
  return found;
}
