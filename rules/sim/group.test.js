import fc from 'fast-check';
import { bruteForceBundles, bruteForceGroup, covers, madeUpOffers, sixPeople } from '../../testing/simOracle.js';
import { SIM_OFFERS } from '../starter/simOffers.data.js';
import { cheapestSimPlans } from './advice.js';
import { groupAdvice } from './group.js';
import { toDirhams } from './offers.js';

const whole = (min, max) => fc.integer({ min, max });
const operator = fc.constantFrom('Alpha', 'Beta');
const anyOffers = fc
  .array(
    fc.record({
      operator,
      kind: fc.constantFrom('sim', 'sim', 'sim', 'esim'),
      validity_days: whole(2, 15),
      data_gb: fc.option(whole(1, 12)),
      local_minutes: fc.constantFrom(null, 0, 25, 40, 100),
      international_minutes: fc.constantFrom(null, 10, 15, 30),
      price_qar: fc
        .oneof(
          whole(1, 8).map((tens) => tens * 1000),
          whole(1000, 9000),
        )
        .map((price) => (price / 100).toFixed(2)),
      sim_fee_qar: fc.constantFrom('0.00', '10.00', '25.00'),
      abroad_only: fc.constantFrom(false, false, false, true),
    }),
    { minLength: 2, maxLength: 9, size: 'max' },
  )
  .map((offers) => offers.map((offer, at) => ({ ...offer, id: `offer-${at}` })));
const person = (scale) =>
  fc.record({
    gb: whole(0, 6 * scale),
    local_minutes: fc.oneof(fc.constant(0), whole(1, 50 * scale)),
    international_minutes: fc.oneof(fc.constant(0), whole(1, 15 * scale)),
    owned: fc.uniqueArray(operator),
  });
const trip = fc.record({ days: whole(1, 16), steady: fc.boolean(), arrived: fc.boolean() });

function totalsOf(offers, need) {
  const totals = { each: Infinity, hotspot: Infinity };
  for (const { way, total_qar } of groupAdvice(offers, need)) totals[way] = toDirhams(total_qar);
  return totals;
}

test('with minutes and owned SIMs, the advice covers the need and equals brute force', () => {
  fc.assert(
    fc.property(anyOffers, trip, person(4), (offers, common, own) => {
      const need = { ...common, ...own };
      const bundles = cheapestSimPlans(offers, need);
      const found = bundles.map(({ operator, kind, total_qar, packs }) => [
        `${operator} ${kind}`,
        { total: toDirhams(total_qar), count: packs.length },
      ]);
      expect(Object.fromEntries(found)).toEqual(bruteForceBundles(offers, need));
      expect(bundles.filter(({ packs, unproven }) => unproven || !covers(packs, need))).toEqual([]);
    }),
    { seed: 20, numRuns: 2000 },
  );
});

test('for a group, each way equals brute force', () => {
  fc.assert(
    fc.property(anyOffers, trip, fc.array(person(1), { minLength: 1, maxLength: 6 }), (offers, common, people) => {
      expect(totalsOf(offers, { ...common, people })).toEqual(bruteForceGroup(offers, { ...common, people }));
    }),
    { seed: 20, numRuns: 800 },
  );
});

test.each([true, false])('six people and 24 offers equal brute force, with steady use %s', (steady) => {
  for (const seed of [104729, 1299709, 15485863]) {
    const [offers, need] = [madeUpOffers(24, seed), { days: 10, steady, people: sixPeople(10) }];
    expect(totalsOf(offers, need)).toEqual(bruteForceGroup(offers, need));
  }
});

test('three light users share one SIM for a third of the price, and an owned SIM serves them all', () => {
  const people = [{ gb: 3 }, { gb: 3 }, { gb: 3, owned: ['Vodafone'] }];
  const vodafone = SIM_OFFERS.filter((offer) => offer.operator === 'Vodafone');
  expect(groupAdvice(vodafone, { days: 10, people })).toMatchObject([
    { way: 'hotspot', total_qar: '100.00', bundles: [{ packs: [{ name: 'Ahlan 100' }] }] },
    { way: 'each', total_qar: '350.00' },
  ]);
});

test('30 minutes abroad need Pro where Plus has the data', () => {
  const [best] = cheapestSimPlans(SIM_OFFERS, { days: 10, gb: 8, international_minutes: 30 });
  expect(best).toMatchObject({ total_qar: '150.00', packs: [{ name: 'Visitor SIM Pro' }] });
});

test('a search too long to finish still covers the need, and says that it is unproven', () => {
  const need = { days: 365, gb: 900, local_minutes: 3000, international_minutes: 900, steady: false };
  const bundles = cheapestSimPlans(madeUpOffers(240, 104729), need);
  expect(bundles.map(({ packs }) => covers(packs, need))).toEqual([true, true, true, true]);
  expect(bundles.some(({ unproven }) => unproven)).toBe(true);
});

test('no people, too many, or impossible minutes are refused', () => {
  for (const people of [[], Array(13).fill({ gb: 1 }), [{ gb: 1, local_minutes: -1 }]])
    expect(() => groupAdvice(SIM_OFFERS, { days: 7, people })).toThrow(RangeError);
});
