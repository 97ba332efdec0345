import { distanceKm } from '../common/geo.js';
import { compareText, inLanguage } from '../common/text.js';
import { createMatcher } from '../search/matcher.js';
import { callsAt } from './timetable.js';

export const MODES = ['metro', 'tram', 'bus'];

const MODE_WORDS = {
  metro: 'metro station subway underground train محطة مترو قطار',
  tram: 'tram stop station محطة ترام',
  bus: 'bus stop station محطة موقف حافلة باص',
};
// Districts and streets are named after airports too.
const AIRPORT_NAMES = ['Airport', 'المطار'];

const byMode = (a, b) => MODES.indexOf(a.mode) - MODES.indexOf(b.mode);

/** The lines that call at a stop or a station, metro first. */
export const linesAt = (stop) =>
  [...new Set(callsAt(stop).map(([{ line }]) => line))].sort((a, b) => byMode(a, b) || compareText(a.name, b.name));

/** A search of every station, and every stop that is not part of one, as `{stop, lines, mode}`. */
const matcherOf = (timetable) =>
  (timetable.matchStations ??= createMatcher(
    timetable.stops
      .filter((stop) => !stop.station)
      .map((stop) => ({ stop, lines: linesAt(stop) }))
      .filter(({ lines }) => lines.length)
      .map(({ stop, lines }) => ({ stop, lines, mode: lines[0].mode })),
    ({ stop }) => [stop.name, stop.name_ar, ...(/international airport/i.test(stop.name) ? AIRPORT_NAMES : [])],
    ({ lines }) => lines.map(({ mode }) => MODE_WORDS[mode]),
  ));

/** `[{stop, lines, mode, rank, km}]`: the best matches first, then the nearest to `near`, or else by mode and name. */
export function listStations(timetable, { query = '', mode, near, language = 'en', limit }) {
  return matcherOf(timetable)(query)
    .flatMap((stations, rank) =>
      stations
        .filter(({ lines }) => !mode || lines.some((line) => line.mode === mode))
        .map(({ stop, lines, mode: main }) =>
          near
            ? { stop, lines, mode: main, rank, km: distanceKm(near, stop) }
            : { stop, lines, mode: main, rank, name: inLanguage(stop, 'name', language) },
        )
        .sort((a, b) => (near ? a.km - b.km : byMode(a, b) || compareText(a.name, b.name))),
    )
    .slice(0, limit);
}

/** `[{line, points}]` for the lines that call at some stops. A path that another of its line covers is left out. */
export function pathsThrough(stops) {
  const patterns = new Set(stops.flatMap((stop) => callsAt(stop).map(([pattern]) => pattern)));
  const drawn = new Set();
  const paths = [];
  for (const { line, stops: points } of [...patterns].sort((a, b) => b.stops.length - a.stops.length)) {
    const runs = points.slice(1).map(({ index }, at) => `${[index, points[at].index].sort()} ${line.id}`);
    if (runs.every((run) => drawn.has(run))) continue;
    runs.forEach((run) => drawn.add(run));
    paths.push({ line, points: points.map(({ lat, lng }) => ({ lat, lng })) });
  }
  return paths;
}
