import { SIM_OFFERS } from '#rules/starter/simOffers.data.js';
import { aTrip, inDays } from '#testing/samples.js';
import { button, expectAccessible, goOffline, openApp, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const WORDS = {
  en: {
    connect: 'Connect',
    days: 'Days',
    data: 'Data in GB',
    addToPlan: 'Add to plan',
    refresh: 'Refresh',
    all: /^All SIM offers/,
    tick: /^Compare /,
    compare: 'Compare 2 offers',
    view: /^View /,
    where: 'Where to buy',
  },
  ar: {
    connect: 'الاتصالات',
    days: 'الأيام',
    data: 'البيانات بالغيغابايت',
    addToPlan: 'أضف إلى الخطة',
    refresh: 'تحديث',
    all: /^كل عروض الشرائح/,
    tick: /^قارن /,
    compare: 'قارن العروض (2)',
    view: /^عرض /,
    where: 'أين تشتريها',
  },
};

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const bundles = (page) => page.getByTestId('sim-bundle');
const CASE_10 = [/Ooredoo.*100\.00.*Visitor SIM Plus/, /Vodafone.*125\.00.*Ahlan 100/];

for (const [language, words] of Object.entries(WORDS)) {
  test(`a guest offline is advised for 10 days and 8 GB, and compares offers (${language})`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await openApp(page, '/', { language });
    await goOffline(page);
    await button(page, words.connect).click();
    await field(page, words.days).fill('10');
    await expect(field(page, words.data)).toHaveValue('8');
    await expect(bundles(page)).toHaveText(CASE_10);
    await expectAccessible(page);

    await button(page, words.all).click();
    for (const index of [0, 2]) await page.getByRole('checkbox', { name: words.tick }).nth(index).click();
    await expectAccessible(page);
    await button(page, words.compare).click();
    await expect(button(page, words.view)).toHaveCount(2);
    await expectAccessible(page);
    await button(page, words.view).last().click();
    await expect(shown(page, words.where)).toBeVisible();
    await expectAccessible(page);
  });

  test(`a 35-day trip gets Pro and Go, on its arrival day (${language})`, async ({ page, backend }) => {
    const visitor = await backend.signIn();
    await visitor.post('/trips', aTrip({ start_date: inDays(5), end_date: inDays(39) }));
    await openApp(page, '/connect', { as: visitor, language });
    await expect(field(page, words.days)).toHaveValue('35');
    await field(page, words.data).fill('20');
    await expect(bundles(page).first()).toHaveText(/Ooredoo.*225\.00.*Visitor SIM Pro.*Visitor SIM Go/);
    await button(page, words.addToPlan).first().click();
    await expect(page).toHaveURL(/plan/);
    await button(page, words.addToPlan).click();
    await expect
      .poll(async () => (await visitor.get('/sync/plan-items')).body.items)
      .toMatchObject([{ day: inDays(5), note: expect.stringMatching(/Visitor SIM Pro \+ Visitor SIM Go.*225\.00/) }]);
  });
}

test('holding the button runs through the days', async ({ page }) => {
  await openApp(page, '/connect');
  await button(page, 'Days: less').hover();
  await page.mouse.down();
  await expect(field(page, 'Days')).toHaveValue('1');
  await page.mouse.up();
  await button(page, 'Days: more').click();
  await expect(field(page, 'Days')).toHaveValue('2');
});

test('a browser with no share sheet saves the photo', async ({ page }) => {
  await openApp(page, '/connect/share');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles('mobile/assets/icon.png');
  await field(page, 'Caption').fill('Souq Waqif');
  await expectAccessible(page);
  await page.evaluate(() => (navigator.canShare = () => false));
  const download = page.waitForEvent('download');
  await button(page, 'Share').click();
  expect((await download).suggestedFilename()).toBe('icon.png');
});

test.describe('with content of its own', () => {
  test.use({ ownBackend: true });

  test("an editor's new price changes the advice, in both languages", async ({ backend, anotherPage }) => {
    const opened = [];
    for (const [language, words] of Object.entries(WORDS)) {
      const page = await anotherPage();
      await openApp(page, '/connect', { language });
      await field(page, words.days).fill('10');
      await expect(bundles(page)).toHaveText(CASE_10);
      opened.push({ page, words });
    }
    const editor = await backend.signInEditor();
    const { id } = SIM_OFFERS.find(({ name }) => name === 'Visitor SIM Plus');
    expect((await editor.put(`/editor/sim-offers/${id}`, { price_qar: '130.50' })).status).toBe(200);
    for (const { page, words } of opened) {
      await button(page, words.refresh).click();
      await expect(bundles(page)).toHaveText([/Vodafone.*125\.00/, /Ooredoo.*130\.50/]);
    }
  });
});
