import fs from 'node:fs/promises';
import { mailsTo } from '#testing/mailFolder.js';
import { anExpense } from '#testing/samples.js';
import { button, expectAccessible, goOffline, openApp, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';

const requestDate = async (visitor) => (await visitor.get('/me')).body.deletion_requested_at;

async function requestDeletion(page) {
  await button(page, 'Request data deletion').click();
  await button(page, 'Delete my data').click();
  await expect(shown(page, /^Deletion requested on \d+ \w+ \d{4}/)).toBeVisible();
}

test('acceptance 12: a deletion request is confirmed, and its date stored', async ({ page, backend }) => {
  const anna = await backend.signIn();
  await openApp(page, '/profile', { as: anna });
  await requestDeletion(page);
  expect(Date.parse(await requestDate(anna))).toBeGreaterThanOrEqual(Date.parse(anna.user.created_at));
  await expect
    .poll(async () => (await mailsTo(backend.dataDir, anna.user.email)).at(-1).subject)
    .toBe('Your Visitor Companion data will be deleted');

  await page.reload();
  await expect(button(page, 'Keep my account')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep my account').click();
  await expect(button(page, 'Request data deletion')).toBeVisible();
  expect(await requestDate(anna)).toBeNull();
});

test('someone without the app downloads their data and asks for deletion at a plain address', async ({
  page,
  backend,
}) => {
  const [anna, expense] = [await backend.signIn(), anExpense()];
  await anna.post('/expenses', expense);
  await openApp(page, '/delete-account', { fresh: true });
  await button(page, 'Sign in').click();
  await page.getByLabel('Email').filter({ visible: true }).fill(anna.user.email);
  await button(page, 'Email me a code').click();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await backend.codeFor(anna.user.email));
  await page.keyboard.press('Enter');

  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download my data').click()]);
  expect(JSON.parse(await fs.readFile(await download.path(), 'utf8')).expenses).toMatchObject([expense]);
  await requestDeletion(page);
  expect(await requestDate(anna)).not.toBeNull();
});

test('a name is saved, and leaving it unsaved asks first', async ({ page, backend }) => {
  await openApp(page, '/profile', { as: await backend.signIn() });
  await button(page, /^Name and nationality/).click();
  await page.getByLabel('Name', { exact: true }).fill('Anna');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Anna' })).toBeVisible();
});

test('a guest reads an update offline', async ({ page }) => {
  await openApp(page);
  await goOffline(page);
  await button(page, 'All updates').click();
  await expect(page.getByRole('heading', { name: 'Official updates' })).toBeVisible();
  await button(page, /This app works without a signal/).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'This app works without a signal' })).toBeVisible();
  await expectAccessible(page);
});

test('the pages are accessible in Arabic on a small phone', async ({ page, backend }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/', { as: await backend.signIn(), language: 'ar' });
  for (const [path, text] of [
    ['/profile', 'على هذا الجهاز'],
    ['/profile/password', 'كلمة المرور الجديدة'],
    ['/privacy', 'معرّف الجهاز'],
    ['/credits', /Wikivoyage/],
    ['/updates', 'مثبّت'],
  ]) {
    await page.goto(path);
    await expect(shown(page, text)).toBeVisible();
    await expectAccessible(page);
  }
});
