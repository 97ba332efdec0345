import sharp from 'sharp';
import { specimenPage } from '#testing/passports/specimen.js';
import { button, expectAccessible, goOffline, openApp, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { starting, wordsIn } from './support/words.js';

for (const language of ['en', 'ar']) {
  const t = wordsIn(language);

  test(`a turned 12-megapixel picture fills the traveller, after a failed one (${language})`, async ({
    page,
    backend,
  }) => {
    async function choose(picture) {
      const chooser = page.waitForEvent('filechooser');
      await button(page, t('passport.choose')).last().click();
      await (await chooser).setFiles({ name: 'page.jpg', mimeType: 'image/jpeg', buffer: await picture.toBuffer() });
    }
    await openApp(page, '/permit/apply', { as: await backend.signIn(), language });
    await expect(button(page, t('passport.photograph'))).toBeInViewport();
    await choose(sharp(specimenPage().bytes).extract({ left: 0, top: 0, width: 750, height: 400 }));
    await expect(shown(page, t('passport.advice.no_passport_found'))).toBeInViewport({ timeout: 20_000 });

    await choose(sharp(specimenPage().bytes).resize(4000, 3000).withMetadata({ orientation: 6 }));
    await expect(page.getByRole('img', { name: t('passport.linesPicture') })).toBeInViewport({ timeout: 20_000 });
    await expectAccessible(page);
    await button(page, t('passport.fill')).click();
    await expect(page.getByRole('textbox', { name: t('permit.fields.surname'), exact: true })).toHaveValue('SPECIMEN');
  });

  test(`a guest with no signal learns whether they need a permit (${language})`, async ({ page }) => {
    await openApp(page, '/permit', { language });
    await expect(button(page, starting(t('entry.title')))).toBeInViewport();
    await button(page, starting(t('entry.title'))).click();
    await button(page, starting(t('entry.nationality'))).click();
    await goOffline(page);
    await page.getByRole('searchbox').fill('Nigeria');
    await page.keyboard.press('Enter');
    await expect(shown(page, t('entry.kinds.permit'))).toBeInViewport();
    await page.getByRole('checkbox', { name: t('entry.stopover') }).click();
    await expect(shown(page, t('entry.groups.TRANSIT'))).toBeInViewport();
    await expectAccessible(page);
  });
}
