import { anExpense } from '../../testing/samples.js';
import { SIM_OFFERS } from '../starter/simOffers.data.js';
import { gbFor, MB_PER_DAY, mbPerDayOf, stayAhead } from './need.js';
import { filterOffers, isStale, pricePerDay, pricePerGb, priceWithSim, sortOffers, withOwnedSims } from './offers.js';
import { ownedSims, packsInUse, termsOf } from './purchases.js';

const [basic, go, plus, pro, , ahlan100, ahlan150] = SIM_OFFERS;
const unlimited = { ...plus, id: 'unlimited', kind: 'esim', data_gb: null, price_qar: '200.00' };

test('a price is stale after 90 days, or with no date', () => {
  const offer = { checked_on: '2027-01-01' };
  expect([isStale(offer, '2027-04-01'), isStale(offer, '2027-04-02')]).toEqual([false, true]);
  expect(isStale({}, '2027-04-01')).toBe(true);
});

test('unit prices count the SIM', () => {
  expect([pricePerGb(ahlan100), pricePerDay(ahlan100), pricePerGb(unlimited)]).toEqual(['12.50', '8.93', null]);
});

test('offers are filtered and sorted, unlimited and retired ones included', () => {
  const offers = [pro, unlimited, basic, ahlan150, { ...go, active: false }];
  expect(filterOffers(offers, { kind: 'esim' })).toEqual([unlimited]);
  expect(filterOffers(offers, { operator: 'Ooredoo', covering: { days: 10, gb: 25 } })).toEqual([pro, unlimited]);
  expect(filterOffers([basic], { covering: { days: 1, gb: 0.1, arrived: true } })).toEqual([]);
  const sorted = (order) => sortOffers(filterOffers(offers, {}), order);
  expect(sorted('price')).toEqual([basic, pro, ahlan150, unlimited]);
  expect(sorted('data')).toEqual([unlimited, pro, ahlan150, basic]);
  expect(sorted('validity')).toEqual([pro, ahlan150, unlimited, basic]);
  expect(sorted('value')).toEqual([unlimited, pro, ahlan150, basic]);
});

test('the days are what is left of the trip, or else of the permit', () => {
  const trip = { start_date: '2027-03-10', end_date: '2027-03-14' };
  const permit = { arrival_date: '2027-04-01', departure_date: '2027-04-10' };
  const on = (today) => stayAhead({ trip, permit }, today);
  expect(on('2027-03-01')).toEqual({
    source: 'trip',
    firstDay: '2027-03-10',
    lastDay: '2027-03-14',
    days: 5,
    arrived: false,
  });
  expect(on('2027-03-12')).toEqual({
    source: 'trip',
    firstDay: '2027-03-12',
    lastDay: '2027-03-14',
    days: 3,
    arrived: true,
  });
  expect(on('2027-03-15')).toMatchObject({ source: 'permit', days: 10 });
  expect(stayAhead({ permit: { arrival_date: '2027-04-01' } }, '2027-03-01')).toEqual({ days: 7, arrived: false });
});

test('data comes from a kind of use or from hours', () => {
  expect(gbFor(10, MB_PER_DAY.regular)).toBe(8);
  expect(gbFor(3, mbPerDayOf({ maps: 1, calls: 0.5 }))).toBe(1.2);
});

describe('bought packs', () => {
  const bought = (offer, spent_on) => anExpense({ sim_offer_id: offer.id, sim_terms: termsOf(offer), spent_on });
  const status = (today, ...expenses) =>
    packsInUse([anExpense(), ...expenses], today).map((run) => [run.daysLeft, run.remindAt?.toISOString()]);

  test('count down to their last day, with a reminder the morning before', () => {
    const week = bought(go, '2027-03-10');
    const reminder = '2027-03-15T07:00:00.000Z';
    expect(status('2027-03-01', week)).toEqual([[7, reminder]]);
    expect(status('2027-03-16', week)).toEqual([[1, reminder]]);
    expect(status('2027-03-17', week)).toEqual([]);
  });

  test('follow each other when bought together, and need no reminder once topped up', () => {
    expect(status('2027-03-01', bought(pro, '2027-03-01'), bought(go, '2027-03-01'))).toEqual([
      [37, '2027-04-05T07:00:00.000Z'],
    ]);
    expect(status('2027-03-05', bought(go, '2027-03-01'), bought(go, '2027-03-05'))).toEqual([
      [3, undefined],
      [7, '2027-03-10T07:00:00.000Z'],
    ]);
  });

  test('pay for the SIM only the first time', () => {
    const priceAfter = (offer) => priceWithSim(withOwnedSims(ahlan100, ownedSims([bought(offer, '2027-03-01')])));
    expect(priceAfter(go)).toBe('125.00');
    expect(priceAfter(ahlan150)).toBe('100.00');
  });
});
