import { ARRAYS, checksumOf, HEAD_WORDS, LAYOUT, MAGIC, VERSION, WIDE } from '#rules/streets/format.js';

const WIDEST = 2 ** 23 - 256;
const padded = (bytes) => Math.ceil(bytes / 8) * 8;

function partsOf(numbers, type) {
  if (type !== WIDE) return [new ARRAYS[type][0](numbers)];
  const low = new Int8Array(numbers);
  const high = new Int16Array(numbers.length);
  numbers.forEach((number, at) => {
    if (Math.abs(number) > WIDEST) throw new RangeError('The map is too large for a street pack.');
    high[at] = (number - low[at]) >> 8;
  });
  return [low, high];
}

/** A pack's bytes, from tables of columns of numbers. A table that is missing is empty. */
export function writePack(tables) {
  const parts = Object.entries(LAYOUT).flatMap(([table, columns]) =>
    Object.entries(columns).flatMap(([name, type]) => partsOf(tables[table]?.[name] ?? [], type)),
  );
  let offset = padded((HEAD_WORDS + parts.length) * 4);
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + padded(part.byteLength), offset));
  const words = new Int32Array(bytes.buffer);
  parts.forEach((part, index) => {
    words[HEAD_WORDS + index] = part.length;
    bytes.set(new Uint8Array(part.buffer), offset);
    offset += padded(part.byteLength);
  });
  words.set([MAGIC, VERSION, bytes.length, checksumOf(words)]);
  return bytes;
}
