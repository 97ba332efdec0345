// The SIM advice by brute force, and made-up offers to run it on. The tests and the benchmark compare against it.
const hundredths = (decimal) => Math.round(Number(decimal ?? 0) * 100);

/** What one pack adds to an amount that is `wanted`, in hundredths times the trip's days. */
const usable = (given, wanted, offer, { days, steady }) =>
  Math.min(hundredths(given) * days, hundredths(wanted) * (steady ? offer.validity_days : days));

const packOf = (offer, need) => ({
  days: offer.validity_days,
  data: usable(offer.data_gb ?? Infinity, need.gb, offer, need),
  local: usable(offer.local_minutes, need.local_minutes, offer, need),
  abroad: usable(offer.international_minutes, need.international_minutes, offer, need),
  price: hundredths(offer.price_qar),
  fee: need.owned?.includes(offer.operator) ? 0 : hundredths(offer.sim_fee_qar),
  once: offer.abroad_only,
});

const wantedBy = ({ days, gb, local_minutes, international_minutes }) => [
  days,
  ...[gb, local_minutes, international_minutes].map((amount) => hundredths(amount) * days),
];

export function covers(offers, need) {
  const sum = (field) => offers.reduce((total, offer) => total + packOf(offer, need)[field], 0);
  return ['days', 'data', 'local', 'abroad'].every((field, at) => sum(field) >= wantedBy(need)[at]);
}

/** Tries every count of every pack, giving up on a mix once it covers the trip or costs more than the best so far. */
function cheapestMix(offers, need) {
  const packs = offers.map((offer) => packOf(offer, need));
  let best = null;
  function tryFrom(at, days, data, local, abroad, price, fee, count) {
    const total = price + fee;
    if (best && total > best.total) return;
    if (days <= 0 && data <= 0 && local <= 0 && abroad <= 0) {
      if (!best || total < best.total || count < best.count) best = { total, count };
      return;
    }
    const pack = packs[at];
    if (!pack) return;
    tryFrom(at + 1, days, data, local, abroad, price, fee, count);
    if (days > 0 || (data > 0 && pack.data) || (local > 0 && pack.local) || (abroad > 0 && pack.abroad))
      tryFrom(
        pack.once ? at + 1 : at,
        days - pack.days,
        data - pack.data,
        local - pack.local,
        abroad - pack.abroad,
        price + pack.price,
        Math.max(fee, pack.fee),
        count + 1,
      );
  }
  tryFrom(0, ...wantedBy(need), 0, 0, 0);
  return best;
}

/** `{'operator kind': {total, count}}`, with the total in hundredths of a riyal. */
export function bruteForceBundles(offers, need) {
  const onSale = offers.filter((offer) => offer.active !== false && !(need.arrived && offer.abroad_only));
  const nameOf = (offer) => `${offer.operator} ${offer.kind}`;
  const bestFor = (name) =>
    cheapestMix(
      onSale.filter((offer) => nameOf(offer) === name),
      need,
    );
  return Object.fromEntries(
    [...new Set(onSale.map(nameOf))].map((name) => [name, bestFor(name)]).filter(([, best]) => best),
  );
}

/** `{each, hotspot}`: the least that each way costs in hundredths of a riyal, or Infinity. */
export function bruteForceGroup(offers, { people, ...common }) {
  const least = (need) =>
    Math.min(...Object.values(bruteForceBundles(offers, { ...common, ...need })).map(({ total }) => total));
  const all = { gb: 0, local_minutes: 0, international_minutes: 0, owned: [] };
  let each = 0;
  for (const person of people) {
    each += least(person);
    all.owned.push(...person.owned);
    for (const field of ['gb', 'local_minutes', 'international_minutes']) all[field] += person[field];
  }
  return { each, hotspot: people.length > 1 ? least(all) : Infinity };
}

/** Six people who all differ, of whom four make calls and two own a SIM. */
export const sixPeople = (days) =>
  [0.3, 0.5, 0.8, 1, 1.5, 2].map((gbPerDay, at) => ({
    gb: Math.round(days * gbPerDay * 10) / 10,
    local_minutes: [0, 0, 2, 3, 5, 10][at] * days,
    international_minutes: [0, 0, 1, 0, 1, 2][at] * days,
    owned: at % 3 ? [] : ['Alpha'],
  }));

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
      local_minutes: validity_days * ((index * 7 + seed) % 15),
      international_minutes: validity_days * ((index * 3 + seed) % 5),
      price_qar: (size * (0.85 + random() * 0.3)).toFixed(2),
      sim_fee_qar: index % 2 ? '25.00' : '0.00',
      abroad_only: random() < 0.05,
    };
  });
}
