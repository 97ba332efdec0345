// Keeps a sketch's pins and names off each other. What comes first in a list wins its place.

/**
 * Makes pins of points, each `{x, y}` in km, so that at `scale` no two are within `gap` pixels on both axes.
 * A pin is `{x, y, members}`: its own point, then those that it stands for.
 */
export function gatherPins(points, scale, gap) {
  const side = gap / scale;
  const cells = new Map();
  const cellKey = (column, row) => column * 2 ** 22 + row;

  function pinNear({ x, y }, column, row) {
    for (let across = -1; across <= 1; across += 1) {
      for (let down = -1; down <= 1; down += 1) {
        const pin = cells.get(cellKey(column + across, row + down));
        if (pin && Math.abs(pin.x - x) < side && Math.abs(pin.y - y) < side) return pin;
      }
    }
    return undefined;
  }

  for (const point of points) {
    const [column, row] = [Math.floor(point.x / side), Math.floor(point.y / side)];
    const pin = cells.get(cellKey(column, row)) ?? pinNear(point, column, row);
    if (pin) pin.members.push(point);
    else cells.set(cellKey(column, row), { x: point.x, y: point.y, members: [point] });
  }
  return [...cells.values()];
}

/** A box is its middle, `{x, y}`, with its `width` and `height`. */
export const overlap = (a, b) =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width && Math.abs(a.y - b.y) * 2 < a.height + b.height;

export const isWithin = (box, frame) =>
  Math.abs(box.x) * 2 + box.width <= frame.width && Math.abs(box.y) * 2 + box.height <= frame.height;

const SIDES = [
  [0, 1],
  [1, 0],
  [-1, 0],
  [0, -1],
];

/**
 * Moves each label, a box on its point, to a side of it at a distance of `clear`, where it is inside the frame and
 * touches neither an obstacle nor an earlier label. One with no such side is left out.
 */
export function placeLabels(labels, obstacles, frame) {
  const taken = [...obstacles];
  for (const label of labels) {
    const place = SIDES.map(([across, down]) => ({
      ...label,
      x: label.x + across * (label.clear + label.width / 2),
      y: label.y + down * (label.clear + label.height / 2),
    })).find((box) => isWithin(box, frame) && !taken.some((other) => overlap(box, other)));
    if (place) taken.push(place);
  }
  return taken.slice(obstacles.length);
}

/** Pixels within which a name is not written twice. */
const REPEAT = 240;

/** The boxes that a name covers: its own, or a chain of squares where it is turned by an `angle`. */
function boxesOf({ x, y, width, height, angle }) {
  if (!angle) return [{ x, y, width, height }];
  const count = Math.ceil(width / height);
  return Array.from({ length: count }, (_, index) => {
    const along = ((index + 0.5) / count - 0.5) * width;
    return { x: x + along * Math.cos(angle), y: y + along * Math.sin(angle), width: height, height };
  });
}

/** The names, each a box with a `text`, that fit where they are: inside the frame, and clear of obstacles and each other. */
export function fitNames(names, obstacles, frame) {
  const taken = [...obstacles];
  const kept = [];
  for (const name of names) {
    if (kept.some(({ text, x, y }) => text === name.text && Math.hypot(x - name.x, y - name.y) < REPEAT)) continue;
    const boxes = boxesOf(name);
    if (!boxes.every((box) => isWithin(box, frame) && !taken.some((other) => overlap(box, other)))) continue;
    taken.push(...boxes);
    kept.push(name);
  }
  return kept;
}
