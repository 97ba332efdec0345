import fs from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { anApplication, anIssuedPermit, aPdf } from '#testing/permits.js';
import { unzip } from '#testing/unzip.js';
import { countActions, dropFiles } from './support/actions.js';
import { button, expectAccessible, openApp, shown } from './support/app.js';
import { DESK } from './support/browser.js';
import { expect, test } from './support/fixtures.js';
import { shownPdf } from './support/pdf.js';
import { wordsIn } from './support/words.js';

test.use({ ...DESK, ownBackend: true });

const t = wordsIn('en', 'permits', 'desk');
const SLOW = { timeout: 90_000 };

test('sixty applications are sent on and approved in under thirty actions', async ({ page, backend }) => {
  test.setTimeout(240_000);
  const editor = await backend.signInEditor();
  const applications = [];
  for (let n = 0; n < 60; n += 1) {
    const fields = { passport_number: `MN${100000 + n}` };
    applications.push(await anApplication('submitted', await backend.signIn(), editor, fields));
  }
  const permits = applications.map(anIssuedPermit);
  const counts = await countActions(page);
  const tap = (key, values) => button(page, t(key, values)).click(SLOW);

  await openApp(page, '/editor', { as: editor });
  await button(page, /^Applications waiting/).click();
  await tap('desk.selectAll', { number: 60 });
  await tap('desk.review');
  await tap('queue.confirm.under_review');
  await expect(shown(page, t('desk.taken', { taken: 60, number: 60 }))).toBeInViewport(SLOW);
  await expectAccessible(page);
  const [download] = await Promise.all([page.waitForEvent('download'), tap('desk.archive')]);
  const sheet = (await unzip(await fs.readFile(await download.path())))['travellers.csv'];
  expect(parse(sheet, { bom: true, columns: true }).map((row) => row.passport_number)).toEqual(
    applications.map((one) => one.passport_number),
  );

  await tap('desk.batch.title');
  const stray = { ...aPdf('Invoice 7654321'), name: 'invoice.pdf' };
  await dropFiles(shown(page, t('desk.batch.drop')), [stray, ...permits.map(({ pdf }) => pdf)]);
  await expect(shown(page, t('desk.batch.tally', { done: 0, held: 0, left: 1 }))).toBeInViewport(SLOW);
  await expect(shown(page, t('desk.batch.left.no_traveller'))).toBeInViewport();
  await page.keyboard.press('j');
  await expect.poll(() => shownPdf(page, t('permit.pdf.open'))).toContain(permits[1].permit_number);
  await tap('desk.batch.approve', { number: 60 });
  await tap('queue.confirm.approved');
  await expect(shown(page, t('desk.batch.tally', { done: 60, held: 0, left: 1 }))).toBeInViewport(SLOW);

  console.log(`Sixty approvals: ${JSON.stringify(counts)}`);
  expect(counts.taps + counts.keys + counts.characters).toBeLessThan(30);
  expect(counts.taps).toBeGreaterThanOrEqual(9);
  for (const [at, { id }] of applications.entries()) {
    const { permit_number, pdf } = permits[at];
    expect((await editor.get(`/permit/${id}`)).body).toMatchObject({ state: 'approved', permit_number });
    expect((await editor.get(`/permit/${id}/pdf`)).body.equals(pdf.bytes)).toBe(true);
  }
});

test('the keys step through the queue, across its pages, but not while a note is typed', async ({ page, backend }) => {
  test.setTimeout(120_000);
  const editor = await backend.signInEditor();
  const ids = [];
  for (let n = 0; n < 26; n += 1) ids.push((await anApplication('submitted', await backend.signIn())).id);
  const expectAt = async (position) => {
    await expect(shown(page, new RegExp(`^${position} of 26`))).toBeInViewport();
    await expect(page).toHaveURL(new RegExp(ids[position - 1]));
  };

  await openApp(page, '/editor/permits', { as: editor });
  await page.getByRole('row').last().getByRole('checkbox').press('Space');
  await expect(shown(page, t('desk.selected', { number: 1, travellers: 1 }))).toBeInViewport();
  await page.getByRole('row').last().getByRole('button').click();
  await expectAt(25);
  await page.keyboard.press('j');
  await expectAt(26);
  await page.keyboard.press('k');
  await expectAt(25);

  const note = page.getByRole('textbox', { name: t('desk.notes.text') });
  await note.pressSequentially('kj ok');
  await button(page, t('desk.previous')).click();
  await button(page, t('common.cancel')).click();
  await button(page, t('desk.notes.add')).click();
  await expect(note).toHaveValue('');
  await expect(shown(page, 'kj ok')).toBeVisible();
  await expectAt(25);
  await expectAccessible(page);
  await page.keyboard.press('k');
  await expectAt(24);
  await button(page, t('common.back')).click();
  await expect(page.getByRole('row').last().getByRole('checkbox')).toBeChecked();
});
