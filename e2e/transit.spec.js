import { SAMPLE_FEED, sampleUpload } from '#testing/transit/sampleFeed.js';
import { button, expectAccessible, openApp, shown, standAt } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const WEDNESDAY_MORNING = new Date('2027-03-10T09:30+03:00');

test('acceptance 11: a route between two points far from any stop says "No transit nearby" and offers Ride', async ({
  page,
}) => {
  await standAt(page, { lat: 25.49, lng: 50.85 });
  await openApp(page, '/route?lat=24.86&lng=51.51&name=Sealine');
  await expect(shown(page, 'No transit nearby')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Book a ride').click();
  await expect(button(page, /Drop-off.*Sealine/)).toBeVisible();
  await expect(shown(page, 'Uber')).toBeVisible();
});

test('a guest finds a station and plans from the airport to it, on a narrow phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.clock.setFixedTime(WEDNESDAY_MORNING);
  await standAt(page, { lat: 25.2575, lng: 51.613 });
  await openApp(page, '/transit');
  await expect(page.getByTestId('station-row').first()).toContainText('Hamad International Airport');
  await expectAccessible(page);

  await page.getByRole('searchbox').fill('souq');
  await page.getByTestId('station-row').click();
  await expect(page.getByTestId('departure').first()).toContainText(/Towards .*Gold Line.*about 09:3/);
  await expectAccessible(page);

  await button(page, 'Directions').click();
  await expect(page.getByTestId('route-step')).toContainText([
    /Walk to Hamad/,
    /Red Line/,
    /Change at Msheireb/,
    /Gold Line/,
    /Get off at Souq Waqif/,
  ]);
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Arrive by' }).click();
  await page.getByLabel('Time in Qatar').fill('19:00');
  await page.reload();
  await expect(page.getByTestId('route-summary')).toContainText(/^Leave at about 18:[23]\d.*Last train back/);
  await page.getByRole('radio', { name: /^Car: about/ }).click();
  await expect(page.getByTestId('route-summary')).toContainText(/by car · Arrive at about 19:00/);
  await expectAccessible(page);
});

test.describe('in the console', () => {
  test.use({ ownBackend: true, viewport: { width: 1280, height: 800 } });

  async function chooseFeed(page, changes) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, /^GTFS zip/).click();
    await (
      await chooser
    ).setFiles({ name: 'feed.zip', mimeType: 'application/zip', buffer: sampleUpload(changes).bytes });
  }

  test('an editor mends, previews and imports a feed, suspends a line, and removes it', async ({
    page,
    backend,
    anotherPage,
  }) => {
    await openApp(page, '/editor/transit', { as: await backend.signInEditor() });
    await button(page, 'Import a feed').click();
    await page.getByLabel('Name', { exact: true }).fill('Buses');
    await chooseFeed(page, { 'stops.txt': SAMPLE_FEED['stops.txt'].replace('25.75000', 'north') });
    await button(page, 'Preview').click();
    await expect(page.getByRole('row', { name: /stops\.txt.*8.*stop_lat.*north.*not a number/ })).toBeVisible();
    await expectAccessible(page);

    await chooseFeed(page);
    await button(page, 'Preview').click();
    await expect(shown(page, '6 added, 0 changed, 0 removed')).toBeVisible();
    await expectAccessible(page);

    let release;
    const held = new Promise((resolve) => (release = resolve));
    await page.route('**/editor/import/transit?*', (route) => held.then(() => route.continue()));
    await button(page, 'Import').click();
    await expect(page.getByRole('progressbar', { name: 'Sending the file' })).toBeVisible();
    release();

    await button(page, 'Lines: buses').click();
    await button(page, 'Suspend: Beach Shuttle').click();
    await expect(button(page, 'Resume: Beach Shuttle')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

    const guest = await anotherPage();
    await openApp(guest, '/station/hub');
    await expect(shown(guest, 'Beach Shuttle – suspended')).toBeVisible();

    await button(page, 'Remove: buses').click();
    await button(page, 'Remove').click();
    await expect(button(page, 'Lines: buses')).toBeHidden();
    await guest.reload();
    await expect(shown(guest, 'This station is not in the timetable')).toBeVisible();
  });
});
