import fs from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { BOARDING_PASS, CALENDAR } from '#testing/bookingFiles.js';
import { button, expectAccessible, goOffline, goOnline, openApp, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { stopTitles } from './support/plan.js';
import { starting, wordsIn } from './support/words.js';

const BEFORE_THE_TRIP = new Date('2027-02-01T09:00:00Z');
const stored = async (visitor, collection) => (await visitor.get(`/sync/${collection}`)).body.items;

async function choose(page, label, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(file);
}

async function pictureOfPass() {
  const wasmBinary = fs.readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm'));
  prepareZXingModule({ overrides: { wasmBinary } });
  const { image } = await writeBarcode(BOARDING_PASS, { format: 'PDF417', scale: 3 });
  return { name: 'pass.png', mimeType: 'image/png', buffer: Buffer.from(await image.arrayBuffer()) };
}

for (const language of ['en', 'ar']) {
  const t = wordsIn(language);
  const field = (page, key) => page.getByLabel(t(key), { exact: true }).filter({ visible: true });

  test(`${language}: a calendar file makes the trip offline, a boarding pass adds the seat, and its ticket opens offline`, async ({
    page,
    backend,
  }) => {
    const visitor = await backend.signIn();
    await page.clock.setFixedTime(BEFORE_THE_TRIP);
    await openApp(page, '/plan', { as: visitor, language });
    await button(page, t('plan.empty.action')).click();
    await button(page, starting(t('bookings.import.start'))).click();
    await goOffline(page);
    const calendar = { name: 'trip.ics', mimeType: 'text/calendar', buffer: Buffer.from(CALENDAR) };
    await choose(page, t('bookings.import.openCalendar'), calendar);
    await expect(page.getByTestId('found')).toHaveCount(4);
    await button(page, t('plan.trip.create')).click();
    await expect(page.getByTestId('booking')).toHaveCount(3);
    await goOnline(page);

    await button(page, t('bookings.import.open')).click();
    await choose(page, t('bookings.import.picture'), await pictureOfPass());
    await button(page, t('bookings.import.add')).click();
    await expect(shown(page, `${t('bookings.flight.seat')} 32A`)).toBeInViewport();
    await expect
      .poll(async () => (await stored(visitor, 'flights')).map(({ seat }) => seat).sort())
      .toEqual(['32A', null]);
    await expectAccessible(page);

    await goOffline(page);
    await button(page, t('bookings.ticket.attach')).first().click();
    await choose(page, t('attach.library'), await pictureOfPass());
    await expect(button(page, new RegExp(t('bookings.ticket.kept')))).toBeVisible();
    await page.reload();
    await button(page, new RegExp(t('bookings.ticket.kept'))).click();
    await expect(page.getByRole('dialog').getByRole('img').last()).toBeInViewport();
    await button(page, t('common.close')).click();
    await goOnline(page);
    await expect.poll(() => stored(visitor, 'tickets')).toMatchObject([{ file_type: 'image/jpeg' }]);

    await button(page, t('bookings.edit', { name: 'Corniche Hotel' })).click();
    await field(page, 'bookings.stay.nameAr').fill('فندق الكورنيش');
    await field(page, 'unsent.fields.zone').fill('٦١');
    await button(page, t('common.save')).click();
    await button(page, t('bookings.driver.title')).click();
    await expect(page.getByTestId('driver-card').getByText('منطقة 61')).toBeInViewport();

    const [trip] = await stored(visitor, 'trips');
    await page.goto(`/plan?tripId=${trip.id}&day=2027-02-18`);
    await expect(shown(page, t('bookings.day.land', { time: '02:30' }))).toBeInViewport();
    await page.goto(`/plan?tripId=${trip.id}&day=2027-02-22`);
    await expect(shown(page, new RegExp(t('bookings.day.leave', { time: '16:[345][05]' })))).toBeVisible();
  });

  test(`${language}: a 14-hour stopover, with a stop pinned on the map, says when to leave`, async ({
    page,
    backend,
  }) => {
    const visitor = await backend.signIn();
    await page.clock.setFixedTime(BEFORE_THE_TRIP);
    await openApp(page, '/plan/stopover', { as: visitor, language });
    await field(page, 'unsent.fields.arrives_on').fill('2027-02-18');
    await field(page, 'unsent.fields.arrives_time').fill('06:00');
    await field(page, 'unsent.fields.departs_time').fill('20:00');
    await button(page, t('bookings.stopover.create')).click();
    await expect(shown(page, /07:00.*17:00/)).toBeInViewport();

    await button(page, t('plan.add')).click();
    await button(page, starting(t('plan.form.place'))).click();
    await button(page, starting(t('bookings.pin.own'))).click();
    const coordinates = field(page, 'bookings.pin.coordinates');
    await coordinates.fill('25.32, 51.53');
    await page.mouse.move(195, 300);
    await page.mouse.down();
    await page.mouse.move(195, 400, { steps: 5 });
    await page.mouse.up();
    await expect(coordinates).toHaveValue(/^25\.3[23]\d+, 51\.53000$/);
    await button(page, t('bookings.pin.use')).click();
    await field(page, 'bookings.pin.name').fill("Layla's flat");
    await button(page, t('plan.form.title')).click();
    await expect(stopTitles(page)).toHaveText(["Layla's flat"]);
    await expect(shown(page, starting(t('bookings.day.leaveFrom', { name: "Layla's flat" })))).toBeVisible();
    await expect.poll(async () => (await stored(visitor, 'plan-items'))[0]?.lat).toBeGreaterThan(25.325);
  });
}
