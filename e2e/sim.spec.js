import fs from 'node:fs/promises';
import QRCode from 'qrcode';
import { inDays } from '#testing/samples.js';
import { button, expectAccessible, goOffline, openApp, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';
import { starting, wordsIn } from './support/words.js';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const pick = (page, role, name) => page.getByRole(role, { name, exact: true }).last().click();
const CODE = 'LPA:1$rsp.example.test$SECRET-4711';

async function readPicture(page, t, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, t('sim.codes.fromPicture')).click();
  await (await chooser).setFiles({ name: 'qr.png', mimeType: 'image/png', buffer });
}

for (const language of ['en', 'ar']) {
  const t = wordsIn(language);
  const row = (page, key) => button(page, starting(t(key)));

  test(`offline, a guest prices a family against roaming, and it is remembered (${language})`, async ({ page }) => {
    await openApp(page, '/connect', { language });
    await goOffline(page);
    await field(page, t('connect.need.days')).fill('10');
    await field(page, t('sim.group.people')).fill('3');
    await pick(page, 'radio', t('connect.need.uses.light'));
    await pick(page, 'checkbox', t('sim.own.kinds.roaming'));
    await field(page, t('sim.own.prices.roaming')).fill('10,10');
    await button(page, starting(t('spending.currency'))).click();
    await button(page, /^USD/).click();
    await field(page, t('spending.rate')).fill('٣٫٦٥');

    await page.reload();
    await expect(page.getByTestId('sim-way')).toHaveText([/150\.00.*Visitor SIM Pro/, /300\.00.*Visitor SIM Plus/]);
    await expect(shown(page, /1,105\.95/)).toBeVisible();
    await expect(shown(page, /955\.95/)).toBeVisible();
    await expectAccessible(page);
  });

  test(`offline, a guest records a free pack and learns the cheapest top-up (${language})`, async ({ page }) => {
    await openApp(page, '/connect', { language });
    await goOffline(page);
    await row(page, 'sim.pack.title').click();
    await field(page, t('sim.pack.operator')).fill('Vodafone');
    await field(page, t('sim.pack.data')).fill('10');
    await field(page, t('sim.pack.days')).fill('14');
    await page.getByLabel(t('sim.pack.starts')).fill(inDays(-4));
    await expectAccessible(page);
    await button(page, t('common.save')).click();
    await field(page, t('sim.left.label')).fill('8');
    await expect(shown(page, starting(t('sim.left.lasts')))).toBeVisible();
    await field(page, t('sim.left.label')).fill('6');
    await expect(row(page, 'sim.left.topUp')).toHaveText(/75\.00.*Ahlan 75/);
    await expectAccessible(page);
  });

  test(`offline, a guest checks the phone and keeps an eSIM's QR (${language})`, async ({ page }) => {
    await openApp(page, '/connect', { language });
    await goOffline(page);
    await row(page, 'sim.setUp.title').click();
    await pick(page, 'radio', t('sim.check.eid.yes'));
    await pick(page, 'radio', t('sim.check.locked.no'));
    await expect(shown(page, t('sim.check.verdicts.either'))).toBeVisible();
    await expect(shown(page, /GNOME.*2023/)).toBeVisible();
    await expectAccessible(page);
    await button(page, t('sim.codes.title')).click();
    await readPicture(page, t, await QRCode.toBuffer(CODE));
    await expect(shown(page, /SECRET-4711/)).toBeVisible();

    // What the app draws is scanned again, and is the same code.
    await page.reload();
    const drawn = await page.getByRole('img', { name: starting(t('sim.codes.picture')) }).screenshot();
    await expectAccessible(page);
    await field(page, t('sim.codes.name')).fill('Anna');
    await readPicture(page, t, drawn);
    await expect(shown(page, 'Anna')).toBeVisible();
    await expect(shown(page, /SECRET-4711/)).toHaveCount(1);
  });
}

test('an activation code reaches no request, log or export', async ({ page, backend }) => {
  const t = wordsIn('en');
  const seen = [];
  page.context().on('request', (request) => seen.push(request.url(), request.postData(), request.headers()));
  page.on('console', (message) => seen.push(message.text()));
  page.on('framenavigated', (frame) => seen.push(frame.url()));
  const visitor = await backend.signIn();
  await openApp(page, '/connect/codes', { as: visitor });
  await field(page, 'Paste the code').fill('my receipt');
  await button(page, 'Keep this code').click();
  await expect(shown(page, t('errors.no_activation_code'))).toBeVisible();
  await field(page, 'Paste the code').fill(`Thank you! Your code: ${CODE}.`);
  await button(page, 'Keep this code').click();
  await readPicture(page, t, await QRCode.toBuffer(`${CODE}-B`));
  await expect(shown(page, /SECRET-4711/)).toHaveCount(2);

  await page.goto('/profile');
  const download = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  const exported = await fs.readFile(await (await download).path(), 'utf8');
  expect(exported).toContain(visitor.user.email);
  expect(JSON.stringify([seen, exported, backend.output()])).not.toMatch(/SECRET-4711|rsp\.example/);
});
