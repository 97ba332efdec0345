import { TOWN, townPack } from '#testing/streets/town.js';
import { button, expectAccessible, goOffline, openApp, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { dragMap, expectStreets, giveStreetPack } from './support/map.js';

const WORDS = {
  en: { street: 'Street 8', district: 'Old Town', next: 'Avenue 9', out: 'Zoom out', credit: /© OpenStreetMap contr/ },
  ar: { street: 'شارع 8', district: 'البلدة القديمة', next: 'جادة 9', out: 'تصغير', credit: /© مساهمو OpenStreetMap/ },
};

for (const [language, words] of Object.entries(WORDS)) {
  test(`${language}: offline, the map names streets and districts, and follows a drag`, async ({ page, backend }) => {
    const pack = { name: 'pack', mimeType: 'application/octet-stream', buffer: Buffer.from(townPack()) };
    await giveStreetPack(page.context(), backend.url, pack);
    await openApp(page, '/', { language });
    await goOffline(page);
    await page.goto(`/map?${new URLSearchParams({ ...TOWN.centre, name: 'Here' })}`);
    await expectStreets(page);
    await expect(shown(page, words.credit)).toBeInViewport();

    await button(page, words.out).click();
    await expect(shown(page, words.district)).toBeInViewport();
    const street = shown(page, words.street).first();
    await expect(street).toBeInViewport();
    const middleOf = (part) => part.boundingBox().then(({ x, y, width, height }) => [x + width / 2, y + height / 2]);
    const [pin, name] = [await middleOf(button(page, 'Here')), await middleOf(street)];
    expect(Math.abs(pin[1] - name[1])).toBeLessThan(3);

    await expect(shown(page, words.next)).toHaveCount(0);
    await dragMap(page, 170, 0);
    await expect(shown(page, words.next).first()).toBeInViewport();
    const [moved] = await middleOf(button(page, 'Here'));
    expect(moved - pin[0]).toBeGreaterThan(150);
    // Avenue 9 is 1.5 km west of the pin, at 218 px to the km.
    expect(Math.abs((await middleOf(shown(page, words.next).first()))[0] - (moved - 329))).toBeLessThan(4);
    await expectAccessible(page);
  });
}
