import { fullName } from '#rules/permit/answers.js';
import { travellersOf } from '#rules/permit/travellers.js';
import { canDrawPassports, passportPage } from '#testing/passports/page.js';
import { aFamily, anIssuedPermit, aPermitFor, REJECTION } from '#testing/permits.js';
import { aDraft, inDays } from '#testing/samples.js';
import { countActions, dropFiles } from './support/actions.js';
import { button, expectAccessible, goOffline, openApp, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { shownPdf } from './support/pdf.js';
import { wordsIn } from './support/words.js';

// Another test's waiting application with the same passport would keep the batch from matching.
test.use({ ownBackend: true });
test.describe.configure({ mode: 'parallel' });

const field = (page, label) => page.getByRole('textbox', { name: label, exact: true });
const choice = (page, role, name) => page.getByRole(role, { name, exact: true });

async function choose(page, control, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(file);
}

for (const language of ['en', 'ar']) {
  test(`four travellers from four pictures, a question, three permits and a refusal (${language})`, async ({
    page,
    backend,
    anotherPage,
  }) => {
    test.skip(!canDrawPassports, 'The OCR-B font is not installed');
    test.setTimeout(240_000);
    const t = wordsIn(language, 'permits', 'desk');
    const [visitor, editor] = [await backend.signIn(), await backend.signInEditor()];
    const stored = async () => (await visitor.get('/sync/permits')).body.items.at(-1);
    const people = travellersOf(aDraft(aFamily()));
    const picture = async (person) => ({
      name: 'page.jpg',
      mimeType: 'image/jpeg',
      buffer: await passportPage(person),
    });
    const tap = (key, values) => button(page, t(key, values)).click();

    const counts = await countActions(page);
    await openApp(page, '/permit', { as: visitor, language });
    await tap('permit.start');
    for (const [index, person] of people.entries()) {
      if (index) await tap('family.add');
      await expect(field(page, t('permit.fields.surname'))).toHaveValue('');
      await choose(page, button(page, t('passport.choose')), await picture(person));
      await button(page, t('passport.fillAndAttach')).click({ timeout: 60_000 });
      await expect(field(page, t('permit.fields.surname'))).toHaveValue('ERIKSSON');
    }
    await expectAccessible(page);
    await tap('permit.wizard.continue');
    await expect(button(page, `${t('attach.view')}: ${t('permit.fields.passport_page')}`)).toBeVisible();
    await expectAccessible(page);
    await tap('permit.wizard.continue');
    await page.getByLabel(t('permit.fields.arrival_date'), { exact: true }).fill(inDays(30));
    await page.getByLabel(t('permit.fields.departure_date'), { exact: true }).fill(inDays(35));
    await tap('permit.wizard.pickHotel');
    await page.getByRole('dialog').getByLabel(t('common.search')).fill('Park Hyatt');
    await button(page, /^(Park Hyatt Doha|بارك حياة الدوحة)/).click();
    await tap('permit.wizard.continue');
    await tap('permit.wizard.submit');
    await expect(shown(page, t('permit.headlines.submitted'))).toBeInViewport({ timeout: 30_000 });
    const toSubmit = { ...counts };
    const application = await stored();
    const travellers = travellersOf(application);
    expect(travellers.map((one) => one.passport_number)).toEqual(people.map((one) => one.passport_number));
    expect(application.document_ids).toHaveLength(4);

    const desk = await anotherPage({ viewport: { width: 1280, height: 900 } });
    await openApp(desk, `/editor/permits/application?id=${application.id}`, { as: editor, language });
    await button(desk, t('queue.confirm.under_review')).click();
    await expect(shown(desk, t('queue.outcomeOf', { name: 'ANNA MARIA ERIKSSON' }))).toBeVisible();
    await choice(desk, 'radio', 'LARS').click();
    await button(desk, t('permit.fields.passport_page')).click();
    await expect(desk.getByRole('img', { name: t('permit.fields.passport_page') })).toHaveJSProperty('complete', true);
    await button(desk, t('queue.ask.title')).click();
    await choice(desk, 'checkbox', t('permit.fields.given_names')).click();
    await field(desk, t('queue.ask.text')).fill('The passport shows a second name.');
    await expectAccessible(desk);
    await button(desk, t('queue.confirm.question')).click();
    await expect(shown(desk, t('queue.attention.asked'))).toBeVisible();

    await page.reload();
    await expect(shown(page, t('family.question'))).toBeInViewport();
    await expectAccessible(page);
    await tap('family.answer');
    await field(page, `LARS ERIKSSON · ${t('permit.fields.given_names')}`).fill('LARS OLOF');
    await expectAccessible(page);
    await tap('family.sendAnswer');
    await expect(shown(page, t('permit.headlines.under_review'))).toBeInViewport();

    await desk.reload();
    await expect(
      desk.getByRole('listitem').filter({ hasText: t('family.changed', { was: 'LARS', now: 'LARS OLOF' }) }),
    ).toBeVisible();
    const corrected = travellersOf(await stored());
    const holders = corrected.slice(0, 3);
    await desk.goto('/editor/permits/batch');
    const permits = holders.map((holder) => anIssuedPermit(holder).pdf);
    await dropFiles(shown(desk, t('desk.batch.drop')), permits);
    const tally = (done) => shown(desk, t('desk.batch.tally', { done, held: 0, left: 0 }));
    await expect(tally(0)).toBeInViewport({ timeout: 30_000 });
    await expectAccessible(desk);
    await button(desk, t('desk.batch.approve', { number: 3 })).click();
    await button(desk, t('queue.confirm.approved')).click();
    await expect(tally(3)).toBeInViewport();
    await desk.goto(`/editor/permits/application?id=${application.id}`);
    await expect(shown(desk, t('queue.outcomeOf', { name: 'NILS ERIKSSON' }))).toBeVisible();
    await choice(desk, 'radio', t('permit.states.rejected')).click();
    await field(desk, t('queue.reason')).fill(REJECTION);
    await expectAccessible(desk);
    await button(desk, t('queue.confirm.rejected')).click();
    await expect.poll(stored).toMatchObject({ state: 'approved' });

    await page.reload();
    await expect(shown(page, t('family.approvedFor', { granted: 3, total: 4 }))).toBeInViewport();
    await expectAccessible(page);
    await expect(shown(page, t('permit.pdf.kept'))).toBeVisible();
    await goOffline(page);
    await page.reload();
    await tap('permit.view');
    for (const holder of holders) {
      await expect(page.getByRole('heading', { name: fullName(holder) })).toBeInViewport();
      await expect.poll(() => shownPdf(page, t('permit.pdf.open'))).toContain(aPermitFor(holder.id).permit_number);
      await tap('family.next');
    }
    await expectAccessible(page);
    console.log(`The visitor (${language}), to submit: ${JSON.stringify(toSubmit)}; in all: ${JSON.stringify(counts)}`);
    expect(toSubmit.taps).toBeLessThan(30);
    expect(toSubmit.characters).toBeLessThan(30);
  });
}
