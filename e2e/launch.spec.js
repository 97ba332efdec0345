import { button, expectAccessible, openApp, openedAddresses, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const EMERGENCY = 'Emergency · الطوارئ';
const ambulance = (page) => button(page, /^Ambulance\s*999/);

test.use({ serviceWorkers: 'block' });

/** The launch screen stays while the device's preferences cannot be read. Resolves to a function that lets them be. */
async function holdStorage(page) {
  await page.addInitScript(() => {
    const held = new Promise((resolve) => (window.releaseStorage = resolve));
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      return key === 'preferences' ? held.then(() => getItem.call(this, key)) : getItem.call(this, key);
    };
  });
  return () => page.evaluate(() => window.releaseStorage());
}

test('the page has the calls before the app arrives, and the app then opens on Emergency', async ({ page }) => {
  let arrive;
  const held = new Promise((resolve) => (arrive = resolve));
  await page.route('**/_expo/**', (route) => held.then(() => route.continue()));
  await page.goto('/', { waitUntil: 'commit' });
  await page.getByText(EMERGENCY).click();
  for (const name of [/^Ambulance/, /^Police/, /^Fire/])
    await expect(page.getByRole('link', { name })).toHaveAttribute('href', 'tel:999');

  arrive();
  await expect(shown(page, 'Where I am')).toBeVisible();
  await expect(page).toHaveURL(/\/emergency$/);
  await button(page, 'Back').click();
  await expect(button(page, 'Continue as guest')).toBeVisible();
});

test('the calls work while storage hangs, and do not move when the app opens', async ({ page }) => {
  const release = await holdStorage(page);
  await openApp(page);
  await expect(button(page, EMERGENCY)).toBeVisible();
  await expectAccessible(page);
  await button(page, EMERGENCY).click();
  const before = await ambulance(page).boundingBox();
  await ambulance(page).click();
  expect(await openedAddresses(page)).toEqual(['tel:999']);
  await expectAccessible(page);

  await release();
  await expect(button(page, 'Back')).toBeVisible();
  expect(await ambulance(page).boundingBox()).toEqual(before);
});

test("Home's Emergency button takes the place of the launch screen's", async ({ page }) => {
  const release = await holdStorage(page);
  await openApp(page);
  const corner = async (name) => {
    const { x, y, width, height } = await button(page, name).boundingBox();
    return [x + width, y + height].map(Math.round);
  };
  const before = await corner(EMERGENCY);
  await release();
  expect(await corner('Emergency')).toEqual(before);
});

test('a change of language does not return to the emergency that the app was opened on', async ({ page }) => {
  await openApp(page, '/emergency', { fresh: true });
  await button(page, 'Back').click();
  await button(page, 'العربية').click();
  await expect(button(page, 'English')).toBeVisible();
  await expect(page).not.toHaveURL(/emergency/);
});

// The guide and the icons take the rest of the 600 kB that bench/scale/firstDownload.js aims at.
const LAUNCH_SCRIPTS_KB = 435;

test("Welcome and a guest's Home need only the launch's scripts, which keep to their budget", async ({ page }) => {
  const noBareKeys = () =>
    expect(page.locator('#root')).not.toContainText(/\b[a-z]+\.[a-z]{2}/, { useInnerText: true });
  await openApp(page, '/', { fresh: true });
  await expect(button(page, 'Continue as guest')).toBeVisible();
  await noBareKeys();
  await button(page, 'Continue as guest').click();
  await expect(button(page, /Embassy/)).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('guide/refreshed-at'));
  await noBareKeys();

  const scripts = await page.evaluate(() =>
    performance.getEntriesByType('resource').flatMap((entry) => (entry.name.endsWith('.js') ? [entry.toJSON()] : [])),
  );
  expect(scripts.map(({ name }) => name.match(/([^/]+)-\w+\.js$/)[1]).sort()).toEqual([
    '__expo-metro-runtime',
    'index',
  ]);
  expect(scripts.reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0) / 1000).toBeLessThan(LAUNCH_SCRIPTS_KB);
});

test('a screen whose shared script did not arrive opens at the next try', async ({ page }) => {
  await page.route('**/__common-*', (route) => route.abort());
  await openApp(page, '/emergency');
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(ambulance(page)).toBeInViewport();
  await page.unroute('**/__common-*');
  await button(page, 'Try again').click();
  await expect(shown(page, 'Where I am')).toBeVisible();
});
