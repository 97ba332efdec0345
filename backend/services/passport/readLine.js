// Slides the glyph network along a track, and finds the 44 evenly spaced places that best fit a line's layout.
import { kept } from '#rules/common/groups.js';
import { asInput, classify, loadWeights, NOTHING, PITCH, SYMBOLS, WINDOW } from './glyphs.js';
import { LINE_LENGTH, straighten } from './straighten.js';

const weights = loadWeights();
const STRIDE = 2;
/** Strides from one symbol to the next, and what each costs. */
const GAPS = [
  { gap: 7, cost: 0 },
  { gap: 6, cost: 0.4 },
  { gap: 8, cost: 0.4 },
  { gap: 5, cost: 4 },
  { gap: 9, cost: 4 },
];
/** Rows to spare above and below the window. */
const SPARE = 1;
const NUDGES = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => [x, y]));

const KINDS = { 9: /\d/, d: /[\d<]/, a: /[A-Z<]/, A: /[A-Z]/, x: /./, P: /P/, s: /[FMX<]/ };
const symbolsOf = kept(
  (kind) => [...SYMBOLS].flatMap((symbol, at) => (KINDS[kind].test(symbol) ? [at] : [])),
  new Map(),
);
const layout = (kinds) => [...kinds].map((kind) => symbolsOf(kind));

/** The symbols that each place may hold (ICAO Doc 9303, part 4). */
export const LAYOUTS = {
  names: layout(`Pa${'A'.padEnd(42, 'a')}`),
  numbers: layout(`xxxxxxxxx9Aaadddddd9s9999999${'x'.repeat(14)}d9`),
};

function oddsAt(strip, left, top) {
  const pixels = new Float32Array(WINDOW.width * WINDOW.height);
  for (let y = 0; y < WINDOW.height; y++) {
    const start = (top + y) * strip.width + left;
    pixels.set(strip.data.subarray(start, start + WINDOW.width), y * WINDOW.width);
  }
  return classify(weights, asInput(pixels)).odds;
}

/** Viterbi's search: the stop for each place of the line, and the mean log-probability of the best symbols there. */
function bestStops(stops, allowed) {
  const fitsOf = kept(
    (kind) => stops.map((odds) => Math.log(0.003 + kind.reduce((most, symbol) => Math.max(most, odds[symbol]), 0))),
    new Map(),
  );
  let scores = fitsOf(allowed[0]);
  const gapsBefore = allowed.slice(1).map((kind) => {
    const gaps = new Uint8Array(stops.length);
    scores = fitsOf(kind).map((fit, stop) => {
      let best = -Infinity;
      for (const { gap, cost } of GAPS) {
        if (stop < gap || scores[stop - gap] - cost <= best) continue;
        best = scores[stop - gap] - cost;
        gaps[stop] = gap;
      }
      return best + fit;
    });
    return gaps;
  });
  const best = Math.max(...scores);
  const found = [scores.indexOf(best)];
  for (const gaps of gapsBefore.reverse()) found.unshift(found[0] - gaps[found[0]]);
  return { found, fit: best / LINE_LENGTH };
}

/** Nine looks around a place, each counting for as much as it is centred on a symbol. */
function lookClosely(strip, left) {
  const mean = new Float64Array(NOTHING + 1);
  let total = 0;
  for (const [x, y] of NUDGES) {
    const odds = oddsAt(strip, left + x, SPARE + y);
    const weight = 1.02 - odds[NOTHING];
    odds.forEach((probability, symbol) => (mean[symbol] += weight * probability));
    total += weight;
  }
  return mean.map((probability) => probability / total);
}

/**
 * `fit` is near 0 for a clear line of this layout, and about -2 for other print. `cells()` gives each place's odds, and
 * `ends` the line's first and last place along the track. A track's `stretch` is how much taller than usual its print is.
 */
export function readLine(picture, track, allowed) {
  const { stretch = 1 } = track;
  const pointAt = (along, across) => track.pointAt(along, across * stretch);
  const half = (WINDOW.height / 2 + SPARE) / PITCH;
  const strip = straighten(picture, { ...track, pointAt }, -half, half);
  const leftOf = (stop) => 1 + stop * STRIDE;
  const stops = Array.from({ length: (strip.width - WINDOW.width - 2) / STRIDE }, (_, stop) =>
    oddsAt(strip, leftOf(stop), SPARE),
  );
  const { found, fit } = bestStops(stops, allowed);
  const along = (stop) => track.from + ((leftOf(stop) + WINDOW.width / 2) * track.pitch) / PITCH;
  return {
    track,
    fit,
    ends: [along(found[0]), along(found.at(-1))],
    cells: () => found.map((stop) => lookClosely(strip, leftOf(stop))),
  };
}
