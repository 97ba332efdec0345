import { qatarDate } from '#rules/common/dates.js';
import { aTrip, inDays } from '#testing/samples.js';
import { button, expectAccessible, goOffline, openApp, shown } from './support/app.js';
import { DESK } from './support/browser.js';
import { expect, test } from './support/fixtures.js';
import { wordsIn } from './support/words.js';

test.use({ ownBackend: true });

const MINUTE = 60_000;
const ALERT = {
  title_en: 'Test: dust storm',
  title_ar: 'تجربة: عاصفة ترابية',
  body: 'Stay in.',
  body_ar: 'ابقَ في الداخل.',
};
const banner = (page, language = 'en') =>
  page.getByRole('alert').filter({ hasText: ALERT[`title_${language}`], visible: true });

for (const language of ['en', 'ar'])
  test(`offline, a guest sees an urgent alert until its end and not after (${language})`, async ({ page, backend }) => {
    const t = wordsIn(language);
    const editor = await backend.signInEditor();
    const end = Date.now() + 30 * MINUTE;
    await editor.post('/editor/updates', { ...ALERT, urgent: true, ends_at: new Date(end).toISOString() });
    await page.clock.install();
    await openApp(page, '/', { language });
    await expect(banner(page, language)).toBeInViewport({ ratio: 1 });
    await expectAccessible(page);
    await goOffline(page);

    await button(page, t('common.emergency')).click();
    await expect(page).toHaveURL(/emergency/);
    await expect(banner(page, language)).toBeInViewport({ ratio: 1 });
    const lastCall = await button(page, new RegExp(t('calls.fire')))
      .first()
      .boundingBox();
    expect((await banner(page, language).boundingBox()).y).toBeGreaterThan(lastCall.y + lastCall.height);

    await page.goto('/');
    await expect(banner(page, language)).toBeInViewport();
    await page.clock.pauseAt(end - 1000);
    await expect(banner(page, language)).toBeInViewport();
    await page.clock.runFor(1001);
    await expect(banner(page, language)).toHaveCount(0);
    await page.clock.resume();
    await page.reload();
    await expect(button(page, t('common.emergency'))).toBeVisible();
    await expect(shown(page, ALERT[`title_${language}`])).toHaveCount(1);
    await expect(banner(page, language)).toHaveCount(0);
  });

test('an editor confirms an alert in both languages, and withdraws it from a plan', async ({
  backend,
  anotherPage,
}) => {
  const [page, phone] = [await anotherPage(DESK), await anotherPage()];
  const editor = await backend.signInEditor();
  const box = (name) => page.getByRole('textbox', { name });
  await openApp(page, '/editor', { as: editor });
  await button(page, 'Official updates').click();
  await button(page, 'Add').click();
  await box(/^Title in English/).fill(ALERT.title_en);
  await box(/^Text in English/).fill(ALERT.body);
  await page.getByRole('checkbox', { name: 'Urgent alert' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'An urgent alert needs this.')).toHaveCount(3);
  await box(/^Title in Arabic/).fill(ALERT.title_ar);
  await box(/^Text in Arabic/).fill(ALERT.body_ar);
  await page.getByLabel(/^Ends at.*Date/).fill(qatarDate(new Date(Date.now() + 48 * 60 * MINUTE)));
  await page.getByLabel(/^Ends at.*Time/).fill('18:00');

  await button(page, 'Save').click();
  for (const words of Object.values(ALERT)) await expect(page.getByRole('dialog').getByText(words)).toBeInViewport();
  await button(page, 'Cancel').click();
  expect((await editor.get('/editor/updates')).body.counts.urgent).toBe(0);
  await button(page, 'Save').click();
  await button(page, 'Publish the alert').click();
  await expect(button(page, /^Withdraw\b/)).toBeVisible();

  const visitor = await backend.signIn();
  await visitor.post('/trips', aTrip({ start_date: inDays(0), end_date: inDays(3) }));
  await openApp(phone, '/plan', { as: visitor });
  await expect(banner(phone)).toBeInViewport();
  await button(page, /^Withdraw\b/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(button(page, /^Withdraw\b/)).toHaveCount(0);
  await button(phone, 'Refresh').click();
  await expect(banner(phone)).toHaveCount(0);
});
