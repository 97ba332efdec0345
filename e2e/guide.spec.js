import { CENTRAL_DOHA } from '#rules/common/geo.js';
import { button, expectAccessible, openApp, shown, standAt } from './support/app.js';
import { DESK } from './support/browser.js';
import { expect, test } from './support/fixtures.js';

test('desert trips, of which none is near Doha, lead to the nearest', async ({ page }) => {
  await standAt(page, CENTRAL_DOHA);
  await openApp(page, '/places/enjoy');
  await shown(page, /^Desert trip/).click();
  await expect(shown(page, /^None is within 25 km/)).toBeInViewport();
  await shown(page, /^Khor Al Adaid/).click();
  await expect(shown(page, /^A usual visit/)).toBeVisible();
  await expectAccessible(page);
});

test.describe('in the console', () => {
  test.use({ ...DESK, ownBackend: true });

  test('an exported workbook imports again, and a point is set on the map', async ({ page, backend }) => {
    await openApp(page, '/editor', { as: await backend.signInEditor() });
    await button(page, 'Import and export').click();
    const download = page.waitForEvent('download');
    await button(page, 'Export for Excel').click();
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a file').click();
    await (await chooser).setFiles(await (await download).path());
    await expect(shown(page, 'This file would change nothing.')).toBeVisible({ timeout: 30_000 });

    await button(page, 'Places').click();
    await button(page, /^Add/).click();
    await button(page, 'Set on the map').click();
    await button(page, 'Use this point').click();
    await expect(page.getByLabel(/^Latitude/)).toHaveValue(/^25\.\d+$/);
    await expect(page.getByLabel(/^Longitude/)).toHaveValue(/^51\.\d+$/);
  });
});
