import Flatbush from 'flatbush';
import { ARRAYS, checksumOf, HEAD_WORDS, LAYOUT, MAGIC, VERSION, WIDE } from './format.js';

const ALIGNMENT = 8;
const aligned = (offset) => Math.ceil(offset / ALIGNMENT) * ALIGNMENT;
const PARTS = Object.values(LAYOUT).flatMap((columns) => Object.values(columns).flatMap((type) => ARRAYS[type])).length;

function wordsOf(bytes) {
  const { buffer, byteOffset, length } = bytes.byteOffset % ALIGNMENT ? new Uint8Array(bytes) : bytes;
  const words = new Int32Array(buffer, byteOffset, length >> 2);
  if (words[0] !== MAGIC) throw new Error('This is not a street pack.');
  if (words[1] !== VERSION) throw new Error(`The street pack is of version ${words[1]}, not ${VERSION}.`);
  if (words[2] !== length) throw new Error(`The street pack has ${length} of its ${words[2]} bytes.`);
  return words;
}

/** Streets, from a pack's `Uint8Array`. Nothing is copied or parsed. Throws where the bytes are not a whole pack. */
export function loadStreets(bytes) {
  const words = wordsOf(bytes);
  let part = HEAD_WORDS;
  let offset = words.byteOffset + aligned((HEAD_WORDS + PARTS) * 4);
  function next(Type) {
    const array = new Type(words.buffer, offset, words[part++]);
    offset += aligned(array.byteLength);
    return array;
  }
  const streets = {};
  for (const [table, columns] of Object.entries(LAYOUT)) {
    streets[table] = {};
    for (const [name, type] of Object.entries(columns)) {
      const [low, high] = ARRAYS[type].map(next);
      streets[table][name] = type === WIDE ? { low, high } : low;
    }
    const { index } = streets[table];
    if (index) streets[table].index = index.length ? Flatbush.from(index.buffer, index.byteOffset) : null;
  }
  return streets;
}

/** As `loadStreets`, for a pack that has just arrived: every byte is checked. */
export function checkStreets(bytes) {
  const words = wordsOf(bytes);
  if (checksumOf(words) !== words[3]) throw new Error('The street pack is damaged.');
  return loadStreets(bytes);
}
