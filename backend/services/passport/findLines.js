// Finds rows of print at any angle: marks darker than the paper around them, joined where they lie in a line.
import KDBush from 'kdbush';

/** How far around a pixel the paper is measured, and the heights of print that this suits. */
const PAPER_RADIUS = 12;
const HEIGHTS = { least: 5, most: 42 };
/** A machine-readable line is some 48 times as long as it is high. A part of one is enough to find the rest. */
const SHORTEST = { heights: 20, marks: 12 };

/** The mean of the square around each pixel. */
function localMeans({ data, width, height }, radius) {
  const stride = width + 1;
  const sums = new Float64Array(stride * (height + 1));
  for (let y = 0; y < height; y++) {
    for (let x = 0, row = 0; x < width; x++) {
      row += data[y * width + x];
      sums[(y + 1) * stride + x + 1] = sums[y * stride + x + 1] + row;
    }
  }
  const means = new Float32Array(data.length);
  for (let y = 0; y < height; y++) {
    const top = Math.max(0, y - radius);
    const bottom = Math.min(height, y + radius + 1);
    for (let x = 0; x < width; x++) {
      const left = Math.max(0, x - radius);
      const right = Math.min(width, x + radius + 1);
      const sum =
        sums[bottom * stride + right] -
        sums[bottom * stride + left] -
        sums[top * stride + right] +
        sums[top * stride + left];
      means[y * width + x] = sum / ((bottom - top) * (right - left));
    }
  }
  return means;
}

/** Ink is darker than its surroundings by a share of their contrast, so neither shade nor dim light moves the limit. */
function findInk(picture, strictness) {
  const { data, width, height } = picture;
  const paper = localMeans(picture, PAPER_RADIUS);
  const squares = paper.map((mean, at) => (mean - data[at]) ** 2);
  const spread = localMeans({ data: squares, width, height }, PAPER_RADIUS);
  const ink = new Uint8Array(data.length);
  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1; at < (y + 1) * width - 1; at++) {
      const darkness = paper[at] - data[at];
      ink[at] = darkness > 0.03 * paper[at] + 1 && darkness ** 2 > strictness * spread[at];
    }
  }
  return ink;
}

/** Each patch of touching ink, as its centre and its second moments. */
function findMarks(ink, width) {
  const marks = [];
  const around = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  for (let start = ink.indexOf(1); start >= 0; start = ink.indexOf(1, start)) {
    let [area, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
    const waiting = [start];
    ink[start] = 0;
    while (waiting.length) {
      const at = waiting.pop();
      const x = at % width;
      const y = (at - x) / width;
      area += 1;
      sumX += x;
      sumY += y;
      sumXX += x * x;
      sumXY += x * y;
      sumYY += y * y;
      for (const step of around) {
        if (!ink[at + step]) continue;
        ink[at + step] = 0;
        waiting.push(at + step);
      }
    }
    const [x, y] = [sumX / area, sumY / area];
    const mark = { x, y, xx: sumXX / area - x * x, xy: sumXY / area - x * y, yy: sumYY / area - y * y };
    mark.size = Math.sqrt(6 * (mark.xx + mark.yy));
    if (area >= 12 && mark.size >= HEIGHTS.least && mark.size < 4 * HEIGHTS.most) marks.push(mark);
  }
  return marks;
}

const extent = ({ xx, xy, yy }, x, y) => Math.sqrt(Math.max(0, 11 * (xx * x * x + 2 * xy * x * y + yy * y * y)));
const heightOf = (mark, way) => extent(mark, -way.y, way.x);
const median = (values) => values.toSorted((a, b) => a - b)[values.length >> 1];

export function wayFrom(from, to) {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length, length };
}

export const relativeTo = (origin, way, { x, y }) => ({
  along: (x - origin.x) * way.x + (y - origin.y) * way.y,
  across: (y - origin.y) * way.x - (x - origin.x) * way.y,
});

const centreOf = (marks) => ({
  x: marks.reduce((sum, { x }) => sum + x, 0) / marks.length,
  y: marks.reduce((sum, { y }) => sum + y, 0) / marks.length,
});

/** Adds marks to the end of `row` for as long as one of the same height lies ahead. */
function extend(row, near) {
  for (;;) {
    const recent = row.slice(-14);
    const half = recent.length >> 1;
    const centre = centreOf(recent.slice(half));
    const way = wayFrom(centreOf(recent.slice(0, half)), centre);
    const height = median(recent.map((mark) => heightOf(mark, way)));
    const last = row.at(-1);
    const reach = extent(last, way.x, way.y) / 2 + Math.min(height, HEIGHTS.most) * (row.length < 5 ? 1.8 : 4.2);
    let [next, nearest] = [undefined, Infinity];
    for (const mark of near(last, reach)) {
      const { along } = relativeTo(last, way, mark);
      const inLine = along > 0.3 * height && Math.abs(relativeTo(centre, way, mark).across) < 0.36 * height;
      if (inLine && along < nearest && Math.abs(Math.log(heightOf(mark, way) / height)) < 0.45 && !row.includes(mark)) {
        [next, nearest] = [mark, along];
      }
    }
    if (!next || row.length > 150) return row;
    row.push(next);
  }
}

/** Rows as `{points, height, length}`, those most like a machine-readable line first. */
export function findLines(picture, strictness) {
  const marks = findMarks(findInk(picture, strictness), picture.width);
  const index = new KDBush(marks.length);
  marks.forEach(({ x, y }) => index.add(x, y));
  index.finish();
  const near = ({ x, y }, radius) => index.within(x, y, radius).map((at) => marks[at]);

  const rows = [];
  const taken = new Set();
  for (const mark of marks) {
    if (taken.has(mark) || mark.size > HEIGHTS.most) continue;
    const [neighbour] = near(mark, 2 * mark.size)
      .filter((other) => other !== mark && Math.abs(Math.log(other.size / mark.size)) < 0.4)
      .sort((a, b) => wayFrom(mark, a).length - wayFrom(mark, b).length);
    if (!neighbour) continue;
    const points = extend(extend([mark, neighbour], near).reverse(), near);
    if (points.length < SHORTEST.marks) continue;
    const fresh = points.filter((point) => !taken.has(point)).length;
    points.forEach((point) => taken.add(point));
    const way = wayFrom(points[0], points.at(-1));
    const heights = points.map((point) => heightOf(point, way));
    const height = median(heights);
    if (way.length < SHORTEST.heights * height || fresh < 4) continue;
    const unevenness = median(heights.map((each) => Math.abs(each / height - 1)));
    const oddness = Math.abs(Math.log(points.length / 44)) + Math.abs(Math.log(way.length / height / 48)) + unevenness;
    rows.push({ points, height, length: way.length, oddness });
  }
  return rows.sort((a, b) => a.oddness - b.oddness);
}
