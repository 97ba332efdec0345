import fs from 'node:fs/promises';
import { anApplication, aPdf, REJECTION, setStatus } from '#testing/permits.js';
import { inDays } from '#testing/samples.js';
import { button, expectAccessible, openApp, shown } from './support/app.js';
import { DESK, PHONE } from './support/browser.js';
import { expect, test } from './support/fixtures.js';
import { shownPdf } from './support/pdf.js';

test.use(DESK);

const WORDS = {
  waiting: [/^Applications waiting/, /^طلبات بالانتظار/],
  soon: ['Arrives in 2 days', 'الوصول بعد يومين'],
  export: ['Export CSV', 'تصدير CSV'],
  review: ['Mark as under review', 'ابدأ المراجعة'],
  approved: ['Approved', 'مقبول'],
  number: ['Permit number', 'رقم التصريح'],
  choose: ['Choose PDF', 'اختر ملف PDF'],
  approve: ['Confirm approval', 'تأكيد الموافقة'],
  replace: ['Replace the PDF', 'استبدال ملف التصريح'],
  confirmReplacement: ['Confirm replacement', 'تأكيد الاستبدال'],
  kept: [/^Kept on this device/, /^محفوظ على هذا الجهاز/],
  view: ['View permit', 'عرض التصريح'],
  open: ['Open PDF', 'افتح ملف PDF'],
};

for (const [index, language] of ['en', 'ar'].entries()) {
  test(`acceptance 4: an editor approves in the console, and the visitor opens the PDF (${language})`, async ({
    page,
    backend,
    anotherPage,
  }) => {
    const word = (key) => WORDS[key][index];
    const press = (key) => button(page, word(key)).click();
    const visitor = await backend.signIn();
    const passport = `QUEUE00${index}`;
    const answers = { given_names: 'ليلى', surname: 'Haddad', passport_number: passport, arrival_date: inDays(2) };
    const { reference } = await anApplication('submitted', visitor, undefined, answers);
    const phone = await anotherPage(PHONE);

    async function attach(words) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('choose')]);
      await chooser.setFiles({
        name: 'permit.pdf',
        mimeType: 'application/pdf',
        buffer: Buffer.from(aPdf(words).bytes),
      });
      await expect(shown(page, 'ليلى Haddad')).toHaveCount(2);
      expect(await shownPdf(page, word('open'))).toContain(words);
    }
    async function expectVisitorToHave(words, number) {
      await openApp(phone, '/permit', { as: visitor, language });
      await expect(shown(phone, word('approved'))).toBeVisible();
      await expect(shown(phone, new RegExp(number))).toBeVisible();
      await expect(shown(phone, word('kept'))).toBeVisible();
      await button(phone, word('view')).click();
      await expect.poll(() => shownPdf(phone, word('open'))).toContain(words);
    }

    await openApp(page, '/editor', { as: await backend.signInEditor(), language });
    await press('waiting');
    await Promise.all([page.waitForResponse(/q=queue/), page.getByRole('searchbox').fill(passport.toLowerCase())]);
    await expect(page.getByRole('row')).toHaveCount(2);
    await expect(page.getByRole('row').last()).toContainText(word('soon'));
    expect(page.url() + JSON.stringify(await page.evaluate(() => history.state))).not.toMatch(/queue00/i);
    await expectAccessible(page);

    const [download] = await Promise.all([page.waitForEvent('download'), press('export')]);
    expect((await fs.readFile(await download.path(), 'utf8')).split('\r\n')).toEqual([
      expect.stringMatching(/^\ufeffreference,/),
      expect.stringContaining(`${reference},submitted,ليلى,Haddad,`),
      '',
    ]);

    await button(page, 'ليلى Haddad').click();
    await press('review');
    await page.getByRole('radio', { name: word('approved'), exact: true }).click();
    await page.getByRole('textbox', { name: word('number') }).fill(`SPECIMEN-1-${language}`);
    await attach(`First file ${language}`);
    await expectAccessible(page);
    await press('approve');
    await expect(page.getByRole('listitem').nth(2)).toContainText('editor@example.test');
    await expectVisitorToHave(`First file ${language}`, `SPECIMEN-1-${language}`);

    await press('replace');
    await page.getByRole('textbox', { name: word('number') }).fill(`SPECIMEN-2-${language}`);
    await attach(`Second file ${language}`);
    await press('confirmReplacement');
    await expect(page.getByRole('listitem')).toHaveCount(4);
    await expectVisitorToHave(`Second file ${language}`, `SPECIMEN-2-${language}`);
  });
}

test('a stale view is a conflict, and a rejection needs a reason', async ({ page, backend }) => {
  const [visitor, editor] = [await backend.signIn(), await backend.signInEditor()];
  const { id } = await anApplication('submitted', visitor);
  await openApp(page, `/editor/permits/application?id=${id}`, { as: editor });
  await button(page, 'Mark as under review').waitFor();
  await setStatus(editor, id, 'under_review');
  await button(page, 'Mark as under review').click();
  await expect(page.getByRole('alert')).toContainText('Review started, by editor@example.test');
  await expectAccessible(page);

  await button(page, 'Clear the form and go on').click();
  await page.getByRole('radio', { name: 'Rejected' }).click();
  await button(page, 'Confirm rejection').click();
  await expect(shown(page, 'Fill this in.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Reason for rejection' }).fill(REJECTION);
  await button(page, 'Confirm rejection').click();
  await expect(page.getByRole('listitem').last()).toContainText('Application rejected');
  expect((await visitor.get(`/permit/${id}`)).body).toMatchObject({ state: 'rejected', reason_rejected: REJECTION });

  await button(page, 'Back').click();
  await expect(page.getByRole('radio', { name: /^Waiting/ })).toBeChecked();
});
