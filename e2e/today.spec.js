import { placeFields } from '#rules/plan/days.js';
import { STARTER } from '#rules/starter/index.js';
import { aFlight, aPlanItem, aStay, aTrip } from '#testing/samples.js';
import { button, expectAccessible, goOffline, goOnline, openApp, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { stopTitles } from './support/plan.js';
import { starting, wordsIn } from './support/words.js';

const [THU, SAT] = ['2027-01-21', '2027-01-23'];
const named = (name) => STARTER.places().find(({ name_en }) => name_en === name);
const [museum, souq] = ['Museum of Islamic Art', 'Souq Waqif'].map(named);

async function withTrip(backend) {
  const visitor = await backend.signIn();
  const trip = aTrip({ start_date: THU, end_date: SAT });
  const stop = (place, time, more) => aPlanItem(trip, { ...placeFields(place), note: null, time, ...more });
  const home = { number: 'QR15', from_airport: 'DOH', to_airport: 'LHR', arrives_on: null, arrives_time: null };
  for (const [path, record] of [
    ['/trips', trip],
    ['/stays', aStay(trip)],
    ['/flights', aFlight(trip)],
    ['/flights', aFlight(trip, { ...home, departs_on: SAT, departs_time: '20:00' })],
    ['/plan-items', stop(museum, '10:00', { stay_minutes: 120 })],
    ['/plan-items', stop(souq, '12:30', { stay_minutes: 90 })],
    ['/plan-items', stop(undefined, '14:00', { note: 'Lunch with Layla', fixed: true })],
  ])
    expect((await visitor.post(path, record)).status).toBe(200);
  return visitor;
}

for (const language of ['en', 'ar']) {
  const t = wordsIn(language);
  const nameOf = (place) => place[`name_${language}`];

  test(`${language}: Home follows a trip from its checklist to its last flight`, async ({ page, backend }) => {
    const visitor = await withTrip(backend);
    const stored = async (field) =>
      (await visitor.get('/sync/plan-items')).body.items
        .sort((a, b) => a.position - b.position)
        .map((item) => item[field]);
    async function comeBack(at) {
      await page.clock.setFixedTime(`${at}+03:00`);
      await page.goto('/');
    }
    const card = page.getByTestId('today');
    const height = async () => (await card.boundingBox()).height;

    await page.clock.setFixedTime('2027-01-12T09:00:00Z');
    await openApp(page, '/', { as: visitor, language });
    await expect(button(page, starting(`${t('today.before.hotel')}. ${t('today.before.done')}`))).toBeInViewport();
    await expectAccessible(page);
    await button(page, starting(t('today.before.entry'))).click();
    await expect(page).toHaveURL(/permit\/check/);

    await comeBack(`${THU}T02:45`);
    await expect(button(page, t('today.rideToHotel'))).toBeInViewport();
    const landed = await height();

    await comeBack(`${THU}T08:00`);
    await expect(shown(page, t('today.leaveBy', { time: '09:45' }))).toBeInViewport();
    expect(await height()).toBe(landed);
    await expectAccessible(page);
    await button(page, t('today.late.title')).click();
    await expect(shown(page, starting(t('today.late.time', { from: '12:30', to: '12:40' })))).toBeInViewport();
    await button(page, t('today.late.apply')).click();
    await expect.poll(() => stored('time')).toEqual(['10:30', '12:40', '14:00']);
    await button(page, t('plan.undo')).click();
    await expect.poll(() => stored('time')).toEqual(['10:00', '12:30', '14:00']);
    expect(await stored('stay_minutes')).toEqual([120, 90, null]);

    await goOffline(page);
    await card.getByRole('checkbox', { name: t('today.tick', { name: nameOf(museum) }) }).dblclick();
    await expect(card.getByText(nameOf(souq), { exact: true })).toBeInViewport();
    await goOnline(page);
    await expect.poll(async () => (await stored('done')).map(Boolean)).toEqual([true, false, false]);
    await card.getByText(nameOf(souq), { exact: true }).click();
    await expect(stopTitles(page)).toHaveCount(3);
    await expect(page.getByRole('checkbox', { name: t('today.tick', { name: nameOf(museum) }) })).toBeChecked();

    await comeBack(`${SAT}T16:00`);
    await expect(shown(page, t('bookings.day.leave', { time: '16:30' }))).toBeInViewport();
    await comeBack('2027-01-25T10:00');
    await expect(button(page, t('today.after.spending'))).toBeInViewport();

    await page.setViewportSize({ width: 1280, height: 800 });
    await button(page, starting(t('today.after.title'))).click();
    const pin = page.getByRole('button', { name: new RegExp(`^(2\\W+)?${nameOf(souq)}$`) });
    await stopTitles(page).last().scrollIntoViewIfNeeded();
    await expect(pin).toBeInViewport();
  });
}
