import { CENTRAL_DOHA } from '#rules/common/geo.js';
import { aPhoto, aPlace } from '#testing/contentSamples.js';
import { button, expectAccessible, openApp, shown, standAt } from './support/app.js';
import { DESK, PHONE } from './support/browser.js';
import { expect, test } from './support/fixtures.js';

const box = (page, name) => page.getByRole('textbox', { name, exact: true });

test.use(DESK);

test.describe('with content of its own', () => {
  test.use({ ownBackend: true });

  test("an editor adds a 24/7 pharmacy, and it appears on a guest's emergency screen", async ({
    page,
    backend,
    anotherPage,
  }) => {
    await openApp(page, '/editor', { as: await backend.signInEditor() });
    await expect(button(page, /Places without hours/)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Places').click();
    await button(page, 'Add').click();
    await box(page, 'Name in English *').fill('Night Owl Pharmacy');
    await button(page, /^Section/).click();
    await button(page, 'Health').click();
    await button(page, /^Type/).click();
    await button(page, /^Pharmac/).click();
    await box(page, 'Latitude *').fill('25.2835, 51.5262');
    await page.getByRole('checkbox', { name: 'Open 24/7' }).click();
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add a photo').click();
    await (await chooser).setFiles({ name: 'front.png', mimeType: 'image/png', buffer: aPhoto().bytes });
    await expect(page.getByRole('img', { name: 'Photo 1' })).toHaveJSProperty('naturalWidth', 1);
    await expectAccessible(page);
    await button(page, 'Save').click();
    await page.getByRole('searchbox').fill('night owl');
    await expect(page.getByRole('row', { name: /Night Owl Pharmacy.*24\/7/ })).toBeVisible();

    const guest = await anotherPage(PHONE);
    await standAt(guest, CENTRAL_DOHA);
    await openApp(guest, '/emergency');
    await expect(shown(guest, 'Night Owl Pharmacy').first()).toBeVisible();
  });
});

test('weekly and special hours are set by day, and the menu asks before dropping them', async ({ page, backend }) => {
  const editor = await backend.signInEditor();
  const { id } = (await editor.post('/editor/places', aPlace({ active: false }))).body;
  await openApp(page, `/editor/places/form?id=${id}`, { as: editor });
  await button(page, 'Add hours to Sunday').click();
  await page.getByLabel('Sunday opens').fill('18:00');
  await page.getByLabel('Sunday closes').fill('02:00');
  await button(page, 'Add a period').click();
  await page.getByLabel('Period 1: first day').fill('2027-03-09');
  await page.getByLabel('Period 1: last day').fill('2027-03-08');
  await box(page, 'Period 1: hours').fill('off');
  await button(page, 'Save').click();
  await expect(shown(page, 'A period ends before it starts.')).toBeVisible();
  await expectAccessible(page);

  for (const way of ['Notes', 'Back to the app']) {
    await button(page, way).click();
    await button(page, 'Cancel').click();
  }
  await page.getByLabel('Period 1: last day').fill('2027-03-11');
  await button(page, 'Save').click();
  await expect(page.getByRole('table', { name: 'Places' })).toBeVisible();
  await expectAccessible(page);
  expect((await editor.get(`/editor/places/${id}`)).body).toMatchObject({
    hours: { sun: ['18:00', '02:00'] },
    special_hours: [{ from: '2027-03-09', to: '2027-03-11', hours: {} }],
  });
});

test('on a small phone in Arabic the console is a menu and cards', async ({ page, backend }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, '/editor', { as: await backend.signInEditor(), language: 'ar' });
  await button(page, 'القائمة').click();
  await button(page, 'عروض الشرائح').click();
  await expect(shown(page, 'Vodafone Ahlan 75')).toBeVisible();
  await expect(page.getByRole('table')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'القائمة').click();
  await button(page, 'العودة إلى التطبيق').click();
  await expect(page).toHaveURL('/');
});

test("nothing of the console is in a visitor's download", async ({ page }) => {
  await openApp(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const holding = await page.evaluate(
    async (marks) => {
      const cache = await caches.open((await caches.keys())[0]);
      const scripts = (await cache.keys()).filter(({ url }) => url.includes('.js'));
      const code = (await Promise.all(scripts.map(async (script) => (await cache.match(script)).text()))).join();
      return marks.filter((mark) => code.includes(mark));
    },
    ['Welcome to Qatar', 'Stale SIM prices', '/editor/overview', 'position_swapped'],
  );
  expect(holding).toEqual(['Welcome to Qatar']);
});
