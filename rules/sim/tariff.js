// The least that a need could cost if packs were sold in fractions, which lets the search drop hopeless mixes early.
// A tariff is a price for one unit of each thing needed, so low that no item is worth more than it costs. No items
// can then meet a need for less than the need is worth at that tariff.

const TINY = 1e-9;
/** Keeps rounding from lifting a bound over the best answer. */
const SLACK = 1 - 1e-12;

export function worth(amounts, tariff) {
  let sum = 0;
  for (let at = 0; at < amounts.length; at += 1) sum += amounts[at] * tariff[at];
  return sum;
}

/** The highest tariff for `items` whose prices are in the proportions of `prices`. */
function tariffAlong(prices, items) {
  let most = 0;
  for (let at = 0; at < items.length; at += 1) most = Math.max(most, worth(items[at].gives, prices) / items[at].cost);
  // What no item gives is priced high but finitely, so that needing none of it costs nothing.
  return prices.map((price) => (price > 0 ? Math.min((price / most) * SLACK, 1e200) : 0));
}

/** One step of the simplex method: the unknown of `column` takes the place of that of `row`. */
function pivot(rows, row, column) {
  const leading = rows[row];
  const factor = 1 / leading[column];
  for (let at = 0; at < leading.length; at += 1) leading[at] *= factor;
  leading[column] = factor;
  for (let other = 0; other < rows.length; other += 1) {
    const changed = rows[other];
    const share = changed[column];
    if (other === row || !share) continue;
    changed[column] = 0;
    for (let at = 0; at < leading.length; at += 1) changed[at] -= share * leading[at];
  }
}

/**
 * The tariff at which `need` costs most: the dual of the fractional problem, by the simplex method. It ends in
 * `tariffAlong`, so rounding can make it loose but never wrong.
 */
export function tightestTariff(items, need) {
  const size = need.length;
  const units = need.map((amount) => amount || 1);
  const money = items.length ? items[0].cost : 1;
  const rows = items.map(({ gives, cost }) => gives.map((amount, at) => amount / units[at]).concat(cost / money));
  const gain = need.map((amount) => (amount ? -1 : 0)).concat(0);
  rows.push(gain);
  const inRow = items.map(() => -1);
  const inColumn = need.map((_, at) => at);

  for (let step = 0; step < 10 * size; step += 1) {
    let column = 0;
    for (let at = 1; at < size; at += 1) if (gain[at] < gain[column]) column = at;
    if (gain[column] > -TINY) break;
    let row = -1;
    let nearest = Infinity;
    for (let at = 0; at < items.length; at += 1) {
      const room = rows[at][column] > TINY ? rows[at][size] / rows[at][column] : Infinity;
      if (room < nearest) {
        nearest = room;
        row = at;
      }
    }
    if (row < 0)
      return tariffAlong(
        need.map((_, at) => Number(at === inColumn[column])),
        items,
      );
    pivot(rows, row, column);
    const leaving = inRow[row];
    inRow[row] = inColumn[column];
    inColumn[column] = leaving;
  }
  const priceOf = (unit, at) => (inRow.includes(at) ? Math.max(0, rows[inRow.indexOf(at)][size]) / unit : 0);
  return tariffAlong(units.map(priceOf), items);
}
