import fc from 'fast-check';
import { RIDE_PROVIDERS } from '../starter/rides.data.js';
import { inOrder, isGoodPickup, rideEnd, rideLink, storeLink } from './links.js';

const [uber, karwa] = RIDE_PROVIDERS;
const pickup = { lat: 25.3, lng: 51.5 };
const dropoff = { lat: 25.28, lng: 51.53, name: 'Souq Waqif' };
const parametersOf = (link) => Object.fromEntries(new URL(link).searchParams);

const withRawBrackets = { deep_link_template: decodeURI(uber.deep_link_template) };

test.each([uber, withRawBrackets])(
  'both ends are filled in, and brackets escaped, in $deep_link_template',
  (provider) => {
    const link = new URL(rideLink(provider, { pickup, dropoff }));
    expect(link.search).toBe(
      '?action=setPickup&pickup%5Blatitude%5D=25.3&pickup%5Blongitude%5D=51.5' +
        '&dropoff%5Blatitude%5D=25.28&dropoff%5Blongitude%5D=51.53&dropoff%5Bnickname%5D=Souq%20Waqif',
    );
    expect([link.protocol, link.searchParams.get('dropoff[nickname]')]).toEqual(['uber:', 'Souq Waqif']);
  },
);

test("whatever else a URL cannot hold is escaped in a template's own text", () => {
  const link = rideLink({ deep_link_template: 'cab://book?via=a|ب&to={dropoff_name}' }, { dropoff });
  expect(link).toBe('cab://book?via=a%7C%D8%A8&to=Souq%20Waqif');
});

test('parameters with no value are left out, and a drop-off always has a name', () => {
  expect(rideLink(uber, {})).toBe('uber://?action=setPickup');
  expect(parametersOf(rideLink(uber, { dropoff: { lat: 25.28, lng: 51.53 } }))).toEqual({
    action: 'setPickup',
    'dropoff[latitude]': '25.28',
    'dropoff[longitude]': '51.53',
    'dropoff[nickname]': '25.28000, 51.53000',
  });
});

test('a placeholder in the path is filled, or the path ends before it', () => {
  const provider = { deep_link_template: 'cab://book/{dropoff_lat},{dropoff_lng}?from={pickup_name}' };
  expect(rideLink(provider, { dropoff })).toBe('cab://book/25.28,51.53');
  expect(rideLink(provider, { pickup })).toBe('cab://book/');
});

test('a name stays one value, whatever it holds', () => {
  const anyName = fc.oneof(
    fc.constantFrom('A&action=x#y', '{pickup_lat} $&'),
    fc.string({ unit: 'binary', minLength: 1 }),
  );
  const property = fc.property(anyName, (name) => {
    const parameters = parametersOf(rideLink(uber, { pickup, dropoff: { ...dropoff, name } }));
    expect(parameters).toMatchObject({ action: 'setPickup', 'dropoff[nickname]': name });
  });
  fc.assert(property, { seed: 7 });
});

test.each([null, '', 'not a link', 'JavaScript://%0aalert(1)', 'file:///data'])(
  'the template %j opens nothing',
  (template) => {
    expect(rideLink({ deep_link_template: template }, { dropoff })).toBeNull();
  },
);

test('each system has its own store, or else the general one', () => {
  expect(storeLink(karwa, 'ios')).toBe('https://apps.apple.com/app/id1050410517');
  expect(storeLink({ ...karwa, store_url_ios: null }, 'ios')).toBe(karwa.store_url);
  expect(inOrder([karwa, uber])).toEqual([uber, karwa]);
});

test('a position that is rough, old, abroad or no number is not a pickup', () => {
  const at = new Date('2027-03-10T10:00:00Z');
  const fix = { ...pickup, at: at.getTime() - 60_000 };
  const fixes = [fix, { ...fix, approximate: true }, { ...fix, at: fix.at - 600_000 }, { ...fix, lat: 51 }, null];
  expect(fixes.map((each) => isGoodPickup(each, at))).toEqual([true, false, false, false, false]);
  expect([rideEnd(NaN, 51), rideEnd(25), rideEnd(95, 51)]).toEqual([null, null, null]);
});
