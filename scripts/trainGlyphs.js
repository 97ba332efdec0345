// Makes backend/services/passport/glyphs.bin from fonts alone: no picture of a passport goes into it.
// Needs Debian's fonts-ocr-b, fonts-dejavu-core and fonts-liberation. Usage: node scripts/trainGlyphs.js [samples]
import fs from 'node:fs';
import sharp from 'sharp';
import * as glyphs from '#backend/services/passport/glyphs.js';
import { brightnessAt, draw } from '#backend/services/passport/pixels.js';
import { seededRandom } from '#testing/passports/random.js';

const { LAYERS, NOTHING, PITCH, SYMBOLS, WINDOW } = glyphs;
const SAMPLES = Number(process.argv[2] ?? 2_000_000);
// Passports are printed in OCR-B. The others keep the network from learning one cut of it too well.
const FONTS = ['OCR B', 'DejaVu Sans Mono', 'Liberation Mono'];
const STROKES = [0, 0, 2, 4, 6];
const BLURS = [0.3, 1.2, 1.8, 2.4, 3, 3.6, 4.4];
/** Symbols are drawn with this many pixels to the pitch, in a square of twice that. */
const DRAWN = 32;
const { between, oneOf, chance } = seededRandom(1);

/** Symbols that look like no symbol when turned over. */
const ONE_WAY_UP = [...'12347ACDEFGJKLPRTUVY<'].map((symbol) => SYMBOLS.indexOf(symbol));

