import fs from 'node:fs/promises';
import { button, expectAccessible, goOffline, openApp, openedAddresses, shown, standAt } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { starting, wordsIn } from './support/words.js';

const CORNICHE = { lat: 25.2915, lng: 51.5352 };
const WORDS = {
  en: {
    centre: 'Paediatric Emergency Centre Al Sadd',
    passport: 'passport',
    guide: /Lost or stolen passport/,
    embassy: 'embassy',
    country: 'United Kingdom',
  },
  ar: {
    centre: 'طوارئ أطفال السد',
    passport: 'جواز',
    guide: /فقدان جواز السفر/,
    embassy: 'سفارة',
    country: 'المملكة المتحدة',
  },
};

for (const [language, words] of Object.entries(WORDS))
  test(`offline, a guest finds where to take a child at 23:00, and their embassy (${language})`, async ({ page }) => {
    const t = wordsIn(language);
    await page.clock.setFixedTime('2027-01-11T23:00:00+03:00');
    await standAt(page, CORNICHE);
    await openApp(page, '/', { language });
    await goOffline(page);
    await page.reload();

    await page
      .getByRole('button', { name: t('common.emergency') })
      .first()
      .click();
    await expect(button(page, t('care.ages.children'))).toBeInViewport({ ratio: 1 });
    await button(page, t('care.ages.children')).click();
    const first = page.getByTestId('care-place').first();
    await expect(first).toContainText(words.centre);
    await expect(first).toContainText('2027');
    await expect(first).toBeInViewport({ ratio: 1 });
    await expect(button(page, t('nearest.callNumber', { number: 999 }))).toBeInViewport({ ratio: 1 });
    await button(page, `${t('common.directions')}: ${words.centre}`).click();
    await expect(page).toHaveURL(/route\?lat=25\.28078&lng=51\.50603/);

    await page.goBack();
    await expectAccessible(page);
    await button(page, `${t('care.driver')}: ${words.centre}`).click();
    await expect(page.getByTestId('driver-card')).toContainText(WORDS.ar.centre);
    await button(page, t('common.close')).click();
    await button(page, t('nearest.callNumber', { number: 999 })).click();
    expect(await openedAddresses(page)).toEqual(['tel:999']);
    await expect(shown(page, t('phrases.tell'))).toBeInViewport();

    await page.goto('/search');
    await page.getByRole('searchbox').fill(words.embassy);
    await expect(button(page, starting(t('sections.embassy'))).first()).toBeInViewport();
    await page.getByRole('searchbox').fill(words.passport);
    await button(page, words.guide).click();
    await button(page, starting(t('embassy.yours'))).click();
    await page.getByRole('dialog').getByRole('searchbox').fill(words.country);
    await button(page, words.country).click();
    await expect(shown(page, /\+97444962000/)).toBeInViewport();
    await button(page, t('emergency.callName', { name: t('embassy.phone') })).click();
    expect(await openedAddresses(page)).toEqual(['tel:+97444962000']);
    await expect(shown(page, /OnlineQatar.*2027/)).toBeVisible();
    await expectAccessible(page);
  });

test('a medical card passes to another phone by its code, and reaches no request, log or export', async ({
  page,
  backend,
  anotherPage,
}) => {
  const other = await anotherPage({ viewport: { width: 390, height: 844 } });
  const heard = [];
  for (const phone of [page, other]) {
    phone.context().on('request', (request) => heard.push(decodeURIComponent(request.url()), request.postData()));
    phone.on('console', (message) => heard.push(message.text()));
  }
  await openApp(page, '/emergency/medical-card', { as: await backend.signIn() });
  await button(page, 'Make my card').click();
  const typed = {
    Name: 'Lilja',
    Allergies: 'Penicillin, الفول السوداني',
    'Policy number': 'PX-7731',
    'Their phone': '+46701740605',
  };
  for (const [label, text] of Object.entries(typed)) await page.getByLabel(label, { exact: true }).fill(text);
  await page.getByRole('radio', { name: 'AB-' }).click();
  await button(page, 'Save').click();
  await button(page, 'Pass to a phone').click();
  const buffer = await page.getByRole('img', { name: 'Code 1 of 1' }).screenshot();

  await openApp(other, '/emergency/medical-card');
  await goOffline(other);
  await button(other, 'Receive a card').click();
  const chooser = other.waitForEvent('filechooser');
  await button(other, 'Choose a picture of it').click();
  await (await chooser).setFiles({ name: 'code.png', mimeType: 'image/png', buffer });
  await button(other, 'Keep this card').click();
  await expect(button(other, 'I am safe')).toBeVisible();
  await other.reload();
  for (const text of [...Object.values(typed), 'AB-']) await expect(shown(other, text)).toBeVisible();
  await expectAccessible(other);

  await page.goto('/profile');
  const download = page.waitForEvent('download');
  await button(page, /Download my data/).click();
  const exported = String(await fs.readFile(await (await download).path()));
  expect(exported).toContain('@');
  expect([...heard, exported].join()).not.toMatch(/Lilja|Penicillin|السوداني|PX-7731|46701740605/);
});
