import { EDITOR_EMAIL } from '#testing/apiClient.js';
import { codeOf } from '#testing/secondFactor.js';
import { button, expectAccessible, openApp, shown } from './support/app.js';
import { expect, test } from './support/fixtures.js';

test.use({ ownBackend: true });

test('an editor sets up an authenticator app, needs it on a second device, and signs that device out', async ({
  page,
  anotherPage,
  backend,
}) => {
  await openApp(page, '/profile', { as: await backend.signInEditor() });
  await button(page, /^Authenticator app/).click();
  await button(page, 'Set it up').click();
  await expect(page.getByRole('img', { name: /^QR code/ })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  const secret = (await shown(page, /^(\w{4} ){7}\w{4}$/).innerText()).replaceAll(' ', '');
  await page.getByLabel('Authenticator code').fill(codeOf(secret));
  await button(page, 'Turn on').dblclick();
  await expect(shown(page, /(\w{4}-\w{4}-\w{4}\s*){10}/)).toBeInViewport({ ratio: 1 });
  await button(page, 'Back').click();
  await button(page, 'Cancel').click();
  await button(page, 'I have saved them').click();

  const laptop = await anotherPage();
  await openApp(laptop, '/profile/devices');
  await laptop.getByLabel('Email').fill(EDITOR_EMAIL);
  await button(laptop, 'Email me a code').click();
  await expect(laptop.getByLabel('Six-digit code')).toBeVisible();
  await laptop.getByLabel('Six-digit code').fill(await backend.codeFor(EDITOR_EMAIL));
  await laptop.keyboard.press('Enter');
  await laptop.getByLabel('Authenticator code').fill(codeOf(secret, 1));
  await laptop.keyboard.press('Enter');
  await expect(shown(laptop, 'This device')).toBeInViewport();

  await button(page, 'Signed-in devices').click();
  await expect(shown(page, 'This device')).toBeInViewport();
  await expectAccessible(page);
  await button(page, /^Sign out \w*Chrome/).click();
  await button(page, 'Sign out').click();
  await expect(shown(page, 'That device is signed out')).toBeVisible();
  await laptop.reload();
  await expect(shown(laptop, /^Your sign-in has ended/)).toBeInViewport();
});
