// Tells which of the 37 machine-readable symbols a small window of a straightened line shows. The network has one
// hidden layer; scripts/trainGlyphs.js makes its weights, glyphs.bin, from fonts alone.
import fs from 'node:fs';

/** A symbol's index is its value in a check digit, and the filler's is 0. */
export const SYMBOLS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ<';
/** The class of a window that is not centred on an upright symbol. */
export const NOTHING = SYMBOLS.length;
/** Pixels from one symbol to the next in a straightened line. */
export const PITCH = 14;
export const WINDOW = { width: 16, height: 22 };
/** Each layer's inputs end with a constant 1, whose weight is the bias. */
export const LAYERS = [
  { inputs: WINDOW.width * WINDOW.height + 1, outputs: 224 },
  { inputs: 224 + 1, outputs: NOTHING + 1 },
];
export const WEIGHTS_FILE = new URL('glyphs.bin', import.meta.url);
/** Weights are stored as 16-bit integers, in these steps. */
export const WEIGHT_STEP = 2 ** -12;

export function loadWeights() {
  const stored = new Int16Array(new Uint8Array(fs.readFileSync(WEIGHTS_FILE)).buffer);
  const all = Float32Array.from(stored, (weight) => weight * WEIGHT_STEP);
  const split = LAYERS[0].inputs * LAYERS[0].outputs;
  return [all.subarray(0, split), all.subarray(split)];
}

/** Brings the pixels to mean 0 and deviation 1, so that light and contrast do not matter, and appends the constant. */
export function asInput(pixels) {
  let [sum, squares] = [0, 0];
  for (let i = 0; i < pixels.length; i++) {
    sum += pixels[i];
    squares += pixels[i] ** 2;
  }
  const mean = sum / pixels.length;
  const deviation = Math.sqrt(Math.max(squares / pixels.length - mean ** 2, 1e-6));
  const input = new Float32Array(pixels.length + 1).fill(1);
  for (let i = 0; i < pixels.length; i++) input[i] = (mean - pixels[i]) / deviation;
  return input;
}

function multiply(weights, input, { inputs, outputs }) {
  const result = new Float32Array(outputs + 1).fill(1);
  // Two rows at a time, since reading the input takes as long as the arithmetic.
  for (let row = 0; row < outputs; row += 2) {
    let first = 0;
    let second = 0;
    for (let i = 0, at = row * inputs; i < inputs; i++, at++) {
      first += weights[at] * input[i];
      second += weights[at + inputs] * input[i];
    }
    result[row] = first;
    result[row + 1] = second;
  }
  return result;
}

/** `odds` has the probability of each symbol, and of NOTHING. */
export function classify(weights, input) {
  const hidden = multiply(weights[0], input, LAYERS[0]);
  for (let i = 0; i < hidden.length; i++) if (hidden[i] < 0) hidden[i] = 0;
  const odds = multiply(weights[1], hidden, LAYERS[1]).subarray(0, -1);
  let [most, total] = [-Infinity, 0];
  for (let i = 0; i < odds.length; i++) most = Math.max(most, odds[i]);
  for (let i = 0; i < odds.length; i++) total += odds[i] = Math.exp(odds[i] - most);
  for (let i = 0; i < odds.length; i++) odds[i] /= total;
  return { hidden, odds };
}
