import { anEmail, anExpense } from '#testing/samples.js';
import { button, expectAccessible, goOffline, openApp, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';

test('a new visitor signs in with an emailed code, and stays signed in', async ({ page, backend }) => {
  const email = anEmail();
  await openApp(page, '/', { fresh: true });
  await page.getByLabel('Email', { exact: true }).fill(email);
  await expectAccessible(page);
  await button(page, 'Email me a code').click();
  await expect(shown(page, /We sent a code/)).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await backend.codeFor(email));
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Welcome to Qatar')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/unsent');
  await expect(shown(page, 'Everything has been sent')).toBeVisible();
});

test('a sign-out in one tab clears the others', async ({ page, context, backend }) => {
  const visitor = await backend.signIn();
  await visitor.post('/expenses', anExpense({ note: 'Private' }));
  await openApp(page, '/spending', { as: visitor });
  await expect(shown(page, /Private/)).toBeVisible();
  const other = await context.newPage();
  await other.goto('/profile');
  await button(other, 'Sign out').click();
  await expect(button(other, 'Sign in')).toBeVisible();
  await expect(page.getByText(/Private/)).toHaveCount(0);
  await expect(shown(page, 'Sign in to continue')).toBeVisible();
});

test('Arabic mirrors the layout, and lasts', async ({ page }) => {
  await openApp(page, '/', { fresh: true });
  await button(page, 'العربية').click();
  await button(page, 'المتابعة كضيف').click();
  await page.reload();
  const [first, second] = await Promise.all(
    ['الاتصالات', 'سيارة أجرة'].map((name) => button(page, name).boundingBox()),
  );
  expect(first.x).toBeGreaterThan(second.x);
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});

test('screens have addresses, Back works, and the app reloads offline', async ({ page }) => {
  await openApp(page);
  await button(page, 'Emergency').click();
  await expect(page).toHaveURL(/\/emergency$/);
  await page.goBack();
  await expect(shown(page, 'Welcome to Qatar')).toBeVisible();
  await goOffline(page);
  await page.goto('/profile');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(shown(page, /^Offline – last updated/)).toBeVisible();
});
