import { STARTER } from '#rules/starter/index.js';
import { aFlight, aStay, aTrip } from '#testing/samples.js';
import { button, expectAccessible, goOffline, goOnline, openApp, openedAddresses, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { expectStopsInView, stopTitles } from './support/plan.js';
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

const BEFORE_THE_TRIP = new Date('2027-02-01T09:00:00Z');
test.beforeEach(({ page }) => page.clock.setFixedTime(BEFORE_THE_TRIP));

for (const language of ['en', 'ar']) {
  const t = wordsIn(language);

  test(`a family that lands at 02:30 in Ramadan gets five days offline, and shares them (${language})`, async ({
    page,
    anotherPage,
    backend,
  }) => {
    test.slow();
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

    const thursday = await stopTitles(page).allTextContents();
    await button(page, t('plan.share.title')).click();
    await button(page, starting(t('together.title'))).click();
    await page.getByLabel(t('together.name'), { exact: true }).fill('Anna');
    await button(page, t('together.invite.make')).click();
    const [code] = /\w{4}-\w{4}-\w{4}/.exec(await shown(page, /\w{4}-\w{4}-\w{4}/).textContent());

    const second = await anotherPage();
    await second.clock.setFixedTime(BEFORE_THE_TRIP);
    await openApp(second, `/plan/join?code=${code}`, { as: await backend.signIn(), language });
    await second.getByLabel(t('together.name'), { exact: true }).fill('Ben');
    await button(second, t('together.join.action')).click();
    await expectStopsInView(second, thursday);
    await goOffline(second);
    await button(second, t('plan.menu.open', { name: thursday[0] })).click();
    await button(second, t('plan.menu.down')).click();
    const reordered = [thursday[1], thursday[0], ...thursday.slice(2)];
    await second.reload();
    await expectStopsInView(second, reordered);
    expect(await stored(visitor)).toEqual(items);
    await button(second, t('plan.share.title')).click();
    await button(second, starting(t('together.print.title'))).click();
    await expect(second.frameLocator('iframe').locator('section')).toHaveCount(5);

    await goOnline(second);
    const history = shown(page, starting(t('together.history.kinds.order', { name: 'Ben', what: '{{' })));
    await expect(history).toBeVisible({ timeout: 30_000 });
    await expectAccessible(page);
    await page.goBack();
    await expectStopsInView(page, reordered);

    await page.goForward();
    await button(page, t('together.page.make')).click();
    await button(page, t('together.page.open')).click();
    const atHome = await anotherPage();
    await atHome.goto((await openedAddresses(page)).at(-1));
    await expect(atHome.getByRole('heading', { level: 2 })).toHaveCount(5);
    await expect(atHome.getByText(reordered[0], { exact: true })).toBeInViewport();
    await expectAccessible(atHome);

    await button(page, t('together.remove.label', { name: 'Ben' })).click();
    await button(page, t('together.remove.action')).click();
    await expect(shown(second, new RegExp(t('together.gone', { trip: '.+' })))).toBeInViewport({ timeout: 30_000 });
    await expect(shown(second, t('plan.empty.title'))).toBeInViewport();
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
