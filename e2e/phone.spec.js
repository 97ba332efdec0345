import { button, goOffline, openApp, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';

for (const path of ['/emergency', '/emergency/phrases'])
  test(`the offline banner leaves the calls where they are, at ${path}`, async ({ page }) => {
    await openApp(page, path);
    await expect(button(page, 'Back')).toBeVisible();
    const ambulance = button(page, /^Ambulance\s*999/);
    await expect(ambulance).toHaveCount(1);
    const before = await ambulance.boundingBox();
    await goOffline(page);
    await expect(shown(page, /^Offline/)).toBeInViewport();
    expect(await ambulance.boundingBox()).toEqual(before);
  });
