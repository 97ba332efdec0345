import fc from 'fast-check';
import { bruteForceBundles, covers, madeUpOffers } from '../../testing/simOracle.js';
import { SIM_OFFERS } from '../starter/simOffers.data.js';
import { cheapestSimPlans, summariseBundle } from './advice.js';

const brief = (offers, need) =>
  cheapestSimPlans(offers, need).map((bundle) => [
    bundle.operator,
    bundle.total_qar,
    ...bundle.packs.map(({ name }) => name),
  ]);
const pack = (name, validity_days, data_gb, price_qar, more) => ({
  id: name,
  name,
  operator: 'Alpha',
  kind: 'sim',
  validity_days,
  data_gb,
  price_qar,
  ...more,
});

describe.each([false, true])('with steady use %s', (steady) => {
  test('10 days and 8 GB is Ooredoo Plus, then Vodafone with its SIM', () => {
    expect(brief(SIM_OFFERS, { days: 10, gb: 8, steady })).toEqual([
      ['Ooredoo', '100.00', 'Visitor SIM Plus'],
      ['Vodafone', '125.00', 'Ahlan 100'],
    ]);
  });

  test('35 days and 20 GB is Pro and Go, and a SIM is paid for once', () => {
    expect(brief(SIM_OFFERS, { days: 35, gb: 20, steady })).toEqual([
      ['Ooredoo', '225.00', 'Visitor SIM Pro', 'Visitor SIM Go'],
      ['Vodafone', '250.00', 'Ahlan 150', 'Ahlan 75'],
    ]);
  });
});

test('a SIM that the visitor owns is not paid for again', () => {
  const vodafone = (owned) =>
    cheapestSimPlans(SIM_OFFERS, { days: 7, gb: 2, owned }).find(({ operator }) => operator === 'Vodafone');
  expect(vodafone(['Ooredoo'])).toMatchObject({ total_qar: '100.00', sim_fee_qar: '25.00' });
  expect(vodafone(['vodafone'])).toMatchObject({ total_qar: '75.00', sim_fee_qar: '0.00' });
});

test('a pack sold abroad is used once at most, and not after arrival', () => {
  const best = (need) => brief(SIM_OFFERS, need)[0].slice(2);
  expect(best({ days: 3, gb: 0.3 })).toEqual(['Visitor SIM Basic']);
  expect(best({ days: 6, gb: 0.6 })).toEqual(['Visitor SIM Go']);
  expect(best({ days: 3, gb: 0.3, arrived: true })).toEqual(['Visitor SIM Go']);
});

test('nothing fits where offers are retired, sold abroad or without data', () => {
  const offers = [
    pack('retired', 30, 50, '1.00', { active: false }),
    pack('abroad', 3, 1, '1.00', { abroad_only: true }),
    pack('calls', 30, 0, '1.00'),
  ];
  expect(cheapestSimPlans(offers, { days: 10, gb: 5 })).toEqual([]);
  expect(cheapestSimPlans([], { days: 10, gb: 5 })).toEqual([]);
});

test('fractions of a GB and of a riyal add up exactly, and a tie goes to fewer packs', () => {
  const offers = [pack('small', 1, 0.1, '0.10'), pack('large', 1, 0.7, '0.70')];
  expect(brief(offers, { days: 1, gb: 0.8 })).toEqual([['Alpha', '0.80', 'large', 'small']]);
  expect(summariseBundle(cheapestSimPlans(offers, { days: 1, gb: 0.3 })[0])).toEqual({
    days: 3,
    gb: 0.3,
    local_minutes: 0,
    international_minutes: 0,
    lines: [{ offer: offers[0], count: 3, qar: '0.30' }],
  });
});

test('by default, an unlimited day does not stand in for a month of data', () => {
  const offers = [pack('day', 1, null, '10.00'), pack('trickle', 30, 1, '20.00'), pack('month', 30, 30, '150.00')];
  expect(brief(offers, { days: 30, gb: 30 })).toEqual([['Alpha', '150.00', 'month']]);
  expect(brief(offers, { days: 30, gb: 30, steady: false })).toEqual([['Alpha', '30.00', 'trickle', 'day']]);
});

test('a need that is no number is refused by name', () => {
  expect(() => cheapestSimPlans(SIM_OFFERS, { days: NaN, gb: 1 })).toThrow(/^days/);
  expect(() => cheapestSimPlans(SIM_OFFERS, { days: 1, gb: -1 })).toThrow(/^gb/);
});

function expectBruteForce(offers, need) {
  const bundles = cheapestSimPlans(offers, need);
  const totals = bundles.map(({ total_qar }) => Math.round(total_qar * 100));
  const found = bundles.map((bundle, at) => [
    `${bundle.operator} ${bundle.kind}`,
    { total: totals[at], count: bundle.packs.length },
  ]);
  expect(Object.fromEntries(found)).toEqual(bruteForceBundles(offers, need));
  expect(totals).toEqual([...totals].sort((a, b) => a - b));
  for (const { packs, total_qar } of bundles) {
    expect(covers(packs, need)).toBe(true);
    const fee = Math.max(...packs.map((offer) => Number(offer.sim_fee_qar ?? 0)));
    expect(packs.reduce((sum, offer) => sum + Number(offer.price_qar), fee).toFixed(2)).toBe(total_qar);
  }
}

test('it equals brute force on random offers', () => {
  const tenths = (max) => fc.integer({ min: 0, max: max * 10 }).map((count) => count / 10);
  const offer = fc.record({
    id: fc.uuid(),
    operator: fc.constantFrom('Alpha', 'Alpha', 'Beta'),
    kind: fc.constantFrom('sim', 'sim', 'sim', 'esim'),
    validity_days: fc.integer({ min: 1, max: 30 }),
    data_gb: fc.oneof({ weight: 5, arbitrary: tenths(12) }, fc.constantFrom(null, undefined)),
    price_qar: fc.oneof(
      fc.integer({ min: 0, max: 20_000 }).map((dirhams) => (dirhams / 100).toFixed(2)),
      fc.constantFrom('25', '50.00', '75.00'),
    ),
    sim_fee_qar: fc.constantFrom(undefined, null, '0.00', '10.50', '25.00'),
    abroad_only: fc.constantFrom(undefined, false, false, true),
    active: fc.constantFrom(undefined, true, true, true, false),
  });
  const need = fc.record({
    days: fc.integer({ min: 1, max: 40 }),
    gb: tenths(20),
    arrived: fc.boolean(),
    steady: fc.boolean(),
  });
  fc.assert(fc.property(fc.array(offer, { maxLength: 9 }), need, expectBruteForce), { seed: 6, numRuns: 2000 });
});

test('it equals brute force on long trips with close prices', () => {
  for (let seed = 1; seed <= 40; seed += 1)
    expectBruteForce(madeUpOffers(20, seed * 7919), { days: 50 + seed, gb: 3.5 * seed, steady: seed % 2 === 0 });
});
