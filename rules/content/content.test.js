import fc from 'fast-check';
import { aPlace, aRideProvider, aSimOffer, anEmbassy } from '../../testing/contentSamples.js';
import { check } from '../common/check.js';
import { toTime, WEEKDAYS } from '../common/dates.js';
import { STARTER } from '../starter/index.js';
import { hoursOf, parseHours, printHours } from './hoursText.js';
import { CONTENT_SCHEMAS, CONTENT_COLLECTIONS } from './schemas.js';

const faults = (collection, item) => check(CONTENT_SCHEMAS[collection], item).fields;
const everyDay = (...pairs) => hoursOf(() => pairs);

test.each(CONTENT_COLLECTIONS)('every starter record of %s passes unchanged', (collection) => {
  for (const item of STARTER[collection]()) {
    const { value, fields } = check(CONTENT_SCHEMAS[collection], item);
    expect({ ...item, ...value, fields }).toEqual(item);
  }
});

test.each([
  [{ validity_days: 0 }, { validity_days: 'too_small' }],
  [{ validity_days: '' }, { validity_days: 'required' }],
  [{ price_qar: '-5' }, { price_qar: 'negative' }],
  [{ price_qar: '12,50' }, { price_qar: 'bad_number' }],
  [{ price_qar: '1.005' }, { price_qar: 'too_precise' }],
  [{ price_qar: '999999999' }, { price_qar: 'too_large' }],
  [{ data_gb: 0 }, { data_gb: 'not_positive' }],
  [{ url: 'javascript:alert(1)' }, { url: 'bad_url' }],
])('a SIM offer with %j is refused', (fields, expected) => {
  expect(faults('sim-offers', aSimOffer(fields))).toEqual(expected);
});

test('prices are tidied to two decimals', () => {
  const { value } = check(CONTENT_SCHEMAS['sim-offers'], aSimOffer({ price_qar: '٠٧٥٫٥٠٠', sim_fee_qar: '' }));
  expect(value).toMatchObject({ price_qar: '75.50', sim_fee_qar: '0.00' });
});

const period = (from, to) => ({ from, to, hours: {} });

test.each([
  [
    { lat: 51.52, lng: 25.28 },
    { lat: 'position_swapped', lng: 'position_swapped' },
  ],
  [
    { lat: '25.2', lng: '55.27' },
    { lat: 'outside_qatar', lng: 'outside_qatar' },
  ],
  [{ hours: { mon: ['09:00', null] } }, { hours: 'bad_hours' }],
  [{ hours: { monday: ['09:00', '17:00'] } }, { hours: 'bad_hours' }],
  [{ hours: 'Mo 09:00-17:00' }, { hours: 'bad_hours' }],
  [{ special_hours: [null] }, { 'special_hours[0]': 'required' }],
  [{ special_hours: [period('2027-03-09', '2027-02-08')] }, { 'special_hours[0].to': 'period_backwards' }],
  [
    { special_hours: [period('2027-02-08', '2027-03-09'), period('2027-03-09', '2027-03-11')] },
    { special_hours: 'periods_overlap' },
  ],
  [{ photos: ['https://example.test/a.jpg'] }, { 'photos[0]': 'bad_photo' }],
])('a place with %j is refused', (fields, expected) => {
  expect(faults('places', aPlace(fields))).toEqual(expected);
});

test('an embassy has both coordinates or neither', () => {
  expect(faults('embassies', anEmbassy({ lat: '', lng: '' }))).toBeUndefined();
  expect(faults('embassies', anEmbassy({ lat: 25.3, lng: '' }))).toEqual({ lng: 'required' });
  expect(faults('embassies', anEmbassy({ lat: null, lng: 51.5 }))).toEqual({ lat: 'required' });
});

test.each([
  ['cabs://ride?to={dropoff_lat},{dropoff_lng}&from={pickup_name}', undefined],
  ['https://example.test/?q={dropoff_name}', undefined],
  ['JavaScript://%0Aalert(1)', 'bad_app_link'],
  ['java\tscript://x', 'bad_app_link'],
  ['data:text/html,x', 'bad_app_link'],
  ['{pickup_name}://x', 'bad_app_link'],
  ['cabs://ride?to={destination}', 'unknown_placeholder'],
])('the ride template %j gives %s', (deep_link_template, code) => {
  expect(faults('rides', aRideProvider({ deep_link_template }))?.deep_link_template).toBe(code);
});

describe('hours as text', () => {
  const usual = { ...everyDay(['09:00', '22:00']), fri: ['16:00', '22:00'] };
  const { fri: _, ...closedFriday } = usual;

  test.each([
    ['Sa-Th 09:00-22:00; Fr 16:00-22:00', usual],
    ['sat – thu: 9:00 – 22:00, Friday ١٦:٠٠-٢٢:٠٠;', usual],
    ['09:00-22:00; Fr off', closedFriday],
    ['Mo-Su 16:00-22:00, 08:00-12:00', everyDay(['08:00', '12:00'], ['16:00', '22:00'])],
    ['Th,Sa 18:00-26:00', { thu: ['18:00', '02:00'], sat: ['18:00', '02:00'] }],
    ['24/7; Fr 13:00-24:00', { ...everyDay(['00:00', '24:00']), fri: ['13:00', '24:00'] }],
    [' ', null],
  ])('%s', (text, hours) => expect(parseHours(text)).toEqual({ open_24_7: false, hours }));

  test.each(['24/7', 'Mo-Su 00:00-24:00'])('%s never closes', (text) =>
    expect(parseHours(text)).toEqual({ open_24_7: true, hours: null }),
  );

  test.each(['sunrise-sunset', 'Mo-Fr 09:00+', 'Mo 09:00-17:00; PH off', 'Mo 25:00-26:00', 'Summer 09:00-17:00', 'Mo'])(
    '%s cannot be held',
    (text) => expect(parseHours(text)).toBeNull(),
  );

  test('what is printed is read back', () => {
    expect(printHours({ hours: usual })).toBe('Sa-Th 09:00-22:00; Fr 16:00-22:00');
    const time = fc.integer({ min: 1, max: 1439 }).map(toTime);
    const day = fc.uniqueArray(fc.tuple(time, time), { maxLength: 3, selector: ([open]) => open });
    const property = fc.property(fc.array(day, { minLength: 7, maxLength: 7 }), (week) => {
      const place = { open_24_7: false, hours: hoursOf((name) => week[WEEKDAYS.indexOf(name)].sort()) };
      expect(parseHours(printHours(place))).toEqual(place);
    });
    fc.assert(property, { seed: 9 });
  });
});
