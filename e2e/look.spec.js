import { inDays } from '#testing/samples.js';
import { button, expectAccessible, openApp, shown } from './support/app.js';
import { DESK } from './support/browser.js';
import { expect, test } from './support/fixtures.js';

const inkOf = (locator) => locator.evaluate((element) => getComputedStyle(element).color);
const [DARK_INK, LIGHT_INK] = ['rgb(51, 51, 51)', 'rgb(233, 237, 242)'];

test('a first launch takes a nationality and dates, which Home and the embassy guide then use', async ({ page }) => {
  await openApp(page, '/', { fresh: true });
  await expect(button(page, 'Emergency')).toBeInViewport();
  await expect(button(page, 'Continue as guest')).toBeInViewport();
  await button(page, /^Nationality/).click();
  await page.getByRole('dialog').getByLabel('Search').fill('Japanese');
  await button(page, 'Japan').click();
  await page.getByLabel('Arriving').fill(inDays(12));
  await page.getByLabel('Leaving').fill(inDays(11));
  await expect(shown(page, 'This is before you arrive.')).toBeInViewport();
  await page.getByLabel('Leaving').fill(inDays(16));
  await button(page, 'Continue as guest').click();
  await expect(shown(page, 'Qatar in 12 days')).toBeInViewport();
  await page.goto('/embassy');
  await expect(shown(page, 'Japan').first()).toBeInViewport();
});

test('the app turns dark with the phone, but not under a search that is being typed', async ({ page }) => {
  await openApp(page);
  expect(await inkOf(shown(page, 'Explore'))).toBe(DARK_INK);
  await button(page, /^Search/).click();
  await page.getByRole('searchbox').fill('souq');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(shown(page, 'Souq Waqif').first()).toBeInViewport();
  await expect(page.getByRole('searchbox')).toHaveValue('souq');
  await Promise.all([page.waitForEvent('load'), button(page, 'Back').click()]);
  expect(await inkOf(shown(page, 'Explore'))).toBe(LIGHT_INK);
  for (const path of ['/', '/emergency', '/places/discover', '/connect']) {
    await page.goto(path);
    await expect(page.getByRole('heading').nth(1).or(page.getByTestId('place-row').first()).first()).toBeVisible();
    await expectAccessible(page);
  }
});

test('a wide window has Home in two columns', async ({ anotherPage }) => {
  const page = await anotherPage(DESK);
  await openApp(page);
  await expect(shown(page, 'Latest updates')).toBeInViewport();
  const [updates, tiles] = [
    await shown(page, 'Latest updates').boundingBox(),
    await shown(page, 'Explore').boundingBox(),
  ];
  expect(tiles.x).toBeGreaterThan(updates.x + updates.width);
});
