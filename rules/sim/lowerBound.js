// The least that a need can cost if packs could be bought in fractions: the dual of the linear relaxation.
// A tariff is `{day, unit}`, a price for a day and for a unit of data at which no pack is worth more than it costs.

/** Keeps rounding from lifting a bound over the best answer. */
const SLACK = 1 - 1e-12;

/** The points on the upper right of the convex hull, from left to right. */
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

function tariffAlong(day, unit, hull) {
  let most = Number.MIN_VALUE;
  for (let at = 0; at < hull.length; at += 1) most = Math.max(most, hull[at].x * day + hull[at].y * unit);
  // Where no pack gives any, the price is high but finite, so that needing none costs nothing.
  return { day: Math.min(day / most, Number.MAX_VALUE), unit: Math.min(unit / most, Number.MAX_VALUE) };
}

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
