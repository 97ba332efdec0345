import fs from 'node:fs/promises';
import { button, expectAccessible, openApp, shown } from './support/app.js';
import { DESK, PHONE } from './support/browser.js';
import { expect, test } from './support/fixtures.js';

test.use({ ...DESK, ownBackend: true });

async function choose(page, name, text) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles({ name: 'places.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('an editor exports places, mends a refused file, previews it and imports it', async ({
  page,
  backend,
  anotherPage,
}) => {
  const editor = await backend.signInEditor();
  const owls = async () => (await editor.get('/editor/places?q=night owl')).body.total;
  const swapped = 'Name;Type;Latitude;Longitude\nNight Owl;Pharmacy;51,5;25,3';
  await openApp(page, '/editor', { as: editor });
  await button(page, 'Import and export').click();

  const download = page.waitForEvent('download');
  await button(page, 'Export as CSV').click();
  const exported = await fs.readFile(await (await download).path(), 'utf8');
  expect(exported).toContain('شيراتون الدوحة');
  await choose(page, 'Choose a file', exported);
  await expect(shown(page, 'This file would change nothing.')).toBeVisible();

  await choose(page, 'Choose a file', swapped);
  await expect(page.getByRole('row', { name: /2 lat 51,5 Latitude and longitude are swapped/ })).toBeVisible();
  await expectAccessible(page);

  await choose(page, 'Choose a file', `${exported.replace('W Doha', 'W Hotel')},,pharmacy,Night Owl,,,,,,25.3,51.5`);
  await expect(shown(page, 'name_en: W Doha → W Hotel')).toBeVisible();
  await expectAccessible(page);
  expect(await owls()).toBe(0);
  const [{ id }] = (await editor.get('/editor/places?q=W Doha')).body.items;
  await editor.put(`/editor/places/${id}`, { phone: '4000 0002' });
  await button(page, 'Add 1 and change 1').click();
  await expect(shown(page, /somebody changed these records/)).toBeInViewport();
  await expect(shown(page, /^phone: .*\+97440000002/)).toBeVisible();
  await button(page, 'Add 1 and change 1').click();
  await expect(shown(page, /^Imported/)).toBeVisible();
  expect(await owls()).toBe(1);

  const phone = await anotherPage(PHONE);
  await openApp(phone, '/editor/import', { as: editor, language: 'ar' });
  await choose(phone, 'اختيار ملف', swapped);
  await expect(shown(phone, /خط العرض وخط الطول معكوسان/)).toBeVisible();
  await expectAccessible(phone);
});
