// The SIM advice by brute force, and made-up offers to run it on. The tests and the benchmark compare against it.
const hundredths = (decimal) => Math.round(Number(decimal ?? 0) * 100);

/** What one pack adds to the data, in hundredths of a GB times the trip's days. */
function dataIn(offer, { days, gb, steady }) {
  const usable = hundredths(gb) * (steady ? offer.validity_days : days);
  return Math.min(hundredths(offer.data_gb ?? Infinity) * days, usable);
}

export function covers(packs, need) {
  const sum = (valueOf) => packs.reduce((total, offer) => total + valueOf(offer), 0);
  return (
    sum((offer) => offer.validity_days) >= need.days &&
    sum((offer) => dataIn(offer, need)) >= hundredths(need.gb) * need.days
  );
}

/** Tries every count of every pack, giving up on a mix once it covers the trip or costs more than the best so far. */
function cheapestMix(offers, need) {
  const packs = offers.map((offer) => ({
    days: offer.validity_days,
    data: dataIn(offer, need),
    price: hundredths(offer.price_qar),
    fee: hundredths(offer.sim_fee_qar),
    once: offer.abroad_only,
  }));
  let best = null;
  function tryFrom(at, days, data, price, fee, count) {
    const total = price + fee;
    if (best && total > best.total) return;
    if (days <= 0 && data <= 0) {
      if (!best || total < best.total || count < best.count) best = { total, count };
      return;
    }
    const pack = packs[at];
    if (!pack) return;
    tryFrom(at + 1, days, data, price, fee, count);
    if (days > 0 || pack.data > 0) {
      const next = pack.once ? at + 1 : at;
      tryFrom(next, days - pack.days, data - pack.data, price + pack.price, Math.max(fee, pack.fee), count + 1);
    }
  }
  tryFrom(0, need.days, hundredths(need.gb) * need.days, 0, 0, 0);
  return best;
}

/** `{'operator kind': {total, count}}`, with the total in hundredths of a riyal. */
export function bruteForceBundles(offers, need) {
  const usable = offers.filter((offer) => offer.active !== false && !(need.arrived && offer.abroad_only));
  const nameOf = (offer) => `${offer.operator} ${offer.kind}`;
  const bestFor = (name) =>
    cheapestMix(
      usable.filter((offer) => nameOf(offer) === name),
      need,
    );
  return Object.fromEntries(
    [...new Set(usable.map(nameOf))].map((name) => [name, bestFor(name)]).filter(([, best]) => best),
  );
}

/** Offers of two operators in both kinds, priced as tariffs are: a larger pack costs less for each GB. */
export function madeUpOffers(count, seed) {
  let state = seed;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const pick = (values) => values[Math.floor(random() * values.length)];
  return Array.from({ length: count }, (_, index) => {
    const validity_days = pick([1, 3, 5, 7, 7, 10, 14, 15, 28, 30, 30]);
    const data_gb = random() < 0.1 ? null : Math.ceil(validity_days * (2 + random() * 18)) / 10;
    const size = 6 * (data_gb ?? validity_days * 4) ** 0.85 + 4 * validity_days ** 0.85;
    return {
      id: `offer-${index}`,
      operator: index % 2 ? 'Alpha' : 'Beta',
      kind: index % 4 < 2 ? 'sim' : 'esim',
      validity_days,
      data_gb,
      price_qar: (size * (0.85 + random() * 0.3)).toFixed(2),
      sim_fee_qar: index % 2 ? '25.00' : '0.00',
      abroad_only: random() < 0.05,
    };
  });
}
