// Node has what the phone's engine lacks, so it is taken away here before the app's first import.
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes) }));

test('ids and Arabic plurals work without crypto and Intl.PluralRules', async () => {
  Object.defineProperty(globalThis, 'crypto', { value: undefined, writable: true });
  delete Intl.PluralRules;
  require('../src/config/polyfills');

  expect(require('../src/services/account/changes').creation('trips', {}).id).toMatch(/^[\da-f-]{36}$/);
  expect(globalThis.crypto.getRandomValues(new Uint8Array(16)).some(Boolean)).toBe(true);
  await require('../src/i18n').i18n.changeLanguage('ar');
  expect([1, 2, 5, 11].map(require('../src/i18n/format').formatDays)).toEqual([
    'يوم واحد',
    'يومان',
    '5 أيام',
    '11 يومًا',
  ]);
});
