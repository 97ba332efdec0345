// Land, from a coastline that has the land on its left. An extract's coast stops at the country's borders.
import { boxOf, extentOf, isClosed, joined } from './geometry.js';

/** Ends this near, in units, are a break in the data and not a border. */
const GAP = 300;

const lastOf = (line) => line[line.length - 1];
const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** Joins each line to the one that `next(line, candidates)` picks, by way of any points that it gives. */
function linked(lines, next) {
  const left = new Set(lines);
  return lines.flatMap((first) => {
    if (!left.delete(first)) return [];
    let chain = first;
    for (;;) {
      const { line, between = [] } = next(chain, [first, ...left]) ?? {};
      if (!line) return [chain];
      if (line === first) return [chain.concat(between, [first[0]])];
      left.delete(line);
      chain = chain.concat(between, line);
    }
  });
}

const least = (items, measure) => items.reduce((best, item) => (measure(item) < measure(best) ? item : best));

function acrossGap(chain, lines) {
  const line = least(lines, (one) => apart(lastOf(chain), one[0]));
  return apart(lastOf(chain), line[0]) <= GAP ? { line } : null;
}

/** Carries a coast to the nearest side of the box, and anticlockwise round it to where the next one comes in. */
function aroundBox([west, south, east, north]) {
  const corners = [
    { x: west, y: south },
    { x: east, y: south },
    { x: east, y: north },
    { x: west, y: north },
  ];
  // `turn` runs from 0 to 4 round the box, one for each side.
  function onBox({ x, y }) {
    const [across, up] = [(x - west) / (east - west || 1), (y - south) / (north - south || 1)];
    const sides = [
      { x, y: south, turn: across },
      { x: east, y, turn: 1 + up },
      { x, y: north, turn: 3 - across },
      { x: west, y, turn: 4 - up },
    ];
    return least(sides, (side) => apart(side, { x, y }));
  }
  function next(chain, lines) {
    const exit = onBox(lastOf(chain));
    const ahead = (line) => (onBox(line[0]).turn - exit.turn + 4) % 4;
    const line = least(lines, ahead);
    const between = [exit];
    for (let turn = Math.floor(exit.turn) + 1; turn < exit.turn + ahead(line); turn += 1)
      between.push(corners[turn % 4]);
    return { line, between: [...between, onBox(line[0])] };
  }
  return { corners, next };
}

/** Rings: anticlockwise round land, and clockwise round water within it. With no coast, the whole `box` is land. */
export function landRings(coastlines, box) {
  const { corners, next } = aroundBox(box);
  if (!coastlines.length) return [corners];
  const size = (line) => extentOf(boxOf(line));
  const chains = joined(coastlines, false);
  const broken = chains.filter((line) => !isClosed(line)).sort((a, b) => size(b) - size(a));
  const mended = linked(broken, acrossGap);
  // A scrap of a neighbour's coast says too little about which side of the map is land.
  const open = mended.filter((line) => !isClosed(line) && size(line) > extentOf(box) / 10);
  return [...chains.filter(isClosed), ...mended.filter(isClosed), ...linked(open, next)];
}
