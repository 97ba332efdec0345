import { button, expectAccessible, openApp } from './support/app.js';
import { expect, test } from './support/fixtures.js';

test('acceptance 9: 100 USD at 3.64 makes food 364.00 QAR, and 0 once deleted', async ({ page, backend }) => {
  const visitor = await backend.signIn();
  const onServer = () => expect.poll(async () => (await visitor.get('/sync/expenses')).body.items);
  const food = page.getByTestId('total-food');
  await openApp(page, '/spending', { as: visitor });

  await button(page, 'Add expense').click();
  await page.getByLabel('Amount').fill('100');
  await button(page, /^Currency/).click();
  await page.getByLabel('Search', { exact: true }).fill('usd');
  await button(page, /^USD/).click();
  await page.getByLabel('Rate to QAR').fill('3.64');
  await page.getByRole('radio', { name: 'Food' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(food).toHaveText(/Food364\.00 QAR$/);
  await onServer().toMatchObject([{ amount: '100', currency: 'USD', rate_to_qar: '3.64', category: 'food' }]);
  await expectAccessible(page);

  await page.getByTestId('expense').click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(food).toHaveText(/Food0\.00 QAR$/);
  await onServer().toEqual([]);
});

test.describe('on a phone set to Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('an expense added at 01:30 in Qatar has that date', async ({ page, backend }) => {
    await page.clock.setFixedTime('2027-03-10T22:30:00Z');
    await openApp(page, '/spending/expense', { as: await backend.signIn() });
    await expect(page.getByLabel('Date', { exact: true })).toHaveValue('2027-03-11');
  });
});
