import { STARTER } from '#rules/starter/index.js';
import { aFlight, aStay, aTrip } from '#testing/samples.js';
import { button, expectAccessible, goOffline, goOnline, openApp, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { stopTitles } from './support/plan.js';
import { starting, wordsIn } from './support/words.js';

const madeTitles = (page) => page.getByTestId('made-title');
const stored = async (visitor) => (await visitor.get('/sync/plan-items')).body.items;

async function visitorFlying(backend, [start_date, lands], [end_date, leaves], hotel) {
  const visitor = await backend.signIn();
  const trip = aTrip({ start_date, end_date });
  const flight = (from_airport, to_airport, times) => {
    const unknown = { departs_on: null, departs_time: null, arrives_on: null, arrives_time: null };
    return visitor.post('/flights', aFlight(trip, { from_airport, to_airport, ...unknown, ...times }));
  };
  await visitor.post('/trips', trip);
  await flight('LHR', 'DOH', { departs_on: start_date, arrives_on: start_date, arrives_time: lands });
  await flight('DOH', 'LHR', { departs_on: end_date, departs_time: leaves });
  if (hotel) {
    const { name_en: name, name_ar, lat, lng } = STARTER.places().find(({ name_en }) => name_en === hotel);
    await visitor.post('/stays', aStay(trip, { name, name_ar, lat, lng, check_in: start_date, check_out: end_date }));
  }
  return visitor;
}

test.beforeEach(({ page }) => page.clock.setFixedTime(new Date('2027-02-01T09:00:00Z')));

for (const language of ['en', 'ar']) {
  const t = wordsIn(language);

  test(`a family that lands at 02:30 in Ramadan gets five days, offline (${language})`, async ({ page, backend }) => {
    const visitor = await visitorFlying(backend, ['2027-02-18', '02:30'], ['2027-02-22', '20:00'], 'Hilton Doha');
    await openApp(page, '/plan', { as: visitor, language });
    await expect(shown(page, starting(t('days.iftar', { time: '17:29' })))).toBeVisible();
    await goOffline(page);
    await button(page, t('planner.title')).click();
    await page.getByRole('checkbox', { name: t('planner.children') }).click();
    await button(page, t('planner.make')).click();
    await expect(madeTitles(page).first()).toBeInViewport();
    await expectAccessible(page);

    const [name] = await madeTitles(page).allTextContents();
    await button(page, t('planner.swap', { name })).click();
    await expect(madeTitles(page).first()).not.toHaveText(name);
    const titles = await madeTitles(page).allTextContents();
    await button(page, t('planner.accept')).click();
    await expect(stopTitles(page).first()).toHaveText(titles[0]);

    await goOnline(page);
    await expect.poll(async () => (await stored(visitor)).length, { timeout: 20_000 }).toBe(titles.length);
    const items = await stored(visitor);
    expect(new Set(items.map(({ day }) => day)).size).toBe(5);
    expect(items.filter(({ note }) => note === t('planner.meals.iftar'))).toHaveLength(4);
  });

  test(`a 14-hour stopover gets a plan that is back in time (${language})`, async ({ page, backend }) => {
    const visitor = await visitorFlying(backend, ['2027-03-21', '06:30'], ['2027-03-21', '20:30']);
    await openApp(page, '/plan', { as: visitor, language });
    await button(page, t('planner.title')).click();
    await button(page, t('planner.make')).click();
    await expect(shown(page, t('planner.backBy', { time: '17:30' }))).toBeVisible();
    const titles = await madeTitles(page).allTextContents();
    await button(page, t('planner.accept')).click();
    await expect(stopTitles(page)).toHaveText(titles);
    await expect(shown(page, starting(t('days.warnings.late_for_flight', { short: '{{' })))).toHaveCount(0);
    await button(page, t('plan.undo')).click();
    await expect(stopTitles(page)).toHaveCount(0);
  });
}
