/*
 * A street pack is a head and a run of columns, each of which is used where it lies, as a typed array.
 *
 * The head is 32-bit words: MAGIC, VERSION, the file's length, a checksum of what follows, and each part's length.
 * A WIDE column holds 24-bit numbers in two parts, low bytes and the rest, which compress far better apart.
 *
 * A layer is a list of shapes: lines or rings, whose points are whole UNITS_PER_DEGREE from the pack's origin. Shapes
 * that lie together are stored together, and the layer's index has a box for each GROUP of them.
 * The finest layer of lines is also the network. A *stop* is a point of a line at which others may join it, and an
 * *edge* runs from one stop to the next and has that stop's number. A *move* is twice an edge, plus one if backwards.
 * A *node* is a junction, and has the number of its first stop. Higher numbers are copies of junctions, which a
 * traveller reaches by a way from which some turn is banned.
 */
export const MAGIC = 0x50534356;
export const VERSION = 1;
export const HEAD_WORDS = 4;
export const UNITS_PER_DEGREE = 1e5;
export const METRES_PER_UNIT = 1.111949;
export const GROUP = 8;

/** Each level of detail serves up to `metresPerPixel`, and strays from the truth by at most `tolerance` metres. */
export const LEVELS = [
  { metresPerPixel: 10, tolerance: 2 },
  { metresPerPixel: 45, tolerance: 10 },
  { metresPerPixel: 200, tolerance: 45 },
  { metresPerPixel: Infinity, tolerance: 220 },
];

/** With the coarsest scale, in metres to a pixel, at which each is drawn. Later kinds are drawn over earlier ones. */
export const LINE_KINDS = [
  ['path', 3],
  ['service', 4],
  ['minor', 10],
  ['secondary', 45],
  ['primary', Infinity],
  ['motorway', Infinity],
  ['metro', 200],
];
/** Land comes again last, for the islands of lakes. */
export const AREA_KINDS = ['land', 'park', 'water', 'land'];
export const LABEL_KINDS = [
  ['city', Infinity],
  ['town', 700],
  ['district', 60],
];

/** Costs are whole ticks. `shift` finds the mode's two bits, forwards and backwards, in an edge's `open`. */
export const MODES = { walk: { ticksPerSecond: 0.5, shift: 0 }, drive: { ticksPerSecond: 2, shift: 2 } };
export const WALK_KMH = 5;

/**
 * A line's `traits`. A journey seldom starts or ends on one that is APART, such as a motorway or a tunnel. A path that is
 * BESIDE a street has that street's name.
 */
export const TRAIT = { APART: 1, ROUNDABOUT: 2, STAIRS: 4, BESIDE: 8 };
/** An arc's `sense`: whether it leads up from its node, or down to it; and what its `via` is. */
export const SENSE = { UP: 1, DOWN: 2, SHORTCUT: 4, BACKWARDS: 8 };

export const WIDE = 'wide';
const LAYER = { index: 'bytes', first: WIDE, x: WIDE, y: WIDE, kind: 'bytes', name: WIDE };
const HIERARCHY = {
  // Each node's arcs to more important nodes. `head` counts from the node's own number, and so does a shortcut's `via`,
  // the node that it skips. Any other's `via` is its edge, counted from the greater of its two nodes.
  ...{ first: WIDE, head: WIDE, cost: WIDE, via: WIDE, sense: 'bytes' },
  // The copies that a move leads to, and those from which it may start, in order of move.
  ...{ afterMove: WIDE, afterNode: WIDE, beforeMove: WIDE, beforeNode: WIDE },
};

export const LAYOUT = {
  origin: { units: 'words' },
  // A name is two texts in a row, English and Arabic. Name 0 is empty.
  names: { first: WIDE, text: 'text' },
  labels: { x: WIDE, y: WIDE, kind: 'bytes', name: WIDE },
  ...Object.fromEntries(LEVELS.flatMap((_, level) => [`lines${level}`, `areas${level}`].map((key) => [key, LAYER]))),
  roads: { firstStop: WIDE, kmh: 'bytes', traits: 'bytes' },
  // `node` counts back from the stop.
  stops: { point: WIDE, node: WIDE, open: 'bytes' },
  walk: HIERARCHY,
  drive: HIERARCHY,
};

export const ARRAYS = {
  [WIDE]: [Int8Array, Int16Array],
  bytes: [Uint8Array],
  text: [Uint16Array],
  words: [Int32Array],
};

/** A number of a WIDE column. */
export const read = ({ low, high }, index) => low[index] + (high[index] << 8);

/** In a rising WIDE column, how many numbers are no more than `value`. */
export function countUpTo({ low, high }, value) {
  let start = 0;
  let end = low.length;
  while (start < end) {
    const middle = (start + end) >> 1;
    if (low[middle] + (high[middle] << 8) <= value) start = middle + 1;
    else end = middle;
  }
  return start;
}

/** Of a pack's 32-bit words. It is Fletcher's, which needs only additions and so suits a phone's interpreter. */
export function checksumOf(words) {
  let [sum, sumOfSums] = [0, 0];
  for (let at = HEAD_WORDS, end = words.length; at < end; at += 1) {
    sum = (sum + words[at]) | 0;
    sumOfSums = (sumOfSums + sum) | 0;
  }
  return sum ^ (sumOfSums << 16) ^ (sumOfSums >>> 16);
}
