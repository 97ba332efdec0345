import { button, expectAccessible, goOffline, openApp, openedAddresses, shown, standAt } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const CORNICHE = { lat: 25.2915, lng: 51.5352 };
const SMALLEST_PHONE = { width: 320, height: 568 };

const cutApi = (page) => page.context().route('**/api/**', (route) => route.abort());

async function callAmbulance(page) {
  await button(page, /^Ambulance\s*999/).click();
  expect(await openedAddresses(page)).toEqual(['tel:999']);
}

async function throughHealth(page) {
  await button(page, 'Continue as guest').click();
  await button(page, 'Health').click();
  await callAmbulance(page);
}

/** Rewrites all that the app has stored, from a page on which the app is not running. */
async function damageStorage(page, { find, put }) {
  await openApp(page);
  await page.waitForFunction(() => localStorage.getItem('guide/refreshed-at'));
  await page.goto('/api/health');
  await page.evaluate(
    async ([pattern, replacement]) => {
      const damage = (text) => text.replace(new RegExp(pattern, 's'), replacement);
      const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      for (const key of ['session/user', 'session-token', 'guest/medical-card', ...Object.keys(localStorage)])
        localStorage.setItem(key, damage(localStorage.getItem(key) ?? '{}'));
      const store = (await done(indexedDB.open('keyval-store')))
        .transaction('keyval', 'readwrite')
        .objectStore('keyval');
      for (const key of await done(store.getAllKeys())) await done(store.put(damage(await done(store.get(key))), key));
    },
    [find, put],
  );
  await cutApi(page);
  await page.goto('/');
}

test('acceptance 1: a guest on a fresh install dials the ambulance, and can copy the number', async ({ page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, '/', { fresh: true });
  await throughHealth(page);
  await button(page, 'Copy 999').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('999');
});

test('acceptance 1: with the API unreachable from the first moment, on the smallest phone', async ({ page }) => {
  await page.setViewportSize(SMALLEST_PHONE);
  await cutApi(page);
  await openApp(page, '/', { fresh: true });
  await throughHealth(page);
  await expect(shown(page, /^Offline/)).toBeVisible();
  for (const name of [/^Ambulance\s*999/, /^Police\s*999/, /^Fire\s*999/])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await expect(shown(page, 'Adults only')).toBeVisible();
});

test('acceptance 1: with location hanging', async ({ page }) => {
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript(() => Object.assign(navigator.geolocation, { getCurrentPosition() {}, watchPosition() {} }));
  await openApp(page, '/', { fresh: true });
  await throughHealth(page);
  await expect(page.getByTestId('call-script').getByText(/Finding your position|could not be found/)).toBeVisible();
  await expect(shown(page, 'Adults only')).toBeVisible();
});

test('acceptance 1: with corrupt stored data', async ({ page }) => {
  await damageStorage(page, { find: '.{0,9}$', put: '\u0000{"' });
  await throughHealth(page);
  await expect(shown(page, 'Adults only')).toBeVisible();
});

test('acceptance 1: with stored records of the wrong shape', async ({ page }) => {
  await damageStorage(page, { find: '"items":\\[', put: '"items":[null,7,{"kind":"ambulance","number":{}},' });
  await page.goto('/emergency');
  await expect(shown(page, 'Where I am')).toBeVisible();
  await callAmbulance(page);
});

test.describe('with no service worker', () => {
  test.use({ serviceWorkers: 'block' });

  test('the calls work when the rest of the page cannot be downloaded, and it can be tried again', async ({ page }) => {
    await page.route('**/Help-*.js', (route) => route.abort());
    await openApp(page, '/emergency');
    await expect(shown(page, /The calls above still work/)).toBeVisible();
    await callAmbulance(page);
    await page.unrouteAll();
    await button(page, 'Try again').click();
    await expect(shown(page, 'Where I am')).toBeVisible();
  });
});

test('the position, the nearest help and the pages behind them are accessible', async ({ page }) => {
  await standAt(page, CORNICHE);
  await openApp(page, '/emergency');
  await expect(shown(page, '7HQH7GRP+H3')).toBeVisible();
  await expect(button(page, /Paediatric Emergency Centre Al Sadd 3\.2 km/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /^What to say/).click();
  await expect(shown(page, 'هذا الشخص لا يتنفس.')).toBeVisible();
  await expectAccessible(page);
  await page.goBack();

  await button(page, /^Medical card/).click();
  await button(page, 'Make my card').click();
  await page.getByLabel('Allergies').fill('Penicillin');
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/medical-card$/);
  await page.reload();
  await expect(shown(page, 'Penicillin')).toBeVisible();
  await expectAccessible(page);
});

test('the sketch keeps east on the right in Arabic, and pans and zooms', async ({ page }) => {
  await standAt(page, CORNICHE);
  await openApp(page, '/map?lat=25.29255&lng=51.50205&name=Hamad', { language: 'ar' });
  const [pin, you] = [button(page, 'Hamad'), page.getByRole('img', { name: 'أنت' })];
  const xOf = async (part) => (await part.boundingBox()).x;
  await expect(you).toBeVisible();
  const before = await xOf(pin);
  expect(before).toBeLessThan(await xOf(you));

  await page.mouse.move(200, 500);
  await page.mouse.down();
  await page.mouse.move(260, 500, { steps: 12 });
  await page.mouse.up();
  await expect.poll(() => xOf(pin)).toBeGreaterThan(before + 40);
  await button(page, 'عرض الكل').click();
  await expect.poll(() => xOf(pin)).toBeCloseTo(before);

  await expect(page.getByRole('img', { name: /1 كم/ })).toBeVisible();
  await button(page, 'تصغير').click();
  await expect(page.getByRole('img', { name: /2 كم/ })).toBeVisible();
  await expectAccessible(page);
});

test('every marker is in the list of a map, also those that share a pin', async ({ page }) => {
  await standAt(page, CORNICHE);
  await openApp(page, '/emergency');
  await expect(shown(page, 'Nearest help')).toBeVisible();
  const listed = await button(page, /^Map: /).count();
  expect(listed).toBeGreaterThanOrEqual(6);
  await button(page, 'On this map').click();
  await expect(page.getByRole('dialog').getByRole('button', { name: /^\d+\. / })).toHaveCount(listed);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Hamad General/ })
    .click();
  await expect(page).toHaveURL(/place/);
});

test('acceptance 10: in airplane mode a cached embassy shows, with the offline banner', async ({ page }) => {
  await openApp(page);
  await page.waitForFunction(() => localStorage.getItem('guide/refreshed-at'));
  await goOffline(page);
  await page.reload();
  await button(page, 'Embassy').click();
  await button(page, /^Country/).click();
  await page.getByRole('searchbox').fill('united kingdom');
  await button(page, 'United Kingdom').click();
  await expect(shown(page, '+97444962000')).toBeVisible();
  await expect(shown(page, /^Offline – last updated/)).toBeVisible();
  await expect(button(page, 'Embassy of United Kingdom')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Call').click();
  expect(await openedAddresses(page)).toEqual(['tel:+97444962000']);

  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('+97444962000');
});
