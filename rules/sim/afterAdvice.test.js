import { SIM_OFFERS } from '../starter/simOffers.data.js';
import { readActivationCode } from './activationCode.js';
import { cheapestSimPlans } from './advice.js';
import { nextOneUp, ownPriceInQar, whyItWins } from './reasons.js';
import { shopsFor } from './shops.js';
import { dataOutlook } from './topUp.js';

const [basic, , , , , ahlan100] = SIM_OFFERS;
const advice = (need) => cheapestSimPlans(SIM_OFFERS, need);

test.each([
  [{ days: 10, gb: 8 }, 'fee', '25.00'],
  [{ days: 10, gb: 8, owned: ['Vodafone'] }, 'tie', '0.00'],
  [{ days: 3, gb: 0.3 }, 'packs', '65.00'],
])('for %j the winner wins by its %s', (need, because, saves) => {
  expect(whyItWins(advice(need))).toEqual({ because, saves });
});

test('the next one up from Plus is Pro, and an unlimited pack has none', () => {
  const need = { days: 10, gb: 8 };
  expect(nextOneUp(SIM_OFFERS, need, advice(need)[0])).toMatchObject({ packs: [{ name: 'Visitor SIM Pro' }] });
  expect(nextOneUp(SIM_OFFERS, need, { packs: [{ ...basic, data_gb: null }] })).toBeNull();
});

test('a price of their own is multiplied exactly, and rounded once', () => {
  const price = { amount: '10.10', rate_to_qar: '3.65' };
  expect(ownPriceInQar({ ...price, per: 'trip' }, { days: 10 })).toBe('36.87');
  expect(ownPriceInQar({ ...price, per: 'day' }, { days: 10, people: 2 })).toBe('737.30');
});

describe('10 GB from 1 to 14 March', () => {
  const run = { firstDay: '2027-03-01', lastDay: '2027-03-14', offers: [ahlan100] };
  const outlook = (gb, on, lastDay) => dataOutlook(SIM_OFFERS, { run, reading: { gb, on }, lastDay, mbPerDay: 800 });

  test('8 GB left after four days lasts', () =>
    expect(outlook(8, '2027-03-05')).toEqual({ mbPerDay: 500, measured: true, lasts: true }));

  test('6 GB left runs out on the 11th, and the top-up is on the same SIM with no fee', () =>
    expect(outlook(6, '2027-03-05')).toMatchObject({
      mbPerDay: 1000,
      shortFrom: '2027-03-11',
      because: 'data',
      topUp: { total_qar: '75.00', packs: [{ name: 'Ahlan 75' }] },
    }));

  test('data to spare does not outlast the pack', () =>
    expect(outlook(9, '2027-03-05', '2027-03-24')).toMatchObject({
      shortFrom: '2027-03-15',
      because: 'days',
      topUp: { packs: [{ name: 'Ahlan 100' }] },
    }));

  test('on the first day the pace is assumed, and nothing left is short at once', () =>
    expect(outlook(0, '2027-03-01')).toMatchObject({ mbPerDay: 800, measured: false, shortFrom: '2027-03-01' }));
});

const CODE = 'LPA:1$rsp.example.test$AB-12';
test.each([
  CODE,
  ` \u200e${CODE}\r\n`,
  '1$rsp.example.test$AB-12',
  'lpa:1$rsp.example.test$AB-12',
  `Your code is "${CODE}". Again: ${CODE}.`,
  `https://example.test/install?carddata=${encodeURIComponent(CODE)}`,
])('%j holds one activation code', (text) =>
  expect(readActivationCode(text)).toEqual({ code: CODE, address: 'rsp.example.test', matchingId: 'AB-12' }),
);

test('optional fields are kept, and no code or two are named', () => {
  expect(readActivationCode(`${CODE}$1.3.6$1.`).code).toBe(`${CODE}$1.3.6$1`);
  for (const text of ['', 'LPA:1$', 'LPA:2$rsp.example.test$A', 'https://example.test'])
    expect(readActivationCode(text)).toEqual({ error: 'no_activation_code' });
  expect(readActivationCode(`${CODE} ${CODE}3`)).toEqual({ error: 'several_activation_codes' });
});

test("an offer's shops are the editor's, or else its operator's, nearest first", () => {
  const shop = (id, name_en, lat, more) => ({ id, name_en, lat, lng: 51.5, subcategory: 'mobile_phone', ...more });
  const places = [
    shop('far', 'Vodafone', 25.4),
    shop('near', 'VODAFONE Mall', 25.3),
    shop('shut', 'Vodafone', 25.3, { active: false }),
    shop('other', 'Ooredoo', 25.3),
  ];
  const ids = (offer) => shopsFor(offer, places, { lat: 25.28, lng: 51.5 }).map(({ place }) => place.id);
  expect([ids(ahlan100), ids({ ...ahlan100, place_ids: ['far'] }), ids(basic)]).toEqual([['near', 'far'], ['far'], []]);
});