async function drawSymbol(font, symbol, stroke) {
  // The other fonts mark their zero, and their letter O has the shape of OCR-B's zero.
  if (font !== FONTS[0] && symbol === 'O') font = FONTS[0];
  if (font !== FONTS[0] && symbol === '0') symbol = 'O';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300"><text x="100" y="200" font-size="100"
    font-family="${font}" stroke="black" stroke-width="${stroke}">&#${symbol.charCodeAt(0)};</text></svg>`;
  const { data, info } = await sharp(Buffer.from(svg)).trim().png().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** For each weight of stroke and each blur, every symbol's ink, centred, with a digit as tall as the pitch. */
async function drawFont(font) {
  const cuts = [];
  for (const stroke of STROKES) {
    const drawn = await Promise.all([...SYMBOLS].map((symbol) => drawSymbol(font, symbol, stroke)));
    const squares = drawn.map(async ({ data, width, height }) => {
      const side = Math.max(2 * drawn[8].height, width, height);
      const square = sharp({ create: { width: side, height: side, channels: 3, background: 'white' } });
      return square
        .composite([{ input: data }])
        .png()
        .toBuffer();
    });
    for (const blur of BLURS) {
      const inks = squares.map(async (square) => {
        const small = sharp(await square).resize(2 * DRAWN, 2 * DRAWN);
        const data = await small.blur(blur).extractChannel(0).raw().toBuffer();
        return { data: Float32Array.from(data, (value) => 1 - value / 255), width: 2 * DRAWN, height: 2 * DRAWN };
      });
      cuts.push(await Promise.all(inks));
    }
  }
  return cuts;
}

const noise = (width, height) => draw(width, height, () => between(-1, 1) + between(-1, 1));
const GRAIN = noise(256, 256);

/** Noise whose specks are about `size` pixels wide. */
function grain(size, strength) {
  const [left, top] = [between(0, 220), between(0, 220)];
  return (x, y) => strength * brightnessAt(GRAIN, left + x / size, top + y / size);
}

/** A symbol between two others, as a poor photograph shows it; or a window that is off centre, turned over or blank. */
function sample(fonts) {
  const inks = oneOf(chance(0.8) ? fonts[0] : oneOf(fonts));
  const anySymbol = () =>
    chance(0.12) ? SYMBOLS.indexOf(oneOf('<<<00O')) : Math.floor(between(0, chance(0.2) ? 10 : NOTHING));
  const [before, after] = [0, 1].map(() => (chance(0.08) ? null : inks[anySymbol()]));
  const fault = chance(0.25) ? oneOf(['aside', 'aside', 'aside', 'above', 'blank', 'turned', 'turned']) : null;
  const symbol = fault === 'turned' ? oneOf([NOTHING - 1, oneOf(ONE_WAY_UP), oneOf(ONE_WAY_UP)]) : anySymbol();
  const sign = oneOf([-1, 1]);
  const left = (WINDOW.width - 1) / 2 + PITCH * (fault === 'aside' ? sign * between(0.27, 0.5) : between(-0.12, 0.12));
  const top = (WINDOW.height - 1) / 2 + PITCH * (fault === 'above' ? sign * between(0.4, 0.9) : between(-0.12, 0.12));
  const size = (between(0.86, 1.14) * DRAWN) / PITCH;
  const [wide, tall] = [size * between(0.88, 1.14), size * between(0.88, 1.12)];
  const [shear, turn] = [between(-0.1, 0.1) + between(-0.1, 0.1), between(-0.04, 0.04)];
  const pitch = PITCH * between(0.92, 1.08);
  const [warpX, warpY] = [grain(7, between(0, 0.7)), grain(7, between(0, 0.7))];
  const [fine, coarse] = [grain(between(1, 2.5), between(0, 0.3) ** 2 * 1.2), grain(between(3, 9), between(0, 0.1))];
  const wear = grain(between(2, 5), between(0, 0.3));
  const [slopeX, slopeY] = [between(-0.008, 0.008), between(-0.008, 0.008)];
  // Thin print, and a camera's sharpening, both bend the scale of greys.
  const bend = between(-0.9, 0.7);
  const { data } = draw(WINDOW.width, WINDOW.height, (x, y) => {
    const v = y - top + turn * (x - left) + warpY(x, y);
    const u = x - left + shear * v + warpX(x, y);
    const inkOf = (ink, offset) =>
      ink ? brightnessAt(ink, DRAWN - 0.5 + (u - offset) * wide, DRAWN - 0.5 + v * tall) : 0;
    const own = fault === 'blank' ? 0 : inkOf(inks[symbol], 0);
    const ink = Math.min(1, own + (u < 0 ? inkOf(before, -pitch) : inkOf(after, pitch)));
    return slopeX * x + slopeY * y + fine(x, y) + coarse(x, y) - (ink + bend * ink * (1 - ink)) * (1 + wear(x, y));
  });
  return { input: glyphs.asInput(fault === 'turned' ? data.reverse() : data), label: fault ? NOTHING : symbol };
}

function addScaled(target, start, values, scale) {
  for (let i = 0; i < values.length; i++) target[start + i] += scale * values[i];
}

/** One step of gradient descent on the cross-entropy. Returns whether the network was right before it. */
function learn(weights, { input, label }, rate) {
  const { hidden, odds } = glyphs.classify(weights, input);
  if (odds[label] > 0.995) return true;
  const blame = new Float32Array(hidden.length);
  odds.forEach((probability, output) => {
    const error = probability - (output === label ? 1 : 0);
    if (Math.abs(error) < 1e-4) return;
    const start = output * hidden.length;
    addScaled(blame, 0, weights[1].subarray(start, start + hidden.length), error);
    addScaled(weights[1], start, hidden, -rate * error);
  });
  for (let unit = 0; unit < LAYERS[0].outputs; unit++) {
    if (hidden[unit] > 0) addScaled(weights[0], unit * input.length, input, -rate * blame[unit]);
  }
  return odds[label] > 0.5;
}

const fonts = await Promise.all(FONTS.map(drawFont));
const weights = LAYERS.map(({ inputs, outputs }) =>
  Float32Array.from({ length: inputs * outputs }, () => between(-1.5, 1.5) / Math.sqrt(inputs)),
);
let right = 0;
for (let seen = 1; seen <= SAMPLES; seen++) {
  right += learn(weights, sample(fonts), 0.004 * (1 - seen / SAMPLES));
  if (seen % 50_000) continue;
  console.log(`${seen} samples: ${(right / 500).toFixed(1)}% right`);
  right = 0;
  const all = weights.flatMap((layer) => [...layer]);
  fs.writeFileSync(
    glyphs.WEIGHTS_FILE,
    Int16Array.from(all, (weight) => Math.round(weight / glyphs.WEIGHT_STEP)),
  );
}
