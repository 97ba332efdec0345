import fs from 'node:fs/promises';
import ICAL from 'ical.js';
import { byDayAndPosition, placeFields } from '#rules/plan/days.js';
import { STARTER } from '#rules/starter/index.js';
import { aPlanItem, aTrip } from '#testing/samples.js';
import { button, expectAccessible, goOffline, goOnline, openApp, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { expectStopsInView, lift, stopTitles, touchDrag } from './support/plan.js';
import { wordsIn } from './support/words.js';

const BEFORE_THE_TRIP = new Date('2027-03-01T09:00:00Z');
const dayTab = (page, name) => page.getByRole('tab', { name });
const at = (name, fields) => ({
  ...placeFields(STARTER.places().find((place) => place.name_en === name)),
  note: null,
  ...fields,
});
const stored = async (visitor) => (await visitor.get('/sync/plan-items')).body.items.sort(byDayAndPosition);
const storedNotes = async (visitor) => (await stored(visitor)).map(({ day, note }) => `${day.slice(8)} ${note}`);

async function visitorWith(backend, items = [], dates) {
  const visitor = await backend.signIn();
  const trip = aTrip(dates);
  await visitor.post('/trips', trip);
  for (const item of items) await visitor.post('/plan-items', aPlanItem(trip, item));
  return visitor;
}

async function addNote(page, note) {
  await button(page, 'Add a stop').click();
  await page.getByLabel('Note').fill(note);
  await button(page, 'Add to plan').click();
  await expect(stopTitles(page).last()).toHaveText(note);
}

async function addTwoAndSwap(page) {
  await dayTab(page, /11 March/).click();
  await addNote(page, 'Dhow cruise');
  await addNote(page, 'Breakfast');
  await touchDrag(page, stopTitles(page).last(), -110);
  await expect(stopTitles(page)).toHaveText(['Breakfast', 'Dhow cruise']);
}

async function expectKeptAfterRestart(page) {
  await page.goto('/plan');
  await dayTab(page, /11 March 2027, 2 stops/).click();
  await expect(stopTitles(page)).toHaveText(['Breakfast', 'Dhow cruise']);
}

test('acceptance 8: a trip of 3 days keeps the order of day 2 after a touch drag and a restart', async ({
  page,
  backend,
}) => {
  const visitor = await backend.signIn();
  await openApp(page, '/plan', { as: visitor });
  await button(page, 'Create a trip').click();
  await page.getByLabel('First day').fill('2027-03-10');
  await page.getByLabel('Last day').fill('2027-03-12');
  await expectAccessible(page);
  await button(page, 'Create trip').click();
  await expect(dayTab(page, /March 2027/)).toHaveCount(3);
  await addTwoAndSwap(page);
  await expect.poll(() => storedNotes(visitor)).toEqual(['11 Breakfast', '11 Dhow cruise']);
  await expectKeptAfterRestart(page);
});

test('acceptance 8: offline, with a restart before reconnecting', async ({ page, backend }) => {
  const visitor = await visitorWith(backend, [], { end_date: '2027-03-12' });
  await openApp(page, '/plan', { as: visitor });
  await expect(dayTab(page, /March 2027/)).toHaveCount(3);
  await goOffline(page);
  await addTwoAndSwap(page);
  await expectKeptAfterRestart(page);
  await expect(shown(page, /^Changes waiting to send/)).toBeVisible();
  expect(await stored(visitor)).toEqual([]);
  await goOnline(page);
  await expect.poll(() => storedNotes(visitor)).toEqual(['11 Breakfast', '11 Dhow cruise']);
});

test('on a long day a swipe scrolls, a reorder is one request, and a stop drops onto another day', async ({
  page,
  backend,
}) => {
  const notes = Array.from({ length: 20 }, (_, n) => `Stop ${n + 1}`);
  const visitor = await visitorWith(
    backend,
    notes.map((note) => ({ note })),
  );
  const writes = [];
  page.on('request', (request) => request.method() === 'PUT' && writes.push(request.url().split('/').at(-1)));
  await openApp(page, '/plan?day=2027-03-10', { as: visitor });

  await touchDrag(page, shown(page, 'Stop 1'), shown(page, 'Stop 4'));
  await expect.poll(async () => (await stored(visitor)).findIndex(({ note }) => note === 'Stop 1')).toBeGreaterThan(1);
  expect(writes).toEqual(['order']);

  await touchDrag(page, shown(page, 'Stop 5'), dayTab(page, /12 March/));
  await expect(dayTab(page, /12 March 2027, 1 stop/)).toBeVisible();
  await expect.poll(async () => (await storedNotes(visitor)).at(-1)).toBe('12 Stop 5');

  const order = await stopTitles(page).allTextContents();
  await touchDrag(page, shown(page, 'Stop 6'), -330, { hold: false });
  await expect(shown(page, 'Stop 2')).not.toBeInViewport();
  await expect(stopTitles(page)).toHaveText(order);
  expect(writes).toHaveLength(2);
});

test('a mouse drags too, and letting go opens nothing', async ({ page, backend }) => {
  await openApp(page, '/plan?day=2027-03-10', { as: await visitorWith(backend, [{ note: 'One' }, { note: 'Two' }]) });
  await shown(page, 'One').hover();
  const { x, y } = await shown(page, 'Two').boundingBox();
  await lift(shown(page, 'One'), () => page.mouse.down());
  await page.mouse.move(x + 20, y + 50, { steps: 12 });
  await page.mouse.up();
  await expect(stopTitles(page)).toHaveText(['Two', 'One']);
});

for (const language of ['en', 'ar']) {
  test(`a stop that is added, duplicated, restored or dragged is in view (${language})`, async ({ page, backend }) => {
    const t = wordsIn(language);
    await openApp(page, '/plan?day=2027-03-10', { as: await visitorWith(backend, [{ note: 'One' }]), language });
    async function choose(title, action) {
      await button(page, t('plan.menu.open', { name: title })).click();
      await button(page, t(action)).click();
    }
    await expectStopsInView(page, ['One']);
    await button(page, t('plan.add')).click();
    await page.getByLabel(t('plan.form.note')).fill('Two');
    await button(page, t('plan.form.title')).click();
    await expectStopsInView(page, ['One', 'Two']);
    await choose('One', 'plan.menu.duplicate');
    await expectStopsInView(page, ['One', 'One', 'Two']);
    await choose('Two', 'common.delete');
    await expectStopsInView(page, ['One', 'One']);
    await button(page, t('plan.undo')).click();
    await expectStopsInView(page, ['One', 'One', 'Two']);
    await touchDrag(page, stopTitles(page).last(), -150);
    await expectStopsInView(page, ['Two', 'One', 'One']);
  });
}

for (const timezoneId of ['Asia/Qatar', 'America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('case 8: an item on the 11th at 01:00 stays there on screen, on Home and in the calendar file', async ({
      page,
      backend,
    }) => {
      await page.clock.install({ time: new Date('2027-03-11T00:30:00+03:00') });
      const visitor = await visitorWith(backend);
      await openApp(page, '/plan', { as: visitor });
      await expect(dayTab(page, /^Today, Thursday 11 March/)).toHaveAttribute('aria-selected', 'true');
      await button(page, 'Add a stop').click();
      await page.getByLabel('Note').fill('شاي كرك, by the sea\nBring a jacket');
      await page.getByLabel(/^Time in Qatar/).fill('01:00');
      await button(page, 'Add to plan').click();
      await expect(shown(page, '01:00')).toBeVisible();
      await expect.poll(() => stored(visitor)).toMatchObject([{ day: '2027-03-11', time: '01:00' }]);

      await button(page, 'Share the plan').click();
      const [download] = await Promise.all([page.waitForEvent('download'), button(page, /^Export/).click()]);
      const calendar = new ICAL.Component(ICAL.parse(await fs.readFile(await download.path(), 'utf8')));
      const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
      expect([String(event.startDate), event.description]).toEqual([
        '2027-03-10T22:00:00Z',
        'شاي كرك, by the sea\nBring a jacket',
      ]);

      await page.getByRole('tab', { name: 'Home' }).click();
      await expect(page.getByTestId('today')).toContainText(/Starts at 01:00.*شاي كرك, by the sea/);
    });
  });
}

test('a full day is accessible in Arabic at 320 px, with its map', async ({ page, backend }) => {
  await page.clock.install({ time: BEFORE_THE_TRIP });
  await page.setViewportSize({ width: 320, height: 640 });
  const visitor = await visitorWith(backend, [
    at('Souq Waqif', { time: '09:00', stay_minutes: 90 }),
    at('Katara Cultural Village'),
    at('Museum of Islamic Art'),
    { day: '2027-03-20' },
  ]);
  await openApp(page, '/plan', { as: visitor, language: 'ar' });
  await page.getByRole('checkbox', { name: 'الخريطة' }).click();
  await expect(button(page, /^\d\. .*كتارا/)).toBeVisible();
  await expectAccessible(page);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await stopTitles(page).last().click();
  await expect(page.getByLabel('ملاحظة')).toBeVisible();
  await expectAccessible(page);
});
