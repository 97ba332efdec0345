// Reads the two machine-readable lines from a picture. This is what the pool's workers run.
import sharp from 'sharp';
import { decodeNames, decodeNumbers } from './decode.js';
import { findLines } from './findLines.js';
import { LAYOUTS, readLine } from './readLine.js';
import { LINE_LENGTH, straighten, trackOf, turnedOver } from './straighten.js';

// libvips would keep recent pictures, which are passports, in memory.
sharp.cache(false);

const [SHORTEST_SIDE, LONGEST_SIDE] = [16, 2400];
/** Each search for lines: the picture's longer side, and how much darker than its surroundings ink must be. */
const SEARCHES = [
  { side: 1100, strictness: 0.3 },
  { side: 1800, strictness: 0.3 },
  { side: 1100, strictness: 1 },
  { side: 700, strictness: 0.3 },
  { side: 2400, strictness: 0.8 },
];
const ROWS_A_SEARCH = 4;
const STRETCHES = [0.85, 1.2];
/** No search starts once a line has been in doubt this often, or after this long, so that no picture holds a worker. */
const MOST_LOOKS = 3;
const PATIENCE_MS = 8000;
/** Print that fits a layout worse than this is no machine-readable line. */
const LEAST_FIT = -1.2;
/** With fewer pixels to a symbol than this, or a darker line, a failure is put down to distance or to light. */
const ENOUGH = { pitch: 8, brightness: 60 };

/** Upright, in each pixel's brightest colour: the lines' black ink stays dark, and coloured security print fades. */
async function openPicture(bytes) {
  const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const grey = new Uint8Array(info.width * info.height);
  for (let at = 0; at < grey.length; at++) grey[at] = Math.max(data[3 * at], data[3 * at + 1], data[3 * at + 2]);
  return { data: grey, width: info.width, height: info.height };
}

const asSharp = ({ data, width, height }) => sharp(data, { raw: { width, height, channels: 1 } }).toColourspace('b-w');

async function resized(picture, side) {
  const { data, info } = await asSharp(picture)
    .resize(side, side, { fit: 'inside' })
    .blur(0.7)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Rows in the picture's own pixels. */
async function search(picture, { side, strictness }) {
  const scale = Math.max(picture.width, picture.height) / side;
  const back = (value) => (value + 0.5) * scale - 0.5;
  return findLines(await resized(picture, side), strictness).map(({ points, height }) => ({
    points: points.map(({ x, y }) => ({ x: back(x), y: back(y) })),
    height: height * scale,
  }));
}

const bestFit = (lines) => lines.reduce((best, line) => (line.fit > best.fit ? line : best), { fit: -Infinity });

/** A page that is seen at a slant has taller or flatter print, which is tried where the usual shape leaves doubt. */
function readNumbers(picture, line) {
  const numbers = decodeNumbers(line.cells());
  if (numbers) return { ...line, numbers };
  const other = bestFit(STRETCHES.map((stretch) => readLine(picture, { ...line.track, stretch }, LAYOUTS.numbers)));
  return { ...other, numbers: other.fit > LEAST_FIT ? decodeNumbers(other.cells()) : undefined };
}

/** The line above `numbers`: a row that was found there, or else whatever lies at the usual distances. */
function readNames(picture, numbers, rows) {
  const { track, ends } = numbers;
  const above = (point) => -track.place(point).across / track.pitch;
  const found = rows
    .filter(({ points }) => [points[0], points.at(-1)].every((point) => above(point) > 1.1 && above(point) < 4))
    .slice(0, ROWS_A_SEARCH)
    .map(({ points, height }) => {
      const forwards = track.place(points[0]).along < track.place(points.at(-1)).along;
      const own = trackOf(picture, { points: forwards ? points : points.toReversed(), height });
      return {
        ...readLine(picture, { ...own, stretch: track.stretch }, LAYOUTS.names),
        gap: Math.max(above(points[0]), above(points.at(-1))),
      };
    });
  if (bestFit(found).fit > LEAST_FIT / 2) return bestFit(found);
  const guessed = [1.5, 1.7, 1.9, 2.1, 2.3, 2.5, 2.7, 2.9].map((gap) => {
    const pointAt = (along, across) => track.pointAt(along, across - gap * track.pitch);
    const beside = { ...track, pointAt, from: ends[0] - 2 * track.pitch, to: ends[1] + 2 * track.pitch };
    return { ...readLine(picture, beside, LAYOUTS.names), gap };
  });
  return bestFit([...found, ...guessed]);
}

/** Both lines, level, as a JPEG for the visitor to check the names against. */
function crop(picture, { track, ends }, gap) {
  const span = { ...track, from: ends[0] - 1.5 * track.pitch, to: ends[1] + 1.5 * track.pitch };
  const { data, ...size } = straighten(picture, span, -gap - 1.2, 1.2, 1.5);
  return asSharp({ data: Uint8Array.from(data), ...size })
    .normalise()
    .jpeg({ quality: 70 })
    .toBuffer();
}

/** Why a line that was found could not be read. */
function adviceFor(picture, { track, ends }) {
  const points = [ends[0] - track.pitch / 2, ends[1] + track.pitch / 2].map((along) => track.pointAt(along, 0));
  if (points.some(([x, y]) => x < 0 || y < 0 || x > picture.width || y > picture.height)) return 'lines_cut_off';
  if ((ends[1] - ends[0]) / LINE_LENGTH < ENOUGH.pitch) return 'lines_too_small';
  const { data } = straighten(picture, { ...track, from: ends[0], to: ends[1] }, -1, 1);
  return data.reduce((sum, value) => sum + value) / data.length < ENOUGH.brightness
    ? 'lines_too_dark'
    : 'lines_unclear';
}

/** Resolves to `{names, numbers, crop}`, the lines' text and picture, with no `names` if unreadable; or to `{refusal}`. */
export default async function readPicture(bytes) {
  const picture = await openPicture(bytes).catch(() => undefined);
  if (!picture) return { refusal: 'unreadable_photo' };
  if (Math.min(picture.width, picture.height) < SHORTEST_SIDE) return { refusal: 'no_passport_found' };
  const seen = [];
  const deadline = performance.now() + PATIENCE_MS;
  for (const settings of SEARCHES) {
    if (seen.length >= MOST_LOOKS || performance.now() > deadline) break;
    const rows = await search(picture, settings);
    for (const row of rows.slice(0, ROWS_A_SEARCH)) {
      const track = trackOf(picture, row);
      const line = bestFit([track, turnedOver(track)].map((each) => readLine(picture, each, LAYOUTS.numbers)));
      if (line.fit < LEAST_FIT) continue;
      seen.push(line);
      const { numbers, ...clearest } = readNumbers(picture, line);
      if (!numbers) continue;
      const first = readNames(picture, clearest, rows);
      const names = first.fit > LEAST_FIT ? decodeNames(first.cells()) : undefined;
      return { names, numbers, crop: await crop(picture, clearest, names ? first.gap : 2.5) };
    }
  }
  return { refusal: seen.length ? adviceFor(picture, bestFit(seen)) : 'no_passport_found' };
}
