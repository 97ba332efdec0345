import fs from 'node:fs/promises';
import { addMonths } from '#rules/common/dates.js';
import { anApplication, aPermitFor, passportLines, REJECTION, setStatus } from '#testing/permits.js';
import { inDays } from '#testing/samples.js';
import { button, expectAccessible, goOffline, openApp, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { shownPdf } from './support/pdf.js';

const field = (page, label) => page.getByLabel(label, { exact: true });
const applicationsOf = async (visitor) => (await visitor.get('/sync/permits')).body.items;

async function typeDate(page, label, date) {
  const [year, month, day] = date.split('-');
  for (const [part, text] of Object.entries({ Day: day, Month: month, Year: year }))
    await field(page, `${label}: ${part}`).fill(text);
}

/** "View permit" shows the PDF that the editor uploaded. */
const expectPermitOpen = async (page, id, openLabel) =>
  expect(await shownPdf(page, openLabel)).toBe(Buffer.from(aPermitFor(id).pdf.bytes).toString());

test('acceptance 2: a passport that expires 3 months after arrival cannot be submitted', async ({ page, backend }) => {
  const visitor = await backend.signIn();
  await openApp(page, '/permit', { as: visitor });
  await button(page, 'Start application').click();
  await field(page, 'Given names').fill('Anna Maria');
  await field(page, 'Surname').fill('Eriksson');
  await typeDate(page, 'Date of birth', '1974-8-12');
  await button(page, 'Nationality: Choose').click();
  await page.getByRole('dialog').getByLabel('Search').fill('السويد');
  await button(page, 'Sweden').click();
  await button(page, 'Continue').click();
  await field(page, 'Passport number').fill('L898902C3');
  await typeDate(page, 'Passport expiry date', addMonths(inDays(30), 3));
  await button(page, 'Continue').click();
  await field(page, 'Arrival date').fill(inDays(30));
  await expect(shown(page, /must be valid until at least/)).toBeVisible();
  await field(page, 'Departure date').fill(inDays(35));
  await field(page, 'Address in Qatar').fill('La Cigale Hotel');
  await button(page, 'Continue').click();

  await expect(field(page, 'Passport expiry date: Day')).toBeFocused();
  await expect(field(page, 'Passport expiry date: Year')).toHaveAttribute('aria-invalid', 'true');
  await button(page, 'Continue').click();
  await expect(button(page, /^Passport expiry date: Your passport must be valid until at least/)).toBeVisible();
  await expect(button(page, 'Submit')).toHaveCount(0);
  await expectAccessible(page);
  await expect.poll(() => applicationsOf(visitor)).toMatchObject([{ state: 'draft', arrival_date: inDays(30) }]);
});

test('acceptance 3: a submitted draft shows Submitted and a timeline entry', async ({ page, backend }) => {
  const visitor = await backend.signIn();
  await anApplication('draft', visitor);
  await openApp(page, '/permit', { as: visitor });
  await button(page, 'Continue application').click();
  await button(page, 'Submit').dblclick();
  await expect(shown(page, 'Submitted').last()).toBeVisible();
  await expect(page.getByRole('listitem').first()).toContainText('Application submitted');
  const [{ reference, events }] = await applicationsOf(visitor);
  await expect(shown(page, reference)).toBeVisible();
  expect(events).toHaveLength(1);
  await expectAccessible(page);
});

test('acceptance 4: an approval shows by itself, and View permit opens the PDF', async ({ page, backend }) => {
  const [visitor, editor] = [await backend.signIn(), await backend.signInEditor()];
  const { id } = await anApplication('under_review', visitor, editor);
  await page.clock.install();
  await openApp(page, '/permit', { as: visitor });
  await expect(shown(page, 'Under review').last()).toBeVisible();
  await setStatus(editor, id, 'approved');
  await page.clock.fastForward(15_000);
  await expect(shown(page, 'Approved').last()).toBeVisible();
  await expect(shown(page, aPermitFor(id).permit_number)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'View permit').click();
  await expectPermitOpen(page, id, 'Open PDF');

  const [download] = await Promise.all([
    page.waitForEvent('download', (file) => file.suggestedFilename().startsWith('permit-')),
    button(page, 'Share or save').click(),
  ]);
  expect(await fs.readFile(await download.path())).toEqual(Buffer.from(aPermitFor(id).pdf.bytes));
});

const WORDS = {
  start: ['Start application', 'ابدأ الطلب'],
  fromPassport: ['Type its two lines', 'اكتب سطريه'],
  lines: ['Passport lines', 'سطرا الجواز'],
  fill: ['Fill in', 'املأ'],
  next: ['Continue', 'متابعة'],
  number: ['Passport number', 'رقم جواز السفر'],
  arrival: ['Arrival date', 'تاريخ الوصول'],
  departure: ['Departure date', 'تاريخ المغادرة'],
  address: ['Address in Qatar', 'العنوان في قطر'],
  pickHotel: ['Choose a listed hotel', 'اختر فندقًا من الدليل'],
  hotel: [/^Park Hyatt Doha/, /^بارك حياة الدوحة/],
  submit: ['Submit', 'تقديم الطلب'],
  received: ['We have your application', 'استلمنا طلبك'],
  again: ['Apply again', 'قدّم من جديد'],
  changeAddress: ['Change: Address in Qatar', 'تغيير: العنوان في قطر'],
  kept: [/^Kept on this device/, /^محفوظ على هذا الجهاز/],
  view: ['View permit', 'عرض التصريح'],
  open: ['Open PDF', 'افتح ملف PDF'],
};

for (const [index, language] of ['en', 'ar'].entries()) {
  test(`apply, be rejected, apply again, be approved, open the PDF offline (${language})`, async ({
    page,
    backend,
  }) => {
    const words = Object.fromEntries(Object.entries(WORDS).map(([key, pair]) => [key, pair[index]]));
    const [visitor, editor] = [await backend.signIn(), await backend.signInEditor()];
    const press = (key) => button(page, words[key]).click();
    async function submitAndHave(decision) {
      await press('submit');
      await expect(shown(page, words.received)).toBeVisible();
      const { id } = (await applicationsOf(visitor)).find(({ state }) => state === 'submitted');
      await setStatus(editor, id, 'under_review');
      const { body } = await setStatus(editor, id, decision);
      await page.reload();
      return body;
    }

    await openApp(page, '/permit', { as: visitor, language });
    await expect(button(page, words.start)).toBeVisible();
    await expectAccessible(page);
    await press('start');
    await press('fromPassport');
    await page.getByRole('textbox', { name: words.lines }).fill(passportLines().toLowerCase());
    await press('fill');
    await expectAccessible(page);
    await press('next');
    await expect(field(page, words.number)).toHaveValue('L898902C3');
    await press('next');
    await field(page, words.arrival).fill(inDays(30));
    await field(page, words.departure).fill(inDays(35));
    await field(page, words.address).fill('With a friend');
    await expectAccessible(page);
    await press('next');
    await submitAndHave('rejected');

    await expect(shown(page, REJECTION)).toBeVisible();
    await press('again');
    await expect(button(page, words.submit)).toBeVisible();
    await expect(shown(page, REJECTION)).toBeVisible();
    await expectAccessible(page);
    await press('changeAddress');
    await press('pickHotel');
    await press('hotel');
    await press('next');
    const approved = await submitAndHave('approved');
    expect(approved).toMatchObject({
      surname: 'ERIKSSON',
      nationality: 'SE',
      date_of_birth: '1974-08-12',
      stay_address: expect.stringMatching(words.hotel),
    });

    await expect(shown(page, words.kept)).toBeVisible();
    await goOffline(page);
    await page.reload();
    await press('view');
    await expectPermitOpen(page, approved.id, words.open);
  });
}

test('the wizard can be finished by keyboard alone', async ({ page, backend }) => {
  const visitor = await backend.signIn();
  const { keyboard } = page;
  async function tabTo(control) {
    await control.waitFor();
    for (let presses = 0; presses < 30; presses++) {
      if (await control.evaluate((element) => element === document.activeElement)) return;
      await keyboard.press('Tab');
    }
    throw new Error(`Tab does not reach ${control}`);
  }
  async function enter(control, text = '\n') {
    await tabTo(control);
    await keyboard.type(text);
  }
  /** Enter in one field leads to the next. */
  async function goOnTo(label, text) {
    await keyboard.press('Enter');
    await expect(field(page, label)).toBeFocused();
    await keyboard.type(text);
  }
  // A date input takes its parts in the browser's own order. The 11th of November reads the same in either.
  const year = Number(inDays(0).slice(0, 4)) + 1;

  await openApp(page, '/permit/apply', { as: visitor });
  await enter(field(page, 'Given names'), 'Ana');
  await goOnTo('Surname', 'D’Souza');
  await enter(button(page, 'Use DSouza'));
  await enter(field(page, 'Date of birth: Day'), '2');
  await goOnTo('Date of birth: Month', '8');
  await goOnTo('Date of birth: Year', '1990');
  await enter(button(page, 'Nationality: Choose'));
  await enter(page.getByRole('dialog').getByLabel('Search'), 'portu\n');
  await enter(button(page, 'Continue'));
  await enter(field(page, 'Passport number'), ' ab 012345 ');
  await goOnTo('Passport expiry date: Day', '1');
  await goOnTo('Passport expiry date: Month', '1');
  await goOnTo('Passport expiry date: Year', `${year + 5}\n`);
  await enter(field(page, 'Arrival date'), `1111${year}`);
  await enter(field(page, 'Departure date'), `1212${year}`);
  await enter(field(page, 'Address in Qatar'), 'La Cigale Hotel');
  await enter(button(page, 'Continue'));
  await expect(button(page, 'Change: Surname')).toBeVisible();
  await expect(button(page, 'Submit')).not.toBeInViewport();
  await enter(button(page, 'Submit'));
  // Home, in the tab underneath, says the same.
  await expect(shown(page, 'Submitted').last()).toBeInViewport();
  expect(await applicationsOf(visitor)).toMatchObject([
    { surname: 'DSouza', date_of_birth: '1990-08-02', nationality: 'PT', passport_number: 'AB012345' },
  ]);
});

test("the operator's name is kept for a start with no signal", async ({ page }) => {
  await page.context().route('**/api/operator', (route) => route.fulfill({ json: { name: 'Specimen Travel' } }));
  await openApp(page, '/permit');
  await expect(shown(page, /Specimen Travel passes your application/)).toBeVisible();
  await page.context().unrouteAll();
  await goOffline(page);
  await page.reload();
  await expect(shown(page, /Specimen Travel passes your application/)).toBeVisible();
});
