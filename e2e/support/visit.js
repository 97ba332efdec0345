import { expect as baseExpect } from '@playwright/test';
import { addDays, weekdayOf } from '#rules/common/dates.js';
import { STARTER } from '#rules/starter/index.js';
import { passportLines, setStatus } from '#testing/permits.js';
import { anEmail, inDays } from '#testing/samples.js';
import { button, goOffline, goOnline, openApp, shown, standAt } from './app.js';
import { expectStopsInView, stopTitles } from './plan.js';
import { starting, wordsIn } from './words.js';

// The steps also run outside the test runner, where its settings do not reach.
const expect = baseExpect.configure({ timeout: 15_000 });

const AIRPORT = { lat: 25.2575, lng: 51.613 };
const SOUQ = { lat: 25.2881, lng: 51.5332 };
export const TRIP_DAYS = 5;

/**
 * One visitor's stay, as steps to take in order. Each taps through the app in `language`, and only the editor's
 * decision uses the API. `look(name)` is awaited at each screen worth a look.
 */
export function aVisit({ page, backend, language, look }) {
  const t = wordsIn(language);
  const email = anEmail();
  // Always a Sunday, so that opening hours and train times do not depend on the day of the run.
  const arrival = [14, 15, 16, 17, 18, 19, 20].map(inDays).find((day) => weekdayOf(day) === 'sun');

  const nameOf = (english) => STARTER.places().find((place) => place.name_en === english)[`name_${language}`];
  const press = (key) => button(page, t(key)).click();
  const follow = (words) => button(page, starting(words)).first().click();
  const field = (key) => page.getByLabel(t(key), { exact: true }).filter({ visible: true });
  const openTab = (name) => page.getByRole('tab', { name: t(`tabs.${name}`) }).click();
  const see = (words) => expect(shown(page, words).first()).toBeVisible();

  async function choose(query, name = query) {
    await page.getByRole('dialog').getByRole('searchbox').fill(query);
    await page
      .getByRole('dialog')
      .getByRole('button', { name: starting(name) })
      .first()
      .click();
  }

  async function openSection(section) {
    await openTab('Home');
    await press(`sections.${section}`);
  }

  return {
    async signIn() {
      await openApp(page, '/', { fresh: true });
      if (language !== 'en') await button(page, t('profile.thisLanguage')).click();
      await see(t('auth.tagline'));
      await field('auth.email').fill(email);
      await look('welcome');
      await press('auth.sendCode');
      await expect(field('auth.code')).toBeVisible();
      await field('auth.code').fill(await backend.codeFor(email));
      await page.keyboard.press('Enter');
      await see(t('home.greeting'));
    },

    async apply() {
      await follow(t('permit.intro.heading'));
      await press('permit.start');
      await press('passport.type');
      await page.getByRole('textbox', { name: t('passport.label') }).fill(passportLines());
      await press('passport.fill');
      await press('permit.wizard.continue');
      await expect(field('permit.fields.passport_number')).toHaveValue('L898902C3');
      await press('permit.wizard.continue');
      await field('permit.fields.arrival_date').fill(arrival);
      await field('permit.fields.departure_date').fill(addDays(arrival, TRIP_DAYS - 1));
      await press('permit.wizard.pickHotel');
      await choose(nameOf('Park Hyatt Doha'));
      await press('permit.wizard.continue');
      await see(t('permit.wizard.checkAll'));
      await look('review');
      await press('permit.wizard.submit');
      await see(t('permit.headlines.submitted'));
    },

    async beApproved() {
      const editor = await backend.signInEditor();
      const { items } = (await editor.get('/editor/permits')).body;
      const onScreen = await page.locator('body').innerText();
      const { id } = items.find(({ reference }) => onScreen.includes(reference));
      for (const state of ['under_review', 'approved']) await setStatus(editor, id, state);
      await press('common.refresh');
      await see(t('permit.pdf.kept'));
      await look('permit');
    },

    async planDays() {
      await openTab('Plan');
      await press('plan.empty.action');
      await press('plan.trip.usePermit');
      await press('plan.trip.create');
      const days = page.getByRole('tab', { name: /\d{4}/ });
      await expect(days).toHaveCount(TRIP_DAYS);

      const added = [];
      for (const [place, time] of [
        ['Museum of Islamic Art', '15:00'],
        ['Souq Waqif', '18:30'],
      ]) {
        await press('plan.add');
        await follow(`${t('plan.form.place')}:`);
        await choose(nameOf(place));
        await field('plan.form.time').fill(time);
        await press('plan.form.title');
        added.push(nameOf(place));
        await expectStopsInView(page, added);
      }
      for (let day = 1; day < TRIP_DAYS; day += 1) {
        await days.nth(day).click();
        await press('plan.suggest.add');
        await expect(stopTitles(page).first()).toBeVisible();
        await expectStopsInView(page, await stopTitles(page).allTextContents());
      }
      await days.first().click();
      await expect(stopTitles(page)).toHaveCount(2);
      await page.getByRole('checkbox', { name: t('plan.map') }).click();
      await expect(page.getByRole('group', { name: t('map.sketch') })).toBeVisible();
      await look('plan');
    },

    async chooseSim() {
      await openSection('connect');
      await expect(page.getByRole('textbox', { name: t('connect.need.days'), exact: true })).toHaveValue(
        String(TRIP_DAYS),
      );
      await look('sim');
      await button(page, t('connect.addToPlan')).first().click();
      await expect(field('plan.form.note')).toHaveValue(starting(t('connect.planNote')));
      await press('plan.form.title');
      await see(t('connect.need.title'));
      await press('common.back');
      await look('home');
    },

    async land() {
      await goOffline(page);
      await page.clock.setFixedTime(`${arrival}T11:00+03:00`);
      await standAt(page, AIRPORT);
      await page.reload();
      await see(starting(t('sync.offline')));
      await expect(page.getByTestId('today').getByRole('checkbox')).toBeInViewport();
    },

    async showPermit() {
      await openTab('Permit');
      await see(/SPECIMEN-[0-9A-F]{10}/);
      await press('permit.view');
      await expect(page.locator('iframe').or(button(page, t('permit.pdf.open')))).toBeVisible();
      await press('common.back');
    },

    async takeMetro() {
      await openSection('transit');
      await press('transit.planRoute');
      await press('transit.choose.to');
      await choose(nameOf('Park Hyatt Doha'));
      await expect(page.getByTestId('route-step')).toContainText(
        ['walk', 'ride', 'alight', 'walk'].map((step) => t(`transit.steps.${step}`).split('{{')[0]),
      );
      await look('route');
      await press('common.back');
      await press('common.back');
    },

    async logSpending() {
      await openSection('transact');
      await follow(t('places.spending'));
      await press('spending.add');
      await field('spending.amount').fill('100');
      await follow(t('spending.currency'));
      await choose('USD');
      await field('spending.rate').fill('3.64');
      await page.getByRole('radio', { name: t('spending.categories.food') }).click();
      await press('common.save');
      await expect(page.getByTestId('total-food')).toContainText('364.00');
      await see(t('sync.waiting'));
      await look('spending');
      await press('common.back');
      await press('common.back');
    },

    async callAmbulance() {
      await standAt(page, SOUQ);
      await press('common.emergency');
      await see(t('where.plusCode'));
      await look('emergency');
      await follow(`${t('calls.ambulance')} 999`);
      await press('common.back');
    },

    async deleteAccount() {
      await goOnline(page);
      await expect(shown(page, starting(t('sync.offline')))).toHaveCount(0);
      await openTab('Profile');
      await press('deletion.request');
      await press('deletion.confirm');
      await see(starting(t('deletion.requestedOn')));
      await look('deletion');
    },
  };
}
