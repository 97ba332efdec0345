import { SIM_OFFERS } from '#rules/starter/simOffers.data.js';
import { button, openApp, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';

/** Two touches on one spot, far enough apart for the first to have changed the screen. */
async function doubleTap(page, name) {
  await button(page, name).tap({ trial: true });
  const { x, y, width, height } = await button(page, name).boundingBox();
  const tap = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  // The app's timers stand still between the taps, so that a slow machine cannot part them.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await tap();
  await page.clock.runFor(200);
  await tap();
  await page.clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on Save stops at the medical card', async ({ page }) => {
  await openApp(page, '/emergency/medical-card');
  await button(page, 'Make my card').click();
  await page.getByLabel('Allergies').fill('Penicillin');
  await doubleTap(page, 'Save');
  await expect(shown(page, 'Penicillin')).toBeInViewport();
  await expect(page).toHaveURL(/medical-card$/);
});

test('a double tap on Create trip makes one trip, and stops at its plan', async ({ page, backend }) => {
  const visitor = await backend.signIn();
  await openApp(page, '/plan', { as: visitor });
  await button(page, 'Create a trip').click();
  await page.getByLabel('First day').fill('2099-03-10');
  await page.getByLabel('Last day').fill('2099-03-12');
  await doubleTap(page, 'Create trip');
  await expect.poll(async () => (await visitor.get('/sync/trips')).body.items).toHaveLength(1);
  await expect(page).toHaveURL(/\/plan(\?|$)/);
});

test('a double tap on I bought this opens one form, and on its Save records one purchase', async ({
  page,
  backend,
}) => {
  const visitor = await backend.signIn();
  await openApp(page, `/connect/offers/${SIM_OFFERS[1].id}`, { as: visitor });
  await doubleTap(page, 'I bought this');
  await expect(button(page, 'Save')).toBeInViewport();
  expect((await visitor.get('/sync/expenses')).body.items).toEqual([]);
  await doubleTap(page, 'Save');
  await expect(shown(page, '7 days left')).toBeInViewport();
  await expect(page).toHaveURL(/connect\/offers\//);
  await expect.poll(async () => (await visitor.get('/sync/expenses')).body.items).toMatchObject([{ amount: '75.00' }]);
});
