import { asPbf } from '#testing/streets/pbf.js';
import { townExtract } from '#testing/streets/town.js';
import { button, expectAccessible, openApp, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';

test.use({ ownBackend: true, viewport: { width: 1280, height: 800 } });

async function choose(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name: 'town.osm.pbf', mimeType: 'application/octet-stream', buffer });
}

test('an editor imports a map, and a visitor on mobile data is asked before it is fetched', async ({
  page,
  backend,
  anotherPage,
}) => {
  const extract = asPbf(townExtract());
  await openApp(page, '/editor', { as: await backend.signInEditor() });
  await expect(shown(page, 'No street map yet')).toBeInViewport();
  await button(page, 'Import a map').click();
  await choose(page, extract.subarray(0, -200));
  await expect(shown(page, /cut off or damaged/)).toBeInViewport({ timeout: 30_000 });
  await choose(page, extract);
  await expect(shown(page, /This is a preview/)).toBeInViewport({ timeout: 30_000 });
  await expectAccessible(page);
  await button(page, 'Import this map').click();
  await expect(shown(page, /^Imported\./)).toBeInViewport({ timeout: 30_000 });

  const phone = await anotherPage({ viewport: { width: 390, height: 844 } });
  const fetched = [];
  phone.context().on('response', (answer) => answer.url().endsWith('/api/map') && fetched.push(answer.status()));
  await phone.addInitScript(() => Object.defineProperty(navigator.connection, 'type', { value: 'cellular' }));
  await openApp(phone);
  await expect(shown(phone, /It takes 1 MB of data/)).toBeInViewport({ timeout: 15_000 });
  expect(fetched).toEqual([]);
  await button(phone, 'Download the map').click();
  await expect(shown(phone, /MB/)).toHaveCount(0);
  expect(fetched).toEqual([200]);
});
