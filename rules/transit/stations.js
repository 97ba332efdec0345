import { distanceKm } from '../common/geo.js';
import { compareText, inLanguage, searchWords } from '../common/text.js';
import { callsAt } from './timetable.js';

export const MODES = ['metro', 'tram', 'bus'];

const byMode = (a, b) => MODES.indexOf(a.mode) - MODES.indexOf(b.mode);

/** The lines that call at a stop or a station, metro first. */
export const linesAt = (stop) =>
  [...new Set(callsAt(stop).map(([{ line }]) => line))].sort((a, b) => byMode(a, b) || compareText(a.name, b.name));

/** Every station, and every stop that is not part of one, as `{stop, lines, mode}`. */
const stationsOf = (timetable) =>
  (timetable.stations ??= timetable.stops
    .filter((stop) => !stop.station)
    .map((stop) => ({ stop, lines: linesAt(stop) }))
    .filter(({ lines }) => lines.length)
    .map(({ stop, lines }) => ({ stop, lines, mode: lines[0].mode, words: null })));

/** Each word follows a space, and again with the Arabic article, so that a search is one `includes` for each word typed. */
function wordsOf(station) {
  const { name, name_ar: arabic } = station.stop;
  return (station.words ??= searchWords(`${name} ${arabic ?? ''}`)
    .map((word) => ` ${word} ال${word}`)
    .join(''));
}

/** `[{stop, lines, mode, km}]`: nearest first with `near`, and otherwise by mode and then by name. */
export function listStations(timetable, { query = '', mode, near, language = 'en', limit }) {
  const wanted = searchWords(query).map((word) => ` ${word}`);
  return stationsOf(timetable)
    .filter(({ lines }) => !mode || lines.some((line) => line.mode === mode))
    .filter((station) => wanted.every((word) => wordsOf(station).includes(word)))
    .map(({ stop, lines, mode: main }) =>
      near
        ? { stop, lines, mode: main, km: distanceKm(near, stop) }
        : { stop, lines, mode: main, name: inLanguage(stop, 'name', language) },
    )
    .sort((a, b) => (near ? a.km - b.km : byMode(a, b) || compareText(a.name, b.name)))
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
