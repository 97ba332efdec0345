import fs from 'node:fs/promises';
import { button, expectAccessible, openedAddresses } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { aVisit, TRIP_DAYS } from './support/visit.js';
import { wordsIn } from './support/words.js';

async function dataOnServer(page, t) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, t('profile.download')).click()]);
  return JSON.parse(await fs.readFile(await file.path(), 'utf8'));
}

for (const language of ['en', 'ar']) {
  test(`a whole visit, from applying at home to deleting the account (${language})`, async ({ page, backend }) => {
    test.slow();
    const steps = aVisit({ page, backend, language, look: () => expectAccessible(page) });
    for (const [name, step] of Object.entries(steps)) await test.step(name, step);

    expect(await openedAddresses(page)).toEqual(['tel:999']);
    await expect(async () => {
      const data = await dataOnServer(page, wordsIn(language));
      expect(data.expenses).toMatchObject([{ amount: '100', currency: 'USD', category: 'food' }]);
      expect(new Set(data.plan_items.map(({ day }) => day)).size).toBe(TRIP_DAYS);
    }).toPass({ timeout: 15_000 });
  });
}
