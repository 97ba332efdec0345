import sharp from 'sharp';
import { WEEKDAYS } from '#rules/common/dates.js';
import { CENTRAL_DOHA } from '#rules/common/geo.js';
import { STARTER } from '#rules/starter/index.js';
import { button, expectAccessible, goOffline, openApp, openedAddresses, shown, standAt } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const WEST_BAY = { lat: 25.3244, lng: 51.5391 };
const rows = (page) => page.getByTestId('place-row').filter({ visible: true });
const row = (page, name) => rows(page).filter({ hasText: name });
const inSection = (section) => STARTER.places().filter((place) => place.section === section);
const linesOf = async (page) =>
  (await rows(page).allInnerTexts()).map((text) => text.split('\n').filter((line) => /\w/.test(line)));

test('acceptance 5: with location, Eat is sorted by distance and each row shows km', async ({ page }) => {
  await standAt(page, WEST_BAY);
  await openApp(page);
  await button(page, 'Eat').click();
  await expect(rows(page).first()).toContainText(' km');
  await expect.poll(() => rows(page).count()).toBeGreaterThan(10);
  const distances = (await linesOf(page)).map((lines) => parseFloat(lines.find((line) => /^[\d.]+ km$/.test(line))));
  expect(distances).not.toContain(NaN);
  expect(distances).toEqual([...distances].sort((a, b) => a - b));
  await expectAccessible(page);
});

test('acceptance 7: with location denied, Transact is sorted by name with a prompt', async ({ page }) => {
  await page.context().grantPermissions([]);
  await openApp(page);
  await button(page, 'Transact').click();
  await expect(button(page, 'Enable location')).toBeVisible();
  await expect(shown(page, /^Location is off/)).toBeVisible();
  const names = inSection('transact').map((place) => place.name_en);
  await expect.poll(() => rows(page).count()).toBeGreaterThan(10);
  const listed = (await linesOf(page)).map(([name]) => name);
  expect(listed).toEqual(names.sort(new Intl.Collator('en').compare).slice(0, listed.length));
  await expect(shown(page, /\d km$/)).toHaveCount(0);
  await expectAccessible(page);
});

test.describe('opening hours, on a phone set to London time', () => {
  test.use({ ownBackend: true, timezoneId: 'Europe/London' });

  const everyDay = (pair) => Object.fromEntries(WEEKDAYS.map((day) => [day, pair]));

  async function addCafes(backend, hoursByName) {
    const editor = await backend.signInEditor();
    for (const [name, hours] of Object.entries(hoursByName)) {
      const cafe = { section: 'eat', subcategory: 'cafe', name_en: `Trial ${name}`, ...CENTRAL_DOHA, hours };
      expect((await editor.post('/editor/places', cafe)).status).toBeLessThan(300);
    }
  }

  /** `time` is in Qatar, in March 2027, when the 10th is a Wednesday. */
  async function openCafesAt(page, time) {
    await page.clock.setFixedTime(new Date(`2027-03-${time}+03:00`));
    await openApp(page, '/places/eat');
    await page.getByRole('searchbox').fill('trial');
  }

  test('acceptance 6: a place open 18:00–02:00 is marked open at 01:00 in Qatar', async ({ page, backend }) => {
    await addCafes(backend, { Late: everyDay(['18:00', '02:00']) });
    await openCafesAt(page, '10T01:00');
    await expect(row(page, 'Late')).toContainText('Open until 02:00');
  });

  test('closing time, nights, midday breaks and unknown hours', async ({ page, backend }) => {
    await addCafes(backend, {
      Daytime: everyDay(['10:00', '18:00']),
      Thursday: { thu: ['18:00', '02:00'] },
      Split: {
        fri: [
          ['08:00', '11:00'],
          ['13:30', '22:00'],
        ],
      },
      Unlisted: null,
    });
    for (const [time, name, state] of [
      ['10T18:30', 'Daytime', /Closed · may differ in Eid al-Fitr$/],
      ['11T01:00', 'Thursday', 'Closed, opens 18:00'],
      ['12T01:00', 'Thursday', 'Open until 02:00'],
      ['12T02:00', 'Thursday', /Closed$/],
      ['12T12:00', 'Split', 'Closed, opens 13:30'],
    ]) {
      await openCafesAt(page, time);
      await expect(row(page, name)).toContainText(state);
    }
    await expect(row(page, 'Thursday')).toContainText(/Closed$/);
    await expect(row(page, 'Unlisted')).toContainText('Hours unknown');
    await row(page, 'Split').click();
    await expect(shown(page, '13:30–22:00')).toBeVisible();
    await expectAccessible(page);
    await page.goBack();
    await page.getByRole('checkbox', { name: 'Open now' }).click();
    await expect(rows(page)).toHaveText([/Daytime/]);
  });
});

