// The least that a need could cost if packs were sold in fractions, which lets the search drop hopeless mixes early.
// With simpler estimates, a long trip at an uneven pace holds up a phone for as much as a second.
// A tariff is `{day, unit}`: a price for a day and one for a unit of data, so low that no pack is worth more than it
// costs. No packs can then meet a need for less than the need is worth at that tariff.

/** Keeps rounding from lifting a bound over the best answer. */
const SLACK = 1 - 1e-12;

/** The points that no blend of others beats: the upper right of their convex hull, from left to right. */
function frontier(points) {
  const hull = [];
  for (const point of points.sort((a, b) => a.x - b.x || a.y - b.y)) {
    while (hull.length) {
      const last = hull[hull.length - 1];
      const before = hull[hull.length - 2];
      const bulges = !before || (last.x - before.x) * (point.y - before.y) < (last.y - before.y) * (point.x - before.x);
      if (last.y > point.y && bulges) break;
      hull.pop();
    }
    hull.push(point);
  }
  return hull;
}

/** The highest tariff whose two prices are in the proportion `day` to `unit`. */
function tariffAlong(day, unit, hull) {
  let most = Number.MIN_VALUE;
  for (let at = 0; at < hull.length; at += 1) most = Math.max(most, hull[at].x * day + hull[at].y * unit);
  // Where no pack gives any, the price is high but finite, so that needing none costs nothing.
  return { day: Math.min(day / most, Number.MAX_VALUE), unit: Math.min(unit / most, Number.MAX_VALUE) };
}

/** The days and the data that an item gives for one unit of money. */
const pointOf = (item) => ({ x: item.days / item.cost, y: item.data / item.cost });

function tariffsOn(hull) {
  const edges = hull.slice(1).map((point, at) => tariffAlong(hull[at].y - point.y, point.x - hull[at].x, hull));
  return [tariffAlong(1, 0, hull), tariffAlong(0, 1, hull)].concat(edges);
}

/** The tariff at which `need` costs most, which is the one to rank `items` by. */
export const tightestTariff = (items, need) =>
  tariffsOn(frontier(items.map(pointOf))).reduce((a, b) =>
    lowerBound([b], need.days, need.data) > lowerBound([a], need.days, need.data) ? b : a,
  );

/** For each position in `items`, and the one past the end, the tariffs of the items from there on. */
export function tariffsFrom(items) {
  let hull = [];
  const tariffs = [tariffsOn(hull)];
  for (let at = items.length - 1; at >= 0; at -= 1) {
    hull = frontier(hull.concat(pointOf(items[at])));
    tariffs.push(tariffsOn(hull));
  }
  return tariffs.reverse();
}

export function lowerBound(tariffs, days, data) {
  let bound = 0;
  for (let at = 0; at < tariffs.length; at += 1) {
    const price = days * tariffs[at].day + data * tariffs[at].unit;
    if (price > bound) bound = price;
  }
  return bound * SLACK;
}