test('offline in Doha, a desert trip is found beyond the list, and the map shows the rest', async ({ page }) => {
  await standAt(page, WEST_BAY);
  await openApp(page);
  await goOffline(page);
  await page.goto('/places/enjoy');
  await button(page, 'Show the map').click();
  await expect(rows(page)).toHaveCount(0);
  await page.getByRole('radio', { name: /^Desert trip/ }).click();
  await button(page, 'Show the list').click();
  await button(page, 'Search all of Qatar').click();
  await expect(rows(page)).toHaveCount(inSection('enjoy').filter((place) => place.subcategory === 'desert').length);
  await expect(shown(page, /^Offline/)).toBeVisible();
  await expectAccessible(page);
});

test('from search to a hotel’s booking page and a ride there, with the store in reach', async ({ page }) => {
  await standAt(page, CENTRAL_DOHA);
  await openApp(page);
  await button(page, 'Search places').click();
  await page.getByRole('searchbox').fill('فورسيزونز');
  await row(page, 'Four Seasons Hotel Doha').click();
  await button(page, 'Book').click();
  await button(page, 'Ride').click();
  await expect(shown(page, 'Where I am')).toBeVisible();
  await button(page, /^Uber/).click();
  await button(page, 'Get Uber').click();
  expect(await openedAddresses(page)).toEqual([
    'http://www.fourseasons.com/doha/',
    expect.stringMatching(/^uber:.*pickup%5Blatitude%5D=25.28282.*nickname%5D=Four%20Seasons%20Hotel%20Doha$/),
    'https://play.google.com/store/apps/details?id=com.ubercab',
  ]);
  await expectAccessible(page);

  await button(page, /^Pickup/).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('souq waqif');
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/fromName=Souq/);
  await page.reload();
  await expect(button(page, /^Pickup/)).toContainText('Souq Waqif');
  await button(page, /^Pickup/).click();
  await button(page, 'Where I am').click();
  await page.reload();
  await expect(button(page, /^Pickup/)).toContainText('Where I am');
});

test('Home and Ride find the airport, and lists find a country by its people', async ({ page }) => {
  await standAt(page, CENTRAL_DOHA);
  await openApp(page);
  await button(page, 'Search places').click();
  await page.getByRole('searchbox').fill('airprot');
  await page.getByTestId('station-row').filter({ hasText: 'Hamad International Airport' }).click();
  await expect(page).toHaveURL(/station\//);

  await page.goto('/ride');
  await button(page, /^Drop-off/).click();
  await page.getByRole('searchbox').fill('مطار');
  await page.keyboard.press('Enter');
  await expect(button(page, /^Drop-off/)).toContainText('Hamad International Airport');

  await page.goto('/embassy');
  await button(page, /^Country/).click();
  await page.getByRole('searchbox').fill('هندي');
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL(/IN$/);
});

test.describe('photos', () => {
  test.use({ ownBackend: true });

  test('an editor’s photos are shown on the place’s page', async ({ page, backend }) => {
    const editor = await backend.signInEditor();
    const photos = [];
    for (const background of ['teal', 'orange']) {
      const bytes = await sharp({ create: { width: 300, height: 200, channels: 3, background } })
        .png()
        .toBuffer();
      const { body } = await editor.post('/editor/photos', undefined, { form: { photo: { name: 'view.png', bytes } } });
      photos.push(body.path);
    }
    const beach = { section: 'relax', subcategory: 'beach', name_en: 'Trial beach', ...CENTRAL_DOHA, photos };
    const { body: place } = await editor.post('/editor/places', beach);
    await openApp(page, `/place/${place.id}`);
    await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toHaveJSProperty('naturalWidth', 300);
    await expectAccessible(page);
  });
});
